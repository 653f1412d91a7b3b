import { getValue } from './commands';
import { COMMON_KEYWORDS, FUNCTION_NAMES, TYPE_NAMES } from './keywords';
import { tokenizeSql, type TextRange, type Token } from './lexer';
import { quoteIdentifierIfNeeded } from './quote';
import { findTablePositions, findTableReferences, type TableReference } from './table-references';
import { readIdentifier } from './token-text';

export type CatalogTable = { schema: string; name: string; columnNames: readonly string[] };

export type Suggestion = {
  kind: 'keyword' | 'schema' | 'table' | 'column';
  name: string;
  /** The SQL to insert, quoted where needed. */
  text: string;
};

/** A suggestion replaces `range`, the word at the caret. */
export type Completion = { range: TextRange; suggestions: Suggestion[] };

const MAX_SUGGESTION_COUNT = 12;
const DEFAULT_SCHEMA = 'public';
const VERBS = ['select', 'update', 'insert', 'delete', 'with', 'explain', 'create', 'alter'];
const FREQUENT_KEYWORDS = ['from', 'where', 'and', 'order', 'group', 'by', 'limit', 'join', 'set', 'values'];
const ALL_KEYWORDS = [...COMMON_KEYWORDS, ...FUNCTION_NAMES, ...TYPE_NAMES];

/** Returns what can be typed at `caretOffset` of `text`, the best match first. */
export function completeSql(text: string, caretOffset: number, catalog: readonly CatalogTable[]): Completion {
  const tokens = tokenizeSql(text);
  const caretToken = tokens.find(
    ({ kind, start, end }) => kind !== 'symbol' && start < caretOffset && caretOffset <= end,
  );
  const start = caretToken?.start ?? caretOffset;
  const range = { start, end: caretToken === undefined || caretToken.isUnterminated ? caretOffset : caretToken.end };
  if (caretToken !== undefined && readIdentifier(text, caretToken) === null) {
    return { range, suggestions: [] };
  }

  const typedText = text.slice(start, caretOffset);
  const prefix = typedText.replaceAll('"', '').toLowerCase();
  // In `select o. from orders`, FROM would be read as the name after the dot, so a placeholder takes that position.
  const needsPlaceholder = caretToken === undefined && text[caretOffset - 1] === '.';
  const contextText = needsPlaceholder ? `${text.slice(0, caretOffset)}_${text.slice(caretOffset)}` : text;
  const statement = getStatementAt(needsPlaceholder ? tokenizeSql(contextText) : tokens, start);
  const suggestionsByText = new Map<string, Suggestion>();
  for (const suggestion of listCandidates(contextText, statement, start, prefix, catalog)) {
    const isMatch = suggestion.name.toLowerCase().startsWith(prefix) && suggestion.text !== typedText;
    if (isMatch && suggestionsByText.size < MAX_SUGGESTION_COUNT && !suggestionsByText.has(suggestion.text)) {
      suggestionsByText.set(suggestion.text, suggestion);
    }
  }
  return { range, suggestions: [...suggestionsByText.values()] };
}

function getStatementAt(tokens: readonly Token[], offset: number): Token[] {
  const startIndex = tokens.findLastIndex(({ value, end }) => value === ';' && end <= offset) + 1;
  const endIndex = tokens.findIndex(({ value, start }) => value === ';' && start >= offset);
  return tokens.slice(startIndex, endIndex === -1 ? undefined : endIndex).filter(({ kind }) => kind !== 'comment');
}

function listCandidates(
  text: string,
  statement: readonly Token[],
  wordStart: number,
  prefix: string,
  catalog: readonly CatalogTable[],
): Suggestion[] {
  const wordIndex = statement.findLastIndex(({ end }) => end <= wordStart) + 1;
  if (wordIndex === 0) {
    return (prefix === '' ? VERBS : [...VERBS, ...ALL_KEYWORDS]).map(suggestKeyword);
  }
  const isQualified = getValue(statement, wordIndex - 1) === '.';
  const qualifier = isQualified ? readIdentifier(text, statement[wordIndex - 2]) : null;
  const expectsTable = findTablePositions(statement).includes(isQualified ? wordIndex - 2 : wordIndex);
  const references = expectsTable ? [] : findTableReferences(text, statement);

  if (isQualified) {
    const qualifiedReferences = references.filter(({ name, alias }) => (alias ?? name) === qualifier);
    return [...suggestColumns(catalog, qualifiedReferences), ...suggestTables(catalog, qualifier)];
  }
  const keywords = [...FREQUENT_KEYWORDS, ...ALL_KEYWORDS].map(suggestKeyword);
  const tablesAndSchemas = [...suggestTables(catalog, DEFAULT_SCHEMA), ...suggestSchemas(catalog)];
  if (expectsTable) {
    return prefix === '' ? tablesAndSchemas : [...tablesAndSchemas, ...keywords];
  }
  const columns = suggestColumns(catalog, references);
  return endsOperand(statement[wordIndex - 1])
    ? [...keywords, ...columns]
    : [...columns, ...keywords, ...tablesAndSchemas];
}

/** After a name or a value, a keyword is likelier than another name. */
function endsOperand(token: Token | undefined): boolean {
  return token?.kind === 'symbol' ? ['*', ')'].includes(token.value) : !COMMON_KEYWORDS.has(token?.value ?? '');
}

function suggestKeyword(name: string): Suggestion {
  return { kind: 'keyword', name, text: FUNCTION_NAMES.has(name) ? `${name}(` : `${name} ` };
}

function suggestSchemas(catalog: readonly CatalogTable[]): Suggestion[] {
  const names = [...new Set(catalog.map(({ schema }) => schema))];
  return names.map((name) => ({ kind: 'schema', name, text: `${quoteIdentifierIfNeeded(name)}.` }));
}

function suggestTables(catalog: readonly CatalogTable[], schema: string | null): Suggestion[] {
  return catalog
    .filter((table) => table.schema === schema)
    .map(({ name }) => ({ kind: 'table', name, text: quoteIdentifierIfNeeded(name) }));
}

function suggestColumns(catalog: readonly CatalogTable[], references: readonly TableReference[]): Suggestion[] {
  const tables = references.map(({ schema, name }) =>
    catalog.find((table) => table.name === name && table.schema === (schema ?? DEFAULT_SCHEMA)),
  );
  return [...new Set(tables)]
    .flatMap((table) => table?.columnNames ?? [])
    .map((name) => ({ kind: 'column', name, text: quoteIdentifierIfNeeded(name) }));
}
