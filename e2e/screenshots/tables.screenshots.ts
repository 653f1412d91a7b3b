import { queryDatabase } from '@tests/support/database';
import { readFixture } from '@tests/support/fixtures';
import { platform, SANDBOX_REF, SQL_READS, SQL_WRITES, STOREFRONT_REF } from '@tests/support/platform';

import { openApp, type BrowserApp } from '../support/open-app';
import { captureFailureStates, captureScreen } from './capture-screen';

const storedRecords = { 'project-labels': { productionProjectRefs: [STOREFRONT_REF] } };
const LONG_PRESS_MS = 800;

async function navigateApp(app: BrowserApp, ...buttonNames: string[]) {
  await app.pressButtons(...buttonNames);
  return app;
}

async function openStorefront(...buttonNames: string[]) {
  return navigateApp(await openApp({ storedRecords }), 'storefront', 'Tables', ...buttonNames);
}

async function openFixtureTable(tableName: string) {
  await queryDatabase(SANDBOX_REF, readFixture('row-types.sql'));
  const app = await navigateApp(await openApp(), 'sandbox', 'Tables', 'Pick a schema', 'row_types');
  await app.enterText('Search tables', tableName);
  return navigateApp(app, tableName);
}

test('tables', async () => {
  const app = await openStorefront();
  await app.waitForText('coupons');
  await captureScreen(app, 'tables-list', { allSizes: true });

  await app.setDeviceState({ isOnline: false });
  await app.enterText('Search tables', 'payments');
  await captureScreen(app, 'tables-offline-no-match');

  await app.pressButton('Schema: public');
  await captureScreen(app, 'tables-schema-picker');
});

test('an empty schema', async () => {
  const app = await navigateApp(await openApp(), 'sandbox', 'Tables');
  await app.waitForText('No tables in this schema');
  await captureScreen(app, 'tables-empty');
});

test('table detail', async () => {
  const app = await openStorefront('orders', 'Column id', 'Descending', 'Filter and sort');
  await captureScreen(app, 'table-column-picker');

  await app.pressButton('total');
  await captureScreen(app, 'table-column-menu');

  await app.pressButton('Greater than');
  await app.enterText('total greater than', '20');
  await captureScreen(app, 'table-filter-value');

  await app.pressButton('Apply');
  await app.waitForText('Rows 1–50');
  await captureScreen(app, 'table-rows', { allSizes: true });

  await app.pressButton('Show as cards');
  await captureScreen(app, 'table-cards', { allSizes: true });

  await app.selectTab('Schema');
  await captureScreen(app, 'table-schema', { allSizes: true });
  await app.page.getByText('read own orders').scrollIntoViewIfNeeded();
  await captureScreen(app, 'table-schema-policies');
});

test('table detail without rows to show', async () => {
  const app = await openStorefront('orders');
  await app.enterText('Search rows', 'no such note');
  await app.waitForText('No matching rows');
  await captureScreen(app, 'table-no-match');

  const message = 'Failed to run sql query: ERROR:  57014: canceling statement due to statement timeout';
  await platform.addFault({ ...SQL_READS, effect: { status: 400, body: { message } } });
  await app.enterText('Search rows', 'gift');
  await app.waitForText('The search took too long');
  await captureScreen(app, 'table-search-timeout');

  await app.pressButton('Clear search');
  await app.waitForText('Rows 1–50');
  await app.setDeviceState({ isOnline: false });
  await captureScreen(app, 'table-offline');
});

test.each([
  ['no_rows', 'No rows yet', 'table-empty'],
  ['unpopulated_materialized_view', 'This view is not populated', 'table-unpopulated'],
  ['text_values', 'Rows 1–6', 'table-unusual-text'],
])('the table %s', async (tableName, text, screenshotName) => {
  const app = await openFixtureTable(tableName);
  await app.waitForText(text);
  await captureScreen(app, screenshotName);
});

test('a long value', async () => {
  const app = await openFixtureTable('large_cell');
  await app.page.getByText(/^c4ca4238/).click({ delay: LONG_PRESS_MS });
  await app.getByRole('button', /^Show more/).waitFor();
  await captureScreen(app, 'table-cell');

  await app.pressButtons('Copy row', 'Row 1');
  await app.waitForText('Load all');
  await captureScreen(app, 'row-long-value');
});

test('editing a row', async () => {
  const app = await openStorefront('orders', 'Row 1', 'status');
  await captureScreen(app, 'row-enum-picker');

  await app.pressButton('refunded');
  await captureScreen(app, 'row-edited', { allSizes: true });

  await app.pressButton('Save 1 change');
  await captureScreen(app, 'row-review', { allSizes: true });

  await app.pressButton('Show SQL');
  await captureScreen(app, 'row-review-sql');

  await app.pressButton('Save');
  await app.waitForText('Saved');
  await captureScreen(app, 'row-saved');

  await app.enterText('total', '-5');
  await app.pressButtons('Save 1 change', 'Save');
  await app.waitForText('Not saved');
  await captureScreen(app, 'row-constraint-error');

  await app.setDeviceState({ isOnline: false });
  await app.enterText('total', '5');
  await captureScreen(app, 'row-offline');

  await app.pressButton('Options for note');
  await captureScreen(app, 'row-field-menu');
});

test('a save that does not go through', async () => {
  const app = await openStorefront('customers', 'Row 1');
  await app.enterText('name', 'Ada Lovelace');
  await platform.addFault({ ...SQL_WRITES, effect: 'dropBeforeExecution', requestCount: 1 });
  await app.pressButtons('Save 1 change', 'Save');
  await app.waitForText('The change is not there');
  await captureScreen(app, 'row-not-applied', { allSizes: true });

  await queryDatabase(STOREFRONT_REF, `update customers set name = 'Ada King'`);
  await app.pressButtons('Save 1 change', 'Save');
  await app.waitForText('Back to the row');
  await captureScreen(app, 'row-conflict');
});

test('deleting a row', async () => {
  const app = await openStorefront('orders', 'Row 1', 'Row options');
  await captureScreen(app, 'row-menu');

  await app.pressButton('Delete row');
  await captureScreen(app, 'row-delete');
});

test('a new row', async () => {
  const app = await openStorefront('products', 'Add row');
  await app.enterText('name', 'Linen tote');
  await captureScreen(app, 'row-new');

  await app.pressButton('Back');
  await captureScreen(app, 'row-discard');
});

test('a read-only row', async () => {
  const app = await openStorefront('import_log', 'Row 1');
  await app.waitForText('Read-only');
  await captureScreen(app, 'row-read-only');
});

captureFailureStates('tables', { bodyPattern: 'as schemas' }, () => openStorefront());
captureFailureStates('table', { bodyPattern: 'as metadata' }, () => openStorefront('orders'));
captureFailureStates('row', { bodyPattern: 'customers' }, () =>
  openStorefront('orders', 'Row 1', 'Open customer_id in customers'),
);
