import { z } from 'zod';

import type { ExecuteSql } from '@/domain/execute-sql';
import { integerTextSchema, parseResponse } from '@/domain/parse-response';

// pg_total_relation_size waits for a table that a migration has locked, and is NULL for one that was just dropped.
const LARGEST_TABLES_QUERY = `
set local lock_timeout = '3s';
select nspname || '.' || relname as name, size_bytes::text as "sizeBytes"
from pg_catalog.pg_class as relation
join pg_catalog.pg_namespace as namespace on namespace.oid = relation.relnamespace
cross join pg_catalog.pg_total_relation_size(relation.oid) as size_bytes
where relkind in ('r', 'm') and nspname !~ '^pg_' and nspname <> 'information_schema' and size_bytes is not null
order by size_bytes desc, name
limit 5`;

const tableSizeSchema = z.object({ name: z.string(), sizeBytes: integerTextSchema });

export type TableSize = z.infer<typeof tableSizeSchema>;

/** The sizes include indexes and TOAST data. */
export async function listLargestTables(executeSql: ExecuteSql): Promise<TableSize[]> {
  return parseResponse(z.array(tableSizeSchema), await executeSql({ query: LARGEST_TABLES_QUERY, readOnly: true }));
}
