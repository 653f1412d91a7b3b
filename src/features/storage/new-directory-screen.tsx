import type { ReactNode } from 'react';
import { z } from 'zod';

import { createDirectory } from '@/api/storage/create-directory';
import { objectNameSchema } from '@/domain/storage-names';
import { useNavigateBackWhen } from '@/shell/use-navigate-back-when';
import { useInterruptedDraft } from '@/state/interrupted-edits';
import { useForm } from '@/state/use-form';

import { BucketGate } from './bucket-gate';
import { FormScreen } from './form-screen';
import { NameField } from './name-field';
import { getObjectsQueryKey, useStorageClient, useTrackScreenWrite } from './storage-queries';
import { getNewDirectoryHref, useRouteParameters, type BucketScope } from './storage-routes';

const formSchema = z.object({ name: objectNameSchema });
const draftSchema = z.object({ name: z.string() });

export function NewDirectoryScreen(): ReactNode {
  return <BucketGate title="New folder">{(scope) => <NewDirectoryForm scope={scope} />}</BucketGate>;
}

function NewDirectoryForm({ scope }: { scope: BucketScope }): ReactNode {
  const { project, bucket } = scope;
  const { prefix } = useRouteParameters();
  const client = useStorageClient(project.ref);
  const trackWrite = useTrackScreenWrite(scope.project.ref, getObjectsQueryKey(scope));
  const href = getNewDirectoryHref(scope, prefix);
  const form = useForm(
    {
      schema: formSchema,
      initialValues: { name: '' },
      onSubmit: ({ name }) =>
        trackWrite(
          `Create folder ${name}`,
          createDirectory(client, { bucketId: bucket.id, prefix: `${prefix}${name}/` }),
          'Folder created',
        ),
    },
    useInterruptedDraft(href, draftSchema),
  );
  useNavigateBackWhen(form.isSubmitted);

  return (
    <FormScreen
      title="New folder"
      project={project}
      subject={`${bucket.name}/${prefix}`}
      href={href}
      form={form}
      submitLabel="Create folder"
    >
      <NameField label="Folder name" form={form} autoFocus />
    </FormScreen>
  );
}
