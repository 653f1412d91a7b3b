import { formatTableName } from '@/domain/table';

import type { Catalog, Command, Relation, Role } from './catalog';
import { listViewPaths } from './view-paths';

/** Storage and Realtime query these as the API roles, whichever schemas the Data API exposes. */
const SERVICE_TABLES = ['storage.objects', 'storage.buckets', 'realtime.messages'];

export type AuditContext = Catalog & {
  exposedSchemas: readonly string[];
  /** The tables that an exposed view queries as its caller. That requires no access to their own schema. */
  invokedTableOids: Set<number>;
};

export function createAuditContext(catalog: Catalog, exposedSchemas: readonly string[]): AuditContext {
  const invokedTableOids = [...catalog.relationsByOid.values()]
    .filter((relation) => exposedSchemas.includes(relation.schema))
    .flatMap((relation) => catalog.apiRoles.flatMap((role) => listViewPaths(catalog, relation, role)))
    .filter((path) => path.checkedRole === path.caller)
    .map((path) => path.table.oid);
  return { ...catalog, exposedSchemas, invokedTableOids: new Set(invokedTableOids) };
}

export function isExposed(context: AuditContext, relation: Relation): boolean {
  return (
    context.exposedSchemas.includes(relation.schema) ||
    context.invokedTableOids.has(relation.oid) ||
    SERVICE_TABLES.includes(formatTableName(relation))
  );
}

/** Returns the commands that the schema, table and column privileges of the API role `role` allow. */
export function listGrantedCommands(context: AuditContext, relation: Relation, role: Role): Command[] {
  const canResolveName = role.usableSchemas.includes(relation.schema) || context.invokedTableOids.has(relation.oid);
  return canResolveName ? (relation.grantedCommands[role.name] ?? []) : [];
}

/** Returns the API roles that have any privilege on `relation`, `anon` first. */
export function listGrantedRoles(context: AuditContext, relation: Relation): Role[] {
  return context.apiRoles.filter((role) => listGrantedCommands(context, relation, role).length > 0);
}

/** Returns the sentence that says why no API role can reach `relation`, or null if one can. */
export function getUnreachableReason(context: AuditContext, relation: Relation): string | null {
  if (!isExposed(context, relation)) {
    return `Your API cannot reach it, because schema ${relation.schema} is not exposed.`;
  }
  if (listGrantedRoles(context, relation).length > 0) {
    return null;
  }
  return context.apiRoles.some((role) => role.usableSchemas.includes(relation.schema))
    ? 'Your API cannot reach it, because anon and authenticated have no privileges on it.'
    : `Your API cannot reach it, because anon and authenticated cannot use schema ${relation.schema}.`;
}
