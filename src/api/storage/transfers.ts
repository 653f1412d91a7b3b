import { z } from 'zod';

import { AppError } from '@/domain/failure';
import { BYTES_PER_GB } from '@/domain/format';
import { parseResponse } from '@/domain/parse-response';
import { getBaseName, type ObjectLocation } from '@/domain/storage';
import type { DownloadOutcome, DownloadRequest, UploadRequest } from '@/services';

import { classifyHttpError } from '../classify-http-error';
import { classifyStorageError, parseJsonBody } from './classify-storage-error';
import { createSignedUrl, encodeObjectPath, signedPathTokenSchema } from './objects';
import { runWithStallTimeout } from './stall-timeout';
import type { StorageClient } from './storage-client';

// Both directions use signed URLs. iOS writes the headers of a background transfer to disk, so they must hold no API
// key, and signing reports a missing or existing object before any content is transferred.

const MAX_UPLOAD_BYTE_COUNT = 5 * BYTES_PER_GB;
const DOWNLOAD_URL_LIFETIME_SECONDS = 3600;
// The default of the provider's own clients.
const OBJECT_CACHE_CONTROL = 'max-age=3600';

type ObjectUpload = Pick<UploadRequest, 'file' | 'signal' | 'onProgress'> & { overwrites: boolean };
type ObjectDownload = Omit<DownloadRequest, 'url' | 'fileName'>;

export async function uploadObject(
  client: StorageClient,
  location: ObjectLocation,
  { overwrites, ...request }: ObjectUpload,
): Promise<void> {
  if (request.file.byteCount > MAX_UPLOAD_BYTE_COUNT) {
    throw new AppError({ kind: 'storage', reason: 'tooLarge' });
  }
  const path = `/object/upload/sign/${encodeObjectPath(location)}`;
  const { url: token } = await client.sendRequest({
    method: 'POST',
    path,
    headers: { 'x-upsert': String(overwrites) },
    body: {},
    // Signing stores nothing.
    isRead: true,
    responseSchema: z.object({ url: signedPathTokenSchema }),
    signal: request.signal,
  });

  await client.waitForClearance();
  const { status, headers, body } = await runWithStallTimeout(client.clock, request, (controls) =>
    client.fileTransfers.uploadFile({
      ...controls,
      file: request.file,
      url: `${client.baseUrl}${path}?token=${token}`,
      headers: { 'Content-Type': request.file.mimeType, 'Cache-Control': OBJECT_CACHE_CONTROL },
    }),
  );
  const response = { status, headers, data: parseJsonBody(body) };
  if (status < 200 || status >= 300) {
    throw new AppError(classifyStorageError(response) ?? classifyHttpError(response, client.clock.getTime()));
  }
  parseResponse(z.object({ Key: z.string() }), response.data);
}

export async function downloadObject(
  client: StorageClient,
  location: ObjectLocation,
  request: ObjectDownload,
): Promise<DownloadOutcome> {
  const url = await createSignedUrl(client, location, {
    lifetimeSeconds: DOWNLOAD_URL_LIFETIME_SECONDS,
    signal: request.signal,
  });
  return runWithStallTimeout(client.clock, request, (controls, cancelTimeout) =>
    client.fileTransfers.downloadFile({
      ...controls,
      url,
      fileName: getBaseName(location.key),
      mimeType: request.mimeType,
      waitUntilDialogAllowed() {
        cancelTimeout();
        return request.waitUntilDialogAllowed();
      },
    }),
  );
}
