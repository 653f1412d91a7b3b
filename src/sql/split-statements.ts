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
    const previousValue = statement[statement.length - 1]?.value;
    if (token.value === '(') {
      parenthesisDepth += 1;
    } else if (token.value === ')') {
      parenthesisDepth = Math.max(0, parenthesisDepth - 1);
    } else if (token.value === 'atomic' && previousValue === 'begin' && parenthesisDepth === 0) {
      isInAtomicBody = isRoutineDefinition(statement);
    } else if (token.value === 'end' && (previousValue === ';' || previousValue === 'atomic')) {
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

function isRoutineDefinition(statement: readonly Token[]): boolean {
  const objectType = statement[statement[1]?.value === 'or' ? 3 : 1]?.value;
  return statement[0]?.value === 'create' && (objectType === 'function' || objectType === 'procedure');
}
