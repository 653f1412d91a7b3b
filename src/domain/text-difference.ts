const CONTEXT_LENGTH = 40;
const MAX_EXCERPT_LENGTH = 300;

/** Returns the lengths of the start and the end that both texts share. The two never overlap. */
export function measureCommonEnds(first: string, second: string): { prefixLength: number; suffixLength: number } {
  const maxLength = Math.min(first.length, second.length);
  let prefixLength = 0;
  while (prefixLength < maxLength && first[prefixLength] === second[prefixLength]) {
    prefixLength += 1;
  }
  let suffixLength = 0;
  while (prefixLength + suffixLength < maxLength && first.at(-1 - suffixLength) === second.at(-1 - suffixLength)) {
    suffixLength += 1;
  }
  return { prefixLength, suffixLength };
}

/** Returns a short `text` whole, and of a long one the part where it starts to differ from `otherText`. */
export function excerptDifference(text: string, otherText: string): string {
  if (text.length <= MAX_EXCERPT_LENGTH) {
    return text;
  }
  const { prefixLength, suffixLength } = measureCommonEnds(text, otherText);
  const start = Math.max(0, prefixLength - CONTEXT_LENGTH);
  const end = Math.min(text.length - suffixLength + CONTEXT_LENGTH, start + MAX_EXCERPT_LENGTH);
  return `${start > 0 ? '…' : ''}${text.slice(start, end)}${end < text.length ? '…' : ''}`;
}
