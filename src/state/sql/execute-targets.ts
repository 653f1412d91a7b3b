import pLimit from 'p-limit';

import { createSqlExecutor } from '@/api/database-query';
import { executeStatements, type Execution } from '@/database/user-sql/execute-statements';
import type { ResultLimits } from '@/database/user-sql/plan-rows';
import type { Failure } from '@/domain/failure';
import type { Project } from '@/domain/project';
import { addRuns, getLocalDate } from '@/domain/quota';
import type { Statement } from '@/sql/analyze-sql';

import type { AppRuntime } from '../app-runtime';
import type { ProfileConnection } from '../profile-connections';
import { invalidateDatabaseQueries } from '../project-queries';
import { waitUntilUnlocked } from '../session';
import { invalidateCompletionCatalog } from './completion-catalog';
import { getStoredOutcome, getUnansweredOutcome, trimHistory, type StoredSql } from './history';
import { getRunStore, setTargetProgress } from './run-store';

const MAX_CONCURRENT_TARGET_COUNT = 4;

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
  const limitConcurrency = pLimit(MAX_CONCURRENT_TARGET_COUNT);
  await Promise.all(
    projects.map((project) => {
      const startTarget = (): Promise<void> => executeTarget(runtime, connection, job, project);
      // A paused target sends nothing, so it fails without waiting for a slot.
      return project.status === 'PAUSED' ? startTarget() : limitConcurrency(startTarget);
    }),
  );
  await trimHistory(runtime.stores.history).catch(() => runtime.storage.reportProblem('writeFailed'));
}

async function executeTarget(
  { services, session, storage, stores }: AppRuntime,
  connection: ProfileConnection,
  { statements, storedSql, limits, isDryRun, broadcastId }: RunJob,
  project: Project,
): Promise<void> {
  const { clock } = services;
  const runStore = getRunStore(connection);
  // No request starts while the app is locked, and the history must not list one that is still waiting.
  await waitUntilUnlocked(session);
  if (runStore.getState().phase === 'stopping') {
    return;
  }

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
