import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TableSize } from '@/database/largest-tables';
import { formatBytes } from '@/domain/format';
import { Card } from '@/ui/card';
import { Drawing } from '@/ui/drawing/drawing';
import { layoutRing } from '@/ui/drawing/shapes';
import { HourlyChart } from '@/ui/hourly-chart';
import { Column, Row } from '@/ui/layout';
import { Meter } from '@/ui/meter';
import { Skeleton, SkeletonBlock } from '@/ui/skeleton';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';

import type { ReportDocument } from './report-document';
import { describeLostPoints, formatTotalScore, getScoreTone, type ScoreLine, type TrafficChart } from './report-text';

const RING = { x: 0, y: 0, size: 104 };

export function ScoreCard({
  document,
  scoreLines,
}: {
  document?: ReportDocument;
  scoreLines: readonly ScoreLine[];
}): ReactNode {
  const colors = useColors();
  const report = document?.report;
  const scoreArcs = report
    ? [layoutRing(RING, report.totalScore / 100, colors[getScoreTone(report.totalScore)].shape)]
    : [];

  return (
    <Card style={styles.card}>
      <Row gap="lg">
        <View accessible role="img" aria-label={report ? `Grade ${report.grade}` : 'No grade'} style={styles.ring}>
          <Drawing shapes={[layoutRing(RING, 1, colors.fill), ...scoreArcs]} width={RING.size} height={RING.size} />
          <Text variant="grade" color={report ? 'default' : 'muted'} allowFontScaling={false} style={styles.grade}>
            {report?.grade ?? '–'}
          </Text>
        </View>
        <Column gap="xs" isFlexible>
          <Text variant="title" isNumeric>
            {report ? formatTotalScore(report) : 'No grade'}
          </Text>
          <Text variant="footnote" color="muted">
            {report
              ? describeLostPoints(report, document.largestTables?.[0])
              : 'A grade needs both the traffic and the database size.'}
          </Text>
        </Column>
      </Row>
      {scoreLines.map(({ label, measurement }) => (
        <Column key={label} gap="xs">
          <Row gap="sm" style={styles.line}>
            <Text variant="calloutStrong">{label}</Text>
            <Column isFlexible>
              <Text variant="footnote" color="muted">
                {measurement?.inputText ?? 'Unavailable'}
              </Text>
            </Column>
            {measurement && (
              <Text variant="calloutStrong" isNumeric>
                {measurement.score}
              </Text>
            )}
          </Row>
          {measurement && (
            <Meter label={`${label} score`} fraction={measurement.score / 100} tone={getScoreTone(measurement.score)} />
          )}
        </Column>
      ))}
    </Card>
  );
}

export function ChartCard({ chart: { title, summary, ...chartProps } }: { chart: TrafficChart }): ReactNode {
  return (
    <Card>
      <Row isSpread wraps style={styles.line}>
        <Text role="heading" variant="headline">
          {title}
        </Text>
        <Text variant="footnote" color="muted" isNumeric>
          {summary}
        </Text>
      </Row>
      <HourlyChart {...chartProps} />
    </Card>
  );
}

export function LargestTablesCard({ tables }: { tables: readonly TableSize[] }): ReactNode {
  const maxSizeBytes = Math.max(1, ...tables.map(({ sizeBytes }) => sizeBytes));
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="headline">
        Largest tables
      </Text>
      {tables.map(({ name, sizeBytes }) => (
        <Column key={name} gap="xs">
          <Row gap="sm">
            <Column isFlexible>
              <Text variant="code" numberOfLines={1}>
                {name}
              </Text>
            </Column>
            <Text variant="footnote" color="muted" isNumeric>
              {formatBytes(sizeBytes)}
            </Text>
          </Row>
          <Meter label={`Relative size of ${name}`} fraction={sizeBytes / maxSizeBytes} tone="neutral" />
        </Column>
      ))}
      {tables.length === 0 && (
        <Text variant="footnote" color="muted">
          No tables
        </Text>
      )}
    </Card>
  );
}

export function ReportSkeleton(): ReactNode {
  return (
    <Skeleton>
      <Card style={styles.card}>
        <Row gap="lg">
          <SkeletonBlock width={RING.size} height={RING.size} />
          <Column gap="sm" isFlexible>
            <SkeletonBlock width="70%" height={24} />
            <SkeletonBlock height={32} />
          </Column>
        </Row>
        <SkeletonBlock height={110} />
      </Card>
      <Card>
        <SkeletonBlock height={118} />
      </Card>
      <Card>
        <SkeletonBlock height={118} />
      </Card>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  ring: { alignItems: 'center', justifyContent: 'center' },
  grade: { position: 'absolute' },
  line: { alignItems: 'baseline', columnGap: SPACING.sm },
});
