import { useState, type ComponentProps, type ReactNode } from 'react';
import { TextInput, View } from 'react-native';

import { Column } from './layout';
import { Text, TEXT_STYLES } from './text';
import { createThemedStyles, useColors } from './theme';
import { MAX_FONT_SCALE, RADII, SPACING } from './tokens';
import { getVerbatimText } from './verbatim-input';

type FieldFrameProps = {
  label: string;
  /** Replaces the visible label. */
  header?: ReactNode;
  errorText?: string | null;
  /** Draws the accent outline, for example on an edited value. */
  isHighlighted?: boolean;
  children: ReactNode;
};

/** The label, rounded box and error text of a form field. */
export function FieldFrame({ label, header, errorText, isHighlighted, children }: FieldFrameProps): ReactNode {
  const styles = useStyles();
  return (
    <Column style={styles.field}>
      <View style={styles.caption}>
        {header ?? (
          <Text variant="caption" color="muted">
            {label}
          </Text>
        )}
      </View>
      <View style={[styles.box, isHighlighted && styles.highlightedBox, errorText ? styles.invalidBox : null]}>
        {children}
      </View>
      {errorText ? (
        <Text role="alert" variant="footnote" color="danger" style={styles.caption}>
          {errorText}
        </Text>
      ) : null}
    </Column>
  );
}

type TextFieldProps = Omit<FieldFrameProps, 'children'> &
  ComponentProps<typeof TextInput> & { isMonospace?: boolean; trailing?: ReactNode };

export function TextField({
  label,
  header,
  errorText,
  isHighlighted,
  isMonospace,
  trailing,
  onChangeText,
  onFocus,
  onBlur,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  const styles = useStyles();
  const colors = useColors();
  const [isFocused, setIsFocused] = useState(false);
  const isVerbatim = inputProps.autoCorrect === false;
  return (
    <FieldFrame label={label} header={header} errorText={errorText} isHighlighted={isHighlighted || isFocused}>
      <TextInput
        aria-label={label}
        placeholderTextColor={colors.mutedText}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onChangeText={(text) => onChangeText?.(isVerbatim ? getVerbatimText(inputProps.value ?? '', text) : text)}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[
          styles.input,
          isMonospace && styles.monospaceInput,
          inputProps.multiline && styles.multilineInput,
          style,
        ]}
        {...inputProps}
      />
      {trailing}
    </FieldFrame>
  );
}

const useStyles = createThemedStyles((colors) => ({
  field: { gap: 6 },
  caption: { paddingHorizontal: SPACING.xs },
  box: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1.5,
    borderColor: colors.card,
    borderRadius: RADII.control,
    borderCurve: 'continuous',
    backgroundColor: colors.card,
  },
  highlightedBox: { borderColor: colors.accent.shape },
  invalidBox: { borderColor: colors.danger.shape },
  // No lineHeight: on iOS it moves the text of a single-line input off centre.
  input: {
    flex: 1,
    minWidth: 0,
    paddingHorizontal: 0,
    paddingVertical: 14,
    fontSize: TEXT_STYLES.body.fontSize,
    color: colors.text,
  },
  monospaceInput: { fontFamily: TEXT_STYLES.codeInput.fontFamily, fontSize: TEXT_STYLES.codeInput.fontSize },
  multilineInput: { textAlignVertical: 'top' },
}));
