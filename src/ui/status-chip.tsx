import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { useColors } from './theme';
import { RADII, type Tone } from './tokens';

export function StatusDot({ tone }: { tone: Tone }): ReactNode {
  return <View style={[styles.dot, { backgroundColor: useColors()[tone].shape }]} />;
}

export function StatusChip({ label, tone }: { label: string; tone: Tone }): ReactNode {
  return (
    <View style={[styles.chip, { backgroundColor: useColors()[tone].tint }]}>
      <StatusDot tone={tone} />
      <Text variant="captionStrong" color={tone} isCompact isNumeric numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: 28,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderRadius: RADII.capsule,
  },
  dot: { width: 8, height: 8, borderRadius: 4 },
});
