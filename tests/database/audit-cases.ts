import { formatFindings, type setUpAuditDatabase } from './audit-database';

/** `sql` creates `public.items`. `anonCommands` are those with which `anon` really reaches its rows. */
export type AuditCase = [title: string, sql: string, expectedFindings: string[], anonCommands: string];

export const ALL_COMMANDS = 'select insert update delete';
export const ANON_HIGH = 'ANON_WRITE high';
export const ANON_MEDIUM = 'ANON_WRITE medium';
export const ANON_LOW = 'ANON_WRITE low';
export const ALWAYS_TRUE = 'PERMISSIVE_TRUE high';
export const RLS_DISABLED = 'RLS_DISABLED high';

export function buildOpenTable(name: string) {
  return `
    create table ${name} (id int, owner_id uuid, is_published boolean, body text, editor_ids uuid[]);
    insert into ${name} values (1, gen_random_uuid(), true, 'published', '{}'), (2, gen_random_uuid(), false, 'private', '{}');`;
}

/** Each of `policies` is the text of a CREATE POLICY statement after the table's name. */
export function buildRlsTable(name: string, ...policies: string[]) {
  return `
    ${buildOpenTable(name)}
    alter table ${name} enable row level security;
    ${policies.map((policy, index) => `create policy policy_${index} on ${name} ${policy};`).join('\n')}`;
}

export function describeAuditCases(database: ReturnType<typeof setUpAuditDatabase>, cases: AuditCase[]) {
  describe.each(cases)('%s', (_title, sql, expectedFindings, anonCommands) => {
    beforeEach(() => database.loadSql(sql));

    test('has the findings that match what anon can really do', async () => {
      const findings = await database.listFindings('public.items');
      const access = Object.entries(await database.measureAnonAccess('public.items'));

      expect({
        findings: formatFindings(findings),
        anonCommands: access.flatMap(([command, rowCount]) => (rowCount > 0 ? command : [])).join(' '),
      }).toEqual({ findings: expectedFindings, anonCommands });
    });

    if (expectedFindings.length > 0) {
      test('each fix removes its finding and gives anon no more rows', async () => {
        expect(await database.listFixDefects('public.items')).toEqual([]);
      });
    }
  });
}
