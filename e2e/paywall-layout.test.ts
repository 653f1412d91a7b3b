import { openApp } from './support/open-app';

test('Buy is visible without scrolling at 320 by 568 points', async () => {
  const app = await openApp({ tier: 'free' });
  await app.page.setViewportSize({ width: 320, height: 568 });
  await app.selectTab('Settings');
  await app.pressButton('Upgrade');
  await app.waitForText('$49.99');

  const bounds = (await app.getByRole('button', 'Buy Pro').boundingBox())!;

  expect(bounds.y + bounds.height).toBeLessThan(568);
});
