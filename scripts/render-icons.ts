import { chromium } from 'playwright-core';

import { BRAND_MARK_SVG, buildMarkRows } from '@/ui/brand-mark-svg';
import { BRAND_COLORS } from '@/ui/tokens';

import { findChromium } from '../e2e/support/find-chromium';

const ICON_SIZE = 1024;
// Android masks an adaptive icon to its central two thirds.
const ADAPTIVE_VIEW_BOX = '-18 -18 100 100';

const SVGS_BY_NAME = {
  icon: `<svg viewBox="0 0 64 64"><rect width="64" height="64" fill="${BRAND_COLORS.background}" />${buildMarkRows()}</svg>`,
  'adaptive-icon': `<svg viewBox="${ADAPTIVE_VIEW_BOX}">${buildMarkRows()}</svg>`,
  'monochrome-icon': `<svg viewBox="${ADAPTIVE_VIEW_BOX}">${buildMarkRows('#FFFFFF', '#FFFFFF')}</svg>`,
  'splash-icon': BRAND_MARK_SVG,
};

/** Renders the PNG files in assets/ from the mark. */
async function main(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
  for (const [name, svg] of Object.entries(SVGS_BY_NAME)) {
    await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${svg}`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== 'icon' });
  }
  await browser.close();
}

void main();
