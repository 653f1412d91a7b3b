import CircleCheck from 'lucide-react-native/icons/circle-check';
import type { ReactNode } from 'react';

import { TIER_NAMES, type BillingPeriod, type Offer } from '@/domain/tier';
import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Tag } from '@/ui/tag';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { RADII, SPACING } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

const PERIOD_UNITS: Record<BillingPeriod, string> = { monthly: 'a month', yearly: 'a year' };

type OfferCardProps = { offer: Offer; isSelected: boolean; isCurrent: boolean; onPress: () => void };

export function OfferCard({
  offer: { tier, period, displayPrice },
  isSelected,
  isCurrent,
  onPress,
}: OfferCardProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      role="radio"
      label={`${TIER_NAMES[tier]}, ${displayPrice} ${PERIOD_UNITS[period]}`}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.card, isSelected && styles.selectedCard]}
    >
      <Row isSpread wraps>
        <Text variant="bodyStrong" isCompact>
          {TIER_NAMES[tier]}
        </Text>
        {isCurrent ? <Tag label="Current" tone="success" /> : isSelected && <Icon icon={CircleCheck} size={18} />}
      </Row>
      <Row wraps style={styles.price}>
        <Text variant="title" isCompact>
          {displayPrice}
        </Text>
        <Text variant="footnote" color="muted" isCompact>
          {PERIOD_UNITS[period]}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    flex: 1,
    alignSelf: 'stretch',
    padding: SPACING.md,
    borderWidth: 2,
    borderColor: colors.card,
    borderRadius: RADII.control,
    borderCurve: 'continuous',
    backgroundColor: colors.card,
  },
  selectedCard: { borderColor: colors.text },
  price: { alignItems: 'baseline', columnGap: SPACING.xs },
}));
