import { Router } from 'express';
import { z } from 'zod';

import { createProject } from '../account-data';
import { findProject } from '../authorization';
import { faultSchema, networkModelSchema, projectFieldsSchema } from '../control-protocol';
import { resetPlatformState, type PlatformState } from '../platform-state';

export function createControlRoutes(state: PlatformState): Router {
  return Router()
    .post('/control/reset', async (_request, response) => {
      await resetPlatformState(state);
      response.end();
    })
    .post('/control/faults/add', (request, response) => {
      state.faults.push(faultSchema.parse(request.body));
      response.end();
    })
    .post('/control/faults/clear', (request, response) => {
      state.faults = [];
      const options = z.object({ discardsHangingRequests: z.boolean().default(false) }).parse(request.body);
      state.events.emit('faultsCleared', options);
      response.end();
    })
    .post('/control/requests/list', (_request, response) => {
      response.json(state.requests);
    })
    .post('/control/requests/clear', (_request, response) => {
      state.requests = [];
      response.end();
    })
    .post('/control/network-model', (request, response) => {
      state.networkModel = networkModelSchema.parse(request.body);
      response.end();
    })
    .post('/control/projects/add', (request, response) => {
      const projects = z.array(projectFieldsSchema.required({ name: true })).parse(request.body);
      state.projects.push(...projects.map((fields) => createProject(fields.name, fields)));
      response.end();
    })
    .post('/control/projects/:ref/update', (request, response) => {
      Object.assign(findProject(state, request), projectFieldsSchema.parse(request.body));
      response.end();
    })
    .post('/control/projects/:ref/database-url', async (request, response) => {
      const project = findProject(state, request);
      if (z.object({ isRetained: z.boolean().optional() }).parse(request.body).isRetained) {
        state.databases.retainDatabase(project);
      }
      response.json(await state.databases.getProjectUrl(project, { isReadOnly: false }));
    });
}
