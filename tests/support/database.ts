import { getConnectionUrl, runWithClient } from '@dev/platform/postgres/connection';

import { platform } from './platform';

/** Runs `sql` on a direct connection, bypassing the app and the request log. Resolves the last statement's rows. */
export async function queryDatabase(projectRef: string, sql: string, { asSuperuser = false } = {}) {
  const ownerUrl = await platform.getDatabaseUrl(projectRef);
  const url = asSuperuser ? getConnectionUrl(new URL(ownerUrl).pathname) : ownerUrl;
  const results = await runWithClient(url, (client) => client.query(sql));
  return [results].flat().at(-1)!.rows;
}
