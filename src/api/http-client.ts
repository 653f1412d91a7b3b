import { create as createAxiosInstance, isAxiosError, type AxiosResponse } from 'axios';
import type { z } from 'zod';

import { AppError, getFailure, type Failure } from '@/domain/failure';
import { parseResponse } from '@/domain/parse-response';
import type { Clock } from '@/services';

import { classifyHttpError, type HttpErrorResponse } from './classify-http-error';

const DEFAULT_TIMEOUT_MS = 30_000;
const READ_RETRY_DELAY_MS = 2_000;
const RETRYABLE_KINDS: readonly Failure['kind'][] = ['serverError', 'databaseUnavailable', 'connectionLost'];

export type HttpRequest<Output> = {
  method: 'GET' | 'POST' | 'PUT' | 'DELETE';
  /** Already percent-encoded; see `encodePath`. */
  path: string;
  /** Only a read is ever sent twice. */
  isRead: boolean;
  responseSchema: z.ZodType<Output>;
  queryParameters?: Record<string, string | number | boolean>;
  headers?: Record<string, string>;
  body?: unknown;
  /** `text` leaves a JSON response unparsed. */
  responseType?: 'text';
  timeoutMs?: number;
  signal?: AbortSignal;
};

export type HttpClient = {
  /** Resolves the validated response body, or rejects with `AppError`. */
  sendRequest<Output>(request: HttpRequest<Output>): Promise<Output>;
};

export type HttpClientOptions = {
  baseUrl: string;
  clock: Clock;
  /** Called before every attempt. It delays a request by not resolving, and refuses one by rejecting. */
  getHeaders: (request: HttpRequest<unknown>) => Promise<Record<string, string>>;
  /** Recognizes the errors that are specific to one API. Null leaves the response to `classifyHttpError`. */
  classifyApiError: (response: HttpErrorResponse) => Failure | null;
};

/** A template tag that percent-encodes each interpolated path segment. */
export function encodePath(literals: TemplateStringsArray, ...segments: string[]): string {
  return String.raw(literals, ...segments.map(encodeURIComponent));
}

export function createHttpClient({ baseUrl, clock, getHeaders, classifyApiError }: HttpClientOptions): HttpClient {
  const axiosInstance = createAxiosInstance({
    baseURL: baseUrl,
    allowAbsoluteUrls: false,
    validateStatus: null,
    // React Native's default is true: it stores cookies on disk and sends them with the requests of every profile.
    withCredentials: false,
  });
  // The platform counts its rate limit per endpoint and project.
  const retryTimesByEndpoint = new Map<string, number>();

  async function fetchResponse(request: HttpRequest<unknown>): Promise<AxiosResponse<unknown>> {
    const headers = await getHeaders(request);
    if (request.signal?.aborted) {
      throw new AppError({ kind: 'cancelled' });
    }
    const controller = new AbortController();
    const abortRequest = (): void => controller.abort();
    const cancelTimeout = clock.startTimer(request.timeoutMs ?? DEFAULT_TIMEOUT_MS, abortRequest);
    request.signal?.addEventListener('abort', abortRequest);
    try {
      return await axiosInstance.request({
        method: request.method,
        url: request.path,
        params: request.queryParameters,
        data: request.body,
        headers: { ...request.headers, ...headers },
        responseType: request.responseType,
        signal: controller.signal,
      });
    } catch (error) {
      if (controller.signal.aborted) {
        throw new AppError({ kind: request.signal?.aborted ? 'cancelled' : 'timeout' });
      }
      throw isAxiosError(error) ? new AppError({ kind: 'connectionLost' }) : error;
    } finally {
      cancelTimeout();
      request.signal?.removeEventListener('abort', abortRequest);
    }
  }

  async function sendAttempt<Output>(request: HttpRequest<Output>): Promise<Output> {
    const endpoint = `${request.method} ${request.path}`;
    const retryTimeMs = retryTimesByEndpoint.get(endpoint);
    if (retryTimeMs !== undefined && clock.getTime() < retryTimeMs) {
      throw new AppError({ kind: 'rateLimited', retryTimeMs });
    }

    const response = await fetchResponse(request);
    if (response.status >= 200 && response.status < 300) {
      return parseResponse(request.responseSchema, response.data);
    }
    const failure = classifyApiError(response) ?? classifyHttpError(response, clock.getTime());
    if (failure.kind === 'rateLimited') {
      retryTimesByEndpoint.set(endpoint, failure.retryTimeMs);
    }
    throw new AppError(failure);
  }

  async function sendRequest<Output>(request: HttpRequest<Output>): Promise<Output> {
    try {
      return await sendAttempt(request);
    } catch (error) {
      if (!request.isRead || !RETRYABLE_KINDS.includes(getFailure(error).kind)) {
        throw error;
      }
      await new Promise<void>((resolve) => clock.startTimer(READ_RETRY_DELAY_MS, resolve));
      return sendAttempt(request);
    }
  }

  return { sendRequest };
}
