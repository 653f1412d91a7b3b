import { findLineEnd, type TextRange } from '@/sql/lexer';

const CONTEXT_LENGTH = 80;
const END_OF_INPUT_MARK = ' …';

type ErrorExcerpt = { text: string; markedRange: TextRange; lineNumber: number; columnNumber: number };

/** Returns the line of `sql` that holds `range`, shortened around it. The numbers start at 1. */
export function getErrorExcerpt(sql: string, range: TextRange): ErrorExcerpt {
  const precedingLines = sql.slice(0, range.start).split(/\r\n|[\n\r]/);
  const precedingCharacters = [...(precedingLines.at(-1) ?? '')];
  const ellipsis = precedingCharacters.length > CONTEXT_LENGTH ? '…' : '';
  const textBefore = ellipsis + precedingCharacters.slice(-CONTEXT_LENGTH).join('').trimStart();
  const restOfLine = [...sql.slice(range.start, findLineEnd(sql, range.start))].slice(0, CONTEXT_LENGTH).join('');
  const isEndOfInput = range.start === range.end;
  const markedLength = isEndOfInput ? END_OF_INPUT_MARK.length : range.end - range.start;
  return {
    text: textBefore + (isEndOfInput ? END_OF_INPUT_MARK : restOfLine),
    markedRange: { start: textBefore.length, end: textBefore.length + markedLength },
    lineNumber: precedingLines.length,
    columnNumber: precedingCharacters.length + 1,
  };
}
