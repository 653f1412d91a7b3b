import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import { describeFailure } from '@/domain/describe-failure';
import { joinMetadata } from '@/domain/format';
import { useAppRuntime, useSession } from '@/state/app-runtime';
import { useConnection } from '@/state/connection-context';
import { useProjects } from '@/state/projects';
import type { WriteReport } from '@/state/session';
import { dismissWriteReport } from '@/state/write-reports';
import { Notice } from '@/ui/notice';
import { useCurrentTime } from '@/ui/use-current-time';

/** Shows the outcome of each write of the active profile that settled after its screen closed. */
export function WriteReportNotices(): ReactNode {
  const { profileId } = useConnection();
  return useSession((session) => session.writeReports)
    .filter((report) => report.profileId === profileId)
    .map((report, index) => <WriteReportNotice key={index} report={report} />);
}

function WriteReportNotice({ report }: { report: WriteReport }): ReactNode {
  const { session } = useAppRuntime();
  const nowMs = useCurrentTime();
  const project = useProjects().data?.find(({ ref }) => ref === report.projectRef);
  const { outcome } = report;
  // A write without a project changes only this device, so its outcome is never unknown.
  const isWrite = report.projectRef !== undefined;
  const { tone, title, detail } =
    'failure' in outcome
      ? { tone: 'danger' as const, ...describeFailure(outcome.failure, nowMs, { isWrite }) }
      : outcome;

  return (
    <Notice
      tone={tone}
      title={title}
      detail={[joinMetadata(report.subject, project?.name), detail].filter(Boolean).join('\n')}
      action={{ label: 'Dismiss', onPress: () => dismissWriteReport(session, report) }}
    />
  );
}

/** Leads to the Storage of each project that has a failed task, or one that waits for a confirmation. */
export function StorageTaskNotices(): ReactNode {
  const projects = useProjects().data ?? [];
  const projectRefs = useStore(
    useConnection().storageTasks.store,
    useShallow(({ tasks }) =>
      tasks
        .filter(({ status }) => status.kind === 'failed' || status.kind === 'confirming')
        .map(({ projectRef }) => projectRef),
    ),
  );
  return projects
    .filter(({ ref }) => projectRefs.includes(ref))
    .map(({ ref, name }) => (
      <Notice
        key={ref}
        tone="warning"
        title="Unfinished work on files"
        detail={joinMetadata('Storage', name)}
        action={{ label: 'Review', onPress: () => router.navigate(`/project/${ref}/storage`) }}
      />
    ));
}
