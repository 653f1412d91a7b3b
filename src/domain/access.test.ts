import { checkAccess, type AccessContext, type AccessTarget, type Action } from './access';
import type { Profile } from './profile';
import type { Project } from './project';
import { TIERS } from './tier';

function createProject(name: string, status: Project['status'] = 'ACTIVE_HEALTHY'): Project {
  return {
    ref: name,
    name,
    status,
    profileId: '',
    orgId: '',
    region: '',
    platformStatus: '',
    postgresVersion: null,
    createdAt: '',
    fetchedAt: '',
  };
}

function createProfile(day: number): Profile {
  const createdAt = `2027-01-0${day}T00:00:00Z`;
  return { id: `day-${day}`, label: '', tokenRef: '', createdAt, lastUsedAt: createdAt };
}

function getDecision(context: Partial<AccessContext>, action: Action, target?: AccessTarget) {
  const defaults: AccessContext = {
    tier: 'business',
    isOnline: true,
    profiles: [],
    projects: [],
    lockedProjectRef: null,
    remainingRunCount: null,
  };
  const access = checkAccess({ ...defaults, ...context }, action, target);
  if (access.isAllowed) {
    return 'allowed';
  }
  return access.reason === 'tier' ? access.restriction : access.reason;
}

test.each<[Action, string[]]>([
  ['browseTables', ['free', 'pro', 'business']],
  ['changeRows', ['free', 'pro', 'business']],
  ['runSql', ['free', 'pro', 'business']],
  ['listBuckets', ['free', 'pro', 'business']],
  ['openIncidentPanel', ['free', 'pro', 'business']],
  ['killQuery', ['free', 'pro', 'business']],
  ['manageProject', ['free', 'pro', 'business']],
  ['runScript', ['pro', 'business']],
  ['usePlaybooks', ['pro', 'business']],
  ['browseFiles', ['pro', 'business']],
  ['changeFiles', ['pro', 'business']],
  ['openAudit', ['pro', 'business']],
  ['runAudit', ['pro', 'business']],
  ['openHealthReport', ['pro', 'business']],
  ['broadcast', ['business']],
])('%s is allowed on %j', (action, expectedTiers) => {
  expect(TIERS.filter((tier) => getDecision({ tier }, action) === 'allowed')).toEqual(expectedTiers);
});

test.each([
  ['free', 0, 'allowed'],
  ['free', 1, 'profileCount'],
  ['pro', 1, 'allowed'],
  ['pro', 2, 'profileCount'],
  ['business', 9, 'allowed'],
] as const)('adding a profile on %s with %i profiles: %s', (tier, profileCount, expected) => {
  const profiles = Array.from({ length: profileCount }, (_, index) => createProfile(index + 1));

  expect(getDecision({ tier, profiles }, 'addProfile')).toBe(expected);
});

test('after a downgrade, the oldest profiles stay usable', () => {
  const profiles = [createProfile(3), createProfile(1), createProfile(2)];

  expect(profiles.map(({ id }) => getDecision({ tier: 'pro', profiles }, 'openProfile', { profileId: id }))).toEqual([
    'profileCount',
    'allowed',
    'allowed',
  ]);
});

test('Pro locks every project after the first five by case-insensitive name', () => {
  const projects = ['Zebra', 'e', 'D', 'c', 'B', 'a', 'F'].map((name) => createProject(name));

  const lockedProjects = projects.filter(
    (project) => getDecision({ tier: 'pro', projects }, 'openProject', { project }) !== 'allowed',
  );

  expect(lockedProjects.map(({ name }) => name)).toEqual(['Zebra', 'F']);
});

test('the Free project lock also applies to the Incident Panel', () => {
  expect(
    getDecision({ tier: 'free', lockedProjectRef: 'a' }, 'openIncidentPanel', { project: createProject('b') }),
  ).toBe('projectCount');
});

test('a run is denied when no quota remains', () => {
  expect(getDecision({ tier: 'pro', remainingRunCount: 0 }, 'runSql')).toBe('dailyRunCount');
});

test.each<Action>(['runSql', 'changeRows', 'changeFiles', 'killQuery', 'manageProject'])(
  '%s is denied offline',
  (action) => {
    expect(getDecision({ isOnline: false }, action)).toBe('offline');
  },
);

test.each<Action>(['runSql', 'browseTables', 'listBuckets'])('%s is denied on a paused project', (action) => {
  expect(getDecision({}, action, { project: createProject('a', 'PAUSED') })).toBe('projectPaused');
});
