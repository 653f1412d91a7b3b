import { RESERVED_KEYWORDS } from './keywords';

function assertNoNul(parameterName: string, text: string): void {
  const index = text.indexOf('\0');
  if (index !== -1) {
    throw new RangeError(`${parameterName} contains U+0000 at index ${index}, which PostgreSQL cannot store`);
  }
}

export function quoteIdentifier(identifier: string): string {
  assertNoNul('identifier', identifier);
  return `"${identifier.replaceAll('"', '""')}"`;
}

/** Quotes `identifier` only where PostgreSQL's `quote_ident` does, for text that the user reads and edits. */
export function quoteIdentifierIfNeeded(identifier: string): string {
  const isPlain = /^[a-z_][a-z0-9_]*$/.test(identifier) && !RESERVED_KEYWORDS.has(identifier);
  return isPlain ? identifier : quoteIdentifier(identifier);
}

export function quoteQualifiedName(schema: string, name: string): string {
  return `${quoteIdentifier(schema)}.${quoteIdentifier(name)}`;
}

/** Returns an untyped literal that has the same value under either `standard_conforming_strings` setting. */
export function quoteLiteral(value: string | null): string {
  if (value === null) {
    return 'null';
  }
  assertNoNul('value', value);
  const quotedValue = `'${value.replaceAll("'", "''")}'`;
  return value.includes('\\') ? `E${quotedValue.replaceAll('\\', '\\\\')}` : quotedValue;
}

/** Returns a dollar-quote delimiter that neither occurs in `body` nor overlaps with its end. */
export function chooseDollarDelimiter(body: string): string {
  const usedPrefixes = new Set(body.match(/\$body\d+/g));
  let index = 0;
  while (usedPrefixes.has(`$body${index}`)) {
    index += 1;
  }
  return `$body${index}$`;
}

/** Quotes `body` without changing any of its characters. */
export function quoteWithDollars(body: string): string {
  assertNoNul('body', body);
  const delimiter = chooseDollarDelimiter(body);
  return `${delimiter}${body}${delimiter}`;
}
