/** Returns true if any of `fields` contains `searchText`, ignoring case and surrounding whitespace. */
export function matchesSearch(searchText: string, ...fields: string[]): boolean {
  const term = searchText.trim().toLowerCase();
  return term === '' || fields.some((field) => field.toLowerCase().includes(term));
}
