import { screen } from '@testing-library/react-native';

import { getProjectRef } from '@dev/demo-accounts';
import { countRequests, platform, SQL_READS, STOREFRONT_REF } from '@tests/support/platform';
import { renderApp } from '@tests/support/render-app';
import { findHeading, pressButtons, pullToRefresh } from '@tests/support/user-actions';

test('shows requests and errors of the last 24 hours', async () => {
  await renderApp({ href: `/project/${STOREFRONT_REF}` });

  expect(await screen.findByText('191,270')).toBeVisible();
  expect(screen.getByText('356 errors · 0.19%')).toBeVisible();
});

test("shows the database size against a Free plan's allowance", async () => {
  await renderApp({ href: `/project/${getProjectRef('recipe-box')}` });

  expect(await screen.findByText('of 500 MB')).toBeVisible();
});

test('a section that the token may not read is unavailable, and the others load', async () => {
  await renderApp({ accounts: ['scoped'], href: `/project/${STOREFRONT_REF}` });

  await screen.findByText('Missing: analytics_logs_read.');
  expect(screen.getByText('Unavailable')).toBeVisible();
  expect(await screen.findByRole('progressbar', { name: 'Connections' })).toBeVisible();
});

test('a paused project disables every tool but the Incident Panel', async () => {
  await renderApp({ href: `/project/${getProjectRef('trail-log')}` });

  await findHeading('Project paused');
  expect(screen.getAllByRole('button', { disabled: true }).map(({ props }) => props.accessibilityLabel)).toEqual([
    'Tables',
    'Storage',
    'Security Audit',
    'Health Report',
  ]);
});

describe('a restarting project', () => {
  async function openRestartingProject() {
    await renderApp();
    await platform.updateProject(STOREFRONT_REF, { status: 'RESTARTING' });
    await screen.findByRole('button', { name: 'storefront' });
    await pullToRefresh();
    await screen.findByText('Restarting');
    await pressButtons('storefront');
    await screen.findByText('191,270');
  }

  test('is sent no SQL', async () => {
    await openRestartingProject();

    expect(await countRequests(SQL_READS)).toBe(0);
  });

  test('shows its usage when it is healthy again', async () => {
    await openRestartingProject();

    await platform.updateProject(STOREFRONT_REF, { status: 'ACTIVE_HEALTHY' });

    expect(await screen.findByRole('progressbar', { name: 'Connections' })).toBeVisible();
  });
});

test('the Production label survives a restart', async () => {
  const app = await renderApp({ href: `/project/${STOREFRONT_REF}` });
  await pressButtons('Project options', 'Label as Production');

  await app.restartApp();

  expect(await screen.findByRole('button', { name: 'storefront' })).toHaveTextContent(/Production/);
});

test("a link to another account's project says that it was not found", async () => {
  await renderApp({ href: `/project/${getProjectRef('harbor-shop')}` });

  expect(await findHeading('Project not found')).toBeVisible();
});
