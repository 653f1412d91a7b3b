import { Router } from 'express';

import { CREATION_TIME } from '../account-data';
import { authorizeRequest } from '../authorization';
import type { PlatformState } from '../platform-state';

export function createProjectRoutes(state: PlatformState): Router {
  return Router().get('/v1/projects', (request, response) => {
    const { organizationSlugs } = authorizeRequest(request, 'projects_read');
    const projects = state.projects.filter(({ organizationSlug }) => organizationSlugs.includes(organizationSlug));
    response.json(
      projects.map(({ ref, name, region, status, organizationSlug }) => ({
        id: ref,
        ref,
        organization_id: organizationSlug,
        organization_slug: organizationSlug,
        name,
        region,
        status,
        created_at: CREATION_TIME,
        database: {
          host: `db.${ref}.supabase.co`,
          version: '17.6.1.063',
          postgres_engine: '17',
          release_channel: 'ga',
        },
      })),
    );
  });
}
