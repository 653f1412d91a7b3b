import { readRow } from '@/database/tables/read-row';
import { writeRow } from '@/database/tables/write-row';
import { getRowKey } from '@/domain/table-row';
import { platform } from '@tests/support/platform';

import { createTrigger, describeCells, ITEMS } from './items-table';
import { createInsert, createItems, executeSql, loadTable, runSql, updateRow } from './table-access';

beforeAll(() => platform.resetPlatform());

describe('the chosen row', () => {
  test.each([
    ['id int8 primary key', '(9007199254740992), (9007199254740993)'],
    ['a int, b int, primary key (a, b)', '(1, 1), (1, 2)'],
  ])('alone changes under the key %s', async (key, values) => {
    const { table, rows, runInSchema } = await createItems(
      `create table items (${key}, label text); insert into items values ${values}`,
    );

    await updateRow(table, rows[1]!, { label: 'x' });

    expect(await runInSchema('select label from items order by items')).toEqual([{ label: null }, { label: 'x' }]);
  });

  test('can be in a quoted table with a keyword column', async () => {
    await runSql(
      `create table "Odd ""T"".x" (id int primary key, "collation" text); insert into "Odd ""T"".x" values (1)`,
    );
    const { table, row } = await loadTable('Odd "T".x');

    expect(await updateRow(table, row, { collation: 'x' })).toMatchObject({
      kind: 'stored',
      row: describeCells('1', 'x'),
    });
  });

  test('is told from a row with the same key in the inheritance parent', async () => {
    const { table, rows, runInSchema } = await createItems(
      `${ITEMS} create table child () inherits (items); insert into child values (1, 'c')`,
    );

    await updateRow(
      table,
      rows.find((row) => row.tableOid !== table.oid)!,
      { label: 'x' },
    );

    expect(await runInSchema('select label from items where id = 1 order by 1')).toEqual([
      { label: 'a' },
      { label: 'x' },
    ]);
  });

  test('is not written if its key is ambiguous', async () => {
    const { table, rows } = await createItems(
      `${ITEMS} create table child () inherits (items); insert into child values (3, 'c'), (3, 'd')`,
    );

    await expect(updateRow(table, rows[2]!, { label: 'x' })).rejects.toThrow('More than one row has this key');
  });

  test('is followed into another partition', async () => {
    const { table, row } = await createItems(`
      create table items (id int primary key) partition by list (id);
      create table first partition of items for values in (1);
      create table rest partition of items default;
      insert into items values (1)`);

    expect(await updateRow(table, row, { id: '2' })).toMatchObject({ kind: 'stored', row: describeCells('2') });
  });

  test.each([
    [
      'replaced',
      'alter table items rename to old; create table items (like old including all); insert into items table old',
    ],
    ['given another column type', 'alter table items alter price type int'],
    ['left without its key', 'alter table items drop constraint items_pkey cascade'],
  ])('is not written after its table was %s', async (_, alteration) => {
    const { table, row, runInSchema } = await createItems(ITEMS);
    await runInSchema(alteration);

    await expect(updateRow(table, row, { label: 'x' })).rejects.toMatchObject({ sqlState: 'RH001' });
  });
});

