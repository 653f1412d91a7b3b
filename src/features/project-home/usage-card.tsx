import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/ui/card';
import { Row } from '@/ui/layout';
import { getUsageTone, Meter } from '@/ui/meter';
import { Skeleton, SkeletonBlock } from '@/ui/skeleton';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

type UsageCardProps = {
  label: string;
  value: number | undefined;
  limit: number | undefined;
  formatValue: (value: number) => string;
  isLoading: boolean;
};

/** A figure against its limit. A figure that could not be read is "Unavailable", never zero. */
export function UsageCard({ label, value, limit, formatValue, isLoading }: UsageCardProps): ReactNode {
  const fraction = value === undefined || limit === undefined ? 0 : value / limit;
  return (
    <Card style={styles.card}>
      <Text variant="caption" color="muted">
        {label}
      </Text>
      {value !== undefined && (
        <>
          <Row wraps style={styles.figures}>
            <Text variant="title" isNumeric isCompact>
              {formatValue(value)}
            </Text>
            {limit !== undefined && (
              <Text variant="footnote" color="muted" isCompact>
                of {formatValue(limit)}
              </Text>
            )}
          </Row>
          <Meter label={label} fraction={fraction} tone={getUsageTone(fraction)} />
        </>
      )}
      {value === undefined && isLoading && (
        <Skeleton>
          <SkeletonBlock width="70%" height={28} />
          <SkeletonBlock height={6} />
        </Skeleton>
      )}
      {value === undefined && !isLoading && (
        <Text variant="headline" color="muted" isCompact>
          Unavailable
        </Text>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1, alignSelf: 'stretch', gap: 2 },
  figures: { flexGrow: 1, alignItems: 'baseline', columnGap: 6, paddingBottom: SPACING.xs + 2 },
});
