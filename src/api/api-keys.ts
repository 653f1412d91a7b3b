import { lightFormat } from 'date-fns/lightFormat';
import { z } from 'zod';

import { getFailure } from '@/domain/failure';

import { encodePath, type HttpClient } from './http-client';

const MAX_NAME_LENGTH = 64;
const VISIBLE_PREFIX_PATTERN = /^sb_[a-z]+_.{0,4}/;

export type ApiKeyType = 'publishable' | 'secret';

/** A key without its value. */
export type ApiKey = {
  id: string;
  name: string;
  /** An `ApiKeyType`, or a type that the platform added later. */
  type: string;
  maskedPrefix: string | null;
  jwtTemplate: Record<string, unknown> | null;
};

export type ApiKeyList = { keys: ApiKey[]; legacyStatus: 'enabled' | 'disabled' | 'absent' };

// `api_key` is not in this schema: the platform returns the legacy service_role key unmasked.
const listedKeySchema = z.object({
  id: z.string().nullish(),
  name: z.string(),
  type: z.string().nullish(),
  prefix: z.string().nullish(),
  secret_jwt_template: z.record(z.string(), z.unknown()).nullish(),
});
const legacyStatusSchema = z.object({ enabled: z.boolean() });
const revealedKeySchema = z.object({ name: z.string(), api_key: z.string().regex(/^[\x21-\x7e]+$/) });

export async function listApiKeys(client: HttpClient, projectRef: string): Promise<ApiKeyList> {
  const [entries, areLegacyKeysEnabled] = await Promise.all([
    client.sendRequest({
      method: 'GET',
      path: encodePath`/v1/projects/${projectRef}/api-keys`,
      isRead: true,
      responseSchema: z.array(listedKeySchema),
    }),
    getLegacyKeysEnabled(client, projectRef),
  ]);
  const keys = entries.flatMap(({ id, name, type, prefix, secret_jwt_template: jwtTemplate = null }) => {
    const visiblePrefix = prefix?.match(VISIBLE_PREFIX_PATTERN)?.[0];
    return id && type && type !== 'legacy'
      ? [{ id, name, type, maskedPrefix: visiblePrefix ? `${visiblePrefix}…` : null, jwtTemplate }]
      : [];
  });
  if (areLegacyKeysEnabled === null || keys.length === entries.length) {
    return { keys, legacyStatus: 'absent' };
  }
  return { keys, legacyStatus: areLegacyKeysEnabled ? 'enabled' : 'disabled' };
}

/** Resolves null on a 404, which the endpoint returns once the platform has removed legacy keys. */
async function getLegacyKeysEnabled(client: HttpClient, projectRef: string): Promise<boolean | null> {
  try {
    const path = encodePath`/v1/projects/${projectRef}/api-keys/legacy`;
    return (await client.sendRequest({ method: 'GET', path, isRead: true, responseSchema: legacyStatusSchema }))
      .enabled;
  } catch (error) {
    const failure = getFailure(error);
    if (failure.kind === 'rejected' && failure.status === 404) {
      return null;
    }
    throw error;
  }
}

export async function setLegacyKeysEnabled(client: HttpClient, projectRef: string, enabled: boolean): Promise<void> {
  await client.sendRequest({
    method: 'PUT',
    path: encodePath`/v1/projects/${projectRef}/api-keys/legacy`,
    queryParameters: { enabled },
    isRead: false,
    responseSchema: z.object({ enabled: z.literal(enabled) }),
  });
}

export async function revokeApiKey(client: HttpClient, projectRef: string, keyId: string): Promise<void> {
  await client.sendRequest({
    method: 'DELETE',
    path: encodePath`/v1/projects/${projectRef}/api-keys/${keyId}`,
    isRead: false,
    responseSchema: listedKeySchema,
  });
}

export type ApiKeyTemplate = Pick<ApiKey, 'name' | 'type' | 'jwtTemplate'>;

/** Creates a key with the type and claims of `template`. The caller must not store the value that it resolves. */
export async function createApiKey(
  client: HttpClient,
  projectRef: string,
  template: ApiKeyTemplate,
  nowMs: number,
): Promise<{ name: string; value: string }> {
  // Sending any JWT template needs a plan with custom templates, so the default one is omitted.
  const isDefaultJwtTemplate =
    template.jwtTemplate === null || JSON.stringify(template.jwtTemplate) === '{"role":"service_role"}';
  const key = await client.sendRequest({
    method: 'POST',
    path: encodePath`/v1/projects/${projectRef}/api-keys`,
    queryParameters: { reveal: true },
    body: {
      type: template.type,
      name: buildKeyName(template.name, nowMs),
      secret_jwt_template: isDefaultJwtTemplate ? undefined : template.jwtTemplate,
    },
    isRead: false,
    responseSchema: revealedKeySchema,
  });
  return { name: key.name, value: key.api_key };
}

/** Returns `baseName` with a timestamp, in the platform's format: up to 64 of a-z, 0-9 and _, without a leading digit. */
export function buildKeyName(baseName: string, nowMs: number): string {
  const suffix = lightFormat(nowMs, '_yyyyMMdd_HHmmss');
  const stem = baseName
    .toLowerCase()
    .replace(/_\d{8}_\d{6}$/, '')
    .replace(/[^a-z0-9_]/g, '_')
    .replace(/^(?=\d)/, '_');
  return stem.slice(0, MAX_NAME_LENGTH - suffix.length) + suffix;
}
