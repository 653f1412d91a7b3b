import type { SqlFailure } from '@/domain/failure';
import type { Statement } from '@/sql/analyze-sql';
import { tokenizeSql, type TextRange } from '@/sql/lexer';
import { readIdentifier, readLiteral } from '@/sql/token-text';

import { getPartText, joinQueryParts, type QueryPart } from './request-plan';

/**
 * Returns the range of the user's text that `failure` refers to, or null if it is not known.
 * An empty range lies at the end of a statement that is incomplete.
 */
export function locateError(
  failure: SqlFailure,
  parts: readonly QueryPart[],
  statements: readonly Statement[],
): TextRange | null {
  if (failure.position === undefined) {
    return locateQuotedName(failure, statements);
  }
  let offset = getQueryOffset(joinQueryParts(parts), failure.position);
  for (const part of parts) {
    if (typeof part !== 'string' && offset >= 0 && offset <= part.text.length) {
      const [token] = tokenizeSql(part.text.slice(offset));
      return { start: part.start + offset, end: part.start + offset + (token?.end ?? 0) };
    }
    offset -= getPartText(part).length;
  }
  return null;
}

// PostgreSQL counts code points, and the platform splits that count into lines whose lengths are in UTF-16 units.
// It reports line 0 for the end of the input.
function getQueryOffset(query: string, { lineNumber, columnIndex }: NonNullable<SqlFailure['position']>): number {
  if (lineNumber === 0) {
    return query.length;
  }
  const precedingLines = query.split('\n', lineNumber - 1);
  const codePointCount = precedingLines.reduce((sum, line) => sum + line.length + 1, columnIndex);
  return [...query].slice(0, codePointCount).join('').length;
}

/** An error inside a DO block has no position. Its message names the token, which is marked if it occurs only once. */
function locateQuotedName({ message, internalQuery }: SqlFailure, statements: readonly Statement[]): TextRange | null {
  const [, name] = /"([^"]+)"/.exec(message) ?? [];
  if (name === undefined || internalQuery === undefined) {
    return null;
  }
  const [statement, otherStatement] = statements.filter(({ text }) => text.includes(internalQuery));
  const [token, otherToken] = tokenizeSql(internalQuery).filter((candidate) =>
    [
      internalQuery.slice(candidate.start, candidate.end),
      readIdentifier(internalQuery, candidate),
      readLiteral(internalQuery, candidate),
    ].includes(name),
  );
  if (statement === undefined || token === undefined || otherStatement !== undefined || otherToken !== undefined) {
    return null;
  }
  const queryStart = statement.start + statement.text.indexOf(internalQuery);
  return { start: queryStart + token.start, end: queryStart + token.end };
}
