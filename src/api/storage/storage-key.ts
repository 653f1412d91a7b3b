import { z } from 'zod';

import { AppError, getFailure } from '@/domain/failure';

import { encodePath, type HttpClient } from '../http-client';

const REVEAL_PERMISSION = 'api_gateway_keys_secret_read';

const apiKeysSchema = z.array(
  z.object({
    name: z.string(),
    type: z.string().nullish(),
    api_key: z.string().nullish(),
    secret_jwt_template: z.object({ role: z.unknown().optional() }).nullish(),
  }),
);

export type StorageKey = { value: string; isLegacy: boolean };

/** Holds each project's service key in memory only. Concurrent callers share one request. */
export type StorageKeyCache = {
  getKey(projectRef: string): Promise<StorageKey>;
  deleteKey(projectRef: string): void;
  clearKeys(): void;
};

export function createStorageKeyCache(managementClient: HttpClient): StorageKeyCache {
  const keysByProjectRef = new Map<string, Promise<StorageKey>>();
  return {
    async getKey(projectRef) {
      const key = keysByProjectRef.get(projectRef) ?? fetchStorageKey(managementClient, projectRef);
      keysByProjectRef.set(projectRef, key);
      try {
        return await key;
      } catch (error) {
        keysByProjectRef.delete(projectRef);
        throw error;
      }
    },
    deleteKey: (projectRef) => void keysByProjectRef.delete(projectRef),
    clearKeys: () => keysByProjectRef.clear(),
  };
}

async function fetchStorageKey(client: HttpClient, projectRef: string): Promise<StorageKey> {
  const keys = await client
    .sendRequest({
      method: 'GET',
      path: encodePath`/v1/projects/${projectRef}/api-keys`,
      queryParameters: { reveal: true },
      headers: { 'Cache-Control': 'no-store' },
      isRead: true,
      responseSchema: apiKeysSchema,
    })
    .catch(rethrowWithRevealPermission);
  // The platform lists no keys while a project is paused.
  if (keys.length === 0) {
    throw new AppError({ kind: 'projectPaused' });
  }

  const secretKey = keys.find((key) => key.type === 'secret' && key.secret_jwt_template?.role === 'service_role');
  if (secretKey?.api_key) {
    return { value: secretKey.api_key, isLegacy: false };
  }
  const legacyKey = keys.find((key) => key.name === 'service_role' && (key.type ?? 'legacy') === 'legacy');
  if (legacyKey?.api_key) {
    return { value: legacyKey.api_key, isLegacy: true };
  }
  throw new AppError({ kind: 'storage', reason: 'apiKeyMissing' });
}

// A 403 can name only the first permission that was checked, or none.
function rethrowWithRevealPermission(error: unknown): never {
  const failure = getFailure(error);
  if (failure.kind !== 'forbidden') {
    throw error;
  }
  const missingPermissions = [...new Set([...failure.missingPermissions, REVEAL_PERMISSION])];
  throw new AppError({ ...failure, missingPermissions });
}
