import type { Token } from './lexer';

const DATA_MODIFYING_VERBS = new Set(['insert', 'update', 'delete', 'merge']);
const QUERY_VERBS = new Set(['select', 'values', 'table']);

/**
 * Returns one token list per parenthesis level of `statement`, the outermost first.
 * A nested level appears in its parent as an empty pair of parentheses.
 */
export function splitLevels(statement: readonly Token[]): Token[][] {
  let level: Token[] = [];
  const levels = [level];
  const parentLevels: Token[][] = [];
  for (const token of statement) {
    if (token.value === ')') {
      level = parentLevels.pop() ?? level;
    }
    level.push(token);
    if (token.value === '(') {
      parentLevels.push(level);
      level = [];
      levels.push(level);
    }
  }
  return levels;
}

/** Returns the tokens of `level` from its verb on, skipping a WITH clause. */
export function skipWithClause(level: readonly Token[]): readonly Token[] {
  if (level[0]?.value !== 'with') {
    return level;
  }
  const verbIndex = level.findIndex(({ value }, index) => {
    const isCteName = ['with', 'recursive', ','].includes(level[index - 1]?.value ?? '');
    return !isCteName && (DATA_MODIFYING_VERBS.has(value) || QUERY_VERBS.has(value));
  });
  return verbIndex === -1 ? level : level.slice(verbIndex);
}

export function getVerb(level: readonly Token[]): string {
  return skipWithClause(level)[0]?.value ?? '';
}

/** Returns true if `level` uses the reserved word `keyword` as syntax, and not as a column name or label. */
export function hasKeyword(level: readonly Token[], keyword: string): boolean {
  return level.some(({ value }, index) => value === keyword && !['.', 'as'].includes(level[index - 1]?.value ?? ''));
}

/** The four verbs are not reserved, so `(update + 1)` is an expression. */
export function isDataModifying(level: readonly Token[]): boolean {
  const command = skipWithClause(level);
  switch (command[0]?.value) {
    case 'insert':
    case 'merge':
      return command[1]?.value === 'into';
    case 'delete':
      return command[1]?.value === 'from';
    case 'update':
      return hasKeyword(command, 'set');
    default:
      return false;
  }
}

export function isQuery(level: readonly Token[]): boolean {
  const verb = getVerb(level);
  return QUERY_VERBS.has(verb) || verb === '(' || verb === 'with';
}
