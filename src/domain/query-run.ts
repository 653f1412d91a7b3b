import { z } from 'zod';

export const MAX_HISTORY_RUN_COUNT = 500;
export const MAX_HISTORY_SQL_LENGTH = 20_000;

export const queryRunSchema = z.object({
  id: z.string(),
  profileId: z.string(),
  projectRef: z.string(),
  /** The name at the time of the run, which outlasts the project. */
  projectName: z.string().optional(),
  sql: z.string(),
  isSqlTruncated: z.boolean(),
  startedAt: z.iso.datetime(),
  durationMs: z.int(),
  status: z.enum(['ok', 'error', 'timeout']),
  rowCount: z.int().optional(),
  errorText: z.string().optional(),
  broadcastId: z.string().optional(),
  isDryRun: z.boolean().optional(),
  /** True if the run did not succeed, but its changes can have been committed. */
  isOutcomeUnknown: z.boolean().optional(),
});

export type QueryRun = z.infer<typeof queryRunSchema>;

export function sortRunsByRecency(runs: readonly QueryRun[]): QueryRun[] {
  return [...runs].sort((left, right) => Date.parse(right.startedAt) - Date.parse(left.startedAt));
}
