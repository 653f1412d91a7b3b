import type { ReactNode } from 'react';
import { Text as NativeText, Platform, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { useColors } from './theme';
import { MAX_COMPACT_FONT_SCALE, MAX_FONT_SCALE, ON_SOLID_COLOR, type Colors, type Tone } from './tokens';

const MONOSPACE_FONT = Platform.OS === 'android' ? 'monospace' : 'Menlo';

export const TEXT_STYLES = StyleSheet.create({
  grade: { fontSize: 46, lineHeight: 54, fontWeight: '700' },
  largeTitle: { fontSize: 34, lineHeight: 40, fontWeight: '700', letterSpacing: -0.8 },
  displayTitle: { fontSize: 28, lineHeight: 34, fontWeight: '700', letterSpacing: -0.6 },
  title: { fontSize: 22, lineHeight: 28, fontWeight: '700', letterSpacing: -0.4 },
  headline: { fontSize: 17, lineHeight: 22, fontWeight: '600', letterSpacing: -0.2 },
  body: { fontSize: 16, lineHeight: 22 },
  bodyStrong: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  callout: { fontSize: 15, lineHeight: 20 },
  calloutStrong: { fontSize: 15, lineHeight: 20, fontWeight: '600' },
  footnote: { fontSize: 13, lineHeight: 18 },
  footnoteStrong: { fontSize: 13, lineHeight: 18, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  captionStrong: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  badge: { fontSize: 11, lineHeight: 14, fontWeight: '700' },
  code: { fontFamily: MONOSPACE_FONT, fontSize: 13, lineHeight: 19 },
  codeStrong: { fontFamily: MONOSPACE_FONT, fontSize: 13, lineHeight: 19, fontWeight: '700' },
  codeInput: { fontFamily: MONOSPACE_FONT, fontSize: 14, lineHeight: 22 },
});

export type TextColor = Tone | 'default' | 'muted' | 'inverted' | 'onSolid' | 'function';

type TextProps = NativeTextProps & {
  variant?: keyof typeof TEXT_STYLES;
  color?: TextColor;
  align?: 'center' | 'right';
  /** Tabular figures, for numbers that change. */
  isNumeric?: boolean;
  /** Limits font scaling, for text in a container of fixed height. */
  isCompact?: boolean;
};

export function getTextColor(colors: Colors, color: TextColor): string {
  switch (color) {
    case 'default':
      return colors.text;
    case 'muted':
      return colors.mutedText;
    case 'inverted':
      return colors.invertedText;
    case 'onSolid':
      return ON_SOLID_COLOR;
    case 'function':
      return colors.functionText;
    default:
      return colors[color].text;
  }
}

export function Text({
  variant = 'body',
  color = 'default',
  align,
  isNumeric,
  isCompact,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={isCompact ? MAX_COMPACT_FONT_SCALE : MAX_FONT_SCALE}
      style={[
        TEXT_STYLES[variant],
        { color: getTextColor(colors, color), textAlign: align },
        isNumeric && styles.numeric,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ numeric: { fontVariant: ['tabular-nums'] } });
