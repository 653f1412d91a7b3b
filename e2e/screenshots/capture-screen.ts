import path from 'node:path';

import type { Page } from 'playwright-core';

import type { RequestFilter } from '@dev/platform/control-protocol';
import { platform } from '@tests/support/platform';

import { PHONE_VIEWPORT, type BrowserApp } from '../support/open-app';

export const OUTPUT_DIRECTORY = path.join(__dirname, '..', '..', 'screenshots');
const OTHER_VIEWPORTS = { small: { width: 320, height: 568 }, tablet: { width: 820, height: 1180 } };
const QUIET_PERIOD_MS = 150;
const MAX_RENDER_WAIT_MS = 1_500;
const MIN_TOUCH_TARGET_SIZE = 44;

const FAILURE_STATES = [
  {
    state: 'error',
    effect: { status: 400, body: { message: 'Resource has been removed' } },
    text: 'Resource has been removed',
  },
  { state: 'token-rejected', effect: 'unauthorized', text: 'Token rejected' },
  { state: 'no-permission', effect: 'forbidden', text: 'Token lacks permission' },
  { state: 'rate-limited', effect: 'rateLimited', text: /^Rate limited, retry in \d+ s$/ },
] as const;

/**
 * Saves `<name>-light.png` and `<name>-dark.png`, where `name` is `<screen>-<state>`, and checks the screen's controls.
 * `allSizes` adds a small phone and a tablet.
 */
export async function captureScreen({ page }: BrowserApp, name: string, { allSizes = false } = {}) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(page, `${name}-${colorScheme}`);
  }
  if (allSizes) {
    for (const [sizeName, viewport] of Object.entries(OTHER_VIEWPORTS)) {
      await page.setViewportSize(viewport);
      await saveScreenshot(page, `${name}-${sizeName}-light`);
    }
    await page.setViewportSize(PHONE_VIEWPORT);
    await waitForStableDom(page);
  }
  expect({ name, inaccessibleControls: await findInaccessibleControls(page) }).toEqual({
    name,
    inaccessibleControls: [],
  });
}

/** Declares the loading state and the HTTP failure states of a screen whose requests match `filter`. */
export function captureFailureStates(screenName: string, filter: RequestFilter, openScreen: () => Promise<BrowserApp>) {
  test(`${screenName} loading`, async () => {
    await platform.addFault({ ...filter, effect: 'hangBeforeExecution' });
    const app = await openScreen();
    await app.page.getByRole('progressbar').first().waitFor();
    await captureScreen(app, `${screenName}-loading`);
  });

  test.each(FAILURE_STATES)(`${screenName} $state`, async ({ state, effect, text }) => {
    await platform.addFault({ ...filter, effect });
    const app = await openScreen();
    await app.waitForText(text);
    await captureScreen(app, `${screenName}-${state}`);
  });
}

async function saveScreenshot(page: Page, fileName: string) {
  await waitForStableDom(page);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${fileName}.png`) });
}

function waitForStableDom(page: Page) {
  return page.evaluate(
    ([quietPeriodMs, maxWaitMs]) =>
      new Promise<void>((resolve) => {
        const observer = new MutationObserver(() => {
          clearTimeout(quietTimer);
          quietTimer = setTimeout(stopWaiting, quietPeriodMs);
        });
        const stopWaiting = () => resolve(observer.disconnect());
        let quietTimer = setTimeout(stopWaiting, quietPeriodMs);
        setTimeout(stopWaiting, maxWaitMs);
        observer.observe(document.body, { subtree: true, childList: true, attributes: true });
      }),
    [QUIET_PERIOD_MS, MAX_RENDER_WAIT_MS],
  );
}

/** Returns the controls that lack a role or a label, and the buttons and tabs that are too small for a thumb. */
function findInaccessibleControls(page: Page) {
  return page.locator(':is(button, input, textarea, [tabindex="0"]):not([aria-hidden="true"] *):visible').evaluateAll(
    (controls, minSize) =>
      controls
        .filter((control) => {
          const { width, height } = control.getBoundingClientRect();
          const isTooSmall =
            control.matches('[role="button"], [role="tab"]') && Math.min(width, height) < minSize * 0.96;
          return isTooSmall || !control.matches('input, textarea, [role]') || !control.getAttribute('aria-label');
        })
        .map((control) => control.getAttribute('aria-label') ?? control.outerHTML.slice(0, 200)),
    MIN_TOUCH_TARGET_SIZE,
  );
}
