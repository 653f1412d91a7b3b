import type { RowLookup } from '@/database/tables/read-row';
import type { TableRow } from '@/domain/table-row';

export const LOOKUP_FAILURE_TEXTS = {
  missing: 'The row was deleted or changed. Open it again from its table.',
  ambiguous: 'More than one row matches, and no key tells them apart. Use the SQL Editor to read them.',
};

/** Returns the row of `lookup`, or throws an error whose message is for the user. */
export function requireRow(lookup: RowLookup): TableRow {
  if (lookup.kind !== 'found') {
    throw new Error(LOOKUP_FAILURE_TEXTS[lookup.kind]);
  }
  return lookup.row;
}
