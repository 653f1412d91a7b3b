import { COMMON_KEYWORDS, TYPE_NAMES } from './keywords';
import { tokenizeSql, type Token } from './lexer';

export type SyntaxCategory = 'plain' | 'keyword' | 'function' | 'string' | 'number' | 'comment';
export type SyntaxSpan = { category: SyntaxCategory; start: number; text: string };

/** Returns consecutive spans whose texts concatenate to `text`. */
export function highlightSql(text: string): SyntaxSpan[] {
  const spans: SyntaxSpan[] = [];
  let offset = 0;
  function appendSpan(category: SyntaxCategory, end: number): void {
    if (end > offset) {
      spans.push({ category, start: offset, text: text.slice(offset, end) });
      offset = end;
    }
  }

  for (const token of tokenizeSql(text)) {
    const category = getSyntaxCategory(text, token);
    if (category !== 'plain') {
      appendSpan('plain', token.start);
      appendSpan(category, token.end);
    }
  }
  appendSpan('plain', text.length);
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
