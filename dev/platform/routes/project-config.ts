import { Router } from 'express';
import { z } from 'zod';

import { authorizeProject, findProject } from '../authorization';
import type { PlatformState } from '../platform-state';

export function createProjectConfigRoutes(state: PlatformState): Router {
  const exposedSchemasByRef = new Map<string, string[]>();
  state.resetHandlers.push(() => exposedSchemasByRef.clear());

  return Router()
    .get('/v1/projects/:ref/config/disk', (request, response) => {
      authorizeProject(state, request, 'infra_disk_config_read');
      response.json({ attributes: { size_gb: 8, iops: 3000, type: 'gp3', throughput_mibps: 125 } });
    })
    .get('/v1/projects/:ref/postgrest', (request, response) => {
      const { ref } = authorizeProject(state, request, 'data_api_config_read');
      response.json({
        db_schema: (exposedSchemasByRef.get(ref) ?? ['public', 'graphql_public']).join(', '),
        db_extra_search_path: 'public, extensions',
        db_pool: null,
        db_pool_acquisition_timeout: null,
        db_pool_max_lifetime: null,
        db_pool_max_idletime: null,
        max_rows: 1000,
        jwt_secret: `jwt_secret_${ref}`,
      });
    })
    .post('/control/projects/:ref/exposed-schemas', (request, response) => {
      exposedSchemasByRef.set(findProject(state, request).ref, z.array(z.string()).parse(request.body));
      response.end();
    });
}
