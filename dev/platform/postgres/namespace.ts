import { randomBytes } from 'node:crypto';

import { escapeIdentifier, type Client } from 'pg';

import { SetupError } from '../../setup-error';
import { connectAsSuperuser, type Login } from './connection';

/** Namespaces with this prefix are temporary: one that no process holds is dropped. */
export const TEST_NAMESPACE_PREFIX = 'test';

const API_ROLE_ATTRIBUTES = { anon: 'nologin', authenticated: 'nologin', service_role: 'nologin bypassrls' };

/** The databases and login roles of one fake platform. All their names start with `prefix`. */
export type Namespace = {
  prefix: string;
  /** Stands for the platform's `postgres` role, which is not a superuser. */
  ownerLogin: Login;
  readOnlyLogin: Login;
  closeNamespace(options: { dropsDatabases: boolean }): Promise<void>;
};

export async function openNamespace(
  name: string,
  { resetsDatabases }: { resetsDatabases: boolean },
): Promise<Namespace> {
  const client = await connectAsSuperuser();
  const prefix = `rowhelm_${name}_`;
  if (!(await tryLockNamespace(client, prefix))) {
    throw new SetupError(`Another process is using the databases ${prefix}*.\nStop the other "npm run dev" first.`);
  }
  if (resetsDatabases) {
    await dropNamespace(client, prefix);
  }
  await dropAbandonedTestNamespaces(client);

  // Roles are cluster-wide, and concurrent changes to them fail. The lock ends with the transaction.
  await client.query(`begin; select pg_advisory_xact_lock(hashtext('rowhelm_roles'))`);
  for (const [roleName, attributes] of Object.entries(API_ROLE_ATTRIBUTES)) {
    await createRoleIfMissing(client, roleName, attributes);
  }
  const ownerLogin = await createLogin(client, `${prefix}postgres`);
  const readOnlyLogin = await createLogin(client, `${prefix}read_only`);
  await client.query(`
    grant pg_signal_backend, anon, authenticated, service_role to ${ownerLogin.roleName};
    alter role ${readOnlyLogin.roleName} set default_transaction_read_only = on;
    commit`);

  async function closeNamespace({ dropsDatabases }: { dropsDatabases: boolean }): Promise<void> {
    if (dropsDatabases) {
      await dropNamespace(client, prefix);
    }
    await client.end();
  }

  return { prefix, ownerLogin, readOnlyLogin, closeNamespace };
}

async function tryLockNamespace(client: Client, prefix: string): Promise<boolean> {
  const { rowCount } = await client.query('select where pg_try_advisory_lock(hashtext($1))', [prefix]);
  return rowCount === 1;
}

async function createRoleIfMissing(client: Client, roleName: string, attributes: string): Promise<void> {
  const { rowCount } = await client.query('select from pg_roles where rolname = $1', [roleName]);
  if (rowCount === 0) {
    await client.query(`create role ${roleName} ${attributes}`);
  }
}

async function createLogin(client: Client, roleName: string): Promise<Login> {
  const password = randomBytes(24).toString('hex');
  await createRoleIfMissing(client, roleName, 'login bypassrls in role pg_monitor, pg_read_all_data');
  await client.query(`
    alter role ${roleName} password '${password}';
    alter role ${roleName} set extra_float_digits = 0;
    alter role ${roleName} set statement_timeout = '120s';
    alter role ${roleName} set timezone = 'UTC'`);
  return { roleName, password };
}

async function dropNamespace(client: Client, prefix: string): Promise<void> {
  const databases = await client.query<{ name: string }>(
    'select datname as name from pg_database where starts_with(datname, $1)',
    [prefix],
  );
  for (const { name } of databases.rows) {
    await client.query(`drop database if exists ${escapeIdentifier(name)} with (force)`);
  }
  await client.query(`drop role if exists ${prefix}postgres, ${prefix}read_only`);
}

async function dropAbandonedTestNamespaces(client: Client): Promise<void> {
  const { rows } = await client.query<{ prefix: string }>(
    'select substring(rolname from $1) as prefix from pg_roles where rolname ~ $1',
    [`^(rowhelm_${TEST_NAMESPACE_PREFIX}[a-z0-9]+_)postgres$`],
  );
  for (const { prefix } of rows) {
    if (await tryLockNamespace(client, prefix)) {
      await dropNamespace(client, prefix);
    }
  }
}