describe('values', () => {
  test.each([
    ['jsonb', '{"ref": 9007199254740993, "price": 1.10}'],
    ['timestamp', '2031-03-30 02:30:00.000007'],
    ['interval', '1 mon 3 days'],
    ['text', `$body0$ $body1$ %s '; drop table items; --`],
  ])('a %s is stored as %s', async (type, value) => {
    const { table, row, runInSchema } = await createItems(
      `create table items (id int primary key, value ${type}); insert into items values (1)`,
    );

    await updateRow(table, row, { value });

    expect(await runInSchema('select value::text from items')).toEqual([{ value }]);
  });

  const LONG_VALUE = `create table items (id int primary key, body text); insert into items values (1, repeat('x', 50000))`;

  test('a value is never saved from its preview', async () => {
    const { table, row } = await createItems(LONG_VALUE);

    await expect(updateRow(table, row, { body: `${row.cells[1]!.value}!` })).rejects.toThrow('is only a preview');
  });

  test('a value of 2 MB fits in one request', async () => {
    const { table } = await createItems(LONG_VALUE);

    const result = await writeRow(executeSql, table, createInsert({ id: '2', body: 'y'.repeat(2 ** 21) }));

    expect(result.kind).toBe('stored');
  });

  test('a change beyond the preview is a conflict', async () => {
    const { table, row, runInSchema } = await createItems(LONG_VALUE);
    const lookup = await readRow(executeSql, table, getRowKey(table, row));
    await runInSchema(`update items set body = body || '!'`);

    const result = await updateRow(table, lookup.kind === 'found' ? lookup.row : row, { body: 'y' });

    expect(result.kind).toBe('conflict');
  });

  test('an insert without values uses every default', async () => {
    const { table } = await createItems(ITEMS);

    expect(await writeRow(executeSql, table, createInsert({}))).toMatchObject({
      row: describeCells('10', 'new', null, null),
    });
  });

  test.each([
    [{ price: '3', label: 'too long' }, 'label', 'value too long'],
    [{ price: '99999', label: 'x' }, 'price', 'numeric field overflow'],
    [{ price: '-1', label: 'x' }, 'price', 'violates check constraint'],
    [{ price: '3', label: null }, 'label', 'violates not-null constraint'],
    [{ price: '3', label: 'b' }, 'label', 'already exists'],
    [{ price: '3', parent_id: '9' }, 'parent_id', 'is not present'],
  ])('%j is rejected at %s', async (values, columnName, expectedText) => {
    const { table, row } = await createItems(ITEMS);

    const result = await updateRow(table, row, values);

    expect(result).toEqual({
      kind: 'rejected',
      columnNames: [columnName],
      message: expect.stringContaining(expectedText),
    });
  });
});

describe('concurrent changes', () => {
  test('a change to the same column returns the other version', async () => {
    const { table, row, runInSchema } = await createItems(ITEMS);
    await runInSchema(`update items set label = 'other' where id = 1`);

    const result = await updateRow(table, row, { label: 'x', price: '5' });

    expect(result).toMatchObject({ kind: 'conflict', row: describeCells('1', 'other', '1.00', null) });
  });

  test('a change to another column is kept', async () => {
    const { table, row, runInSchema } = await createItems(ITEMS);
    await runInSchema('update items set price = 7');

    expect(await updateRow(table, row, { label: 'x' })).toMatchObject({
      kind: 'stored',
      row: describeCells('1', 'x', '7.00', null),
    });
  });

  test('of two simultaneous edits only one is stored', async () => {
    const { table, row } = await createItems(
      ITEMS + createTrigger('before update', 'perform pg_sleep(0.2); return new'),
    );

    const results = await Promise.all(['x', 'y'].map((label) => updateRow(table, row, { label })));

    expect(results.map(({ kind }) => kind).sort()).toEqual(['conflict', 'stored']);
  });

  test.each([
    ['text collate insensitive', `'alice'`, `'ALICE'`],
    ['text', `''`, 'null'],
    ['numeric', '1.0', '1.00'],
    ['box', `'(2,2),(0,0)'`, `'(4,1),(0,0)'`],
  ])('in a %s column, a change from %s to %s is a conflict', async (type, oldValue, newValue) => {
    const { table, row, runInSchema } = await createItems(`
      create collation insensitive (provider = icu, locale = 'und-u-ks-level2', deterministic = false);
      create table items (id int primary key, value ${type});
      insert into items values (1, ${oldValue})`);
    await runInSchema(`update items set value = ${newValue}`);

    expect(await updateRow(table, row, { value: null })).toMatchObject({ kind: 'conflict' });
  });

  test('a deleted row is reported as missing', async () => {
    const { table, row, runInSchema } = await createItems(ITEMS);
    await runInSchema('delete from items');

    expect(await updateRow(table, row, { label: 'x' })).toEqual({ kind: 'missing' });
  });

  test('a delete is refused after any column changed', async () => {
    const { table, row, runInSchema } = await createItems(ITEMS);
    await runInSchema('update items set price = 7');

    expect(await writeRow(executeSql, table, { kind: 'delete', row })).toMatchObject({ kind: 'conflict' });
  });
});
