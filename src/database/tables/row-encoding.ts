import { z } from 'zod';

import type { TableInfo } from '@/domain/table';
import { NULL_CELL, PREVIEW_LENGTH, type Cell, type TableRow } from '@/domain/table-row';

import { TABLE_COLUMN_CONDITION } from './catalog-sql';

const MAX_PREVIEWED_BYTE_COUNT = 16_384;

// These are templates for format(): %1$I is the column and %2$s is the expression for its text.
const WHOLE_VALUE_TEMPLATE = 'to_json(%2$s)';
const PREVIEW_TEMPLATE = `to_json(left(%2$s, ${PREVIEW_LENGTH + 1}))`;
// Only a string can be read in part. Any other type would be read and printed whole to get its preview.
const SIZE_LIMITED_PREVIEW_TEMPLATE = `
  case
    when pg_column_size(%1$I) > ${MAX_PREVIEWED_BYTE_COUNT} then to_json(pg_column_size(%1$I))
    else ${PREVIEW_TEMPLATE}
  end`;

/** A cell is NULL, its text, its stored size, or `[text, hash, isTruncated]`. */
const encodedCellSchema = z.union([z.string(), z.null(), z.int(), z.tuple([z.string(), z.string(), z.boolean()])]);

/** A row is its `tableoid`, or 0 for the table's own, followed by its cells. */
export const encodedRowsSchema = z.array(z.tuple([z.int()], encodedCellSchema));

type EncodedRow = z.infer<typeof encodedRowsSchema>[number];

// concat() calls the type's output function, whereas a cast to text trims char(n) and adds a netmask to inet.
// num_nulls() is 0 for a composite value whose fields are all NULL, whereas IS NULL is true.
// A domain has the typoutput and typcategory of its base type.
function buildRowExpressionAssignment(templateSql: string): string {
  return `
  select format(
    'to_json(array[to_json(%s)%s])',
    case when key_numbers is null then '0' else format('coalesce(nullif(tableoid::bigint, %s), 0)', relation_oid) end,
    string_agg(
      format(
        ', case when num_nulls(%1$I) = 0 then ' || ${templateSql} || ' end',
        attname,
        format(case when typoutput = any ('{textout,varcharout,boolout}'::regproc[]) then '%I::text' else 'concat(%I)' end, attname)
      ),
      '' order by attnum
    )
  )
  into row_expression
  from pg_catalog.pg_attribute
  join pg_catalog.pg_type as column_type on column_type.oid = atttypid
  where ${TABLE_COLUMN_CONDITION};`;
}

/** PL/pgSQL that sets `row_expression` to SQL that encodes a row as previews. Key cells are whole. */
export const PREVIEW_ROW_ASSIGNMENT = buildRowExpressionAssignment(`
  case
    when attnum = any (key_numbers) then '${WHOLE_VALUE_TEMPLATE}'
    when typcategory = 'S' or attlen > 0 then '${PREVIEW_TEMPLATE}'
    else '${SIZE_LIMITED_PREVIEW_TEMPLATE}'
  end`);

/** Returns PL/pgSQL that sets `row_expression` to SQL that encodes values of up to `maxValueLength` characters whole. */
export function buildFullRowAssignment(maxValueLength: number): string {
  const template = `(
    select case
      when length(cell_text) <= ${PREVIEW_LENGTH} then to_json(cell_text)
      when length(cell_text) <= ${maxValueLength} then json_build_array(cell_text, md5(cell_text), false)
      else json_build_array(left(cell_text, ${PREVIEW_LENGTH}), md5(cell_text), true)
    end
    from (select %2$s as cell_text offset 0) as cell
  )`;
  return buildRowExpressionAssignment(
    `case when attnum = any (key_numbers) or attlen > 0 then '${WHOLE_VALUE_TEMPLATE}' else '${template}' end`,
  );
}

export function decodeRow(table: TableInfo, [tableOid, ...cells]: EncodedRow): TableRow {
  return {
    tableOid: tableOid === 0 ? table.oid : tableOid,
    cells: cells.map((cell, index) => decodeCell(cell, table.columns[index]?.isPk ?? false)),
  };
}

function decodeCell(cell: z.infer<typeof encodedCellSchema>, isKey: boolean): Cell {
  if (cell === null) {
    return NULL_CELL;
  }
  if (typeof cell === 'number') {
    return { value: '', isTruncated: true, storedByteCount: cell };
  }
  if (Array.isArray(cell)) {
    const [value, hash, isTruncated] = cell;
    return { value, hash, isTruncated };
  }
  if (isKey || cell.length <= PREVIEW_LENGTH) {
    return { value: cell, isTruncated: false };
  }
  // PostgreSQL counts code points, and sends one more than PREVIEW_LENGTH to signal truncation.
  const codePoints = Array.from(cell);
  return { value: codePoints.slice(0, PREVIEW_LENGTH).join(''), isTruncated: codePoints.length > PREVIEW_LENGTH };
}
