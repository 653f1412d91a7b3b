import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon';
import { Spinner } from './spinner';
import { Text, type TextColor } from './text';
import { createThemedStyles } from './theme';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from './tokens';
import { Touchable } from './touchable';

const TEXT_COLORS = {
  primary: 'inverted',
  /** On the page. */
  secondary: 'default',
  /** On a card or sheet. */
  tinted: 'default',
  selected: 'accent',
  destructive: 'danger',
  /** Text only. */
  link: 'accent',
} satisfies Record<string, TextColor>;

type CapsuleButtonProps = {
  label: string;
  onPress: () => void;
  /** Replaces `label` for a screen reader, for example "Kill pid 8841" for "Kill". */
  accessibilityLabel?: string;
  variant?: keyof typeof TEXT_COLORS;
  size?: 'small' | 'large';
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
  isDisabled?: boolean;
  isPending?: boolean;
  /** Makes the button a switch with this state. */
  isChecked?: boolean;
};

/** A button as wide as its label. Its touch target is 44 points high at either size. */
export function CapsuleButton({
  label,
  onPress,
  accessibilityLabel = label,
  variant = 'secondary',
  size = 'small',
  icon,
  trailingIcon,
  isDisabled = false,
  isPending = false,
  isChecked,
}: CapsuleButtonProps): ReactNode {
  const styles = useStyles();
  const color = TEXT_COLORS[variant];
  const hasLargeText = size === 'large' || variant === 'link';
  return (
    <Touchable
      label={accessibilityLabel}
      role={isChecked === undefined ? 'button' : 'switch'}
      aria-checked={isChecked}
      aria-busy={isPending}
      onPress={() => onPress()}
      disabled={isDisabled || isPending}
      isDimmed={isDisabled}
      style={styles.touchTarget}
    >
      <View style={[styles.capsule, styles[size], styles[variant]]}>
        {isPending && <Spinner color={color} />}
        {!isPending && icon && <Icon icon={icon} size={16} color={color} />}
        <Text
          variant={hasLargeText ? 'calloutStrong' : 'footnoteStrong'}
          color={color}
          isCompact
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} size={14} color={color} />}
      </View>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: { minHeight: TOUCH_TARGET_SIZE, minWidth: TOUCH_TARGET_SIZE, flexShrink: 1, justifyContent: 'center' },
  capsule: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    borderRadius: RADII.capsule,
  },
  label: { flexShrink: 1 },
  small: { minHeight: 34, paddingHorizontal: SPACING.md },
  large: { minHeight: TOUCH_TARGET_SIZE, paddingHorizontal: 18 },
  primary: { backgroundColor: colors.text },
  secondary: { backgroundColor: colors.card },
  tinted: { backgroundColor: colors.fill },
  selected: { backgroundColor: colors.accent.tint },
  destructive: { borderWidth: 1, borderColor: colors.danger.text },
  link: { paddingHorizontal: 0 },
}));
