import { platform } from '@tests/support/platform';

import { openApp } from '../support/open-app';
import { captureScreen } from './capture-screen';

test('onboarding', async () => {
  const app = await openApp({ tier: 'free', accounts: [] });
  await app.waitForText('Connect');
  await captureScreen(app, 'onboarding-empty', { allSizes: true });

  await app.pressButton('Connect');
  await captureScreen(app, 'onboarding-invalid');

  await platform.addFault({ effect: 'hangBeforeExecution' });
  await app.enterText('Profile name', 'Work');
  await app.enterText('Access token', 'sbp_not_a_valid_token');
  await app.pressButton('Connect');
  await captureScreen(app, 'onboarding-connecting');

  await platform.clearFaults();
  await app.waitForText('Token rejected');
  await captureScreen(app, 'onboarding-token-rejected');
});

test('add profile', async () => {
  const app = await openApp();
  await app.pressButton('Profile: Work');
  await app.pressButton('Add profile');
  await app.pressButton('Permissions');
  await captureScreen(app, 'add-profile-permissions');

  await app.enterText('Profile name', 'Client');
  await app.pressButton('Back');
  await app.waitForText('Discard your changes?');
  await captureScreen(app, 'add-profile-discard', { allSizes: true });
});
