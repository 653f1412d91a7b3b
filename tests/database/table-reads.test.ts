import { listTables } from '@/database/tables/list-tables';
import { readPage } from '@/database/tables/read-page';
import { readWholeRow } from '@/database/tables/read-row';
import type { RowFilter } from '@/domain/row-criteria';
import { platform } from '@tests/support/platform';

import {
  createItems,
  DEFAULT_REQUEST,
  executeSql,
  listIds,
  listValues,
  loadTable,
  readAllRows,
  runSql,
} from './table-access';

beforeAll(() => platform.resetPlatform());

describe('metadata', () => {
  test('schemas are ordered public, then the user’s, then the platform’s', async () => {
    await runSql('create schema zoo');

    const { schemas } = await listTables(executeSql, 'public');

    expect(schemas.filter((name) => ['auth', 'public', 'zoo'].includes(name))).toEqual(['public', 'zoo', 'auth']);
  });

  test('a table that was never analyzed has no estimate', async () => {
    const { table } = await createItems('create table items (id int)');

    expect(table.estRows).toBeNull();
  });

  test('the estimate of a partitioned table is that of its partitions', async () => {
    const { table } = await createItems(`
      create table items (id int) partition by list (id);
      create table rest partition of items default;
      insert into items values (1), (2);
      analyze rest`);

    expect(table.estRows).toBe(2);
  });

  test('delete effects follow cascades and stop at any other action', async () => {
    const { table } = await createItems(`
      create table items (id int primary key);
      create table child (id int primary key references items on delete cascade);
      create table grandchild (id int references child on delete cascade);
      create table detached (id int unique references items on delete set null);
      create table unaffected (id int references detached (id) on delete cascade)`);

    expect(table.deleteEffects).toEqual([
      { tableName: `${table.schema}.detached`, isCascade: false },
      { tableName: `${table.schema}.child`, isCascade: true },
      { tableName: `${table.schema}.grandchild`, isCascade: true },
    ]);
  });

  test('a composite foreign key to a partitioned table is listed once, with its columns paired', async () => {
    const { table } = await createItems(`
      create table parent (a int, b int, primary key (a, b)) partition by list (a);
      create table rest partition of parent default;
      create table items (x int, y int, foreign key (y, x) references parent)`);

    expect(table.foreignKeys).toMatchObject([
      { columnNames: ['y', 'x'], referencedTable: { name: 'parent' }, referencedColumnNames: ['a', 'b'] },
    ]);
  });
});

describe('paging', () => {
  const createRows = (expression: string, name = 'items') =>
    `create table ${name} as select n as id, ${expression} as value from generate_series(150, 1, -1) as n;`;
  const ADD_KEY = 'alter table items add primary key (id)';
  const RELATIONS = {
    'a two-valued column': createRows('n % 2 = 0') + ADD_KEY,
    'a column that is mostly NULL': createRows('case when n % 4 = 0 then n % 3 end') + ADD_KEY,
    'a type without ordering': createRows('to_json(n % 2)') + ADD_KEY,
    'values that differ beyond their preview': createRows(`repeat('x', 300) || n % 7`) + ADD_KEY,
    'a nondeterministic collation': `
      create collation insensitive (provider = icu, locale = 'und-u-ks-level2', deterministic = false);
      ${createRows(`(array['a', 'A', 'b', 'B'])[1 + n % 4] collate insensitive`)} ${ADD_KEY}`,
    'a type outside the search path': `
      create extension citext; ${createRows(`(array['a', 'A', 'b', 'B'])[1 + n % 4]::citext`)} ${ADD_KEY}`,
    'a unique key in place of a primary key': `${createRows('n % 2')} alter table items add unique (id), alter id set not null`,
    'no key': createRows('nullif(n % 3, 0)'),
    'a view with ties in its own order': `${createRows('n % 2', 'base')} create view items as select * from base order by value`,
    'a key that repeats in an inheritance child': `
      create table items (id int, value int primary key);
      create table child () inherits (items);
      insert into child select n, n % 2 from generate_series(1, 150) as n`,
  };

  describe.each(Object.entries(RELATIONS))('150 rows with %s', (_, sql) => {
    const EXPECTED_IDS = Array.from({ length: 150 }, (_, index) => index + 1);
    const sortIds = (ids: number[]) => ids.sort((first, second) => first - second);
    let items: Awaited<ReturnType<typeof createItems>>;
    beforeAll(async () => {
      items = await createItems(sql);
    });

    test('each appear once in the default order', async () => {
      const laterRows = await readAllRows(items.table, { cursor: items.nextCursor! });

      expect(sortIds(listIds([...items.rows, ...laterRows]))).toEqual(EXPECTED_IDS);
    });

    test.each(['asc', 'desc'] as const)('each appear once when sorted %s', async (direction) => {
      const rows = await readAllRows(items.table, { sort: { columnName: 'value', direction } });

      expect(sortIds(listIds(rows))).toEqual(EXPECTED_IDS);
    });
  });

  test('deleting rows of the first page does not shift the second', async () => {
    const { table, nextCursor, runInSchema } = await createItems(createRows('0') + ADD_KEY);
    await runInSchema('delete from items where id in (1, 50)');

    const { rows } = await readPage(executeSql, table, { ...DEFAULT_REQUEST, cursor: nextCursor! });

    expect(listIds(rows)[0]).toBe(51);
  });

  test('a page of an altered table is refused', async () => {
    const { table, runInSchema } = await createItems(createRows('0'));
    await runInSchema('alter table items drop id');

    await expect(readPage(executeSql, table, DEFAULT_REQUEST)).rejects.toMatchObject({ sqlState: 'RH001' });
  });
});

