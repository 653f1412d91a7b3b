import { useState, type ReactNode } from 'react';
import { z } from 'zod';

import { createBucket } from '@/api/storage/buckets';
import type { Project } from '@/domain/project';
import { bucketNameSchema } from '@/domain/storage-names';
import { ProjectGate } from '@/shell/project-gate';
import { useNavigateBackWhen } from '@/shell/use-navigate-back-when';
import { useInterruptedDraft } from '@/state/interrupted-edits';
import { useForm } from '@/state/use-form';
import { ListGroup, SectionFootnote } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';
import { Toggle } from '@/ui/toggle';

import { BucketChangeConfirmation } from './bucket-sheets';
import { FormScreen } from './form-screen';
import { NameField } from './name-field';
import { getBucketsQueryKey, useStorageClient, useTrackScreenWrite } from './storage-queries';
import { getNewBucketHref } from './storage-routes';

const formSchema = z.object({ name: bucketNameSchema, isPublic: z.boolean() });
const draftSchema = z.object({ name: z.string(), isPublic: z.boolean() });

export function NewBucketScreen(): ReactNode {
  return (
    <ProjectGate action="browseFiles" title="New bucket">
      {(project) => <NewBucketForm project={project} />}
    </ProjectGate>
  );
}

function NewBucketForm({ project }: { project: Project }): ReactNode {
  const client = useStorageClient(project.ref);
  const trackWrite = useTrackScreenWrite(project.ref, getBucketsQueryKey(project.ref));
  const [isConfirmingPublic, setIsConfirmingPublic] = useState(false);
  const href = getNewBucketHref(project);
  const form = useForm(
    {
      schema: formSchema,
      initialValues: { name: '', isPublic: false },
      onSubmit: (bucket) => trackWrite(`Create bucket ${bucket.name}`, createBucket(client, bucket), 'Bucket created'),
    },
    useInterruptedDraft(href, draftSchema),
  );
  useNavigateBackWhen(form.isSubmitted);

  return (
    <FormScreen
      title="New bucket"
      project={project}
      subject={form.values.isPublic ? 'A public bucket' : 'A private bucket'}
      href={href}
      form={form}
      submitLabel="Create bucket"
    >
      <NameField label="Bucket name" form={form} autoFocus />
      <SectionFootnote>A bucket cannot be renamed later.</SectionFootnote>
      <ListGroup>
        <ListRow
          title="Public bucket"
          subtitle="Anyone with a file’s URL can download it."
          trailing={
            <Toggle
              label="Public bucket"
              value={form.values.isPublic}
              onChange={(isPublic) => (isPublic ? setIsConfirmingPublic(true) : form.setValue('isPublic', false))}
            />
          }
        />
      </ListGroup>
      {isConfirmingPublic && (
        <BucketChangeConfirmation
          project={project}
          bucketName={form.values.name.trim() || 'New bucket'}
          change="makePublic"
          onConfirm={() => form.setValue('isPublic', true)}
          onClose={() => setIsConfirmingPublic(false)}
        />
      )}
    </FormScreen>
  );
}
