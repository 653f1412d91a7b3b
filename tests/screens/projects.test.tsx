import { screen } from '@testing-library/react-native';

import { DEMO_TOKENS } from '@dev/demo-accounts';
import { countRequests, platform, STOREFRONT_REF } from '@tests/support/platform';
import { renderApp } from '@tests/support/render-app';
import { enterText, findHeading, pressButton, pullToRefresh, waitForRemoval } from '@tests/support/user-actions';

const PROJECT_LIST = { pathPattern: '^/v1/projects$' };

test('groups projects under their organization and plan', async () => {
  await renderApp();

  expect(await findHeading('Side projects · Free')).toBeVisible();
});

test('filters projects by name', async () => {
  await renderApp();
  await screen.findByText('staging');

  await pressButton('Search');
  await enterText('Search projects', ' STORE ');

  expect(screen.getAllByText(/ · now$/)).toHaveLength(1);
});

test('says when an account has no projects', async () => {
  await renderApp({ accounts: ['empty'] });

  expect(await screen.findByText('No projects in this account')).toBeVisible();
});

test('pull to refresh shows a changed status', async () => {
  await renderApp();
  await screen.findByText('storefront');
  await platform.updateProject(STOREFRONT_REF, { status: 'RESTORE_FAILED' });

  await pullToRefresh();

  expect(await screen.findByText('Restore failed')).toBeVisible();
});

test('shows cached projects before any response', async () => {
  const app = await renderApp();
  await screen.findByText('storefront');
  await platform.addFault({ effect: 'hangBeforeExecution' });

  await app.restartApp();

  expect(await screen.findByText('storefront')).toBeVisible();
});

test('shows cached projects under an Offline banner', async () => {
  const app = await renderApp();
  await screen.findByText('storefront');
  await app.setDeviceState({ isOnline: false });

  await app.restartApp();

  expect(await screen.findByText('storefront')).toBeVisible();
  expect(screen.getByText('Offline')).toBeVisible();
});

test('loads the list when the connection returns', async () => {
  const app = await renderApp({ device: { isOnline: false } });
  await findHeading('Offline');

  await app.setDeviceState({ isOnline: true });

  expect(await screen.findByText('storefront')).toBeVisible();
});

test('a 401 prompts for a new token, which restores the list', async () => {
  const app = await renderApp();
  await screen.findByText('storefront');
  await app.setDeviceState({ tokensByRef: { 'token.work': 'sbp_revoked' } });
  await pullToRefresh();

  await pressButton('Replace token');
  await enterText('Access token', DEMO_TOKENS.work);
  await pressButton('Save token');

  await findHeading('Projects');
  expect(screen.queryByText('Token rejected')).toBeNull();
});

test('a token that cannot be decrypted prompts for a new one', async () => {
  const app = await renderApp();
  await app.setDeviceState({ tokensByRef: {} });

  await app.restartApp();

  expect(await screen.findByRole('button', { name: 'Replace token' })).toBeVisible();
});

test('a 403 shows "Token lacks permission"', async () => {
  await platform.addFault({ effect: 'forbidden' });

  await renderApp();

  expect(await screen.findByText('Token lacks permission')).toBeVisible();
});

describe('a 429', () => {
  async function receiveRateLimit() {
    await platform.addFault({ ...PROJECT_LIST, effect: 'rateLimited', retryAfterSeconds: 59, requestCount: 1 });
    const app = await renderApp();
    await screen.findByText(/^Rate limited, retry in 5\d s$/);
    return app;
  }

  test('counts down', async () => {
    const app = await receiveRateLimit();

    await app.advanceTime(30_000);

    expect(screen.getByText(/^Rate limited, retry in 2\d s$/)).toBeVisible();
  });

  test('stops a refresh from being sent', async () => {
    await receiveRateLimit();

    await pullToRefresh();

    expect(await countRequests(PROJECT_LIST)).toBe(1);
  });

  test('allows Retry when the countdown ends', async () => {
    const app = await receiveRateLimit();
    await app.advanceTime(59_000);
    await waitForRemoval(/^Rate limited/);

    await pressButton('Retry');

    expect(await screen.findByText('storefront')).toBeVisible();
  });
});
