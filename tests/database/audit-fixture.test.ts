import type { AuditFinding } from '@/domain/audit';
import { quoteQualifiedName } from '@/sql/quote';
import { readFixture } from '@tests/support/fixtures';

import { formatFindings, getFixtureCaseSql, setUpAuditDatabase } from './audit-database';

type FixtureCase = {
  id: string;
  schema: string;
  name: string;
  expectedFindings: Pick<AuditFinding, 'code' | 'severity'>[];
  isAnonExposed: boolean;
};

const CASES: FixtureCase[] = JSON.parse(readFixture('rls-cases.json'));
const database = setUpAuditDatabase();

describe.each(CASES)('$id', ({ id, schema, name, expectedFindings, isAnonExposed }) => {
  beforeEach(() => database.loadSql(getFixtureCaseSql(id)));

  test('has the expected findings, and is open to anon only if anon reaches private rows', async () => {
    const findings = await database.listFindings(`${schema}.${name}`);

    expect(formatFindings(findings)).toEqual(formatFindings(expectedFindings));
    expect(findings.some((finding) => finding.isOpenToAnon)).toBe(isAnonExposed);
  });

  if (expectedFindings.length > 0) {
    test('each fix removes its finding and gives anon no more rows', async () => {
      expect(await database.listFixDefects(quoteQualifiedName(schema, name))).toEqual([]);
    });
  }
});

test.each([
  ['rls_disabled', 'Row-level security is off. Anyone with your public key can read and change every row.'],
  ['rls_disabled_column_grant', 'Row-level security is off. Anyone with your public key can read and update any row.'],
  [
    'rls_disabled_revoked',
    'Row-level security is off. Your API cannot reach it, because anon and authenticated have no privileges on it.',
  ],
  ['no_policies', 'No policies, so your API returns no rows.'],
  ['all_true_authenticated', 'Policy “policy_1” lets any signed-in user add, update and delete any row.'],
  ['all_true_service_role', 'is always true, but it applies only to service_role'],
  ['using_owner_check_true', 'lets any signed-in user save any values in the rows they can write.'],
  ['all_using_owner_check_true', 'Signed-out visitors can add rows through policy “policy_1”.'],
  ['owner_anon', 'names anon, but signed-out visitors never meet its condition.'],
  ['restrictive_false', 'names anon, but a restrictive policy blocks signed-out visitors.'],
  ['private_schema_true', 'Your API cannot reach it, because schema private is not exposed.'],
  ['view_owner_rights', 'can read, add, update and delete rows of public.view_owner_rights_base through this view.'],
])('the detail of %s says who can do what', async (caseId, expectedText) => {
  await database.loadSql(getFixtureCaseSql(caseId));

  const { findings } = await database.auditDatabase();

  expect(findings.map((finding) => finding.detail)).toContainEqual(expect.stringContaining(expectedText));
});

test('sorts by severity, with findings open to anon first and unreachable ones last', async () => {
  const caseIds = ['view_owner_rights', 'using_owner_check_true', 'all_true_service_role', 'no_policies', 'owner_anon'];
  await database.loadSql(caseIds.map(getFixtureCaseSql).reverse().join(''));

  const { findings } = await database.auditDatabase();

  expect(findings.map((finding) => finding.table)).toEqual(caseIds.map((caseId) => `public.${caseId}`));
});

test('leaves a table without RLS alone if its schema is not exposed', async () => {
  await database.loadSql(getFixtureCaseSql('api_schema_disabled'));

  expect((await database.auditDatabase(['public'])).findings).toEqual([]);
});

test('audits every schema of the user if the exposed schemas are unknown', async () => {
  await database.loadSql(getFixtureCaseSql('api_schema_disabled'));

  expect(formatFindings((await database.auditDatabase(null)).findings)).toEqual(['RLS_DISABLED high']);
});

test('keeps a public table without RLS high while the Data API is off', async () => {
  await database.loadSql(getFixtureCaseSql('rls_disabled'));

  expect((await database.auditDatabase([])).findings).toMatchObject([{ severity: 'high', isReachable: false }]);
});
