import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Tier } from '@/domain/tier';
import type { Services } from '@/services';
import { createAppRuntime } from '@/state/app-runtime';

import { DEMO_TOKENS, type DemoAccountName } from './demo-accounts';
import { createPlatformControl, type PlatformControl } from './platform/control-client';
import { createFakeServices, type FakeServiceOptions } from './services/create-fake-services';
import { createEntitlement } from './services/fake-billing';
import { createFakeClock, type FakeClock } from './services/fake-clock';
import type { FakeDevice } from './services/fake-device';
import { setQueryClock } from './services/query-timers';

const PROFILE_LABELS: Record<DemoAccountName, string> = {
  work: 'Work',
  client: 'Client',
  empty: 'Empty',
  scoped: 'Scoped',
};

/** The fake services with the operations that the dev controls and the tests perform on them. */
export type DevEnvironment = {
  services: Services;
  device: FakeDevice;
  clock: FakeClock;
  platform: PlatformControl;
  /** `Root` is keyed by this count, so incrementing it restarts the app. */
  launchCount: StoreApi<number>;
  restartApp(): void;
  /** Grants `tier` in the store; `free` expires the subscription. */
  setTier(tier: Tier): void;
  simulateBackground(durationMs: number): void;
  /** Stores one profile per account, with the account name as its id. The first is active at the next launch. */
  seedProfiles(accountNames: readonly DemoAccountName[]): Promise<void>;
};

export function createDevEnvironment(options: Omit<FakeServiceOptions, 'clock'>): DevEnvironment {
  const { device, platformUrl } = options;
  const clock = createFakeClock();
  setQueryClock(clock);
  const services = createFakeServices({ ...options, clock });
  const launchCount = createStore<number>(() => 1);

  return {
    services,
    device,
    clock,
    platform: createPlatformControl(platformUrl),
    launchCount,
    restartApp: () => launchCount.setState((count) => count + 1),
    setTier: (tier) => device.setState({ storeEntitlement: createEntitlement(tier) }),
    simulateBackground(durationMs) {
      device.setState({ lifecycleState: 'background' });
      clock.advanceTime(durationMs);
      device.setState({ lifecycleState: 'active' });
    },
    async seedProfiles(accountNames) {
      const { stores } = createAppRuntime(services);
      for (const [index, id] of accountNames.entries()) {
        const tokenRef = `token.${id}`;
        const createdAt = new Date(Date.UTC(2026, 10, 1 + index, 12)).toISOString();
        const lastUsedAt = new Date(Date.UTC(2020, 0, 20 - index)).toISOString();
        await services.tokenStore.setToken(tokenRef, DEMO_TOKENS[id]);
        await stores.profiles.saveRecord({ id, label: PROFILE_LABELS[id], tokenRef, createdAt, lastUsedAt });
        await stores.entitlement.saveValue(device.getState().storeEntitlement);
      }
    },
  };
}
