import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatNumber } from '@/domain/format';
import { TIER_LIMITS, TIER_NAMES, TIERS, type Tier, type TierLimits } from '@/domain/tier';
import { Icon } from '@/ui/icon';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { RADII, SPACING } from '@/ui/tokens';

/** A count (null is unlimited), or whether a feature is included. */
type LimitValue = number | null | boolean;

const ROWS: readonly { label: string; getValue: (limits: TierLimits) => LimitValue }[] = [
  { label: 'Projects', getValue: (limits) => limits.projectCount },
  { label: 'Profiles', getValue: (limits) => limits.profileCount },
  { label: 'SQL runs a day', getValue: (limits) => limits.dailyRunCount },
  { label: 'Storage files', getValue: ({ features }) => features.includes('storageFiles') },
  { label: 'Audits and reports', getValue: ({ features }) => features.includes('audit') },
  { label: 'Playbooks, scripts', getValue: ({ features }) => features.includes('playbooks') },
  { label: 'Broadcast', getValue: ({ features }) => features.includes('broadcast') },
];

function formatLimit(value: LimitValue): string {
  if (typeof value === 'boolean') {
    return value ? 'Included' : 'Not included';
  }
  return value === null ? 'Unlimited' : formatNumber(value);
}

export function TierTable({ highlightedTier }: { highlightedTier: Tier }): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <View aria-hidden style={styles.row}>
        <View style={styles.labelCell} />
        {TIERS.map((tier) => (
          <View
            key={tier}
            style={[styles.cell, styles[tier], styles.headerCell, tier === highlightedTier && styles.highlightedCell]}
          >
            <Text variant="footnoteStrong" color={tier === highlightedTier ? 'default' : 'muted'} isCompact>
              {TIER_NAMES[tier]}
            </Text>
          </View>
        ))}
      </View>
      {ROWS.map(({ label, getValue }) => {
        const cells = TIERS.map((tier) => ({ tier, value: getValue(TIER_LIMITS[tier]) }));
        const spokenValues = cells.map(({ tier, value }) => `${TIER_NAMES[tier]} ${formatLimit(value)}`);
        return (
          <View key={label} accessible aria-label={`${label}: ${spokenValues.join(', ')}`} style={styles.row}>
            <View style={styles.labelCell}>
              <Text variant="footnote" isCompact>
                {label}
              </Text>
            </View>
            {cells.map(({ tier, value }) => (
              <View key={tier} style={[styles.cell, styles[tier], tier === highlightedTier && styles.highlightedCell]}>
                {typeof value === 'boolean' ? (
                  <Icon icon={value ? Check : Minus} size={value ? 18 : 12} color={value ? 'success' : 'muted'} />
                ) : (
                  <Text variant="footnote" isCompact>
                    {formatLimit(value)}
                  </Text>
                )}
              </View>
            ))}
          </View>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { minHeight: 37, flexDirection: 'row', borderBottomWidth: 1, borderBottomColor: colors.separator },
  labelCell: { flex: 1, justifyContent: 'center', paddingLeft: SPACING.xs },
  cell: { alignItems: 'center', justifyContent: 'center' },
  free: { width: '15%' },
  pro: { width: '15%' },
  business: { width: '27%' },
  headerCell: { borderTopLeftRadius: RADII.notice, borderTopRightRadius: RADII.notice },
  highlightedCell: { backgroundColor: colors.card },
}));
