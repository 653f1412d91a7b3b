import { QueryClient } from '@tanstack/react-query';

import type { HttpClient } from '@/api/http-client';
import { createManagementClient } from '@/api/management-client';
import { createStorageKeyCache } from '@/api/storage/storage-key';
import { createStorageClient, type StorageClient } from '@/api/storage/storage-client';
import { AppError } from '@/domain/failure';
import type { Services } from '@/services';

import { waitForSession, type SessionStore } from './session';
import { getRunStore, stopRun } from './sql/run-store';
import { createStorageTaskQueue, type StorageTaskQueue } from './storage-tasks';
import type { Stores } from './stores';

const DEFAULT_STALE_TIME_MS = 30_000;

/** The API clients and the query cache of one profile. No other profile shares them. */
export type ProfileConnection = {
  profileId: string;
  /** The Management API client. */
  client: HttpClient;
  queryClient: QueryClient;
  storageTasks: StorageTaskQueue;
  getStorageClient(projectRef: string): StorageClient;
  /** Discards the API key that is held in memory for `projectRef`. Its next Storage request fetches one again. */
  evictStorageKey(projectRef: string): void;
  evictAllStorageKeys(): void;
};

export type ProfileConnections = {
  getConnection(profileId: string): ProfileConnection;
  listConnections(): ProfileConnection[];
  closeConnection(profileId: string): void;
};

/** Every request awaits this first: none starts while the app is locked, and none is queued while offline. */
export async function waitForRequestClearance(session: SessionStore, { isRead } = { isRead: true }): Promise<void> {
  // The unlock can come hours after the user confirmed a write, so only a read waits for it.
  if (!isRead && session.getState().isLocked) {
    throw new AppError({ kind: 'appLocked' });
  }
  await waitForSession(session, ({ isLocked }) => !isLocked);
  if (!session.getState().isOnline) {
    throw new AppError({ kind: 'offline' });
  }
}

export function createProfileConnections(
  services: Services,
  stores: Stores,
  session: SessionStore,
): ProfileConnections {
  const connections = new Map<string, ProfileConnection>();

  async function getToken(profileId: string, request: { isRead: boolean }): Promise<string> {
    await waitForRequestClearance(session, request);
    const profile = stores.profiles.getState().records.find(({ id }) => id === profileId);
    const token = profile === undefined ? null : await services.tokenStore.getToken(profile.tokenRef);
    if (token === null) {
      throw new AppError({ kind: 'unauthorized' });
    }
    return token;
  }

  function createConnection(profileId: string): ProfileConnection {
    const client = createManagementClient({
      baseUrl: services.platformUrls.managementApiUrl,
      clock: services.clock,
      getToken: (request) => getToken(profileId, request),
    });
    // The HTTP client owns retries. The default networkMode would hold an offline mutation and send it on reconnect.
    const queryClient = new QueryClient({
      defaultOptions: {
        queries: { retry: false, networkMode: 'always', staleTime: DEFAULT_STALE_TIME_MS, refetchOnWindowFocus: false },
        mutations: { retry: false, networkMode: 'always', gcTime: 0 },
      },
    });
    const keyCache = createStorageKeyCache(client);
    const storageClients = new Map<string, StorageClient>();

    function getStorageClient(projectRef: string): StorageClient {
      const storageClient =
        storageClients.get(projectRef) ??
        createStorageClient({
          projectRef,
          services,
          keyCache,
          waitForClearance: (request) => waitForRequestClearance(session, request),
        });
      storageClients.set(projectRef, storageClient);
      return storageClient;
    }

    return {
      profileId,
      client,
      queryClient,
      storageTasks: createStorageTaskQueue(),
      getStorageClient,
      evictStorageKey: keyCache.deleteKey,
      evictAllStorageKeys: keyCache.clearKeys,
    };
  }

  return {
    getConnection(profileId) {
      const connection = connections.get(profileId) ?? createConnection(profileId);
      connections.set(profileId, connection);
      return connection;
    },
    listConnections: () => [...connections.values()],
    closeConnection(profileId) {
      const connection = connections.get(profileId);
      if (connection === undefined) {
        return;
      }
      stopRun(getRunStore(connection));
      connection.storageTasks.cancelAllTasks();
      connection.evictAllStorageKeys();
      connection.queryClient.clear();
      connections.delete(profileId);
    },
  };
}
