import { Router } from 'express';
import { z } from 'zod';

import type { PlatformState } from '../platform-state';
import type { FakeObject } from './storage-data';
import { authorizeBuckets, findBucket } from './storage-request';

const MAX_OFFSET_PAGE_SIZE = 1500;
const MAX_CURSOR_PAGE_SIZE = 1000;

const offsetRequestSchema = z.object({
  prefix: z.string(),
  limit: z.int().min(1).default(100),
  offset: z.int().min(0).default(0),
  search: z.string().default(''),
});

const cursorRequestSchema = z.object({
  prefix: z.string().default(''),
  limit: z.int().min(1).default(MAX_CURSOR_PAGE_SIZE),
  cursor: z.string().default(''),
  with_delimiter: z.boolean().default(false),
});

/** A key with its object, or a directory's prefix with null. */
type ListItem = [key: string, object: FakeObject | null];

export function serializeListItem([name, object]: ListItem): object {
  return {
    name,
    id: object?.id ?? null,
    created_at: object?.createdAt ?? null,
    updated_at: object?.updatedAt ?? null,
    last_accessed_at: object?.createdAt ?? null,
    metadata: object && {
      size: object.content.length,
      contentLength: object.content.length,
      mimetype: object.mimeType,
      eTag: `"${object.id}"`,
      cacheControl: 'max-age=3600',
      lastModified: object.updatedAt,
      httpStatusCode: 200,
    },
  };
}

/** Replaces all keys that have a slash at or after `startIndex` with one item per directory. */
function groupByDirectory(items: ListItem[], startIndex: number): ListItem[] {
  const groupedItems = items.map(([key, object]): ListItem => {
    const slashIndex = key.indexOf('/', startIndex);
    return slashIndex === -1 ? [key, object] : [key.slice(0, slashIndex + 1), null];
  });
  return [...new Map(groupedItems)];
}

/** Both versions sort by name only. */
export function createListRoutes(state: PlatformState): Router {
  return Router({ mergeParams: true })
    .post('/object/list/:bucketId', (request, response) => {
      const { objects } = findBucket(authorizeBuckets(state, request), request.params.bucketId);
      const { limit, offset, search, ...body } = offsetRequestSchema.parse(request.body);
      const prefix = body.prefix === '' || body.prefix.endsWith('/') ? body.prefix : `${body.prefix}/`;
      // The function storage.search compares the prefix and the search text in lower case.
      const pattern = (prefix + search).toLowerCase();
      const matches = [...objects].filter(([key]) => key.toLowerCase().startsWith(pattern));
      const page = groupByDirectory(matches, pattern.length)
        .sort(([left], [right]) => (left.toLowerCase() < right.toLowerCase() ? -1 : 1))
        .slice(offset, offset + Math.min(limit, MAX_OFFSET_PAGE_SIZE));
      response.json(
        page.map(([key, object]) => serializeListItem([key.slice(prefix.length).replace(/\/$/, ''), object])),
      );
    })
    .post('/object/list-v2/:bucketId', (request, response) => {
      const { objects } = findBucket(authorizeBuckets(state, request), request.params.bucketId);
      const { prefix, limit, cursor, with_delimiter: hasDelimiter } = cursorRequestSchema.parse(request.body);
      const previousKey = Buffer.from(cursor, 'base64').toString();
      const matches = [...objects].filter(([key]) => key.startsWith(prefix));
      const items = (hasDelimiter ? groupByDirectory(matches, prefix.length) : matches)
        .filter(([key]) => key > previousKey)
        .sort(([left], [right]) => (left < right ? -1 : 1));
      const page = items.slice(0, Math.min(limit, MAX_CURSOR_PAGE_SIZE));
      const hasNext = items.length > page.length;
      response.json({
        hasNext,
        nextCursor: hasNext ? Buffer.from(page.at(-1)?.[0] ?? '').toString('base64') : undefined,
        folders: page.filter(([, object]) => object === null).map(serializeListItem),
        objects: page.filter(([, object]) => object !== null).map(serializeListItem),
      });
    });
}
