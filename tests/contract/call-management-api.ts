import { createApiKey, listApiKeys, revokeApiKey, setLegacyKeysEnabled } from '@/api/api-keys';
import { createSqlExecutor } from '@/api/database-query';
import { getDiskSizeGb } from '@/api/disk';
import { createManagementClient } from '@/api/management-client';
import { listMembers, listOrganizations } from '@/api/organizations';
import { listExposedSchemas } from '@/api/postgrest';
import { requestLifecycleOperation } from '@/api/project-lifecycle';
import { listProjects } from '@/api/projects';
import { getServiceHealth } from '@/api/service-health';
import { listBuckets } from '@/api/storage/buckets';
import { createStorageKeyCache } from '@/api/storage/storage-key';
import { getTraffic } from '@/api/traffic';
import { systemClock } from '@/device/clock';
import { DEMO_TOKENS, getProjectRef } from '@dev/demo-accounts';

/** Sends every Management API request of the app, through the app's own functions. */
export async function callManagementApi(baseUrl: string): Promise<void> {
  const createClient = (token: string) =>
    createManagementClient({ baseUrl, clock: systemClock, getToken: async () => token });
  const client = createClient(DEMO_TOKENS.work);
  const projectRef = getProjectRef('storefront');

  await listProjects(client);
  await listProjects(createClient(DEMO_TOKENS.scoped));
  await listOrganizations(client);
  await listMembers(client, 'northwind');
  await getDiskSizeGb(client, projectRef);
  await getTraffic(client, projectRef, Date.now());
  await getServiceHealth(client, projectRef);
  await listExposedSchemas(client, projectRef);
  await listBuckets(client, projectRef);
  await createStorageKeyCache(client).getKey(projectRef);
  await createSqlExecutor(client, projectRef)({ query: 'select 1', readOnly: true });
  await createSqlExecutor(client, projectRef)({ query: 'select 1', readOnly: false });

  for (const key of (await listApiKeys(client, projectRef)).keys) {
    await createApiKey(client, projectRef, key, Date.now());
    await revokeApiKey(client, projectRef, key.id);
  }
  await createApiKey(
    client,
    projectRef,
    { name: 'reports', type: 'secret', jwtTemplate: { role: 'reporter' } },
    Date.now(),
  );
  await setLegacyKeysEnabled(client, projectRef, false);

  await requestLifecycleOperation(client, projectRef, 'restart');
  await requestLifecycleOperation(client, getProjectRef('recipe-box'), 'pause');
  await requestLifecycleOperation(client, getProjectRef('trail-log'), 'restore');
}
