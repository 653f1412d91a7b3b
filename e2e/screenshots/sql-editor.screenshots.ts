import { getProjectRef } from '@dev/demo-accounts';
import type { AppOptions } from '@tests/support/app-options';
import { platform, SQL_READS, SQL_WRITES, STOREFRONT_REF } from '@tests/support/platform';
import { createQuotaRecord } from '@tests/support/sql-records';

import { openApp } from '../support/open-app';
import { openSqlEditor, runSql } from '../support/sql-editor';
import { captureFailureStates, captureScreen } from './capture-screen';

const REVENUE_SQL = `select status, count(*) as orders,
       sum(total) as revenue
from orders
where created_at > '2026-12-01'
group by status
order by revenue desc`;

function openEditor(tier: AppOptions['tier'] = 'pro', usedRunCount = 11) {
  return openSqlEditor({
    tier,
    storedRecords: {
      'project-labels': { productionProjectRefs: [STOREFRONT_REF] },
      ...createQuotaRecord(usedRunCount),
    },
  });
}

async function openBroadcast() {
  const app = await openEditor('business');
  await app.getByRole('switch', 'Broadcast').click();
  return app;
}

test('sql editor without a project', async () => {
  const app = await openApp({ tier: 'pro' });
  await app.selectTab('SQL');
  await captureScreen(app, 'sql-no-project');

  await app.pressButton('Project: Choose a project');
  await captureScreen(app, 'sql-project-picker');
});

test('sql rows', async () => {
  const app = await openEditor();
  await app.enterText('SQL text', 'select *\nfrom orders o\nwhere o.');
  await app.getByRole('button', 'Insert column status').waitFor();
  await captureScreen(app, 'sql-typing', { allSizes: true });

  await runSql(app, REVENUE_SQL);
  await app.waitForText('5 rows');
  await captureScreen(app, 'sql-rows', { allSizes: true });

  await app.pressButton('Show as cards');
  await captureScreen(app, 'sql-cards');

  await app.pressButton('Export result');
  await captureScreen(app, 'sql-export');
});

test('sql capped rows', async () => {
  const app = await openEditor('free', 2);
  await runSql(app, 'select * from orders where false');
  await app.waitForText('0 rows');
  await captureScreen(app, 'sql-no-rows');

  await runSql(app, 'select * from orders');
  await app.waitForText('First 200 rows');
  await captureScreen(app, 'sql-capped');

  await app.pressButton('Open in full screen');
  await captureScreen(app, 'sql-full-screen');

  await app.getByRole('button', 'note: Leave at reception').first().click();
  await captureScreen(app, 'sql-cell');
});

test('sql problems', async () => {
  const app = await openEditor('pro', 49);
  await runSql(app, 'select * from orders\nwhere status = ‘paid’');
  await captureScreen(app, 'sql-typography', { allSizes: true });

  await runSql(app, 'select id, totl\nfrom orders');
  await app.waitForText('Error');
  await captureScreen(app, 'sql-error-position');

  await runSql(app, 'select id, total\nfrom orders');
  await captureScreen(app, 'sql-quota-reached');
});

test('sql unavailable', async () => {
  const app = await openSqlEditor({ storedRecords: { draft: { sql: REVENUE_SQL } } }, 'trail-log');
  await captureScreen(app, 'sql-paused');

  await app.setDeviceState({ isOnline: false });
  await captureScreen(app, 'sql-offline', { allSizes: true });
});

test('sql writes', async () => {
  const app = await openEditor();
  await runSql(app, 'update orders set is_gift = false');
  await captureScreen(app, 'sql-destructive', { allSizes: true });

  await app.pressButton('Dry run');
  await app.waitForText('Dry run, rolled back');
  await captureScreen(app, 'sql-dry-run');

  await runSql(app, 'delete from waitlist where id < 9');
  await app.waitForText('8 rows affected');
  await captureScreen(app, 'sql-affected');

  await platform.addFault({ ...SQL_WRITES, effect: 'dropAfterExecution' });
  await app.pressButton('Run');
  await app.waitForText('Outcome unknown');
  await captureScreen(app, 'sql-outcome-unknown');

  await app.pressButton('Editor options');
  await captureScreen(app, 'sql-menu');
});

test('broadcast of a migration', async () => {
  const app = await openBroadcast();
  await app.pressButton('Targets: 7 projects');
  await app.getByRole('checkbox', 'sandbox').click();
  await app.getByRole('checkbox', 'recipe-box').click();
  await captureScreen(app, 'broadcast-targets', { allSizes: true });

  await app.pressButton('Done');
  await runSql(app, 'alter table orders\n  add column gift_note text');
  await captureScreen(app, 'broadcast-confirmation');

  await app.pressButton('Run on 5 projects');
  await app.waitForText('3 ok · 2 failed');
  await captureScreen(app, 'broadcast-results', { allSizes: true });
});

test('broadcast of a check', async () => {
  await platform.addFault({
    ...SQL_WRITES,
    pathPattern: `${getProjectRef('analytics')}/database`,
    effect: 'dropAfterExecution',
  });
  await platform.addFault({ ...SQL_WRITES, effect: 'hangBeforeExecution' });
  const app = await openBroadcast();
  await runSql(app, "select count(*) from pg_tables\nwhere schemaname = 'public'");
  await app.waitForText('Unknown');
  await captureScreen(app, 'broadcast-running');

  await platform.clearFaults();
  await app.waitForText('3 match, 2 differ');
  await captureScreen(app, 'broadcast-grouped');

  await app.getByRole('button', 'analytics').last().click();
  await captureScreen(app, 'broadcast-unknown-target');
});

test('sql completion failure', async () => {
  await platform.addFault({ ...SQL_READS, effect: 'forbidden' });
  const app = await openEditor();
  await app.enterText('SQL text', 'select * fr');
  await app.waitForText('Token lacks permission');
  await captureScreen(app, 'sql-completion-failure');
});

captureFailureStates('sql', SQL_WRITES, async () => {
  const app = await openEditor();
  await runSql(app, REVENUE_SQL);
  return app;
});
