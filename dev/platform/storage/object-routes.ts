import { randomUUID } from 'node:crypto';

import { Router, type Request, type Response } from 'express';
import { z } from 'zod';

import type { PlatformState } from '../platform-state';
import { serializeListItem } from './list-routes';
import { checkDestinationKey, createStorageError, findObject } from './storage-data';
import { authorizeBuckets, findBucket, findTarget, getHostBuckets, type ObjectTarget } from './storage-request';
import { storeUpload } from './store-upload';

const UPLOAD_URL_LIFETIME_SECONDS = 7200;

const moveSchema = z.object({ bucketId: z.string(), sourceKey: z.string(), destinationKey: z.string() });
const deletionSchema = z.object({ prefixes: z.array(z.string()).min(1).max(1000) });

type Signature = ObjectTarget & { scope: 'download' | 'upload'; isUpsert?: boolean };

function sendObject(response: Response, { bucket, key }: ObjectTarget): void {
  const { content, mimeType } = findObject(bucket, key);
  response.setHeader('content-type', mimeType).setHeader('content-security-policy', 'sandbox').send(content);
}

export function createObjectRoutes(state: PlatformState): Router {
  const signaturesByToken = new Map<string, Signature & { expiryTimeMs: number }>();
  state.resetHandlers.push(() => signaturesByToken.clear());

  const authorizeTarget = (request: Request): ObjectTarget => findTarget(authorizeBuckets(state, request), request);

  /** Like the provider, it percent-encodes only the question marks of the key. */
  function signPath(signature: Signature, lifetimeSeconds: number): { path: string; token: string } {
    const token = randomUUID();
    signaturesByToken.set(token, { ...signature, expiryTimeMs: Date.now() + lifetimeSeconds * 1000 });
    return { path: `${`${signature.bucket.id}/${signature.key}`.replaceAll('?', '%3F')}?token=${token}`, token };
  }

  function verifySignature(request: Request, scope: Signature['scope']): Signature {
    const { bucket, key } = findTarget(getHostBuckets(state, request), request);
    const signature = signaturesByToken.get(String(request.query.token));
    const isMatch = signature?.scope === scope && signature.bucket === bucket && signature.key === key;
    if (!isMatch || signature.expiryTimeMs < Date.now()) {
      throw createStorageError('InvalidJWT');
    }
    return signature;
  }

  return Router({ mergeParams: true })
    .get('/object/info{/authenticated}/:bucketId/*key', (request, response) => {
      const { bucket, key } = authorizeTarget(request);
      const object = findObject(bucket, key);
      response.json({
        id: object.id,
        name: key,
        version: object.id,
        bucket_id: bucket.id,
        size: object.content.length,
        content_type: object.mimeType,
        cache_control: 'max-age=3600',
        etag: `"${object.id}"`,
        metadata: {},
        last_modified: object.updatedAt,
        created_at: object.createdAt,
      });
    })
    .get('/object/public/:bucketId/*key', (request, response) => {
      const target = findTarget(getHostBuckets(state, request), request);
      if (!target.bucket.isPublic) {
        throw createStorageError('NoSuchBucket');
      }
      sendObject(response, target);
    })
    .get('/object/sign/:bucketId/*key', (request, response) => {
      sendObject(response, verifySignature(request, 'download'));
    })
    .get('/object{/authenticated}/:bucketId/*key', (request, response) => {
      sendObject(response, authorizeTarget(request));
    })
    .post('/object/sign/:bucketId/*key', (request, response) => {
      const target = authorizeTarget(request);
      const { expiresIn } = z.object({ expiresIn: z.int().min(1) }).parse(request.body);
      findObject(target.bucket, target.key);
      response.json({ signedURL: `/object/sign/${signPath({ ...target, scope: 'download' }, expiresIn).path}` });
    })
    .post('/object/upload/sign/:bucketId/*key', (request, response) => {
      const target = authorizeTarget(request);
      const isUpsert = request.get('x-upsert') === 'true';
      checkDestinationKey(target.bucket, target.key, isUpsert);
      const { path, token } = signPath({ ...target, scope: 'upload', isUpsert }, UPLOAD_URL_LIFETIME_SECONDS);
      response.json({ url: `/object/upload/sign/${path}`, token });
    })
    .put('/object/upload/sign/:bucketId/*key', async (request, response) => {
      const signature = verifySignature(request, 'upload');
      response.json(await storeUpload(request, signature, signature.isUpsert === true));
    })
    .post('/object/move', (request, response) => {
      const buckets = authorizeBuckets(state, request);
      const { bucketId, sourceKey, destinationKey } = moveSchema.parse(request.body);
      const bucket = findBucket(buckets, bucketId);
      const object = findObject(bucket, sourceKey);
      checkDestinationKey(bucket, destinationKey, destinationKey === sourceKey);
      bucket.objects.delete(sourceKey);
      bucket.objects.set(destinationKey, object);
      response.json({ message: 'Successfully moved', Id: object.id, Key: destinationKey });
    })
    .post('/object/:bucketId/*key', async (request, response) => {
      response.json(await storeUpload(request, authorizeTarget(request), request.get('x-upsert') === 'true'));
    })
    .delete('/object/:bucketId', (request, response) => {
      const { objects } = findBucket(authorizeBuckets(state, request), request.params.bucketId);
      const keys = new Set(deletionSchema.parse(request.body).prefixes);
      const deletedItems = [...objects].filter(([key]) => keys.has(key));
      keys.forEach((key) => objects.delete(key));
      response.json(deletedItems.map(serializeListItem));
    });
}
