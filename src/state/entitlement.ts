import { useStore } from 'zustand';

import type { Entitlement } from '@/domain/tier';

import { useAppRuntime, type AppRuntime } from './app-runtime';

export function useEntitlement(): Entitlement {
  return useStore(useAppRuntime().stores.entitlement);
}

/** Stores the store's current entitlement. If the store is unreachable, the stored entitlement stays. */
export async function refreshEntitlement({ services, stores }: AppRuntime): Promise<void> {
  const entitlement = await services.billing.getEntitlement().catch(() => null);
  if (entitlement !== null) {
    await stores.entitlement.saveValue(entitlement);
  }
}
