import { z } from 'zod';

import type { Failure } from '@/domain/failure';
import { integerTextSchema } from '@/domain/parse-response';

const DEFAULT_RETRY_DELAY_SECONDS = 60;
const DATABASE_TIMEOUT_STATUS = 544;
const PROJECT_PAUSED_STATUS = 540;

export type HttpErrorResponse = { status: number; headers: Record<string, unknown>; data: unknown };

// A CDN can answer with HTML, so no field is guaranteed.
const errorBodySchema = z
  .object({
    message: z.string().optional().catch(undefined),
    error: z
      .object({ missing_permissions: z.array(z.string()) })
      .optional()
      .catch(undefined),
  })
  .catch({});

export function getErrorMessage(response: HttpErrorResponse): string | undefined {
  return errorBodySchema.parse(response.data).message;
}

export function classifyHttpError(response: HttpErrorResponse, nowMs: number): Failure {
  const { status } = response;
  const { message, error } = errorBodySchema.parse(response.data);
  switch (status) {
    case 401:
      return { kind: 'unauthorized' };
    case 403:
      return { kind: 'forbidden', missingPermissions: error?.missing_permissions ?? [], message };
    case 408:
      return { kind: 'timeout' };
    case 429:
      return { kind: 'rateLimited', retryTimeMs: nowMs + parseRetryDelaySeconds(response.headers) * 1000 };
    case PROJECT_PAUSED_STATUS:
      return { kind: 'projectPaused' };
    case DATABASE_TIMEOUT_STATUS:
      return { kind: 'databaseUnavailable' };
    default:
      return status >= 500
        ? { kind: 'serverError', status }
        : { kind: 'rejected', status, message: message ?? `Error ${status}.` };
  }
}

function parseRetryDelaySeconds(headers: HttpErrorResponse['headers']): number {
  return (
    integerTextSchema.safeParse(headers['retry-after']).data ??
    integerTextSchema.safeParse(headers['x-ratelimit-reset']).data ??
    DEFAULT_RETRY_DELAY_SECONDS
  );
}
