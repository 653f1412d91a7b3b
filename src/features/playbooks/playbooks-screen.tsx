import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';

import { EmptyState } from '@/ui/empty-state';
import { HeaderBar, LargeTitle } from '@/ui/header';
import { Screen, ScrollContent } from '@/ui/screen';

export function PlaybooksScreen(): ReactNode {
  return (
    <Screen header={<HeaderBar />}>
      <ScrollContent>
        <LargeTitle title="Playbooks" />
        <EmptyState
          icon={BookOpen}
          title="No playbooks yet"
          detail="Write a query in the SQL editor and tap “Save as playbook” to keep it here."
          action={{ label: 'Open SQL editor', onPress: () => router.navigate('/sql') }}
        />
      </ScrollContent>
    </Screen>
  );
}
