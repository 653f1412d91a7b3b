import { requireOptionalNativeModule } from 'expo';

export type NativePurchase = {
  productId: string;
  state: 'active' | 'pending' | 'suspended';
  expiresAtMs?: number | null;
};

/** The subscription that a Play purchase replaces. StoreKit ignores it, because it replaces within a group. */
export type Replacement = { oldProductId: string; mode: 'chargeFullPrice' | 'deferred' };

/** The interface of `modules/store-billing`. A rejection carries a `BillingErrorKind` as its `code`. */
export type StoreBillingModule = {
  getProducts(productIds: string[]): Promise<{ productId: string; displayPrice: string }[]>;
  purchaseProduct(productId: string, replacement: Replacement | null): Promise<'purchased' | 'pending' | 'cancelled'>;
  getPurchases(): Promise<NativePurchase[]>;
  syncPurchases(): Promise<void>;
  addListener(eventName: 'onPurchasesChanged', listener: () => void): { remove(): void };
};

/** Null in a build without the module, such as Expo Go. */
export const storeBillingModule = requireOptionalNativeModule<StoreBillingModule>('StoreBilling');
