import { findLineEnd, readToken } from './lexer';

const SPACES = '\u00a0\u2000\u2001\u2002\u2003\u2004\u2005\u2006\u2007\u2008\u2009\u200a\u202f\u205f\u3000';
const LINE_SEPARATORS = '\u0085\u2028\u2029';
const INVISIBLE_CHARACTERS = '\u00ad\u200b\u200e\u200f\u2060\ufeff';
const HYPHENS = '\u2010\u2011\u2013\u2212';
const EM_DASH = '\u2014';
const SINGLE_QUOTES = '‘’‚';
const DOUBLE_QUOTES = '“”„';

const SUBSTITUTIONS = [
  { characters: SPACES, text: ' ' },
  { characters: LINE_SEPARATORS, text: '\n' },
  { characters: INVISIBLE_CHARACTERS, text: '' },
  { characters: HYPHENS, text: '-' },
];
const TYPOGRAPHIC_CHARACTERS =
  SUBSTITUTIONS.map(({ characters }) => characters).join('') + EM_DASH + SINGLE_QUOTES + DOUBLE_QUOTES;
const TYPOGRAPHIC_PATTERN = new RegExp(`[${TYPOGRAPHIC_CHARACTERS}]`);

// The lexer's word without the typographic characters, which PostgreSQL would read as letters.
const ASCII_PUNCTUATION = '\\x00-#%-/:-@[-^`{-\\x7f';
const WORD_PATTERN = new RegExp(`[^${ASCII_PUNCTUATION}${TYPOGRAPHIC_CHARACTERS}]+`, 'y');

type Replacement = { text: string; end: number };

/**
 * Replaces the curly quotes, dashes and special spaces that keyboards and documents put into SQL.
 * The contents of literals, quoted identifiers and comments stay as they are.
 */
export function fixTypography(text: string): string {
  if (!TYPOGRAPHIC_PATTERN.test(text)) {
    return text;
  }
  const parts: string[] = [];
  let offset = 0;
  while (offset < text.length) {
    const replacement = readReplacement(text, offset);
    parts.push(replacement.text);
    offset = replacement.end;
  }
  return parts.join('');
}

function readReplacement(text: string, start: number): Replacement {
  const character = text.charAt(start);
  const substitution = SUBSTITUTIONS.find(({ characters }) => characters.includes(character));
  if (substitution !== undefined) {
    return { text: substitution.text, end: start + 1 };
  }
  // iOS turns two hyphens into an em dash.
  if (character === EM_DASH) {
    const end = findLineEnd(text, start);
    return { text: `--${text.slice(start + 1, end)}`, end };
  }
  const { end, isUnterminated } = readToken(text, start, WORD_PATTERN);
  if (SINGLE_QUOTES.includes(character) || (character === "'" && isUnterminated)) {
    return readQuotedText(text, start, "'", `'${SINGLE_QUOTES}`);
  }
  if (DOUBLE_QUOTES.includes(character) || (character === '"' && isUnterminated)) {
    return readQuotedText(text, start, '"', `"${DOUBLE_QUOTES}`);
  }
  return { text: text.slice(start, end), end };
}

/** Reads up to the closing one of `quoteVariants`. A doubled quote is an escape; one before a letter is an apostrophe. */
function readQuotedText(text: string, start: number, quote: string, quoteVariants: string): Replacement {
  let content = '';
  for (let offset = start + 1; offset < text.length; offset += 1) {
    const character = text.charAt(offset);
    const nextCharacter = text[offset + 1] ?? ' ';
    if (!quoteVariants.includes(character)) {
      content += character;
    } else if (quoteVariants.includes(nextCharacter)) {
      content += quote + quote;
      offset += 1;
    } else if (/\p{L}/u.test(nextCharacter)) {
      content += character === quote ? quote + quote : character;
    } else {
      return { text: quote + content + quote, end: offset + 1 };
    }
  }
  return { text: quote + content, end: text.length };
}
