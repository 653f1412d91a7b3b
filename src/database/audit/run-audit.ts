import { SEVERITIES, type AuditFinding, type AuditReport } from '@/domain/audit';
import type { ExecuteSql } from '@/domain/execute-sql';
import { PLATFORM_SCHEMAS } from '@/domain/platform-schemas';
import { formatTableName } from '@/domain/table';

import { createAuditContext } from './api-access';
import { readCatalog, type Catalog, type Relation } from './catalog';
import { checkAnonWrite } from './check-anon-write';
import { checkNoPolicies } from './check-no-policies';
import { checkPermissiveTrue } from './check-permissive-true';
import { checkRlsBypass } from './check-rls-bypass';
import { checkRlsDisabled } from './check-rls-disabled';
import type { FindingDraft } from './finding-draft';
import { joinSentences } from './finding-text';
import { buildCreatePolicy } from './fix-sql';

const TABLE_CHECKS = [checkRlsDisabled, checkNoPolicies, checkPermissiveTrue, checkAnonWrite];

/** Null means unknown: every schema that the platform does not manage is then audited as if it were exposed. */
type ExposedSchemas = readonly string[] | null;

/** Audits a database in one read-only request. A promise of `exposedSchemas` is awaited alongside that request. */
export async function runAudit(
  executeSql: ExecuteSql,
  exposedSchemas: ExposedSchemas | Promise<ExposedSchemas>,
): Promise<AuditReport> {
  const [catalog, schemas] = await Promise.all([readCatalog(executeSql), exposedSchemas]);
  const context = createAuditContext(catalog, schemas ?? listUserSchemas(catalog));
  const findings = [...catalog.relationsByOid.values()].flatMap((relation) =>
    (relation.kind === 'table' ? TABLE_CHECKS : [checkRlsBypass])
      .flatMap((checkRelation) => checkRelation(context, relation) ?? [])
      .map((draft) => createFinding(relation, draft)),
  );
  return { findings: findings.sort(compareFindings), tableCount: catalog.tableCount, policyCount: catalog.policyCount };
}

function listUserSchemas(catalog: Catalog): string[] {
  const schemas = new Set([...catalog.relationsByOid.values()].map((relation) => relation.schema));
  return [...schemas].filter((schema) => !PLATFORM_SCHEMAS.includes(schema));
}

function createFinding(relation: Relation, { policies, fix, ...draft }: FindingDraft): AuditFinding {
  const table = formatTableName(relation);
  const isUserStoragePolicy = table === 'storage.objects' && policies.length > 0;
  return {
    ...draft,
    id: `${relation.oid}-${draft.code}`,
    table,
    detail: joinSentences(draft.detail, !fix.canApply && 'Your database role cannot apply the fix.'),
    policyDefinitions: policies.map((policy) =>
      buildCreatePolicy(relation, { ...policy, usingSql: policy.using?.sql, checkSql: policy.check?.sql }),
    ),
    fixSql: fix.statements.join('\n\n'),
    fixEffect: fix.effect,
    canApplyFix: fix.canApply,
    isPlatformManaged: PLATFORM_SCHEMAS.includes(relation.schema) && !isUserStoragePolicy,
  };
}

function compareFindings(first: AuditFinding, second: AuditFinding): number {
  return (
    SEVERITIES.indexOf(first.severity) - SEVERITIES.indexOf(second.severity) ||
    Number(second.isReachable) - Number(first.isReachable) ||
    Number(second.isOpenToAnon) - Number(first.isOpenToAnon) ||
    first.table.localeCompare(second.table)
  );
}
