import { z } from 'zod';

import { encodePath, type HttpClient } from './http-client';

// The response can hold the project's JWT secret. Parsing discards every other field.
const postgrestConfigSchema = z.object({ db_schema: z.string() });

/** Resolves the schemas that the Data API serves. There are none while it is turned off. */
export async function listExposedSchemas(client: HttpClient, projectRef: string): Promise<string[]> {
  const config = await client.sendRequest({
    method: 'GET',
    path: encodePath`/v1/projects/${projectRef}/postgrest`,
    isRead: true,
    responseSchema: postgrestConfigSchema,
  });
  return config.db_schema
    .split(',')
    .map((schema) => schema.trim())
    .filter((schema) => schema !== '');
}
