import type { ReactNode } from 'react';

import { BillingError, type BillingErrorKind } from '@/domain/billing-error';
import { TIER_NAMES, type Entitlement } from '@/domain/tier';
import { Notice, type NoticeAction } from '@/ui/notice';
import type { Tone } from '@/ui/tokens';

const ERROR_NOTICES: Record<Exclude<BillingErrorKind, 'cancelled'>, { tone: Tone; title: string; detail: string }> = {
  pending: {
    tone: 'accent',
    title: 'Waiting for approval',
    detail: 'Your plan starts when the store confirms the payment.',
  },
  storeUnavailable: { tone: 'danger', title: 'Cannot reach the store', detail: 'Your current plan stays as it is.' },
  productNotFound: {
    tone: 'danger',
    title: 'Plan unavailable',
    detail: 'The store does not offer it for your account or region.',
  },
  verificationFailed: { tone: 'danger', title: 'Purchase not verified', detail: 'If you were charged, tap Restore.' },
  subscriptionSuspended: {
    tone: 'warning',
    title: 'Your subscription is on hold',
    detail: 'Resume it or update the payment method in the store.',
  },
  planChangePending: {
    tone: 'warning',
    title: 'A plan change is already scheduled',
    detail: 'You can change again after the next renewal.',
  },
  purchaseFailed: {
    tone: 'danger',
    title: 'The store refused the purchase',
    detail: 'Check your payment method and try again.',
  },
};

/** Renders nothing if there is no `error`, or if the user cancelled. */
export function BillingErrorNotice({ error, action }: { error: Error | null; action?: NoticeAction }): ReactNode {
  const kind = error instanceof BillingError ? error.kind : 'storeUnavailable';
  return error === null || kind === 'cancelled' ? null : <Notice {...ERROR_NOTICES[kind]} action={action} />;
}

export function RestorationNotice({
  restoration,
}: {
  restoration: { data?: Entitlement; error: Error | null };
}): ReactNode {
  if (restoration.data === undefined) {
    return <BillingErrorNotice error={restoration.error} />;
  }
  if (restoration.data.tier === 'free') {
    return <Notice tone="neutral" title="Nothing to restore" detail="This store account has no active subscription." />;
  }
  return <Notice tone="success" title={`${TIER_NAMES[restoration.data.tier]} restored`} />;
}
