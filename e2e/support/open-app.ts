import { chromium, type Browser } from 'playwright-core';

import type { Tier } from '@/domain/tier';
import type { FakeDeviceState } from '@dev/services/fake-device';
import { encodeRecords, type AppOptions } from '@tests/support/app-options';
import { platform, platformUrl } from '@tests/support/platform';

import { findChromium } from './find-chromium';

export const PHONE_VIEWPORT = { width: 390, height: 844 };

const ACTION_TIMEOUT_MS = 20_000;

type Name = string | RegExp;

let browser: Browser;
let pageProblems: string[] = [];

beforeAll(async () => {
  browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-quic', '--font-render-hinting=none'],
  });
});

afterAll(() => browser.close());

// Importing this module resets the fake platform before each test, so faults can be added before `openApp`.
beforeEach(async () => {
  pageProblems = [];
  await platform.resetPlatform();
});

afterEach(async () => {
  await Promise.all(browser.contexts().map((context) => context.close()));
  expect(pageProblems).toEqual([]);
});

/** Opens the dev entry in Chromium at phone size. An uncaught error or a request to another host fails the test. */
export async function openApp({ tier = 'business', accounts = ['work'], device = {}, storedRecords }: AppOptions = {}) {
  const previewUrl = process.env.PREVIEW_URL!;
  const context = await browser.newContext({
    viewport: PHONE_VIEWPORT,
    deviceScaleFactor: 2,
    hasTouch: true,
    reducedMotion: 'reduce',
  });
  const page = await context.newPage();
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  page.on('pageerror', (error) => pageProblems.push(error.stack ?? error.message));
  page.on('request', (request) => {
    const { origin, protocol } = new URL(request.url());
    if (protocol.startsWith('http') && origin !== previewUrl && origin !== platformUrl) {
      pageProblems.push(`Request to unexpected origin ${origin}`);
    }
  });

  await page.addInitScript(
    (options) => {
      globalThis.browserTestSetup = {
        platformUrl: options.platformUrl,
        storedEntries: options.storedEntries,
        async prepareEnvironment(environment) {
          environment.setTier(options.tier);
          environment.device.setState(options.device);
          await environment.seedProfiles(options.accounts);
        },
      };
    },
    { platformUrl, tier, accounts, device, storedEntries: encodeRecords(storedRecords) },
  );
  await page.goto(previewUrl);
  await page.waitForFunction(() => globalThis.devEnvironment !== undefined);

  const getByRole = (role: Parameters<typeof page.getByRole>[0], name: Name) =>
    page.getByRole(role, { name, exact: true });
  // Covered screens stay in the DOM.
  const exposedElements = page.locator(':not([aria-hidden="true"] *):visible');

  return {
    page,
    getByRole,
    pressButton: (name: Name) => getByRole('button', name).click(),
    async pressButtons(...names: Name[]) {
      for (const name of names) {
        await getByRole('button', name).click();
      }
    },
    selectTab: (name: Name) => getByRole('tab', name).click(),
    enterText: (label: Name, text: string) => page.getByLabel(label, { exact: true }).and(exposedElements).fill(text),
    waitForText: (text: Name) => page.getByText(text, { exact: true }).and(exposedElements).first().waitFor(),
    setDeviceState: (state: Partial<FakeDeviceState>) =>
      page.evaluate((update) => globalThis.devEnvironment.device.setState(update), state),
    setTier: (newTier: Tier) => page.evaluate((value) => globalThis.devEnvironment.setTier(value), newTier),
    advanceTime: (durationMs: number) =>
      page.evaluate((value) => globalThis.devEnvironment.clock.advanceTime(value), durationMs),
    simulateBackground: (durationMs: number) =>
      page.evaluate((value) => globalThis.devEnvironment.simulateBackground(value), durationMs),
    restartApp: () => page.evaluate(() => globalThis.devEnvironment.restartApp()),
  };
}

export type BrowserApp = Awaited<ReturnType<typeof openApp>>;
