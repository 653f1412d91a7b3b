import type { AppOptions } from '@tests/support/app-options';

import { openApp } from '../support/open-app';
import { captureScreen } from './capture-screen';

async function openPaywall(options: AppOptions = {}) {
  const app = await openApp({ tier: 'free', ...options });
  await app.selectTab('Settings');
  await app.pressButton(/^(Upgrade|Change plan)$/);
  return app;
}

test('paywall for a locked action', async () => {
  const app = await openApp({ tier: 'free' });
  await app.pressButton('storefront');
  await app.pressButton('Health Report');
  await app.waitForText('$49.99');
  await captureScreen(app, 'paywall-offers', { allSizes: true });

  await app.pressButton('Restore');
  await captureScreen(app, 'paywall-nothing-to-restore');

  await app.pressButton('Buy Pro');
  await app.waitForText('Pro is active');
  await captureScreen(app, 'paywall-done');
});

test.each([
  ['loading', 'wait'],
  ['store-unreachable', 'unreachable'],
] as const)('paywall %s', async (state, storeBehavior) => {
  await captureScreen(await openPaywall({ device: { storeBehavior } }), `paywall-${state}`);
});

test.each([
  ['purchasing', 'wait'],
  ['pending', 'leavePending'],
  ['refused', 'refuse'],
] as const)('paywall %s', async (state, storeBehavior) => {
  const app = await openPaywall();
  await app.waitForText('$49.99');
  await app.setDeviceState({ storeBehavior });
  await app.pressButton('Buy Pro');
  await captureScreen(app, `paywall-${state}`);
});

test('paywall on the current plan', async () => {
  const app = await openPaywall({ tier: 'business' });
  await captureScreen(app, 'paywall-current-plan');

  await app.getByRole('radio', /^Pro/).click();
  await app.pressButton('Buy Pro');
  await captureScreen(app, 'paywall-change-scheduled');
});
