import type { Request } from 'express';

import { ORGANIZATIONS, TOKEN_GRANTS, type FakeOrganization, type FakeProject, type TokenGrant } from './account-data';
import { createPermissionError, HttpError } from './http-error';
import type { PlatformState } from './platform-state';

/** Returns the grant of the request's token, or throws 401 or 403. */
export function authorizeRequest(request: Request, permission: string): TokenGrant {
  const [scheme, token = ''] = request.headers.authorization?.split(' ') ?? [];
  const grant = scheme === 'Bearer' ? TOKEN_GRANTS.get(token) : undefined;
  if (grant === undefined) {
    throw new HttpError(401, { message: 'Unauthorized' });
  }
  if (grant.permissions !== null && !grant.permissions.includes(permission)) {
    throw createPermissionError(permission);
  }
  return grant;
}

/** Returns the project of the `ref` path parameter, without checking a token. */
export function findProject(state: PlatformState, request: Request): FakeProject {
  const project = state.projects.find(({ ref }) => ref === request.params.ref);
  if (project === undefined) {
    throw new HttpError(400, { message: 'Resource has been removed' });
  }
  return project;
}

export function authorizeProject(state: PlatformState, request: Request, permission: string): FakeProject {
  const grant = authorizeRequest(request, permission);
  const project = findProject(state, request);
  findOrganization(grant, project.organizationSlug);
  return project;
}

export function authorizeOrganization(request: Request, permission: string): FakeOrganization {
  return findOrganization(authorizeRequest(request, permission), request.params.slug);
}

function findOrganization(grant: TokenGrant, requestedSlug: unknown): FakeOrganization {
  const organization = ORGANIZATIONS.find(
    ({ slug }) => slug === requestedSlug && grant.organizationSlugs.includes(slug),
  );
  if (organization === undefined) {
    throw new HttpError(403, {
      message: 'Your account does not have the necessary privileges to access this endpoint.',
    });
  }
  return organization;
}
