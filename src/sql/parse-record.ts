/**
 * Parses PostgreSQL's text form of a record, such as `(1,,"a ""b""")`. An unquoted empty field is NULL.
 * `()` is ambiguous: it yields one NULL, so the caller handles a record without fields.
 */
export function parseRecord(record: string): (string | null)[] {
  const fields: (string | null)[] = [];
  const closingOffset = record.length - 1;
  let start = 1;
  while (start <= closingOffset) {
    const isQuoted = record[start] === '"';
    const commaOffset = record.indexOf(',', isQuoted ? findClosingQuote(record, start) : start);
    const end = commaOffset === -1 ? closingOffset : commaOffset;
    if (isQuoted) {
      fields.push(record.slice(start + 1, end - 1).replace(/(["\\])\1/g, '$1'));
    } else {
      fields.push(end === start ? null : record.slice(start, end));
    }
    start = end + 1;
  }
  return fields;
}

// PostgreSQL doubles every quote and backslash inside a quoted field.
function findClosingQuote(record: string, openingOffset: number): number {
  let offset = record.indexOf('"', openingOffset + 1);
  while (offset !== -1 && record[offset + 1] === '"') {
    offset = record.indexOf('"', offset + 2);
  }
  return offset === -1 ? record.length : offset;
}
