import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { isTemporalKind, parseCellInput } from '@/domain/cell-input';
import type { ValueOperator } from '@/domain/row-criteria';
import type { TableColumn } from '@/domain/table';
import { CapsuleButton } from '@/ui/capsule-button';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';
import { TextField } from '@/ui/text-field';
import { VERBATIM_INPUT_PROPS } from '@/ui/verbatim-input';
import { SPACING } from '@/ui/tokens';
import { useAndroidBack } from '@/ui/use-android-back';

import { getKeyboardType } from '../cell-keyboard';

type FilterValueFieldProps = {
  column: TableColumn;
  operator: ValueOperator;
  label: string;
  onApply: (value: string) => void;
  onCancel: () => void;
};

export function FilterValueField({ column, operator, label, onApply, onCancel }: FilterValueFieldProps): ReactNode {
  const [input, setInput] = useState('');
  const [errorText, setErrorText] = useState<string | null>(null);
  useAndroidBack(onCancel, useIsFocused());

  function applyInput(): void {
    const parsed = parseCellInput(operator === 'contains' ? 'text' : column.kind, input);
    if ('value' in parsed) {
      onApply(parsed.value);
    } else {
      setErrorText(parsed.errorText);
    }
  }

  return (
    <TextField
      {...VERBATIM_INPUT_PROPS}
      autoFocus
      label={label}
      placeholder={isTemporalKind(column.kind) ? 'YYYY-MM-DD' : 'Value'}
      keyboardType={getKeyboardType(column)}
      returnKeyType="search"
      value={input}
      errorText={errorText}
      onChangeText={(text) => {
        setInput(text);
        setErrorText(null);
      }}
      onSubmitEditing={applyInput}
      trailing={
        <Row style={styles.actions}>
          <CapsuleButton variant="primary" label="Apply" onPress={applyInput} />
          <IconButton icon={X} label="Cancel filter" variant="plain" color="muted" onPress={onCancel} />
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({ actions: { marginRight: -SPACING.md } });
