import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import type { TextRange } from '@/sql/lexer';
import { SqlInput } from '@/ui/sql-input';
import { SPACING } from '@/ui/tokens';

import type { EditorStore } from './editor-store';

// The input must end above the key bar, which on a 568-point screen starts 219 points from the top.
const MAX_HEIGHT_FRACTION = 0.24;

/** An error position, which applies only while the editor still holds `sql`. */
export type ErrorMark = { sql: string; range: TextRange | null };

export function EditorInput({ editor, errorMark }: { editor: EditorStore; errorMark: ErrorMark | null }): ReactNode {
  const { sql, selection, isSelectionControlled } = useStore(editor);
  const maxHeight = useWindowDimensions().height * MAX_HEIGHT_FRACTION;
  return (
    <SqlInput
      label="SQL text"
      placeholder="select * from …"
      sql={sql}
      markedRange={errorMark?.sql === sql ? errorMark.range : null}
      selection={isSelectionControlled ? selection : undefined}
      onChangeText={(text) => editor.setState({ sql: text, isSelectionControlled: false })}
      onSelectionChange={(event) =>
        editor.setState({ selection: event.nativeEvent.selection, isSelectionControlled: false })
      }
      onFocus={() => editor.setState({ isFocused: true })}
      onBlur={() => editor.setState({ isFocused: false })}
      style={[styles.input, { maxHeight }]}
    />
  );
}

const styles = StyleSheet.create({
  input: { minHeight: 66, paddingHorizontal: SPACING.lg, paddingTop: SPACING.lg, paddingBottom: SPACING.xs },
});
