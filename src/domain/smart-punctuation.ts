const TYPED_QUOTES = new Map([
  ['‘', "'"],
  ['’', "'"],
  ['‚', "'"],
  ['“', '"'],
  ['”', '"'],
  ['„', '"'],
]);

/**
 * Returns `text` with the key that the user pressed, if one keystroke turned `previousText` into it through a smart
 * quote or dash. Any other edit, such as a paste, is returned unchanged.
 */
export function revertSmartPunctuation(previousText: string, text: string): string {
  let index = 0;
  while (index < text.length && text[index] === previousText[index]) {
    index += 1;
  }
  const prefix = text.slice(0, index);
  const suffix = text.slice(index + 1);
  const typedQuote = TYPED_QUOTES.get(text.charAt(index));

  if (typedQuote !== undefined && previousText === prefix + suffix) {
    return prefix + typedQuote + suffix;
  }
  return text[index] === '—' && previousText === `${prefix}-${suffix}` ? `${prefix}--${suffix}` : text;
}
