import { fireEvent, screen } from '@testing-library/react-native';

import { platform, STOREFRONT_REF } from '@tests/support/platform';
import { renderApp } from '@tests/support/render-app';
import {
  addNumberedObjects,
  addObjects,
  EMPTY_BUCKET_ID,
  getDirectoryHref,
  getObjectHref,
  OBJECT_DELETIONS,
  readObjects,
  STORAGE_URL,
} from '@tests/support/storage';
import {
  enterText,
  findHeading,
  pressButton,
  pressControl,
  pullToRefresh,
  waitForRemoval,
} from '@tests/support/user-actions';

async function openBucket(textsByKey: Record<string, string> = {}) {
  await addObjects(textsByKey);
  return renderApp({ href: getDirectoryHref(EMPTY_BUCKET_ID) });
}

test('a row shows the size and the updated date', async () => {
  await openBucket({ 'a.txt': 'x'.repeat(2048) });

  expect(await screen.findByText(/^2 KB · \d+ \w{3}$/)).toBeVisible();
});

test('a directory with only a placeholder is empty', async () => {
  await openBucket({ 'a/.emptyFolderPlaceholder': '' });

  await pressButton('a');

  expect(await findHeading('This folder is empty')).toBeVisible();
});

test('the breadcrumb returns to an ancestor', async () => {
  await renderApp({ href: getDirectoryHref('product-images') });
  await pressButton('2027');
  await pressButton('banners');
  await screen.findByText('winter-sale.png');

  await pressButton('Go to product-images');

  expect(await screen.findByText('hero.png')).toBeVisible();
});

test('the breadcrumb opens the ancestor of a linked directory', async () => {
  await renderApp({ href: getDirectoryHref('product-images', '2027/banners/') });

  await pressButton('Go to 2027');

  expect(await screen.findByText('thumbnails')).toBeVisible();
});

test('reaching the end of the list loads the next page', async () => {
  await addNumberedObjects('', 150);
  await openBucket();

  await fireEvent(await screen.findByText('00000.txt'), 'endReached');
  await waitForRemoval('Load more');

  await pressButton('Select');
  await pressButton('Select all');
  expect(await screen.findByText('Delete 150')).toBeVisible();
});

test('search finds an object beyond the loaded page', async () => {
  await addNumberedObjects('', 150);
  await openBucket({ 'Zebra.txt': '' });

  await enterText('Search this folder', 'zeb ');

  expect(await screen.findByText('Zebra.txt')).toBeVisible();
});

test('a search without matches says so', async () => {
  await openBucket({ 'a.txt': '' });

  await enterText('Search this folder', 'b');

  expect(await findHeading('No matches')).toBeVisible();
});

test('a project that was paused elsewhere shows as paused after a refresh', async () => {
  await openBucket({ 'a.txt': '' });
  await screen.findByText('a.txt');
  await platform.updateProject(STOREFRONT_REF, { status: 'INACTIVE' });

  await pullToRefresh();

  expect(await findHeading('Project paused')).toBeVisible();
});

test('a token that may not reveal keys is told the permission', async () => {
  await renderApp({ accounts: ['scoped'], href: getDirectoryHref('invoices') });

  expect(await screen.findByText(/api_gateway_keys_secret_read/)).toBeVisible();
});

test('the Storage key is not persisted', async () => {
  const app = await openBucket({ 'a.txt': '' });

  await screen.findByText('a.txt');

  expect(JSON.stringify([...app.keyValueStore.entries, app.device.getState().tokensByRef])).not.toContain('sb_secret');
});

test('a key with URL syntax previews its own text', async () => {
  await openBucket({ 'faq/why': 'other', 'faq/why? a+b.png': 'chosen one' });
  await pressButton('faq');

  await pressButton('why? a+b.png');

  expect(await screen.findByText('chosen one')).toBeVisible();
});

test('a key with a percent sign does not open the object that it would decode to', async () => {
  await openBucket({ 'A.txt': 'other', '%41.txt': 'chosen one' });

  await pressButton('%41.txt');

  expect(await screen.findByRole('heading', { name: '%41.txt' })).toBeVisible();
});

test('a large text object is not previewed', async () => {
  await openBucket({ 'a.txt': 'x'.repeat(256 * 1024 + 1) });

  await pressButton('a.txt');

  expect(await screen.findByText(/^Previews go up to 256 KB/)).toBeVisible();
});

