import { screen, within } from '@testing-library/react-native';

import { DEMO_TOKENS } from '@dev/demo-accounts';
import { renderApp } from '@tests/support/render-app';
import { enterText, pressButton } from '@tests/support/user-actions';

test('a valid token opens Projects with the status and region of each project', async () => {
  await renderApp({ tier: 'free', accounts: [] });

  await enterText('Profile name', 'Work');
  await enterText('Access token', DEMO_TOKENS.work);
  await pressButton('Connect');

  const storefront = within(await screen.findByRole('button', { name: 'storefront' }));
  expect(storefront.getByText('Healthy')).toBeVisible();
  expect(storefront.getByText('eu-west-1 · now')).toBeVisible();
  const analytics = within(screen.getByRole('button', { name: 'analytics' }));
  expect(analytics.getByText('Unhealthy')).toBeVisible();
  expect(analytics.getByText('us-east-1 · now')).toBeVisible();
});
