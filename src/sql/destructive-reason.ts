import { getVerb, hasKeyword, isDataModifying, splitLevels } from './commands';
import { tokenizeSql, type Token } from './lexer';
import { splitStatements } from './split-statements';

export type DestructiveReason = 'drop' | 'truncate' | 'deleteWithoutWhere' | 'updateWithoutWhere' | 'dynamicSql';

const ANALYZE_KEYWORDS = ['analyze', 'analyse'];
const EXPLAIN_PREFIX_VALUES = ['explain', 'verbose', '(', ')', ...ANALYZE_KEYWORDS];
const KEYWORDS_BEFORE_NAME = ['add', 'column', 'rename', 'to', 'table', 'exists', 'alter', '.'];
const KEYWORDS_BEFORE_BLOCK_STATEMENT = ['begin', 'then', 'else', 'loop', 'in'];

/** Returns why running `statement`, a token list of `text`, destroys data, or null if it does not. */
export function findDestructiveReason(text: string, statement: readonly Token[]): DestructiveReason | null {
  const [topLevel = [], ...nestedLevels] = splitLevels(statement);
  const verb = topLevel[0]?.value;
  switch (verb) {
    case 'drop':
    case 'truncate':
      return verb;
    case 'alter':
      return hasDropAction(topLevel) ? 'drop' : null;
    case 'do':
      return findReasonInBlock(text, topLevel);
    case 'explain': {
      const command = topLevel.slice(topLevel.findIndex(({ value }) => !EXPLAIN_PREFIX_VALUES.includes(value)));
      const isExecuted = statement.some(({ value }) => ANALYZE_KEYWORDS.includes(value));
      return isExecuted ? findUnfilteredWrite([command, ...nestedLevels]) : null;
    }
    case 'prepare':
      return findUnfilteredWrite([
        topLevel.slice(topLevel.findIndex(({ value }) => value === 'as') + 1),
        ...nestedLevels,
      ]);
    default:
      return findUnfilteredWrite([topLevel, ...nestedLevels]);
  }
}

function hasDropAction(level: readonly Token[]): boolean {
  return level.some(
    ({ value }, index) => value === 'drop' && !KEYWORDS_BEFORE_NAME.includes(level[index - 1]?.value ?? ''),
  );
}

function findUnfilteredWrite(levels: readonly Token[][]): DestructiveReason | null {
  const verbs = levels.filter((level) => isDataModifying(level) && !hasKeyword(level, 'where')).map(getVerb);
  if (verbs.includes('delete')) {
    return 'deleteWithoutWhere';
  }
  return verbs.includes('update') ? 'updateWithoutWhere' : null;
}

function findReasonInBlock(text: string, statement: readonly Token[]): DestructiveReason | null {
  const bodyToken = statement.find(({ kind }) => kind === 'dollarString');
  if (bodyToken === undefined) {
    return 'dynamicSql';
  }
  const delimiterLength = text.indexOf('$', bodyToken.start + 1) + 1 - bodyToken.start;
  const body = text.slice(bodyToken.start + delimiterLength, bodyToken.end - delimiterLength);
  for (const tokens of splitStatements(tokenizeSql(body))) {
    for (const [index, token] of tokens.entries()) {
      if (index > 0 && !KEYWORDS_BEFORE_BLOCK_STATEMENT.includes(tokens[index - 1]?.value ?? '')) {
        continue;
      }
      const isDynamic = token.value === 'execute' || token.value === 'do';
      const reason = isDynamic ? 'dynamicSql' : findDestructiveReason(body, tokens.slice(index));
      if (reason !== null) {
        return reason;
      }
    }
  }
  return null;
}
