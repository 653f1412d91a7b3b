type TokenKind = 'word' | 'quotedIdentifier' | 'string' | 'dollarString' | 'number' | 'comment' | 'symbol';

export type Token = {
  kind: TokenKind;
  /** UTF-16 offsets into the text; `end` is exclusive. */
  start: number;
  end: number;
  /** The lowercase text of a word, or the character of a symbol. Empty for the other kinds. */
  value: string;
};

// PostgreSQL treats every non-ASCII character as a letter.
const WORD_PATTERN = /[A-Za-z_\u0080-\uffff][\w$\u0080-\uffff]*/y;
const NUMBER_PATTERN = /\d[\d_]*(?:\.(?!\.)\d*)?(?:[eE][+-]?\d+)?/y;
const DOLLAR_DELIMITER_PATTERN = /\$(?:[A-Za-z_\u0080-\uffff][\w\u0080-\uffff]*)?\$/y;
const LINE_COMMENT_PATTERN = /--[^\n\r]*/y;
const WHITESPACE = ' \t\n\r\f\v';

/** Splits `text` as PostgreSQL's scanner does, omitting whitespace. An unterminated token ends with the text. */
export function tokenizeSql(text: string): Token[] {
  const tokens: Token[] = [];
  let offset = 0;
  while (offset < text.length) {
    if (WHITESPACE.includes(text.charAt(offset))) {
      offset += 1;
    } else {
      const token = readToken(text, offset);
      tokens.push(token);
      offset = token.end;
    }
  }
  return tokens;
}

function readToken(text: string, start: number): Token {
  const character = text.charAt(start);
  const nextCharacter = text.charAt(start + 1);
  if ((character === 'e' || character === 'E') && nextCharacter === "'") {
    return { kind: 'string', start, end: findEscapeStringEnd(text, start + 1), value: '' };
  }
  const wordEnd = findMatchEnd(WORD_PATTERN, text, start);
  if (wordEnd > start) {
    return { kind: 'word', start, end: wordEnd, value: text.slice(start, wordEnd).toLowerCase() };
  }
  if (character === "'" || character === '"') {
    const kind = character === "'" ? 'string' : 'quotedIdentifier';
    return { kind, start, end: findQuotedEnd(text, start, character), value: '' };
  }
  if (character >= '0' && character <= '9') {
    return { kind: 'number', start, end: findMatchEnd(NUMBER_PATTERN, text, start), value: '' };
  }
  if (character === '-' && nextCharacter === '-') {
    return { kind: 'comment', start, end: findMatchEnd(LINE_COMMENT_PATTERN, text, start), value: '' };
  }
  if (character === '/' && nextCharacter === '*') {
    return { kind: 'comment', start, end: findBlockCommentEnd(text, start), value: '' };
  }
  const delimiterEnd = character === '$' ? findMatchEnd(DOLLAR_DELIMITER_PATTERN, text, start) : start;
  if (delimiterEnd > start) {
    const delimiter = text.slice(start, delimiterEnd);
    const closingOffset = text.indexOf(delimiter, delimiterEnd);
    const end = closingOffset === -1 ? text.length : closingOffset + delimiter.length;
    return { kind: 'dollarString', start, end, value: '' };
  }
  return { kind: 'symbol', start, end: start + 1, value: character };
}

/** Returns the end of the match of `stickyPattern` at `start`, or `start` if there is none. */
function findMatchEnd(stickyPattern: RegExp, text: string, start: number): number {
  stickyPattern.lastIndex = start;
  return stickyPattern.test(text) ? stickyPattern.lastIndex : start;
}

function findQuotedEnd(text: string, start: number, quote: string): number {
  let offset = text.indexOf(quote, start + 1);
  while (offset !== -1 && text[offset + 1] === quote) {
    offset = text.indexOf(quote, offset + 2);
  }
  return offset === -1 ? text.length : offset + 1;
}

function findEscapeStringEnd(text: string, quoteOffset: number): number {
  let offset = quoteOffset + 1;
  while (offset < text.length) {
    if (text[offset] === '\\' || text.startsWith("''", offset)) {
      offset += 2;
    } else if (text[offset] === "'") {
      const continuationOffset = findStringContinuation(text, offset + 1);
      if (continuationOffset === null) {
        return offset + 1;
      }
      offset = continuationOffset + 1;
    } else {
      offset += 1;
    }
  }
  return text.length;
}

/** A string continues, with the same escape rules, at a quote that follows whitespace with a line break. */
function findStringContinuation(text: string, start: number): number | null {
  let hasLineBreak = false;
  let offset = findMatchEnd(LINE_COMMENT_PATTERN, text, start);
  while (offset < text.length && WHITESPACE.includes(text.charAt(offset))) {
    hasLineBreak ||= text[offset] === '\n' || text[offset] === '\r';
    offset = findMatchEnd(LINE_COMMENT_PATTERN, text, offset + 1);
  }
  return hasLineBreak && text[offset] === "'" ? offset : null;
}

function findBlockCommentEnd(text: string, start: number): number {
  let depth = 1;
  let offset = start + 2;
  while (depth > 0 && offset < text.length) {
    if (text.startsWith('/*', offset)) {
      depth += 1;
      offset += 2;
    } else if (text.startsWith('*/', offset)) {
      depth -= 1;
      offset += 2;
    } else {
      offset += 1;
    }
  }
  return offset;
}
