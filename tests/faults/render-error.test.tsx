import { screen } from '@testing-library/react-native';

import { renderApp } from '@tests/support/render-app';
import { findHeading, pressButton } from '@tests/support/user-actions';

afterEach(() => jest.restoreAllMocks());

test('the app recovers from an error during rendering', async () => {
  // React logs the error that its boundary catches.
  jest.spyOn(console, 'error').mockImplementation();
  const app = await renderApp();
  await screen.findByText('Northwind · Pro');
  // Formatting an invalid time throws in the next render.
  app.clock.setTime(NaN);
  await app.setDeviceState({ isOnline: false });
  await findHeading('Something went wrong');
  app.clock.setTime(Date.now());

  await pressButton('Try again');

  expect(await screen.findByText('storefront')).toBeVisible();
});
