import type { ReactNode } from 'react';

import { formatCount, formatDateTime, formatNumber, joinMetadata } from '@/domain/format';
import { MAX_HISTORY_SQL_LENGTH } from '@/domain/query-run';
import { ProductionTag } from '@/shell/project-labels';
import { useCheckAccess } from '@/state/access';
import { useAppRuntime } from '@/state/app-runtime';
import { openInEditor } from '@/state/open-in-editor';
import { useProjects } from '@/state/projects';
import { Button } from '@/ui/button';
import { SqlBlock } from '@/ui/code-block';
import { Row } from '@/ui/layout';
import { ListRow } from '@/ui/list-row';
import { Notice } from '@/ui/notice';
import { Sheet, SheetRows } from '@/ui/sheet';
import { StatusChip } from '@/ui/status-chip';
import { Text } from '@/ui/text';
import { useCopyText } from '@/ui/use-copy-text';

import { describeRunMetrics, getProjectName, getRunStatus, type HistoryEntry } from './history-entries';

type HistoryEntrySheetProps = {
  entry: HistoryEntry;
  runningIds: readonly string[];
  nowMs: number;
  onClose: () => void;
};

export function HistoryEntrySheet({ entry: { runs }, runningIds, nowMs, onClose }: HistoryEntrySheetProps): ReactNode {
  const runtime = useAppRuntime();
  const copyText = useCopyText();
  const checkAccess = useCheckAccess();
  const [{ sql, isSqlTruncated, isDryRun, startedAt, projectRef }] = runs;
  const project = useProjects().data?.find(({ ref }) => runs.length === 1 && ref === projectRef);
  const targetRef = project && checkAccess('openProject', { project }).isAllowed ? project.ref : undefined;
  const runsByProject = [...runs].sort((left, right) => getProjectName(left).localeCompare(getProjectName(right)));

  function loadSql(): void {
    onClose();
    openInEditor(runtime, { sql, projectRef: targetRef });
  }

  return (
    <Sheet
      title={runs.length > 1 ? `Broadcast to ${formatCount(runs.length, 'project')}` : 'Run details'}
      subtitle={joinMetadata(formatDateTime(Date.parse(startedAt), nowMs), isDryRun && 'Dry run')}
      onClose={onClose}
    >
      <SqlBlock sql={sql.trim()} numberOfLines={8} />
      {isSqlTruncated && (
        <Notice
          tone="warning"
          title="Truncated"
          detail={`Only the first ${formatNumber(MAX_HISTORY_SQL_LENGTH)} characters were kept, so it cannot be run again.`}
        />
      )}
      <Row gap="sm">
        <Button label="Copy SQL" variant="tinted" isFlexible onPress={() => void copyText(sql)} />
        <Button label="Open in editor" isFlexible isDisabled={isSqlTruncated} onPress={loadSql} />
      </Row>
      {targetRef === undefined && !isSqlTruncated && (
        <Text variant="footnote" color="muted">
          The editor keeps its current target. Check it before you run.
        </Text>
      )}
      <SheetRows>
        {runsByProject.map((run) => (
          <ListRow
            key={run.id}
            title={getProjectName(run)}
            titleVariant="bodyStrong"
            titleBadge={<ProductionTag projectRef={run.projectRef} />}
            subtitle={
              runningIds.includes(run.id)
                ? 'Waiting for the answer'
                : joinMetadata(run.isOutcomeUnknown && 'May have been applied', run.errorText, describeRunMetrics(run))
            }
            trailing={<StatusChip {...getRunStatus(run, runningIds)} />}
          />
        ))}
      </SheetRows>
    </Sheet>
  );
}
