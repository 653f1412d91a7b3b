import { renderApp } from '@tests/support/render-app';
import { findHeading, pressButton } from '@tests/support/user-actions';

async function openFirstProjectOnFree() {
  const app = await renderApp({ tier: 'free' });
  await pressButton('storefront');
  await pressButton('Back');
  return app;
}

test('on Free, a second project opens the Paywall', async () => {
  await openFirstProjectOnFree();

  await pressButton('staging');

  expect(await findHeading('Open more projects')).toBeVisible();
});

test('on Free, any project can be chosen after a restart', async () => {
  const app = await openFirstProjectOnFree();

  await app.restartApp();
  await pressButton('staging');

  expect(await findHeading('staging')).toBeVisible();
});
