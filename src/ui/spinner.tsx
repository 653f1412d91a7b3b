import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { getTextColor, type TextColor } from './text';
import { useColors } from './theme';

export function Spinner({ color = 'muted' }: { color?: TextColor }): ReactNode {
  return <ActivityIndicator aria-label="In progress" color={getTextColor(useColors(), color)} />;
}
