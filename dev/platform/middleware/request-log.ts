import type { RequestHandler } from 'express';

import type { NetworkModel, RecordedRequest } from '../control-protocol';
import type { PlatformState } from '../platform-state';
import { interceptResponseEnd } from './intercept-response';

function getTransferTimeMs(model: NetworkModel | null, byteCount: number): number {
  return model === null ? 0 : model.roundTripMs + (byteCount * 8 * 1000) / model.bitsPerSecond;
}

/** Records each request, and delays its response according to the network model. */
export function createRequestLog(state: PlatformState): RequestHandler {
  return (request, response, next) => {
    const { method, path, query, headers, body } = request;
    const record: RecordedRequest = { method, path, query, headers, body, startTimeMs: performance.now() };
    state.requests.push(record);

    interceptResponseEnd(response, (byteCount, sendResponse) => {
      const requestByteCount = Number(headers['content-length'] ?? 0);
      setTimeout(
        () => {
          record.response = { status: response.statusCode, byteCount, endTimeMs: performance.now() };
          sendResponse();
        },
        getTransferTimeMs(state.networkModel, requestByteCount + byteCount),
      );
    });
    next();
  };
}
