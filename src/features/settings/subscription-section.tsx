import CreditCard from 'lucide-react-native/icons/credit-card';
import Sparkles from 'lucide-react-native/icons/sparkles';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatDate, joinMetadata } from '@/domain/format';
import { TIER_NAMES } from '@/domain/tier';
import { useServices } from '@/services-context';
import { RestorationNotice } from '@/shell/billing-notices';
import { QuotaMeter } from '@/shell/quota-meter';
import { openPaywall } from '@/state/access';
import { useEntitlement } from '@/state/entitlement';
import { useRestorePurchases } from '@/state/purchases';
import { Column } from '@/ui/layout';
import { ListGroup, SectionHeading } from '@/ui/list-group';
import { IconTile, ListRow } from '@/ui/list-row';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';
import { useCurrentTime } from '@/ui/use-current-time';

export function SubscriptionSection(): ReactNode {
  const { billing, openUrl } = useServices();
  const { tier, period, expiresAt } = useEntitlement();
  const restoration = useRestorePurchases();
  const nowMs = useCurrentTime();
  const expiryTimeMs = expiresAt === undefined ? 0 : Date.parse(expiresAt);

  return (
    <>
      <SectionHeading title="Subscription" />
      <ListGroup>
        <Column gap="sm" style={styles.currentTier}>
          <QuotaMeter title={joinMetadata(TIER_NAMES[tier], period)} />
          {expiryTimeMs > nowMs && (
            <Text variant="footnote" color="muted">
              Paid until {formatDate(expiryTimeMs, nowMs)}
            </Text>
          )}
        </Column>
        <ListRow
          title={tier === 'business' ? 'Change plan' : 'Upgrade'}
          leading={<IconTile icon={Sparkles} color="indigo" />}
          onPress={openPaywall}
        />
        <ListRow
          title="Manage subscription"
          leading={<IconTile icon={CreditCard} color="blue" />}
          onPress={() => void openUrl(billing.manageSubscriptionUrl)}
        />
        <ListRow
          title="Restore purchases"
          titleColor="accent"
          accessory="none"
          isPending={restoration.isPending}
          onPress={restoration.mutate}
        />
      </ListGroup>
      <RestorationNotice restoration={restoration} />
    </>
  );
}

const styles = StyleSheet.create({ currentTier: { padding: SPACING.lg } });
