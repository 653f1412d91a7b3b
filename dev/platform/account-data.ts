import { DEMO_TOKENS, getProjectRef } from '../demo-accounts';
import type { SeedName } from './control-protocol';

type FakeMember = {
  user_id: string;
  user_name: string;
  email: string;
  role_name: string;
  mfa_enabled: boolean;
  avatar_url: null;
};

export type FakeOrganization = { slug: string; name: string; plan: string; members: FakeMember[] };

export type FakeProject = {
  ref: string;
  name: string;
  organizationSlug: string;
  region: string;
  status: string;
  seedName: SeedName;
};

export type TokenGrant = {
  organizationSlugs: readonly string[];
  /** Null for a full-access token. */
  permissions: readonly string[] | null;
};

export const CREATION_TIME = '2026-03-02T09:41:00.000Z';

export const TOKEN_GRANTS = new Map<string, TokenGrant>([
  [DEMO_TOKENS.work, { organizationSlugs: ['northwind', 'side-projects'], permissions: null }],
  [DEMO_TOKENS.client, { organizationSlugs: ['harbor-labs'], permissions: null }],
  [DEMO_TOKENS.empty, { organizationSlugs: [], permissions: null }],
  [
    DEMO_TOKENS.scoped,
    {
      organizationSlugs: ['northwind'],
      permissions: ['organizations_read', 'organization_projects_read', 'database_read', 'storage_read'],
    },
  ],
]);

function createMember(idPrefix: string, userName: string, roleName: string, isMfaEnabled: boolean): FakeMember {
  return {
    user_id: `${idPrefix}-52b4-4c1d-9a70-3e8f2b6d1c05`,
    user_name: userName,
    email: userName.includes('@') ? userName : `${userName.toLowerCase().replace(' ', '.')}@members.example`,
    role_name: roleName,
    mfa_enabled: isMfaEnabled,
    avatar_url: null,
  };
}

const ACCOUNT_OWNER = createMember('7f3c9a1e', 'Maya Okafor', 'Owner', true);

export const ORGANIZATIONS: readonly FakeOrganization[] = [
  {
    slug: 'northwind',
    name: 'Northwind',
    plan: 'pro',
    members: [
      ACCOUNT_OWNER,
      createMember('2b81d4c7', 'Jonas Lindqvist', 'Administrator', true),
      createMember('c05e77a2', 'Priya Raman', 'Developer', true),
      // The platform uses the email address as the name of a member who has not set one.
      createMember('9d42f0b8', 'contractor@members.example', 'Read-Only', false),
    ],
  },
  { slug: 'side-projects', name: 'Side projects', plan: 'free', members: [ACCOUNT_OWNER] },
  {
    slug: 'harbor-labs',
    name: 'Harbor Labs',
    plan: 'team',
    members: [createMember('41aa6e93', 'Tomas Berg', 'Owner', true)],
  },
];

export function createProject(name: string, fields: Partial<FakeProject> = {}): FakeProject {
  return {
    ref: getProjectRef(name),
    name,
    organizationSlug: 'northwind',
    region: 'eu-west-1',
    status: 'ACTIVE_HEALTHY',
    seedName: 'empty',
    ...fields,
  };
}

export function createDemoProjects(): FakeProject[] {
  return [
    createProject('storefront', { seedName: 'shop' }),
    createProject('staging', { seedName: 'shop' }),
    createProject('analytics', { region: 'us-east-1', status: 'ACTIVE_UNHEALTHY', seedName: 'analytics' }),
    createProject('support-desk', { region: 'eu-central-1', seedName: 'shop' }),
    createProject('recipe-box', { organizationSlug: 'side-projects', region: 'ap-southeast-2', seedName: 'recipes' }),
    createProject('sandbox', { organizationSlug: 'side-projects', region: 'eu-north-1' }),
    createProject('trail-log', { organizationSlug: 'side-projects', region: 'us-west-1', status: 'INACTIVE' }),
    createProject('harbor-shop', { organizationSlug: 'harbor-labs', region: 'ca-central-1', seedName: 'shop' }),
  ];
}
