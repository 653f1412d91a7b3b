import type { Client } from 'pg';

import { runAudit } from '@/database/audit/run-audit';
import type { AuditFinding } from '@/domain/audit';
import { connectClient, getConnectionUrl } from '@dev/platform/postgres/connection';
import { readFixture } from '@tests/support/fixtures';
import { platform, SANDBOX_REF } from '@tests/support/platform';

const ANON_STATEMENTS = {
  select: 'select body from %s',
  insert: `insert into %s (id, owner_id, is_published, body) values (3, gen_random_uuid(), true, 'new')`,
  update: `update %s set body = 'changed'`,
  delete: 'delete from %s',
};

type AnonAccess = Record<keyof typeof ANON_STATEMENTS, number>;

const [fixtureSetup, ...fixtureParts] = readFixture('rls-cases.sql').split(/^-- case: (\w+)$/m);

export function getFixtureCaseSql(caseId: string) {
  return fixtureParts[fixtureParts.indexOf(caseId) + 1]!;
}

export function formatFindings(findings: Pick<AuditFinding, 'code' | 'severity'>[]) {
  return findings.map(({ code, severity }) => `${code} ${severity}`).sort();
}

/**
 * Gives each test a superuser's transaction with the setup of `rls-cases.sql`, and rolls it back.
 * Roles are cluster-wide, so the roles of a test are never committed and get names that no other run waits for.
 */
export function setUpAuditDatabase() {
  let client: Client;
  let roleSuffix: string;

  async function runSql(sql: string) {
    return [await client.query(sql)].flat().at(-1)!;
  }

  /** Runs `sql`, in which `content_writer` and names that start with `test_role` stand for roles of this run. */
  function loadSql(sql: string) {
    return runSql(sql.replace(/\b(content_writer|test_role\w*)\b/g, `$1_${roleSuffix}`));
  }

  async function runAndRollBack<Result>(operation: () => Promise<Result>) {
    await runSql('savepoint operation');
    try {
      return await operation();
    } finally {
      await runSql('rollback to operation; release operation');
    }
  }

  function auditDatabase(exposedSchemas: string[] | null = ['public', 'api']) {
    return runAndRollBack(() => runAudit(async ({ query }) => (await runSql(query)).rows, exposedSchemas));
  }

  /** Resolves how many rows `anon` really reads or writes with each command. */
  async function measureAnonAccess(quotedName: string) {
    const access: AnonAccess = { select: 0, insert: 0, update: 0, delete: 0 };
    for (const command of ['select', 'insert', 'update', 'delete'] as const) {
      access[command] = await runAndRollBack(async () => {
        await runSql(`set local role anon; set local request.jwt.claims = '{"role":"anon"}'`);
        return runSql(ANON_STATEMENTS[command].replace('%s', quotedName)).then(
          ({ rowCount }) => rowCount!,
          countDeniedRows,
        );
      });
    }
    return access;
  }

  /** Runs each fix alone, and describes those that leave their finding or give `anon` more rows of `quotedName`. */
  async function listFixDefects(quotedName: string) {
    const accessBefore = Object.values(await measureAnonAccess(quotedName));
    const defects: string[] = [];
    for (const { id, table, fixSql } of (await auditDatabase()).findings) {
      await runAndRollBack(async () => {
        await runSql(fixSql);
        if ((await auditDatabase()).findings.some((finding) => finding.id === id)) {
          defects.push(`Finding ${id} on ${table} remains after: ${fixSql}`);
        }
        if (Object.values(await measureAnonAccess(quotedName)).some((count, index) => count > accessBefore[index]!)) {
          defects.push(`anon reaches more rows after: ${fixSql}`);
        }
      });
    }
    return defects;
  }

  beforeAll(async () => {
    await platform.resetPlatform();
    client = await connectClient(getConnectionUrl(new URL(await platform.getDatabaseUrl(SANDBOX_REF)).pathname));
    roleSuffix = (await runSql('select pg_backend_pid()::text as pid')).rows[0].pid;
  });
  // The fake platform has set BYPASSRLS, and setting it again would lock the role for every other run.
  beforeEach(() =>
    loadSql(`
      begin;
      drop table auth.users, storage.objects, storage.buckets;
      ${fixtureSetup!.replace('alter role service_role bypassrls;', '')}`),
  );
  afterEach(() => runSql('rollback'));
  afterAll(() => client.end());

  return {
    loadSql,
    runSql,
    auditDatabase,
    measureAnonAccess,
    listFixDefects,
    listFindings: async (table: string) =>
      (await auditDatabase()).findings.filter((finding) => finding.table === table),
  };
}

// insufficient_privilege, then the three states for a relation that does not support the command
const DENIAL_SQL_STATES = ['42501', '42809', '55000', '0A000'];

function countDeniedRows(error: { code: string }) {
  if (!DENIAL_SQL_STATES.includes(error.code)) {
    throw error;
  }
  return 0;
}
