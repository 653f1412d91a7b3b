import { PLATFORM_SCHEMAS } from '@/domain/platform-schemas';

import { getUnreachableReason, listGrantedRoles, type AuditContext } from './api-access';
import type { Relation } from './catalog';
import type { FindingDraft } from './finding-draft';
import { buildCreatePolicy, buildOwnerCondition } from './fix-sql';
import { combinePolicyFixes, type PolicyFix } from './policy-fixes';
import { isSubjectToRls } from './policy-rules';

export function checkNoPolicies(context: AuditContext, table: Relation): FindingDraft | null {
  if (!table.isRlsEnabled || table.hasPolicies) {
    return null;
  }
  const unreachableReason = getUnreachableReason(context, table);
  const isMeantForApi = unreachableReason === null && !table.isPartition && !PLATFORM_SCHEMAS.includes(table.schema);
  return {
    code: 'NO_POLICIES',
    severity: 'medium',
    detail: unreachableReason === null ? describeDefaultDenial(context, table) : `No policies. ${unreachableReason}`,
    isReachable: unreachableReason === null,
    isOpenToAnon: false,
    policies: [],
    fix: combinePolicyFixes(table, [buildFirstPolicy(table, isMeantForApi ? table.ownerColumn : null)]),
  };
}

function describeDefaultDenial(context: AuditContext, table: Relation): string {
  if (listGrantedRoles(context, table).some((role) => !isSubjectToRls(table, role))) {
    return 'No policies, so only roles that skip row-level security get rows.';
  }
  return table.isPartition
    ? 'No policies, so your API returns the rows of this partition only through its parent.'
    : 'No policies, so your API returns no rows.';
}

function buildFirstPolicy(table: Relation, ownerColumn: Relation['ownerColumn']): PolicyFix {
  if (ownerColumn === null) {
    return {
      statement: buildCreatePolicy(table, {
        name: 'No API access',
        command: 'all',
        isPermissive: true,
        usingSql: 'false',
      }),
      effect: 'Keeps blocking visitors and signed-in users, and records that you mean to. Secret keys keep working.',
    };
  }
  return {
    statement: buildCreatePolicy(table, {
      name: 'Users read their own rows',
      command: 'select',
      isPermissive: true,
      roles: ['authenticated'],
      usingSql: buildOwnerCondition(ownerColumn),
    }),
    effect: `Lets signed-in users read rows whose ${ownerColumn.name} is theirs. Writes and signed-out visitors stay blocked.`,
  };
}
