import { startLockChain } from '@tests/support/lock-chain';
import { platform, STOREFRONT_REF } from '@tests/support/platform';

import { openApp } from '../support/open-app';
import { captureFailureStates, captureScreen } from './capture-screen';

async function openPanel(projectName = 'storefront') {
  const app = await openApp({
    tier: 'free',
    storedRecords: { 'project-labels': { productionProjectRefs: [STOREFRONT_REF] } },
  });
  await app.pressButton(projectName);
  await app.pressButton('Incident Panel');
  return app;
}

test('a lock chain', async () => {
  const blockerPid = await startLockChain();
  const app = await openPanel();
  await app.waitForText('Blocking 2');
  await captureScreen(app, 'incident-lock-chain', { allSizes: true });

  await app.setDeviceState({ isOnline: false });
  await captureScreen(app, 'incident-offline');
  await app.setDeviceState({ isOnline: true });

  await app.pressButton(`Kill pid ${blockerPid}`);
  await captureScreen(app, 'incident-kill-confirmation');

  await app.pressButton('Kill query');
  await app.waitForText(`Killed pid ${blockerPid}`);
  await captureScreen(app, 'incident-killed');

  await app
    .getByRole('button', /^Query of pid/)
    .first()
    .click();
  await captureScreen(app, 'incident-query-text');
});

test('API keys', async () => {
  const app = await openPanel();
  await app.pressButton('Revoke secret key worker');
  await captureScreen(app, 'incident-revoke-confirmation');

  await app.pressButton('Create and copy a new key');
  await app.waitForText('New key copied');
  await captureScreen(app, 'incident-key-copied');

  await app.pressButton('Disable legacy keys');
  await captureScreen(app, 'incident-legacy-confirmation');

  await app.pressButton('Create and copy a new key');
  await captureScreen(app, 'incident-new-key');
});

test('pause and restart', async () => {
  const app = await openPanel();
  await app.pressButton('Pause project');
  await app.enterText(/to confirm$/, 'store');
  await app.pressButton('Pause project');
  await captureScreen(app, 'pause-wrong-name');

  await app.enterText(/to confirm$/, 'storefront');
  await app.pressButton('Pause project');
  await app.waitForText('This project cannot be paused');
  await captureScreen(app, 'pause-refused');

  await app.pressButton('Go to Restart');
  await app.pressButton('Restart project');
  await captureScreen(app, 'incident-restart-confirmation');

  await app.pressButton('Restart');
  await app.waitForText('Restarting…');
  await captureScreen(app, 'incident-restarting');
});

test('a paused project', async () => {
  await captureScreen(await openPanel('trail-log'), 'incident-paused');
});

test('an unreachable database', async () => {
  await platform.addFault({ bodyPattern: 'pg_blocking_pids', effect: 'tooManyClients' });
  const app = await openPanel('analytics');
  await app.waitForText('Database unreachable');
  await captureScreen(app, 'incident-database-unreachable');
});

captureFailureStates('incident', { pathPattern: STOREFRONT_REF }, () => openPanel());
