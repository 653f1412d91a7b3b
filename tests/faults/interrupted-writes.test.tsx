import { screen } from '@testing-library/react-native';

import { DEMO_TOKENS } from '@dev/demo-accounts';
import { queryDatabase } from '@tests/support/database';
import { startLockChain } from '@tests/support/lock-chain';
import { countRequests, platform, SQL_WRITES, STOREFRONT_REF, waitForRequests } from '@tests/support/platform';
import { openLink, renderApp } from '@tests/support/render-app';
import { renderBroadcast, renderSqlEditor, runSql } from '@tests/support/sql-editor';
import { BUCKETS_HREF, getDirectoryHref, KEY_REQUESTS, UPLOADS } from '@tests/support/storage';
import { openTableDetail } from '@tests/support/table-actions';
import {
  enterText,
  findHeading,
  pressButton,
  pressButtons,
  selectTab,
  waitForRemoval,
} from '@tests/support/user-actions';
import { waitUntil } from '@tests/support/wait-until';

import { deleteProfile, holdResponse, lockAndUnlock, releaseResponses, resumeAfterOneHour } from './interruptions';

const PANEL_HREF = `/project/${STOREFRONT_REF}/incident`;

describe('a row write', () => {
  async function startInsert() {
    const app = await openTableDetail('coupons');
    await screen.findByText('STAFF');
    await pressButton('Add row');
    await enterText('code', 'SPRING');
    await enterText('percent_off', '5');
    await holdResponse(SQL_WRITES, () => pressButtons('Add row', 'Add'));
    return app;
  }

  test('cannot be continued after an unlock while its request is in flight', async () => {
    const app = await startInsert();

    await lockAndUnlock(app);

    expect(await screen.findByRole('button', { name: 'Continue' })).toBeDisabled();
  });

  test('that succeeds after an unlock replaces the unsaved edit with its outcome', async () => {
    const app = await startInsert();
    await lockAndUnlock(app);

    await releaseResponses();

    await waitForRemoval('Unsaved edit');
    expect(screen.getByRole('alert')).toHaveTextContent(/^Row added.*public\.coupons · storefront$/);
  });

  test('that succeeds in the background is reported after the unlock', async () => {
    const app = await startInsert();
    await app.setDeviceState({ lifecycleState: 'background' });
    await releaseResponses();
    await waitUntil(() => app.device.getState().hapticFeedbacks.includes('success'));

    await lockAndUnlock(app);

    expect(await screen.findByText('Row added')).toBeVisible();
  });

  test('that conflicts after an unlock is reported and keeps its input', async () => {
    const app = await openTableDetail('coupons');
    await pressButton('Row 1');
    await enterText('percent_off', '45');
    await queryDatabase(STOREFRONT_REF, 'update coupons set percent_off = 1');
    await holdResponse(SQL_WRITES, () => pressButtons('Save 1 change', 'Save'));
    await lockAndUnlock(app);

    await releaseResponses();
    await screen.findByText('Row not saved');
    await pressButton('Continue');

    expect(await screen.findByLabelText('percent_off')).toHaveDisplayValue('45');
  });
});

