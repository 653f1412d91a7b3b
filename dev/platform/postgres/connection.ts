import { Client } from 'pg';

import { SetupError } from '../../setup-error';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/postgres';
const MIN_SERVER_VERSION = 150_000;
const CONNECTION_TIMEOUT_MS = 10_000;

export type Login = { roleName: string; password: string };

/** Returns DATABASE_URL, with its database and its login replaced where they are given. */
export function getConnectionUrl(databaseName?: string, login?: Login): string {
  const url = new URL(process.env.DATABASE_URL || DEFAULT_DATABASE_URL);
  if (databaseName !== undefined) {
    url.pathname = databaseName;
  }
  if (login !== undefined) {
    url.username = login.roleName;
    url.password = login.password;
  }
  return url.href;
}

export async function connectClient(connectionString: string, applicationName?: string): Promise<Client> {
  const client = new Client({
    connectionString,
    application_name: applicationName,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  // Without a listener, a backend that is terminated while idle would end this process.
  client.on('error', () => void client.end());
  await client.connect();
  return client;
}

export async function runWithClient<Result>(
  connectionString: string,
  operation: (client: Client) => Promise<Result>,
): Promise<Result> {
  const client = await connectClient(connectionString);
  try {
    return await operation(client);
  } finally {
    await client.end();
  }
}

/** Connects to DATABASE_URL and checks the prerequisites. */
export async function connectAsSuperuser(): Promise<Client> {
  const fixText = `Start a PostgreSQL 15+ server and set DATABASE_URL to a superuser's URL (default: ${DEFAULT_DATABASE_URL}).`;
  let client: Client;
  try {
    client = await connectClient(getConnectionUrl());
  } catch (error) {
    throw new SetupError(`Cannot connect to PostgreSQL (${String(error)}).\n${fixText}`);
  }
  const { rows } = await client.query<{ is_superuser: boolean; version: number }>(
    `select current_setting('is_superuser')::boolean as is_superuser, current_setting('server_version_num')::int as version`,
  );
  if (!rows[0]?.is_superuser) {
    throw new SetupError(`The role "${client.user}" of DATABASE_URL is not a superuser.\n${fixText}`);
  }
  if (rows[0].version < MIN_SERVER_VERSION) {
    throw new SetupError(`The server of DATABASE_URL has server_version_num ${rows[0].version}.\n${fixText}`);
  }
  return client;
}
