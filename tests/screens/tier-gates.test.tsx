import { screen } from '@testing-library/react-native';

import { TIERS, type Tier } from '@/domain/tier';
import { getProjectRef } from '@dev/demo-accounts';
import { STOREFRONT_REF } from '@tests/support/platform';
import { openLink, renderApp } from '@tests/support/render-app';
import { enterText, pressButton, pressButtons, pressControl, selectTab } from '@tests/support/user-actions';

type Gate = {
  name: string;
  allowedTiers: Tier[];
  /** Starts on Project Home of storefront. */
  pressControls(): Promise<void>;
  href?: string;
  unlockedText: string;
  lockedText: string;
};

const PROJECT_HREF = `/project/${STOREFRONT_REF}`;
const PAID_TIERS: Tier[] = ['pro', 'business'];

async function enterSql(sql: string) {
  await selectTab('SQL');
  await enterText('SQL text', sql);
}

const GATES: Gate[] = [
  {
    name: 'a second project',
    allowedTiers: PAID_TIERS,
    pressControls: () => pressButtons('Back', 'analytics'),
    href: `/project/${getProjectRef('analytics')}`,
    unlockedText: 'us-east-1 · Postgres 17',
    lockedText: 'Open more projects',
  },
  {
    name: 'the sixth project',
    allowedTiers: ['business'],
    pressControls: () => pressButtons('Back', 'support-desk'),
    href: `/project/${getProjectRef('support-desk')}`,
    unlockedText: 'eu-central-1 · Postgres 17',
    lockedText: 'Open more projects',
  },
  {
    name: 'a second profile',
    allowedTiers: PAID_TIERS,
    pressControls: () => pressButtons('Back', 'Profile: Work', 'Add profile'),
    href: '/add-profile',
    unlockedText: 'Access token',
    lockedText: 'Use more accounts',
  },
  {
    name: 'storage files',
    allowedTiers: PAID_TIERS,
    pressControls: () => pressButtons('Storage', 'avatars'),
    href: `${PROJECT_HREF}/bucket?bucketId=avatars`,
    unlockedText: 'maya.png',
    lockedText: 'Manage your files',
  },
  {
    name: 'the Security Audit',
    allowedTiers: PAID_TIERS,
    pressControls: () => pressButton('Security Audit'),
    href: `${PROJECT_HREF}/audit`,
    unlockedText: 'Run audit',
    lockedText: 'See what strangers can reach',
  },
  {
    name: 'the Health Report',
    allowedTiers: PAID_TIERS,
    pressControls: () => pressButton('Health Report'),
    href: `${PROJECT_HREF}/health`,
    unlockedText: 'Share PDF',
    lockedText: 'Grade and share',
  },
  {
    name: 'a new playbook',
    allowedTiers: PAID_TIERS,
    pressControls: () => enterSql('select 1').then(() => pressButton('Save as playbook')),
    href: '/playbook',
    unlockedText: 'Playbook name',
    lockedText: 'Keep your scripts at hand',
  },
  {
    name: 'Broadcast',
    allowedTiers: ['business'],
    pressControls: () => enterSql('select 1').then(() => pressControl('switch', 'Broadcast')),
    unlockedText: 'Broadcast on',
    lockedText: 'Run it on every project',
  },
];

// src/domain/access.test.ts has every tier. These screens test the two tiers on either side of each gate.
describe.each(GATES)('$name', ({ allowedTiers, pressControls, href, unlockedText, lockedText }) => {
  const lockedTier = TIERS.findLast((tier) => !allowedTiers.includes(tier))!;
  const unlockedTier = allowedTiers[0]!;

  test(`its control opens the Paywall on ${lockedTier}`, async () => {
    await renderApp({ tier: lockedTier, href: PROJECT_HREF });

    await pressControls();

    await screen.findByRole('button', { name: /^Buy/ });
    expect(screen.getByRole('heading', { name: lockedText })).toBeVisible();
  });

  test(`its control works on ${unlockedTier}`, async () => {
    await renderApp({ tier: unlockedTier, href: PROJECT_HREF });

    await pressControls();

    expect(await screen.findByText(unlockedText)).toBeVisible();
  });

  if (href !== undefined) {
    test(`its route is locked on ${lockedTier}`, async () => {
      await renderApp({ tier: lockedTier, href: PROJECT_HREF });
      await screen.findByText('Incident Panel');

      await openLink(href);

      expect(await screen.findByText(lockedText)).toBeVisible();
      expect(screen.queryByText(unlockedText)).toBeNull();
    });
  }
});
