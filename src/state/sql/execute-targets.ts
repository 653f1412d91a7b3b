import pLimit from 'p-limit';

import { createSqlExecutor } from '@/api/database-query';
import { executeStatements, type Execution } from '@/database/user-sql/execute-statements';
import type { ResultLimits } from '@/database/user-sql/plan-rows';
import { REQUEST_TIMEOUT_MS } from '@/database/user-sql/request-plan';
import type { Failure } from '@/domain/failure';
import type { Project } from '@/domain/project';
import { addRuns, getLocalDate } from '@/domain/quota';
import type { Statement } from '@/sql/analyze-sql';

import type { AppRuntime } from '../app-runtime';
import type { ProfileConnection } from '../profile-connections';
import { invalidateDatabaseQueries } from '../project-queries';
import { addWriteReport } from '../write-reports';
import { invalidateCompletionCatalog } from './completion-catalog';
import { getStoredOutcome, getUnansweredOutcome, trimHistory, type StoredSql } from './history';
import { getRunStore, setTargetProgress, stopRun } from './run-store';

const MAX_CONCURRENT_TARGET_COUNT = 4;
// Each request ends within its timeout, so a longer interval between two starts means that the app was suspended.
const MAX_START_INTERVAL_MS = 2 * REQUEST_TIMEOUT_MS;

export type RunJob = {
  statements: readonly Statement[];
  storedSql: StoredSql;
  limits: ResultLimits;
  isDryRun: boolean;
  broadcastId: string | undefined;
};

/** Runs `job` on each of `projects` and publishes the progress. A failure of one target never stops another. */
export async function executeTargets(
  runtime: AppRuntime,
  connection: ProfileConnection,
  job: RunJob,
  projects: readonly Project[],
): Promise<void> {
  const { session, services } = runtime;
  const limitConcurrency = pLimit(MAX_CONCURRENT_TARGET_COUNT);
  let lastStartTimeMs = services.clock.getTime();

  async function startTarget(project: Project): Promise<void> {
    if (getRunStore(connection).getState().phase === 'stopping') {
      return;
    }
    const nowMs = services.clock.getTime();
    if (session.getState().isLocked || nowMs - lastStartTimeMs > MAX_START_INTERVAL_MS) {
      stopInterruptedRun(runtime, connection);
      return;
    }
    lastStartTimeMs = nowMs;
    await executeTarget(runtime, connection, job, project);
  }

  // A paused target sends nothing, so it fails without waiting for a slot.
  await Promise.all(
    projects.map((project) =>
      project.status === 'PAUSED' ? startTarget(project) : limitConcurrency(startTarget, project),
    ),
  );
  await trimHistory(runtime.stores.history).catch(() => runtime.storage.reportProblem('writeFailed'));
}

/** The user can return hours later, and then does not expect the queued targets to be sent. */
function stopInterruptedRun({ session }: AppRuntime, connection: ProfileConnection): void {
  stopRun(getRunStore(connection));
  addWriteReport(session, {
    profileId: connection.profileId,
    projectRef: undefined,
    subject: 'Rowhelm was in the background.',
    outcome: {
      tone: 'warning',
      title: 'Broadcast stopped',
      detail: 'The SQL tab lists the projects it did not reach.',
    },
  });
}

async function executeTarget(
  { services, storage, stores }: AppRuntime,
  connection: ProfileConnection,
  { statements, storedSql, limits, isDryRun, broadcastId }: RunJob,
  project: Project,
): Promise<void> {
  const { clock } = services;
  const runStore = getRunStore(connection);
  const record = {
    id: services.createId(),
    profileId: connection.profileId,
    projectRef: project.ref,
    projectName: project.name,
    sql: storedSql.sql,
    isSqlTruncated: storedSql.isSqlTruncated,
    startedAt: new Date(clock.getTime()).toISOString(),
    broadcastId,
    isDryRun,
  };
  setTargetProgress(runStore, project, { status: 'running', historyId: record.id });
  try {
    await stores.history.saveRecord({ ...record, ...getUnansweredOutcome(isDryRun), durationMs: 0 });
  } catch {
    // The history is the only evidence of a run if the app is killed, so an unrecorded run is not sent.
    setTargetProgress(runStore, project, { ...createLocalFailure({ kind: 'deviceStorage' }), durationMs: 0 });
    return;
  }
  void stores.quota.saveValue(addRuns(stores.quota.getState(), getLocalDate(clock.getTime()), 1));

  const startTimeMs = clock.getMonotonicTime();
  const execution =
    project.status === 'PAUSED'
      ? createLocalFailure({ kind: 'projectPaused' })
      : await executeStatements(createSqlExecutor(connection.client, project.ref), statements, { limits, isDryRun });
  const durationMs = Math.round(clock.getMonotonicTime() - startTimeMs);

  setTargetProgress(runStore, project, { ...execution, durationMs });
  stores.history
    .saveRecord({ ...record, ...getStoredOutcome(execution, storedSql.hasPassword, clock.getTime()), durationMs })
    .catch(() => storage.reportProblem('writeFailed'));
  if (isDryRun) {
    return;
  }
  void invalidateDatabaseQueries(connection.queryClient, project.ref);
  if (statements.some(({ kind, returnsRows }) => kind !== 'write' && !returnsRows)) {
    void invalidateCompletionCatalog(connection.queryClient, project.ref);
  }
}

function createLocalFailure(failure: Failure): Execution {
  return { status: 'failed', failure, errorRange: null, isOutcomeUnknown: false };
}
