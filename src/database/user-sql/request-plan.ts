import type { Statement } from '@/sql/analyze-sql';

import type { SqlResult } from './sql-result';

export const REQUEST_TIMEOUT_MS = 30_000;

// A write commits even after the client has given up, so the server must give up first.
const STATEMENT_TIMEOUT_MS = REQUEST_TIMEOUT_MS - 2_000;

export const SET_STATEMENT_TIMEOUT = `set local statement_timeout = ${STATEMENT_TIMEOUT_MS};\n`;

/** Generated SQL, or a statement of the user, to which an error position can be mapped back. */
export type QueryPart = string | Statement;

/** One request, and how to read its response. */
export type RequestPlan = { parts: QueryPart[]; parseResult: (rows: unknown[]) => SqlResult };

export function getPartText(part: QueryPart): string {
  return typeof part === 'string' ? part : part.text;
}

export function joinQueryParts(parts: readonly QueryPart[]): string {
  return parts.map(getPartText).join('');
}
