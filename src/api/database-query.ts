import { z } from 'zod';

import type { ExecuteSql } from '@/domain/execute-sql';

import { encodePath, type HttpClient } from './http-client';

// The endpoint has no published response schema. A bare command tag, such as "CREATE TABLE", means no rows.
const commandTagSchema = z
  .string()
  .regex(/^[A-Z]+( [A-Z0-9]+)*$/)
  .transform((): unknown[] => []);
const rowsSchema = z.union([z.array(z.unknown()), commandTagSchema]);

export function createSqlExecutor(client: HttpClient, projectRef: string): ExecuteSql {
  return ({ query, readOnly, timeoutMs, signal }) =>
    client.sendRequest({
      method: 'POST',
      path: encodePath`/v1/projects/${projectRef}/database/query`,
      body: readOnly ? { query, read_only: true } : { query },
      isRead: readOnly,
      responseSchema: rowsSchema,
      timeoutMs,
      signal,
    });
}
