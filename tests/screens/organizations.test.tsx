import { screen } from '@testing-library/react-native';

import { renderApp } from '@tests/support/render-app';
import { findHeading, pressButton, selectTab } from '@tests/support/user-actions';

test('lists each organization with its plan', async () => {
  await renderApp({ href: '/orgs' });

  expect(await screen.findByRole('button', { name: 'Side projects' })).toHaveTextContent(/Free$/);
});

test('shows members with their role and two-factor status, and no email address', async () => {
  await renderApp({ href: '/orgs/northwind' });

  await screen.findByText('Member 9d42f0');
  expect(screen.getAllByText(/^(Read-Only|2FA off)$/)).toHaveLength(2);
  expect(screen.queryByText(/@/)).toBeNull();
});

test("opens an organization's project", async () => {
  await renderApp({ href: '/orgs/side-projects' });

  await findHeading('Members');
  await pressButton('recipe-box');

  expect(await findHeading('recipe-box')).toBeVisible();
});

test('members are available offline after a restart', async () => {
  const app = await renderApp({ href: '/orgs/northwind' });
  await screen.findByText('Maya Okafor');
  await app.setDeviceState({ isOnline: false });
  await app.restartApp();

  await selectTab('Orgs');
  await pressButton('Northwind');

  expect(await screen.findByText('Maya Okafor')).toBeVisible();
});
