import { screen } from '@testing-library/react-native';

import { DEMO_TOKENS } from '@dev/demo-accounts';
import { countRequests } from '@tests/support/platform';
import { renderApp } from '@tests/support/render-app';
import { enterText, findHeading, pressButton, pressButtons } from '@tests/support/user-actions';

async function pasteToken(clipboardText: string) {
  const app = await renderApp({ tier: 'free', accounts: [], device: { clipboardText } });
  await enterText('Profile name', 'Work');
  await pressButton('Paste');
  return app;
}

test('the token is masked', async () => {
  await renderApp({ accounts: [] });

  expect(screen.getByLabelText('Access token')).toHaveProp('secureTextEntry', true);
});

test('a pasted token may have a Bearer prefix and a line break', async () => {
  const app = await pasteToken(`Bearer ${DEMO_TOKENS.work}\r\n`);

  await pressButton('Connect');

  await findHeading('Projects');
  expect(Object.values(app.device.getState().tokensByRef)).toEqual([DEMO_TOKENS.work]);
});

test('a scoped token opens the projects that it covers', async () => {
  await pasteToken(DEMO_TOKENS.scoped);

  await pressButton('Connect');

  expect(await screen.findByText('3 healthy · 1 needs attention')).toBeVisible();
});

test('a missing name is shown at its field and sends nothing', async () => {
  await renderApp({ accounts: [], device: { clipboardText: DEMO_TOKENS.work } });

  await pressButtons('Paste', 'Connect');

  expect(screen.getByText('Enter a name for this profile.')).toBeVisible();
  expect(await countRequests()).toBe(0);
});

test('a profile that cannot be stored leaves no token behind', async () => {
  const app = await pasteToken(DEMO_TOKENS.work);
  app.keyValueStore.isFull = true;

  await pressButton('Connect');

  await screen.findByText(/Free some space and try again/);
  expect(app.device.getState().tokensByRef).toEqual({});
});

test('a reinstall purges the tokens that the keychain kept', async () => {
  const app = await renderApp({ accounts: [], device: { tokensByRef: { 'token.old': DEMO_TOKENS.work } } });

  expect(app.device.getState().tokensByRef).toEqual({});
});
