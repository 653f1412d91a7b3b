import type { Locator } from 'playwright-core';

const SWIPE_DISTANCE = 140;

export async function swipeLeft(row: Locator) {
  const { mouse } = row.page();
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  await mouse.down();
  await mouse.move(x + width / 2 - SWIPE_DISTANCE, y + height / 2, { steps: 8 });
  await mouse.up();
}
