import { createPlaybookRecords } from '@tests/support/sql-records';

import { openApp } from './support/open-app';
import { swipeLeft } from './support/swipe-left';

const LONG_PRESS_MS = 900;

async function openPlaybooks() {
  const app = await openApp({ storedRecords: createPlaybookRecords([{ name: 'Coupons', sql: 'table coupons' }]) });
  await app.selectTab('Playbooks');
  return app;
}

test('a swipe reveals Delete', async () => {
  const app = await openPlaybooks();

  await swipeLeft(app.getByRole('button', 'Coupons'));
  await app.page.getByText('Delete', { exact: true }).click();
  await app.waitForText('No playbooks yet');

  expect(await app.getByRole('button', 'Undo').isVisible()).toBe(true);
});

test('a long press edits', async () => {
  const app = await openPlaybooks();

  await app.getByRole('button', 'Coupons').click({ delay: LONG_PRESS_MS });

  expect(await app.getByRole('textbox', 'Playbook SQL').inputValue()).toBe('table coupons');
});
