import { router, useLocalSearchParams } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import KeyRound from 'lucide-react-native/icons/key-round';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { isLockedByTier } from '@/domain/access';
import { formatDate } from '@/domain/format';
import { profileLabelSchema, type Profile } from '@/domain/profile';
import { UnsavedEditGuard } from '@/shell/unsaved-edit-guard';
import { useNavigateBackWhen } from '@/shell/use-navigate-back-when';
import { runIfAllowed, useAccess } from '@/state/access';
import { useAppRuntime } from '@/state/app-runtime';
import { useConnection } from '@/state/connection-context';
import { useInterruptedDraft } from '@/state/interrupted-edits';
import { switchProfile, useProfiles } from '@/state/profiles';
import { useForm } from '@/state/use-form';
import { Button } from '@/ui/button';
import { FailureMessage } from '@/ui/failure-message';
import { Header } from '@/ui/header';
import { ListGroup } from '@/ui/list-group';
import { IconTile, ListRow } from '@/ui/list-row';
import { Screen, ScrollContent } from '@/ui/screen';
import { TextField } from '@/ui/text-field';
import { useCurrentTime } from '@/ui/use-current-time';

import { DeleteProfileSection } from './delete-profile-section';

const formSchema = z.object({ label: profileLabelSchema });
const draftSchema = z.object({ label: z.string() });

export function ProfileScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const profile = useProfiles().find((candidate) => candidate.id === id);
  useNavigateBackWhen(profile === undefined);
  return profile && <ProfileDetails key={profile.id} profile={profile} />;
}

function ProfileDetails({ profile }: { profile: Profile }): ReactNode {
  const runtime = useAppRuntime();
  const nowMs = useCurrentTime(null);
  const isActive = useConnection().profileId === profile.id;
  const access = useAccess('openProfile', { profileId: profile.id });
  const href = `/profile/${profile.id}`;
  const form = useForm(
    {
      schema: formSchema,
      initialValues: { label: profile.label },
      onSubmit: ({ label }) => runtime.stores.profiles.saveRecord({ ...profile, label }),
    },
    useInterruptedDraft(href, draftSchema),
  );
  useNavigateBackWhen(form.isSubmitted);

  return (
    <Screen
      header={<Header title={profile.label} subtitle={`Added ${formatDate(Date.parse(profile.createdAt), nowMs)}`} />}
      footer={form.hasChanges && <Button label="Save name" isPending={form.isSubmitting} onPress={form.submitForm} />}
    >
      <ScrollContent>
        {form.failure && <FailureMessage failure={form.failure} />}
        <TextField
          label="Profile name"
          returnKeyType="done"
          value={form.values.label}
          errorText={form.getErrorText('label')}
          onChangeText={(text) => form.setValue('label', text)}
          onSubmitEditing={form.submitForm}
        />
        <ListGroup hasIcons>
          {!isActive && (
            <ListRow
              title="Switch to this profile"
              leading={<IconTile icon={ArrowLeftRight} color="blue" />}
              accessory={isLockedByTier(access) ? 'lock' : 'none'}
              onPress={() => runIfAllowed(access, () => void switchProfile(runtime, profile))}
            />
          )}
          <ListRow
            title="Replace token"
            leading={<IconTile icon={KeyRound} color="gray" />}
            onPress={() => router.push({ pathname: '/replace-token', params: { profileId: profile.id } })}
          />
        </ListGroup>
        <DeleteProfileSection profile={profile} />
      </ScrollContent>
      <UnsavedEditGuard
        hasChanges={form.hasChanges}
        href={href}
        description={`Profile ${profile.label}`}
        draft={form.values}
      />
    </Screen>
  );
}
