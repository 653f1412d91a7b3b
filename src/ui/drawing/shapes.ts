import { BRAND_COLORS } from '../tokens';

const BAR_GAP = 3;
const MIN_BAR_HEIGHT = 2;

export type RectShape = {
  kind: 'rect';
  x: number;
  y: number;
  width: number;
  height: number;
  rx: number;
  fill: string;
  opacity?: number;
};
type PathShape = { kind: 'path'; d: string; stroke: string; strokeWidth: number; strokeLinecap: 'round'; fill: 'none' };
export type TextShape = {
  kind: 'text';
  content: string;
  x: number;
  y: number;
  fontSize: number;
  fontWeight: '400' | '600' | '700';
  textAnchor: 'start' | 'middle' | 'end';
  fill: string;
};

/** An SVG element as data. `Drawing` renders it on the screen, and `serializeSvg` as markup. */
export type Shape = RectShape | PathShape | TextShape;

export type Bounds = { x: number; y: number; width: number; height: number };

/** Returns the mark's background and then its rows, in a square of `size`. */
export function layoutBrandMark(x: number, y: number, size: number): RectShape[] {
  const scale = size / 64;
  const parts = [
    { x: 0, y: 0, width: 64, height: 64, rx: 15, fill: BRAND_COLORS.background },
    { x: 14, y: 16, width: 36, height: 7, rx: 3.5, fill: BRAND_COLORS.row },
    { x: 14, y: 28.5, width: 24, height: 7, rx: 3.5, fill: BRAND_COLORS.highlight },
    { x: 41.5, y: 27.5, width: 9, height: 9, rx: 4.5, fill: BRAND_COLORS.highlight },
    { x: 14, y: 41, width: 36, height: 7, rx: 3.5, fill: BRAND_COLORS.row },
  ];
  return parts.map((part) => ({
    kind: 'rect',
    x: x + part.x * scale,
    y: y + part.y * scale,
    width: part.width * scale,
    height: part.height * scale,
    rx: part.rx * scale,
    fill: part.fill,
  }));
}

/** Returns one bar per count, scaled so that the largest fills the height of `bounds`. */
export function layoutBars(counts: readonly number[], bounds: Bounds, fill: string, zeroFill: string): RectShape[] {
  const maxCount = Math.max(1, ...counts);
  const step = (bounds.width + BAR_GAP) / counts.length;
  return counts.map((count, index) => {
    const height = Math.max(MIN_BAR_HEIGHT, (count / maxCount) * bounds.height);
    return {
      kind: 'rect',
      x: bounds.x + index * step,
      y: bounds.y + bounds.height - height,
      width: Math.max(0, step - BAR_GAP),
      height,
      rx: Math.min(3, height / 2),
      fill: count === 0 ? zeroFill : fill,
    };
  });
}

/** Returns a clockwise arc from the top of the square at `x`, `y`. A `fraction` of 1 is the whole ring. */
export function layoutRing(
  { x, y, size }: { x: number; y: number; size: number },
  fraction: number,
  stroke: string,
): PathShape {
  const strokeWidth = size / 10;
  const radius = (size - strokeWidth) / 2;
  // SVG omits an arc whose end equals its start.
  const angle = 2 * Math.PI * Math.min(0.9999, Math.max(0.001, fraction));
  const endPoint = `${x + size / 2 + radius * Math.sin(angle)} ${y + size / 2 - radius * Math.cos(angle)}`;
  const d = `M ${x + size / 2} ${y + strokeWidth / 2} A ${radius} ${radius} 0 ${angle > Math.PI ? 1 : 0} 1 ${endPoint}`;
  return { kind: 'path', d, stroke, strokeWidth, strokeLinecap: 'round', fill: 'none' };
}
