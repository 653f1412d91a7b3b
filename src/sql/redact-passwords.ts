import { tokenizeSql } from './lexer';

const REDACTED_LITERAL = "'<redacted>'";

/** Replaces each literal that follows the keyword PASSWORD. */
export function redactPasswords(text: string): string {
  const tokens = tokenizeSql(text).filter(({ kind }) => kind !== 'comment');
  let redactedText = '';
  let offset = 0;
  for (const [index, token] of tokens.entries()) {
    if ((token.kind === 'string' || token.kind === 'dollarString') && tokens[index - 1]?.value === 'password') {
      redactedText += text.slice(offset, token.start) + REDACTED_LITERAL;
      offset = token.end;
    }
  }
  return redactedText + text.slice(offset);
}
