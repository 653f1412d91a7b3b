import { Router } from 'express';
import { z } from 'zod';

import { ORGANIZATIONS, type FakeProject } from '../account-data';
import { authorizeProject } from '../authorization';
import { HttpError } from '../http-error';
import type { PlatformState } from '../platform-state';

const ACTIVE_STATUSES = ['ACTIVE_HEALTHY', 'ACTIVE_UNHEALTHY'];

export function createProjectLifecycleRoutes(state: PlatformState): Router {
  /** Moves `project` through `statuses`, unless something else changes its status meanwhile. */
  function startTransition(project: FakeProject, [status, ...laterStatuses]: string[]): void {
    if (status !== undefined) {
      project.status = status;
      setTimeout(
        () => project.status === status && startTransition(project, laterStatuses),
        state.transitionDurationMs,
      ).unref();
    }
  }

  return Router()
    .post('/v1/projects/:ref/pause', (request, response) => {
      const project = authorizeProject(state, request, 'project_admin_write');
      if (ORGANIZATIONS.find(({ slug }) => slug === project.organizationSlug)?.plan !== 'free') {
        throw new HttpError(400, {
          message: 'Project is not free-tier. Please downgrade it to free-tier first and try again.',
        });
      }
      assertStatus(project, ACTIVE_STATUSES);
      startTransition(project, ['PAUSING', 'INACTIVE']);
      response.end();
    })
    .post('/v1/projects/:ref/restore', (request, response) => {
      const project = authorizeProject(state, request, 'project_admin_write');
      assertStatus(project, ['INACTIVE']);
      startTransition(project, ['COMING_UP', 'RESTORING', 'ACTIVE_HEALTHY']);
      response.end();
    })
    .post('/v1/projects/:ref/restart', (request, response) => {
      const project = authorizeProject(state, request, 'project_admin_write');
      assertStatus(project, ACTIVE_STATUSES);
      startTransition(project, ['RESTARTING', 'ACTIVE_HEALTHY']);
      response.end();
    })
    .get('/v1/projects/:ref/health', (request, response) => {
      const project = authorizeProject(state, request, 'project_admin_read');
      const serviceNames = z.object({ services: z.string() }).parse(request.query).services.split(',');
      response.json(serviceNames.map((name) => ({ name, ...getServiceHealth(project, name) })));
    });
}

function assertStatus(project: FakeProject, allowedStatuses: readonly string[]): void {
  if (!allowedStatuses.includes(project.status)) {
    throw new HttpError(400, { message: `This action is not available while the project is ${project.status}.` });
  }
}

function getServiceHealth(
  { status }: FakeProject,
  serviceName: string,
): { healthy: boolean; status: string; error?: string } {
  if (status === 'ACTIVE_HEALTHY' || (status === 'ACTIVE_UNHEALTHY' && serviceName !== 'rest')) {
    return { healthy: true, status: 'ACTIVE_HEALTHY' };
  }
  if (['COMING_UP', 'RESTORING', 'RESTARTING'].includes(status)) {
    return { healthy: false, status: 'COMING_UP' };
  }
  return { healthy: false, status: 'UNHEALTHY', error: `Failed to retrieve project's ${serviceName} service health` };
}
