import { z } from 'zod';

import { encodePath, type HttpClient } from './http-client';

export type LifecycleOperation = 'pause' | 'restore' | 'restart';

// These endpoints have no response body. Any other text is a page from a proxy, not the platform's answer.
const emptyBodySchema = z.union([z.literal(''), z.object({})]).nullish();

export async function requestLifecycleOperation(
  client: HttpClient,
  projectRef: string,
  operation: LifecycleOperation,
): Promise<void> {
  await client.sendRequest({
    method: 'POST',
    path: encodePath`/v1/projects/${projectRef}/${operation}`,
    isRead: false,
    responseSchema: emptyBodySchema,
  });
}
