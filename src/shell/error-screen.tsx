import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { EmptyState } from '@/ui/empty-state';
import { createThemedStyles } from '@/ui/theme';

/** Shown after a render or launch error. It needs no provider, and omits the error, which can quote row values. */
export function ErrorScreen({ retry }: { retry: () => unknown }): ReactNode {
  return (
    <View style={useStyles().screen}>
      <EmptyState
        icon={TriangleAlert}
        iconColor="warning"
        title="Something went wrong"
        detail="Your profiles, playbooks and history are safe on this phone."
        action={{ label: 'Try again', onPress: retry }}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({ screen: { flex: 1, backgroundColor: colors.page } }));
