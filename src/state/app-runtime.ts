import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { Services } from '@/services';

import { createProfileConnections, type ProfileConnections } from './profile-connections';
import { createSessionStore, type Session, type SessionStore } from './session';
import { createRecordStorage, type RecordStorage } from './persistence/record-storage';
import { createStores, type Stores } from './stores';

/** The state of one launch of the app. */
export type AppRuntime = {
  services: Services;
  storage: RecordStorage;
  stores: Stores;
  session: SessionStore;
  connections: ProfileConnections;
};

export function createAppRuntime(services: Services): AppRuntime {
  const storage = createRecordStorage(services);
  const stores = createStores(storage);
  const session = createSessionStore();
  return { services, storage, stores, session, connections: createProfileConnections(services, stores, session) };
}

export const AppRuntimeContext = createContext<AppRuntime | null>(null);

export function useAppRuntime(): AppRuntime {
  const runtime = use(AppRuntimeContext);
  if (runtime === null) {
    throw new Error('useAppRuntime requires an AppRuntimeContext provider');
  }
  return runtime;
}

export function useSession<Selection>(selector: (session: Session) => Selection): Selection {
  return useStore(useAppRuntime().session, selector);
}
