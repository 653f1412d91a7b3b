import type { Token } from './lexer';

const DATA_MODIFYING_VERBS = new Set(['insert', 'update', 'delete', 'merge']);
const KEYWORDS_BEFORE_NESTED_COMMAND = new Set(['as', 'materialized', 'copy']);
const OBJECT_TYPES_WITH_BODY = new Set(['function', 'procedure', 'rule']);

/** The contents of one pair of parentheses, or of the whole statement. */
export type Level = {
  /** A nested level appears here as an empty pair of parentheses. */
  tokens: Token[];
  openingToken: Token | null;
  /** True for the statement, a CTE and COPY's query. Elsewhere INSERT, UPDATE, DELETE and MERGE are column names. */
  canModifyData: boolean;
};

/** Returns the levels of `statement` in the order in which they open. */
export function splitLevels(statement: readonly Token[]): [Level, ...Level[]] {
  let tokens: Token[] = [];
  const levels: [Level, ...Level[]] = [{ tokens, openingToken: null, canModifyData: true }];
  const parentTokenLists: Token[][] = [];
  for (const token of statement) {
    if (token.value === ')') {
      tokens = parentTokenLists.pop() ?? tokens;
    }
    tokens.push(token);
    if (token.value === '(') {
      const canModifyData = KEYWORDS_BEFORE_NESTED_COMMAND.has(getValue(tokens, tokens.length - 2));
      parentTokenLists.push(tokens);
      tokens = [];
      levels.push({ tokens, openingToken: token, canModifyData });
    }
  }
  return levels;
}

export function getValue(tokens: readonly Token[], index: number): string {
  return tokens[index]?.value ?? '';
}

/** Returns the index of the first of `values` outside parentheses from `startIndex` on, or `tokens.length`. */
export function findValueIndex(tokens: readonly Token[], values: readonly string[], startIndex: number): number {
  let depth = 0;
  for (let index = startIndex; index < tokens.length; index += 1) {
    const value = getValue(tokens, index);
    if (value === '(' || value === '[') {
      depth += 1;
    } else if (value === ')' || value === ']') {
      depth -= 1;
    }
    if (depth <= 0 && values.includes(value)) {
      return index;
    }
  }
  return tokens.length;
}

/** Returns the index of the token that follows the WITH clause of `tokens`, or 0 if there is none. */
export function findVerbIndex(tokens: readonly Token[]): number {
  if (getValue(tokens, 0) !== 'with') {
    return 0;
  }
  let index = 0;
  do {
    index = findValueIndex(tokens, [')'], findValueIndex(tokens, ['as'], index)) + 1;
    if (getValue(tokens, index) === 'search') {
      index = findValueIndex(tokens, ['set'], index) + 2;
    }
    if (getValue(tokens, index) === 'cycle') {
      index = findValueIndex(tokens, ['using'], index) + 2;
    }
  } while (getValue(tokens, index) === ',');
  return index;
}

export function getVerb(level: Level): string {
  return getValue(level.tokens, findVerbIndex(level.tokens));
}

/** Returns true if `level` uses the reserved word `keyword` as syntax, and not as a column label. */
export function hasKeyword({ tokens }: Level, keyword: string): boolean {
  return tokens.some(
    (token, index) =>
      token.value === keyword && (getValue(tokens, index - 1) !== 'as' || getValue(tokens, index - 2) === 'as'),
  );
}

export function isDataModifying(level: Level): boolean {
  return level.canModifyData && DATA_MODIFYING_VERBS.has(getVerb(level));
}

/** Returns true if `statement` defines a function, procedure or rule, whose commands it does not run. */
export function storesBody(statement: readonly Token[]): boolean {
  const objectTypeIndex = getValue(statement, 1) === 'or' ? 3 : 1;
  return getValue(statement, 0) === 'create' && OBJECT_TYPES_WITH_BODY.has(getValue(statement, objectTypeIndex));
}
