import { quoteIdentifierIfNeeded } from '@/sql/quote';

import type { Policy, Relation } from './catalog';

type PolicyParts = { roles?: string[]; usingSql?: string; checkSql?: string };

export function quoteRelationName({ schema, name }: Relation): string {
  return `${quoteIdentifierIfNeeded(schema)}.${quoteIdentifierIfNeeded(name)}`;
}

export function quoteRoleNames(roleNames: string[]): string {
  return roleNames.map(quoteIdentifierIfNeeded).join(', ');
}

/** Returns the condition that a row belongs to the caller. It is never true for `anon`. */
export function buildOwnerCondition({ name, isText }: NonNullable<Relation['ownerColumn']>): string {
  return `${quoteIdentifierIfNeeded(name)} = (select auth.uid())${isText ? '::text' : ''}`;
}

export function buildEnableRls(table: Relation): string {
  return `alter table ${quoteRelationName(table)}\n  enable row level security;`;
}

export function buildCreatePolicy(
  table: Relation,
  policy: Pick<Policy, 'name' | 'command' | 'isPermissive'> & PolicyParts,
): string {
  return joinLines([
    `create policy ${quotePolicyTarget(table, policy.name)}`,
    !policy.isPermissive && 'as restrictive',
    `for ${policy.command}`,
    ...listPartLines(policy),
  ]);
}

/** Omitted `parts` keep their current value. */
export function buildAlterPolicy(table: Relation, policy: Policy, parts: PolicyParts): string {
  return joinLines([`alter policy ${quotePolicyTarget(table, policy.name)}`, ...listPartLines(parts)]);
}

export function buildDropPolicy(table: Relation, policy: Policy): string {
  return `drop policy ${quotePolicyTarget(table, policy.name)};`;
}

function quotePolicyTarget(table: Relation, policyName: string): string {
  return `${quoteIdentifierIfNeeded(policyName)}\n  on ${quoteRelationName(table)}`;
}

function listPartLines({ roles, usingSql, checkSql }: PolicyParts): (string | undefined)[] {
  return [
    roles && `to ${quoteRoleNames(roles)}`,
    usingSql && `using (${usingSql})`,
    checkSql && `with check (${checkSql})`,
  ];
}

function joinLines(lines: (string | undefined | false)[]): string {
  return `${lines.filter(Boolean).join('\n  ')};`;
}
