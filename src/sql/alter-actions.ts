import { getValue } from './commands';
import type { Token } from './lexer';

/** By first word, for the object types that have several, such as FOREIGN TABLE. */
const OBJECT_TYPE_WORD_COUNTS = new Map([
  ['foreign', 2],
  ['materialized', 2],
  ['operator', 2],
  ['text', 3],
]);

/**
 * Returns true if the top level `tokens` of an ALTER statement have a DROP action.
 * DROP is not reserved, so it counts only where an action can start.
 */
export function hasDropAction(tokens: readonly Token[]): boolean {
  const firstActionIndex = findFirstActionIndex(tokens);
  return tokens.some(
    (_, index) => (index === firstActionIndex || getValue(tokens, index - 1) === ',') && isDropAction(tokens, index),
  );
}

function findFirstActionIndex(tokens: readonly Token[]): number {
  let index = 1 + (OBJECT_TYPE_WORD_COUNTS.get(getValue(tokens, 1)) ?? 1);
  if (getValue(tokens, index) === 'if' && getValue(tokens, index + 1) === 'exists') {
    index += 2;
  }
  if (getValue(tokens, index) === 'only') {
    index += 1;
  }
  index += 1;
  // The name continues after a dot, after the & of U&"name", and after the USING of an operator family.
  while (['.', '&', 'using'].includes(getValue(tokens, index))) {
    index += 2;
  }
  return ['*', ')'].includes(getValue(tokens, index)) ? index + 1 : index;
}

function isDropAction(tokens: readonly Token[], actionIndex: number): boolean {
  let index = actionIndex;
  if (getValue(tokens, index) === 'alter') {
    index += getValue(tokens, index + 1) === 'column' ? 3 : 2;
  }
  const hasOperand = index + 1 < tokens.length && getValue(tokens, index + 1) !== ',';
  return getValue(tokens, index) === 'drop' && hasOperand;
}
