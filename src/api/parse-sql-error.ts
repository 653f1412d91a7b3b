import type { SqlFailure } from '@/domain/failure';

const HEADER_PATTERN = /^(?:Failed to run sql query: )?(?:ERROR|FATAL|PANIC): {1,2}([0-9A-Z]{5}): /;
const FIELD_SEPARATOR_PATTERN = /\n(?=LINE \d+: |(?:DETAIL|HINT|QUERY|CONTEXT): {2})/;
const POSITION_PATTERN = /^(LINE (\d+): )[^\n]*\n( *)\^/;

/** Parses the platform's rendering of a PostgreSQL error. Returns null if `text` is not one. */
export function parseSqlError(text: string): SqlFailure | null {
  const [header, sqlState] = HEADER_PATTERN.exec(text) ?? [];
  if (header === undefined || sqlState === undefined) {
    return null;
  }
  const [message = '', ...fields] = text.slice(header.length).trimEnd().split(FIELD_SEPARATOR_PATTERN);
  const getField = (prefix: string): string | undefined =>
    fields.find((field) => field.startsWith(prefix))?.slice(prefix.length);

  return {
    kind: 'sql',
    sqlState,
    message,
    detail: getField('DETAIL:  '),
    hint: getField('HINT:  '),
    internalQuery: getField('QUERY:  '),
    context: getField('CONTEXT:  '),
    position: parsePosition(fields[0] ?? ''),
  };
}

function parsePosition(field: string): SqlFailure['position'] {
  const [, linePrefix, lineNumber, caretIndent] = POSITION_PATTERN.exec(field) ?? [];
  if (linePrefix === undefined || caretIndent === undefined) {
    return undefined;
  }
  return { lineNumber: Number(lineNumber), columnIndex: caretIndent.length - linePrefix.length };
}
