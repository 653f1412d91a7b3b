import { z } from 'zod';

import type { ExecuteSql } from '@/domain/execute-sql';
import type { SqlFailure } from '@/domain/failure';
import type { TableInfo, TableName } from '@/domain/table';
import { quoteLiteral } from '@/sql/quote';

import { querySingleRow } from '../query-rows';
import { buildColumnNamesExpression, TABLE_COLUMN_CONDITION } from './catalog-sql';
import { FIRST_PAGE_CURSOR, PAGE_ROW_COUNT } from './page-clauses';
import { buildPageStatement, createPage, type RowPage } from './read-page';
import { encodedRowsSchema } from './row-encoding';
import { buildTableBlock, quoteTableName, READ_TIMEOUT_MS } from './table-block';
import { TABLE_METADATA_QUERY, tableMetadataSchema } from './table-metadata';

/** If the rows cannot be read, as in an unpopulated materialized view, the metadata is still returned. */
export type OpenedTable = { table: TableInfo; firstPage: RowPage; rowsFailure: SqlFailure | null };

const DECLARATIONS = `
  paging_key name[];
  page_clauses text;
  column_type_oid oid;
  unordered_type_oids oid[] := '{}';
  rows_failure json;`;

// A unique constraint covers partitions, but not inheritance children.
const PAGING_KEY_ASSIGNMENT = `
  select ${buildColumnNamesExpression('conrelid', 'conkey')}
  into paging_key
  from pg_catalog.pg_constraint
  where conrelid = relation_oid
    and contype in ('p', 'u')
    and (select bool_and(attnotnull) from pg_catalog.pg_attribute where attrelid = conrelid and attnum = any (conkey))
    and (select relkind = 'p' or not relhassubclass from pg_catalog.pg_class where oid = relation_oid)
  order by contype, oid
  limit 1;`;

// The parser's answer also covers arrays, domains and composite types, which the catalog does not list.
const UNORDERED_TYPES_ASSIGNMENT = `
  for column_type_oid in
    select distinct atttypid from pg_catalog.pg_attribute where ${TABLE_COLUMN_CONDITION}
  loop
    begin
      execute format('select null::%s where false order by 1', column_type_oid::regtype);
    exception when undefined_function then
      unordered_type_oids := unordered_type_oids || column_type_oid;
    end;
  end loop;`;

const responseSchema = z.object({
  metadata: tableMetadataSchema,
  rows: encodedRowsSchema,
  failure: z.object({ sqlState: z.string(), message: z.string() }).nullable(),
});

/** Reads a table's metadata and its first page, in the order that `readPage` continues, with one request. */
export async function openTable(executeSql: ExecuteSql, tableName: TableName): Promise<OpenedTable> {
  const body = `
  ${PAGING_KEY_ASSIGNMENT}
  ${UNORDERED_TYPES_ASSIGNMENT}
  select concat(
    ${quoteLiteral(`from ${quoteTableName(tableName)} as source`)},
    ' order by ' || string_agg(format('source.%I', column_name), ', ' order by ordinality) || ' limit ${PAGE_ROW_COUNT + 1}'
  )
  into page_clauses
  from unnest(paging_key) with ordinality as key_column (column_name);
  begin
    ${buildPageStatement(['page_clauses'], { isOrdered: false })}
  exception when query_canceled or others then
    rows_failure := json_build_object('sqlState', sqlstate, 'message', sqlerrm);
  end;`;
  const query = buildTableBlock(tableName, {
    declarations: DECLARATIONS,
    body,
    selectList: `(${TABLE_METADATA_QUERY}) as metadata, to_json(result_rows) as rows, rows_failure as failure`,
    statementTimeoutMs: READ_TIMEOUT_MS,
  });

  const { metadata, rows, failure } = await querySingleRow(executeSql, { query, readOnly: true }, responseSchema);
  const table = { schema: tableName.schema, name: tableName.name, ...metadata };
  return {
    table,
    firstPage: createPage(table, rows, { sort: null, cursor: FIRST_PAGE_CURSOR }),
    rowsFailure: failure && { kind: 'sql', ...failure },
  };
}
