import { getVerb, hasKeyword, isDataModifying, splitLevels, type Level } from './commands';
import {
  findDestructiveReason,
  getPreparedCommand,
  type AnalysisScope,
  type DestructiveReason,
} from './destructive-reason';
import { tokenizeSql, type Token } from './lexer';
import { hasFunctionCall, hasIntoClause, hasTopLevelLimit } from './query-shape';
import { splitStatements } from './split-statements';
import { readIdentifier } from './token-text';
import { canRefuseTransaction, getTransactionControl, type TransactionControl } from './transactions';

export type Statement = {
  /** The text from the first to the last token, without the semicolon. */
  text: string;
  /** The UTF-16 offset of `text` in the analysed text. */
  start: number;
  /** The lowercase first word after any WITH clause. */
  verb: string;
  /** `query` is SELECT, VALUES or TABLE; `write` is INSERT, UPDATE, DELETE or MERGE. */
  kind: 'query' | 'selectInto' | 'write' | 'utility';
  returnsRows: boolean;
  isDestructive: boolean;
  destructiveReason: DestructiveReason | null;
  isBareSelect: boolean;
  hasTopLevelLimit: boolean;
  hasDataModifyingCte: boolean;
  /** True for a bare SELECT without function calls: reading only its first rows skips no side effect. */
  canStopEarly: boolean;
  transactionControl: TransactionControl | null;
  canRefuseTransaction: boolean;
};

export type SqlAnalysis = {
  statements: Statement[];
  /** A literal, quoted identifier or block comment that the text never closes. */
  unterminatedToken: Token | null;
};

type ScriptScope = AnalysisScope & { returnsRowsByPreparedName: Map<string | null, boolean> };

const QUERY_VERBS = new Set(['select', 'values', 'table', '(']);
const UTILITY_VERBS_WITH_ROWS = new Set(['explain', 'show', 'fetch']);

/** Splits and classifies `text` in linear time. It accepts any text, also invalid SQL. */
export function analyzeSql(text: string): SqlAnalysis {
  const tokens = tokenizeSql(text);
  const lastToken = tokens.at(-1);
  const scope: ScriptScope = { text, depth: 0, preparedReasons: new Map(), returnsRowsByPreparedName: new Map() };
  return {
    statements: splitStatements(tokens).map((statement) => analyzeStatement(scope, statement)),
    unterminatedToken: lastToken?.isUnterminated ? lastToken : null,
  };
}

function analyzeStatement(scope: ScriptScope, tokens: readonly Token[]): Statement {
  const { text, returnsRowsByPreparedName } = scope;
  const levels = splitLevels(tokens);
  const topLevel = levels[0];
  const verb = getVerb(topLevel);
  const kind = getStatementKind(levels);
  const hasDataModifyingCte = levels.some((level) => level !== topLevel && isDataModifying(level));
  const isBareSelect = kind === 'query' && !hasDataModifyingCte;
  const destructiveReason = findDestructiveReason(scope, tokens, levels);
  const start = tokens[0]?.start ?? 0;

  if (verb === 'prepare') {
    const preparedLevels = splitLevels(getPreparedCommand(tokens));
    const name = readIdentifier(text, tokens[1]);
    returnsRowsByPreparedName.set(name, returnsRows(getStatementKind(preparedLevels), preparedLevels[0]));
  }
  const executesQuery = verb === 'execute' && returnsRowsByPreparedName.get(readIdentifier(text, tokens[1]));

  return {
    text: text.slice(start, tokens.at(-1)?.end),
    start,
    verb,
    kind,
    returnsRows: executesQuery || returnsRows(kind, topLevel),
    isDestructive: destructiveReason !== null,
    destructiveReason,
    isBareSelect,
    hasTopLevelLimit: QUERY_VERBS.has(verb) && hasTopLevelLimit(levels),
    hasDataModifyingCte,
    canStopEarly: isBareSelect && !hasFunctionCall(tokens),
    transactionControl: getTransactionControl(topLevel),
    canRefuseTransaction: canRefuseTransaction(text, topLevel),
  };
}

function getStatementKind(levels: readonly [Level, ...Level[]]): Statement['kind'] {
  if (QUERY_VERBS.has(getVerb(levels[0]))) {
    return hasIntoClause(levels) ? 'selectInto' : 'query';
  }
  return isDataModifying(levels[0]) ? 'write' : 'utility';
}

function returnsRows(kind: Statement['kind'], topLevel: Level): boolean {
  if (kind === 'write') {
    return hasKeyword(topLevel, 'returning');
  }
  return kind === 'query' || UTILITY_VERBS_WITH_ROWS.has(getVerb(topLevel));
}
