import type { ReactNode } from 'react';

import { TIER_LIMITS } from '@/domain/tier';
import { useEntitlement } from '@/state/entitlement';
import { useRemainingRunCount } from '@/state/quota';
import { Column, Row } from '@/ui/layout';
import { getUsageTone, Meter } from '@/ui/meter';
import { Text } from '@/ui/text';

/** Today's remaining SQL runs, with an optional `title` on the same line. */
export function QuotaMeter({ title }: { title?: string }): ReactNode {
  const { dailyRunCount } = TIER_LIMITS[useEntitlement().tier];
  const remainingCount = useRemainingRunCount();
  const remainingFraction = dailyRunCount === null || remainingCount === null ? null : remainingCount / dailyRunCount;

  return (
    <Column gap={title ? 'sm' : 'xs'}>
      <Row gap="sm" isSpread wraps>
        {title ? <Text variant="headline">{title}</Text> : null}
        <Text variant="caption" color={remainingCount === 0 ? 'danger' : 'muted'} isNumeric isCompact>
          {remainingFraction === null ? 'Unlimited runs' : `${remainingCount} of ${dailyRunCount} runs left today`}
        </Text>
      </Row>
      {remainingFraction !== null && (
        <Meter label="Runs left today" fraction={remainingFraction} tone={getUsageTone(1 - remainingFraction)} />
      )}
    </Column>
  );
}
