import Lock from 'lucide-react-native/icons/lock';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { z } from 'zod';

import { profileLabelSchema, tokenInputSchema } from '@/domain/profile';
import { OfflineBanner } from '@/shell/offline-banner';
import { RestrictionState } from '@/shell/restriction-state';
import { StorageProblemNotices } from '@/shell/storage-problem-notices';
import { UnsavedEditGuard } from '@/shell/unsaved-edit-guard';
import { useAccess } from '@/state/access';
import { useAppRuntime } from '@/state/app-runtime';
import { useInterruptedDraft } from '@/state/interrupted-edits';
import { addProfile, switchProfile } from '@/state/profiles';
import { useForm, type Form } from '@/state/use-form';
import { useIsMounted } from '@/state/use-is-mounted';
import { useReportWrite } from '@/state/write-reports';
import { BrandMark } from '@/ui/brand-mark';
import { Button } from '@/ui/button';
import { FailureMessage } from '@/ui/failure-message';
import { Header } from '@/ui/header';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Screen, ScrollContent } from '@/ui/screen';
import { Text } from '@/ui/text';
import { TextField } from '@/ui/text-field';
import { SPACING } from '@/ui/tokens';

import { TokenField } from './token-field';

const HREF = '/add-profile';
const formSchema = z.object({ label: profileLabelSchema, token: tokenInputSchema });
const draftSchema = z.object({ label: z.string(), token: z.string() });

type Values = z.infer<typeof draftSchema>;

function useProfileForm(restoredValues?: Values): Form<Values> {
  const runtime = useAppRuntime();
  const reportWrite = useReportWrite();
  const isMounted = useIsMounted();

  async function submitProfile(values: Values): Promise<void> {
    const profile = await reportWrite(`New profile ${values.label}`, addProfile(runtime, values), () => ({
      tone: 'success',
      title: 'Profile added',
    }));
    // A switch would close whatever the user has opened since leaving this form.
    if (isMounted()) {
      await switchProfile(runtime, profile);
    }
  }

  return useForm(
    {
      schema: formSchema,
      initialValues: { label: '', token: '' },
      onSubmit: submitProfile,
    },
    restoredValues,
  );
}

export function OnboardingScreen(): ReactNode {
  return (
    <ProfileForm form={useProfileForm()}>
      <Column gap="sm" style={styles.introduction}>
        <BrandMark />
        <Text role="heading" variant="largeTitle" isCompact style={styles.headline}>
          {'Your databases,\nwherever you are'}
        </Text>
        <Text color="muted">Connect your Supabase account with a personal access token.</Text>
      </Column>
      <StorageProblemNotices />
    </ProfileForm>
  );
}

export function AddProfileScreen(): ReactNode {
  const access = useAccess('addProfile');
  const form = useProfileForm(useInterruptedDraft(HREF, draftSchema));
  const header = <Header title="Add profile" />;

  if (!access.isAllowed && !form.isSubmitting) {
    return (
      <Screen header={header}>
        <RestrictionState restriction="profileCount" />
      </Screen>
    );
  }
  return (
    <ProfileForm form={form} header={header}>
      <UnsavedEditGuard
        hasChanges={form.hasChanges && !form.isSubmitting}
        href={HREF}
        description="New profile"
        draft={form.values}
      />
    </ProfileForm>
  );
}

function ProfileForm({
  form,
  header,
  children,
}: {
  form: Form<Values>;
  header?: ReactNode;
  children: ReactNode;
}): ReactNode {
  return (
    <Screen
      header={header}
      footer={
        <>
          {form.failure && <FailureMessage failure={form.failure} offersTokenReplacement={false} />}
          <Button label="Connect" isPending={form.isSubmitting} onPress={form.submitForm} />
        </>
      }
    >
      <ScrollContent>
        {children}
        <OfflineBanner detail="Connect to the internet to check your token." />
        <Column gap="lg" style={styles.fields}>
          <TextField
            label="Profile name"
            placeholder="For example, Work"
            value={form.values.label}
            errorText={form.getErrorText('label')}
            onChangeText={(text) => form.setValue('label', text)}
          />
          <TokenField
            value={form.values.token}
            errorText={form.getErrorText('token')}
            onChangeText={(text) => form.setValue('token', text)}
            onSubmit={form.submitForm}
          />
        </Column>
        <Row gap="md" style={styles.privacyNote}>
          <Icon icon={Lock} size={18} color="muted" />
          <Column isFlexible>
            <Text variant="footnote" color="muted">
              Your token is kept in this phone’s secure storage and is sent only to Supabase.
            </Text>
          </Column>
        </Row>
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { paddingTop: SPACING.xxl, paddingBottom: SPACING.lg, paddingHorizontal: SPACING.xs },
  headline: { marginTop: SPACING.lg },
  fields: { flexGrow: 1 },
  privacyNote: { paddingHorizontal: SPACING.sm },
});
