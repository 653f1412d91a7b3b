import type { LucideIcon } from 'lucide-react-native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Pressable, View, type PressableProps } from 'react-native';

import { Icon } from './icon';
import { Column, Row } from './layout';
import { Spinner } from './spinner';
import { Text, type TextColor } from './text';
import { createThemedStyles } from './theme';
import { RADII, SPACING, TILE_COLORS } from './tokens';

const ACCESSORY_ICONS = { chevron: ChevronRight, lock: Lock, none: null };

export type ListRowProps = Pick<PressableProps, 'onLongPress' | 'accessibilityActions' | 'onAccessibilityAction'> & {
  /** Also the accessible name. `subtitle`, `value` and `spokenValue` are announced after it. */
  title: string;
  titleVariant?: 'body' | 'bodyStrong' | 'codeStrong';
  titleColor?: TextColor;
  /** A tag after the title. */
  titleBadge?: ReactNode;
  subtitle?: string;
  /** Muted text at the trailing edge. */
  value?: string;
  /** What `titleBadge` and `trailing` show, for a screen reader. */
  spokenValue?: string;
  leading?: ReactNode;
  /** A row with `onPress` is one accessible element, so its `trailing` must not be a control. */
  trailing?: ReactNode;
  /** Defaults to `chevron` for a row with `onPress`. */
  accessory?: keyof typeof ACCESSORY_ICONS;
  isSelected?: boolean;
  isDisabled?: boolean;
  isPending?: boolean;
  onPress?: () => void;
};

export function ListRow({
  title,
  titleVariant = 'body',
  titleColor,
  titleBadge,
  subtitle,
  value,
  spokenValue,
  leading,
  trailing,
  onPress,
  accessory = onPress ? 'chevron' : 'none',
  isSelected,
  isDisabled = false,
  isPending = false,
  ...pressableProps
}: ListRowProps): ReactNode {
  const styles = useStyles();
  const accessoryIcon = ACCESSORY_ICONS[accessory];
  const content = (
    <>
      {leading}
      <Column isFlexible>
        <Row wraps style={styles.titleRow}>
          <Text variant={titleVariant} color={isDisabled ? 'muted' : titleColor} numberOfLines={2} style={styles.title}>
            {title}
          </Text>
          {titleBadge}
        </Row>
        {subtitle ? (
          <Text variant="footnote" color="muted" numberOfLines={3}>
            {subtitle}
          </Text>
        ) : null}
      </Column>
      {value ? (
        <Text color="muted" isNumeric numberOfLines={1} style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
      {isSelected && <Icon icon={Check} color="accent" />}
      {isPending && <Spinner />}
      {accessoryIcon && !isPending && !isDisabled && <Icon icon={accessoryIcon} size={17} color="muted" />}
    </>
  );
  if (onPress === undefined) {
    return <View style={styles.row}>{content}</View>;
  }
  return (
    <Pressable
      role="button"
      aria-label={title}
      aria-valuetext={[subtitle, value, spokenValue, accessory === 'lock' && 'Locked'].filter(Boolean).join(', ')}
      aria-selected={isSelected}
      aria-busy={isPending}
      disabled={isDisabled || isPending}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      {...pressableProps}
    >
      {content}
    </Pressable>
  );
}

/** The coloured square that leads a row. */
export function IconTile({ icon, color }: { icon: LucideIcon; color: keyof typeof TILE_COLORS }): ReactNode {
  return (
    <View style={[useStyles().tile, { backgroundColor: TILE_COLORS[color] }]}>
      <Icon icon={icon} size={17} color="onSolid" />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: 10,
  },
  pressed: { backgroundColor: colors.fill },
  titleRow: { columnGap: 6 },
  title: { flexShrink: 1 },
  value: { maxWidth: '50%' },
  tile: {
    width: 29,
    height: 29,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    borderCurve: 'continuous',
  },
}));
