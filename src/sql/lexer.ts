type TokenKind = 'word' | 'quotedIdentifier' | 'string' | 'dollarString' | 'number' | 'comment' | 'symbol';

/** UTF-16 offsets into a text; `end` is exclusive. */
export type TextRange = { start: number; end: number };

export type Token = TextRange & {
  kind: TokenKind;
  /** The lowercase text of a word, or the character of a symbol. Empty otherwise, also for a name after a dot. */
  value: string;
  isUnterminated?: true;
};

// PostgreSQL treats every non-ASCII character as a letter.
const WORD_PATTERN = /[A-Za-z_\u0080-\uffff][\w$\u0080-\uffff]*/y;
const NUMBER_PATTERN = /\d[\d_]*(?:\.(?!\.)\d*)?(?:[eE][+-]?\d+)?/y;
const DOLLAR_DELIMITER_PATTERN = /\$(?:[A-Za-z_\u0080-\uffff][\w\u0080-\uffff]*)?\$/y;
const LINE_COMMENT_PATTERN = /--[^\n\r]*/y;
const REST_OF_LINE_PATTERN = /[^\n\r]*/y;
const UNTERMINATED = -1;

/** Splits `text` as PostgreSQL's scanner does, omitting whitespace. An unterminated token ends with the text. */
export function tokenizeSql(text: string): Token[] {
  const tokens: Token[] = [];
  let isAfterDot = false;
  let offset = 0;
  while (offset < text.length) {
    if (isWhitespace(text[offset])) {
      offset += 1;
      continue;
    }
    const token = readToken(text, offset, WORD_PATTERN);
    if (isAfterDot && token.kind === 'word') {
      token.value = '';
    }
    if (token.kind !== 'comment') {
      isAfterDot = token.value === '.';
    }
    tokens.push(token);
    offset = token.end;
  }
  return tokens;
}

/** Reads the token at `start`. `wordPattern` is sticky and matches an unquoted word. */
export function readToken(text: string, start: number, wordPattern: RegExp): Token {
  const character = text.charAt(start);
  if (character >= 'A') {
    if ((character === 'e' || character === 'E') && text[start + 1] === "'") {
      return createToken(text, 'string', start, findEscapeStringEnd(text, start + 1));
    }
    const end = findMatchEnd(wordPattern, text, start);
    if (end > start) {
      return { kind: 'word', start, end, value: text.slice(start, end).toLowerCase() };
    }
  }
  if (character === "'" || character === '"') {
    const kind = character === "'" ? 'string' : 'quotedIdentifier';
    return createToken(text, kind, start, findQuotedEnd(text, start, character));
  }
  if (character >= '0' && character <= '9') {
    return createToken(text, 'number', start, findMatchEnd(NUMBER_PATTERN, text, start));
  }
  if (character === '-' && text[start + 1] === '-') {
    return createToken(text, 'comment', start, findLineEnd(text, start));
  }
  if (character === '/' && text[start + 1] === '*') {
    return createToken(text, 'comment', start, findBlockCommentEnd(text, start));
  }
  const delimiterEnd = character === '$' ? findMatchEnd(DOLLAR_DELIMITER_PATTERN, text, start) : start;
  if (delimiterEnd > start) {
    const delimiter = text.slice(start, delimiterEnd);
    const closingOffset = text.indexOf(delimiter, delimiterEnd);
    const end = closingOffset === -1 ? UNTERMINATED : closingOffset + delimiter.length;
    return createToken(text, 'dollarString', start, end);
  }
  return { kind: 'symbol', start, end: start + 1, value: character };
}

export function findLineEnd(text: string, start: number): number {
  return findMatchEnd(REST_OF_LINE_PATTERN, text, start);
}

function createToken(text: string, kind: TokenKind, start: number, end: number): Token {
  return end === UNTERMINATED
    ? { kind, start, end: text.length, value: '', isUnterminated: true }
    : { kind, start, end, value: '' };
}

function isWhitespace(character = ''): boolean {
  return character === ' ' || (character <= '\r' && character >= '\t');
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
  return offset === -1 ? UNTERMINATED : offset + 1;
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
  return UNTERMINATED;
}

/** A string continues, with the same escape rules, at a quote that follows whitespace with a line break. */
function findStringContinuation(text: string, start: number): number | null {
  let hasLineBreak = false;
  let offset = findMatchEnd(LINE_COMMENT_PATTERN, text, start);
  while (isWhitespace(text[offset])) {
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
  return depth === 0 ? offset : UNTERMINATED;
}
