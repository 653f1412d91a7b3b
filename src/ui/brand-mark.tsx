import type { ReactNode } from 'react';
import { SvgXml } from 'react-native-svg';

import { BRAND_MARK_SVG } from './brand-mark-svg';

export function BrandMark({ size = 64 }: { size?: number }): ReactNode {
  return <SvgXml xml={BRAND_MARK_SVG} width={size} height={size} aria-hidden />;
}
