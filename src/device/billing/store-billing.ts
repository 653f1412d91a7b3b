import { Platform } from 'react-native';
import { z } from 'zod';

import { BILLING_ERROR_KINDS, BillingError } from '@/domain/billing-error';
import {
  FREE_ENTITLEMENT,
  isHigherTier,
  type BillingPeriod,
  type Entitlement,
  type Offer,
  type PaidTier,
} from '@/domain/tier';
import type { Billing } from '@/services';

import type { NativePurchase, Replacement, StoreBillingModule } from './store-billing-module';

type Product = { productId: string; tier: PaidTier; period: BillingPeriod };

// Highest tier first: the first product with an active purchase is the entitlement.
const PRODUCTS: readonly Product[] = [
  createProduct('business', 'yearly'),
  createProduct('business', 'monthly'),
  createProduct('pro', 'yearly'),
  createProduct('pro', 'monthly'),
];

const nativeErrorSchema = z.object({ code: z.enum(BILLING_ERROR_KINDS) });

export function createStoreBilling(nativeModule: StoreBillingModule | null): Billing {
  async function callStore<Result>(operation: (store: StoreBillingModule) => Promise<Result>): Promise<Result> {
    if (nativeModule === null) {
      throw new BillingError('storeUnavailable');
    }
    try {
      return await operation(nativeModule);
    } catch (error) {
      if (error instanceof BillingError) {
        throw error;
      }
      throw new BillingError(nativeErrorSchema.safeParse(error).data?.code ?? 'storeUnavailable', { cause: error });
    }
  }

  return {
    getOffers: () => callStore(listOffers),
    purchase: (tier, period) => callStore((store) => purchaseProduct(store, createProduct(tier, period))),
    restore: () => callStore((store) => store.syncPurchases().then(() => readEntitlement(store))),
    getEntitlement: () => callStore(readEntitlement),
    subscribe(listener) {
      const subscription = nativeModule?.addListener('onPurchasesChanged', listener);
      return () => subscription?.remove();
    },
    manageSubscriptionUrl:
      Platform.OS === 'ios'
        ? 'https://apps.apple.com/account/subscriptions'
        : 'https://play.google.com/store/account/subscriptions',
  };
}

function createProduct(tier: PaidTier, period: BillingPeriod): Product {
  return { productId: `${tier}_${period}`, tier, period };
}

async function listOffers(store: StoreBillingModule): Promise<Offer[]> {
  const storeProducts = await store.getProducts(PRODUCTS.map(({ productId }) => productId));
  const offers = PRODUCTS.flatMap(({ productId, tier, period }) => {
    const displayPrice = storeProducts.find((product) => product.productId === productId)?.displayPrice;
    return displayPrice === undefined ? [] : [{ tier, period, displayPrice }];
  });
  if (offers.length === 0) {
    throw new BillingError('productNotFound');
  }
  return offers;
}

function findActiveSubscription(purchases: readonly NativePurchase[]): (Product & NativePurchase) | null {
  for (const product of PRODUCTS) {
    const purchase = purchases.find(({ productId, state }) => productId === product.productId && state === 'active');
    if (purchase !== undefined) {
      return { ...product, ...purchase };
    }
  }
  return null;
}

// Presence in the store's list grants access. The expiry date is in the past during a grace period.
async function readEntitlement(store: StoreBillingModule): Promise<Entitlement> {
  const subscription = findActiveSubscription(await store.getPurchases());
  if (subscription === null) {
    return FREE_ENTITLEMENT;
  }
  const { tier, period, expiresAtMs } = subscription;
  return { tier, period, expiresAt: expiresAtMs ? new Date(expiresAtMs).toISOString() : undefined };
}

async function purchaseProduct(store: StoreBillingModule, product: Product): Promise<Entitlement> {
  // Play would bill a new subscription in addition to a suspended, pending or unreplaced one.
  const purchases = await store.getPurchases();
  if (purchases.some(({ state }) => state === 'suspended')) {
    throw new BillingError('subscriptionSuspended');
  }
  if (purchases.some(({ state }) => state === 'pending')) {
    throw new BillingError('pending');
  }
  const current = findActiveSubscription(purchases);
  if (current?.productId !== product.productId) {
    const result = await store.purchaseProduct(product.productId, current && createReplacement(current, product));
    if (result !== 'purchased') {
      throw new BillingError(result);
    }
  }
  // A downgrade succeeds now and applies at renewal, so the store decides the entitlement.
  return readEntitlement(store);
}

function createReplacement(oldProduct: Product, newProduct: Product): Replacement {
  const isUpgrade = isHigherTier(newProduct.tier, oldProduct.tier);
  return { oldProductId: oldProduct.productId, mode: isUpgrade ? 'chargeFullPrice' : 'deferred' };
}
