import type { TierRestriction } from './access';
import { formatCount } from './format';
import { TIER_LIMITS, TIER_NAMES, type PaidTier, type Tier } from './tier';

type RestrictionText = { title: string; detail: string };

/** Returns the lowest tier that lifts `restriction` for a user on `tier`. */
export function getRequiredTier(restriction: TierRestriction | null, tier: Tier): PaidTier {
  return restriction === 'broadcast' || tier !== 'free' ? 'business' : 'pro';
}

/** Returns the headline and the explanation of each restriction for a user on `tier`. */
export function describeRestrictions(tier: Tier): Record<TierRestriction, RestrictionText> {
  const { projectCount, profileCount, dailyRunCount } = TIER_LIMITS[tier];
  const describeLimit = (count: number | null, unit: string): string =>
    `${TIER_NAMES[tier]} includes ${count === null ? `unlimited ${unit}s` : formatCount(count, unit)}`;
  const projectRule = tier === 'free' ? ' until the app restarts' : ', the first by name';

  return {
    projectCount: { title: 'Open more projects', detail: `${describeLimit(projectCount, 'project')}${projectRule}.` },
    profileCount: { title: 'Use more accounts', detail: `${describeLimit(profileCount, 'profile')}.` },
    dailyRunCount: {
      title: 'Run more SQL',
      detail: `${describeLimit(dailyRunCount, 'run')} a day. The count resets at midnight.`,
    },
    storageFiles: { title: 'Manage your files', detail: 'Storage files are part of Pro.' },
    audit: { title: 'See what strangers can reach', detail: 'The Security Audit is part of Pro.' },
    healthReport: { title: 'Grade and share', detail: 'Health Reports are part of Pro.' },
    playbooks: { title: 'Keep your scripts at hand', detail: 'Playbooks are part of Pro.' },
    scripts: { title: 'Run whole scripts', detail: 'Free runs one statement at a time.' },
    broadcast: { title: 'Run it on every project', detail: 'Broadcast is part of Business.' },
  };
}
