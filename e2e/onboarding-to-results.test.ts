import { DEMO_TOKENS } from '@dev/demo-accounts';

import { openApp } from './support/open-app';

async function connectAndOpenProject() {
  const app = await openApp({ tier: 'free', accounts: [] });
  await app.enterText('Profile name', 'Work');
  await app.enterText('Access token', DEMO_TOKENS.work);
  await app.pressButton('Connect');
  await app.pressButton('storefront');
  return app;
}

test('a new user reaches the rows of a table', async () => {
  const app = await connectAndOpenProject();

  await app.pressButton('Tables');
  await app.pressButton('coupons');

  expect(await app.page.getByText('WINTER').textContent()).toBe('WINTER10');
});

test('a new user gets an exact SQL result', async () => {
  const app = await connectAndOpenProject();

  await app.selectTab('SQL');
  await app.enterText('SQL text', 'select count(*) + 9007199254740990 as total from coupons');
  await app.pressButton('Run');

  expect(await app.getByRole('button', /^total: /).textContent()).toBe('9007199254740993');
});
