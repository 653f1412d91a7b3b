import { GlassView, isGlassEffectAPIAvailable, isLiquidGlassAvailable } from 'expo-glass-effect';
import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { useColors } from './theme';

/** Liquid Glass on iOS 26 and later, and the card fill elsewhere. */
export function FloatingSurface({ style, ...props }: ViewProps): ReactNode {
  const colors = useColors();
  if (isLiquidGlassAvailable() && isGlassEffectAPIAvailable()) {
    return <GlassView style={style} {...props} />;
  }
  return <View style={[style, { backgroundColor: colors.card }]} {...props} />;
}
