import { screen, waitFor } from '@testing-library/react-native';

import { createEntitlement } from '@dev/services/fake-billing';
import { renderApp } from '@tests/support/render-app';
import { findHeading, pressButton, pressButtons, pressControl, selectTab } from '@tests/support/user-actions';

async function openPaywall() {
  const app = await renderApp({ tier: 'free', href: '/settings' });
  await pressButton('Upgrade');
  await screen.findByText('$49.99');
  return app;
}

test('buys the selected tier and period', async () => {
  await openPaywall();

  await selectTab('Monthly');
  await pressControl('radio', 'Business, $17.99 a month');
  await pressButton('Buy Business');

  expect(await screen.findByText('Business · monthly')).toBeVisible();
});

test('a purchase returns to the locked screen, unlocked', async () => {
  await renderApp({ tier: 'free', href: '/add-profile' });

  await pressButtons('See plans', 'Buy Pro');

  expect(await screen.findByLabelText('Access token')).toBeVisible();
});

test.each([
  ['refuse', 'The store refused the purchase'],
  ['leavePending', 'Waiting for approval'],
  ['unreachable', 'Cannot reach the store'],
] as const)('a store that is set to %s shows "%s"', async (storeBehavior, message) => {
  const app = await openPaywall();
  await app.setDeviceState({ storeBehavior });

  await pressButton('Buy Pro');

  expect(await screen.findByText(message)).toBeVisible();
});

test('a cancelled purchase shows no message', async () => {
  const app = await openPaywall();
  await app.setDeviceState({ storeBehavior: 'wait' });
  await pressButton('Buy Pro');
  await screen.findByRole('button', { name: 'Buy Pro', busy: true });

  await app.setDeviceState({ storeBehavior: 'cancel' });

  await screen.findByRole('button', { name: 'Buy Pro', busy: false });
  expect(screen.queryByRole('alert')).toBeNull();
});

test('a pending purchase applies when the store approves it', async () => {
  const app = await openPaywall();
  await app.setDeviceState({ storeBehavior: 'leavePending' });
  await pressButton('Buy Pro');

  await app.setTier('pro');

  expect(await screen.findByText('Pro · yearly')).toBeVisible();
});

test('a purchase completes although the app locked meanwhile', async () => {
  const app = await openPaywall();
  await app.setDeviceState({ storeBehavior: 'wait' });
  await pressButton('Buy Pro');
  await app.simulateBackground(120_000);
  await findHeading('Projects');

  await app.setDeviceState({ storeBehavior: 'approve' });
  await selectTab('Settings');

  expect(await screen.findByText('Pro · yearly')).toBeVisible();
});

test('a downgrade keeps the current tier until the renewal', async () => {
  await renderApp({ href: '/paywall' });

  await pressControl('radio', /^Pro/);
  await pressButton('Buy Pro');

  await screen.findByText('Plan change scheduled');
  expect(screen.getByRole('radio', { name: /^Business/ })).toHaveTextContent(/Current/);
});

test('Restore says when there is nothing to restore', async () => {
  await openPaywall();

  await pressButton('Restore');

  expect(await screen.findByText('Nothing to restore')).toBeVisible();
});

test('Restore purchases applies the subscription of the store account', async () => {
  const app = await renderApp({ tier: 'free', href: '/settings', device: { storeBehavior: 'unreachable' } });
  await app.setDeviceState({ storeEntitlement: createEntitlement('pro') });
  await app.setDeviceState({ storeBehavior: 'approve' });

  await pressButton('Restore purchases');

  expect(await screen.findByText('Pro · yearly')).toBeVisible();
});

test('an unreachable store shows an error and leaves the entitlement', async () => {
  await renderApp({ tier: 'pro', href: '/settings', device: { storeBehavior: 'unreachable' } });

  await pressButton('Restore purchases');

  await screen.findByText('Cannot reach the store');
  expect(screen.getByText('Pro · yearly')).toBeVisible();
});

test('expiry activates the oldest profile and deletes nothing', async () => {
  const app = await renderApp({ accounts: ['work', 'client'] });
  await pressButtons('Profile: Work', 'Client');
  await screen.findByText('harbor-shop');
  const storedKeys = [...app.keyValueStore.entries.keys()];

  await app.setTier('free');

  await screen.findByRole('button', { name: 'Profile: Work' });
  await waitFor(() => expect([...app.keyValueStore.entries.keys()]).toEqual(expect.arrayContaining(storedKeys)));
});
