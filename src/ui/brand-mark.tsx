import type { ReactNode } from 'react';

import { Drawing } from './drawing/drawing';
import { layoutBrandMark } from './drawing/shapes';

export function BrandMark({ size = 64 }: { size?: number }): ReactNode {
  return <Drawing shapes={layoutBrandMark(0, 0, size)} width={size} height={size} />;
}
