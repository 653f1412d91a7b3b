import { z } from 'zod';

import { AppError, hasStorageFailureReason } from '@/domain/failure';
import { MAX_DELETION_OBJECT_COUNT, type DirectoryLocation, type StorageEntry } from '@/domain/storage';

import { encodePath } from '../http-client';
import { timeSchema } from './objects';
import type { StorageClient } from './storage-client';

const PAGE_SIZE = 100;
const MAX_PAGE_SIZE = 1000;

/** Version 2 of the list endpoint continues from a cursor, and version 1 from an offset. */
export type PagePosition = { cursor?: string; offset?: number };

/** `entries` includes placeholder objects. `nextPosition` is null on the last page. */
export type EntryPage = { entries: StorageEntry[]; nextPosition: PagePosition | null };

type PageRequest = DirectoryLocation & {
  position: PagePosition;
  pageSize?: number;
  /** Matches the start of a name, ignoring case. */
  searchText?: string;
  /** Lists the objects of all subdirectories in their place. Version 1 ignores it. */
  isRecursive?: boolean;
  signal?: AbortSignal;
};

const listItemSchema = z.object({
  name: z.string(),
  id: z.string().nullish(),
  created_at: timeSchema,
  updated_at: timeSchema,
  metadata: z.object({ size: z.number().nullish(), mimetype: z.string().nullish() }).nullish(),
});

const cursorPageSchema = z
  .object({
    folders: z.array(listItemSchema),
    objects: z.array(listItemSchema),
    hasNext: z.boolean(),
    nextCursor: z.string().optional(),
  })
  .refine((page) => !page.hasNext || page.nextCursor !== undefined);

function createEntry(item: z.output<typeof listItemSchema>, key: string): StorageEntry {
  if (!item.id) {
    return { kind: 'directory', key };
  }
  return {
    kind: 'object',
    key,
    byteCount: item.metadata?.size ?? null,
    mimeType: item.metadata?.mimetype ?? null,
    createdTimeMs: item.created_at,
    updatedTimeMs: item.updated_at,
  };
}

async function listByCursor(client: StorageClient, request: PageRequest): Promise<EntryPage> {
  const { bucketId, prefix, position, pageSize = PAGE_SIZE, isRecursive = false, signal } = request;
  const page = await client.sendRequest({
    method: 'POST',
    path: encodePath`/object/list-v2/${bucketId}`,
    body: { prefix, limit: pageSize, cursor: position.cursor, with_delimiter: !isRecursive },
    isRead: true,
    responseSchema: cursorPageSchema,
    signal,
  });
  // Whatever pattern matching the server applies, a key outside the prefix must never reach a deletion.
  const items = [...page.folders, ...page.objects].filter(({ name }) => name.startsWith(prefix));
  return {
    entries: items.map((item) => createEntry(item, item.name)),
    nextPosition: page.hasNext ? { cursor: page.nextCursor } : null,
  };
}

async function listByOffset(client: StorageClient, request: PageRequest): Promise<EntryPage> {
  const { bucketId, prefix, position, pageSize = PAGE_SIZE, searchText, signal } = request;
  const offset = position.offset ?? 0;
  const items = await client.sendRequest({
    method: 'POST',
    path: encodePath`/object/list/${bucketId}`,
    body: { prefix, limit: pageSize, offset, search: searchText, sortBy: { column: 'name', order: 'asc' } },
    isRead: true,
    responseSchema: z.array(listItemSchema),
    signal,
  });
  return {
    entries: items.map((item) => createEntry(item, item.id ? prefix + item.name : `${prefix}${item.name}/`)),
    nextPosition: items.length === pageSize ? { offset: offset + pageSize } : null,
  };
}

/** Prefers version 2, because version 1 ignores the case of `prefix`. Only version 1 can search. */
export async function listEntryPage(client: StorageClient, request: PageRequest): Promise<EntryPage> {
  if (request.searchText || request.position.offset !== undefined) {
    return listByOffset(client, request);
  }
  try {
    return await listByCursor(client, request);
  } catch (error) {
    if (hasStorageFailureReason(error, 'featureNotEnabled')) {
      return listByOffset(client, request);
    }
    throw error;
  }
}

/** Resolves the key of every object in `entries` or below one of its directories, including placeholders. */
export async function listKeysRecursively(
  client: StorageClient,
  bucketId: string,
  entries: readonly Pick<StorageEntry, 'kind' | 'key'>[],
  signal?: AbortSignal,
): Promise<string[]> {
  const keys = new Set<string>();

  async function addEntries(newEntries: typeof entries): Promise<void> {
    for (const { kind, key } of newEntries) {
      if (kind === 'directory') {
        await addDirectory(key);
      } else {
        keys.add(key);
      }
    }
    if (keys.size > MAX_DELETION_OBJECT_COUNT) {
      throw new AppError({ kind: 'storage', reason: 'tooManyObjects' });
    }
  }

  async function addDirectory(prefix: string, position: PagePosition = {}): Promise<void> {
    const request = { bucketId, prefix, position, pageSize: MAX_PAGE_SIZE, isRecursive: true, signal };
    const page = await listEntryPage(client, request);
    await addEntries(page.entries);
    if (page.nextPosition !== null) {
      await addDirectory(prefix, page.nextPosition);
    }
  }

  await addEntries(entries);
  return [...keys];
}
