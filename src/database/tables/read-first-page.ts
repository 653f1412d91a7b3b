import type { ExecuteSql } from '@/domain/execute-sql';
import { quoteQualifiedName } from '@/sql/quote';

import { buildExactRowsQuery, exactRowsSchema, type ExactRows } from '../exact-rows';
import { querySingleRow } from '../query-rows';

const PAGE_ROW_COUNT = 50;

export function readFirstPage(executeSql: ExecuteSql, schema: string, table: string): Promise<ExactRows> {
  const statement = `select * from ${quoteQualifiedName(schema, table)} limit ${PAGE_ROW_COUNT}`;
  return querySingleRow(
    executeSql,
    { query: buildExactRowsQuery(statement, PAGE_ROW_COUNT), readOnly: true },
    exactRowsSchema,
  );
}
