import { storesBody } from './commands';
import type { Token } from './lexer';

/** Groups `tokens` into non-empty statements, without comments or separating semicolons. */
export function splitStatements(tokens: readonly Token[]): Token[][] {
  const statements: Token[][] = [];
  let statement: Token[] = [];
  let parenthesisDepth = 0;
  let isInAtomicBody = false;

  for (const token of tokens) {
    if (token.kind === 'comment') {
      continue;
    }
    if (token.value === ';' && parenthesisDepth === 0 && !isInAtomicBody) {
      statement = [];
      continue;
    }
    if (token.value === '(') {
      parenthesisDepth += 1;
    } else if (token.value === ')') {
      parenthesisDepth = Math.max(0, parenthesisDepth - 1);
    } else if (token.value === 'atomic' && statement.at(-1)?.value === 'begin' && parenthesisDepth === 0) {
      isInAtomicBody = storesBody(statement);
    } else if (token.value === 'end' && (statement.at(-1)?.value === ';' || endsWithBeginAtomic(statement))) {
      // The END of a CASE expression never starts a statement.
      isInAtomicBody = false;
    }
    if (statement.length === 0) {
      statements.push(statement);
    }
    statement.push(token);
  }
  return statements;
}

function endsWithBeginAtomic(statement: readonly Token[]): boolean {
  return statement.at(-2)?.value === 'begin' && statement.at(-1)?.value === 'atomic';
}
