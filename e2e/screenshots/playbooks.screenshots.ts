import type { AppOptions } from '@tests/support/app-options';
import { createPlaybookRecords } from '@tests/support/sql-records';

import { openApp } from '../support/open-app';
import { swipeLeft } from '../support/swipe-left';
import { captureScreen } from './capture-screen';

const LONG_PRESS_MS = 900;

const storedRecords = {
  draft: { sql: "select * from orders\nwhere status = 'refunded'" },
  ...createPlaybookRecords([
    {
      name: 'Largest tables',
      sql: 'select relname, pg_size_pretty(pg_total_relation_size(relid))\nfrom pg_stat_user_tables\norder by 2 desc',
      lastRunAt: new Date(Date.now() - 2 * 3_600_000).toISOString(),
    },
    {
      name: 'Expire old coupons',
      sql: 'delete from coupons where expires_at < now()',
      lastRunAt: '2026-12-18T09:00:00.000Z',
    },
    { name: 'Stuck orders', sql: "-- Pending for over a day\nselect * from orders where status = 'pending'" },
  ]),
};

async function openPlaybooks(options: AppOptions) {
  const app = await openApp(options);
  await app.selectTab('Playbooks');
  return app;
}

test('playbooks list', async () => {
  const app = await openPlaybooks({ storedRecords });
  await captureScreen(app, 'playbooks-list', { allSizes: true });

  await swipeLeft(app.getByRole('button', 'Largest tables'));
  await captureScreen(app, 'playbooks-swiped');

  await app.enterText('Search playbooks', 'billing');
  await captureScreen(app, 'playbooks-no-match');

  await app.pressButton('Clear search');
  await app.pressButton('Stuck orders');
  await app.waitForText('Replace your draft?');
  await captureScreen(app, 'sql-replace-draft');
});

test('playbook form', async () => {
  const app = await openPlaybooks({ storedRecords });
  await app.getByRole('button', 'Largest tables').click({ delay: LONG_PRESS_MS });
  await captureScreen(app, 'playbook-edit', { allSizes: true });

  await app.pressButton('Delete playbook');
  await app.waitForText('Playbook deleted');
  await captureScreen(app, 'playbooks-deleted');

  await app.pressButton('Undo');
  await app.pressButton('New playbook');
  await app.pressButton('Save playbook');
  await captureScreen(app, 'playbook-invalid');
});

test('playbooks offline and empty', async () => {
  await captureScreen(await openPlaybooks({ device: { isOnline: false } }), 'playbooks-empty');
});

test('playbooks on Free', async () => {
  const app = await openPlaybooks({ tier: 'free', storedRecords });
  await captureScreen(app, 'playbooks-locked');

  await app.getByRole('button', 'Largest tables').click({ delay: LONG_PRESS_MS });
  await captureScreen(app, 'playbook-read-only');
});
