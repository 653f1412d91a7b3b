import { use } from 'react';

import { getFailure } from '@/domain/failure';

import { useAppRuntime } from './app-runtime';
import { ConnectionContext } from './connection-context';
import { waitForSession, type ReportedOutcome, type SessionStore, type WriteReport } from './session';
import { useIsMounted } from './use-is-mounted';

/** Settles like `write`. Omit `describeResult` if a toast or the project list already shows a success. */
type ReportWrite = <Result>(
  subject: string,
  write: Promise<Result>,
  describeResult?: (result: Result) => ReportedOutcome | undefined,
) => Promise<Result>;

export function addWriteReport(session: SessionStore, report: WriteReport): void {
  session.setState(({ writeReports }) => ({ writeReports: [...writeReports, report] }));
}

export function dismissWriteReport(session: SessionStore, report: WriteReport): void {
  session.setState(({ writeReports }) => ({ writeReports: writeReports.filter((other) => other !== report) }));
}

/**
 * Pass every write through the returned function. If the user has left the caller's screen by the time it settles,
 * or an unlock is going to close that screen, Projects shows the outcome.
 */
export function useReportWrite(projectRef?: string): ReportWrite {
  const { session } = useAppRuntime();
  // Onboarding has no connection.
  const profileId = use(ConnectionContext)?.profileId;
  const isMounted = useIsMounted();

  function addPendingWrites(count: number): void {
    session.setState(({ pendingWriteCount }) => ({ pendingWriteCount: pendingWriteCount + count }));
  }

  return (subject, write, describeResult) => {
    const initialLockCount = session.getState().lockCount;

    async function reportOutcome(outcome: ReportedOutcome | undefined): Promise<void> {
      // Whether the app locks is decided when it leaves the background.
      await waitForSession(session, ({ lifecycleState }) => lifecycleState !== 'background');
      const wasLocked = session.getState().lockCount > initialLockCount;
      if (outcome !== undefined && (wasLocked || !isMounted())) {
        addWriteReport(session, { profileId, projectRef, subject, outcome });
      }
    }

    addPendingWrites(1);
    void write.then(
      (result) => reportOutcome(describeResult?.(result)),
      (error) => reportOutcome({ failure: getFailure(error) }),
    );
    return write.finally(() => addPendingWrites(-1));
  };
}
