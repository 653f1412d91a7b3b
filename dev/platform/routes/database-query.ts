import { Router } from 'express';
import { z } from 'zod';

import { authorizeProject } from '../authorization';
import { HttpError } from '../http-error';
import type { PlatformState } from '../platform-state';

const querySchema = z.object({
  query: z.string().min(1),
  parameters: z.array(z.unknown()).optional(),
  read_only: z.boolean().default(false),
});

// The package is ESM-only.
const postgresMetaModule = import('@supabase/postgres-meta');

export function createDatabaseQueryRoutes(state: PlatformState): Router {
  return Router().post('/v1/projects/:ref/database/query', async (request, response) => {
    const { query, parameters, read_only: isReadOnly } = querySchema.parse(request.body);
    const project = authorizeProject(state, request, isReadOnly ? 'database_read' : 'database_write');
    if (!project.status.startsWith('ACTIVE_')) {
      throw new HttpError(544, { message: 'Failed to run sql query: Connection terminated due to connection timeout' });
    }

    const { PostgresMeta } = await postgresMetaModule;
    const connectionString = await state.databases.getProjectUrl(project, { isReadOnly });
    const postgresMeta = new PostgresMeta({ connectionString, application_name: 'mgmt-api', max: 1 });
    const comment = `-- source: POST /v1/projects/:ref/database/query\n-- user: pat:1\n-- date: ${new Date().toISOString()}`;
    const { data, error } = await postgresMeta.query(`${query}\n\n${comment}`, {
      parameters,
      trackQueryInSentry: false,
    });
    await postgresMeta.end();

    if (error) {
      const text = error.formattedError ?? error.message;
      throw new HttpError(text.startsWith('FATAL:  53300') ? 503 : 400, {
        message: `Failed to run sql query: ${text}`,
      });
    }
    response.status(201).json(data);
  });
}
