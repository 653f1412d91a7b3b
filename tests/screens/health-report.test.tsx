import { screen, waitFor } from '@testing-library/react-native';

import { countRequests, platform, SANDBOX_REF, STOREFRONT_REF } from '@tests/support/platform';
import { renderApp } from '@tests/support/render-app';
import { pressButton, pressButtons } from '@tests/support/user-actions';

const LOGS = { pathPattern: '/logs$' };

async function openReportFromHome() {
  const app = await renderApp();
  await pressButton('storefront');
  await screen.findByText('191,270');
  await pressButton('Health Report');
  await screen.findByText('public.orders');
  return app;
}

test('shares one logs query with Project Home and never polls it', async () => {
  const app = await openReportFromHome();

  await app.advanceTime(120_000);

  expect(await countRequests(LOGS)).toBe(1);
});

test('Project Home shows the grade afterwards', async () => {
  await openReportFromHome();

  await pressButton('Back');

  expect(await screen.findByRole('button', { name: 'Health Report' })).toHaveTextContent('Health ReportA');
});

test('an error inside a 200 gives no grade, with the reason', async () => {
  await platform.addFault({ ...LOGS, effect: { status: 200, body: { error: 'Backend error! Retry your query.' } } });

  await renderApp({ href: `/project/${STOREFRONT_REF}/health` });

  await screen.findByText('No grade');
  expect(screen.getByText('Backend error! Retry your query.')).toBeVisible();
  expect(screen.queryByText('Share PDF')).toBeNull();
});

test('a project without log rows is idle', async () => {
  await renderApp({ href: `/project/${SANDBOX_REF}/health` });

  expect(await screen.findByRole('progressbar', { name: 'Traffic score', value: { now: 70 } })).toBeVisible();
});

test("markup in the project's name stays text in the PDF and in the file name", async () => {
  await platform.updateProject(STOREFRONT_REF, { name: '<b>"x"/y</b>' });
  const app = await renderApp();

  await pressButtons('<b>"x"/y</b>', 'Health Report', 'Share PDF');

  await waitFor(() => expect(app.device.getState().sharedFiles).toHaveLength(1));
  expect(app.device.getState().sharedFiles[0]).toMatchObject({
    fileName: expect.stringMatching(/^b-x-y-b-health-/),
    content: expect.not.stringContaining('<b>'),
  });
});
