import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getTextColor, type TextColor } from './text';
import { useColors } from './theme';

type IconProps = { icon: LucideIcon; size?: number; color?: TextColor };

/** A decorative icon. The control that contains it carries the label. */
export function Icon({ icon: IconComponent, size = 20, color = 'default' }: IconProps): ReactNode {
  const colors = useColors();
  return (
    <View aria-hidden>
      <IconComponent size={size} color={getTextColor(colors, color)} />
    </View>
  );
}
