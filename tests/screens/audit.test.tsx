import { screen } from '@testing-library/react-native';

import { getProjectRef } from '@dev/demo-accounts';
import { openAndRunAudit, openAudit } from '@tests/support/audit';
import { queryDatabase } from '@tests/support/database';
import { countRequests, platform, SANDBOX_REF, SQL_READS, STOREFRONT_REF } from '@tests/support/platform';
import { openLink, renderApp } from '@tests/support/render-app';
import { renderBroadcast } from '@tests/support/sql-editor';
import { findHeading, pressButton, pressButtons } from '@tests/support/user-actions';

const AUDIT_HREF = `/project/${STOREFRONT_REF}/audit`;
const CLEAN_PROJECT_REF = getProjectRef('recipe-box');
const STOREFRONT_HEADLINE = '2 tables are open to anyone';
const CLEAN_HEADLINE = 'No findings in your tables';

test('sends no SQL before Run', async () => {
  await openAudit();

  expect(await findHeading('See what strangers can reach')).toBeVisible();
  expect(await countRequests(SQL_READS)).toBe(0);
});

test('groups the findings by severity, and counts none of the platform', async () => {
  await openAndRunAudit();
  await findHeading(STOREFRONT_HEADLINE);

  const texts = screen.getAllByText(/^(\d+ (high|medium|low)|High|Medium|Low|\w+\.\w+)$/);

  expect(texts.map((text) => text.props.children)).toEqual([
    ...['3 high', '2 medium', '0 low'],
    ...['High', 'public.coupons', 'public.waitlist', 'public.reviews'],
    ...['Medium', 'public.invoices', 'public.shipments'],
  ]);
});

test('a finding shows its policy and what the fix blocks', async () => {
  await openAndRunAudit();

  await pressButton('public.reviews');

  expect(await screen.findByText(/^create policy "edit reviews".*to authenticated using \(true\);$/)).toBeVisible();
  expect(screen.getByText(/blocks signed-out visitors, and anyone who uses it to update other rows/)).toBeVisible();
});

test('a finding of the platform is in a collapsed group, and says that the fix cannot be applied', async () => {
  await openAndRunAudit();

  await pressButtons('Managed by Supabase', 'auth.users');

  expect(await screen.findByText('Your role cannot apply this fix')).toBeVisible();
});

test('a fix opens for its own project with Broadcast off', async () => {
  await renderBroadcast();
  await openLink(AUDIT_HREF);

  await pressButtons('Run audit', 'public.coupons', 'Open fix in SQL Editor');

  expect(await screen.findByRole('button', { name: 'Project: storefront' })).toBeVisible();
  expect(screen.getByRole('switch', { name: 'Broadcast' })).not.toBeChecked();
});

test('a finding is gone after its fix was run', async () => {
  await openAndRunAudit();
  await pressButtons('public.coupons', 'Open fix in SQL Editor', 'Run');
  await screen.findByText(/\d+ ms/);

  await openLink(AUDIT_HREF);

  expect(await findHeading('1 table is open to anyone')).toBeVisible();
  expect(screen.queryByText(/^Row-level security is off/)).toBeNull();
});

test('Project Home shows the high count', async () => {
  await renderApp();
  await pressButtons('storefront', 'Security Audit', 'Run audit');
  await findHeading(STOREFRONT_HEADLINE);

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Security Audit' })).toHaveAccessibilityValue({ text: '3 high' });
});

test('covers every schema that the API exposes', async () => {
  await queryDatabase(
    SANDBOX_REF,
    'create schema api; create table api.keys (id int); grant usage on schema api to anon; grant select on api.keys to anon',
  );
  await platform.sendCommand(`/projects/${SANDBOX_REF}/exposed-schemas`, ['public', 'api']);

  await openAndRunAudit(SANDBOX_REF);

  expect(await screen.findByRole('button', { name: 'api.keys' })).toBeVisible();
});

test('shares the findings as text', async () => {
  const app = await openAndRunAudit();

  await pressButton('Share findings');

  expect(app.device.getState().sharedTexts).toEqual([
    expect.stringContaining(
      '2 tables are open to anyone\n3 high · 2 medium · 0 low\n\nHigh\n- public.coupons (RLS_DISABLED): Row-level security is off.',
    ),
  ]);
});

test('a clean audit lists the checks that passed', async () => {
  await openAndRunAudit(CLEAN_PROJECT_REF);

  expect(await findHeading(CLEAN_HEADLINE)).toBeVisible();
  expect(await findHeading('Passed')).toBeVisible();
});

test('a failed run replaces an earlier clean result', async () => {
  await openAndRunAudit(CLEAN_PROJECT_REF);
  await findHeading(CLEAN_HEADLINE);
  await platform.addFault({ ...SQL_READS, effect: 'forbidden' });

  await pressButton('Run again');

  expect(await screen.findByText('Token lacks permission')).toBeVisible();
  expect(screen.queryByText(CLEAN_HEADLINE)).toBeNull();
});

test('a failed run keeps earlier findings', async () => {
  await openAndRunAudit();
  await findHeading(STOREFRONT_HEADLINE);
  await platform.addFault({ ...SQL_READS, effect: 'forbidden' });

  await pressButton('Run again');

  expect(await screen.findByText('Token lacks permission')).toBeVisible();
  expect(screen.getByRole('button', { name: 'public.coupons' })).toBeVisible();
});

describe('if the exposed schemas cannot be read', () => {
  beforeEach(() => platform.addFault({ pathPattern: '/postgrest$', effect: 'forbidden' }));

  test('the audit is incomplete instead of clean', async () => {
    await openAndRunAudit(CLEAN_PROJECT_REF);

    expect(await findHeading('Audit incomplete')).toBeVisible();
    expect(screen.getByText('Token lacks permission')).toBeVisible();
    expect(screen.queryByText('Passed')).toBeNull();
  });

  test('the shared text says so', async () => {
    const app = await openAndRunAudit();

    await pressButton('Share findings');

    expect(app.device.getState().sharedTexts).toEqual([expect.stringContaining('Audit incomplete')]);
  });

  test('Project Home shows no count', async () => {
    await renderApp();
    await pressButtons('recipe-box', 'Security Audit', 'Run audit');
    await findHeading('Audit incomplete');

    await pressButton('Back');

    expect(await screen.findByRole('button', { name: 'Security Audit' })).not.toHaveTextContent(/high/);
  });
});

test('offline, the findings stay and Run is disabled', async () => {
  const app = await openAndRunAudit();
  await findHeading(STOREFRONT_HEADLINE);

  await app.setDeviceState({ isOnline: false });

  expect(screen.getByText('Offline')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Run again' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'public.coupons' })).toBeVisible();
});

test('a paused project cannot be audited', async () => {
  await openAudit(getProjectRef('trail-log'));

  expect(await findHeading('Project paused')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Run audit' })).toBeNull();
});

test('a link does not open the audit on Free', async () => {
  await renderApp({ tier: 'free', href: AUDIT_HREF });

  expect(await screen.findByRole('button', { name: 'See plans' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Run audit' })).toBeNull();
});

test('a link to an unknown finding leads to the audit', async () => {
  await renderApp({ href: `/project/${STOREFRONT_REF}/finding?id=1-RLS_DISABLED` });
  await findHeading('Finding not found');

  await pressButton('Open Security Audit');

  expect(await screen.findByRole('button', { name: 'Run audit' })).toBeVisible();
});
