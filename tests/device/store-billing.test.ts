import { createStoreBilling } from '@/device/billing/store-billing';
import type { NativePurchase, StoreBillingModule } from '@/device/billing/store-billing-module';

function createNativeModule(purchases: NativePurchase[] = []) {
  return {
    getProducts: jest.fn().mockResolvedValue([{ productId: 'pro_monthly', displayPrice: '5,99 €' }]),
    purchaseProduct: jest.fn().mockResolvedValue('purchased'),
    getPurchases: jest.fn().mockResolvedValue(purchases),
    syncPurchases: jest.fn().mockResolvedValue(undefined),
    addListener: jest.fn().mockReturnValue({ remove: jest.fn() }),
  } satisfies StoreBillingModule;
}

test("offers the products that the store knows, at the store's price", async () => {
  expect(await createStoreBilling(createNativeModule()).getOffers()).toEqual([
    { tier: 'pro', period: 'monthly', displayPrice: '5,99 €' },
  ]);
});

test('the highest active tier is the entitlement', async () => {
  const nativeModule = createNativeModule([
    { productId: 'pro_yearly', state: 'active' },
    { productId: 'business_monthly', state: 'active' },
  ]);

  expect(await createStoreBilling(nativeModule).getEntitlement()).toEqual({ tier: 'business', period: 'monthly' });
});

test('a listed subscription grants access after its expiry date, as in a grace period', async () => {
  const nativeModule = createNativeModule([{ productId: 'pro_yearly', state: 'active', expiresAtMs: 1000 }]);

  expect(await createStoreBilling(nativeModule).getEntitlement()).toMatchObject({ tier: 'pro' });
});

test.each(['pending', 'suspended'] as const)('a %s purchase grants nothing', async (state) => {
  expect(await createStoreBilling(createNativeModule([{ productId: 'pro_yearly', state }])).getEntitlement()).toEqual({
    tier: 'free',
  });
});

test('a failed query rejects and is never Free', async () => {
  const nativeModule = createNativeModule();
  nativeModule.getPurchases.mockRejectedValue(new Error('Binder died'));

  await expect(createStoreBilling(nativeModule).getEntitlement()).rejects.toMatchObject({ kind: 'storeUnavailable' });
});

test('a build without the native module has an unavailable store', async () => {
  await expect(createStoreBilling(null).purchase('pro', 'monthly')).rejects.toMatchObject({ kind: 'storeUnavailable' });
});

test.each([
  ['pro_monthly', 'business', 'chargeFullPrice'],
  ['business_monthly', 'pro', 'deferred'],
  ['pro_monthly', 'pro', 'deferred'],
] as const)('replaces %s by yearly %s with mode %s', async (oldProductId, tier, mode) => {
  const nativeModule = createNativeModule([{ productId: oldProductId, state: 'active' }]);

  await createStoreBilling(nativeModule).purchase(tier, 'yearly');

  expect(nativeModule.purchaseProduct).toHaveBeenCalledWith(`${tier}_yearly`, { oldProductId, mode });
});

test("a successful downgrade resolves the store's current tier", async () => {
  const nativeModule = createNativeModule([{ productId: 'business_monthly', state: 'active' }]);

  expect(await createStoreBilling(nativeModule).purchase('pro', 'monthly')).toMatchObject({ tier: 'business' });
});

test('a suspended subscription prevents a second purchase', async () => {
  const nativeModule = createNativeModule([{ productId: 'pro_monthly', state: 'suspended' }]);

  await expect(createStoreBilling(nativeModule).purchase('business', 'monthly')).rejects.toMatchObject({
    kind: 'subscriptionSuspended',
  });
  expect(nativeModule.purchaseProduct).not.toHaveBeenCalled();
});

test.each(['pending', 'cancelled'])('the purchase result %s rejects with that kind', async (kind) => {
  const nativeModule = createNativeModule();
  nativeModule.purchaseProduct.mockResolvedValue(kind);

  await expect(createStoreBilling(nativeModule).purchase('pro', 'monthly')).rejects.toMatchObject({ kind });
});

test("a native error's code becomes the error kind", async () => {
  const nativeModule = createNativeModule();
  nativeModule.purchaseProduct.mockRejectedValue(
    Object.assign(new Error('Invalid signature'), { code: 'verificationFailed' }),
  );

  await expect(createStoreBilling(nativeModule).purchase('pro', 'monthly')).rejects.toMatchObject({
    kind: 'verificationFailed',
  });
});

test('restore reads the purchases after syncing', async () => {
  const purchases: NativePurchase[] = [];
  const nativeModule = createNativeModule(purchases);
  nativeModule.syncPurchases.mockImplementation(async () =>
    purchases.push({ productId: 'pro_yearly', state: 'active' }),
  );

  expect(await createStoreBilling(nativeModule).restore()).toEqual({ tier: 'pro', period: 'yearly' });
});
