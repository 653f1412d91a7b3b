import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { FloatingSurface } from './floating-surface';
import { Icon } from './icon';
import { Text } from './text';
import { SPACING, TOUCH_TARGET_SIZE } from './tokens';
import { Touchable } from './touchable';

type PickerButtonProps = {
  /** What is picked, such as "Profile". A screen reader announces "Profile: Work". */
  label: string;
  value: string;
  onPress: () => void;
  leading?: ReactNode;
  trailing?: ReactNode;
};

/** A capsule that shows the current choice and opens its picker. */
export function PickerButton({ label, value, onPress, leading, trailing }: PickerButtonProps): ReactNode {
  return (
    <Touchable label={`${label}: ${value}`} onPress={() => onPress()} style={styles.shrink}>
      <FloatingSurface style={styles.capsule}>
        {leading}
        <Text variant="calloutStrong" isCompact numberOfLines={1} style={styles.shrink}>
          {value}
        </Text>
        {trailing}
        <Icon icon={ChevronDown} size={16} color="muted" />
      </FloatingSurface>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  shrink: { flexShrink: 1 },
  capsule: {
    height: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: TOUCH_TARGET_SIZE / 2,
  },
});
