import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { createThemedStyles } from './theme';
import { RADII, SPACING } from './tokens';

export function Card({ style, ...props }: ViewProps): ReactNode {
  return <View style={[useStyles().card, style]} {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderRadius: RADII.card,
    borderCurve: 'continuous',
    backgroundColor: colors.card,
  },
}));
