import { screen, waitFor } from '@testing-library/react-native';

import { getProjectRef } from '@dev/demo-accounts';
import type { FaultInput } from '@dev/platform/control-protocol';
import { queryDatabase } from '@tests/support/database';
import { platform, SANDBOX_REF, SQL_WRITES, waitForRequests } from '@tests/support/platform';
import { renderApp } from '@tests/support/render-app';
import { listAddressedRefs, readStoredRuns, renderBroadcast, runSql } from '@tests/support/sql-editor';
import { enterText, findHeading, pressButton, pressControl, selectTab } from '@tests/support/user-actions';

function addFault(projectName: string, effect: FaultInput['effect']) {
  return platform.addFault({ pathPattern: `${getProjectRef(projectName)}/database/query`, effect, requestCount: 1 });
}

async function startHangingBroadcast() {
  await platform.addFault({ ...SQL_WRITES, effect: 'hangBeforeExecution' });
  const app = await renderBroadcast();
  await runSql('select 1');
  await waitForRequests(SQL_WRITES, 4);
  return app;
}

async function finishWithFailedAndUnknownTargets() {
  await addFault('sandbox', 'forbidden');
  await addFault('recipe-box', 'dropBeforeExecution');
  await renderBroadcast(['recipe-box', 'sandbox']);
  await runSql('select 1');
  await findHeading('1 failed · 1 unknown');
  await platform.clearRequests();
}

test('on Pro, Broadcast opens the Paywall', async () => {
  await renderApp({ tier: 'pro', href: '/sql' });

  await pressControl('switch', 'Broadcast');

  expect(await findHeading('Run it on every project')).toBeVisible();
});

test('anything but a bare SELECT confirms its targets by name', async () => {
  await renderBroadcast(['sandbox', 'staging']);

  await runSql('create table notes ()');

  expect(await screen.findByLabelText('Run on 2 projects?')).toHaveTextContent(/sandboxstaging/);
});

test('at most four targets run at once', async () => {
  await startHangingBroadcast();

  await waitFor(() => expect(screen.getAllByText('Waiting').length).toBe(2));
  expect(await listAddressedRefs()).toHaveLength(4);
});

test('Stop leaves the waiting targets unsent', async () => {
  const app = await startHangingBroadcast();

  await pressButton('Stop');
  await app.advanceTime(30_000);

  expect(await findHeading('1 failed · 4 unknown · 2 not sent')).toBeVisible();
  expect(await listAddressedRefs()).toHaveLength(4);
});

test('a timeout is stored as such and does not stop the waiting targets', async () => {
  const app = await startHangingBroadcast();

  await app.advanceTime(30_000);
  await waitForRequests(SQL_WRITES, 6);

  expect(readStoredRuns(app).filter(({ status }) => status === 'timeout')).toHaveLength(4);
});

test('after the app is killed, the history shows which projects received the broadcast', async () => {
  const app = await startHangingBroadcast();

  await app.setDeviceState({ isOnline: false });
  await app.restartApp();
  await selectTab('SQL');
  await pressButton('Query history');
  await pressButton('select 1');

  expect(await screen.findAllByText('May have been applied · Sent, but no answer was recorded')).toHaveLength(4);
});

test('each target reports its own fault', async () => {
  await addFault('analytics', 'unauthorized');
  await addFault('recipe-box', 'rateLimited');
  await addFault('staging', 'htmlBadGateway');
  await addFault('storefront', 'malformedBody');
  await addFault('support-desk', 'databaseTimeout');
  await renderBroadcast();

  await runSql('select 1');

  expect(await findHeading('1 ok · 3 failed · 3 unknown')).toBeVisible();
  expect(screen.getByRole('button', { name: 'recipe-box' })).toHaveTextContent(/Rate limited, retry in \d+ s/);
});

test('Retry failed sends the original text to the known failures only', async () => {
  await finishWithFailedAndUnknownTargets();
  await enterText('SQL text', 'select nope');

  await pressButton('Retry failed');
  await findHeading('1 ok · 1 unknown');

  expect(await listAddressedRefs()).toEqual([SANDBOX_REF]);
});

test('a target whose outcome is unknown reruns after a warning', async () => {
  await finishWithFailedAndUnknownTargets();

  await pressButton('recipe-box');
  await pressButton('Run again on this project');
  await screen.findByText('It could be applied twice');
  await pressButton('Run on 1 project');
  await findHeading('1 row');

  expect(await listAddressedRefs()).toEqual([getProjectRef('recipe-box')]);
});

test('projects with identical results are grouped', async () => {
  await queryDatabase(SANDBOX_REF, 'create table notes ()');
  await renderBroadcast(['analytics', 'recipe-box', 'sandbox']);

  await runSql("select to_regclass('notes')");

  expect(await screen.findByText('2 match, 1 differs')).toBeVisible();
});

test('a dry run changes no target', async () => {
  await renderBroadcast(['recipe-box', 'sandbox']);
  await runSql('create table notes ()');

  await pressButton('Dry run');
  await screen.findByText('Dry run, rolled back · All 2 results match');

  expect(await queryDatabase(SANDBOX_REF, "select to_regclass('notes') as oid")).toEqual([{ oid: null }]);
});

test('a running broadcast does not appear under another profile', async () => {
  await platform.addFault({ ...SQL_WRITES, effect: 'hangBeforeExecution' });
  await renderApp({ accounts: ['work', 'client'], href: '/sql' });
  await pressControl('switch', 'Broadcast');
  await screen.findByRole('button', { name: 'Targets: 7 projects' });
  await runSql('select 1');

  await selectTab('Projects');
  await pressButton('Profile: Work');
  await pressButton('Client');
  await screen.findByText('harbor-shop');
  await selectTab('SQL');

  expect(await screen.findByText('Choose a project above to run SQL on it.')).toBeVisible();
});
