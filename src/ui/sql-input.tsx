import type { ReactNode } from 'react';
import { Text as NativeText, TextInput, type TextInputProps } from 'react-native';

import type { TextRange } from '@/sql/lexer';

import { SqlSpans } from './code-block';
import { useComponentOverrides, type StyledTextInputProps } from './component-overrides';
import { TEXT_STYLES } from './text';
import { VERBATIM_INPUT_PROPS } from './verbatim-input';
import { createThemedStyles, useColors } from './theme';
import { MAX_FONT_SCALE } from './tokens';

type SqlInputProps = Omit<TextInputProps, 'value' | 'children'> & {
  label: string;
  sql: string;
  markedRange?: TextRange | null;
};

/** A multiline native input with syntax colours. */
export function SqlInput({ label, sql, markedRange, style, ...inputProps }: SqlInputProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const { StyledTextInput = NativeStyledTextInput } = useComponentOverrides();
  return (
    <StyledTextInput
      {...VERBATIM_INPUT_PROPS}
      multiline
      // The only keyboard type on iOS that does not substitute smart quotes and dashes.
      keyboardType="ascii-capable"
      aria-label={label}
      placeholderTextColor={colors.mutedText}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      text={sql}
      style={[styles.input, style]}
      {...inputProps}
    >
      <NativeText>
        <SqlSpans sql={sql} markedRange={markedRange} />
      </NativeText>
    </StyledTextInput>
  );
}

// The children carry the text. Android throws if `value` is set as well.
function NativeStyledTextInput({ text, ...inputProps }: StyledTextInputProps): ReactNode {
  return <TextInput {...inputProps} />;
}

const useStyles = createThemedStyles((colors) => ({
  input: { ...TEXT_STYLES.codeInput, width: '100%', padding: 0, color: colors.text, textAlignVertical: 'top' },
}));
