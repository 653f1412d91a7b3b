import { findVerbIndex, getVerb, hasKeyword, type Level } from './commands';
import { RESERVED_KEYWORDS } from './keywords';
import type { Token } from './lexer';

const SET_OPERATORS = ['union', 'intersect', 'except'];
const UNRESERVED_KEYWORDS_BEFORE_PARENTHESIS = new Set(['by', 'materialized']);

export function hasIntoClause(levels: readonly Level[]): boolean {
  return levels.some((level) => getVerb(level) === 'select' && hasKeyword(level, 'into'));
}

/** Returns true if LIMIT or FETCH applies to the whole query. Parentheses around the query add no query level. */
export function hasTopLevelLimit(levels: readonly Level[]): boolean {
  let queryOpeningToken: Token | null = null;
  for (const level of levels) {
    if (level.openingToken !== queryOpeningToken) {
      continue;
    }
    if (hasKeyword(level, 'limit') || hasKeyword(level, 'fetch')) {
      return true;
    }
    const firstToken = level.tokens[findVerbIndex(level.tokens)];
    if (firstToken?.value !== '(' || SET_OPERATORS.some((operator) => hasKeyword(level, operator))) {
      return false;
    }
    queryOpeningToken = firstToken;
  }
  return false;
}

/** Errs towards true: an alias with a column list also counts. */
export function hasFunctionCall(statement: readonly Token[]): boolean {
  return statement.some((token, index) => token.value === '(' && canNameFunction(statement[index - 1]));
}

function canNameFunction(token: Token | undefined): boolean {
  if (token?.kind === 'word') {
    return !RESERVED_KEYWORDS.has(token.value) && !UNRESERVED_KEYWORDS_BEFORE_PARENTHESIS.has(token.value);
  }
  return token?.kind === 'quotedIdentifier';
}
