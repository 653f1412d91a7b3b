import type { Tier } from '@/domain/tier';
import { DEMO_TOKENS, getProjectRef } from '@dev/demo-accounts';
import { queryDatabase } from '@tests/support/database';
import { startLockChain } from '@tests/support/lock-chain';
import { STOREFRONT_REF } from '@tests/support/platform';

import { openApp } from './support/open-app';

async function connectAccount(tier: Tier = 'free') {
  const app = await openApp({ tier, accounts: [] });
  await app.enterText('Profile name', 'Work');
  await app.enterText('Access token', DEMO_TOKENS.work);
  await app.pressButton('Connect');
  return app;
}

test('a new user reaches rows and then an exact SQL result', async () => {
  const app = await connectAccount();
  await app.pressButtons('storefront', 'Tables', 'coupons');
  await app.waitForText('WINTER10');
  await app.pressButton('Back');

  await app.selectTab('SQL');
  await app.enterText('SQL text', 'select count(*) + 9007199254740990 as total from coupons');
  await app.pressButton('Run');

  expect(await app.getByRole('button', /^total: /).textContent()).toBe('9007199254740993');
});

test("a new user on Free fixes one customer's order", async () => {
  const app = await connectAccount();

  await app.pressButtons('storefront', 'Tables', 'orders');
  await app.enterText('Search rows', '24213');
  await app
    .getByRole('button', /^Row \d+$/)
    .filter({ hasText: /^24213/ })
    .click();
  await app.pressButtons('status', 'refunded', 'Save 1 change', 'Save');
  await app.waitForText('Saved');

  expect(await queryDatabase(STOREFRONT_REF, 'select status from orders where id = 24213')).toEqual([
    { status: 'refunded' },
  ]);
});

test('a new user kills a blocker and then replaces a leaked key', async () => {
  const blockerPid = await startLockChain(0);
  const app = await connectAccount();

  await app.pressButtons('storefront', 'Incident Panel', `Kill pid ${blockerPid}`, 'Kill query');
  await app.waitForText('No queries are running');
  await app.pressButtons('Revoke secret key worker', 'Create and copy a new key');
  await app.pressButtons('Revoke secret key worker', 'Revoke key');
  await app.getByRole('button', 'Revoke secret key worker').waitFor({ state: 'detached' });

  expect(await app.page.getByText(/^worker/).allTextContents()).toEqual([expect.stringMatching(/^worker_\d+_\d+$/)]);
});

test('a new user adds a column to every project and retries the failures', async () => {
  const app = await connectAccount('business');
  await app.selectTab('SQL');
  await app.getByRole('switch', 'Broadcast').click();
  await app.enterText('SQL text', 'alter table orders add column gift_note text');
  await app.pressButtons('Run', 'Run on 7 projects');
  await app.waitForText('3 ok · 4 failed');
  await queryDatabase(getProjectRef('sandbox'), 'create table orders as select 1 as id');

  await app.pressButtons('Retry failed', 'Run on 4 projects');
  await app.waitForText('4 ok · 3 failed');

  expect(await queryDatabase(getProjectRef('sandbox'), 'table orders')).toEqual([{ id: 1, gift_note: null }]);
});
