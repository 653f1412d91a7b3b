import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useServices } from '@/services-context';
import { StorageProblemNotices } from '@/shell/storage-problem-notices';
import { LargeTitle } from '@/ui/header';
import { ListGroup, SectionFootnote, SectionHeading } from '@/ui/list-group';
import { ListRow } from '@/ui/list-row';
import { Screen, ScrollContent } from '@/ui/screen';

import { PrivacySection } from './privacy-section';
import { ProfilesSection } from './profiles-section';
import { SubscriptionSection } from './subscription-section';

export function SettingsScreen(): ReactNode {
  const { appVersion } = useServices();
  return (
    <Screen>
      <ScrollContent>
        <LargeTitle title="Settings" hasTopMargin />
        <StorageProblemNotices />
        <ProfilesSection />
        <PrivacySection />
        <SubscriptionSection />
        <SectionHeading title="About" />
        <ListGroup>
          <ListRow title="Privacy policy" onPress={() => router.navigate('/privacy')} />
          <ListRow title="Terms of use" onPress={() => router.navigate('/terms')} />
          <ListRow title="Version" value={appVersion} />
        </ListGroup>
        <SectionFootnote>Rowhelm is not affiliated with or endorsed by Supabase.</SectionFootnote>
      </ScrollContent>
    </Screen>
  );
}
