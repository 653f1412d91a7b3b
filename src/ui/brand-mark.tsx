import type { ReactNode } from 'react';
import { Circle, Rect, Svg } from 'react-native-svg';

import { BRAND_COLORS } from './tokens';

export function BrandMark({ size = 64 }: { size?: number }): ReactNode {
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64" aria-hidden>
      <Rect width={64} height={64} rx={15} fill={BRAND_COLORS.background} />
      <Rect x={14} y={16} width={36} height={7} rx={3.5} fill={BRAND_COLORS.row} />
      <Rect x={14} y={28.5} width={24} height={7} rx={3.5} fill={BRAND_COLORS.highlight} />
      <Circle cx={46} cy={32} r={4.5} fill={BRAND_COLORS.highlight} />
      <Rect x={14} y={41} width={36} height={7} rx={3.5} fill={BRAND_COLORS.row} />
    </Svg>
  );
}
