import type { Playbook } from '@/domain/playbook';
import type { QueryRun } from '@/domain/query-run';
import { getLocalDate } from '@/domain/quota';
import { getProjectRef } from '@dev/demo-accounts';

const MINUTE_MS = 60_000;

/** Returns `storedRecords` for the history of the work profile. The first run is the newest. */
export function createHistoryRecords(runs: Partial<QueryRun>[]) {
  const entries = runs.map(({ projectName = 'storefront', ...fields }, index) => {
    const run: QueryRun = {
      id: `run-${index}`,
      profileId: 'work',
      projectRef: getProjectRef(projectName),
      projectName,
      sql: `select ${index}`,
      isSqlTruncated: false,
      startedAt: new Date(Date.now() - (index + 1) * MINUTE_MS).toISOString(),
      durationMs: 164,
      status: 'ok',
      ...fields,
    };
    return [`history/${run.profileId}/${run.id}`, run] as const;
  });
  return Object.fromEntries(entries);
}

export function createPlaybookRecords(playbooks: Pick<Playbook, 'name' | 'sql' | 'lastRunAt'>[]) {
  const createdAt = '2026-12-01T09:00:00.000Z';
  return Object.fromEntries(
    playbooks.map((fields, index) => [
      `playbooks/playbook-${index}`,
      { id: `playbook-${index}`, createdAt, updatedAt: createdAt, ...fields },
    ]),
  );
}

export function createQuotaRecord(used: number) {
  return { quota: { date: getLocalDate(Date.now()), used } };
}
