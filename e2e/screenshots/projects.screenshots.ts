import { platform, STOREFRONT_REF } from '@tests/support/platform';

import { openApp } from '../support/open-app';
import { captureFailureStates, captureScreen } from './capture-screen';

const storedRecords = { 'project-labels': { productionProjectRefs: [STOREFRONT_REF] } };

async function openProjectHome(projectName = 'storefront') {
  const app = await openApp({ storedRecords });
  await app.pressButton(projectName);
  return app;
}

test('projects', async () => {
  const app = await openApp({ accounts: ['work', 'client'], storedRecords });
  await app.waitForText('Northwind · Pro');
  await captureScreen(app, 'projects-list', { allSizes: true });

  await app.pressButton('Search');
  await app.enterText('Search projects', 'billing');
  await captureScreen(app, 'projects-no-match');

  await app.pressButton('Cancel');
  await app.setDeviceState({ isOnline: false });
  await captureScreen(app, 'projects-offline');

  await app.pressButton('Profile: Work');
  await captureScreen(app, 'projects-profile-switcher');
});

test('projects on Free', async () => {
  const app = await openApp({ tier: 'free' });
  await app.pressButton('storefront');
  await app.waitForText('of 8 GB');
  await captureScreen(app, 'project-home-free');

  await app.pressButton('Back');
  await captureScreen(app, 'projects-locked');
});

test('projects of an empty account', async () => {
  const app = await openApp({ accounts: ['empty'] });
  await app.waitForText('No projects in this account');
  await captureScreen(app, 'projects-empty');
});

test('a long project name', async () => {
  const name = 'customer-facing-storefront-production-europe-primary-cluster';
  await platform.updateProject(STOREFRONT_REF, { name, status: 'RESTORE_FAILED' });
  const app = await openApp({ storedRecords });
  await app.waitForText('Northwind · Pro');
  await captureScreen(app, 'projects-long-name');
});

test('project home', async () => {
  const app = await openProjectHome();
  await app.waitForText('of 8 GB');
  await captureScreen(app, 'project-home-healthy', { allSizes: true });

  await app.setDeviceState({ isOnline: false });
  await captureScreen(app, 'project-home-offline');

  await app.pressButton('Project options');
  await captureScreen(app, 'project-home-menu');
});

test('a paused project', async () => {
  const app = await openProjectHome('trail-log');
  await captureScreen(app, 'project-home-paused');

  await app.pressButton('Resume project');
  await app.pressButton('Resume');
  await app.waitForText('Starting…');
  await captureScreen(app, 'project-home-starting');
});

captureFailureStates('projects', {}, openApp);
captureFailureStates('project-home', { pathPattern: STOREFRONT_REF }, () => openProjectHome());
