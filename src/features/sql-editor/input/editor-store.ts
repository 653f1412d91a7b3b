import { createStore, type StoreApi } from 'zustand/vanilla';

import type { TextRange } from '@/sql/lexer';
import { redactPasswords } from '@/sql/redact-passwords';
import { MAX_SQL_LENGTH } from '@/sql/validate-sql';
import type { SqlStores } from '@/state/sql/sql-stores';

type EditorState = {
  sql: string;
  selection: TextRange;
  /** True from an edit by the app until the next event of the native input, which otherwise owns the selection. */
  isSelectionControlled: boolean;
  isFocused: boolean;
};

/** Only the input and the key bar subscribe to the text, so a keystroke renders nothing else. */
export type EditorStore = StoreApi<EditorState>;

/** Starts from the stored `draft` and keeps it up to date. */
export function createEditorStore(draft: SqlStores['draft']): EditorStore {
  const { sql } = draft.getState();
  const store = createStore<EditorState>(() => ({
    sql,
    selection: { start: sql.length, end: sql.length },
    isSelectionControlled: false,
    isFocused: false,
  }));
  let savedSql = sql;
  let isSaving = false;

  // One write at a time, each of the latest text: fast typing builds no queue, and no timer can lose the last edit.
  async function saveDraft(): Promise<void> {
    isSaving = true;
    while (savedSql !== store.getState().sql) {
      savedSql = store.getState().sql;
      if (savedSql.length <= MAX_SQL_LENGTH) {
        await draft.saveValue({ sql: redactPasswords(savedSql) });
      }
    }
    isSaving = false;
  }

  store.subscribe(() => {
    if (!isSaving) {
      void saveDraft();
    }
  });
  return store;
}

/** Replaces `range` and puts the caret after the inserted `text`. */
export function replaceRange(store: EditorStore, range: TextRange, text: string): void {
  const { sql } = store.getState();
  const textBeforeCaret = sql.slice(0, range.start) + text;
  store.setState({
    sql: textBeforeCaret + sql.slice(range.end),
    selection: { start: textBeforeCaret.length, end: textBeforeCaret.length },
    isSelectionControlled: true,
  });
}

export function replaceSql(store: EditorStore, sql: string): void {
  replaceRange(store, { start: 0, end: store.getState().sql.length }, sql);
}
