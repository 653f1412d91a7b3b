import ChevronsUpDown from 'lucide-react-native/icons/chevrons-up-down';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { formatTimeInput, isTemporalKind } from '@/domain/cell-input';
import { applyNormalizedEdit, normalizeLineEndings } from '@/domain/line-endings';
import { isNumericColumn, type ColumnKind, type TableColumn } from '@/domain/table';
import { useServices } from '@/services-context';
import { CapsuleButton } from '@/ui/capsule-button';
import { Icon } from '@/ui/icon';
import { FieldFrame, TextField } from '@/ui/text-field';
import { VERBATIM_INPUT_PROPS } from '@/ui/verbatim-input';
import { Toggle } from '@/ui/toggle';
import { MAX_CONTENT_WIDTH, TOUCH_TARGET_SIZE } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { getKeyboardType } from '../cell-keyboard';
import { ChoiceSheet } from '../choice-sheet';
import { describeOmittedValue, FieldValue } from './field-value';

const LINE_BREAK_KINDS: readonly ColumnKind[] = ['text', 'json', 'other'];
const CHARACTER_WIDTH = 9;
// The margins, padding and buttons beside the text.
const RESERVED_WIDTH = 150;
const MAX_LINE_COUNT = 8;

type FieldInputProps = {
  column: TableColumn;
  /** Undefined is the column's default in a new row. */
  value: string | null | undefined;
  onChange: (value: string | null | undefined) => void;
  isDisabled: boolean;
  frameProps: Omit<ComponentProps<typeof FieldFrame>, 'children'>;
  actions: ReactNode;
};

/** The control that suits the column's type. */
export function FieldInput(props: FieldInputProps): ReactNode {
  switch (props.column.kind) {
    case 'boolean':
      return <BooleanInput {...props} />;
    case 'enum':
      return <EnumInput {...props} />;
    default:
      return <TypedInput {...props} />;
  }
}

function BooleanInput({ column, value, onChange, isDisabled, frameProps, actions }: FieldInputProps): ReactNode {
  return (
    <FieldFrame {...frameProps}>
      <FieldValue column={column} value={value} />
      <Toggle
        label={column.name}
        value={(value === undefined ? column.default : value) === 'true'}
        isDisabled={isDisabled}
        onChange={(isOn) => onChange(String(isOn))}
      />
      {actions}
    </FieldFrame>
  );
}

function EnumInput({ column, value, onChange, isDisabled, frameProps, actions }: FieldInputProps): ReactNode {
  const [isPicking, setIsPicking] = useState(false);
  return (
    <FieldFrame {...frameProps}>
      <Touchable
        label={column.name}
        aria-valuetext={value === undefined ? describeOmittedValue(column) : (value ?? 'NULL')}
        disabled={isDisabled}
        onPress={() => setIsPicking(true)}
        style={styles.picker}
      >
        <FieldValue column={column} value={value} />
        <Icon icon={ChevronsUpDown} size={16} color="muted" />
      </Touchable>
      {actions}
      {isPicking && (
        <ChoiceSheet
          title={column.name}
          choices={column.enumLabels}
          selectedChoice={value}
          onChoose={onChange}
          onClose={() => setIsPicking(false)}
        />
      )}
    </FieldFrame>
  );
}

function TypedInput({ column, value, onChange, isDisabled, frameProps, actions }: FieldInputProps): ReactNode {
  const { clock } = useServices();
  const { width, fontScale } = useWindowDimensions();
  const [shouldFocus, setShouldFocus] = useState(false);
  const nowLabel = column.kind === 'date' ? 'Today' : 'Now';
  const nowButton = isTemporalKind(column.kind) && (
    <CapsuleButton
      variant="link"
      label={nowLabel}
      accessibilityLabel={`Set ${column.name} to ${nowLabel.toLowerCase()}`}
      isDisabled={isDisabled}
      onPress={() => onChange(formatTimeInput(column.kind, clock.getTime()))}
    />
  );

  if (value === null) {
    return (
      <FieldFrame {...frameProps}>
        <FieldValue column={column} value={null} />
        <CapsuleButton
          variant="link"
          label="Set value"
          accessibilityLabel={`Set value of ${column.name}`}
          isDisabled={isDisabled}
          onPress={() => {
            setShouldFocus(true);
            onChange('');
          }}
        />
        {nowButton}
        {actions}
      </FieldFrame>
    );
  }

  const text = normalizeLineEndings(value ?? '');
  // A single-line input drops line breaks and hides the end of a long value. Android's number pad requires one.
  const isMultiline = !isNumericColumn(column);
  const lineLength = (Math.min(width, MAX_CONTENT_WIDTH) - RESERVED_WIDTH) / (CHARACTER_WIDTH * fontScale);
  const emptyPlaceholder = column.kind === 'text' ? 'Empty text' : 'Value';
  return (
    <TextField
      {...VERBATIM_INPUT_PROPS}
      {...frameProps}
      value={text}
      onChangeText={(editedText) => onChange(applyNormalizedEdit(value ?? '', editedText))}
      placeholder={value === undefined ? describeOmittedValue(column) : emptyPlaceholder}
      editable={!isDisabled}
      autoFocus={shouldFocus}
      onBlur={() => setShouldFocus(false)}
      keyboardType={getKeyboardType(column)}
      isMonospace={column.kind !== 'text' && !isNumericColumn(column) && !isTemporalKind(column.kind)}
      multiline={isMultiline}
      numberOfLines={isMultiline ? estimateLineCount(text, lineLength) : 1}
      submitBehavior={LINE_BREAK_KINDS.includes(column.kind) ? 'newline' : 'blurAndSubmit'}
      trailing={
        <>
          {nowButton}
          {actions}
        </>
      }
    />
  );
}

function estimateLineCount(text: string, lineLength: number): number {
  const lineCounts = text.split('\n', MAX_LINE_COUNT).map((line) => Math.max(1, Math.ceil(line.length / lineLength)));
  return Math.min(
    MAX_LINE_COUNT,
    lineCounts.reduce((sum, count) => sum + count, 0),
  );
}

const styles = StyleSheet.create({
  picker: { flex: 1, minHeight: TOUCH_TARGET_SIZE, flexDirection: 'row', alignItems: 'center' },
});
