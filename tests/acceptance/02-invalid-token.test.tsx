import { screen } from '@testing-library/react-native';

import { renderApp } from '@tests/support/render-app';
import { enterText, findHeading, pressButton } from '@tests/support/user-actions';

async function submitInvalidToken() {
  const app = await renderApp({ tier: 'free', accounts: [] });
  await enterText('Profile name', 'Work');
  await enterText('Access token', 'sbp_invalid');
  await pressButton('Connect');
  return app;
}

test('an invalid token shows "Token rejected"', async () => {
  await submitInvalidToken();

  expect(await screen.findByText('Token rejected')).toBeVisible();
});

test('an invalid token saves no profile', async () => {
  const app = await submitInvalidToken();
  await screen.findByText('Token rejected');

  await app.restartApp();

  expect(await findHeading(/Your databases/)).toBeVisible();
  expect(app.device.getState().tokensByRef).toEqual({});
});
