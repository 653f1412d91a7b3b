import type { Clause, Policy, Relation, Role } from './catalog';
import type { Fix } from './finding-draft';
import { describeCommands, formatPolicyName, joinSentences } from './finding-text';
import { buildAlterPolicy, buildDropPolicy, buildOwnerCondition } from './fix-sql';
import { inheritsRole, isAllowed, isAlwaysTrue, listClauses } from './policy-rules';

export type PolicyFix = { statement: string; effect: string };

export function combinePolicyFixes(table: Relation, fixes: PolicyFix[]): Fix {
  return {
    statements: fixes.map((fix) => fix.statement),
    effect: joinSentences(...fixes.map((fix) => fix.effect)),
    canApply: table.isOwnedByEditor || table.hasEditorPolicyGrant,
  };
}

/** Replaces each clause of `policy` that is always true. Any replacement of true can only narrow access. */
export function fixAlwaysTruePolicy(table: Relation, policy: Policy): PolicyFix {
  const name = formatPolicyName(policy);
  const otherClause = listClauses(policy).find((clause) => !isAlwaysTrue(clause));
  const restrictsNothing = !policy.isPermissive && otherClause === undefined;
  if (restrictsNothing || policy.roles.every((roleName) => roleName === 'service_role')) {
    return {
      statement: buildDropPolicy(table, policy),
      effect: `Drops ${name}. It has no effect, so this blocks nothing.`,
    };
  }

  function replaceTrueClauses(conditionSql: string): string {
    return buildAlterPolicy(table, policy, {
      usingSql: isAlwaysTrue(policy.using) ? conditionSql : undefined,
      checkSql: isAlwaysTrue(policy.check) ? conditionSql : undefined,
    });
  }

  // A USING condition already says whom the policy is for, who need not be the owner of the row.
  if (table.ownerColumn !== null && otherClause !== policy.using) {
    return {
      statement: replaceTrueClauses(buildOwnerCondition(table.ownerColumn)),
      effect: describeOwnerLimit(policy, table.ownerColumn.name),
    };
  }
  if (otherClause !== undefined) {
    return {
      statement: replaceTrueClauses(otherClause.sql),
      effect: `Applies the one condition of ${name} to existing and new rows alike, and blocks rows that fail it.`,
    };
  }
  return dropPermissivePolicy(table, policy);
}

/** Makes the permissive `policy` stop applying to `anon`. `isOpen` says that `anon` can write through it now. */
export function fixAnonPolicy(table: Relation, policy: Policy, anon: Role, isOpen: boolean): PolicyFix {
  const ownerColumn = isOpen ? table.ownerColumn : null;
  const roles = policy.roles.filter((roleName) => !inheritsRole(anon, roleName));
  const movesToSignedInUsers = roles.length === 0 && (policy.roles.includes('public') || ownerColumn !== null);
  if (movesToSignedInUsers && !inheritsRole(anon, 'authenticated')) {
    roles.push('authenticated');
  }
  if (roles.length === 0) {
    return dropPermissivePolicy(table, policy);
  }
  if (ownerColumn === null) {
    return {
      statement: buildAlterPolicy(table, policy, { roles }),
      effect: `Keeps ${formatPolicyName(policy)} for ${roles.join(', ')} only, which blocks signed-out visitors from using it to ${describePolicyCommands(policy)} rows.`,
    };
  }

  const ownerCondition = buildOwnerCondition(ownerColumn);
  function limitToOwner(clause: Clause | null): string | undefined {
    if (clause === null || !isAllowed(clause.forAnon)) {
      return undefined;
    }
    return clause.forAnon === 'always' ? ownerCondition : `${ownerCondition} and ${clause.sql}`;
  }
  return {
    statement: buildAlterPolicy(table, policy, {
      roles,
      usingSql: limitToOwner(policy.using),
      checkSql: limitToOwner(policy.check),
    }),
    effect: describeOwnerLimit(policy, ownerColumn.name),
  };
}

function dropPermissivePolicy(table: Relation, policy: Policy): PolicyFix {
  return {
    statement: buildDropPolicy(table, policy),
    effect: `Drops ${formatPolicyName(policy)}, which blocks everyone who relies on it to ${describePolicyCommands(policy)} rows.`,
  };
}

function describeOwnerLimit(policy: Policy, columnName: string): string {
  return `Limits ${formatPolicyName(policy)} to rows whose ${columnName} is the caller’s. That blocks signed-out visitors, and anyone who uses it to ${describePolicyCommands(policy)} other rows.`;
}

function describePolicyCommands({ command }: Policy): string {
  return command === 'all' ? 'read and change' : describeCommands([command]);
}
