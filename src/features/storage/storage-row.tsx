import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { Icon } from '@/ui/icon';
import { IconButton } from '@/ui/icon-button';
import { Column, Row } from '@/ui/layout';
import { Skeleton, SkeletonBlock } from '@/ui/skeleton';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/ui/tokens';

import type { EntryIcon } from './entry-types';

const TILE_SIZE = 40;
const SKELETON_TITLE_WIDTHS = ['40%', '55%', '48%', '62%', '36%', '52%'] as const;
const OPTIONS_ACTIONS = [{ name: 'longpress', label: 'Show options' }];

type StorageRowProps = {
  title: string;
  subtitle?: string;
  icon: EntryIcon;
  /** `options` is a button for `onShowOptions`. */
  accessory: 'chevron' | 'lock' | 'options' | 'checked' | 'unchecked';
  onPress: () => void;
  /** Also called on a long press. */
  onShowOptions?: () => void;
};

const ACCESSORY_ICONS = {
  chevron: { icon: ChevronRight, size: 17, color: 'muted' },
  lock: { icon: Lock, size: 17, color: 'muted' },
  checked: { icon: CircleCheck, size: 24, color: 'accent' },
  unchecked: { icon: Circle, size: 24, color: 'muted' },
} as const;

/** A bucket, directory or object in a list. */
export function StorageRow({ title, subtitle, icon, accessory, onPress, onShowOptions }: StorageRowProps): ReactNode {
  const styles = useStyles();
  const isCheckbox = accessory === 'checked' || accessory === 'unchecked';
  return (
    <View style={styles.container}>
      <Pressable
        role={isCheckbox ? 'checkbox' : 'button'}
        aria-label={title}
        aria-valuetext={accessory === 'lock' ? 'Locked' : subtitle}
        aria-checked={isCheckbox ? accessory === 'checked' : undefined}
        accessibilityActions={onShowOptions && OPTIONS_ACTIONS}
        onAccessibilityAction={onShowOptions}
        onLongPress={onShowOptions}
        onPress={onPress}
        style={({ pressed }) => [styles.row, pressed && styles.pressed]}
      >
        <View style={styles.tile}>
          <Icon {...icon} />
        </View>
        <Column isFlexible>
          <Text variant="bodyStrong" numberOfLines={1} ellipsizeMode="middle">
            {title}
          </Text>
          {subtitle ? (
            <Text variant="footnote" color="muted" isNumeric>
              {subtitle}
            </Text>
          ) : null}
        </Column>
        <View style={styles.accessory}>{accessory !== 'options' && <Icon {...ACCESSORY_ICONS[accessory]} />}</View>
      </Pressable>
      {/* A sibling of the row, so that a screen reader reaches it. */}
      {accessory === 'options' && onShowOptions && (
        <View style={styles.optionsButton}>
          <IconButton
            icon={Ellipsis}
            label={`Options for ${title}`}
            variant="plain"
            color="muted"
            onPress={onShowOptions}
          />
        </View>
      )}
    </View>
  );
}

export function StorageRowsSkeleton(): ReactNode {
  const styles = useStyles();
  return (
    <Skeleton>
      <View style={styles.container}>
        {SKELETON_TITLE_WIDTHS.map((width) => (
          <Row key={width} style={styles.row}>
            <SkeletonBlock width={TILE_SIZE} height={TILE_SIZE} />
            <Column gap="sm" isFlexible>
              <SkeletonBlock width={width} />
              <SkeletonBlock width="25%" height={10} />
            </Column>
          </Row>
        ))}
      </View>
    </Skeleton>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { justifyContent: 'center', marginHorizontal: -SPACING.xs },
  row: {
    minHeight: 62,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingLeft: SPACING.sm,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.control,
  },
  pressed: { backgroundColor: colors.fill },
  tile: {
    width: TILE_SIZE,
    height: TILE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.notice,
    borderCurve: 'continuous',
    backgroundColor: colors.card,
  },
  accessory: { width: TOUCH_TARGET_SIZE, alignItems: 'center' },
  optionsButton: { position: 'absolute', right: 0 },
}));
