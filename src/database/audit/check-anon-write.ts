import { SEVERITIES, type Severity } from '@/domain/audit';

import { getUnreachableReason, listGrantedCommands, type AuditContext } from './api-access';
import type { Command, Policy, Relation, Role, PolicyDecision } from './catalog';
import type { FindingDraft } from './finding-draft';
import { describeCommands, formatPolicyName, joinSentences } from './finding-text';
import { combinePolicyFixes, fixAnonPolicy } from './policy-fixes';
import { coversCommand, createSubject, evaluatePolicy, isAllowed, listClauses } from './policy-rules';

type Assessment = { policy: Policy; severity: Severity; detail: string };

/** Reports the policies of `table` that let `anon` write, may do so, or name it to no effect. */
export function checkAnonWrite(context: AuditContext, table: Relation): FindingDraft | null {
  const anon = context.rolesByName.get('anon');
  if (anon === undefined) {
    return null;
  }
  const grantedWrites = listGrantedCommands(context, table, anon).filter((command) => command !== 'select');
  const assessments = table.policies
    .filter((policy) => policy.isPermissive && policy.command !== 'select')
    .flatMap((policy) => assessPolicy(table, policy, anon, grantedWrites) ?? [])
    .sort((first, second) => SEVERITIES.indexOf(first.severity) - SEVERITIES.indexOf(second.severity));
  const severity = assessments[0]?.severity;
  if (severity === undefined) {
    return null;
  }
  const unreachableReason = getUnreachableReason(context, table);
  return {
    code: 'ANON_WRITE',
    severity,
    detail: joinSentences(
      ...assessments.map(({ detail }) => detail),
      unreachableReason,
      !table.isRlsEnabled && 'No policy limits anyone while row-level security is off.',
    ),
    isReachable: unreachableReason === null,
    isOpenToAnon: unreachableReason === null && severity === 'high',
    policies: assessments.map(({ policy }) => policy),
    fix: combinePolicyFixes(
      table,
      assessments.map((assessment) => fixAnonPolicy(table, assessment.policy, anon, assessment.severity === 'high')),
    ),
  };
}

function assessPolicy(table: Relation, policy: Policy, anon: Role, grantedWrites: Command[]): Assessment | null {
  const name = formatPolicyName(policy);
  const getDecision = (command: Command): PolicyDecision => evaluatePolicy(table, policy, command, createSubject(anon));

  const allowedWrites = grantedWrites.filter((command) => isAllowed(getDecision(command)));
  if (allowedWrites.length > 0) {
    const detail = `Signed-out visitors can ${describeCommands(allowedWrites)} rows through policy ${name}.`;
    return { policy, severity: 'high', detail };
  }
  const undeterminedWrites = grantedWrites.filter((command) => getDecision(command) === 'undetermined');
  if (undeterminedWrites.length > 0) {
    const detail = `Policy ${name} may allow signed-out visitors to ${describeCommands(undeterminedWrites)} rows. It depends on a function, a setting or another table.`;
    return { policy, severity: 'medium', detail };
  }
  const isConstantFalse = listClauses(policy).every((clause) => clause.asWritten === 'never');
  if (!policy.roles.includes('anon') || isConstantFalse) {
    return null;
  }
  const detail = `Policy ${name} names anon, but ${explainDenial(table, policy, anon, grantedWrites)}.`;
  return { policy, severity: 'low', detail };
}

function explainDenial(table: Relation, policy: Policy, anon: Role, grantedWrites: Command[]): string {
  if (!grantedWrites.some((command) => coversCommand(policy, command))) {
    return 'signed-out visitors lack the privilege for that write';
  }
  const unrestrictedTable = { ...table, policies: table.policies.filter((other) => other.isPermissive) };
  const passesUnrestricted = grantedWrites.some(
    (command) => evaluatePolicy(unrestrictedTable, policy, command, createSubject(anon)) !== 'never',
  );
  return passesUnrestricted
    ? 'a restrictive policy blocks signed-out visitors'
    : 'signed-out visitors never meet its condition';
}
