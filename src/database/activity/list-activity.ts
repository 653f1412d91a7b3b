import { z } from 'zod';

import { backendSchema } from '@/domain/backend';
import type { ExecuteSql } from '@/domain/execute-sql';

import { CONNECTION_COLUMNS } from '../database-usage';
import { querySingleRow } from '../query-rows';

// An idle backend or a background process is listed only while it blocks, or is blocked by, another one.
// Parallel workers are omitted: pg_blocking_pids reports their leader.
const ACTIVITY_QUERY = `
with activity as materialized (
  select *, case when state = 'idle' then '{}' else pg_catalog.pg_blocking_pids(pid) end as blocker_pids
  from pg_catalog.pg_stat_activity
  where datname = pg_catalog.current_database()
    and pid <> pg_catalog.pg_backend_pid()
    and backend_type <> 'parallel worker'
)
select
  ${CONNECTION_COLUMNS},
  array(
    select json_build_object(
      'pid', pid,
      'backendStart', extract(epoch from backend_start)::text,
      'queryStart', extract(epoch from query_start)::text,
      'state', state,
      'role', usename,
      'application', application_name,
      'query', coalesce(nullif(query, ''), backend_type),
      'isQueryTruncated', coalesce(octet_length(query), 0) + 4 >= pg_size_bytes(current_setting('track_activity_query_size')),
      'durationMs', greatest(0, round(1000 * extract(epoch from clock_timestamp() - start_time))),
      'blockerPids', blocker_pids
    )
    from activity,
      coalesce(case when state = 'active' then query_start end, xact_start, state_change, backend_start) as start_time
    where (backend_type = 'client backend' and state <> 'idle')
      or blocker_pids <> '{}'
      or pid in (select unnest(blocker_pids) from activity)
  ) as backends`;

const activitySchema = z.object({
  connectionCount: z.int(),
  connectionLimit: z.int(),
  backends: z.array(backendSchema),
});

export type Activity = z.infer<typeof activitySchema>;

export function listActivity(executeSql: ExecuteSql): Promise<Activity> {
  return querySingleRow(executeSql, { query: ACTIVITY_QUERY, readOnly: true }, activitySchema);
}
