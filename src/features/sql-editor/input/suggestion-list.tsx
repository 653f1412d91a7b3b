import type { LucideIcon } from 'lucide-react-native';
import Columns2 from 'lucide-react-native/icons/columns-2';
import Database from 'lucide-react-native/icons/database';
import Table2 from 'lucide-react-native/icons/table-2';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { completeSql, type Suggestion } from '@/sql/complete-sql';
import { useCompletionCatalog } from '@/state/sql/completion-catalog';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { SPACING, TOUCH_TARGET_SIZE } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { replaceRange, type EditorStore } from './editor-store';

// Completion scans the whole text on each keystroke.
const MAX_COMPLETED_LENGTH = 50_000;

const SUGGESTION_ICONS: Record<Suggestion['kind'], LucideIcon | null> = {
  keyword: null,
  schema: Database,
  table: Table2,
  column: Columns2,
};

/** Keywords are offered also while the project's tables are unknown. */
export function SuggestionList({
  editor,
  projectRef,
}: {
  editor: EditorStore;
  projectRef: string | undefined;
}): ReactNode {
  const { sql, selection } = useStore(editor);
  const catalog = useCompletionCatalog(projectRef).data;
  const isCompletable = selection.start === selection.end && sql.length <= MAX_COMPLETED_LENGTH;
  const completion = isCompletable ? completeSql(sql, selection.start, catalog ?? []) : null;

  return (
    <ScrollView
      // A new word starts at the best match.
      key={completion?.range.start}
      horizontal
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
    >
      {completion?.suggestions.map(({ kind, name, text }) => {
        const icon = SUGGESTION_ICONS[kind];
        return (
          <Touchable
            key={text}
            label={`Insert ${kind} ${name}`}
            onPress={() => replaceRange(editor, completion.range, text)}
            style={styles.suggestion}
          >
            {icon && <Icon icon={icon} size={13} color="muted" />}
            <Text variant="codeInput" color={kind === 'keyword' ? 'accent' : 'default'} isCompact numberOfLines={1}>
              {name}
            </Text>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  suggestion: {
    minWidth: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingLeft: SPACING.xs,
    paddingRight: SPACING.lg,
  },
});
