import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatCount, formatNumber, formatPercentage, joinMetadata } from '@/domain/format';
import type { Project } from '@/domain/project';
import type { Traffic } from '@/domain/traffic';
import { ProductionTag, ProjectStatusChip } from '@/shell/project-labels';
import { Card } from '@/ui/card';
import { HourlyChart } from '@/ui/hourly-chart';
import { Column, Row } from '@/ui/layout';
import { Skeleton, SkeletonBlock } from '@/ui/skeleton';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

type TrafficCardProps = { project: Project; traffic: Traffic | undefined; isLoading: boolean };

export function TrafficCard({ project, traffic, isLoading }: TrafficCardProps): ReactNode {
  return (
    <Card>
      <Row gap="sm" wraps>
        <Column style={styles.label}>
          <Text variant="caption" color="muted">
            Requests · last 24 h
          </Text>
        </Column>
        <Row gap="sm">
          <ProductionTag projectRef={project.ref} />
          <ProjectStatusChip project={project} />
        </Row>
      </Row>
      {traffic && (
        <>
          <Row wraps style={styles.totals}>
            <Text variant="largeTitle" isNumeric isCompact>
              {formatNumber(traffic.requestCount)}
            </Text>
            <Text variant="footnote" color="muted" isNumeric>
              {joinMetadata(
                formatCount(traffic.errorCount, 'error'),
                traffic.errorCount > 0 && formatPercentage(traffic.errorRate),
              )}
            </Text>
          </Row>
          <HourlyChart
            unit="request"
            tone="accent"
            values={traffic.hours.map(({ startTimeMs, requestCount }) => ({ startTimeMs, count: requestCount }))}
          />
        </>
      )}
      {!traffic && isLoading && (
        <Skeleton>
          <SkeletonBlock width="45%" height={32} />
          <SkeletonBlock height={88} />
        </Skeleton>
      )}
      {!traffic && !isLoading && (
        <Text variant="title" color="muted">
          Unavailable
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  label: { flexGrow: 1 },
  totals: { alignItems: 'baseline', columnGap: SPACING.md, marginTop: -SPACING.xs },
});
