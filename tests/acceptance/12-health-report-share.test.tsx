import { screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '@tests/support/render-app';
import { pressButton, pressButtons } from '@tests/support/user-actions';

// analytics has 19,898 errors in 518,280 requests and a nearly empty 8 GB disk: 0.4 × 23.2 + 0.4 × 99.9 + 0.2 × 100.
async function openReport() {
  const app = await renderApp({ tier: 'pro' });
  await pressButtons('analytics', 'Health Report');
  return app;
}

test('the grade matches the formula', async () => {
  await openReport();

  expect(await screen.findByRole('img', { name: 'Grade D' })).toBeVisible();
  expect(screen.getByText(/^69\.\d of 100$/)).toBeVisible();
});

test.each([
  ['Share image', /^analytics-health-\d{4}-\d\d-\d\d-\d{4}\.png$/],
  ['Share PDF', /^analytics-health-\d{4}-\d\d-\d\d-\d{4}\.pdf$/],
])('%s gives the share sheet a file', async (buttonName, fileNamePattern) => {
  const app = await openReport();

  await pressButton(buttonName);

  await waitFor(() =>
    expect(app.device.getState().sharedFiles).toMatchObject([{ fileName: expect.stringMatching(fileNamePattern) }]),
  );
});
