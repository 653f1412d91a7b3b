import CircleCheck from 'lucide-react-native/icons/circle-check';
import CornerDownRight from 'lucide-react-native/icons/corner-down-right';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ActivityRow } from '@/domain/activity-rows';
import { describeBackendState, formatElapsedTime } from '@/domain/backend';
import { joinMetadata } from '@/domain/format';
import { CapsuleButton } from '@/ui/capsule-button';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { ListGroup } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';
import { StatusChip } from '@/ui/status-chip';
import { Text } from '@/ui/text';
import { SPACING, type Tone } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { useCurrentTime } from '@/ui/use-current-time';

const MAX_INDENT_DEPTH = 3;
// Keeps the key and project actions within reach on a busy database.
const COLLAPSED_ROW_COUNT = 8;

type SharedProps = {
  receivedTimeMs: number;
  /** False stops the durations, because the rows may no longer be running. */
  isLive: boolean;
  canKill: boolean;
  killingPid: number | null;
  onOpen: (row: ActivityRow) => void;
  onKill: (row: ActivityRow) => void;
};

export function ActivityList({ rows, ...props }: SharedProps & { rows: readonly ActivityRow[] }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleRows = isExpanded ? rows : rows.slice(0, COLLAPSED_ROW_COUNT);
  const hiddenCount = rows.length - visibleRows.length;

  return (
    <ListGroup>
      {visibleRows.map((row) => (
        <BackendRow key={row.key} row={row} {...props} />
      ))}
      {hiddenCount > 0 && (
        <ListRow
          title={`Show ${hiddenCount} more`}
          titleColor="accent"
          accessory="none"
          onPress={() => setIsExpanded(true)}
        />
      )}
      {rows.length === 0 && (
        <ListRow
          title="No queries are running"
          subtitle="This list updates every few seconds."
          leading={<Icon icon={CircleCheck} size={24} color="success" />}
        />
      )}
    </ListGroup>
  );
}

function getRowStatus({ backend, blockedCount, isFinished }: ActivityRow): { label: string; tone: Tone } {
  if (isFinished) {
    return { label: 'Finished', tone: 'neutral' };
  }
  if (blockedCount > 0) {
    return { label: `Blocking ${blockedCount}`, tone: 'danger' };
  }
  if (backend.blockerPids.length > 0) {
    return { label: 'Waiting', tone: 'warning' };
  }
  return backend.state === 'active' ? { label: 'Running', tone: 'accent' } : { label: 'Idle', tone: 'warning' };
}

/** Every state has the same three lines, so a refresh never changes a row's height. */
function BackendRow({
  row,
  receivedTimeMs,
  isLive,
  canKill,
  killingPid,
  onOpen,
  onKill,
}: SharedProps & { row: ActivityRow }): ReactNode {
  const { backend, depth, isFinished } = row;
  const status = getRowStatus(row);
  const isTicking = isLive && !isFinished;
  const nowMs = useCurrentTime(isTicking ? 1_000 : null);
  const durationMs = backend.durationMs + (isTicking ? Math.max(0, nowMs - receivedTimeMs) : 0);
  const stateText = isFinished ? 'Ended' : describeBackendState(backend);
  const singleLineQuery = backend.query.replace(/\s+/g, ' ').trim();

  return (
    <Row gap="sm" style={[styles.row, { paddingLeft: SPACING.lg * Math.min(MAX_INDENT_DEPTH, Math.max(1, depth)) }]}>
      {depth > 0 && <Icon icon={CornerDownRight} size={18} color="muted" />}
      <Touchable
        label={`Query of pid ${backend.pid}`}
        aria-valuetext={`${status.label}, ${singleLineQuery}`}
        onPress={() => onOpen(row)}
        style={styles.summary}
      >
        <Row gap="sm">
          <StatusChip {...status} />
          <Text variant="footnote" color="muted" isNumeric isCompact numberOfLines={1} style={styles.metadata}>
            {formatElapsedTime(durationMs)}
          </Text>
        </Row>
        <Text variant="code" color={isFinished ? 'muted' : 'default'} numberOfLines={1}>
          {singleLineQuery}
        </Text>
        <Text variant="footnote" color="muted" numberOfLines={1}>
          {joinMetadata(`pid ${backend.pid}`, stateText, backend.application, backend.role)}
        </Text>
      </Touchable>
      <CapsuleButton
        label="Kill"
        accessibilityLabel={`Kill pid ${backend.pid}`}
        variant="destructive"
        isDisabled={!canKill || isFinished}
        isPending={killingPid === backend.pid}
        onPress={() => onKill(row)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { paddingRight: SPACING.lg, paddingVertical: SPACING.md },
  summary: { flex: 1, gap: 3 },
  metadata: { flexShrink: 1 },
});
