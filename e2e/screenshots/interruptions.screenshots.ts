import { platform, waitForRequests } from '@tests/support/platform';

import { openApp } from '../support/open-app';
import { captureScreen } from './capture-screen';

test('the outcomes of writes whose screen closed', async () => {
  await platform.addFault({ pathPattern: '/restart$', effect: 'hangBeforeExecution' });
  await platform.addFault({ method: 'DELETE', effect: 'delay' });
  const app = await openApp();
  for (const name of ['storefront', 'Incident Panel', 'Restart project', 'Restart']) {
    await app.pressButton(name);
  }
  await waitForRequests({ pathPattern: '/restart$' });
  await app.simulateBackground(120_000);
  for (const name of ['storefront', 'Incident Panel', 'Revoke secret key worker', 'Revoke key', 'Back', 'Back']) {
    await app.pressButton(name);
  }

  await app.waitForText('Revoked “worker”');
  await captureScreen(app, 'projects-write-reports', { allSizes: true });
});
