import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { FakeProject } from '../account-data';
import type { SeedName } from '../control-protocol';
import { getConnectionUrl, runWithClient } from './connection';
import type { Namespace } from './namespace';

export type ProjectDatabases = {
  /** Creates the template database of `seedName` unless it exists, and resolves its name. */
  prepareTemplate(seedName: SeedName): Promise<string>;
  /** Creates the project's database on first use. A writable URL marks the database as modified. */
  getProjectUrl(project: FakeProject, options: { isReadOnly: boolean }): Promise<string>;
  /** Excludes the project's database from `dropModifiedDatabases`. */
  retainDatabase(project: FakeProject): void;
  dropModifiedDatabases(): Promise<void>;
};

function readSeed(name: string): Promise<string> {
  return readFile(path.join(__dirname, '..', 'seeds', `${name}.sql`), 'utf8');
}

async function runAdminQuery(query: string, values?: unknown[]): Promise<number | null> {
  return (await runWithClient(getConnectionUrl(), (client) => client.query(query, values))).rowCount;
}

export function createProjectDatabases({ prefix, ownerLogin, readOnlyLogin }: Namespace): ProjectDatabases {
  const creationsByName = new Map<string, Promise<void>>();
  const modifiedNames = new Set<string>();
  const retainedNames = new Set<string>();
  let lastDrop: Promise<unknown> = Promise.resolve();

  /** Concurrent calls for one `databaseName` share one creation. */
  async function ensureDatabase(databaseName: string, createDatabase: () => Promise<unknown>): Promise<string> {
    const creation =
      creationsByName.get(databaseName) ??
      lastDrop.then(async () => {
        if ((await runAdminQuery('select from pg_database where datname = $1', [databaseName])) === 0) {
          await createDatabase();
        }
      });
    creationsByName.set(databaseName, creation);
    await creation;
    return databaseName;
  }

  function prepareTemplate(seedName: SeedName): Promise<string> {
    const templateName = `${prefix}template_${seedName}`;
    // Seeding under another name means that an interrupted run leaves no partial template.
    const partialName = `${templateName}_partial`;
    return ensureDatabase(templateName, async () => {
      await runAdminQuery(`drop database if exists ${partialName} with (force)`);
      await runAdminQuery(
        `create database ${partialName} template template0 encoding 'UTF8' owner ${ownerLogin.roleName}`,
      );
      await runWithClient(getConnectionUrl(partialName), async (client) => {
        await client.query(await readSeed('platform'));
        await client.query(`set role ${ownerLogin.roleName}; ${await readSeed('default-privileges')}`);
        await client.query(seedName === 'empty' ? '' : await readSeed(seedName));
        await client.query('reset role; analyze');
      });
      await runAdminQuery(`alter database ${partialName} rename to ${templateName}`);
    });
  }

  return {
    prepareTemplate,
    async getProjectUrl(project, { isReadOnly }) {
      const databaseName = prefix + project.ref;
      await ensureDatabase(databaseName, async () =>
        runAdminQuery(
          `create database ${databaseName} template ${await prepareTemplate(project.seedName)} owner ${ownerLogin.roleName}`,
        ),
      );
      if (!isReadOnly) {
        modifiedNames.add(databaseName);
      }
      return getConnectionUrl(databaseName, isReadOnly ? readOnlyLogin : ownerLogin);
    },
    retainDatabase: (project) => void retainedNames.add(prefix + project.ref),
    async dropModifiedDatabases() {
      const databaseNames = [...modifiedNames].filter((name) => !retainedNames.has(name));
      modifiedNames.clear();
      databaseNames.forEach((name) => creationsByName.delete(name));
      lastDrop = Promise.all(
        databaseNames.map((name) => runAdminQuery(`drop database if exists ${name} with (force)`)),
      );
      await lastDrop;
    },
  };
}
