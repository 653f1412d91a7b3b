import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';

import { EmptyState } from '@/ui/empty-state';
import { Header, navigateBack } from '@/ui/header';
import { Screen } from '@/ui/screen';

export function InvalidLinkScreen({ title }: { title: string }): ReactNode {
  return (
    <Screen header={<Header title={title} />}>
      <EmptyState
        icon={Unlink}
        title="This link is not valid"
        detail="Open the table from its project instead."
        action={{ label: 'Go back', onPress: navigateBack }}
      />
    </Screen>
  );
}
