import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';

import { Icon } from './icon';
import { Spinner } from './spinner';
import { Text, type TextColor } from './text';
import { createThemedStyles } from './theme';
import { DESTRUCTIVE_FILL_COLOR, RADII, SPACING } from './tokens';
import { Touchable } from './touchable';

const TEXT_COLORS = {
  primary: 'inverted',
  secondary: 'default',
  /** A secondary button on a card or sheet. */
  tinted: 'default',
  destructive: 'onSolid',
  plain: 'default',
} satisfies Record<string, TextColor>;

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: keyof typeof TEXT_COLORS;
  icon?: LucideIcon;
  isDisabled?: boolean;
  /** Shows a spinner and ignores taps. */
  isPending?: boolean;
  /** Shares the width of a row equally with its siblings. */
  isFlexible?: boolean;
};

/** A full-width button for the main actions of a screen or sheet. */
export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isDisabled = false,
  isPending = false,
  isFlexible,
}: ButtonProps): ReactNode {
  const styles = useStyles();
  const color = TEXT_COLORS[variant];
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled || isPending}
      isDimmed={isDisabled}
      aria-busy={isPending}
      style={[styles.button, styles[variant], isFlexible && styles.flexible]}
    >
      {isPending && <Spinner color={color} />}
      {!isPending && icon && <Icon icon={icon} size={18} color={color} />}
      <Text variant="headline" color={color} align="center" style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
    borderCurve: 'continuous',
  },
  label: { flexShrink: 1 },
  flexible: { flex: 1 },
  primary: { backgroundColor: colors.text },
  secondary: { backgroundColor: colors.card },
  tinted: { backgroundColor: colors.fill },
  destructive: { backgroundColor: DESTRUCTIVE_FILL_COLOR },
  plain: { minHeight: 48 },
}));
