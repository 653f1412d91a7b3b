/** Directories exist only as key prefixes. Supabase Studio keeps an empty one with an object of this name. */
export const PLACEHOLDER_NAME = '.emptyFolderPlaceholder';

export const DEFAULT_MIME_TYPE = 'application/octet-stream';
export const MAX_DELETION_OBJECT_COUNT = 20_000;

export type Bucket = { id: string; name: string; isPublic: boolean };

export type ObjectLocation = { bucketId: string; key: string };

/** `prefix` is empty for the root of the bucket, and otherwise ends in a slash. */
export type DirectoryLocation = { bucketId: string; prefix: string };

/** A field is null if the platform did not record it. */
export type StorageObject = {
  kind: 'object';
  key: string;
  byteCount: number | null;
  mimeType: string | null;
  createdTimeMs: number | null;
  updatedTimeMs: number | null;
};

/** The `key` of a directory is its prefix. */
export type StorageEntry = StorageObject | { kind: 'directory'; key: string };

/** Returns the last segment of an object key or a directory prefix. */
export function getBaseName(key: string): string {
  const path = key.replace(/\/$/, '');
  return path.slice(path.lastIndexOf('/') + 1);
}

/** Returns the prefix of the directory that contains an object key or a directory prefix. */
export function getParentPrefix(key: string): string {
  return key.slice(0, key.replace(/\/$/, '').lastIndexOf('/') + 1);
}

/** Returns the name to show for `key`. A key such as `a//b` has a directory whose name is empty. */
export function getDisplayName(key: string): string {
  return getBaseName(key) || '(no name)';
}

/** Returns every prefix from the root to `prefix`, for example `['', 'a/', 'a/b/']`. */
export function listPrefixChain(prefix: string): string[] {
  return prefix === '' ? [''] : [...listPrefixChain(getParentPrefix(prefix)), prefix];
}

/** Returns true if the object only marks a directory. S3 clients use a key with a trailing slash for that. */
export function isPlaceholderKey(key: string): boolean {
  return key.endsWith('/') || getBaseName(key) === PLACEHOLDER_NAME;
}

/** URL parsers resolve dot segments and proxies merge slashes, so a URL with such a segment names another object. */
export function isAddressablePath(path: string): boolean {
  return path.split('/').every((segment) => !['', '.', '..'].includes(segment));
}
