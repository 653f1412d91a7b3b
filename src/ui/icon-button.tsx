import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { FloatingSurface } from './floating-surface';
import { Icon } from './icon';
import { Spinner } from './spinner';
import type { TextColor } from './text';
import { createThemedStyles } from './theme';
import { RADII, TOUCH_TARGET_SIZE } from './tokens';
import { Touchable } from './touchable';

type IconButtonProps = {
  icon: LucideIcon;
  label: string;
  onPress: () => void;
  /** `floating` is for headers and toolbars, `tinted` for cards, and `plain` has no background. */
  variant?: 'floating' | 'tinted' | 'plain';
  color?: TextColor;
  isDisabled?: boolean;
  isPending?: boolean;
};

export function IconButton({
  icon,
  label,
  onPress,
  variant = 'floating',
  color,
  isDisabled = false,
  isPending = false,
}: IconButtonProps): ReactNode {
  const styles = useStyles();
  const Surface = variant === 'floating' ? FloatingSurface : View;
  return (
    <Touchable
      label={label}
      onPress={() => onPress()}
      disabled={isDisabled || isPending}
      isDimmed={isDisabled}
      aria-busy={isPending}
      style={styles.circle}
    >
      <Surface style={[styles.circle, variant === 'tinted' && styles.tinted]}>
        {isPending ? <Spinner /> : <Icon icon={icon} size={variant === 'tinted' ? 18 : 20} color={color} />}
      </Surface>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  circle: {
    width: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: TOUCH_TARGET_SIZE / 2,
  },
  tinted: { width: 34, height: 34, borderRadius: RADII.capsule, backgroundColor: colors.fill },
}));
