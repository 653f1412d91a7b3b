import type { TableInfo } from '@/domain/table';
import { EDITOR_VALUE_LENGTH, type ColumnValue } from '@/domain/table-row';
import { quoteIdentifier, quoteLiteral, quoteWithDollars } from '@/sql/quote';

import { quoteTableName } from './table-block';

export const COLUMN_ERROR_DECLARATIONS = `
  checked_column text;
  error_schema text;
  error_table text;
  error_column text;
  error_constraint text;
  error_detail text;
  error_columns text[];
  column_error json;`;

/**
 * PostgreSQL names no column when a value does not fit its type. This PL/pgSQL assigns each value to a variable of
 * its column's type while `checked_column` names it. Long values are skipped, because they would double the request.
 */
export function buildValueChecks(table: TableInfo, values: readonly ColumnValue[]): string {
  const checks = values
    .filter(({ value }) => (value ?? '').length <= EDITOR_VALUE_LENGTH)
    .map(({ columnName, value }) => {
      const type = `${quoteTableName(table)}.${quoteIdentifier(columnName)}%type`;
      const block = quoteWithDollars(`
        begin
          declare checked_value ${type} := ${quoteLiteral(value)}; begin end;
        exception when datatype_mismatch then
          -- A composite variable accepts no literal, so the write itself checks this value.
        end`);
      return `checked_column := ${quoteLiteral(columnName)};\nexecute ${quoteWithDollars(`do ${block}`)};`;
    });
  return [...checks, 'checked_column := null;'].join('\n');
}

/** Sets `column_error` if the error concerns columns of this table or its partitions, and raises it again otherwise. */
export const COLUMN_ERROR_HANDLER = `
  exception when others then
    get stacked diagnostics
      error_schema = schema_name,
      error_table = table_name,
      error_column = column_name,
      error_constraint = constraint_name,
      error_detail = pg_exception_detail;
    error_columns := array(
      select checked_column where checked_column is not null
      union all
      select attname::text
      from pg_catalog.pg_class as relation
      join pg_catalog.pg_namespace as namespace on namespace.oid = relation.relnamespace
      join pg_catalog.pg_attribute on attrelid = relation.oid
      where nspname = error_schema
        and relname = error_table
        and (relation.oid = relation_oid or relation_oid in (select pg_partition_ancestors(relation.oid)))
        and (
          attname = error_column
          or attnum in (
            select unnest(conkey) from pg_catalog.pg_constraint where conrelid = attrelid and conname = error_constraint
            union all
            select unnest(indkey)
            from pg_catalog.pg_index
            join pg_catalog.pg_class as index_relation on index_relation.oid = indexrelid
            where indrelid = attrelid and index_relation.relname = error_constraint
          )
        )
    );
    if cardinality(error_columns) = 0 then
      raise;
    end if;
    column_error := json_build_object(
      'columnNames', error_columns,
      -- The detail of a not-null or check violation repeats the whole row.
      'message', concat_ws(E'\\n', sqlerrm, case when sqlstate not in ('23502', '23514') then nullif(error_detail, '') end)
    );`;
