import { useQuery } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { z } from 'zod';

import { TIER_RESTRICTIONS } from '@/domain/access';
import { describeRestrictions, getRequiredTier } from '@/domain/describe-restriction';
import { isHigherTier, TIER_NAMES, TIERS, type BillingPeriod, type Entitlement, type Offer } from '@/domain/tier';
import { useServices } from '@/services-context';
import { BillingErrorNotice, RestorationNotice } from '@/shell/billing-notices';
import { useNavigateBackWhen } from '@/shell/use-navigate-back-when';
import { useEntitlement } from '@/state/entitlement';
import { usePurchase, useRestorePurchases } from '@/state/purchases';
import { Button } from '@/ui/button';
import { CapsuleButton } from '@/ui/capsule-button';
import { BackButton, HeaderBar } from '@/ui/header';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen, ScrollContent } from '@/ui/screen';
import { SegmentedControl } from '@/ui/segmented-control';
import { Skeleton, SkeletonBlock } from '@/ui/skeleton';
import { Text } from '@/ui/text';
import { useShowToast } from '@/ui/toast';
import { SPACING } from '@/ui/tokens';

import { OfferCard } from './offer-card';
import { TierTable } from './tier-table';

const DEFAULT_TEXT = { title: 'Choose your plan', detail: 'Free stays free. Paid plans lift its limits.' };
const PERIOD_OPTIONS = [
  { value: 'monthly', label: 'Monthly' },
  { value: 'yearly', label: 'Yearly' },
] as const;
// Below this height the table comes last, so that the offers and Buy are visible without scrolling.
const MIN_FULL_LAYOUT_HEIGHT = 780;
const restrictionSchema = z.enum(TIER_RESTRICTIONS).nullable().catch(null);

function isEntitledTo(entitlement: Entitlement, offer: Offer): boolean {
  return entitlement.tier === offer.tier && entitlement.period === offer.period;
}

export function PaywallScreen(): ReactNode {
  const { billing, haptics } = useServices();
  const showToast = useShowToast();
  const isShortScreen = useWindowDimensions().height < MIN_FULL_LAYOUT_HEIGHT;
  const entitlement = useEntitlement();
  const restriction = restrictionSchema.parse(useLocalSearchParams().restriction);
  const [initialTier] = useState(entitlement.tier);
  const [selectedTier, setSelectedTier] = useState(getRequiredTier(restriction, initialTier));
  const [period, setPeriod] = useState<BillingPeriod>(entitlement.period ?? 'yearly');
  const offers = useQuery({ queryKey: ['offers'], queryFn: () => billing.getOffers() });
  const purchase = usePurchase();
  const restoration = useRestorePurchases();
  // A purchase, a restoration and a late approval all return the user to the action that was locked.
  useNavigateBackWhen(isHigherTier(entitlement.tier, initialTier));

  const { title, detail } = restriction === null ? DEFAULT_TEXT : describeRestrictions(initialTier)[restriction];
  const periodOffers = TIERS.flatMap(
    (tier) => offers.data?.find((offer) => offer.tier === tier && offer.period === period) ?? [],
  );
  const selectedOffer = periodOffers.find((offer) => offer.tier === selectedTier);
  const isCurrentOffer = selectedOffer !== undefined && isEntitledTo(entitlement, selectedOffer);
  const tierTable = <TierTable highlightedTier={selectedTier} />;

  function buyOffer(offer: Offer): void {
    restoration.reset();
    purchase.mutate(offer, {
      onSuccess(newEntitlement) {
        haptics.playFeedback('success');
        if (isEntitledTo(newEntitlement, offer)) {
          showToast({ message: `${TIER_NAMES[offer.tier]} is active` });
        }
      },
    });
  }

  function restorePurchases(): void {
    purchase.reset();
    restoration.mutate();
  }

  return (
    <Screen
      header={
        <HeaderBar>
          <BackButton isModal />
          <CapsuleButton
            variant="link"
            label="Restore"
            isDisabled={purchase.isPending}
            isPending={restoration.isPending}
            onPress={restorePurchases}
          />
        </HeaderBar>
      }
    >
      <ScrollContent>
        <RestorationNotice restoration={restoration} />
        <Column gap="xs" style={styles.heading}>
          <Text role="heading" variant="displayTitle" isCompact>
            {title}
          </Text>
          <Text color="muted">{detail}</Text>
        </Column>
        {!isShortScreen && <Column style={styles.table}>{tierTable}</Column>}
        <Column gap="sm">
          <SegmentedControl options={PERIOD_OPTIONS} value={period} onChange={setPeriod} />
          {offers.isPending && (
            <Skeleton>
              <SkeletonBlock height={78} />
            </Skeleton>
          )}
          {offers.data === undefined ? (
            <BillingErrorNotice error={offers.error} action={{ label: 'Retry', onPress: offers.refetch }} />
          ) : (
            <Row role="radiogroup" gap="sm">
              {periodOffers.map((offer) => (
                <OfferCard
                  key={offer.tier}
                  offer={offer}
                  isSelected={offer === selectedOffer}
                  isCurrent={isEntitledTo(entitlement, offer)}
                  onPress={() => setSelectedTier(offer.tier)}
                />
              ))}
            </Row>
          )}
          <BillingErrorNotice error={purchase.error} />
          {purchase.isSuccess && !isEntitledTo(entitlement, purchase.variables) && (
            <Notice
              tone="success"
              title="Plan change scheduled"
              detail={`You keep your current plan until the store starts ${TIER_NAMES[purchase.variables.tier]}, ${purchase.variables.period}.`}
            />
          )}
          <Button
            label={isCurrentOffer ? 'Current plan' : `Buy ${TIER_NAMES[selectedTier]}`}
            isDisabled={selectedOffer === undefined || isCurrentOffer}
            isPending={purchase.isPending}
            onPress={() => selectedOffer && buyOffer(selectedOffer)}
          />
        </Column>
        <Column style={styles.terms}>
          <Text variant="caption" color="muted" align="center">
            Renews {period} until you cancel it in your store account.
          </Text>
          <Row gap="xl">
            <CapsuleButton variant="link" label="Terms" onPress={() => router.push('/terms')} />
            <CapsuleButton variant="link" label="Privacy" onPress={() => router.push('/privacy')} />
          </Row>
        </Column>
        {isShortScreen && <Column style={styles.trailingTable}>{tierTable}</Column>}
      </ScrollContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: SPACING.xs },
  table: { flexGrow: 1 },
  trailingTable: { paddingTop: SPACING.lg },
  terms: { alignItems: 'center', marginBottom: -SPACING.xl },
});
