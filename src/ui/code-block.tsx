import type { ReactNode } from 'react';
import { Text as NativeText, View } from 'react-native';

import { highlightSql, type SyntaxCategory } from '@/sql/highlight-sql';
import type { TextRange } from '@/sql/lexer';

import { getTextColor, Text, type TextColor } from './text';
import { createThemedStyles, useColors } from './theme';
import { RADII, SPACING } from './tokens';

const SYNTAX_COLORS: Record<SyntaxCategory, TextColor> = {
  plain: 'default',
  keyword: 'accent',
  function: 'function',
  string: 'success',
  number: 'warning',
  comment: 'muted',
  marked: 'danger',
};

// Each coloured span is a native text node, and a keystroke lays all of them out again.
const MAX_HIGHLIGHTED_LENGTH = 20_000;
const MAX_PREVIEW_LINE_LENGTH = 150;

type SqlSpansProps = {
  sql: string;
  /** The position of an error. */
  markedRange?: TextRange | null;
};

/** Coloured runs of `sql` that inherit the font and the plain colour of the enclosing `Text` or `TextInput`. */
export function SqlSpans({ sql, markedRange }: SqlSpansProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  return highlightSql(sql, { maxLength: MAX_HIGHLIGHTED_LENGTH, markedRange }).map(({ category, start, text }) =>
    category === 'plain' ? (
      text
    ) : (
      <NativeText
        key={start}
        style={[{ color: getTextColor(colors, SYNTAX_COLORS[category]) }, category === 'marked' && styles.marked]}
      >
        {text}
      </NativeText>
    ),
  );
}

/** The filled box around code or a diff. */
export function CodeBox({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().box}>{children}</View>;
}

export function SqlBlock({ sql, markedRange, numberOfLines }: SqlSpansProps & { numberOfLines?: number }): ReactNode {
  const visibleSql = numberOfLines === undefined ? sql : sql.slice(0, numberOfLines * MAX_PREVIEW_LINE_LENGTH);
  return (
    <CodeBox>
      <Text variant="code" selectable={numberOfLines === undefined} numberOfLines={numberOfLines}>
        <SqlSpans sql={visibleSql} markedRange={markedRange} />
      </Text>
    </CodeBox>
  );
}

/** Returns the start of `sql` with its whitespace collapsed. A line comment keeps the line break that ends it. */
export function formatSqlPreview(sql: string): string {
  return sql
    .slice(0, 4 * MAX_PREVIEW_LINE_LENGTH)
    .replace(/(--.*)\s*|\s+/g, (_, comment?: string) => (comment ? `${comment}\n` : ' '))
    .trim();
}

/** The start of `sql` in two lines, for a list row. */
export function SqlPreview({ sql }: { sql: string }): ReactNode {
  return (
    <Text variant="code" isCompact numberOfLines={2}>
      <SqlSpans sql={formatSqlPreview(sql).slice(0, MAX_PREVIEW_LINE_LENGTH)} />
    </Text>
  );
}

const useStyles = createThemedStyles((colors) => ({
  marked: { backgroundColor: colors.danger.tint, textDecorationLine: 'underline' },
  box: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.notice,
    borderCurve: 'continuous',
    backgroundColor: colors.fill,
  },
}));
