import { getResultRowCount, type DryRunEffect, type RowsResult, type SqlResult } from '@/database/user-sql/sql-result';
import { formatCount, formatNumber } from '@/domain/format';

export function describeResult(result: SqlResult): string {
  const rowCount = getResultRowCount(result);
  const countText = formatCount(rowCount ?? 0, 'row');
  switch (result.kind) {
    case 'rows':
      if (result.totalRowCount === null) {
        return result.rows.length === 0 ? 'Result too large' : `First ${countText}`;
      }
      return result.isWrite ? `${countText} affected` : countText;
    case 'affectedCount':
      return `${countText} affected`;
    case 'done':
      return result.isRolledBack ? 'Rolled back' : 'Done';
    case 'dryRun':
      return rowCount === undefined ? 'Would succeed' : `Would affect ${countText}`;
  }
}

/** Returns why `result` does not hold every row exactly, or null if it does. */
export function describeCap({ cap, rows, totalRowCount, canBeRounded }: RowsResult): string | null {
  const shownText =
    totalRowCount === null
      ? formatCount(rows.length, 'row')
      : `${formatNumber(rows.length)} of ${formatCount(totalRowCount, 'row')}`;
  switch (cap) {
    case null:
      return canBeRounded
        ? 'Supabase can round numbers in this statement’s output. Use SELECT for exact values.'
        : null;
    case 'addedLimit':
      return `Free adds LIMIT ${rows.length}. There may be more rows.`;
    case 'rowCount':
      return `Capped at ${shownText}. Narrow the query to see the rest.`;
    case 'byteCount':
      return `Capped at ${shownText} by size. Select fewer or shorter columns to see more.`;
  }
}

export function describeEffect({ kind, rowCount, hasUncountedWrites }: DryRunEffect): string {
  const text = {
    affected: `Would affect ${formatCount(rowCount, 'row')}`,
    returned: `Would return ${formatCount(rowCount, 'row')}`,
    uncounted: 'Would succeed, with no row count',
  }[kind];
  return hasUncountedWrites ? `${text}. Rows changed inside WITH are not counted.` : text;
}
