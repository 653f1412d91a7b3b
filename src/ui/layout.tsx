import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from './tokens';

type LayoutProps = ViewProps & {
  gap?: keyof typeof SPACING;
  /** Takes the free space of its parent. */
  isFlexible?: boolean;
};

/** Lays out its children from left to right, centred vertically. */
export function Row({
  gap,
  isFlexible,
  isSpread,
  wraps,
  style,
  ...props
}: LayoutProps & { isSpread?: boolean; wraps?: boolean }): ReactNode {
  return (
    <Column
      gap={gap}
      isFlexible={isFlexible}
      style={[styles.row, isSpread && styles.spread, wraps && styles.wrap, style]}
      {...props}
    />
  );
}

export function Column({ gap, isFlexible, style, ...props }: LayoutProps): ReactNode {
  return <View style={[gap && { gap: SPACING[gap] }, isFlexible && styles.flexible, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  spread: { justifyContent: 'space-between' },
  wrap: { flexWrap: 'wrap' },
  flexible: { flex: 1 },
});
