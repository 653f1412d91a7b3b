import type { ReactNode } from 'react';
import { View } from 'react-native';

import { BrandMark } from '@/ui/brand-mark';
import { createThemedStyles } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';

/** The mark on the page colour, like the native splash screen. */
export function LaunchScreen({ children }: { children?: ReactNode }): ReactNode {
  return (
    <View style={useStyles().screen}>
      <BrandMark size={88} />
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xl,
    padding: SPACING.xxl,
    backgroundColor: colors.page,
  },
}));
