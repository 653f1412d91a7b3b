import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useServices } from '@/services-context';

import { Text } from './text';
import { createThemedStyles } from './theme';
import { RADII, TOUCH_TARGET_SIZE } from './tokens';
import { Touchable } from './touchable';

type SegmentedControlProps<Value> = {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function SegmentedControl<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const { haptics } = useServices();

  function selectValue(selectedValue: Value): void {
    haptics.playFeedback('selection');
    onChange(selectedValue);
  }

  return (
    <View role="tablist" style={styles.control}>
      <View style={styles.track} />
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="tab"
          label={option.label}
          aria-selected={option.value === value}
          onPress={() => selectValue(option.value)}
          style={styles.touchTarget}
        >
          <View style={[styles.segment, option.value === value && styles.selectedSegment]}>
            <Text variant={option.value === value ? 'calloutStrong' : 'callout'} isCompact numberOfLines={1}>
              {option.label}
            </Text>
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  control: { height: TOUCH_TARGET_SIZE, flexDirection: 'row', paddingHorizontal: 3 },
  track: {
    position: 'absolute',
    top: 3,
    bottom: 3,
    left: 0,
    right: 0,
    borderRadius: RADII.capsule,
    backgroundColor: colors.fill,
  },
  touchTarget: { flex: 1, paddingVertical: 6 },
  segment: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADII.capsule },
  selectedSegment: { backgroundColor: colors.raised },
}));
