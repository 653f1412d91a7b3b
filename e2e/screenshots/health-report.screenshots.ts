import path from 'node:path';

import { platform, STOREFRONT_REF } from '@tests/support/platform';

import { openApp } from '../support/open-app';
import { captureFailureStates, captureScreen, OUTPUT_DIRECTORY } from './capture-screen';

async function openReport(projectName = 'storefront') {
  const app = await openApp();
  await app.pressButton(projectName);
  await app.pressButton('Health Report');
  return app;
}

test.each([
  ['storefront', 'healthy'],
  ['analytics', 'failing'],
  ['sandbox', 'idle'],
])('the report of %s', async (projectName, state) => {
  const app = await openReport(projectName);
  await app.waitForText('Largest tables');
  await captureScreen(app, `health-report-${state}`, { allSizes: state === 'healthy' });
});

test('offline and locked by tier', async () => {
  const app = await openReport();
  await app.waitForText('Largest tables');
  await app.setDeviceState({ isOnline: false });
  await captureScreen(app, 'health-report-offline');

  await app.setDeviceState({ isOnline: true });
  await app.setTier('free');
  await captureScreen(app, 'health-report-locked');
});

test('the shared image', async () => {
  await platform.updateProject(STOREFRONT_REF, { name: '<b>"x"/y</b>' });
  const app = await openReport('<b>"x"/y</b>');
  await app.waitForText('Largest tables');

  const [download] = await Promise.all([app.page.waitForEvent('download'), app.pressButton('Share image')]);

  await download.saveAs(path.join(OUTPUT_DIRECTORY, 'health-report-image-light.png'));
});

captureFailureStates('health-report', { pathPattern: '/logs$' }, () => openReport());
