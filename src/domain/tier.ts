import { z } from 'zod';

export const TIERS = ['free', 'pro', 'business'] as const;
export const PAID_FEATURES = ['storageFiles', 'audit', 'healthReport', 'playbooks', 'scripts', 'broadcast'] as const;
const BILLING_PERIODS = ['monthly', 'yearly'] as const;

export type Tier = (typeof TIERS)[number];
export type PaidTier = Exclude<Tier, 'free'>;
export type BillingPeriod = (typeof BILLING_PERIODS)[number];
export type PaidFeature = (typeof PAID_FEATURES)[number];

/** A null count means unlimited. */
export type TierLimits = {
  projectCount: number | null;
  profileCount: number | null;
  dailyRunCount: number | null;
  resultRowCount: number;
  features: readonly PaidFeature[];
};

const PRO_FEATURES: readonly PaidFeature[] = ['storageFiles', 'audit', 'healthReport', 'playbooks', 'scripts'];

export const TIER_LIMITS: Record<Tier, TierLimits> = {
  free: { projectCount: 1, profileCount: 1, dailyRunCount: 10, resultRowCount: 200, features: [] },
  pro: { projectCount: 5, profileCount: 2, dailyRunCount: 50, resultRowCount: 1000, features: PRO_FEATURES },
  business: {
    projectCount: null,
    profileCount: null,
    dailyRunCount: null,
    resultRowCount: 1000,
    features: PAID_FEATURES,
  },
};

export const TIER_NAMES: Record<Tier, string> = { free: 'Free', pro: 'Pro', business: 'Business' };

export function isHigherTier(tier: Tier, otherTier: Tier): boolean {
  return TIERS.indexOf(tier) > TIERS.indexOf(otherTier);
}

export const entitlementSchema = z.object({
  tier: z.enum(TIERS),
  period: z.enum(BILLING_PERIODS).optional(),
  /** For display only: absent on Android, and in the past during an App Store grace period. */
  expiresAt: z.iso.datetime().optional(),
});

export type Entitlement = z.infer<typeof entitlementSchema>;
export type Offer = { tier: PaidTier; period: BillingPeriod; displayPrice: string };

export const FREE_ENTITLEMENT: Entitlement = { tier: 'free' };
