// At 4 UTF-8 bytes per code point, this stays under the file systems' limit of 255 bytes.
const MAX_CODE_POINT_COUNT = 60;

/** Returns `name` as one path segment that is valid on iOS and Android. A long name keeps its end, with the extension. */
export function sanitizeFileName(name: string): string {
  const safeName = name.replace(/[\u0000-\u001f\u007f/\\:*?"<>|%#]+/g, '-');
  const shortName = [...safeName].slice(-MAX_CODE_POINT_COUNT).join('');
  return shortName.replace(/^[-.\s]+/, '').trimEnd() || 'file';
}

/** Returns `name`, or a numbered variant such as "logo (2).png" if `usedNames` has it in any case. */
export function getUnusedFileName(name: string, usedNames: readonly string[]): string {
  const lowerCaseNames = new Set(usedNames.map((usedName) => usedName.toLowerCase()));
  let candidate = name;
  for (let copyNumber = 2; lowerCaseNames.has(candidate.toLowerCase()); copyNumber += 1) {
    candidate = name.replace(/(\.[^.]*)?$/, ` (${copyNumber})$1`);
  }
  return candidate;
}