describe('an incident action', () => {
  const startRevocation = () =>
    holdResponse({ method: 'DELETE' }, () => pressButtons('Revoke secret key worker', 'Revoke key'));

  test('that times out in the background is reported as possibly applied', async () => {
    const app = await renderApp({ href: PANEL_HREF });
    await holdResponse({ pathPattern: '/restart$' }, () => pressButtons('Restart project', 'Restart'));

    await app.simulateBackground(120_000);

    await findHeading('Projects');
    expect(await screen.findByText(/^Restart project · storefront.*may have been applied/s)).toBeVisible();
  });

  test('that the user saw finish is not reported again', async () => {
    const app = await renderApp({ href: PANEL_HREF });
    await pressButtons('Revoke secret key worker', 'Revoke key');
    await screen.findByText('Revoked “worker”');

    await lockAndUnlock(app);

    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('is reported only in its own profile', async () => {
    await renderApp({ accounts: ['work', 'client'], href: PANEL_HREF });
    await startRevocation();
    await pressButtons('Back', 'Profile: Work', 'Client');
    await screen.findByText('harbor-shop');

    await releaseResponses();

    expect(screen.queryByRole('alert')).toBeNull();
    await pressButtons('Profile: Client', 'Work');
    expect(await screen.findByText('Revoked “worker”')).toBeVisible();
  });
});

test('a kill that times out in the background is reported', async () => {
  const pid = await startLockChain(0);
  const app = await renderApp({ href: PANEL_HREF });
  await holdResponse(SQL_WRITES, () => pressButtons(`Kill pid ${pid}`, 'Kill query'));

  await app.simulateBackground(120_000);

  expect(await screen.findByText(/^Kill pid \d+ · storefront/)).toBeVisible();
});

describe('a token validation', () => {
  const PROJECT_LIST = { pathPattern: '^/v1/projects$' };

  test('that ends after an unlock adds its profile without switching to it', async () => {
    const app = await renderApp();
    await screen.findByText('storefront');
    await pressButtons('Profile: Work', 'Add profile');
    await enterText('Profile name', 'Client');
    await enterText('Access token', DEMO_TOKENS.client);
    await holdResponse(PROJECT_LIST, () => pressButton('Connect'));
    await lockAndUnlock(app);

    await releaseResponses();

    await screen.findByText('Profile added');
    expect(screen.getByRole('button', { name: 'Profile: Work' })).toBeVisible();
  });

  test('that rejects a replacement after an unlock is reported', async () => {
    const app = await renderApp();
    await screen.findByText('storefront');
    await openLink('/replace-token');
    await enterText('Access token', 'sbp_invalid');
    await holdResponse(PROJECT_LIST, () => pressButton('Save token'));
    await lockAndUnlock(app);

    await releaseResponses();

    expect(await screen.findByRole('alert')).toHaveTextContent(/^Token rejected.*Replace the token of Work/);
  });
});

describe('a SQL run', () => {
  async function startBroadcast() {
    await platform.addFault({ ...SQL_WRITES, effect: 'hangAfterExecution' });
    const app = await renderBroadcast();
    await runSql('select 1');
    await waitForRequests(SQL_WRITES, 4);
    return app;
  }

  test('sends no queued target after an unlock', async () => {
    const app = await startBroadcast();
    await lockAndUnlock(app);

    await releaseResponses();

    await screen.findByText('Broadcast stopped');
    expect(await countRequests(SQL_WRITES)).toBe(4);
  });

  test('sends no queued target after a suspension without the lock', async () => {
    const app = await startBroadcast();
    await app.setDeviceState({ authenticationMethod: 'none' });
    await app.simulateBackground(0);
    await resumeAfterOneHour(app);

    await releaseResponses();

    expect(await findHeading('4 ok · 1 failed · 2 not sent')).toBeVisible();
  });

  test('continues after a short time in the background', async () => {
    const app = await startBroadcast();
    await app.simulateBackground(10_000);

    await releaseResponses();

    expect(await findHeading('6 ok · 1 failed')).toBeVisible();
  });

  test('uses no quota for the queued targets of a deleted profile', async () => {
    const app = await startBroadcast();
    await deleteProfile('Work');
    await findHeading(/^Your databases/);

    await releaseResponses();

    expect(JSON.parse(app.keyValueStore.entries.get('quota')!).data.used).toBe(5);
  });

  test('loses its open confirmation in an unlock, so it cannot appear under another project', async () => {
    const app = await renderSqlEditor();
    await runSql('drop table notes');
    await screen.findByRole('button', { name: 'Cancel' });
    await lockAndUnlock(app);

    await pressButton('storefront');
    await selectTab('SQL');

    await screen.findByRole('button', { name: 'Project: storefront' });
    expect(screen.queryByRole('button', { name: 'Cancel' })).toBeNull();
  });
});

describe('in Storage', () => {
  test('a form that is saved after an unlock is no longer an unsaved edit', async () => {
    const app = await renderApp({ href: BUCKETS_HREF });
    await pressButton('New bucket');
    await enterText('Bucket name', 'exports');
    await holdResponse({ pathPattern: '/bucket$' }, () => pressButton('Create bucket'));
    await lockAndUnlock(app);

    await releaseResponses();

    await screen.findByText('Bucket created');
    expect(screen.queryByText('Unsaved edit')).toBeNull();
  });

  test('a write that the lock holds back is not sent after the unlock', async () => {
    const app = await renderApp({ href: BUCKETS_HREF });
    await holdResponse(KEY_REQUESTS, () => pressButtons('Options for backups', 'Delete bucket', 'Delete bucket'));
    await app.setDeviceState({ authenticationResult: 'wait' });
    await resumeAfterOneHour(app);
    await releaseResponses();

    await app.setDeviceState({ authenticationResult: 'success' });

    await screen.findByText(/^Delete bucket backups.*Rowhelm locked/s);
    expect(await countRequests({ method: 'DELETE' })).toBe(0);
  });

  test('a notice leads to an upload that failed in the background', async () => {
    const pickerSelection = [{ name: 'a.txt', mimeType: 'text/plain', content: 'new' }];
    const app = await renderApp({ href: getDirectoryHref('invoices'), device: { pickerSelection } });
    await holdResponse(UPLOADS, () => pressButtons('Upload or add a folder', 'Upload from Files'));
    await app.simulateBackground(120_000);
    await app.advanceTime(5_000);

    await pressButton('Review');

    expect(await screen.findByText('Upload of a.txt stopped')).toBeVisible();
  });

  test('no share sheet opens above the Lock screen', async () => {
    const app = await renderApp({ href: getDirectoryHref('invoices') });
    await pressButtons('Options for readme.txt', 'Share an expiring link');
    await holdResponse({ pathPattern: '/object/sign/' }, () => pressButton('1 hour'));
    await app.setDeviceState({ authenticationResult: 'cancelled' });
    await resumeAfterOneHour(app);

    await releaseResponses();

    await findHeading('Rowhelm is locked');
    expect(app.device.getState().sharedTexts).toEqual([]);
  });
});
