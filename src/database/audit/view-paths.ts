import { COMMANDS, type Catalog, type Command, type Relation, type Role } from './catalog';
import { createSubject, evaluatePolicy, isSubjectToRls } from './policy-rules';

/** How a query on a view arrives at one of the tables below it. */
export type ViewPath = {
  table: Relation;
  /** The API role that queries the view. */
  caller: Role;
  /** The role whose privileges and policies PostgreSQL checks on `table`. */
  checkedRole: Role;
  /** The commands that the caller's privileges allow along the path. */
  commands: Command[];
  /** True if the rows come from a materialized view, which no policy filters for the caller. */
  isMaterialized: boolean;
};

type Traversal = Pick<ViewPath, 'commands' | 'isMaterialized'> & { currentUser: Role; visitedOids: number[] };

/** Returns the tables that `caller` reaches through `view`, also by way of other views. */
export function listViewPaths(catalog: Catalog, view: Relation, caller: Role): ViewPath[] {
  function visitView(current: Relation, traversal: Traversal): ViewPath[] {
    const owner = catalog.rolesByName.get(current.owner);
    if (owner === undefined || traversal.visitedOids.includes(current.oid)) {
      return [];
    }
    const visitedOids = [...traversal.visitedOids, current.oid];
    const isMaterialized = traversal.isMaterialized || current.kind === 'materializedView';
    // REFRESH runs as the owner. A security_invoker view checks the current user even below a view that is not one.
    const currentUser = current.kind === 'materializedView' ? owner : traversal.currentUser;
    const checkedRole = current.isSecurityInvoker ? currentUser : owner;

    return current.sources.flatMap(({ oid, isGrantedToOwner }) => {
      const source = catalog.relationsByOid.get(oid);
      if (source === undefined || (checkedRole === owner && !isGrantedToOwner && !isMaterialized)) {
        return [];
      }
      const sourceCommands: readonly Command[] = source.grantedCommands[checkedRole.name] ?? COMMANDS;
      const commands = traversal.commands.filter((command) => sourceCommands.includes(command));
      return source.kind === 'view' || source.kind === 'materializedView'
        ? visitView(source, { commands, isMaterialized, currentUser, visitedOids })
        : [{ table: source, caller, checkedRole, commands, isMaterialized }];
    });
  }

  const commands = caller.usableSchemas.includes(view.schema) ? (view.grantedCommands[caller.name] ?? []) : [];
  return visitView(view, { commands, isMaterialized: false, currentUser: caller, visitedOids: [] }).filter(
    (path) => path.commands.length > 0,
  );
}

/** Returns true if no policy filters `path`, or if it allows what the caller could not do on the table itself. */
export function bypassesRls({ table, caller, checkedRole, commands, isMaterialized }: ViewPath): boolean {
  if (isMaterialized || !isSubjectToRls(table, checkedRole)) {
    return true;
  }
  return commands.some((command) =>
    table.policies.some((policy) => {
      const viewDecision = evaluatePolicy(table, policy, command, createSubject(caller, checkedRole));
      const isGranted = table.grantedCommands[caller.name]?.includes(command);
      const directDecision = isGranted ? evaluatePolicy(table, policy, command, createSubject(caller)) : 'never';
      return viewDecision !== 'never' && viewDecision !== directDecision;
    }),
  );
}
