import type { ReactNode } from 'react';

import { findNameProblem, suggestValidName } from '@/domain/storage-names';
import type { Form } from '@/state/use-form';
import { CapsuleButton } from '@/ui/capsule-button';
import { Row } from '@/ui/layout';
import { TextField } from '@/ui/text-field';
import { VERBATIM_INPUT_PROPS } from '@/ui/verbatim-input';

type NameFieldProps = { label: string; form: Form<{ name: string }>; autoFocus?: boolean };

/** The `name` field of `form`. After the form refuses a name, it offers the closest valid one. */
export function NameField({ label, form, autoFocus }: NameFieldProps): ReactNode {
  const name = form.values.name.trim();
  const errorText = form.getErrorText('name');
  const suggestion = errorText && name !== '' && findNameProblem(name) !== null ? suggestValidName(name) : null;
  return (
    <>
      <TextField
        {...VERBATIM_INPUT_PROPS}
        label={label}
        autoFocus={autoFocus}
        keyboardType="ascii-capable"
        returnKeyType="done"
        value={form.values.name}
        errorText={errorText}
        onChangeText={(text) => form.setValue('name', text)}
        onSubmitEditing={form.submitForm}
      />
      {suggestion !== null && (
        <Row>
          <CapsuleButton
            variant="selected"
            label={`Use “${suggestion}”`}
            onPress={() => form.setValue('name', suggestion)}
          />
        </Row>
      )}
    </>
  );
}
