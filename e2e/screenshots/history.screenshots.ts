import type { AppOptions } from '@tests/support/app-options';
import { STOREFRONT_REF } from '@tests/support/platform';
import { createHistoryRecords } from '@tests/support/sql-records';

import { openApp } from '../support/open-app';
import { captureScreen } from './capture-screen';

const MIGRATION = { sql: 'alter table orders add column gift_note text', broadcastId: 'migration' };

const storedRecords = {
  'project-labels': { productionProjectRefs: [STOREFRONT_REF] },
  ...createHistoryRecords([
    { sql: 'select status, count(*) as orders\nfrom orders\ngroup by status', rowCount: 5 },
    { ...MIGRATION },
    { ...MIGRATION, projectName: 'staging' },
    { ...MIGRATION, projectName: 'analytics', status: 'error', errorText: 'relation "orders" does not exist' },
    {
      ...MIGRATION,
      projectName: 'support-desk',
      status: 'timeout',
      errorText: 'Request timed out',
      isOutcomeUnknown: true,
      durationMs: 30_000,
    },
    { sql: 'update orders set is_gift = false', projectName: 'staging', isDryRun: true, rowCount: 24_213 },
    {
      sql: 'select totl from orders',
      projectName: 'staging',
      status: 'error',
      errorText: 'column "totl" does not exist',
    },
    { sql: "insert into coupons values ('SPRING', 10)", projectName: 'sandbox', isSqlTruncated: true, rowCount: 1200 },
  ]),
};

async function openHistory(options: AppOptions) {
  const app = await openApp(options);
  await app.selectTab('SQL');
  await app.pressButton('Query history');
  return app;
}

test('history list', async () => {
  const app = await openHistory({ storedRecords });
  await captureScreen(app, 'history-list', { allSizes: true });

  await app.pressButton(MIGRATION.sql);
  await captureScreen(app, 'history-broadcast');
});

test('history entry on a small phone', async () => {
  const app = await openHistory({ storedRecords });
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.pressButton(MIGRATION.sql);
  await captureScreen(app, 'history-broadcast-small');
});

test('history offline', async () => {
  const app = await openHistory({ storedRecords, device: { isOnline: false } });
  await app.enterText('Search history', 'billing');
  await captureScreen(app, 'history-no-match');

  await app.pressButton('Clear history');
  await captureScreen(app, 'history-clear');

  await app.pressButton('Cancel');
  await app.enterText('Search history', 'coupons');
  await app.pressButton(/^insert into coupons/);
  await captureScreen(app, 'history-truncated');
});

test('history empty', async () => {
  await captureScreen(await openHistory({}), 'history-empty');
});
