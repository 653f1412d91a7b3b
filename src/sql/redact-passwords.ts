import { getValue } from './commands';
import { fixTypography } from './fix-typography';
import { tokenizeSql, type Token } from './lexer';
import { isLiteral, readIdentifier, readLiteral } from './token-text';

export const REDACTED_PASSWORD = '<redacted password>';

// Bounds the recursion into literals and comments. Deeper text that can hold a password is redacted whole.
const MAX_NESTING_DEPTH = 4;
const PASSWORD_HINT_PATTERN = /password|crypt|:\/\//i;
const ASSIGNMENT_SYMBOLS = [':', '=', '>'];
const URI_PASSWORD_PATTERN = /(:\/\/[^\s:/@]*:)[^\s/]+(?=@)/g;
const CONNECTION_STRING_PATTERN = /^\s*(?:host|hostaddr|port|dbname|user|password|sslmode)\s*=/;
const CONNECTION_PASSWORD_PATTERN = /(\bpassword\s*=\s*)(?!<redacted password>)[^\s']\S*/g;

/**
 * Replaces the passwords in `text`: a literal after PASSWORD, one that is assigned to or compared with a password
 * column, the first argument of `crypt`, and the password of a connection string. DO bodies and comments count too.
 */
export function redactPasswords(text: string): string {
  if (!PASSWORD_HINT_PATTERN.test(text)) {
    return text;
  }
  // A password in curly quotes is a literal only after the fix.
  const fixedText = fixTypography(text);
  const redactedText = redactTokens(fixedText, 0);
  return redactedText === fixedText ? text : redactedText;
}

function redactTokens(text: string, depth: number): string {
  if (!PASSWORD_HINT_PATTERN.test(text)) {
    return text;
  }
  if (depth > MAX_NESTING_DEPTH) {
    return REDACTED_PASSWORD;
  }
  const parts: string[] = [];
  const precedingTokens: Token[] = [];
  let offset = 0;
  for (const token of tokenizeSql(text)) {
    // In the prose of a comment or message, as in "the password's length", the quote is an apostrophe.
    const isApostrophe = depth > 0 && /^\w's\b/.test(text.slice(token.start - 1, token.start + 3));
    const isPassword = isLiteral(token) && !isApostrophe && expectsPassword(text, precedingTokens);
    const isRedacted = isPassword && readLiteral(text, token) !== '';
    parts.push(
      text.slice(offset, token.start),
      isRedacted ? `'${REDACTED_PASSWORD}'` : redactContent(text, token, depth),
    );
    offset = token.end;
    if (token.kind !== 'comment') {
      precedingTokens.push(token);
    }
  }
  return parts.join('') + text.slice(offset);
}

function expectsPassword(text: string, precedingTokens: readonly Token[]): boolean {
  let index = precedingTokens.length - 1;
  if (getValue(precedingTokens, index) === '&' && getValue(precedingTokens, index - 1) === 'u') {
    index -= 2;
  }
  if (getValue(precedingTokens, index) === '(') {
    return readIdentifier(text, precedingTokens[index - 1]) === 'crypt';
  }
  while (ASSIGNMENT_SYMBOLS.includes(getValue(precedingTokens, index))) {
    index -= 1;
  }
  // A PL/pgSQL declaration has the type between the name and the value.
  if (getValue(precedingTokens, index) === 'text') {
    index -= 1;
  }
  return /password$/i.test(readIdentifier(text, precedingTokens[index]) ?? '');
}

/** Returns the source of `token`, with any passwords inside it redacted. */
function redactContent(text: string, token: Token, depth: number): string {
  const source = text.slice(token.start, token.end);
  if (token.kind === 'comment') {
    return source.slice(0, 2) + redactNestedText(source.slice(2), depth);
  }
  if (!isLiteral(token)) {
    return source;
  }
  const content = readLiteral(text, token) ?? source.slice(2, -1);
  const redactedContent = redactNestedText(content, depth);
  if (redactedContent === content) {
    return source;
  }
  if (token.kind === 'string') {
    return `'${redactedContent.replaceAll("'", "''")}${token.isUnterminated ? '' : "'"}`;
  }
  const delimiter = source.slice(0, source.indexOf('$', 1) + 1);
  return delimiter + redactedContent + (token.isUnterminated ? '' : delimiter);
}

function redactNestedText(content: string, depth: number): string {
  const pattern = CONNECTION_STRING_PATTERN.test(content) ? CONNECTION_PASSWORD_PATTERN : URI_PASSWORD_PATTERN;
  const redactedContent = redactTokens(content, depth + 1);
  return redactedContent.replace(pattern, `$1${REDACTED_PASSWORD}`);
}
