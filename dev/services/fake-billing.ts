import { addMonths } from 'date-fns/addMonths';

import { BillingError } from '@/domain/billing-error';
import {
  FREE_ENTITLEMENT,
  isHigherTier,
  type BillingPeriod,
  type Entitlement,
  type Offer,
  type Tier,
} from '@/domain/tier';
import type { Billing } from '@/services';

import { subscribeToField, waitForFieldChange, type FakeDevice, type FakeDeviceState } from './fake-device';

const OFFERS: Offer[] = [
  { tier: 'pro', period: 'monthly', displayPrice: '$5.99' },
  { tier: 'pro', period: 'yearly', displayPrice: '$49.99' },
  { tier: 'business', period: 'monthly', displayPrice: '$17.99' },
  { tier: 'business', period: 'yearly', displayPrice: '$149.99' },
];

export function createEntitlement(tier: Tier, period: BillingPeriod = 'yearly'): Entitlement {
  const expiresAt = addMonths(Date.now(), period === 'yearly' ? 12 : 1).toISOString();
  return tier === 'free' ? FREE_ENTITLEMENT : { tier, period, expiresAt };
}

export function createFakeBilling(device: FakeDevice): Billing {
  async function connectToStore(): Promise<FakeDeviceState> {
    if (device.getState().storeBehavior === 'wait') {
      await waitForFieldChange(device, 'storeBehavior');
    }
    const state = device.getState();
    if (state.storeBehavior === 'unreachable' || !state.isOnline) {
      throw new BillingError('storeUnavailable');
    }
    return state;
  }

  return {
    getOffers: () => connectToStore().then(() => OFFERS),
    async purchase(tier, period) {
      const { storeBehavior, storeEntitlement } = await connectToStore();
      switch (storeBehavior) {
        case 'cancel':
          throw new BillingError('cancelled');
        case 'refuse':
          throw new BillingError('purchaseFailed');
        case 'leavePending':
          throw new BillingError('pending');
      }
      // As in the stores, any change other than an upgrade applies at the next renewal.
      if (isHigherTier(tier, storeEntitlement.tier)) {
        device.setState({ storeEntitlement: createEntitlement(tier, period) });
      }
      return device.getState().storeEntitlement;
    },
    restore: async () => (await connectToStore()).storeEntitlement,
    getEntitlement: async () => (await connectToStore()).storeEntitlement,
    subscribe: (listener) => subscribeToField(device, 'storeEntitlement', listener),
    manageSubscriptionUrl: 'https://apps.apple.com/account/subscriptions',
  };
}
