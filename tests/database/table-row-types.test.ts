import type { Client } from 'pg';

import { listTables } from '@/database/tables/list-tables';
import { openTable } from '@/database/tables/open-table';
import { listOrderColumns } from '@/database/tables/page-clauses';
import { readPage } from '@/database/tables/read-page';
import { readWholeRow } from '@/database/tables/read-row';
import { quoteTableName } from '@/database/tables/table-block';
import { writeRow } from '@/database/tables/write-row';
import type { ExecuteSql } from '@/domain/execute-sql';
import type { TableInfo } from '@/domain/table';
import { getCell, hasTruncatedCells, type TableRow } from '@/domain/table-row';
import { connectClient } from '@dev/platform/postgres/connection';
import { readFixture } from '@tests/support/fixtures';
import { platform, SANDBOX_REF } from '@tests/support/platform';

import { createUpdate, DEFAULT_REQUEST, executeSql, listValues, loadTable, readAllRows } from './table-access';

const qualifyNames = (names: string) => names.split(/,\s+/).map((name) => ({ schema: 'row_types', name }));

const VALUE_TABLES = qualifyNames(`number_values, text_values, time_values, json_values, array_values, range_values,
  geometry_values, other_values, int8_key, numeric_key, float_key, uuid_key, text_key, char_key, timestamp_key,
  bytea_key, enum_domain_key, composite_type_key, composite_key, covering_key, MixedCase, select, 注文 😀,
  colliding_names, partitioned`).concat({ schema: 'Row "Types".2', name: `it's a "table"; --` });
const EDITABLE_TABLES = VALUE_TABLES.concat(
  qualifyNames(`mixedcase, partitioned_eu, partitioned_default, inheritance_parent, rule_logged, cascade_parent,
    cascade_child, wide_table, large_cell, paged_rows, trigger_modified`),
);
const READABLE_RELATIONS = EDITABLE_TABLES.concat(
  qualifyNames(`no_key, unique_without_key, no_columns, no_rows, generated_columns, inheritance_child,
    trigger_suppressed, rule_log, simple_view, aggregate_view, populated_materialized_view`),
);
const MAX_EDITED_COLUMN_COUNT = 20;

let client: Client;

// The exhaustive cases share one connection, because the platform opens a new one for each request.
const executeDirectly: ExecuteSql = async ({ query }) =>
  [await client.query(`close all; ${query}`)].flat().at(-1)!.rows;

beforeAll(async () => {
  await platform.resetPlatform();
  client = await connectClient(await platform.getDatabaseUrl(SANDBOX_REF));
  await client.query(`${readFixture('row-types.sql')}; set extra_float_digits = 3`);
});
beforeEach(() => client.query('begin'));
afterEach(() => client.query('rollback'));
afterAll(() => client.end());

/** Resolves the text that PostgreSQL sends on the wire, with booleans spelled out, as sorted JSON rows. */
async function readWireText(table: TableInfo) {
  const { rows } = await client.query<(string | null)[]>({
    text: `select * from ${quoteTableName(table)}`,
    rowMode: 'array',
    types: { getTypeParser: () => (text: string) => text },
  });
  return serializeRows(
    rows.map((row) =>
      row.map((text, index) => (text && table.columns[index]!.kind === 'boolean' ? String(text === 't') : text)),
    ),
  );
}

function serializeRows(rows: (string | null)[][]) {
  return rows.map((row) => JSON.stringify(row)).sort();
}

async function readWholeRows(table: TableInfo) {
  const completeRow = async (row: TableRow) => {
    const lookup = hasTruncatedCells(row) ? await readWholeRow(executeSql, table, row) : null;
    return lookup?.kind === 'found' ? lookup.row : row;
  };
  return Promise.all((await readAllRows(table)).map(completeRow));
}

test('the cases cover every relation of the fixture', async () => {
  const { tables } = await listTables(executeSql, 'row_types');

  const untestedTables = tables.filter((table) => !READABLE_RELATIONS.some(({ name }) => name === table.name));

  expect(untestedTables.map(({ name }) => name)).toEqual(['unpopulated_materialized_view']);
});

test('an unpopulated materialized view opens with its columns and the reason', async () => {
  const opened = await openTable(executeSql, { schema: 'row_types', name: 'unpopulated_materialized_view' });

  expect(opened).toMatchObject({
    table: { columns: [{ name: 'id' }, { name: 'label' }] },
    rowsFailure: { sqlState: '55000' },
  });
});

test.each(READABLE_RELATIONS)("every cell of $name equals PostgreSQL's text", async ({ schema, name }) => {
  const { table } = await loadTable(name, schema);

  const rows = await readWholeRows(table);

  expect(serializeRows(rows.map(listValues))).toEqual(await readWireText(table));
});

test.each(EDITABLE_TABLES)('editing a column of $name writes no other cell or row', async ({ schema, name }) => {
  const { table } = await loadTable(name, schema);
  const [row, ...otherRows] = await readWholeRows(table);

  for (const column of table.columns.filter(({ isPk }) => !isPk).slice(0, MAX_EDITED_COLUMN_COUNT)) {
    const otherValues = otherRows.slice(0, 6).map((otherRow) => getCell(table, otherRow, column.name).value);
    for (const value of new Set([null, ...otherValues])) {
      await client.query('savepoint before_edit');
      await writeRow(executeDirectly, table, createUpdate(table, row!, { [column.name]: value }));

      const expectedRow = listValues(row!).with(table.columns.indexOf(column), value);
      expect(await readWireText(table)).toEqual(serializeRows([expectedRow, ...otherRows.map(listValues)]));
      await client.query('rollback to before_edit');
    }
  }
});

test.each(EDITABLE_TABLES)('deleting a row of $name keeps every other row', async ({ schema, name }) => {
  const { table } = await loadTable(name, schema);
  const [row, ...otherRows] = await readWholeRows(table);

  await writeRow(executeDirectly, table, { kind: 'delete', row: row! });

  expect(await readWireText(table)).toEqual(serializeRows(otherRows.map(listValues)));
});

test.each(VALUE_TABLES)('a page of $name continues after any row in any order', async ({ schema, name }) => {
  const { table } = await loadTable(name, schema);
  const sorts = table.columns.flatMap((column) =>
    (['asc', 'desc'] as const).map((direction) => ({ columnName: column.name, direction })),
  );

  for (const sort of sorts) {
    const { rows } = await readPage(executeDirectly, table, { ...DEFAULT_REQUEST, sort });
    for (const [index, row] of rows.entries()) {
      const keysetValues = listOrderColumns(table, sort).map((column) => getCell(table, row, column.name).value);
      const page = await readPage(executeDirectly, table, {
        ...DEFAULT_REQUEST,
        sort,
        cursor: { keysetValues, offset: 0 },
      });

      expect({ sort, rows: page.rows }).toEqual({ sort, rows: rows.slice(index + 1) });
    }
  }
});

test.each(VALUE_TABLES)('a row of $name is found by the text of any of its cells', async ({ schema, name }) => {
  const { table, row } = await loadTable(name, schema);

  for (const { name: columnName } of table.columns) {
    const { value } = getCell(table, row, columnName);
    const filter =
      value === null ? ({ columnName, operator: 'isNull' } as const) : ({ columnName, operator: '=', value } as const);
    const page = await readPage(executeDirectly, table, {
      ...DEFAULT_REQUEST,
      filters: [filter],
      searchText: value ?? '',
    });

    expect(page.rows).toContainEqual(row);
  }
});
