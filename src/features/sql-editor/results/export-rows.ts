import { unparse } from 'papaparse';

import type { RowsResult } from '@/database/user-sql/sql-result';

type Rows = Pick<RowsResult, 'columnNames' | 'rows'>;

// A spreadsheet evaluates a cell that starts like this. A plain negative number is not a formula.
const FORMULA_PATTERN = /^(?!-\d+(\.\d+)?(e[+-]?\d+)?$)(\s*[=+\-@]|[\t\r])/;

/** NULL is an empty field and empty text is `""`, as in PostgreSQL's own CSV. */
export function formatDelimitedText({ columnNames, rows }: Rows, delimiter: ',' | '\t'): string {
  return unparse([columnNames, ...rows], {
    delimiter,
    escapeFormulae: FORMULA_PATTERN,
    quotes: (value) => value === '',
  });
}

/** Values stay strings, so that no digit is lost. The text is assembled by hand because an object reorders numeric keys. */
export function formatJson({ columnNames, rows }: Rows): string {
  const keys = getUniqueNames(columnNames).map((name) => JSON.stringify(name));
  const objects = rows.map(
    (row) => `\n  {${keys.map((key, index) => `${key}: ${JSON.stringify(row[index])}`).join(', ')}}`,
  );
  return `[${objects.join(',')}\n]\n`;
}

/** A repeated name gets the first suffix `_2`, `_3`, … that no other column has. */
function getUniqueNames(columnNames: readonly string[]): string[] {
  const usedNames = new Set(columnNames);
  return columnNames.map((name, index) => {
    if (columnNames.indexOf(name) === index) {
      return name;
    }
    let suffix = 2;
    while (usedNames.has(`${name}_${suffix}`)) {
      suffix += 1;
    }
    usedNames.add(`${name}_${suffix}`);
    return `${name}_${suffix}`;
  });
}
