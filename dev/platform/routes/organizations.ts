import { Router } from 'express';
import { z } from 'zod';

import { CREATION_TIME, ORGANIZATIONS } from '../account-data';
import { authorizeOrganization, authorizeRequest } from '../authorization';
import type { PlatformState } from '../platform-state';

const pageSchema = z.object({
  offset: z.coerce.number().min(0).default(0),
  limit: z.coerce.number().min(1).max(100).default(100),
});

export function createOrganizationRoutes(state: PlatformState): Router {
  return Router()
    .get('/v1/organizations', (request, response) => {
      const { organizationSlugs } = authorizeRequest(request, 'organizations_read');
      response.json(
        ORGANIZATIONS.filter(({ slug }) => organizationSlugs.includes(slug)).map(({ slug, name }) => ({
          id: slug,
          slug,
          name,
        })),
      );
    })
    .get('/v1/organizations/:slug', (request, response) => {
      const { slug, name, plan } = authorizeOrganization(request, 'organization_admin_read');
      response.json({ id: slug, name, plan, opt_in_tags: [], allowed_release_channels: ['ga'] });
    })
    .get('/v1/organizations/:slug/members', (request, response) => {
      response.json(authorizeOrganization(request, 'members_read').members);
    })
    .get('/v1/organizations/:slug/projects', (request, response) => {
      const { slug } = authorizeOrganization(request, 'organization_projects_read');
      const { offset, limit } = pageSchema.parse(request.query);
      const projects = state.projects.filter(({ organizationSlug }) => organizationSlug === slug);
      response.json({
        projects: projects.slice(offset, offset + limit).map(({ ref, name, region, status }) => ({
          ref,
          name,
          region,
          status,
          is_branch: false,
          cloud_provider: 'AWS',
          inserted_at: CREATION_TIME,
          databases: [],
        })),
        pagination: { count: projects.length, limit, offset },
      });
    });
}
