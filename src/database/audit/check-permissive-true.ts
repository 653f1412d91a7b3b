import { getUnreachableReason, listGrantedCommands, type AuditContext } from './api-access';
import type { Policy, Relation, Role } from './catalog';
import type { FindingDraft } from './finding-draft';
import { describeApiRole, describeCommands, formatPolicyName, joinSentences, joinWords } from './finding-text';
import { combinePolicyFixes, fixAlwaysTruePolicy } from './policy-fixes';
import { appliesToRole, createSubject, evaluatePolicy, isAllowed, isAlwaysTrue, listClauses } from './policy-rules';

type Assessment = Pick<FindingDraft, 'detail' | 'isReachable' | 'isOpenToAnon'>;

/** Reports the write policies of `table` that have a clause which is always true, whichever roles they name. */
export function checkPermissiveTrue(context: AuditContext, table: Relation): FindingDraft | null {
  const policies = table.policies.filter(
    (policy) => policy.command !== 'select' && listClauses(policy).some(isAlwaysTrue),
  );
  if (policies.length === 0) {
    return null;
  }
  const assessments = policies
    .map((policy) => assessPolicy(context, table, policy))
    .sort((first, second) => Number(second.isReachable) - Number(first.isReachable));
  return {
    code: 'PERMISSIVE_TRUE',
    severity: 'high',
    detail: joinSentences(...assessments.map(({ detail }) => detail), getUnreachableReason(context, table)),
    isReachable: assessments.some(({ isReachable }) => isReachable),
    isOpenToAnon: assessments.some(({ isOpenToAnon }) => isOpenToAnon),
    policies,
    fix: combinePolicyFixes(
      table,
      policies.map((policy) => fixAlwaysTruePolicy(table, policy)),
    ),
  };
}

function assessPolicy(context: AuditContext, table: Relation, policy: Policy): Assessment {
  const statement = `Policy ${formatPolicyName(policy)} is always true`;
  const unreachable = { isReachable: false, isOpenToAnon: false };
  if (getUnreachableReason(context, table) !== null) {
    return { ...unreachable, detail: `${statement}.` };
  }
  const [assessment] = context.apiRoles.flatMap((role) => assessForRole(context, table, policy, role) ?? []);
  return assessment ?? { ...unreachable, detail: `${statement}, but ${explainNoEffect(context, policy)}.` };
}

/** Returns null if `policy` lets `role` write nothing. */
function assessForRole(context: AuditContext, table: Relation, policy: Policy, role: Role): Assessment | null {
  const writes = listGrantedCommands(context, table, role)
    .filter((command) => command !== 'select')
    .map((command) => ({ command, decision: evaluatePolicy(table, policy, command, createSubject(role)) }))
    .filter(({ decision }) => decision !== 'never');
  if (writes.length === 0) {
    return null;
  }
  const unlimitedCommands = writes.filter(({ decision }) => decision === 'always').map(({ command }) => command);
  const limitedAction = isAlwaysTrue(policy.using)
    ? `${describeCommands(writes.map(({ command }) => command))} any row that passes the remaining checks`
    : 'save any values in the rows they can write';
  const action = unlimitedCommands.length > 0 ? `${describeCommands(unlimitedCommands)} any row` : limitedAction;
  return {
    detail: `Policy ${formatPolicyName(policy)} lets ${describeApiRole(role)} ${action}.`,
    isReachable: true,
    isOpenToAnon: role.name === 'anon' && writes.some(({ decision }) => isAllowed(decision)),
  };
}

function explainNoEffect(context: AuditContext, policy: Policy): string {
  if (!policy.isPermissive) {
    return 'it is restrictive, so it gives no one access';
  }
  if (!context.apiRoles.some((role) => appliesToRole(policy, role))) {
    return `it applies only to ${joinWords(policy.roles)}, not to visitors or signed-in users`;
  }
  return 'privileges or other conditions block those writes for visitors and signed-in users';
}
