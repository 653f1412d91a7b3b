import { router } from 'expo-router';
import { useStore } from 'zustand';

import {
  checkAccess,
  type Access,
  type AccessContext,
  type AccessTarget,
  type Action,
  type TierRestriction,
} from '@/domain/access';
import { getLocalDate, getRemainingRunCount } from '@/domain/quota';

import { useAppRuntime, useSession, type AppRuntime } from './app-runtime';
import { useEntitlement } from './entitlement';
import type { ProfileConnection } from './profile-connections';
import { getCachedProjects, useProjects } from './projects';
import { useRemainingRunCount } from './quota';

/** Returns the inputs of `checkAccess` at this moment, for code outside React. */
export function getAccessContext(runtime: AppRuntime, connection: ProfileConnection): AccessContext {
  const { services, stores, session } = runtime;
  const { tier } = stores.entitlement.getState();
  const { isOnline, lockedProjectRef } = session.getState();
  return {
    tier,
    isOnline,
    lockedProjectRef,
    profiles: stores.profiles.getState().records,
    projects: getCachedProjects(runtime, connection),
    remainingRunCount: getRemainingRunCount(tier, stores.quota.getState(), getLocalDate(services.clock.getTime())),
  };
}

/** Returns `checkAccess` bound to the current state. The caller re-renders when that state changes. */
export function useCheckAccess(): (action: Action, target?: AccessTarget) => Access {
  const context: AccessContext = {
    tier: useEntitlement().tier,
    isOnline: useSession((session) => session.isOnline),
    lockedProjectRef: useSession((session) => session.lockedProjectRef),
    profiles: useStore(useAppRuntime().stores.profiles).records,
    projects: useProjects().data ?? [],
    remainingRunCount: useRemainingRunCount(),
  };
  return (action, target) => checkAccess(context, action, target);
}

export function useAccess(action: Action, target?: AccessTarget): Access {
  return useCheckAccess()(action, target);
}

export function openPaywall(restriction?: TierRestriction): void {
  router.push({ pathname: '/paywall', params: restriction === undefined ? {} : { restriction } });
}

/** Calls `performAction` if `access` allows it, and opens the Paywall if the tier denies it. */
export function runIfAllowed(access: Access, performAction: () => void): void {
  if (access.isAllowed) {
    performAction();
  } else if (access.reason === 'tier') {
    openPaywall(access.restriction);
  }
}
