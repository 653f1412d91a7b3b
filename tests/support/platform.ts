import { createSqlExecutor } from '@/api/database-query';
import { createManagementClient } from '@/api/management-client';
import { DEMO_TOKENS, getProjectRef } from '@dev/demo-accounts';
import { createPlatformControl } from '@dev/platform/control-client';
import type { RequestFilter } from '@dev/platform/control-protocol';
import { createFakeClock } from '@dev/services/fake-clock';

import { waitUntil } from './wait-until';

/** The fake platform of this Jest worker. */
export const platformUrl = process.env.PLATFORM_URLS!.split(',')[Number(process.env.JEST_WORKER_ID) - 1]!;
export const platform = createPlatformControl(platformUrl);

/** Has the shop schema. */
export const STOREFRONT_REF = getProjectRef('storefront');
/** Has no tables, for tests that create their own. */
export const SANDBOX_REF = getProjectRef('sandbox');

export const SQL_READS: RequestFilter = { pathPattern: '/database/query$', bodyPattern: '"read_only":true}$' };
export const SQL_WRITES: RequestFilter = { pathPattern: '/database/query$', bodyPattern: '"}$' };

export function createTestClient(token: string = DEMO_TOKENS.work, clock = createFakeClock()) {
  return createManagementClient({ baseUrl: platformUrl, clock, getToken: async () => token });
}

/** Returns the app's own executor, which sends SQL through the fake platform. */
export function createTestExecutor(projectRef: string) {
  return createSqlExecutor(createTestClient(), projectRef);
}

export async function countRequests(filter?: RequestFilter) {
  return (await platform.listRequests(filter)).length;
}

export function waitForRequests(filter: RequestFilter, expectedCount = 1) {
  return waitUntil(
    async () => (await countRequests(filter)) >= expectedCount,
    `${expectedCount} requests matching ${JSON.stringify(filter)}`,
  );
}
