import ChevronRight from 'lucide-react-native/icons/chevron-right';
import Lock from 'lucide-react-native/icons/lock';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactNode } from 'react';
import type { AccessibilityActionEvent } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable';

import { formatRelativeTime, joinMetadata } from '@/domain/format';
import type { Playbook } from '@/domain/playbook';
import { SqlPreview } from '@/ui/code-block';
import { Icon } from '@/ui/icon';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { DESTRUCTIVE_FILL_COLOR, SPACING } from '@/ui/tokens';
import { useCurrentTime } from '@/ui/use-current-time';

const ACCESSIBILITY_ACTIONS = [
  { name: 'activate' },
  { name: 'edit', label: 'Edit' },
  { name: 'delete', label: 'Delete' },
];

type PlaybookRowProps = {
  playbook: Playbook;
  isLocked: boolean;
  onLoad: () => void;
  onEdit: () => void;
  onDelete: () => void;
};

/** Uses gesture-handler's Pressable, which a swipe cancels; React Native's would also fire when the swipe ends. */
export function PlaybookRow({ playbook, isLocked, onLoad, onEdit, onDelete }: PlaybookRowProps): ReactNode {
  const styles = useStyles();
  const nowMs = useCurrentTime();
  const { name, sql, lastRunAt } = playbook;
  const lastRunText = lastRunAt ? `Last run ${formatRelativeTime(Date.parse(lastRunAt), nowMs)}` : 'Never run';

  function performAction({ nativeEvent }: AccessibilityActionEvent): void {
    const handlers: Record<string, () => void> = { activate: onLoad, edit: onEdit, delete: onDelete };
    handlers[nativeEvent.actionName]?.();
  }

  return (
    <Swipeable
      overshootRight={false}
      childrenContainerStyle={styles.surface}
      renderRightActions={() => (
        // A screen reader deletes through the row's action.
        <Column aria-hidden>
          <Pressable
            onPress={() => onDelete()}
            style={({ pressed }) => [styles.deleteAction, pressed && styles.pressedAction]}
          >
            <Icon icon={Trash2} color="onSolid" />
            <Text variant="captionStrong" color="onSolid" isCompact>
              Delete
            </Text>
          </Pressable>
        </Column>
      )}
    >
      <Pressable
        accessibilityRole="button"
        accessibilityLabel={name}
        accessibilityValue={{ text: joinMetadata(lastRunText, isLocked && 'Locked') }}
        accessibilityActions={ACCESSIBILITY_ACTIONS}
        onAccessibilityAction={performAction}
        onPress={() => onLoad()}
        onLongPress={() => onEdit()}
        style={({ pressed }) => [styles.row, pressed && styles.pressedRow]}
      >
        <Column gap="xs" isFlexible>
          <Text variant="bodyStrong" numberOfLines={2}>
            {name}
          </Text>
          <SqlPreview sql={sql} />
          <Text variant="footnote" color="muted">
            {lastRunText}
          </Text>
        </Column>
        <Icon icon={isLocked ? Lock : ChevronRight} size={17} color="muted" />
      </Pressable>
    </Swipeable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: { backgroundColor: colors.card },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  pressedRow: { backgroundColor: colors.fill },
  deleteAction: {
    flex: 1,
    width: 88,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    backgroundColor: DESTRUCTIVE_FILL_COLOR,
  },
  pressedAction: { opacity: 0.75 },
}));
