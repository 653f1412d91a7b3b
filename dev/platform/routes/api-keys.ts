import { Router, type Request } from 'express';
import { z } from 'zod';

import { createApiKey, getProjectKeys, type FakeApiKey } from '../api-key-data';
import { authorizeProject, authorizeRequest } from '../authorization';
import { HttpError } from '../http-error';
import type { PlatformState } from '../platform-state';

const newKeySchema = z.object({
  type: z.enum(['publishable', 'secret']),
  name: z.string().regex(/^[a-z_][a-z0-9_]{3,63}$/),
  secret_jwt_template: z.object({ role: z.string() }).nullish(),
});

export function createApiKeyRoutes(state: PlatformState): Router {
  return Router()
    .get('/v1/projects/:ref/api-keys', (request, response) => {
      const project = authorizeProject(state, request, 'api_gateway_keys_read');
      const serializeKey = createKeySerializer(request);
      response.json(project.status === 'INACTIVE' ? [] : getProjectKeys(project).keys.map(serializeKey));
    })
    .post('/v1/projects/:ref/api-keys', (request, response) => {
      const { keys } = getProjectKeys(authorizeProject(state, request, 'api_gateway_keys_write'));
      const serializeKey = createKeySerializer(request);
      const { type, name, secret_jwt_template: template } = newKeySchema.parse(request.body);
      const key = { ...createApiKey(type, name), ...(template && { secret_jwt_template: template }) };
      keys.push(key);
      response.status(201).json(serializeKey(key));
    })
    .get('/v1/projects/:ref/api-keys/legacy', (request, response) => {
      const projectKeys = getProjectKeys(authorizeProject(state, request, 'api_gateway_keys_read'));
      response.json({ enabled: projectKeys.areLegacyKeysEnabled });
    })
    .put('/v1/projects/:ref/api-keys/legacy', (request, response) => {
      const projectKeys = getProjectKeys(authorizeProject(state, request, 'api_gateway_keys_write'));
      projectKeys.areLegacyKeysEnabled = z.stringbool().parse(request.query.enabled);
      response.json({ enabled: projectKeys.areLegacyKeysEnabled });
    })
    .delete('/v1/projects/:ref/api-keys/:id', (request, response) => {
      const projectKeys = getProjectKeys(authorizeProject(state, request, 'api_gateway_keys_write'));
      const keyId = z.uuid().parse(request.params.id);
      const key = projectKeys.keys.find(({ id }) => id === keyId);
      if (key === undefined) {
        throw new HttpError(404, { message: 'API key not found' });
      }
      projectKeys.keys = projectKeys.keys.filter((other) => other !== key);
      response.json(createKeySerializer(request)(key));
    });
}

// Without `reveal`, the platform masks secret keys but not the legacy service_role key.
function createKeySerializer(request: Request): (key: FakeApiKey) => FakeApiKey {
  if (request.query.reveal === 'true') {
    authorizeRequest(request, 'api_gateway_keys_secret_read');
    return (key) => key;
  }
  return (key) => (key.type === 'secret' ? { ...key, api_key: key.prefix.padEnd(key.api_key.length, '·') } : key);
}
