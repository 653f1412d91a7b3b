import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from './theme';
import type { Tone } from './tokens';

type MeterProps = {
  label: string;
  /** Clamped to 0–1. */
  fraction: number;
  /** The bar has the text colour by default. */
  tone?: Tone;
};

export function Meter({ label, fraction, tone }: MeterProps): ReactNode {
  const colors = useColors();
  const percentage = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={[styles.track, { backgroundColor: colors.fill }]}
    >
      {fraction > 0 && (
        <View
          style={[styles.bar, { width: `${percentage}%`, backgroundColor: tone ? colors[tone].shape : colors.text }]}
        />
      )}
    </View>
  );
}

/** Returns the tone of a meter that shows how much of a limit is used. */
export function getUsageTone(usedFraction: number): Tone | undefined {
  if (usedFraction >= 0.9) {
    return 'danger';
  }
  return usedFraction >= 0.75 ? 'warning' : undefined;
}

const styles = StyleSheet.create({
  track: { height: 6, borderRadius: 3 },
  bar: { minWidth: 6, height: 6, borderRadius: 3 },
});
