import { createHash, randomUUID } from 'node:crypto';

import { CREATION_TIME, type FakeProject } from './account-data';

export type FakeApiKey = {
  id: string;
  name: string;
  type: 'legacy' | 'publishable' | 'secret';
  api_key: string;
  prefix: string;
  secret_jwt_template: { role: string } | null;
  inserted_at: string;
};

type ProjectKeys = { keys: FakeApiKey[]; areLegacyKeysEnabled: boolean };

const VISIBLE_CHARACTER_COUNT = 5;

// A reset replaces the project objects, which discards their keys.
const keysByProject = new WeakMap<FakeProject, ProjectKeys>();

function createKeyMaterial(seed: string): string {
  return createHash('sha256').update(seed).digest('base64url').slice(0, 31);
}

export function createApiKey(type: 'publishable' | 'secret', name: string, seed: string = randomUUID()): FakeApiKey {
  const material = createKeyMaterial(seed);
  return {
    id: randomUUID(),
    name,
    type,
    api_key: `sb_${type}_${material}`,
    prefix: `sb_${type}_${material.slice(0, VISIBLE_CHARACTER_COUNT)}`,
    secret_jwt_template: type === 'secret' ? { role: 'service_role' } : null,
    inserted_at: CREATION_TIME,
  };
}

function createLegacyKey(projectRef: string, role: string): FakeApiKey {
  const encodePart = (part: object): string => Buffer.from(JSON.stringify(part)).toString('base64url');
  const signature = createKeyMaterial(projectRef + role);
  return {
    id: role,
    name: role,
    type: 'legacy',
    api_key: `${encodePart({ alg: 'HS256', typ: 'JWT' })}.${encodePart({ ref: projectRef, role })}.${signature}`,
    prefix: signature.slice(0, VISIBLE_CHARACTER_COUNT),
    secret_jwt_template: null,
    inserted_at: CREATION_TIME,
  };
}

export function getProjectKeys(project: FakeProject): ProjectKeys {
  const projectKeys = keysByProject.get(project) ?? {
    areLegacyKeysEnabled: true,
    keys: [
      createLegacyKey(project.ref, 'anon'),
      createLegacyKey(project.ref, 'service_role'),
      createApiKey('publishable', 'web', `${project.ref}web`),
      createApiKey('secret', 'worker', `${project.ref}worker`),
    ],
  };
  keysByProject.set(project, projectKeys);
  return projectKeys;
}
