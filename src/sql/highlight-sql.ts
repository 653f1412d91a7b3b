import { COMMON_KEYWORDS, TYPE_NAMES } from './keywords';
import { tokenizeSql, type TextRange, type Token } from './lexer';

export type SyntaxCategory = 'plain' | 'keyword' | 'function' | 'string' | 'number' | 'comment' | 'marked';
export type SyntaxSpan = { category: SyntaxCategory; start: number; text: string };

type HighlightOptions = {
  /** The text beyond it stays plain. */
  maxLength?: number;
  markedRange?: TextRange | null;
};

/** Returns consecutive spans whose texts concatenate to `text`. */
export function highlightSql(text: string, { maxLength, markedRange }: HighlightOptions = {}): SyntaxSpan[] {
  const spans: SyntaxSpan[] = [];
  let offset = 0;
  function appendSpan(category: SyntaxCategory, end: number): void {
    if (end > offset) {
      spans.push({ category, start: offset, text: text.slice(offset, end) });
      offset = end;
    }
  }
  function appendText(category: SyntaxCategory, end: number): void {
    if (markedRange) {
      appendSpan(category, Math.min(end, markedRange.start));
      appendSpan('marked', Math.min(end, markedRange.end));
    }
    appendSpan(category, end);
  }

  for (const token of tokenizeSql(text.slice(0, maxLength))) {
    const category = getSyntaxCategory(text, token);
    if (category !== 'plain') {
      appendText('plain', token.start);
      appendText(category, token.end);
    }
  }
  appendText('plain', text.length);
  return spans;
}

function getSyntaxCategory(text: string, token: Token): SyntaxCategory {
  switch (token.kind) {
    case 'string':
    case 'dollarString':
      return 'string';
    case 'number':
    case 'comment':
      return token.kind;
    case 'word':
      if (COMMON_KEYWORDS.has(token.value)) {
        return 'keyword';
      }
      return TYPE_NAMES.has(token.value) || text[token.end] === '(' ? 'function' : 'plain';
    default:
      return 'plain';
  }
}
