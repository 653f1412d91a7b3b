import { PNG } from 'pngjs';

type Color = readonly [red: number, green: number, blue: number];

const WHITE: Color = [255, 250, 240];
const BLACK: Color = [16, 24, 40];
const HILL_COUNT = 4;

function mixColors(from: Color, to: Color, ratio: number): Color {
  const weight = Math.min(1, Math.max(0, ratio));
  const mixChannel = (index: 0 | 1 | 2): number => from[index] + (to[index] - from[index]) * weight;
  return [mixChannel(0), mixChannel(1), mixChannel(2)];
}

/** Draws a square landscape, a sun over layered hills, in shades of `color`. */
export function generateImage(color: Color, size: number): Buffer {
  const image = new PNG({ width: size, height: size });
  for (let index = 0; index < size * size; index += 1) {
    const x = (index % size) / size;
    const y = Math.floor(index / size) / size;
    const sky = mixColors(color, WHITE, 0.35 + y * 0.7);
    let pixel = mixColors(sky, WHITE, (0.11 - Math.hypot(x - 0.68, y - 0.3)) * size);
    for (let hillIndex = 0; hillIndex < HILL_COUNT; hillIndex += 1) {
      const edgeY = 0.52 + hillIndex * 0.11 + 0.05 * Math.sin(x * (5 + hillIndex) + hillIndex * 2 + color[0]);
      pixel = mixColors(pixel, mixColors(color, BLACK, hillIndex * 0.22), (y - edgeY) * size);
    }
    image.data.set([...pixel, 255], index * 4);
  }
  return PNG.sync.write(image, { filterType: 1 });
}

/** Returns a PDF with `title` on its only page. `title` must be ASCII without parentheses or backslashes. */
export function generatePdf(title: string): string {
  const pageContent = `BT /F1 24 Tf 72 720 Td (${title}) Tj ET`;
  const objects = [
    '<< /Type /Catalog /Pages 2 0 R >>',
    '<< /Type /Pages /Kids [3 0 R] /Count 1 >>',
    '<< /Type /Page /Parent 2 0 R /MediaBox [0 0 612 792] /Contents 4 0 R /Resources << /Font << /F1 5 0 R >> >> >>',
    `<< /Length ${pageContent.length} >>\nstream\n${pageContent}\nendstream`,
    '<< /Type /Font /Subtype /Type1 /BaseFont /Helvetica >>',
  ];
  let body = '%PDF-1.4\n';
  let crossReferences = `xref\n0 ${objects.length + 1}\n0000000000 65535 f \n`;
  for (const [index, object] of objects.entries()) {
    crossReferences += `${String(body.length).padStart(10, '0')} 00000 n \n`;
    body += `${index + 1} 0 obj\n${object}\nendobj\n`;
  }
  const trailer = `trailer\n<< /Size ${objects.length + 1} /Root 1 0 R >>\nstartxref\n${body.length}\n%%EOF\n`;
  return body + crossReferences + trailer;
}
