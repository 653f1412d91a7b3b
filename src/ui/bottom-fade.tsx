import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Defs, LinearGradient, Rect, Stop, Svg } from 'react-native-svg';

import { useColors } from './theme';

/** Fades scrolling content into the page colour behind a floating bar. */
export function BottomFade({ height }: { height: number }): ReactNode {
  const { page } = useColors();
  return (
    <View aria-hidden style={[styles.fade, { height }]}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="bottom-fade" x1="0" y1="0" x2="0" y2="1">
            <Stop offset={0} stopColor={page} stopOpacity={0} />
            <Stop offset={0.7} stopColor={page} stopOpacity={0.96} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill="url(#bottom-fade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', left: 0, right: 0, bottom: 0, pointerEvents: 'none' },
});
