import { fireEvent, screen } from '@testing-library/react-native';

import { queryDatabase } from '@tests/support/database';
import { platform, SANDBOX_REF, SQL_READS, STOREFRONT_REF } from '@tests/support/platform';
import { renderApp } from '@tests/support/render-app';
import { openItemsTable, openTableDetail } from '@tests/support/table-actions';
import { enterText, findHeading, pressButton, pressButtons, selectTab } from '@tests/support/user-actions';

const PAGED_ITEMS = `
  create table items (id int primary key, label text);
  insert into items select n, 'item ' || n from generate_series(1, 101) as n`;

function openTables(projectRef = STOREFRONT_REF) {
  return renderApp({ href: `/project/${projectRef}/tables` });
}

describe('Tables', () => {
  test('a search leaves the matching table, with its estimate and RLS marker', async () => {
    await openTables();

    await enterText('Search tables', 'COUP');

    expect(await screen.findByRole('button', { name: 'coupons' })).toHaveAccessibilityValue({
      text: '~3 rows, RLS off',
    });
    expect(screen.queryByText('customers')).toBeNull();
  });

  test('an empty schema leads to another schema', async () => {
    await openTables(SANDBOX_REF);
    await findHeading('No tables in this schema');

    await pressButtons('Pick a schema', 'auth');

    expect(await screen.findByRole('button', { name: 'users' })).toBeVisible();
  });

  test('percent signs in a table name and a key survive navigation', async () => {
    await queryDatabase(
      SANDBOX_REF,
      `create table "%41" (id text primary key, body text); insert into "%41" values ('%41&?#/+', repeat('x', 300))`,
    );
    await openTables(SANDBOX_REF);

    await pressButtons('%41', 'Row 1');

    expect(await screen.findByLabelText('id')).toHaveDisplayValue('%41&?#/+');
  });

  test.each(['table', 'row?schema=public&table=orders&target={'])('the incomplete link %s is refused', async (path) => {
    await renderApp({ href: `/project/${STOREFRONT_REF}/${path}` });

    expect(await findHeading('This link is not valid')).toBeVisible();
  });
});

describe('Table Detail', () => {
  test('Previous returns from the last page to the one before it', async () => {
    await openItemsTable(PAGED_ITEMS);
    await pressButtons('Next page', 'Next page');
    await screen.findByText('Rows 101–101');

    await pressButton('Previous page');

    expect(await screen.findByText('item 51')).toBeVisible();
  });

  test('a search from a later page starts at the first match', async () => {
    await openItemsTable(PAGED_ITEMS);
    await pressButton('Next page');

    await enterText('Search rows', ' item 42 ');

    expect(await screen.findByText('Rows 1–1')).toBeVisible();
    expect(screen.getByText('item 42')).toBeVisible();
  });

  test('a column header sorts the whole table', async () => {
    await openItemsTable(PAGED_ITEMS);

    await pressButtons('Column id', 'Descending');

    expect(await screen.findByText('item 101')).toBeVisible();
  });

  test('a filter applies in the card layout', async () => {
    await openItemsTable(PAGED_ITEMS);

    await pressButtons('Show as cards', 'Filter and sort', 'id', 'Greater than');
    await enterText('id greater than', '99');
    await pressButton('Apply');

    expect(await screen.findByText('Rows 1–2')).toBeVisible();
    expect(screen.getByText('item 100')).toBeVisible();
  });

  test('a boolean filter offers its two values', async () => {
    await openItemsTable(`${PAGED_ITEMS}; alter table items add is_last boolean generated always as (id = 101) stored`);

    await pressButtons('Column is_last', 'Equals', 'true');

    expect(await screen.findByText('item 101')).toBeVisible();
  });

  test('a search that times out leads to a column filter', async () => {
    const message = 'Failed to run sql query: ERROR:  57014: canceling statement due to statement timeout';
    await openTableDetail('coupons');
    await screen.findByText('STAFF');
    await platform.addFault({ ...SQL_READS, effect: { status: 400, body: { message } } });

    await enterText('Search rows', 'x');
    await pressButton('Filter by column');

    expect(await findHeading('Filter or sort by')).toBeOnTheScreen();
  });

  test('an unpopulated materialized view says so', async () => {
    await openItemsTable('create materialized view items as select 1 as id with no data');

    expect(await findHeading('This view is not populated')).toBeVisible();
  });

  test('Schema shows columns, keys, indexes and policies', async () => {
    await openTableDetail('orders');

    await selectTab('Schema');

    expect(await screen.findByText('timestamptz · not null · default now()')).toBeVisible();
    expect(screen.getByText('FOREIGN KEY (customer_id) REFERENCES customers(id)')).toBeVisible();
    expect(screen.getByText('orders_created_at_index')).toBeVisible();
    expect(screen.getByText('read own orders')).toBeVisible();
  });

  test.each([
    ['Copy value', /^x+…$/, 'x'.repeat(300)],
    ['Copy row', '9007199254740993', `{\n  "id": "9007199254740993",\n  "body": "${'x'.repeat(300)}"\n}`],
  ])('%s copies more than the preview', async (buttonName, cellText, expectedText) => {
    const app = await openItemsTable(
      `create table items (id int8 primary key, body text); insert into items values (9007199254740993, repeat('x', 300))`,
    );

    await fireEvent(await screen.findByText(cellText), 'longPress');
    await pressButton(buttonName);
    await screen.findByText(/copied/i);

    expect(app.device.getState().clipboardText).toBe(expectedText);
  });
});
