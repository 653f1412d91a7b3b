import type { ReactNode } from 'react';
import { Text as NativeText, View } from 'react-native';

import { highlightSql, type SyntaxCategory } from '@/sql/highlight-sql';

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
};

/** Coloured runs of `sql` that inherit the font of the enclosing `Text` or `TextInput`. */
export function SqlSpans({ sql }: { sql: string }): ReactNode {
  const colors = useColors();
  return highlightSql(sql).map(({ category, start, text }) => (
    <NativeText key={start} style={{ color: getTextColor(colors, SYNTAX_COLORS[category]) }}>
      {text}
    </NativeText>
  ));
}

/** The filled box around code or a diff. */
export function CodeBox({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().box}>{children}</View>;
}

export function SqlBlock({ sql, numberOfLines }: { sql: string; numberOfLines?: number }): ReactNode {
  return (
    <CodeBox>
      <Text variant="code" selectable={numberOfLines === undefined} numberOfLines={numberOfLines}>
        <SqlSpans sql={sql} />
      </Text>
    </CodeBox>
  );
}

const useStyles = createThemedStyles((colors) => ({
  box: {
    gap: SPACING.xs,
    padding: SPACING.md,
    borderRadius: RADII.notice,
    borderCurve: 'continuous',
    backgroundColor: colors.fill,
  },
}));
