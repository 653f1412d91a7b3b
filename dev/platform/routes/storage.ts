import { Router, type Request } from 'express';
import { z } from 'zod';

import { authorizeProject, findProject } from '../authorization';
import type { PlatformState } from '../platform-state';
import { createBucketRoutes } from '../storage/bucket-routes';
import { createListRoutes } from '../storage/list-routes';
import { createObjectRoutes } from '../storage/object-routes';
import { createFakeObject, serializeBucket } from '../storage/storage-data';
import { findBucket, getProjectBuckets } from '../storage/storage-request';

const OBJECT_PATH_PATTERN = /^\/project-hosts\/\w+\/storage\/v1\/object\/(.*)/;
const JSON_ROUTE_PATTERN = /^(move$|(list|list-v2|sign|upload\/sign)\/)/;

/** Returns true if the body of `request` is an object's content, which must not be parsed as JSON. */
export function isObjectUpload({ method, path }: Request): boolean {
  const route = OBJECT_PATH_PATTERN.exec(path)?.[1];
  return route !== undefined && (method === 'PUT' || (method === 'POST' && !JSON_ROUTE_PATTERN.test(route)));
}

export function createStorageRoutes(state: PlatformState): Router {
  return Router()
    .use(
      '/project-hosts/:ref/storage/v1',
      createBucketRoutes(state),
      createListRoutes(state),
      createObjectRoutes(state),
    )
    .get('/v1/projects/:ref/storage/buckets', (request, response) => {
      const buckets = getProjectBuckets(authorizeProject(state, request, 'storage_read'));
      response.json([...buckets.values()].map(serializeBucket));
    })
    .post('/control/projects/:ref/buckets/:bucketId/objects/add', (request, response) => {
      const { objects } = findBucket(getProjectBuckets(findProject(state, request)), request.params.bucketId);
      for (const [key, text] of Object.entries(z.record(z.string(), z.string()).parse(request.body))) {
        objects.set(key, createFakeObject(text, 'text/plain'));
      }
      response.end();
    })
    .post('/control/projects/:ref/buckets/:bucketId/objects/list', (request, response) => {
      const { objects } = findBucket(getProjectBuckets(findProject(state, request)), request.params.bucketId);
      response.json(Object.fromEntries([...objects].map(([key, { content }]) => [key, content.toString()])));
    });
}
