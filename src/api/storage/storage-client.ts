import { hasStorageFailureReason } from '@/domain/failure';
import type { Clock, FileTransfers, Services } from '@/services';

import { createHttpClient, type HttpClient, type HttpRequest } from '../http-client';
import { classifyStorageError } from './classify-storage-error';
import type { StorageKey, StorageKeyCache } from './storage-key';

/** The Storage API of one project. */
export type StorageClient = HttpClient & {
  baseUrl: string;
  clock: Clock;
  fileTransfers: FileTransfers;
  /** `sendRequest` awaits it. So must every request to a signed URL. */
  waitForClearance: (request?: { isRead: boolean }) => Promise<void>;
};

type StorageClientOptions = Pick<StorageClient, 'waitForClearance'> & {
  projectRef: string;
  services: Pick<Services, 'clock' | 'fileTransfers' | 'platformUrls' | 'userAgent'>;
  keyCache: StorageKeyCache;
};

export function createStorageClient({
  projectRef,
  services,
  keyCache,
  waitForClearance,
}: StorageClientOptions): StorageClient {
  const { clock, fileTransfers, userAgent } = services;
  const baseUrl = services.platformUrls.getStorageApiUrl(projectRef);

  async function getHeaders(request: HttpRequest<unknown>): Promise<Record<string, string>> {
    const key = await keyCache.getKey(projectRef);
    await waitForClearance(request);
    return {
      apikey: key.value,
      ...(key.isLegacy && { Authorization: `Bearer ${key.value}` }),
      ...(userAgent !== null && { 'User-Agent': userAgent }),
    };
  }

  const httpClient = createHttpClient({ baseUrl, clock, getHeaders, classifyApiError: classifyStorageError });

  async function refreshKey(rejectedKey: StorageKey): Promise<StorageKey> {
    // A concurrent request may have refreshed it already.
    if ((await keyCache.getKey(projectRef)) === rejectedKey) {
      keyCache.deleteKey(projectRef);
    }
    return keyCache.getKey(projectRef);
  }

  async function sendRequest<Output>(request: HttpRequest<Output>): Promise<Output> {
    const usedKey = await keyCache.getKey(projectRef);
    try {
      return await httpClient.sendRequest(request);
    } catch (error) {
      if (!hasStorageFailureReason(error, 'apiKeyRejected') || (await refreshKey(usedKey)).value === usedKey.value) {
        throw error;
      }
      // The key was rotated. A request with a rejected key was not executed, so a write can be repeated too.
      return httpClient.sendRequest(request);
    }
  }

  return { sendRequest, baseUrl, clock, fileTransfers, waitForClearance };
}
