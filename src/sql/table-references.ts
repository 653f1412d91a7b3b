import { getValue } from './commands';
import { RESERVED_KEYWORDS } from './keywords';
import type { Token } from './lexer';
import { readIdentifier } from './token-text';

export type TableReference = { schema: string | null; name: string; alias: string | null };

const KEYWORDS_BEFORE_TABLE = new Set([
  'from',
  'join',
  'update',
  'into',
  'table',
  'truncate',
  'using',
  'references',
  'only',
]);
const TABLE_LIST_KEYWORDS = new Set(['from', 'truncate']);
const OTHER_CLAUSE_KEYWORDS = new Set(['select', 'where', 'group', 'order', 'having', 'window', 'set', 'returning']);

/** Returns the indexes in `statement` at which a table name can start. `statement.length` can be one of them. */
export function findTablePositions(statement: readonly Token[]): number[] {
  const positions: number[] = [];
  const outerListStates: boolean[] = [];
  let isInTableList = false;
  for (const [index, { value }] of statement.entries()) {
    if (value === '(') {
      outerListStates.push(isInTableList);
      isInTableList = false;
    } else if (value === ')') {
      isInTableList = outerListStates.pop() ?? false;
    } else if (TABLE_LIST_KEYWORDS.has(value) || OTHER_CLAUSE_KEYWORDS.has(value)) {
      isInTableList = TABLE_LIST_KEYWORDS.has(value);
    }
    // ON names the table of an index, policy, trigger or grant.
    const isObjectTarget = value === 'on' && !isInTableList && getValue(statement, 0) !== 'insert';
    if (KEYWORDS_BEFORE_TABLE.has(value) || (value === ',' && isInTableList) || isObjectTarget) {
      positions.push(index + 1);
    }
  }
  return positions;
}

export function findTableReferences(text: string, statement: readonly Token[]): TableReference[] {
  return findTablePositions(statement).flatMap((position) => {
    const isQualified = getValue(statement, position + 1) === '.';
    const nameIndex = isQualified ? position + 2 : position;
    const name = readIdentifier(text, statement[nameIndex]);
    if (name === null) {
      return [];
    }
    const aliasIndex = getValue(statement, nameIndex + 1) === 'as' ? nameIndex + 2 : nameIndex + 1;
    const aliasValue = getValue(statement, aliasIndex);
    const isKeyword = RESERVED_KEYWORDS.has(aliasValue) || aliasValue === 'set';
    return {
      schema: isQualified ? readIdentifier(text, statement[position]) : null,
      name,
      alias: isKeyword ? null : readIdentifier(text, statement[aliasIndex]),
    };
  });
}
