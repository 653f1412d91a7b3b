import { randomUUID } from 'node:crypto';

import { QueryClient } from '@tanstack/react-query';
import { screen } from '@testing-library/react-native';

import type { Entitlement } from '@/domain/tier';
import { createAppRuntime } from '@/state/app-runtime';
import { refreshEntitlement, saveEntitlement } from '@/state/entitlement';
import { deleteProfile, replaceToken } from '@/state/profiles';
import { invalidateAfterWrite } from '@/state/project-queries';
import { DEMO_TOKENS, getProjectRef } from '@dev/demo-accounts';
import { createDevEnvironment } from '@dev/dev-environment';
import { createFakeDevice } from '@dev/services/fake-device';
import { createMemoryKeyValueStore } from '@dev/services/memory-key-value-store';
import { platformUrl } from '@tests/support/platform';
import { openLink, renderApp } from '@tests/support/render-app';
import { enterText, findHeading, pressButton, pressButtons, pullToRefresh } from '@tests/support/user-actions';

import { holdResponse, releaseResponses, resumeAfterOneHour } from './interruptions';

const PROJECT_LIST = { pathPattern: '^/v1/projects$' };

async function createRuntime() {
  const device = createFakeDevice();
  const keyValueStore = createMemoryKeyValueStore();
  const environment = createDevEnvironment({ device, platformUrl, keyValueStore, createId: randomUUID });
  await environment.seedProfiles(['work']);
  const runtime = createAppRuntime(environment.services);
  await runtime.stores.profiles.loadRecords();
  runtime.session.setState({ isLocked: false });
  return { runtime, device };
}

describe('a slow entitlement refresh', () => {
  async function startSlowRefresh() {
    const { runtime, device } = await createRuntime();
    let resolveResponse: (entitlement: Entitlement) => void;
    const response = new Promise<Entitlement>((resolve) => (resolveResponse = resolve));
    jest.spyOn(runtime.services.billing, 'getEntitlement').mockReturnValueOnce(response);
    const refresh = refreshEntitlement(runtime);

    function finishRefresh(entitlement: Entitlement) {
      resolveResponse(entitlement);
      return refresh;
    }
    return { runtime, device, finishRefresh };
  }

  test('does not replace a purchase', async () => {
    const { runtime, finishRefresh } = await startSlowRefresh();
    await saveEntitlement(runtime, { tier: 'pro' });

    await finishRefresh({ tier: 'free' });

    expect(runtime.stores.entitlement.getState().tier).toBe('pro');
  });

  test('does not replace a later refresh', async () => {
    const { runtime, device, finishRefresh } = await startSlowRefresh();
    device.setState({ storeEntitlement: { tier: 'pro' } });
    await refreshEntitlement(runtime);

    await finishRefresh({ tier: 'free' });

    expect(runtime.stores.entitlement.getState().tier).toBe('pro');
  });
});

describe('a slow project list', () => {
  async function startSlowRefresh() {
    const app = await renderApp();
    await screen.findByText('Northwind · Pro');
    await holdResponse(PROJECT_LIST, pullToRefresh);
    return () => app.keyValueStore.entries.get('cached-projects/work/all');
  }

  test('does not undo a pause', async () => {
    const readStoredProjects = await startSlowRefresh();
    await openLink(`/project/${getProjectRef('recipe-box')}/pause`);
    await enterText(/to confirm$/, 'recipe-box');
    await pressButton('Pause project');
    await screen.findByText('Pausing');

    await releaseResponses();

    expect(readStoredProjects()).toContain('"PAUSING"');
  });

  test('does not restore the projects of a replaced token', async () => {
    const readStoredProjects = await startSlowRefresh();
    await openLink('/replace-token');
    await enterText('Access token', DEMO_TOKENS.client);
    await pressButton('Save token');
    await screen.findByText('harbor-shop');

    await releaseResponses();

    expect(readStoredProjects()).not.toContain('storefront');
  });
});

test('a read that started before a write stays invalidated', async () => {
  const queryClient = new QueryClient({ defaultOptions: { queries: { gcTime: Infinity } } });
  const read = queryClient.fetchQuery({ queryKey: ['rows'], queryFn: async () => 'old rows' });

  await Promise.all([invalidateAfterWrite(queryClient, ['rows']), read]);

  expect(queryClient.getQueryState(['rows'])).toMatchObject({ data: 'old rows', isInvalidated: true });
});

test('a token that is validated after its profile was deleted is not stored', async () => {
  const { runtime, device } = await createRuntime();
  const profile = runtime.stores.profiles.getState().records[0]!;
  const replacement = replaceToken(runtime, profile, DEMO_TOKENS.client);

  await deleteProfile(runtime, profile);

  await expect(replacement).rejects.toMatchObject({ failure: { kind: 'cancelled' } });
  expect(device.getState().tokensByRef).toEqual({});
});

test('a renewal does not switch back to the profile that the expiry locked', async () => {
  const app = await renderApp({ accounts: ['work', 'client'] });
  await pressButtons('Profile: Work', 'Client');
  await screen.findByText('harbor-shop');
  await app.setTier('free');
  await screen.findByText('storefront');

  await app.setTier('pro');

  expect(screen.getByRole('button', { name: 'Profile: Work' })).toBeVisible();
});

test.each([
  ['setting', 'none', 'passcode', 'Rowhelm is locked'],
  ['removing', 'passcode', 'none', 'Projects'],
] as const)('%s the passcode in the background applies on return', async (_, oldMethod, newMethod, heading) => {
  const app = await renderApp({ device: { authenticationMethod: oldMethod } });
  await app.setDeviceState({ lifecycleState: 'background' });
  await app.setDeviceState({ authenticationMethod: newMethod, authenticationResult: 'cancelled' });

  await resumeAfterOneHour(app);

  expect(await findHeading(heading)).toBeVisible();
});
