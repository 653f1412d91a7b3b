import { capitalizeText } from '@/domain/format';
import { formatTableName } from '@/domain/table';

import { listGrantedCommands, listGrantedRoles, type AuditContext } from './api-access';
import { COMMANDS, type Relation, type Role } from './catalog';
import type { FindingDraft, Fix } from './finding-draft';
import { describeApiRole, describeCommands, describeUnfilteredAccess, joinSentences, joinWords } from './finding-text';
import { buildEnableRls, quoteRelationName, quoteRoleNames } from './fix-sql';
import { inheritsRole, isSubjectToRls } from './policy-rules';
import { bypassesRls, listViewPaths, type ViewPath } from './view-paths';

/** Reports an exposed view, materialized view or foreign table that gives an API role rows without its policies. */
export function checkRlsBypass(context: AuditContext, relation: Relation): FindingDraft | null {
  if (!context.exposedSchemas.includes(relation.schema)) {
    return null;
  }
  if (relation.kind === 'foreignTable') {
    return checkUnfilteredRelation(context, relation, 'A foreign table has no row-level security.');
  }
  if (relation.definerFunctions.length > 0) {
    const causeText = `Its rows come from ${joinWords(relation.definerFunctions)}, which runs with its owner’s rights.`;
    return checkUnfilteredRelation(context, relation, causeText);
  }
  return checkView(context, relation);
}

function checkUnfilteredRelation(context: AuditContext, relation: Relation, causeText: string): FindingDraft | null {
  const [role] = listGrantedRoles(context, relation);
  if (role === undefined) {
    return null;
  }
  const accessText = describeUnfilteredAccess(role, listGrantedCommands(context, relation, role));
  return createDraft(role, joinSentences(causeText, accessText), buildRevokeFix(context, relation));
}

function checkView(context: AuditContext, view: Relation): FindingDraft | null {
  const bypassingPaths = listApiPaths(context, view).filter(bypassesRls);
  const role = bypassingPaths[0]?.caller;
  if (role === undefined) {
    return null;
  }
  const paths = bypassingPaths.filter((path) => path.caller === role);
  const commands = COMMANDS.filter((command) => paths.some((path) => path.commands.includes(command)));
  const detail = joinSentences(
    `${capitalizeText(describeApiRole(role))} can ${describeCommands(commands)} rows of ${describeTables(paths)} through this ${view.kind === 'view' ? 'view' : 'materialized view'}.`,
    'Only its query limits them, not their row-level security.',
  );
  return createDraft(role, detail, buildInvokerFix(context, view) ?? buildRevokeFix(context, view));
}

function createDraft(role: Role, detail: string, fix: Fix): FindingDraft {
  const isOpenToAnon = role.name === 'anon';
  return { code: 'RLS_DISABLED', severity: 'high', detail, isReachable: true, isOpenToAnon, policies: [], fix };
}

function listApiPaths(context: AuditContext, view: Relation): ViewPath[] {
  return context.apiRoles.flatMap((role) => listViewPaths(context, view, role));
}

function describeTables(paths: ViewPath[]): string {
  return joinWords(paths.map((path) => formatTableName(path.table)));
}

/** Returns the fix that applies the caller's policies, or null if that would leave a bypass or could widen access. */
function buildInvokerFix(context: AuditContext, view: Relation): Fix | null {
  const currentPaths = listApiPaths(context, view);
  const invokerPaths = listApiPaths(context, { ...view, isSecurityInvoker: true });
  const unprotectedPaths = invokerPaths.filter(bypassesRls);
  const isLimitedByOwner =
    view.sources.some((source) => !source.isGrantedToOwner) ||
    currentPaths.some(({ table, caller, checkedRole }) => checkedRole !== caller && isSubjectToRls(table, checkedRole));
  if (view.kind !== 'view' || isLimitedByOwner || !unprotectedPaths.every(isClosedByEnablingRls)) {
    return null;
  }
  const tables = [...new Set(unprotectedPaths.map((path) => path.table))];
  const views = view.isSecurityInvoker ? [] : [view];
  return {
    statements: [
      ...views.map((target) => `alter view ${quoteRelationName(target)}\n  set (security_invoker = true);`),
      ...tables.map(buildEnableRls),
    ],
    effect: joinSentences(
      'Blocks every row of this view that the caller’s own privileges and policies do not allow.',
      tables.length > 0 &&
        `It turns on row-level security for ${describeTables(unprotectedPaths)}, which blocks direct requests in the same way.`,
    ),
    canApply: [...views, ...tables].every((relation) => relation.isOwnedByEditor),
  };
}

function isClosedByEnablingRls(path: ViewPath): boolean {
  return path.table.kind === 'table' && !bypassesRls({ ...path, table: { ...path.table, isRlsEnabled: true } });
}

function buildRevokeFix(context: AuditContext, relation: Relation): Fix {
  const inheritedGrantees = relation.grantees.filter((name) =>
    context.apiRoles.some((role) => inheritsRole(role, name)),
  );
  const grantees = [...new Set([...context.apiRoles.map((role) => role.name), ...inheritedGrantees])];
  return {
    statements: [`revoke all on ${quoteRelationName(relation)}\n  from ${quoteRoleNames(grantees)};`],
    effect: `Blocks all reads and writes of ${formatTableName(relation)} by ${joinWords(grantees)}.`,
    canApply: relation.isOwnedByEditor,
  };
}
