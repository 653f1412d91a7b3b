import { getVerb, hasKeyword, isDataModifying, isQuery, splitLevels } from './commands';
import { findDestructiveReason, type DestructiveReason } from './destructive-reason';
import { tokenizeSql, type Token } from './lexer';
import { splitStatements } from './split-statements';

export type Statement = {
  /** The text from the first to the last token, without the semicolon. */
  text: string;
  /** The UTF-16 offset of `text` in the analysed text. */
  start: number;
  verb: string;
  resultKind: 'rows' | 'affectedCount' | 'none';
  isDestructive: boolean;
  destructiveReason: DestructiveReason | null;
  isBareSelect: boolean;
  hasTopLevelLimit: boolean;
};

export function analyzeSql(text: string): { statements: Statement[] } {
  return { statements: splitStatements(tokenizeSql(text)).map((tokens) => analyzeStatement(text, tokens)) };
}

function analyzeStatement(text: string, tokens: readonly Token[]): Statement {
  const levels = splitLevels(tokens);
  const [topLevel = []] = levels;
  const outermostQuery = levels.find((level) => level.length !== 2 || level[0]?.value !== '(') ?? [];
  const isReadingQuery = isQuery(topLevel) && !hasKeyword(outermostQuery, 'into');
  const destructiveReason = findDestructiveReason(text, tokens);
  const start = tokens[0]?.start ?? 0;
  return {
    text: text.slice(start, tokens.at(-1)?.end),
    start,
    verb: getVerb(topLevel),
    resultKind: isReadingQuery ? 'rows' : getCommandResultKind(topLevel),
    isDestructive: destructiveReason !== null,
    destructiveReason,
    isBareSelect: isReadingQuery && !levels.some(isDataModifying),
    hasTopLevelLimit: isReadingQuery && (hasKeyword(outermostQuery, 'limit') || hasKeyword(outermostQuery, 'fetch')),
  };
}

function getCommandResultKind(topLevel: readonly Token[]): Statement['resultKind'] {
  if (isDataModifying(topLevel)) {
    return hasKeyword(topLevel, 'returning') ? 'rows' : 'affectedCount';
  }
  return ['explain', 'show'].includes(getVerb(topLevel)) ? 'rows' : 'none';
}
