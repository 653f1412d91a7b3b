import { useRef, useState } from 'react';
import type { z } from 'zod';

import { getFailure, type Failure } from '@/domain/failure';

import { useAppRuntime } from './app-runtime';
import { removeInterruptedEdits } from './interrupted-edits';

type FormStatus =
  | { kind: 'editing' | 'submitting' | 'submitted' }
  | { kind: 'invalid'; issues: z.core.$ZodIssue[] }
  | { kind: 'failed'; failure: Failure };

type FormOptions<Values, Output> = {
  /** Its messages are shown to the user. */
  schema: z.ZodType<Output, Values>;
  initialValues: NoInfer<Values>;
  onSubmit: (output: Output) => Promise<void>;
};

export type Form<Values> = {
  values: Values;
  setValue<Name extends keyof Values>(name: Name, value: Values[Name]): void;
  getErrorText(name: keyof Values): string | undefined;
  /** Validates the values and calls `onSubmit`, unless a call is in progress. */
  submitForm(): void;
  isSubmitting: boolean;
  isSubmitted: boolean;
  /** True while the values differ from the initial ones and are not saved. */
  hasChanges: boolean;
  /** Why the last `onSubmit` rejected. The values are kept. */
  failure: Failure | null;
};

export function useForm<Values extends Record<string, string | boolean>, Output>(
  { schema, initialValues, onSubmit }: FormOptions<Values, Output>,
  restoredValues?: Values,
): Form<Values> {
  const { session } = useAppRuntime();
  const [values, setValues] = useState(restoredValues ?? initialValues);
  const [status, setStatus] = useState<FormStatus>({ kind: 'editing' });
  const isSubmittingRef = useRef(false);

  function handleSuccess(): void {
    setStatus({ kind: 'submitted' });
    // A lock during the request has retained the values as unsaved.
    removeInterruptedEdits(session, ({ draft }) => draft === values);
  }

  function submitForm(): void {
    if (isSubmittingRef.current) {
      return;
    }
    const result = schema.safeParse(values);
    if (!result.success) {
      setStatus({ kind: 'invalid', issues: result.error.issues });
      return;
    }
    isSubmittingRef.current = true;
    setStatus({ kind: 'submitting' });
    void onSubmit(result.data)
      .then(handleSuccess, (error) => setStatus({ kind: 'failed', failure: getFailure(error) }))
      .finally(() => {
        isSubmittingRef.current = false;
      });
  }

  return {
    values,
    setValue(name, value) {
      setValues((current) => ({ ...current, [name]: value }));
      setStatus((current) =>
        current.kind === 'invalid'
          ? { kind: 'invalid', issues: current.issues.filter(({ path }) => path[0] !== name) }
          : current,
      );
    },
    getErrorText: (name) =>
      status.kind === 'invalid' ? status.issues.find(({ path }) => path[0] === name)?.message : undefined,
    submitForm,
    isSubmitting: status.kind === 'submitting',
    isSubmitted: status.kind === 'submitted',
    hasChanges: status.kind !== 'submitted' && Object.keys(values).some((name) => values[name] !== initialValues[name]),
    failure: status.kind === 'failed' ? status.failure : null,
  };
}
