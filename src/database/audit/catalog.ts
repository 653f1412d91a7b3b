import { z } from 'zod';

import type { ExecuteSql } from '@/domain/execute-sql';

import { querySingleRow } from '../query-rows';
import { CATALOG_QUERY } from './catalog-query';

export const COMMANDS = ['select', 'insert', 'update', 'delete'] as const;
/** When an expression is true, from the least access to the most. `conditional` depends only on the row. */
export const POLICY_DECISIONS = ['never', 'undetermined', 'conditional', 'always'] as const;

const clauseSchema = z.object({
  sql: z.string(),
  asWritten: z.enum(POLICY_DECISIONS),
  forAnon: z.enum(POLICY_DECISIONS),
});

const policySchema = z.object({
  name: z.string(),
  command: z.enum([...COMMANDS, 'all']),
  roles: z.array(z.string()),
  isPermissive: z.boolean(),
  using: clauseSchema.nullable(),
  check: clauseSchema.nullable(),
});

const roleSchema = z.object({
  name: z.string(),
  bypassesRls: z.boolean(),
  /** The roles whose privileges and policies apply to it without SET ROLE. */
  inheritedRoles: z.array(z.string()),
  usableSchemas: z.array(z.string()),
});

const relationPropertiesSchema = z.object({
  schema: z.string(),
  kind: z.enum(['table', 'view', 'materializedView', 'foreignTable']),
  owner: z.string(),
  isPartition: z.boolean(),
  isRlsEnabled: z.boolean(),
  isRlsForced: z.boolean(),
  isSecurityInvoker: z.boolean(),
  isOwnedByEditor: z.boolean(),
  hasEditorPolicyGrant: z.boolean(),
  /** By API role. A privilege on one column counts. */
  grantedCommands: z.record(z.string(), z.array(z.enum(COMMANDS))),
  /** Empty for a table, whose fixes revoke nothing. */
  grantees: z.array(z.string()),
  ownerColumn: z.object({ name: z.string(), isText: z.boolean() }).nullable(),
  hasPolicies: z.boolean(),
  /** Has the SELECT policies only if RLS is off or a view refers to the table. */
  policies: z.array(policySchema),
  /** The SECURITY DEFINER functions that a view selects from. */
  definerFunctions: z.array(z.string()),
  /** The relations that a view refers to directly. */
  sources: z.array(z.object({ oid: z.int(), isGrantedToOwner: z.boolean() })),
});

const catalogSchema = z.object({
  tableCount: z.int(),
  policyCount: z.int(),
  roles: z.array(roleSchema),
  relationGroups: z.array(
    z.object({ properties: relationPropertiesSchema, members: z.array(z.tuple([z.int(), z.string()])) }),
  ),
});

export type Command = (typeof COMMANDS)[number];
export type PolicyDecision = (typeof POLICY_DECISIONS)[number];
export type Clause = z.infer<typeof clauseSchema>;
export type Policy = z.infer<typeof policySchema>;
export type Role = z.infer<typeof roleSchema>;
export type Relation = z.infer<typeof relationPropertiesSchema> & { oid: number; name: string };

export type Catalog = {
  tableCount: number;
  policyCount: number;
  /** Only the relations that can have a finding or explain one. */
  relationsByOid: Map<number, Relation>;
  /** The API roles and the owners of views. */
  rolesByName: Map<string, Role>;
  /** `anon` and then `authenticated`, where they exist. */
  apiRoles: Role[];
};

export async function readCatalog(executeSql: ExecuteSql): Promise<Catalog> {
  const row = await querySingleRow(executeSql, { query: CATALOG_QUERY, readOnly: true }, catalogSchema);
  const relations = row.relationGroups.flatMap(({ properties, members }) =>
    members.map(([oid, name]) => ({ ...properties, oid, name })),
  );
  const rolesByName = new Map(row.roles.map((role) => [role.name, role]));
  return {
    tableCount: row.tableCount,
    policyCount: row.policyCount,
    relationsByOid: new Map(relations.map((relation) => [relation.oid, relation])),
    rolesByName,
    apiRoles: ['anon', 'authenticated'].flatMap((name) => rolesByName.get(name) ?? []),
  };
}
