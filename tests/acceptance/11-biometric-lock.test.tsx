import { screen } from '@testing-library/react-native';

import { renderApp } from '@tests/support/render-app';
import { findHeading, pressButton } from '@tests/support/user-actions';

async function returnAfterTwoMinutes() {
  const app = await renderApp();
  await pressButton('storefront');
  await app.setDeviceState({ authenticationResult: 'wait', authenticationPromptCount: 0 });
  await app.simulateBackground(120_000);
  return app;
}

test('after 2 minutes in the background, the prompt appears before any data', async () => {
  const app = await returnAfterTwoMinutes();

  expect(app.device.getState().authenticationPromptCount).toBe(1);
  expect(screen.queryByText('storefront')).toBeNull();
});

test('a successful prompt opens Projects', async () => {
  const app = await returnAfterTwoMinutes();

  await app.setDeviceState({ authenticationResult: 'success' });

  expect(await findHeading('Projects')).toBeVisible();
});
