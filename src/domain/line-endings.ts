import { measureCommonEnds } from './text-difference';

/** Returns `text` for a text input, which cannot be relied on to keep carriage returns. */
export function normalizeLineEndings(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

/**
 * Applies to `text` the edit that turned its normalized form into `editedText`.
 * Line endings outside the edit are kept, and new ones are CRLF if `text` has no other kind.
 */
export function applyNormalizedEdit(text: string, editedText: string): string {
  if (!text.includes('\r')) {
    return editedText;
  }
  const normalizedText = normalizeLineEndings(text);
  const { prefixLength, suffixLength } = measureCommonEnds(normalizedText, editedText);
  const insertedText = editedText.slice(prefixLength, editedText.length - suffixLength);
  const hasOnlyCrlf = !/[\r\n]/.test(text.replaceAll('\r\n', ''));
  return (
    text.slice(0, getSourceOffset(text, prefixLength)) +
    (hasOnlyCrlf ? insertedText.replace(/\r?\n/g, '\r\n') : insertedText) +
    text.slice(getSourceOffset(text, normalizedText.length - suffixLength))
  );
}

function getSourceOffset(text: string, normalizedOffset: number): number {
  let offset = 0;
  for (let index = 0; index < normalizedOffset; index += 1) {
    offset += text.startsWith('\r\n', offset) ? 2 : 1;
  }
  return offset;
}
