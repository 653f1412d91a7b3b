import { analyzeSql, type Statement } from './analyze-sql';
import { fixTypography } from './fix-typography';
import type { TextRange } from './lexer';
import { REDACTED_PASSWORD } from './redact-passwords';
import { isTransactionOpenAfter } from './transactions';

export const MAX_SQL_LENGTH = 500_000;

/** Why a text is rejected before anything is sent or counted. */
export type SqlProblem = {
  kind: 'empty' | 'tooLong' | 'nulCharacter' | 'typography' | 'redactedPassword' | 'unterminated' | 'openTransaction';
  range?: TextRange;
};

export type DryRunObstacle = 'transactionControl' | 'selectInto' | 'refusesTransaction';

export function validateSql(text: string): { statements: Statement[] } | { problem: SqlProblem } {
  if (text.length > MAX_SQL_LENGTH) {
    return { problem: { kind: 'tooLong' } };
  }
  if (text.includes('\0')) {
    return { problem: { kind: 'nulCharacter', range: findRange(text, '\0') } };
  }
  if (fixTypography(text) !== text) {
    return { problem: { kind: 'typography' } };
  }
  const { statements, unterminatedToken } = analyzeSql(text);
  if (unterminatedToken !== null) {
    return { problem: { kind: 'unterminated', range: { start: unterminatedToken.start, end: text.length } } };
  }
  if (statements.length === 0) {
    return { problem: { kind: 'empty' } };
  }
  const redactedStatement = statements.find((statement) => statement.text.includes(REDACTED_PASSWORD));
  if (redactedStatement !== undefined) {
    return {
      problem: { kind: 'redactedPassword', range: findRange(text, REDACTED_PASSWORD, redactedStatement.start) },
    };
  }
  // The platform would report success and then roll the transaction back.
  if (statements.map(({ transactionControl }) => transactionControl).reduce(isTransactionOpenAfter, false)) {
    return { problem: { kind: 'openTransaction' } };
  }
  return { statements };
}

/** Returns why `statements` cannot run inside a transaction that is rolled back, or null if they can. */
export function findDryRunObstacle(statements: readonly Statement[]): DryRunObstacle | null {
  if (statements.some(({ transactionControl }) => transactionControl !== null)) {
    return 'transactionControl';
  }
  if (statements.some(({ kind }) => kind === 'selectInto')) {
    return 'selectInto';
  }
  return statements.some(({ canRefuseTransaction }) => canRefuseTransaction) ? 'refusesTransaction' : null;
}

function findRange(text: string, searchText: string, startOffset = 0): TextRange {
  const start = text.indexOf(searchText, startOffset);
  return { start, end: start + searchText.length };
}
