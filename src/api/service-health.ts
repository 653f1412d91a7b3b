import { z } from 'zod';

import { encodePath, type HttpClient } from './http-client';

export const SERVICE_NAMES = ['db', 'rest', 'auth', 'storage', 'realtime', 'pooler'] as const;

const serviceHealthSchema = z.array(z.object({ name: z.string(), status: z.string() }));

export type ServiceHealth = z.infer<typeof serviceHealthSchema>;

export function getServiceHealth(client: HttpClient, projectRef: string): Promise<ServiceHealth> {
  return client.sendRequest({
    method: 'GET',
    path: encodePath`/v1/projects/${projectRef}/health`,
    queryParameters: { services: SERVICE_NAMES.join(',') },
    isRead: true,
    responseSchema: serviceHealthSchema,
  });
}
