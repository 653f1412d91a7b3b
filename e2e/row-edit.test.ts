import { queryDatabase } from '@tests/support/database';
import { SANDBOX_REF } from '@tests/support/platform';

import { openApp } from './support/open-app';

async function openItemsTable(sql: string) {
  await queryDatabase(SANDBOX_REF, sql);
  const app = await openApp({ tier: 'free' });
  await app.pressButton('sandbox');
  await app.pressButton('Tables');
  await app.pressButton('items');
  return app;
}

test('a row is found by search, and typing into it keeps its CRLF', async () => {
  const app = await openItemsTable(String.raw`
    create table items (id int primary key, address text);
    insert into items select n, E'Main Street\r\nFlat ' || n from generate_series(1, 500) as n`);
  await app.enterText('Search rows', 'flat 432');
  await app.waitForText('Rows 1–1');
  await app.pressButton('Row 1');

  await app.getByRole('textbox', 'address').press('ControlOrMeta+End');
  await app.page.keyboard.type('b');
  await app.pressButton('Save 1 change');
  await app.pressButton('Save');
  await app.waitForText('Saved');

  expect(await queryDatabase(SANDBOX_REF, `select * from items where address like '%b%'`)).toEqual([
    { id: 432, address: 'Main Street\r\nFlat 432b' },
  ]);
});

test('scrolling a wide grid replaces its first columns with its last', async () => {
  const columns = Array.from({ length: 100 }, (_, index) => `${index} as column_${index}`);
  const app = await openItemsTable(`create table items as select ${columns.join(', ')}`);

  await app.getByRole('button', 'Column column_0').hover();
  await app.page.mouse.wheel(20_000, 0);
  await app.waitForText('column_99');

  expect(await app.getByRole('button', 'Column column_0').count()).toBe(0);
});
