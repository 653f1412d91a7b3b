import { router, useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { z } from 'zod';

import { moveObject } from '@/api/storage/objects';
import { getBaseName, getDisplayName, getParentPrefix } from '@/domain/storage';
import { objectNameSchema } from '@/domain/storage-names';
import { useInterruptedDraft } from '@/state/interrupted-edits';
import { useForm } from '@/state/use-form';
import { Row } from '@/ui/layout';
import { SectionFootnote, SectionHeading } from '@/ui/list-group';
import { QueryView } from '@/ui/query-view';

import { Breadcrumb } from './breadcrumb';
import { BucketGate } from './bucket-gate';
import { NextPageControl } from './entry-list';
import { DIRECTORY_ICON } from './entry-types';
import { FormScreen } from './form-screen';
import { NameField } from './name-field';
import { getObjectsQueryKey, useDirectoryEntries, useStorageClient, useTrackScreenWrite } from './storage-queries';
import { getMoveObjectHref, useRouteParameters, type BucketScope } from './storage-routes';
import { StorageRow, StorageRowsSkeleton } from './storage-row';

const draftSchema = z.object({ name: z.string(), prefix: z.string() });

export function MoveObjectScreen(): ReactNode {
  return <BucketGate title="Rename or move">{(scope) => <MoveObjectForm scope={scope} />}</BucketGate>;
}

function MoveObjectForm({ scope }: { scope: BucketScope }): ReactNode {
  const { project, bucket } = scope;
  const { objectKey } = useRouteParameters();
  const client = useStorageClient(project.ref);
  const trackWrite = useTrackScreenWrite(scope.project.ref, getObjectsQueryKey(scope));
  const href = getMoveObjectHref(scope, objectKey);
  const sourcePrefix = getParentPrefix(objectKey);
  const form = useForm(
    {
      schema: z
        .object({ name: objectNameSchema, prefix: z.string() })
        .refine(({ name, prefix }) => prefix + name !== objectKey, {
          path: ['name'],
          error: 'Change the name or choose another folder.',
        }),
      initialValues: { name: getBaseName(objectKey), prefix: sourcePrefix },
      onSubmit: ({ name, prefix }) =>
        trackWrite(
          `Rename or move ${getBaseName(objectKey)}`,
          moveObject(client, { bucketId: bucket.id, key: objectKey }, prefix + name),
          prefix === sourcePrefix ? 'File renamed' : 'File moved',
        ),
    },
    useInterruptedDraft(href, draftSchema),
  );
  const { prefix } = form.values;

  // This also closes the screen of the old key, if the form was opened from it.
  const shouldReturnToList = useIsFocused() && form.isSubmitted;
  useEffect(() => {
    if (shouldReturnToList) {
      router.dismissAll();
    }
  }, [shouldReturnToList]);

  return (
    <FormScreen
      title="Rename or move"
      project={project}
      subject={`${bucket.name}/${prefix}`}
      href={href}
      form={form}
      submitLabel={prefix === sourcePrefix ? 'Rename file' : 'Move file here'}
    >
      <NameField label="File name" form={form} />
      <SectionFootnote>{`Links to “${objectKey}” will stop working.`}</SectionFootnote>
      <SectionHeading title="Folder" />
      <DirectoryPicker scope={scope} prefix={prefix} onChange={(newPrefix) => form.setValue('prefix', newPrefix)} />
    </FormScreen>
  );
}

type DirectoryPickerProps = { scope: BucketScope; prefix: string; onChange: (prefix: string) => void };

function DirectoryPicker({ scope, prefix, onChange }: DirectoryPickerProps): ReactNode {
  const query = useDirectoryEntries(scope, prefix);
  return (
    <View>
      <Row>
        <Breadcrumb bucketName={scope.bucket.name} prefix={prefix} onSelect={onChange} />
      </Row>
      <QueryView
        query={{ ...query, error: query.isFetchNextPageError ? null : query.error }}
        skeleton={<StorageRowsSkeleton />}
        failureLayout="notice"
      >
        {(entries) =>
          entries
            .filter(({ kind }) => kind === 'directory')
            .map(({ key }) => (
              <StorageRow
                key={key}
                title={getDisplayName(key)}
                icon={DIRECTORY_ICON}
                accessory="chevron"
                onPress={() => onChange(key)}
              />
            ))
        }
      </QueryView>
      <NextPageControl query={query} />
    </View>
  );
}
