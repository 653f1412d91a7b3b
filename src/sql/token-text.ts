import type { Token } from './lexer';

const ESCAPED_CHARACTERS: Record<string, string> = { b: '\b', f: '\f', n: '\n', r: '\r', t: '\t', v: '\v' };

export function isLiteral(token: Token | undefined): boolean {
  return token?.kind === 'string' || token?.kind === 'dollarString';
}

/** Returns the name that `token` of `text` denotes, or null if it is not an identifier. */
export function readIdentifier(text: string, token: Token | undefined): string | null {
  switch (token?.kind) {
    case 'word':
      // PostgreSQL folds only ASCII letters.
      return text.slice(token.start, token.end).replace(/[A-Z]+/g, (letters) => letters.toLowerCase());
    case 'quotedIdentifier':
      return text.slice(token.start + 1, token.isUnterminated ? token.end : token.end - 1).replaceAll('""', '"');
    default:
      return null;
  }
}

/** Returns the value of the string literal `token`. Null means another kind of token, or a numeric escape. */
export function readLiteral(text: string, token: Token | undefined): string | null {
  if (token === undefined || !isLiteral(token)) {
    return null;
  }
  const source = text.slice(token.start, token.end);
  if (token.kind === 'dollarString') {
    const delimiterLength = source.indexOf('$', 1) + 1;
    return source.slice(delimiterLength, token.isUnterminated ? undefined : -delimiterLength);
  }
  const content = source.slice(source.indexOf("'") + 1, token.isUnterminated ? undefined : -1);
  if (source.startsWith("'")) {
    return content.replaceAll("''", "'");
  }
  // A quote that is left over belongs to a continuation on the next line.
  if (/\\[0-7xuU]/.test(content) || content.replace(/\\[^]|''/g, '').includes("'")) {
    return null;
  }
  return content.replace(/\\([^])|''/g, (_, character: string = "'") => ESCAPED_CHARACTERS[character] ?? character);
}
