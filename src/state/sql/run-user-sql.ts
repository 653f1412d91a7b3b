import type { ResultLimits } from '@/database/user-sql/plan-rows';
import { checkAccess, type AccessContext, type AccessDenial } from '@/domain/access';
import { BYTES_PER_MB } from '@/domain/format';
import type { Project } from '@/domain/project';
import { TIER_LIMITS, type Tier } from '@/domain/tier';
import type { Statement } from '@/sql/analyze-sql';
import { findDryRunObstacle, validateSql, type DryRunObstacle, type SqlProblem } from '@/sql/validate-sql';

import { getAccessContext } from '../access';
import type { AppRuntime } from '../app-runtime';
import type { ProfileConnection } from '../profile-connections';
import { executeTargets, type RunJob } from './execute-targets';
import { prepareSqlForHistory } from './history';
import { recordPlaybookRun } from './playbooks';
import { getRunStore, type RunTarget } from './run-store';

const MAX_RESULT_BYTE_COUNT = 4 * BYTES_PER_MB;
const MAX_BROADCAST_BYTE_COUNT = 16 * BYTES_PER_MB;

export type RunRequest = {
  sql: string;
  projects: readonly Project[];
  isBroadcast: boolean;
  isDryRun: boolean;
  /** For a retry: all targets of the earlier broadcast. Those outside `projects` keep their results. */
  previousTargets?: readonly RunTarget[];
};

export type RunConfirmation = RunRequest & {
  statements: readonly Statement[];
  /** True if an earlier attempt on one of the projects can have been applied. */
  repeatsUnknownOutcome: boolean;
};

export type RunChoice = 'run' | 'dryRun' | 'cancel';

/** Why nothing was sent. A refused run uses no quota and is not recorded. */
export type RunRefusal =
  | { kind: 'invalidSql'; problem: SqlProblem }
  | { kind: 'dryRunUnavailable'; obstacle: DryRunObstacle }
  | { kind: 'denied'; denial: AccessDenial };

/**
 * Validates the SQL, checks access, confirms, and then records, counts and executes it on each project.
 * Progress and results go to the profile's run store. A call during another run does nothing.
 */
export async function runUserSql(
  runtime: AppRuntime,
  connection: ProfileConnection,
  request: RunRequest,
  confirmRun: (confirmation: RunConfirmation) => Promise<RunChoice>,
): Promise<RunRefusal | null> {
  const runStore = getRunStore(connection);
  if (runStore.getState().phase !== 'idle') {
    return null;
  }
  const validation = validateSql(request.sql);
  if ('problem' in validation) {
    return { kind: 'invalidSql', problem: validation.problem };
  }
  const { statements } = validation;
  const refusal = findRefusal(getAccessContext(runtime, connection), request, statements);
  if (refusal !== null) {
    return refusal;
  }

  runStore.setState({ phase: 'confirming' });
  try {
    const confirmation = { ...request, statements, repeatsUnknownOutcome: repeatsUnknownOutcome(request) };
    const choice = requiresConfirmation(confirmation) ? await confirmRun(confirmation) : 'run';
    if (choice === 'cancel') {
      return null;
    }
    const isDryRun = request.isDryRun || choice === 'dryRun';
    return await executeRun(runtime, connection, { ...request, isDryRun }, statements);
  } finally {
    runStore.setState({ phase: 'idle' });
  }
}

function findRefusal(context: AccessContext, request: RunRequest, statements: readonly Statement[]): RunRefusal | null {
  const obstacle = request.isDryRun ? findDryRunObstacle(statements) : null;
  if (obstacle !== null) {
    return { kind: 'dryRunUnavailable', obstacle };
  }
  const accesses = statements.length > 1 ? [checkAccess(context, 'runScript')] : [];
  if (request.isBroadcast) {
    // A paused project does not refuse a broadcast; it fails as one of its targets.
    accesses.push(
      checkAccess(context, 'broadcast'),
      checkAccess(context, 'runSql', { runCount: request.projects.length }),
    );
  } else {
    accesses.push(...request.projects.map((project) => checkAccess(context, 'runSql', { project })));
  }
  const denial = accesses.find((access) => !access.isAllowed);
  return denial === undefined ? null : { kind: 'denied', denial };
}

function repeatsUnknownOutcome({ projects, previousTargets = [] }: RunRequest): boolean {
  return previousTargets.some(
    (target) =>
      target.status === 'failed' && target.isOutcomeUnknown && projects.some(({ ref }) => ref === target.project.ref),
  );
}

function requiresConfirmation({ statements, isBroadcast, isDryRun, repeatsUnknownOutcome }: RunConfirmation): boolean {
  const isBareSelect = statements.length === 1 && statements.every((statement) => statement.isBareSelect);
  const isDestructive = !isDryRun && statements.some((statement) => statement.isDestructive);
  return isDestructive || repeatsUnknownOutcome || (isBroadcast && !isBareSelect);
}

async function executeRun(
  runtime: AppRuntime,
  connection: ProfileConnection,
  request: RunRequest,
  statements: readonly Statement[],
): Promise<RunRefusal | null> {
  // The tier, the connectivity and a project's status can change while the confirmation is open.
  const context = getAccessContext(runtime, connection);
  const projects = request.projects.map(
    (project) => context.projects.find(({ ref }) => ref === project.ref) ?? project,
  );
  const refusal = findRefusal(context, { ...request, projects }, statements);
  if (refusal !== null) {
    return refusal;
  }

  const { sql, isBroadcast, isDryRun, previousTargets } = request;
  const id = runtime.services.createId();
  const queuedTargets = projects.map((project): RunTarget => ({ status: 'queued', project }));
  const targets =
    previousTargets?.map(
      (target) => queuedTargets.find(({ project }) => project.ref === target.project.ref) ?? target,
    ) ?? queuedTargets;
  const runStore = getRunStore(connection);
  runStore.setState({ phase: 'running', run: { id, sql, isBroadcast, isDryRun, targets } });

  if (!isDryRun) {
    recordPlaybookRun(runtime, sql).catch(() => runtime.storage.reportProblem('writeFailed'));
  }
  const job: RunJob = {
    statements,
    storedSql: prepareSqlForHistory(sql),
    limits: getResultLimits(context.tier, targets.length),
    isDryRun,
    broadcastId: isBroadcast ? id : undefined,
  };
  await executeTargets(runtime, connection, job, projects);

  const isWrite = !isDryRun && statements.some((statement) => !statement.isBareSelect);
  if (isWrite && runStore.getState().run?.targets.every(({ status }) => status === 'succeeded')) {
    runtime.services.haptics.playFeedback('success');
  }
  return null;
}

function getResultLimits(tier: Tier, targetCount: number): ResultLimits {
  return {
    rowCount: TIER_LIMITS[tier].resultRowCount,
    byteCount: Math.min(MAX_RESULT_BYTE_COUNT, Math.floor(MAX_BROADCAST_BYTE_COUNT / targetCount)),
    addsLimit: tier === 'free',
  };
}
