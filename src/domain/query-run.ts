import { z } from 'zod';

export const MAX_HISTORY_RUN_COUNT = 500;
export const MAX_HISTORY_SQL_LENGTH = 20_000;

export const queryRunSchema = z.object({
  id: z.string(),
  profileId: z.string(),
  projectRef: z.string(),
  sql: z.string(),
  isSqlTruncated: z.boolean(),
  startedAt: z.iso.datetime(),
  durationMs: z.int(),
  status: z.enum(['ok', 'error', 'timeout']),
  rowCount: z.int().optional(),
  errorText: z.string().optional(),
  broadcastId: z.string().optional(),
});

export type QueryRun = z.infer<typeof queryRunSchema>;
