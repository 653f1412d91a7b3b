import { screen } from '@testing-library/react-native';

import { DEMO_TOKENS } from '@dev/demo-accounts';
import { platform, waitForRequests } from '@tests/support/platform';
import { renderApp, type RenderedApp } from '@tests/support/render-app';
import { enterText, findHeading, pressButton, selectTab } from '@tests/support/user-actions';
import { waitUntil } from '@tests/support/wait-until';

async function deleteProfile(label: string) {
  await selectTab('Settings');
  await pressButton(label);
  await pressButton('Delete profile');
  await findHeading(`Delete “${label}”?`);
  await pressButton('Delete profile');
}

function listProfileKeys(app: RenderedApp, profileId: string) {
  return [...app.keyValueStore.entries.keys()].filter((key) => key.split('/').includes(profileId));
}

test("adding a profile opens that account's projects", async () => {
  await renderApp();
  await selectTab('Settings');

  await pressButton('Add profile');
  await enterText('Profile name', 'Client');
  await enterText('Access token', DEMO_TOKENS.client);
  await pressButton('Connect');

  expect(await screen.findByText('harbor-shop')).toBeVisible();
});

test('renaming a profile updates Settings', async () => {
  await renderApp();
  await selectTab('Settings');
  await pressButton('Work');

  await enterText('Profile name', ' Day job ');
  await pressButton('Save name');

  expect(await screen.findByRole('button', { name: 'Day job' })).toBeVisible();
});

test('leaving with an unsaved name asks first, and Discard leaves', async () => {
  await renderApp({ href: '/profile/work' });
  await enterText('Profile name', 'Day job');

  await pressButton('Back');
  await pressButton('Discard');

  expect(await screen.findByRole('button', { name: 'Profile: Work' })).toBeVisible();
});

test("switching never shows the previous profile's projects", async () => {
  await renderApp({ accounts: ['work', 'client'] });
  await screen.findByText('storefront');
  await platform.addFault({ effect: 'hangBeforeExecution' });

  await pressButton('Profile: Work');
  await pressButton('Client');

  await screen.findByRole('button', { name: 'Profile: Client' });
  expect(screen.queryByText('storefront', { includeHiddenElements: true })).toBeNull();
});

test("switching from Settings closes the previous profile's project", async () => {
  await renderApp({ accounts: ['work', 'client'] });
  await pressButton('storefront');
  await selectTab('Settings');

  await pressButton('Client');
  await pressButton('Switch to this profile');

  expect(await screen.findByRole('button', { name: 'harbor-shop' })).toBeVisible();
});

test('the last used profile opens after a restart', async () => {
  const app = await renderApp({ accounts: ['work', 'client'] });
  await pressButton('Profile: Work');
  await pressButton('Client');
  await screen.findByText('harbor-shop');

  await app.restartApp();

  expect(screen.getByRole('button', { name: 'Profile: Client' })).toBeVisible();
});

test('deleting a profile removes only its token', async () => {
  const app = await renderApp({ accounts: ['work', 'client'] });

  await deleteProfile('Client');

  await findHeading('Settings');
  expect(app.device.getState().tokensByRef).toEqual({ 'token.work': DEMO_TOKENS.work });
});

test('deleting a profile removes its cache and history', async () => {
  const app = await renderApp({
    accounts: ['work', 'client'],
    storedEntries: { 'history/work/1': '{"version":99,"data":{}}' },
  });
  await screen.findByText('Northwind · Pro');

  await deleteProfile('Work');

  await screen.findByText('harbor-shop');
  expect(listProfileKeys(app, 'work')).toEqual([]);
});

test('a response that arrives after the deletion is not stored', async () => {
  const projectList = { pathPattern: '^/v1/projects$' };
  await platform.addFault({ ...projectList, effect: 'hangAfterExecution', requestCount: 1 });
  const app = await renderApp({ accounts: ['work', 'client'] });
  await waitForRequests(projectList);
  await deleteProfile('Work');
  await screen.findByText('harbor-shop');

  await platform.clearFaults();
  await waitUntil(async () => (await platform.listRequests()).every(({ response }) => response !== undefined));
  await app.restartApp();

  expect(listProfileKeys(app, 'work')).toEqual([]);
});

test('deleting the last profile opens onboarding', async () => {
  await renderApp();

  await deleteProfile('Work');

  expect(await findHeading(/Your databases/)).toBeVisible();
});

test('a rejected replacement keeps the old token', async () => {
  const app = await renderApp({ href: '/replace-token' });

  await enterText('Access token', 'sbp_invalid');
  await pressButton('Save token');

  await screen.findByText('Token rejected');
  expect(app.device.getState().tokensByRef).toEqual({ 'token.work': DEMO_TOKENS.work });
});

test("a token of another account replaces the profile's projects", async () => {
  await renderApp({ href: '/replace-token' });

  await enterText('Access token', DEMO_TOKENS.client);
  await pressButton('Save token');

  await findHeading('Harbor Labs · Team');
  expect(screen.queryByText('storefront')).toBeNull();
});
