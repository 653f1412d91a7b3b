import { openApp } from '../support/open-app';
import { captureFailureStates, captureScreen } from './capture-screen';

async function openOrganizations() {
  const app = await openApp();
  await app.selectTab('Orgs');
  return app;
}

async function openOrganization() {
  const app = await openOrganizations();
  await app.pressButton('Northwind');
  return app;
}

test('settings', async () => {
  const app = await openApp({ tier: 'pro', accounts: ['work', 'client', 'scoped'] });
  await app.selectTab('Settings');
  await captureScreen(app, 'settings-pro', { allSizes: true });

  await app.pressButton('Privacy policy');
  await captureScreen(app, 'privacy-policy-text');
  await app.pressButton('Back');
  await app.pressButton('Terms of use');
  await captureScreen(app, 'terms-text');
});

test('settings without a passcode', async () => {
  const app = await openApp({ tier: 'free', device: { authenticationMethod: 'none' } });
  await app.selectTab('Settings');
  await captureScreen(app, 'settings-no-passcode');
});

test('profile', async () => {
  const app = await openApp({ accounts: ['work', 'client'] });
  await app.selectTab('Settings');
  await app.pressButton('Client');
  await captureScreen(app, 'profile-details');

  await app.pressButton('Delete profile');
  await captureScreen(app, 'profile-delete');

  await app.pressButton('Cancel');
  await app.pressButton('Replace token');
  await captureScreen(app, 'replace-token-empty');
});

test('lock', async () => {
  const app = await openApp({ device: { authenticationResult: 'cancelled' } });
  await app.waitForText('Rowhelm is locked');
  await captureScreen(app, 'lock-cancelled', { allSizes: true });

  await app.setDeviceState({ authenticationResult: 'failed' });
  await app.pressButton('Unlock');
  await captureScreen(app, 'lock-failed');
});

test('organizations', async () => {
  const app = await openOrganizations();
  await app.waitForText('Northwind');
  await captureScreen(app, 'orgs-list', { allSizes: true });

  await app.pressButton('Northwind');
  await app.waitForText('Maya Okafor');
  await captureScreen(app, 'organization-members', { allSizes: true });

  await app.setDeviceState({ isOnline: false });
  await captureScreen(app, 'organization-offline');
});

test('no organizations', async () => {
  const app = await openApp({ accounts: ['empty'] });
  await app.selectTab('Orgs');
  await app.waitForText('No organizations in this account');
  await captureScreen(app, 'orgs-empty');
});

captureFailureStates('orgs', { pathPattern: '/organizations$' }, openOrganizations);
captureFailureStates('organization', { pathPattern: '/members$' }, openOrganization);
