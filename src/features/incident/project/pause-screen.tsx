import type { ReactNode } from 'react';
import { z } from 'zod';

import type { Failure } from '@/domain/failure';
import { matchesProjectName, type Project } from '@/domain/project';
import { useServices } from '@/services-context';
import { OfflineBanner } from '@/shell/offline-banner';
import { ProjectGate } from '@/shell/project-gate';
import { WriteTarget } from '@/shell/project-labels';
import { useNavigateBackWhen } from '@/shell/use-navigate-back-when';
import { useAccess } from '@/state/access';
import { useLifecycleOperation } from '@/state/project-lifecycle';
import { useForm } from '@/state/use-form';
import { Button } from '@/ui/button';
import { Card } from '@/ui/card';
import { FailureMessage } from '@/ui/failure-message';
import { Header, navigateBack } from '@/ui/header';
import { Notice } from '@/ui/notice';
import { Screen, ScrollContent } from '@/ui/screen';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { VERBATIM_INPUT_PROPS } from '@/ui/verbatim-input';

import { PAID_PLAN_PAUSE_TEXT } from './project-section';

export function PauseScreen(): ReactNode {
  return (
    <ProjectGate action="openIncidentPanel" title="Pause project">
      {(project) => <PauseForm project={project} />}
    </ProjectGate>
  );
}

function PauseForm({ project }: { project: Project }): ReactNode {
  const { haptics } = useServices();
  const access = useAccess('manageProject', { project });
  const pause = useLifecycleOperation(project.ref, 'pause');
  const form = useForm({
    schema: z.object({
      name: z.string().refine((text) => matchesProjectName(project, text), `That is not “${project.name}”.`),
    }),
    initialValues: { name: '' },
    onSubmit() {
      haptics.playFeedback('warning');
      return pause.mutateAsync();
    },
  });
  useNavigateBackWhen(form.isSubmitted);

  return (
    <Screen
      header={<Header title="Pause project" subtitle={project.name} />}
      footer={
        <>
          {form.failure && <PauseFailure failure={form.failure} />}
          <Button
            label="Pause project"
            variant="destructive"
            isDisabled={!access.isAllowed}
            isPending={form.isSubmitting}
            onPress={form.submitForm}
          />
        </>
      }
    >
      <ScrollContent>
        <OfflineBanner detail="Pausing is disabled until you are back online." />
        <Card>
          <Text role="heading" variant="title">
            Take this project offline?
          </Text>
          <WriteTarget project={project} />
          <Text variant="callout">
            Its database, API, sign-in and files stop for everyone. Your data is kept, and you can resume the project
            later.
          </Text>
        </Card>
        <TextField
          {...VERBATIM_INPUT_PROPS}
          label={`Type “${project.name}” to confirm`}
          returnKeyType="done"
          value={form.values.name}
          errorText={form.getErrorText('name')}
          onChangeText={(text) => form.setValue('name', text)}
        />
      </ScrollContent>
    </Screen>
  );
}

function PauseFailure({ failure }: { failure: Failure }): ReactNode {
  // The platform has sent this refusal with status 400 and with status 403.
  if ('message' in failure && failure.message?.includes('not free-tier')) {
    return (
      <Notice
        tone="warning"
        title="This project cannot be paused"
        detail={PAID_PLAN_PAUSE_TEXT}
        action={{ label: 'Go to Restart', onPress: navigateBack }}
      />
    );
  }
  return <FailureMessage failure={failure} isWrite />;
}
