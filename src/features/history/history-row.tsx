import RadioTower from 'lucide-react-native/icons/radio-tower';
import type { ReactNode } from 'react';
import { Pressable } from 'react-native';

import { formatCount, formatDateTime, joinMetadata } from '@/domain/format';
import { ProductionTag } from '@/shell/project-labels';
import { formatSqlPreview, SqlPreview } from '@/ui/code-block';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { StatusChip } from '@/ui/status-chip';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';

import { describeRunMetrics, getEntryStatus, getProjectName, type HistoryEntry } from './history-entries';

type HistoryRowProps = { entry: HistoryEntry; runningIds: readonly string[]; nowMs: number; onPress: () => void };

export function HistoryRow({ entry, runningIds, nowMs, onPress }: HistoryRowProps): ReactNode {
  const styles = useStyles();
  const [run] = entry.runs;
  const isGroup = entry.runs.length > 1;
  const title = isGroup ? formatCount(entry.runs.length, 'project') : getProjectName(run);
  const status = getEntryStatus(entry, runningIds);
  const metadata = joinMetadata(
    formatDateTime(Date.parse(run.startedAt), nowMs),
    run.broadcastId !== undefined && 'Broadcast',
    run.isDryRun && 'Dry run',
    !isGroup && describeRunMetrics(run),
  );

  return (
    <Pressable
      role="button"
      aria-label={formatSqlPreview(run.sql)}
      aria-valuetext={joinMetadata(title, status.label, metadata)}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      <Row gap="sm">
        <Row gap="sm" isFlexible>
          {isGroup && <Icon icon={RadioTower} size={16} />}
          <Text variant="bodyStrong" numberOfLines={1} style={styles.title}>
            {title}
          </Text>
          {!isGroup && <ProductionTag projectRef={run.projectRef} />}
        </Row>
        <StatusChip {...status} />
      </Row>
      <SqlPreview sql={run.sql} />
      <Text variant="footnote" color="muted" isNumeric>
        {metadata}
      </Text>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { gap: SPACING.xs, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  pressed: { backgroundColor: colors.fill },
  title: { flexShrink: 1 },
}));
