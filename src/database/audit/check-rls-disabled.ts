import { getUnreachableReason, listGrantedCommands, listGrantedRoles, type AuditContext } from './api-access';
import type { Relation, Role } from './catalog';
import type { FindingDraft, Fix } from './finding-draft';
import { describeUnfilteredAccess, joinSentences } from './finding-text';
import { buildCreatePolicy, buildEnableRls, buildOwnerCondition, quoteRelationName, quoteRoleNames } from './fix-sql';
import { inheritsRole, isSubjectToRls } from './policy-rules';

/** Reports a table in `public` or an exposed schema whose RLS is off, or does not bind an API role. */
export function checkRlsDisabled(context: AuditContext, table: Relation): FindingDraft | null {
  if (table.schema !== 'public' && !context.exposedSchemas.includes(table.schema)) {
    return null;
  }
  const exemptRoles = listGrantedRoles(context, table).filter((role) => !isSubjectToRls(table, role));
  const [role] = exemptRoles;
  if (table.isRlsEnabled && role === undefined) {
    return null;
  }
  const unreachableReason = getUnreachableReason(context, table);
  const accessText = role !== undefined && describeUnfilteredAccess(role, listGrantedCommands(context, table, role));
  const causeText = table.isRlsEnabled && role ? describeExemption(role) : 'Row-level security is off.';
  return {
    code: 'RLS_DISABLED',
    severity: 'high',
    detail: joinSentences(causeText, unreachableReason ?? accessText, describePartition(table)),
    isReachable: unreachableReason === null,
    isOpenToAnon: unreachableReason === null && role?.name === 'anon',
    policies: table.policies,
    fix: table.isRlsEnabled ? buildExemptionFix(table, exemptRoles) : buildEnableFix(table),
  };
}

function describeExemption(role: Role): string {
  return `Row-level security skips ${role.name}, which ${role.bypassesRls ? 'has BYPASSRLS' : 'owns this table'}.`;
}

function describePartition(table: Relation): string | null {
  return table.isPartition ? 'A partition that is queried directly ignores the policies of its parent.' : null;
}

function buildEnableFix(table: Relation): Fix {
  const fix = { statements: [buildEnableRls(table)], canApply: table.isOwnedByEditor };
  if (table.hasPolicies) {
    return { ...fix, effect: 'Blocks every API request that the existing policies do not allow. Review those too.' };
  }
  if (table.ownerColumn === null || table.isPartition) {
    return {
      ...fix,
      effect:
        'Blocks all reads and writes of this table by visitors and signed-in users until you add a policy. Secret keys keep working.',
    };
  }
  const ownerPolicy = buildCreatePolicy(table, {
    name: 'Users manage their own rows',
    command: 'all',
    isPermissive: true,
    roles: ['authenticated'],
    usingSql: buildOwnerCondition(table.ownerColumn),
  });
  return {
    ...fix,
    statements: [...fix.statements, ownerPolicy],
    effect: `Blocks signed-out visitors, and limits signed-in users to rows whose ${table.ownerColumn.name} is theirs.`,
  };
}

function buildExemptionFix(table: Relation, exemptRoles: Role[]): Fix {
  const statements = exemptRoles
    .filter((role) => role.bypassesRls)
    .map((role) => `alter role ${quoteRoleNames([role.name])} nobypassrls;`);
  // The platform reserves changes to the API roles for superusers.
  const canApply = statements.length === 0 && table.isOwnedByEditor;
  if (exemptRoles.some((role) => inheritsRole(role, table.owner))) {
    statements.push(`alter table ${quoteRelationName(table)}\n  force row level security;`);
  }
  return { statements, canApply, effect: 'Blocks every API request that the policies of this table do not allow.' };
}