describe('search and filters', () => {
  let items: Awaited<ReturnType<typeof createItems>>;
  beforeAll(async () => {
    items = await createItems(String.raw`
      create table items (id int8 primary key, label varchar(5), price numeric(4, 1));
      insert into items values (1, '50%', 1.5), (2, 'a_b', 2.5), (3, 'a\b', null), (4, 'It''s', 9), (777, null, 9), (8, 'abcde', 9)`);
  });

  test.each([
    ['%', [1]],
    ['_', [2]],
    ['\\', [3]],
    ["IT'S", [4]],
    ['77', [777]],
    ['2.5', [2]],
    ['$body0$', []],
  ])('a search for %s matches it literally', async (searchText, expectedIds) => {
    expect(listIds(await readAllRows(items.table, { searchText }))).toEqual(expectedIds);
  });

  test.each([
    ['nan', `'NaN'::numeric`],
    ['bc', `'0044-03-15 BC'::date`],
    ['TRUE', 'true'],
    ['A0EEBC99', `'a0eebc99-9c0b-4ef8-bb6d-6bb9bd380a11'::uuid`],
  ])('a search for %s finds %s in the other case', async (searchText, expression) => {
    const { table } = await createItems(`create table items as select 1 as id, ${expression} as value`);

    expect(listIds(await readAllRows(table, { searchText }))).toEqual([1]);
  });

  test.each<[RowFilter, number[]]>([
    [{ columnName: 'price', operator: '<=', value: '2.49' }, [1]],
    [{ columnName: 'price', operator: '<>', value: '9' }, [1, 2, 3]],
    [{ columnName: 'label', operator: '=', value: 'abcdef' }, []],
    [{ columnName: 'label', operator: 'contains', value: 'BCD' }, [8]],
    [{ columnName: 'label', operator: 'isNull' }, [777]],
  ])('the filter %j selects %j', async (filter, expectedIds) => {
    expect(listIds(await readAllRows(items.table, { filters: [filter] }))).toEqual(expectedIds);
  });

  test('NULLs come last in descending order', async () => {
    const rows = await readAllRows(items.table, { sort: { columnName: 'price', direction: 'desc' } });

    expect(listIds(rows)).toEqual([777, 8, 4, 2, 1, 3]);
  });

  test('a slow search stops at the server timeout', async () => {
    const { table } = await createItems('create view items as select generate_series(1, 2000000000)::text as label');

    const search = readPage(executeSql, table, { ...DEFAULT_REQUEST, searchText: 'x' }, { statementTimeoutMs: 100 });

    await expect(search).rejects.toMatchObject({ sqlState: '57014' });
  });

  test('a quoted table with a keyword column is sorted and filtered', async () => {
    await runSql(`
      create table "Odd ""T"".x" (id int primary key, "collation" text);
      insert into "Odd ""T"".x" values (1, 'a'), (2, 'b'), (3, 'c')`);
    const { table } = await loadTable('Odd "T".x');

    const rows = await readAllRows(table, {
      sort: { columnName: 'collation', direction: 'desc' },
      filters: [{ columnName: 'collation', operator: '<>', value: 'b' }],
    });

    expect(listIds(rows)).toEqual([3, 1]);
  });
});

test.each([
  ['boolean', 'true', 'true'],
  ['char(3)', 'a', 'a  '],
  ['varchar(3)', 'a ', 'a '],
  ['inet', '10.0.0.1', '10.0.0.1'],
])('a nested domain over %s has the text of its base type', async (baseType, value, expectedText) => {
  const { row } = await createItems(`
    create domain inner_domain as ${baseType};
    create domain outer_domain as inner_domain;
    create table items as select '${value}'::outer_domain as value`);

  expect(listValues(row)).toEqual([expectedText]);
});

describe('long values', () => {
  test.each([
    [200, false],
    [201, true],
  ])('a value of %i code points has isTruncated %s', async (length, isTruncated) => {
    const { row } = await createItems(`create table items as select repeat('😀', ${length}) as body`);

    expect(row.cells).toEqual([{ value: '😀'.repeat(200), isTruncated }]);
  });

  test('a key is never truncated', async () => {
    const { row } = await createItems(
      `create table items (id text primary key); insert into items values (repeat('k', 500))`,
    );

    expect(listValues(row)).toEqual(['k'.repeat(500)]);
  });

  test('a row without a key is read whole by its other cells', async () => {
    const { table, rows } = await createItems(
      `create view items as select n, to_jsonb(repeat(n::text, 20000)) as body from generate_series(1, 2) as n`,
    );

    const lookup = await readWholeRow(executeSql, table, rows[1]!);

    expect(lookup).toMatchObject({ row: { cells: [{ value: '2' }, { value: `"${'2'.repeat(20000)}"` }] } });
  });

  test('rows without a key that share their previews are ambiguous', async () => {
    const { table, row } = await createItems(
      `create table items as select repeat('x', 300) || n from generate_series(1, 2) as n`,
    );

    expect(await readWholeRow(executeSql, table, row)).toEqual({ kind: 'ambiguous' });
  });
});
