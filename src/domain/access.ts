import { sortProfilesByAge, type Profile } from './profile';
import { sortProjectsByName, type Project } from './project';
import { PAID_FEATURES, TIER_LIMITS, type PaidFeature, type Tier } from './tier';

type ActionRule = { feature?: PaidFeature; requiresNetwork?: boolean; requiresRunningProject?: boolean };

// Reads do not require the network here: they show cached content, or their own offline state.
const ACTION_RULES = {
  addProfile: {},
  openProfile: {},
  openProject: {},
  browseTables: { requiresRunningProject: true },
  changeRows: { requiresNetwork: true, requiresRunningProject: true },
  runSql: { requiresNetwork: true, requiresRunningProject: true },
  runScript: { feature: 'scripts' },
  broadcast: { feature: 'broadcast' },
  usePlaybooks: { feature: 'playbooks' },
  listBuckets: { requiresRunningProject: true },
  browseFiles: { feature: 'storageFiles', requiresRunningProject: true },
  changeFiles: { feature: 'storageFiles', requiresNetwork: true, requiresRunningProject: true },
  openAudit: { feature: 'audit', requiresRunningProject: true },
  runAudit: { feature: 'audit', requiresNetwork: true, requiresRunningProject: true },
  openHealthReport: { feature: 'healthReport', requiresRunningProject: true },
  openIncidentPanel: {},
  killQuery: { requiresNetwork: true, requiresRunningProject: true },
  manageProject: { requiresNetwork: true },
} satisfies Record<string, ActionRule>;

export type Action = keyof typeof ACTION_RULES;

export const TIER_RESTRICTIONS = [...PAID_FEATURES, 'projectCount', 'profileCount', 'dailyRunCount'] as const;

/** The limit that an action exceeds. The Paywall takes its headline from it. */
export type TierRestriction = (typeof TIER_RESTRICTIONS)[number];

export type AccessContext = {
  tier: Tier;
  isOnline: boolean;
  profiles: readonly Profile[];
  /** The projects of the active profile. */
  projects: readonly Project[];
  lockedProjectRef: string | null;
  /** Null means unlimited. */
  remainingRunCount: number | null;
};

/** What an action applies to. Each field that is present is checked against its tier limit. */
export type AccessTarget = { project?: Project; profileId?: string; runCount?: number };

export type AccessDenial =
  | { isAllowed: false; reason: 'tier'; restriction: TierRestriction }
  | { isAllowed: false; reason: 'offline' | 'projectPaused' };

export type Access = { isAllowed: true } | AccessDenial;

export function checkAccess(context: AccessContext, action: Action, target: AccessTarget = {}): Access {
  const rule: ActionRule = ACTION_RULES[action];
  const restriction = findTierRestriction(context, action, target);
  if (restriction !== null) {
    return { isAllowed: false, reason: 'tier', restriction };
  }
  if (rule.requiresRunningProject && target.project?.status === 'PAUSED') {
    return { isAllowed: false, reason: 'projectPaused' };
  }
  if (rule.requiresNetwork && !context.isOnline) {
    return { isAllowed: false, reason: 'offline' };
  }
  return { isAllowed: true };
}

/** Returns true if an upgrade would allow the action. Its control stays enabled and opens the Paywall. */
export function isLockedByTier(access: Access): boolean {
  return !access.isAllowed && access.reason === 'tier';
}

/** Returns the text that explains a disabled control, or null if the control is enabled. */
export function getDisabledReason(access: Access): string | null {
  if (access.isAllowed || access.reason === 'tier') {
    return null;
  }
  return access.reason === 'offline' ? 'Offline' : 'Project paused';
}

function findTierRestriction(context: AccessContext, action: Action, target: AccessTarget): TierRestriction | null {
  const { feature }: ActionRule = ACTION_RULES[action];
  const limits = TIER_LIMITS[context.tier];
  if (action === 'addProfile' && context.profiles.length >= (limits.profileCount ?? Infinity)) {
    return 'profileCount';
  }
  if (target.profileId !== undefined && !isProfileUsable(context, target.profileId)) {
    return 'profileCount';
  }
  if (target.project !== undefined && !isProjectUsable(context, target.project.ref)) {
    return 'projectCount';
  }
  if (feature !== undefined && !limits.features.includes(feature)) {
    return feature;
  }
  if (action === 'runSql' && (target.runCount ?? 1) > (context.remainingRunCount ?? Infinity)) {
    return 'dailyRunCount';
  }
  return null;
}

/** Returns the oldest profiles within the limit of `tier`. */
export function getUsableProfiles(tier: Tier, profiles: readonly Profile[]): Profile[] {
  return sortProfilesByAge(profiles).slice(0, TIER_LIMITS[tier].profileCount ?? Infinity);
}

function isProfileUsable(context: AccessContext, profileId: string): boolean {
  return getUsableProfiles(context.tier, context.profiles).some((profile) => profile.id === profileId);
}

function isProjectUsable(context: AccessContext, projectRef: string): boolean {
  if (context.tier === 'free') {
    return context.lockedProjectRef === null || context.lockedProjectRef === projectRef;
  }
  const { projectCount } = TIER_LIMITS[context.tier];
  if (projectCount === null) {
    return true;
  }
  const usableProjects = sortProjectsByName(context.projects).slice(0, projectCount);
  return usableProjects.some((project) => project.ref === projectRef);
}
