import type { Failure } from '@/domain/failure';
import type { Clock } from '@/services';

import { getErrorMessage, type HttpErrorResponse } from './classify-http-error';
import { createHttpClient, type HttpClient } from './http-client';
import { parseSqlError } from './parse-sql-error';

// too_many_connections and cannot_connect_now
const CONNECTION_REFUSED_SQL_STATES = ['53300', '57P03'];

type ManagementClientOptions = {
  baseUrl: string;
  clock: Clock;
  getToken: (request: { isRead: boolean }) => Promise<string>;
};

export function createManagementClient({ baseUrl, clock, getToken }: ManagementClientOptions): HttpClient {
  return createHttpClient({
    baseUrl,
    clock,
    getHeaders: async (request) => ({ Authorization: `Bearer ${await getToken(request)}` }),
    classifyApiError: classifySqlError,
  });
}

function classifySqlError(response: HttpErrorResponse): Failure | null {
  const failure = parseSqlError(getErrorMessage(response) ?? '');
  if (failure !== null && CONNECTION_REFUSED_SQL_STATES.includes(failure.sqlState)) {
    return { kind: 'databaseUnavailable' };
  }
  return failure;
}
