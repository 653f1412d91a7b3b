import { screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { countRequests, STOREFRONT_REF } from '@tests/support/platform';
import { openLink, renderApp, type RenderedApp } from '@tests/support/render-app';
import { enterText, findHeading, pressButton, selectTab, setSwitch } from '@tests/support/user-actions';

const LOCK_TITLE = 'Rowhelm is locked';

function launchLocked() {
  return renderApp({ device: { authenticationResult: 'cancelled' } });
}

async function lockApp(app: RenderedApp, backgroundMs = 61_000) {
  await app.setDeviceState({ authenticationResult: 'cancelled' });
  await app.simulateBackground(backgroundMs);
}

async function unlockApp(app: RenderedApp) {
  await app.setDeviceState({ authenticationResult: 'success' });
  await pressButton('Unlock');
}

test('a cancelled prompt stays locked until Unlock succeeds', async () => {
  const app = await launchLocked();

  await unlockApp(app);

  expect(await screen.findByText('storefront')).toBeVisible();
});

test('a failed prompt says so', async () => {
  await renderApp({ device: { authenticationResult: 'failed' } });

  expect(await screen.findByText('Not recognized')).toBeVisible();
});

test('while locked, no token is read and no request starts', async () => {
  const app = await launchLocked();

  await openLink(`/project/${STOREFRONT_REF}`);

  expect([await countRequests(), app.device.getState().tokenReadCount]).toEqual([0, 0]);
});

test('a deep link shows nothing while locked', async () => {
  const app = await renderApp();
  await screen.findByText('storefront');
  await lockApp(app);

  await openLink(`/project/${STOREFRONT_REF}`);

  expect(screen.queryByText('storefront')).toBeNull();
});

test('an open sheet is hidden while locked', async () => {
  const app = await renderApp();
  await pressButton('Profile: Work');
  await findHeading('Profiles');

  await lockApp(app);

  expect(screen.queryByText('Profiles')).toBeNull();
});

test('a toast is hidden while locked', async () => {
  const app = await renderApp({ href: `/project/${STOREFRONT_REF}` });
  await pressButton('Project options');
  await pressButton('Copy project ref');
  await screen.findByText('Copied');
  await app.setDeviceState({ lifecycleState: 'background', authenticationResult: 'cancelled' });

  app.clock.setTime(app.clock.getTime() + 120_000);
  await app.setDeviceState({ lifecycleState: 'active' });

  expect(screen.getByText('Copied', { includeHiddenElements: true })).not.toBeVisible();
});

test('data is covered as soon as the app is in the background', async () => {
  const app = await renderApp();
  await screen.findByText('storefront');

  await app.setDeviceState({ lifecycleState: 'background' });

  expect(screen.queryByText('storefront')).toBeNull();
});

test('59 s in the background does not lock', async () => {
  const app = await renderApp();

  await lockApp(app, 59_000);

  expect(await findHeading('Projects')).toBeVisible();
});

test('time in a system prompt does not lock', async () => {
  const app = await renderApp();
  await app.setDeviceState({ lifecycleState: 'inactive', authenticationResult: 'cancelled' });

  await app.advanceTime(120_000);
  await app.setDeviceState({ lifecycleState: 'active' });

  expect(screen.queryByText(LOCK_TITLE)).toBeNull();
});

test('setting the clock back locks', async () => {
  const app = await renderApp();
  await app.setDeviceState({ lifecycleState: 'background', authenticationResult: 'cancelled' });

  app.clock.setTime(app.clock.getTime() - 3_600_000);
  await app.setDeviceState({ lifecycleState: 'active' });

  expect(await findHeading(LOCK_TITLE)).toBeVisible();
});

test('removing the device passcode does not lock the owner out', async () => {
  const app = await launchLocked();

  await app.setDeviceState({ authenticationMethod: 'none' });
  await pressButton('Unlock');

  expect(await findHeading('Projects')).toBeVisible();
});

test('unlocking from another tab opens the project list', async () => {
  const app = await renderApp();
  await pressButton('storefront');
  await selectTab('Settings');
  await lockApp(app);

  await unlockApp(app);

  expect(await findHeading('Projects')).toBeVisible();
});

test('after unlocking, a notice leads back to an unsaved edit', async () => {
  const app = await renderApp();
  await selectTab('Settings');
  await pressButton('Work');
  await enterText('Profile name', 'Day job');
  await lockApp(app);
  await unlockApp(app);

  await pressButton('Continue');

  expect(await screen.findByLabelText('Profile name')).toHaveDisplayValue('Day job');
});

describe('the lock toggle', () => {
  test('hides the app switcher preview while it is on', async () => {
    const app = await renderApp();

    expect(app.device.getState().isAppSwitcherPrivacyEnabled).toBe(true);
  });

  test('turns the lock off', async () => {
    const app = await renderApp({ href: '/settings' });
    await setSwitch('Lock with Face ID', false);
    await waitFor(() => expect(app.device.getState().isAppSwitcherPrivacyEnabled).toBe(false));
    await app.setDeviceState({ authenticationResult: 'cancelled' });

    await app.restartApp();

    expect(await findHeading('Projects')).toBeVisible();
  });

  test('stays on if authentication is cancelled', async () => {
    const app = await renderApp({ href: '/settings' });
    await app.setDeviceState({ authenticationResult: 'cancelled' });

    await setSwitch('Lock with Face ID', false);
    await app.restartApp();

    expect(await findHeading(LOCK_TITLE)).toBeVisible();
  });

  test('is disabled with an explanation if the device has no passcode', async () => {
    await renderApp({ href: '/settings', device: { authenticationMethod: 'none' } });

    expect(await screen.findByText('Set a passcode on this phone to use the lock.')).toBeVisible();
    expect(screen.getByLabelText('Lock with biometrics').props).toMatchObject(
      Platform.OS === 'ios' ? { disabled: true } : { enabled: false },
    );
  });
});
