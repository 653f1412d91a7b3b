export const BILLING_ERROR_KINDS = [
  'cancelled',
  'pending',
  'storeUnavailable',
  'productNotFound',
  'verificationFailed',
  'subscriptionSuspended',
  'planChangePending',
  'purchaseFailed',
] as const;

export type BillingErrorKind = (typeof BILLING_ERROR_KINDS)[number];

export class BillingError extends Error {
  readonly kind: BillingErrorKind;

  constructor(kind: BillingErrorKind, options?: ErrorOptions) {
    super(`Billing operation failed with kind "${kind}"`, options);
    this.name = 'BillingError';
    this.kind = kind;
  }
}
