import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { z } from 'zod';

import { tokenInputSchema, type Profile } from '@/domain/profile';
import { useNavigateBackWhen } from '@/shell/use-navigate-back-when';
import { useAppRuntime } from '@/state/app-runtime';
import { useConnection } from '@/state/connection-context';
import { replaceToken, useProfiles } from '@/state/profiles';
import { useForm } from '@/state/use-form';
import { useReportWrite } from '@/state/write-reports';
import { Button } from '@/ui/button';
import { FailureMessage } from '@/ui/failure-message';
import { Header } from '@/ui/header';
import { Notice } from '@/ui/notice';
import { Screen, ScrollContent } from '@/ui/screen';
import { useShowToast } from '@/ui/toast';

import { TokenField } from './token-field';

const formSchema = z.object({ token: tokenInputSchema });

/** Replaces the token of the profile in the `profileId` parameter, or of the active profile. */
export function ReplaceTokenScreen(): ReactNode {
  const activeProfileId = useConnection().profileId;
  const { profileId = activeProfileId } = useLocalSearchParams<{ profileId?: string }>();
  const profile = useProfiles().find(({ id }) => id === profileId);
  return profile === undefined ? <Redirect href="/" /> : <ReplaceTokenForm profile={profile} />;
}

function ReplaceTokenForm({ profile }: { profile: Profile }): ReactNode {
  const runtime = useAppRuntime();
  const showToast = useShowToast();
  const reportWrite = useReportWrite();
  const form = useForm({
    schema: formSchema,
    initialValues: { token: '' },
    async onSubmit({ token }) {
      await reportWrite(`Replace the token of ${profile.label}`, replaceToken(runtime, profile, token));
      showToast({ message: 'Token replaced' });
    },
  });
  useNavigateBackWhen(form.isSubmitted);

  return (
    <Screen
      header={<Header title="Replace token" subtitle={profile.label} />}
      footer={
        <>
          {form.failure && <FailureMessage failure={form.failure} offersTokenReplacement={false} />}
          <Button label="Save token" isPending={form.isSubmitting} onPress={form.submitForm} />
        </>
      }
    >
      <ScrollContent>
        <Notice
          tone="neutral"
          title="Your playbooks and history stay"
          detail="The old token is removed once Supabase accepts the new one."
        />
        <TokenField
          value={form.values.token}
          errorText={form.getErrorText('token')}
          onChangeText={(text) => form.setValue('token', text)}
          onSubmit={form.submitForm}
        />
      </ScrollContent>
    </Screen>
  );
}
