import { writeRow } from '@/database/tables/write-row';
import { platform } from '@tests/support/platform';

import { createTrigger, describeCells, ITEMS } from './items-table';
import { createInsert, createItems, createUpdate, executeSql, updateRow } from './table-access';

beforeAll(() => platform.resetPlatform());

test('the result includes what an AFTER trigger stored', async () => {
  const { table, row } = await createItems(
    ITEMS + createTrigger('after update of label', 'update items set price = 9 where id = new.id; return null'),
  );

  expect(await updateRow(table, row, { label: 'x' })).toMatchObject({ row: describeCells('1', 'x', '9.00', null) });
});

test.each(['insert', 'update', 'delete'] as const)('a skipped %s is an error', async (kind) => {
  const { table, row } = await createItems(ITEMS + createTrigger(`before ${kind}`, 'return null'));
  const writes = {
    insert: createInsert({}),
    update: createUpdate(table, row, { label: 'x' }),
    delete: { kind: 'delete', row } as const,
  };

  await expect(writeRow(executeSql, table, writes[kind])).rejects.toThrow('A trigger or policy skipped the change');
});

test('a delete that a trigger reverses is an error', async () => {
  const { table, row } = await createItems(
    ITEMS + createTrigger('after delete', 'insert into items select old.*; return null'),
  );

  await expect(writeRow(executeSql, table, { kind: 'delete', row })).rejects.toThrow(
    'A trigger removed or restored the row',
  );
});

test('a trigger and a rule that can write other rows are named for the review', async () => {
  const { table } = await createItems(`
    ${ITEMS} ${createTrigger('after update', 'return null')};
    create rule reset_all as on delete to items do also update items set price = 0`);

  expect(table.triggerAndRuleNames).toEqual(['run_trigger', 'reset_all']);
});

test('a write that an INSTEAD rule would replace is refused', async () => {
  const { table, row } = await createItems(
    `${ITEMS} create rule reset_all as on delete to items do instead update items set price = 0`,
  );

  await expect(writeRow(executeSql, table, { kind: 'delete', row })).rejects.toThrow(
    'A rule on this table replaces the change',
  );
});
