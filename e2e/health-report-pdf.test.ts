import { platform, STOREFRONT_REF } from '@tests/support/platform';

import { openApp } from './support/open-app';

const PROJECT_NAME = '<b>"x"/y</b>';

/** Shares the PDF in the app, and opens the HTML that it prints in a page of its own. */
async function openPrintedHtml() {
  await platform.updateProject(STOREFRONT_REF, { name: PROJECT_NAME });
  const app = await openApp();
  await app.pressButton(PROJECT_NAME);
  await app.pressButton('Health Report');
  await app.waitForText('Largest tables');
  await app.pressButton('Share PDF');

  const page = await app.page.context().newPage();
  await page.setContent((await app.page.locator('iframe').getAttribute('srcdoc'))!);
  return page;
}

test.each(['Letter', 'A4'])('the report prints on one %s page', async (format) => {
  const pdf = await (await openPrintedHtml()).pdf({ format, path: `screenshots/health-report-${format}.pdf` });

  expect(pdf.toString('latin1').match(/\/Type \/Page\b/g)).toHaveLength(1);
});

test("markup in the project's name is printed as text", async () => {
  const page = await openPrintedHtml();

  expect(await page.locator('svg text').first().textContent()).toBe(PROJECT_NAME);
});
