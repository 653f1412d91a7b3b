import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View, type SwitchProps } from 'react-native';

/** An iOS-style switch. react-native-web draws a Material 1 switch that neither phone platform has. */
export function PreviewSwitch({
  value = false,
  disabled,
  trackColor,
  thumbColor,
  onValueChange,
  'aria-label': label,
}: SwitchProps): ReactNode {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => void onValueChange?.(!value)}
      style={[
        styles.track,
        { backgroundColor: trackColor?.[value ? 'true' : 'false'] ?? undefined },
        value && styles.checked,
        disabled && styles.disabled,
      ]}
    >
      <View style={[styles.thumb, { backgroundColor: thumbColor }]} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  track: { width: 51, height: 31, padding: 2, borderRadius: 16 },
  checked: { alignItems: 'flex-end' },
  disabled: { opacity: 0.5 },
  thumb: { width: 27, height: 27, borderRadius: 14, boxShadow: '0px 2px 4px rgba(0, 0, 0, 0.2)' },
});
