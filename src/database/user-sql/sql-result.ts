export type RowsResult = {
  kind: 'rows';
  columnNames: string[];
  /** PostgreSQL's own text of each value. Null is SQL NULL. */
  rows: (string | null)[][];
  /** How many rows the statement produced, or null if it was not read to its end. */
  totalRowCount: number | null;
  /** The limit that `rows` reached. `addedLimit` means that the appended LIMIT was filled, so more rows can exist. */
  cap: 'rowCount' | 'byteCount' | 'addedLimit' | null;
  /** True if the rows come from the RETURNING clause of a write. */
  isWrite: boolean;
  /** True if a value of a statement that cannot run in a cursor has passed through a JavaScript number. */
  canBeRounded?: boolean;
};

/** What one statement of a dry run did before the rollback. */
export type DryRunEffect = {
  statementText: string;
  /** `uncounted` is a statement that reports no meaningful count, such as DDL or TRUNCATE. */
  kind: 'affected' | 'returned' | 'uncounted';
  rowCount: number;
  /** PostgreSQL does not count the rows that a data-modifying CTE changes. */
  hasUncountedWrites: boolean;
};

export type SqlResult =
  | RowsResult
  | { kind: 'affectedCount'; rowCount: number }
  | { kind: 'done'; isRolledBack: boolean }
  | { kind: 'dryRun'; effects: DryRunEffect[] };

/** Returns the rows that `result` returned or affected, or undefined if it has no count. */
export function getResultRowCount(result: SqlResult): number | undefined {
  switch (result.kind) {
    case 'rows':
      return result.totalRowCount ?? result.rows.length;
    case 'affectedCount':
      return result.rowCount;
    case 'done':
      return undefined;
    case 'dryRun': {
      // A total would understate the effect of a script with an uncounted change.
      const isCounted = result.effects.every((effect) => effect.kind !== 'uncounted' && !effect.hasUncountedWrites);
      const writes = result.effects.filter(({ kind }) => kind === 'affected');
      return isCounted && writes.length > 0 ? writes.reduce((sum, { rowCount }) => sum + rowCount, 0) : undefined;
    }
  }
}
