import type { Tier } from '@/domain/tier';
import type { DemoAccountName } from '@dev/demo-accounts';
import type { FakeDeviceState } from '@dev/services/fake-device';

/** The state of the phone before the app launches. */
export type AppOptions = {
  /** Defaults to `business`. */
  tier?: Tier;
  /** One profile each, with the account name as its id. Defaults to `['work']`; `[]` is a fresh install. */
  accounts?: DemoAccountName[];
  device?: Partial<FakeDeviceState>;
  /** Records by storage key, for example `{ quota: { date, used } }`. They are stored in format version 1. */
  storedRecords?: Record<string, unknown>;
};

export function encodeRecords(records: Record<string, unknown> = {}) {
  return Object.fromEntries(Object.entries(records).map(([key, data]) => [key, JSON.stringify({ version: 1, data })]));
}
