import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { AVATAR_COLORS, INACTIVE_AVATAR_COLOR, RADII } from './tokens';

type AvatarProps = { name: string; size?: 'small' | 'large'; isInactive?: boolean };

/** The initial of `name` on a colour derived from it: a 29-point circle, or a 40-point rounded square. */
export function Avatar({ name, size = 'large', isInactive = false }: AvatarProps): ReactNode {
  const characters = [...name.trim()];
  const checksum = characters.reduce((sum, character) => sum + character.charCodeAt(0), 0);
  const backgroundColor = isInactive ? INACTIVE_AVATAR_COLOR : AVATAR_COLORS[checksum % AVATAR_COLORS.length];
  return (
    <View aria-hidden style={[styles.avatar, styles[size], { backgroundColor }]}>
      <Text variant={size === 'large' ? 'headline' : 'footnoteStrong'} color="onSolid" allowFontScaling={false}>
        {characters[0]?.toUpperCase()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderCurve: 'continuous' },
  small: { width: 29, height: 29, borderRadius: RADII.capsule },
  large: { width: 40, height: 40, borderRadius: RADII.notice },
});