test('a private image is not cached', async () => {
  await renderApp({ href: getObjectHref('avatars', 'maya.png') });

  expect(await screen.findByLabelText('Preview of maya.png')).toHaveProp('cachePolicy', 'none');
});

test('a loaded image zooms', async () => {
  await renderApp({ href: getObjectHref('avatars', 'maya.png') });
  await fireEvent(await screen.findByLabelText('Preview of maya.png'), 'load', { nativeEvent: {} });

  await pressButton('Zoom in');

  expect(await screen.findByRole('button', { name: 'Zoom out' })).toBeVisible();
});

test('an image that fails to load says so', async () => {
  await renderApp({ href: getObjectHref('avatars', 'maya.png') });

  await fireEvent(await screen.findByLabelText('Preview of maya.png'), 'error', { nativeEvent: {} });

  expect(await screen.findByText('The image could not be loaded or read.')).toBeVisible();
});

test('a missing object is reported as not found', async () => {
  await renderApp({ href: getObjectHref('avatars', 'missing.png') });

  expect(await findHeading('File not found')).toBeVisible();
});

test('copies the public URL', async () => {
  const app = await renderApp({ href: getDirectoryHref('product-images') });
  await pressButton('Options for hero.png');

  await pressButton('Copy public URL');

  await screen.findByText('Copied');
  expect(app.device.getState().clipboardText).toBe(`${STORAGE_URL}/object/public/product-images/hero.png`);
});

test('shares a link with the chosen lifetime', async () => {
  const app = await renderApp({ href: getObjectHref('invoices', 'invoice-1041.pdf') });
  await pressButton('Share link');

  await pressButton('1 day');

  await waitForRemoval('1 day');
  expect(await platform.listRequests({ pathPattern: '/sign/' })).toMatchObject([{ body: { expiresIn: 86_400 } }]);
  expect(app.device.getState().sharedTexts).toEqual([expect.stringContaining('/invoices/invoice-1041.pdf?token=')]);
});

test('moving an object from its screen returns to the list', async () => {
  await openBucket({ 'a.txt': 'first', 'old/b.txt': 'second' });
  await pressButton('a.txt');
  await pressButton('File options');
  await pressButton('Rename or move');

  await pressButton('old');
  await pressButton('Move file here');

  await screen.findByLabelText('Search this folder');
  expect(await readObjects()).toEqual({ 'old/a.txt': 'first', 'old/b.txt': 'second' });
});

test('deleting an object from its screen returns to the list without it', async () => {
  await openBucket({ why: 'other', 'why? a+b.png': 'chosen one' });
  await pressButton('why? a+b.png');
  await pressButton('File options');
  await pressButton('Delete file');

  await pressButton('Delete 1 file');

  await screen.findByText('why');
  await waitForRemoval('why? a+b.png');
  expect(await readObjects()).toEqual({ why: 'other' });
});

test('deleting a directory counts its files and leaves a similar name alone', async () => {
  await openBucket({ 'a/1': '', 'a/b/2': '', 'a/c/.emptyFolderPlaceholder': '', 'ab/3': '' });
  await fireEvent(await screen.findByRole('button', { name: 'a' }), 'longPress');
  await pressButton('Delete folder');

  await pressButton('Delete 2 files');

  await screen.findByText('Deleted 2 files');
  expect(await readObjects()).toEqual({ 'ab/3': '' });
});

test('deletes only the selected entries', async () => {
  await openBucket({ 'a/1': '', 'a/2': '', 'b.txt': '', 'c.txt': '' });
  await pressButton('Select');
  await pressControl('checkbox', 'a');
  await pressControl('checkbox', 'b.txt');
  await pressButton('Delete 2');

  await pressButton('Delete 3 files');

  await screen.findByText('Deleted 3 files');
  expect(await readObjects()).toEqual({ 'c.txt': '' });
});

test('a partial deletion lists the files that remain', async () => {
  await addNumberedObjects('a/', 1002);
  await platform.addFault({ ...OBJECT_DELETIONS, bodyPattern: '01000', effect: 'rateLimited' });
  await openBucket();
  await fireEvent(await screen.findByRole('button', { name: 'a' }), 'longPress');
  await pressButton('Delete folder');
  await pressButton('Delete 1,002 files');

  await pressButton('Show files');

  await findHeading('2 files not deleted');
  expect(screen.getByText('a/01000.txt a/01001.txt')).toBeOnTheScreen();
});
