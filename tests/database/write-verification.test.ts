import { verifyWrite } from '@/database/tables/verify-write';
import { platform } from '@tests/support/platform';

import { ITEMS } from './items-table';
import { createInsert, createItems, createUpdate, executeSql } from './table-access';

beforeAll(() => platform.resetPlatform());

describe('verification after a lost response', () => {
  test.each([
    [{ price: '1.5' }, 'select', 'notApplied'],
    [{ price: '1.5' }, 'update items set price = 1.5', 'stored'],
    [{ price: '1.5' }, 'update items set price = 8', 'conflict'],
    [{ price: '1.5' }, 'delete from items', 'missing'],
    [{ id: '5' }, 'update items set id = 5 where id = 1', 'stored'],
  ])('the update %j after "%s" is %s', async (values, sql, expectedKind) => {
    const { table, row, runInSchema } = await createItems(ITEMS);
    await runInSchema(sql);

    expect(await verifyWrite(executeSql, table, createUpdate(table, row, values))).toMatchObject({
      kind: expectedKind,
    });
  });

  test.each([
    [{ id: '3', label: 'c' }, 'stored'],
    [{ label: 'c' }, 'undetermined'],
    [{ label: 'd' }, 'notApplied'],
  ])('the insert %j is %s', async (values, expectedKind) => {
    const { table } = await createItems(`${ITEMS} insert into items values (3, 'c')`);

    expect(await verifyWrite(executeSql, table, createInsert(values))).toMatchObject({ kind: expectedKind });
  });
});
