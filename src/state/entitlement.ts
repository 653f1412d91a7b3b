import { useStore } from 'zustand';

import type { Entitlement } from '@/domain/tier';

import { useAppRuntime, type AppRuntime } from './app-runtime';

export function useEntitlement(): Entitlement {
  return useStore(useAppRuntime().stores.entitlement);
}

function incrementRevision({ session }: AppRuntime): number {
  const entitlementRevision = session.getState().entitlementRevision + 1;
  session.setState({ entitlementRevision });
  return entitlementRevision;
}

/** Stores the result of a purchase or a restore. A refresh that started earlier cannot replace it. */
export function saveEntitlement(runtime: AppRuntime, entitlement: Entitlement): Promise<void> {
  incrementRevision(runtime);
  return runtime.stores.entitlement.saveValue(entitlement);
}

/** Stores the store's current entitlement. If the store is unreachable, the stored entitlement stays. */
export async function refreshEntitlement(runtime: AppRuntime): Promise<void> {
  const { services, session, stores } = runtime;
  const revision = incrementRevision(runtime);
  const entitlement = await services.billing.getEntitlement().catch(() => null);
  if (entitlement !== null && session.getState().entitlementRevision === revision) {
    await stores.entitlement.saveValue(entitlement);
  }
}
