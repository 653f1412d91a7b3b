import { useMutation } from '@tanstack/react-query';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { useState, type ReactNode } from 'react';

import { killBackend, type KillOutcome } from '@/database/activity/kill-backend';
import { getDisabledReason } from '@/domain/access';
import type { ActivityRow } from '@/domain/activity-rows';
import type { Backend } from '@/domain/backend';
import { getFailure } from '@/domain/failure';
import type { Project } from '@/domain/project';
import { useServices } from '@/services-context';
import { useAccess } from '@/state/access';
import { useExecuteSql } from '@/state/project-queries';
import { useReportWrite } from '@/state/write-reports';
import { CapsuleButton } from '@/ui/capsule-button';
import { FailureMessage } from '@/ui/failure-message';
import { SectionFootnote, SectionHeading } from '@/ui/list-group';
import { getUsageTone } from '@/ui/meter';
import { Notice } from '@/ui/notice';
import { QueryView } from '@/ui/query-view';
import { ListSkeleton } from '@/ui/skeleton';
import { Text } from '@/ui/text';
import { useShowToast } from '@/ui/toast';

import { ActivityList } from './activity-list';
import { BackendSheet, KillSheet } from './backend-sheets';
import type { LiveActivity } from './use-activity';

const OUTCOME_TEXTS: Record<Exclude<KillOutcome, 'killed'>, { title: string; detail: string }> = {
  alreadyFinished: { title: 'Already finished', detail: 'That query had ended or moved on, so nothing was killed.' },
  protected: {
    title: 'Protected by Supabase',
    detail: 'Only the platform can stop it. Restart the project if it does harm.',
  },
  unconfirmed: {
    title: 'Asked to stop',
    detail: 'It had not ended after 5 seconds. Restart the project if it stays listed.',
  },
};

export function ActivitySection({
  project,
  activity: { query, refreshAndSort },
}: {
  project: Project;
  activity: LiveActivity;
}): ReactNode {
  const { haptics } = useServices();
  const showToast = useShowToast();
  const executeSql = useExecuteSql(project.ref);
  const reportWrite = useReportWrite(project.ref);
  const disabledReason = getDisabledReason(useAccess('killQuery', { project }));
  // The row is a copy from the moment of the tap, so a refresh cannot change what the user confirms.
  const [sheet, setSheet] = useState<{ kind: 'details' | 'kill'; row: ActivityRow } | null>(null);
  const kill = useMutation({
    mutationFn: (backend: Backend) =>
      reportWrite(`Kill pid ${backend.pid}`, killBackend(executeSql, backend), (outcome) =>
        outcome === 'killed' ? undefined : { tone: 'warning', ...OUTCOME_TEXTS[outcome] },
      ),
    onSuccess(outcome, { pid }) {
      if (outcome === 'killed') {
        haptics.playFeedback('success');
        showToast({ message: `Killed pid ${pid}` });
      }
    },
    onSettled: () => void refreshAndSort(),
  });

  const snapshot = query.data;
  return (
    <>
      <SectionHeading
        title="Active queries"
        trailing={
          snapshot && (
            <Text
              variant="caption"
              color={getUsageTone(snapshot.connectionCount / snapshot.connectionLimit) ?? 'muted'}
              isNumeric
              isCompact
            >
              {snapshot.connectionCount} of {snapshot.connectionLimit} connections
            </Text>
          )
        }
      />
      {kill.isError && <FailureMessage failure={getFailure(kill.error)} isWrite />}
      {kill.isSuccess && kill.data !== 'killed' && <Notice tone="warning" {...OUTCOME_TEXTS[kill.data]} />}
      <QueryView query={query} failureLayout="notice" skeleton={<ListSkeleton rowCount={3} />}>
        {({ rows, receivedTimeMs }) => (
          <ActivityList
            rows={rows}
            receivedTimeMs={receivedTimeMs}
            isLive={disabledReason === null && !query.isError}
            canKill={disabledReason === null && !kill.isPending}
            killingPid={kill.isPending ? kill.variables.pid : null}
            onOpen={(row) => setSheet({ kind: 'details', row })}
            onKill={(row) => setSheet({ kind: 'kill', row })}
          />
        )}
      </QueryView>
      {snapshot?.isSorted === false && (
        <CapsuleButton label="Show blockers first" icon={ArrowUpDown} onPress={refreshAndSort} />
      )}
      {query.isError && getFailure(query.error).kind === 'databaseUnavailable' && (
        <SectionFootnote>Kill needs a connection too. Restart project, below, works without one.</SectionFootnote>
      )}
      {sheet?.kind === 'details' && <BackendSheet backend={sheet.row.backend} onClose={() => setSheet(null)} />}
      {sheet?.kind === 'kill' && (
        <KillSheet
          project={project}
          row={sheet.row}
          disabledReason={disabledReason}
          onConfirm={() => kill.mutate(sheet.row.backend)}
          onClose={() => setSheet(null)}
        />
      )}
    </>
  );
}
