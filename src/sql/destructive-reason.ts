import { hasDropAction } from './alter-actions';
import {
  findValueIndex,
  getValue,
  getVerb,
  hasKeyword,
  isDataModifying,
  splitLevels,
  storesBody,
  type Level,
} from './commands';
import { parseDoBlock, readDynamicSql } from './do-block';
import { tokenizeSql, type Token } from './lexer';
import { splitStatements } from './split-statements';
import { readIdentifier, readLiteral } from './token-text';

export type DestructiveReason = 'drop' | 'truncate' | 'deleteWithoutWhere' | 'updateWithoutWhere' | 'dynamicSql';

export type AnalysisScope = {
  /** The text that the tokens refer to. */
  text: string;
  /** The reason of each statement that the script has prepared so far, by name. */
  preparedReasons: Map<string | null, DestructiveReason | null>;
  /** How many DO blocks enclose the text. */
  depth: number;
};

// Bounds the recursion, and how often one character is scanned. A deeper block counts as unreadable.
const MAX_BLOCK_DEPTH = 4;
const ANALYZE_KEYWORDS = ['analyze', 'analyse'];
const FALSE_OPTION_PATTERN = /^(false|off|0)$/i;

/** Returns why running `statement` destroys data, or null if it does not. */
export function findDestructiveReason(
  scope: AnalysisScope,
  statement: readonly Token[],
  levels = splitLevels(statement),
): DestructiveReason | null {
  const verb = getValue(statement, 0);
  switch (verb) {
    case 'drop':
    case 'truncate':
      return verb;
    case 'alter':
      return hasDropAction(levels[0].tokens) ? 'drop' : null;
    case 'do':
      return findReasonInBlock(scope, statement);
    case 'explain': {
      const command = getExecutedCommand(scope.text, statement);
      return findReasonInCommand(scope, command, splitLevels(command));
    }
    case 'prepare': {
      const command = getPreparedCommand(statement);
      scope.preparedReasons.set(readIdentifier(scope.text, statement[1]), findUnfilteredWrite(splitLevels(command)));
      return null;
    }
    default:
      return storesBody(statement) ? null : findReasonInCommand(scope, statement, levels);
  }
}

export function getPreparedCommand(statement: readonly Token[]): Token[] {
  return statement.slice(findValueIndex(statement, ['as'], 0) + 1);
}

/** Returns the command of an EXPLAIN `statement` if ANALYZE runs it, and no tokens otherwise. */
function getExecutedCommand(text: string, statement: readonly Token[]): Token[] {
  if (ANALYZE_KEYWORDS.includes(getValue(statement, 1))) {
    return statement.slice(getValue(statement, 2) === 'verbose' ? 3 : 2);
  }
  if (getValue(statement, 1) !== '(') {
    return [];
  }
  const closingIndex = findValueIndex(statement, [')'], 1);
  const options = statement.slice(2, closingIndex);
  const analyzeIndex = options.findLastIndex((token) => ANALYZE_KEYWORDS.includes(readIdentifier(text, token) ?? ''));
  const argument = options[analyzeIndex + 1];
  const argumentText =
    argument &&
    (readIdentifier(text, argument) ?? readLiteral(text, argument) ?? text.slice(argument.start, argument.end));
  return analyzeIndex === -1 || FALSE_OPTION_PATTERN.test(argumentText ?? '') ? [] : statement.slice(closingIndex + 1);
}

function findReasonInCommand(
  scope: AnalysisScope,
  command: readonly Token[],
  levels: readonly Level[],
): DestructiveReason | null {
  // CREATE TABLE … AS EXECUTE also runs a prepared statement.
  const verbIndex = getValue(command, 0) === 'create' ? findValueIndex(command, ['as'], 0) + 1 : 0;
  if (getValue(command, verbIndex) === 'execute') {
    return scope.preparedReasons.get(readIdentifier(scope.text, command[verbIndex + 1])) ?? null;
  }
  return findUnfilteredWrite(levels);
}

function findUnfilteredWrite(levels: readonly Level[]): DestructiveReason | null {
  const verbs = levels.filter((level) => isDataModifying(level) && !hasKeyword(level, 'where')).map(getVerb);
  if (verbs.includes('delete')) {
    return 'deleteWithoutWhere';
  }
  return verbs.includes('update') ? 'updateWithoutWhere' : null;
}

function findReasonInBlock(scope: AnalysisScope, statement: readonly Token[]): DestructiveReason | null {
  const block = scope.depth < MAX_BLOCK_DEPTH ? parseDoBlock(scope.text, statement) : null;
  if (block === null) {
    return 'dynamicSql';
  }
  const blockScope = { ...scope, text: block.body, depth: scope.depth + 1 };
  const reasons = block.commands.map((command) =>
    getValue(command, 0) === 'execute'
      ? findReasonInDynamicSql(blockScope, command)
      : findDestructiveReason(blockScope, command),
  );
  return reasons.find((reason) => reason !== null) ?? null;
}

function findReasonInDynamicSql(scope: AnalysisScope, command: readonly Token[]): DestructiveReason | null {
  const { sql, isComplete } = readDynamicSql(scope.text, command);
  const reason = splitStatements(tokenizeSql(sql))
    .map((statement) => findDestructiveReason({ ...scope, text: sql }, statement))
    .find((candidate) => candidate !== null);
  // The computed part can add a WHERE clause, but it cannot undo a DROP or a TRUNCATE.
  return isComplete || reason === 'drop' || reason === 'truncate' ? (reason ?? null) : 'dynamicSql';
}
