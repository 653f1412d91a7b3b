import { z } from 'zod';

import type { ExecuteSql } from '@/domain/execute-sql';
import { integerTextSchema } from '@/domain/parse-response';

import { querySingleRow } from './query-rows';

export const CONNECTION_COLUMNS = `
  (select count(*) from pg_catalog.pg_stat_activity where backend_type = 'client backend')::int as "connectionCount",
  pg_catalog.current_setting('max_connections')::int as "connectionLimit"`;

// The provider defines database size as the sum over all databases of the cluster.
const DATABASE_USAGE_QUERY = `
select
  (select sum(pg_catalog.pg_database_size(datname)) from pg_catalog.pg_database)::text as "sizeBytes",
  ${CONNECTION_COLUMNS},
  (select count(*) from pg_catalog.pg_tables where schemaname = 'public')::int as "publicTableCount"`;

const databaseUsageSchema = z.object({
  sizeBytes: integerTextSchema,
  connectionCount: z.int(),
  connectionLimit: z.int(),
  publicTableCount: z.int(),
});

export type DatabaseUsage = z.infer<typeof databaseUsageSchema>;

export function getDatabaseUsage(executeSql: ExecuteSql): Promise<DatabaseUsage> {
  return querySingleRow(executeSql, { query: DATABASE_USAGE_QUERY, readOnly: true }, databaseUsageSchema);
}
