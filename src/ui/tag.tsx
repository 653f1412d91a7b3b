import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from './text';
import { useColors } from './theme';
import type { Tone } from './tokens';

type TagProps = { label: string; tone?: Tone; isOutlined?: boolean };

/** A small label beside a name or in place of a value, such as "Production" or "NULL". */
export function Tag({ label, tone = 'neutral', isOutlined = false }: TagProps): ReactNode {
  const { text, tint } = useColors()[tone];
  return (
    <View style={[styles.tag, isOutlined ? { borderWidth: 1, borderColor: text } : { backgroundColor: tint }]}>
      <Text variant="badge" color={tone} isCompact numberOfLines={1}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { minHeight: 18, justifyContent: 'center', paddingHorizontal: 6, borderRadius: 6 },
});
