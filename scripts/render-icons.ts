import { chromium } from 'playwright-core';

import { serializeSvg } from '@/ui/drawing/serialize-svg';
import { layoutBrandMark } from '@/ui/drawing/shapes';

import { findChromium } from '../e2e/support/find-chromium';

const ICON_SIZE = 1024;
// Android masks an adaptive icon to its central two thirds.
const ADAPTIVE_ROWS = layoutBrandMark(ICON_SIZE / 6, ICON_SIZE / 6, (ICON_SIZE * 2) / 3).slice(1);
const MARK = layoutBrandMark(0, 0, ICON_SIZE);

const SHAPES_BY_NAME = {
  // iOS rounds the corners itself.
  icon: MARK.map((shape, index) => (index === 0 ? { ...shape, rx: 0 } : shape)),
  'adaptive-icon': ADAPTIVE_ROWS,
  'monochrome-icon': ADAPTIVE_ROWS.map((shape) => ({ ...shape, fill: '#FFFFFF' })),
  'splash-icon': MARK,
};

/** Renders the PNG files in assets/ from the mark. */
async function main(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
  for (const [name, shapes] of Object.entries(SHAPES_BY_NAME)) {
    const svg = serializeSvg(shapes, ICON_SIZE, ICON_SIZE);
    await page.setContent(`<style>body { margin: 0 } svg { display: block }</style>${svg}`);
    await page.screenshot({ path: `assets/${name}.png`, omitBackground: name !== 'icon' });
  }
  await browser.close();
}

void main();
