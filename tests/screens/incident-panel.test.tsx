import { screen, waitFor } from '@testing-library/react-native';

import { getProjectRef } from '@dev/demo-accounts';
import { queryDatabase } from '@tests/support/database';
import { startLockChain } from '@tests/support/lock-chain';
import { countRequests, platform, SQL_READS, STOREFRONT_REF } from '@tests/support/platform';
import { openLink, renderApp } from '@tests/support/render-app';
import { enterText, findHeading, pressButton, waitForRemoval } from '@tests/support/user-actions';

const RECIPE_BOX_REF = getProjectRef('recipe-box');
const PAUSE_REQUEST = { pathPattern: '/pause$' };

function openPanel(projectRef = STOREFRONT_REF) {
  return renderApp({ tier: 'free', href: `/project/${projectRef}/incident` });
}

async function submitPause(name: string) {
  await pressButton('Pause project');
  await enterText(/to confirm$/, name);
  await pressButton('Pause project');
}

function refreshUntilVisible(text: string) {
  return waitFor(async () => {
    await pressButton('Refresh');
    expect(screen.getByText(text)).toBeVisible();
  });
}

describe('active queries', () => {
  test('the root blocker is listed first', async () => {
    const blockerPid = await startLockChain();

    await openPanel();

    const [firstRow] = await screen.findAllByRole('button', { name: /^Query of pid/ });
    expect(firstRow).toHaveTextContent(new RegExp(`Blocking 2.*pid ${blockerPid}.*Idle in transaction · psql`));
  });

  test('four taps from Projects kill the blocker and release its waiters', async () => {
    const blockerPid = await startLockChain(0);
    await renderApp({ tier: 'free' });

    for (const name of ['storefront', 'Incident Panel', `Kill pid ${blockerPid}`, 'Kill query']) {
      await pressButton(name);
    }

    expect(await screen.findByText(`Killed pid ${blockerPid}`)).toBeVisible();
    await waitForRemoval('Waiting');
  });

  test('the confirmation shows the query and gives haptic feedback', async () => {
    const blockerPid = await startLockChain(0);
    const app = await openPanel();

    await pressButton(`Kill pid ${blockerPid}`);

    expect(await screen.findByText('begin; update products set price = price * 0.9')).toBeOnTheScreen();
    expect(app.device.getState().hapticFeedbacks).toEqual(['warning']);
  });

  test('a query that ended before the confirmation is reported as finished', async () => {
    const blockerPid = await startLockChain(0);
    await openPanel();
    await pressButton(`Kill pid ${blockerPid}`);
    await queryDatabase(STOREFRONT_REF, `select pg_terminate_backend(${blockerPid}, 5000)`);

    await pressButton('Kill query');

    expect(await screen.findByText('Already finished')).toBeVisible();
  });

  test('the list refreshes by itself', async () => {
    await openPanel();
    await screen.findByText('No queries are running');

    await startLockChain(0);

    expect(await screen.findByText('Blocking 2')).toBeVisible();
  });

  test('the list does not refresh in the background', async () => {
    const app = await openPanel();
    await screen.findByText('No queries are running');
    await app.setDeviceState({ lifecycleState: 'background' });
    const tokenReadCount = app.device.getState().tokenReadCount;

    await app.advanceTime(30_000);

    expect(app.device.getState().tokenReadCount).toBe(tokenReadCount);
  });
});

describe('project actions', () => {
  test('a wrong name does not pause', async () => {
    await openPanel(RECIPE_BOX_REF);

    await submitPause('recipe');

    expect(await screen.findByText('That is not “recipe-box”.')).toBeVisible();
    expect(await countRequests(PAUSE_REQUEST)).toBe(0);
  });

  test('the right name pauses the project and disables its tables', async () => {
    await openPanel(RECIPE_BOX_REF);

    await submitPause('recipe-box ');
    await refreshUntilVisible('Resume project');
    await openLink(`/project/${RECIPE_BOX_REF}/tables`);

    await findHeading('Tables');
    expect(screen.getByText('Project paused')).toBeVisible();
  });

  test("a paid organization's refusal is explained", async () => {
    await openPanel();

    await submitPause('storefront');

    expect(await screen.findByText('This project cannot be paused')).toBeVisible();
  });

  test('Resume brings a paused project back', async () => {
    await openPanel(getProjectRef('trail-log'));

    await pressButton('Resume project');
    await pressButton('Resume');

    await screen.findByText('Starting…');
    await refreshUntilVisible('Restart project');
  });

  test('Restart shows its progress until polling sees the project healthy', async () => {
    await openPanel();

    await pressButton('Restart project');
    await pressButton('Restart');

    await screen.findByText('Restarting…');
    expect(await screen.findByText('Restart project')).toBeVisible();
  });

  test('an unhealthy service is shown', async () => {
    await openPanel(getProjectRef('analytics'));

    expect(await screen.findByText('Unhealthy')).toBeVisible();
  });
});

describe('API keys', () => {
  test('Revoke warns, then removes the key from the list', async () => {
    await openPanel();
    await pressButton('Revoke secret key worker');
    await screen.findByText(/This cannot be undone/);

    await pressButton('Revoke key');

    await screen.findByText('Revoked “worker”');
    await waitForRemoval('worker');
  });

  test('the legacy keys are disabled as a pair', async () => {
    await openPanel();

    await pressButton('Disable legacy keys');
    await pressButton('Disable both keys');

    expect(await screen.findByText('Legacy · Disabled')).toBeVisible();
  });

  test('a replacement is copied, and the old key stays', async () => {
    const app = await openPanel();

    await pressButton('Revoke secret key worker');
    await pressButton('Create and copy a new key');

    await screen.findByText(/^worker_\d+_\d+$/);
    expect(screen.getByText('worker')).toBeVisible();
    expect(app.device.getState().clipboardText).toMatch(/^sb_secret_[\w-]{31}$/);
  });

  test("a paused project's keys are shown as hidden, not as absent", async () => {
    await openPanel(getProjectRef('trail-log'));

    expect(await screen.findByText('Hidden while the project is paused')).toBeVisible();
  });
});

test('when the database refuses connections, the panel points to Restart and the rest works', async () => {
  await platform.addFault({ ...SQL_READS, effect: 'tooManyClients' });

  await openPanel();

  await screen.findByText(/Restart project, below, works without one/);
  expect(
    screen.getAllByRole('button', { name: /^(Revoke .*|Restart project|Pause project)$/, disabled: false }),
  ).toHaveLength(4);
});
