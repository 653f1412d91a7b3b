import { setTimeout as sleep } from 'node:timers/promises';

import { Router } from 'express';
import type { Client } from 'pg';
import { z } from 'zod';

import { findProject } from '../authorization';
import type { PlatformState } from '../platform-state';
import { connectClient } from '../postgres/connection';

const POLL_INTERVAL_MS = 10;
const MAX_POLL_COUNT = 500;

const WAITING_STATEMENTS = [
  'update products set stock = stock - 1 where id = 7',
  'select * from products where id = 12 for update',
];
const LONG_STATEMENT = 'select count(*), pg_sleep(3600) from orders';

/** Starts real backends in a shop database: a transaction left open, two statements that it blocks, and long queries. */
export function createLockChainRoutes(state: PlatformState): Router {
  let backends: { client: Client; pid: number }[] = [];
  let monitor: Client | null = null;

  async function terminateBackends(): Promise<void> {
    // Closing a client's socket does not stop its running statement.
    await Promise.allSettled([
      monitor?.query('select pg_terminate_backend(pid) from pg_stat_activity where pid = any($1)', [
        backends.map(({ pid }) => pid),
      ]),
    ]);
    await Promise.allSettled([monitor?.end(), ...backends.map(({ client }) => client.end())]);
    backends = [];
    monitor = null;
  }

  async function startBackend(databaseUrl: string, applicationName: string, statement: string): Promise<void> {
    const client = await connectClient(databaseUrl, applicationName);
    const { rows } = await client.query(`select pg_backend_pid() as pid, set_config('statement_timeout', '0', false)`);
    const pid: number = rows[0].pid;
    backends.push({ client, pid });
    // The statement rejects when the user kills it.
    void Promise.allSettled([client.query(statement)]);

    const waitQuery = 'select from pg_stat_activity where pid = $1 and query = $2 and wait_event is not null';
    for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount += 1) {
      if ((await monitor?.query(waitQuery, [pid, statement]))?.rowCount === 1) {
        return;
      }
      await sleep(POLL_INTERVAL_MS);
    }
  }

  state.resetHandlers.push(terminateBackends);

  return Router().post('/control/projects/:ref/lock-chain', async (request, response) => {
    const { longQueryCount } = z.object({ longQueryCount: z.int().min(0).max(80).default(1) }).parse(request.body);
    const databaseUrl = await state.databases.getProjectUrl(findProject(state, request), { isReadOnly: false });
    await terminateBackends();
    monitor = await connectClient(databaseUrl);

    await startBackend(databaseUrl, 'psql', 'begin; update products set price = price * 0.9');
    for (const statement of WAITING_STATEMENTS) {
      await startBackend(databaseUrl, 'postgrest', statement);
    }
    for (let index = 0; index < longQueryCount; index += 1) {
      await startBackend(databaseUrl, 'metabase', LONG_STATEMENT);
    }
    response.json({ pids: backends.map(({ pid }) => pid) });
  });
}
