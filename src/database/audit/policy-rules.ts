import {
  POLICY_DECISIONS,
  type Clause,
  type Command,
  type Policy,
  type Relation,
  type Role,
  type PolicyDecision,
} from './catalog';

/** `role` selects the policies and `claims` the decision of each. They name different users behind a view. */
export type PolicySubject = { role: Role; claims: 'forAnon' | 'asWritten' };

export function createSubject(caller: Role, checkedRole: Role = caller): PolicySubject {
  return { role: checkedRole, claims: caller.name === 'anon' ? 'forAnon' : 'asWritten' };
}

/** Returns true if a grant or a policy for `roleName` applies to `role`. */
export function inheritsRole(role: Role, roleName: string): boolean {
  return roleName === 'public' || roleName === role.name || role.inheritedRoles.includes(roleName);
}

export function appliesToRole(policy: Policy, role: Role): boolean {
  return policy.roles.some((roleName) => inheritsRole(role, roleName));
}

export function isSubjectToRls(table: Relation, role: Role): boolean {
  const isExemptOwner = inheritsRole(role, table.owner) && !table.isRlsForced;
  return table.isRlsEnabled && !role.bypassesRls && !isExemptOwner;
}

export function listClauses(policy: Policy): Clause[] {
  return [policy.using, policy.check].filter((clause) => clause !== null);
}

export function isAlwaysTrue(clause: Clause | null): boolean {
  return clause?.asWritten === 'always';
}

export function isAllowed(decision: PolicyDecision): boolean {
  return decision === 'always' || decision === 'conditional';
}

export function coversCommand(policy: Policy, command: Command): boolean {
  return policy.command === 'all' || policy.command === command;
}

/** Returns when `policy` lets `subject` run `command`, given the other policies of `table`. It ignores privileges. */
export function evaluatePolicy(
  table: Relation,
  policy: Policy,
  command: Command,
  subject: PolicySubject,
): PolicyDecision {
  const policies = table.policies.filter(
    (other) => coversCommand(other, command) && appliesToRole(other, subject.role),
  );
  if (!policy.isPermissive || !policies.includes(policy)) {
    return 'never';
  }
  const restrictivePolicies = policies.filter((other) => !other.isPermissive);

  // A missing clause grants nothing in a permissive policy, and restricts nothing in a restrictive one.
  function evaluateClauses(permissivePolicies: Policy[], getClause: (policy: Policy) => Clause | null): PolicyDecision {
    return combineWithAnd([
      combineWithOr(permissivePolicies.map((other) => getClause(other)?.[subject.claims] ?? 'never')),
      ...restrictivePolicies.map((other) => getClause(other)?.[subject.claims] ?? 'always'),
    ]);
  }

  switch (command) {
    case 'select':
    case 'delete':
      return evaluateClauses([policy], getExistingRowClause);
    case 'insert':
      return evaluateClauses([policy], getNewRowClause);
    case 'update': {
      // The new row can pass the check of any permissive policy, not only of the one that admitted the old row.
      const permissivePolicies = policies.filter((other) => other.isPermissive);
      return combineWithAnd([
        evaluateClauses([policy], getExistingRowClause),
        evaluateClauses(permissivePolicies, getNewRowClause),
      ]);
    }
  }
}

function getExistingRowClause(policy: Policy): Clause | null {
  return policy.using;
}

function getNewRowClause(policy: Policy): Clause | null {
  return policy.check ?? policy.using;
}

function combineWithOr(decisions: PolicyDecision[]): PolicyDecision {
  return [...POLICY_DECISIONS].reverse().find((decision) => decisions.includes(decision)) ?? 'never';
}

function combineWithAnd(decisions: PolicyDecision[]): PolicyDecision {
  return POLICY_DECISIONS.find((decision) => decisions.includes(decision)) ?? 'always';
}
