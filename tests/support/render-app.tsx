import { randomUUID } from 'node:crypto';

import { act, cleanup, render, screen } from '@testing-library/react-native';
import { router, type Href } from 'expo-router';

import type { Tier } from '@/domain/tier';
import { createDevEnvironment, type DevEnvironment } from '@dev/dev-environment';
import { RestartableRoot } from '@dev/restartable-root';
import { createEntitlement } from '@dev/services/fake-billing';
import { createFakeDevice, type FakeDeviceState } from '@dev/services/fake-device';
import { createMemoryKeyValueStore } from '@dev/services/memory-key-value-store';

import { encodeRecords, type AppOptions } from './app-options';
import { platform, platformUrl } from './platform';

type RenderOptions = AppOptions & {
  /** Opened like a deep link once Projects is visible. */
  href?: Href;
  /** Raw storage entries, written after the profiles. */
  storedEntries?: Record<string, string>;
};

let currentEnvironment: DevEnvironment | undefined;

// Importing this module resets the fake platform before each test, so faults can be added before `renderApp`.
beforeEach(() => platform.resetPlatform());

afterEach(async () => {
  // Requests that the app has not sent yet must not reach the next test.
  await act(() => currentEnvironment?.device.setState({ isOnline: false }));
  await cleanup();
  currentEnvironment?.clock.stopTimers();
  // The socket of a hanging request would keep the worker alive.
  await platform.clearFaults({ discardsHangingRequests: true });
});

/** Renders the real `Root` with fake services, against this worker's fake platform. */
export async function renderApp({ tier = 'business', accounts = ['work'], href, ...options }: RenderOptions = {}) {
  const keyValueStore = createMemoryKeyValueStore();
  const device = createFakeDevice({ storeEntitlement: createEntitlement(tier), ...options.device });
  const environment = createDevEnvironment({ device, platformUrl, keyValueStore, createId: randomUUID });
  currentEnvironment = environment;
  await environment.seedProfiles(accounts);
  for (const [key, text] of Object.entries({ ...encodeRecords(options.storedRecords), ...options.storedEntries })) {
    keyValueStore.entries.set(key, text);
  }

  await render(<RestartableRoot environment={environment} services={environment.services} />);
  await waitForFirstScreen();
  if (href !== undefined) {
    await openLink(href);
  }

  return {
    device,
    clock: environment.clock,
    keyValueStore,
    setDeviceState: (state: Partial<FakeDeviceState>) => act(() => device.setState(state)),
    setTier: (newTier: Tier) => act(() => environment.setTier(newTier)),
    advanceTime: (durationMs: number) => act(() => environment.clock.advanceTime(durationMs)),
    simulateBackground: (durationMs: number) => act(() => environment.simulateBackground(durationMs)),
    async restartApp() {
      await act(() => environment.restartApp());
      await waitForFirstScreen();
    },
  };
}

export type RenderedApp = Awaited<ReturnType<typeof renderApp>>;

export function openLink(href: Href) {
  return act(() => router.navigate(href));
}

function waitForFirstScreen() {
  const staysLocked = currentEnvironment?.device.getState().authenticationResult !== 'success';
  const name = staysLocked ? /^(Projects|Rowhelm is locked)$/ : /^(Projects$|Your databases)/;
  return screen.findByRole('heading', { name });
}
