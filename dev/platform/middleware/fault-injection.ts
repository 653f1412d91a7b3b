import type { NextFunction, RequestHandler, Response } from 'express';

import { matchesFilter, type Fault } from '../control-protocol';
import { createPermissionError, HttpError } from '../http-error';
import type { PlatformState } from '../platform-state';
import { interceptResponseEnd } from './intercept-response';

export function createFaultInjection(state: PlatformState): RequestHandler {
  state.resetHandlers.push(() => void state.events.emit('faultsCleared', { discardsHangingRequests: true }));

  return (request, response, next) => {
    const fault = state.faults.find((candidate) => candidate.requestCount !== 0 && matchesFilter(request, candidate));
    if (fault === undefined) {
      next();
      return;
    }
    if (fault.requestCount !== undefined) {
      fault.requestCount -= 1;
    }
    applyFault(state, fault, response, next);
  };
}

function applyFault(state: PlatformState, fault: Fault, response: Response, next: NextFunction): void {
  const { effect } = fault;
  switch (effect) {
    case 'unauthorized':
      throw new HttpError(401, { message: 'Unauthorized' });
    case 'forbidden':
      throw createPermissionError('project_admin_write');
    case 'rateLimited':
      response.set({
        'retry-after': fault.retryAfterSeconds,
        'x-ratelimit-remaining': 0,
        'x-ratelimit-reset': fault.retryAfterSeconds,
      });
      throw new HttpError(429, { message: 'ThrottlerException: Too Many Requests' });
    case 'serverError':
      throw new HttpError(500, { message: 'Internal server error' });
    case 'tooManyClients':
      throw new HttpError(503, {
        message: 'Failed to run sql query: FATAL:  53300: sorry, too many clients already\n',
      });
    case 'databaseTimeout':
      throw new HttpError(544, { message: 'Failed to run sql query: Connection terminated due to connection timeout' });
    case 'htmlBadGateway':
      response.status(502).send('<!doctype html><title>502 Bad Gateway</title><h1>Bad Gateway</h1>');
      return;
    case 'malformedBody':
      response.status(200).send('<!doctype html><title>Sign in to this network</title>');
      return;
    case 'delay':
      setTimeout(next, fault.delayMs);
      return;
    case 'hangBeforeExecution':
      suspendResponse(state, response, next);
      return;
    case 'hangAfterExecution':
      interceptResponseEnd(response, (_, sendResponse) =>
        state.faults.includes(fault) ? suspendResponse(state, response, sendResponse) : sendResponse(),
      );
      next();
      return;
    case 'dropBeforeExecution':
      dropConnection(response);
      return;
    case 'dropAfterExecution':
      interceptResponseEnd(response, () => dropConnection(response));
      next();
      return;
    default:
      response.status(effect.status).json(effect.body);
  }
}

/** Calls `resumeResponse` when the faults are cleared, unless the request is discarded or its client has given up. */
function suspendResponse(state: PlatformState, response: Response, resumeResponse: () => void): void {
  state.events.once('faultsCleared', ({ discardsHangingRequests }) => {
    if (discardsHangingRequests || response.destroyed) {
      response.destroy();
    } else {
      resumeResponse();
    }
  });
}

// Chromium resends a POST whose reused socket closes before the response headers, so this closes inside the body.
function dropConnection(response: Response): void {
  response.writeHead(200, { 'content-type': 'application/json', 'content-length': 1024 });
  response.write('[', () => response.destroy());
}
