import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { playbookInputSchema, type Playbook, type PlaybookInput } from '@/domain/playbook';
import { UnsavedEditGuard } from '@/shell/unsaved-edit-guard';
import { useNavigateBackWhen } from '@/shell/use-navigate-back-when';
import { redactPasswords } from '@/sql/redact-passwords';
import { useAppRuntime } from '@/state/app-runtime';
import { useInterruptedDraft } from '@/state/interrupted-edits';
import { savePlaybook } from '@/state/sql/playbooks';
import { useForm } from '@/state/use-form';
import { Button } from '@/ui/button';
import { FailureMessage } from '@/ui/failure-message';
import { Header } from '@/ui/header';
import { Notice } from '@/ui/notice';
import { Screen, ScrollContent } from '@/ui/screen';
import { SqlInput } from '@/ui/sql-input';
import { FieldFrame, TextField } from '@/ui/text-field';
import { useShowToast } from '@/ui/toast';

import { DeletePlaybookSection } from './delete-playbook-section';

const draftSchema = z.object({ name: z.string(), sql: z.string() });

/** Creates a playbook if `playbook` is undefined. */
export function PlaybookForm({
  playbook,
  initialSql,
}: {
  playbook: Playbook | undefined;
  initialSql: string;
}): ReactNode {
  const runtime = useAppRuntime();
  const showToast = useShowToast();
  const [isSqlFocused, setIsSqlFocused] = useState(false);
  const href = { pathname: '/playbook', params: playbook ? { id: playbook.id } : {} };

  async function submitPlaybook(input: PlaybookInput): Promise<void> {
    await savePlaybook(runtime, input, playbook);
    runtime.services.haptics.playFeedback('success');
    showToast({ message: 'Playbook saved' });
  }

  const form = useForm(
    {
      schema: playbookInputSchema,
      initialValues: { name: playbook?.name ?? '', sql: initialSql },
      onSubmit: submitPlaybook,
    },
    useInterruptedDraft(href, draftSchema),
  );
  const { name, sql } = form.values;
  useNavigateBackWhen(form.isSubmitted);

  return (
    <Screen
      header={<Header title={playbook ? 'Edit playbook' : 'New playbook'} />}
      footer={
        <Button label="Save playbook" isPending={form.isSubmitting || form.isSubmitted} onPress={form.submitForm} />
      }
    >
      <ScrollContent>
        {form.failure && <FailureMessage failure={form.failure} />}
        <TextField
          label="Playbook name"
          placeholder="Slow queries"
          returnKeyType="done"
          autoFocus={playbook === undefined}
          value={name}
          errorText={form.getErrorText('name')}
          onChangeText={(text) => form.setValue('name', text)}
        />
        <FieldFrame label="Playbook SQL" errorText={form.getErrorText('sql')} isHighlighted={isSqlFocused}>
          <SqlInput
            label="Playbook SQL"
            placeholder="select * from …"
            sql={sql}
            onChangeText={(text) => form.setValue('sql', text)}
            onFocus={() => setIsSqlFocused(true)}
            onBlur={() => setIsSqlFocused(false)}
            style={styles.sqlInput}
          />
        </FieldFrame>
        {redactPasswords(sql) !== sql && (
          <Notice
            tone="warning"
            title="This SQL holds a password"
            detail="A playbook is stored on this phone as you typed it."
          />
        )}
        {playbook && <DeletePlaybookSection playbook={playbook} />}
      </ScrollContent>
      <UnsavedEditGuard
        hasChanges={form.hasChanges}
        href={href}
        description={playbook ? `Playbook ${playbook.name}` : 'New playbook'}
        draft={form.values}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ sqlInput: { minHeight: 160, maxHeight: 280, paddingTop: 14, paddingBottom: 14 } });
