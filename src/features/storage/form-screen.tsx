import type { Href } from 'expo-router';
import type { ReactNode } from 'react';

import { getDisabledReason } from '@/domain/access';
import type { Project } from '@/domain/project';
import { OfflineBanner } from '@/shell/offline-banner';
import { WriteTarget } from '@/shell/project-labels';
import { UnsavedEditGuard } from '@/shell/unsaved-edit-guard';
import { useAccess } from '@/state/access';
import type { Form } from '@/state/use-form';
import { Button } from '@/ui/button';
import { FailureMessage } from '@/ui/failure-message';
import { Header } from '@/ui/header';
import { Screen, ScrollContent } from '@/ui/screen';

type FormScreenProps = {
  title: string;
  project: Project;
  /** What the form changes, for `WriteTarget`. */
  subject: string;
  /** Reopens this screen. */
  href: Href;
  form: Form<{ name: string }>;
  submitLabel: string;
  children: ReactNode;
};

/** The frame of the Storage forms: the write's target, its failure, the submit button and the unsaved-edit guard. */
export function FormScreen({ title, project, subject, href, form, submitLabel, children }: FormScreenProps): ReactNode {
  const isDisabled = getDisabledReason(useAccess('changeFiles', { project })) !== null;
  return (
    <Screen
      header={<Header title={title} subtitle={project.name} />}
      footer={
        <>
          <WriteTarget project={project} subject={subject} />
          <Button
            label={submitLabel}
            isDisabled={isDisabled}
            isPending={form.isSubmitting || form.isSubmitted}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <ScrollContent>
        <OfflineBanner detail="Connect to save this change." />
        {form.failure && <FailureMessage failure={form.failure} isWrite />}
        {children}
      </ScrollContent>
      <UnsavedEditGuard
        hasChanges={form.hasChanges}
        href={href}
        description={`${title} in ${project.name}`}
        draft={form.values}
      />
    </Screen>
  );
}
