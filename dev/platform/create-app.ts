import cors from 'cors';
import express, { json, type ErrorRequestHandler, type Express, type RequestHandler } from 'express';
import { z } from 'zod';

import { HttpError } from './http-error';
import { createFaultInjection } from './middleware/fault-injection';
import { createRequestLog } from './middleware/request-log';
import type { PlatformState } from './platform-state';
import { createApiKeyRoutes } from './routes/api-keys';
import { createControlRoutes } from './routes/control';
import { createDatabaseQueryRoutes } from './routes/database-query';
import { createLockChainRoutes } from './routes/lock-chain';
import { createLogRoutes } from './routes/logs';
import { createOrganizationRoutes } from './routes/organizations';
import { createProjectConfigRoutes } from './routes/project-config';
import { createProjectLifecycleRoutes } from './routes/project-lifecycle';
import { createProjectRoutes } from './routes/projects';
import { createStorageRoutes, isObjectUpload } from './routes/storage';

const ROUTE_FACTORIES = [
  createApiKeyRoutes,
  createControlRoutes,
  createDatabaseQueryRoutes,
  createLockChainRoutes,
  createLogRoutes,
  createOrganizationRoutes,
  createProjectConfigRoutes,
  createProjectLifecycleRoutes,
  createProjectRoutes,
  createStorageRoutes,
];

export function createApp(state: PlatformState, previewOrigins: readonly string[]): Express {
  const app = express().set('etag', false);
  app.use((request, _response, next) => {
    const { origin } = request.headers;
    if (origin !== undefined && !previewOrigins.includes(origin)) {
      throw new HttpError(403, { message: `Origin ${origin} is not the preview's origin` });
    }
    next();
  });
  app.use(cors({ origin: true, exposedHeaders: '*', maxAge: 600 }));
  const parseJson = json({ limit: '3mb' });
  app.use((request, response, next) => (isObjectUpload(request) ? next() : parseJson(request, response, next)));
  app.use(skipControlRoutes(createRequestLog(state)), skipControlRoutes(createFaultInjection(state)));
  app.use(ROUTE_FACTORIES.map((createRoutes) => createRoutes(state)));
  app.use((request) => {
    throw new HttpError(404, { message: `Cannot ${request.method} ${request.path}` });
  });
  app.use(sendError);
  return app;
}

function skipControlRoutes(handler: RequestHandler): RequestHandler {
  return (request, response, next) =>
    request.path.startsWith('/control/') ? next() : handler(request, response, next);
}

const sendError: ErrorRequestHandler = (error, _request, response, next) => {
  if (error instanceof HttpError) {
    response.status(error.status).json(error.body);
  } else if (error instanceof z.ZodError) {
    response.status(400).json({ message: z.prettifyError(error) });
  } else if (error?.type === 'entity.too.large') {
    response.status(413).json({ message: 'request entity too large' });
  } else if (error?.type !== 'request.aborted') {
    next(error);
  }
};
