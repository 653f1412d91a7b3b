import { format } from 'date-fns/format';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';

import { formatCount } from '@/domain/format';

import { Drawing } from './drawing/drawing';
import { layoutBars } from './drawing/shapes';
import { Column, Row } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import type { Tone } from './tokens';

const CHART_HEIGHT = 64;
const UNSELECTED_OPACITY = 0.35;

type HourlyValue = { startTimeMs: number; count: number };

type HourlyChartProps = {
  values: readonly HourlyValue[];
  /** What is counted, in the singular. */
  unit: string;
  tone: Tone;
};

/** A bar for each of the last 24 hours. Touching a bar shows its value in place of the axis labels. */
export function HourlyChart({ values, unit, tone }: HourlyChartProps): ReactNode {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const maxCount = Math.max(0, ...values.map(({ count }) => count));
  const peakValue = values.find(({ count }) => count === maxCount && count > 0);
  const selectedValue = selectedIndex === null ? undefined : values[selectedIndex];
  const bounds = { x: 0, y: 0, width, height: CHART_HEIGHT };
  const bars = layoutBars(
    values.map(({ count }) => count),
    bounds,
    colors[tone].shape,
    colors.separator,
  ).map((bar, index) => ({
    ...bar,
    opacity: selectedIndex === null || selectedIndex === index ? 1 : UNSELECTED_OPACITY,
  }));

  function describeValue({ count, startTimeMs }: HourlyValue): string {
    return `${formatCount(count, unit)} at ${format(startTimeMs, 'HH:mm')}`;
  }

  function selectBar(event: GestureResponderEvent): void {
    setSelectedIndex(
      Math.max(
        0,
        bars.findLastIndex((bar) => bar.x <= event.nativeEvent.locationX),
      ),
    );
  }

  return (
    <Column gap="sm">
      <View
        accessible
        role="img"
        aria-label={`Hourly ${unit}s in the last 24 hours. ${peakValue ? `Peak: ${describeValue(peakValue)}` : 'None'}.`}
        onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectBar}
        onResponderMove={selectBar}
        onResponderRelease={() => setSelectedIndex(null)}
        onResponderTerminate={() => setSelectedIndex(null)}
        style={styles.chart}
      >
        <Drawing shapes={bars} width={width} height={CHART_HEIGHT} />
      </View>
      {selectedValue ? (
        <Text variant="captionStrong" align="center" isNumeric isCompact>
          {describeValue(selectedValue)}
        </Text>
      ) : (
        <Row isSpread aria-hidden>
          {['24 h ago', '12 h', 'Now'].map((label) => (
            <Text key={label} variant="caption" color="muted" isCompact>
              {label}
            </Text>
          ))}
        </Row>
      )}
    </Column>
  );
}

// With box-only, locationX is relative to the chart and not to the bar under the finger.
const styles = StyleSheet.create({ chart: { height: CHART_HEIGHT, overflow: 'hidden', pointerEvents: 'box-only' } });
