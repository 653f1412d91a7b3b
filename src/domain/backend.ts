import { z } from 'zod';

import { capitalizeText } from './format';

/** A PostgreSQL server process, from `pg_stat_activity`. */
export const backendSchema = z.object({
  pid: z.int(),
  /** Epoch seconds as exact decimal text. With `pid` and `state`, they identify the statement to kill. */
  backendStart: z.string(),
  queryStart: z.string().nullable(),
  state: z.string().nullable(),
  role: z.string().nullable(),
  application: z.string().nullable(),
  query: z.string(),
  isQueryTruncated: z.boolean(),
  /** The age of the running statement, or of the transaction if the backend is idle. */
  durationMs: z.number(),
  blockerPids: z.array(z.int()),
});

export type Backend = z.infer<typeof backendSchema>;

/** Returns for example "45s", "14m 02s" or "3h 07m". */
export function formatElapsedTime(durationMs: number): string {
  const secondCount = Math.floor(durationMs / 1000);
  const minuteCount = Math.floor(secondCount / 60);
  const padRemainder = (count: number): string => String(count % 60).padStart(2, '0');
  if (minuteCount === 0) {
    return `${secondCount}s`;
  }
  return minuteCount < 60
    ? `${minuteCount}m ${padRemainder(secondCount)}s`
    : `${Math.floor(minuteCount / 60)}h ${padRemainder(minuteCount)}m`;
}

export function describeBackendState({ state, blockerPids }: Backend): string {
  return blockerPids.length > 0
    ? `Blocked by ${[...new Set(blockerPids)].join(', ')}`
    : capitalizeText(state ?? 'background process');
}
