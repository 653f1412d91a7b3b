import { screen } from '@testing-library/react-native';

import { countRequests, platform, waitForRequests } from '@tests/support/platform';
import { openLink, renderApp } from '@tests/support/render-app';
import {
  addObjects,
  BUCKETS_HREF,
  DOWNLOADS,
  EMPTY_BUCKET_ID,
  getDirectoryHref,
  getObjectHref,
  readObjects,
  UPLOADS,
} from '@tests/support/storage';
import { findHeading, pressButton, waitForRemoval } from '@tests/support/user-actions';

function createPickerSelection(names: string[]) {
  return names.map((name) => ({ name, mimeType: 'text/plain', content: 'new' }));
}

async function uploadFiles(names: string[], bucketId = EMPTY_BUCKET_ID) {
  const app = await renderApp({
    href: getDirectoryHref(bucketId),
    device: { pickerSelection: createPickerSelection(names) },
  });
  await pressButton('Upload or add a folder');
  await pressButton('Upload from Photos');
  return app;
}

test('an uploaded file appears in the list', async () => {
  await uploadFiles(['a.txt', 'b.txt']);

  expect(await screen.findByRole('button', { name: 'b.txt' })).toBeVisible();
});

test('a refused name is explained, and uploads under the offered name', async () => {
  await uploadFiles(['menü #2.png']);
  await screen.findByText('“menü #2.png” needs another name. Supabase does not allow “ü”, “#” in names.');

  await pressButton('Upload with this name');

  await screen.findByText('Uploaded menu 2.png');
  expect(await readObjects()).toEqual({ 'menu 2.png': 'new' });
});

test('declining a replacement keeps the object and continues with the next file', async () => {
  await addObjects({ 'a.txt': 'old' });
  await uploadFiles(['a.txt', 'b.txt']);
  await findHeading('Replace the existing file?');

  await pressButton('Cancel');

  await screen.findByText('Uploaded b.txt');
  expect(await readObjects()).toEqual({ 'a.txt': 'old', 'b.txt': 'new' });
});

test('a confirmed replacement updates the preview', async () => {
  await addObjects({ 'a.txt': 'old' });
  await renderApp({
    href: getObjectHref(EMPTY_BUCKET_ID, 'a.txt'),
    device: { pickerSelection: createPickerSelection(['b.txt']) },
  });
  await pressButton('File options');
  await pressButton('Replace');
  await pressButton('Upload from Files');
  await findHeading('Replace the existing file?');

  await pressButton('Replace');

  expect(await screen.findByText('new')).toBeVisible();
});

test('a refused upload shows its real cause', async () => {
  await uploadFiles(['a.txt'], 'avatars');

  expect(await screen.findByText('File type not allowed')).toBeVisible();
});

test('Cancel stops the running upload and the waiting ones', async () => {
  await platform.addFault({ ...UPLOADS, effect: 'hangBeforeExecution' });
  await uploadFiles(['a.txt', 'b.txt']);
  await screen.findByRole('progressbar', { name: 'Uploading a.txt' });
  await waitForRequests(UPLOADS);

  await pressButton('Cancel all uploads');

  await waitForRemoval(/^Uploading/);
  expect(await countRequests(UPLOADS)).toBe(1);
});

test('an upload that fails after the app locked is reported in Storage', async () => {
  await platform.addFault({ ...UPLOADS, effect: 'hangBeforeExecution' });
  const app = await uploadFiles(['a.txt'], 'avatars');
  await waitForRequests(UPLOADS);
  await app.simulateBackground(61_000);
  await findHeading('Projects');

  await platform.clearFaults();
  await openLink(BUCKETS_HREF);

  expect(await screen.findByText('Upload of a.txt stopped')).toBeVisible();
});

test('a download saves the chosen object under a safe name', async () => {
  await addObjects({ 'faq/why': 'other', 'faq/why? a+b.png': 'chosen one' });
  const app = await renderApp({ href: getObjectHref(EMPTY_BUCKET_ID, 'faq/why? a+b.png') });

  await pressButton('Download');

  await screen.findByText('Saved why? a+b.png');
  const { savedFiles } = app.device.getState();
  expect(savedFiles.map(({ fileName, bytes }) => [fileName, Buffer.from(bytes).toString()])).toEqual([
    ['why- a+b.png', 'chosen one'],
  ]);
});

test('a download that ends in the background is saved when the app returns', async () => {
  await platform.addFault({ ...DOWNLOADS, effect: 'hangBeforeExecution' });
  const app = await renderApp({ href: getObjectHref('invoices', 'invoice-1041.pdf') });
  await pressButton('Download');
  await waitForRequests(DOWNLOADS);
  await app.setDeviceState({ lifecycleState: 'background' });
  await platform.clearFaults();
  await screen.findByText('587 B of 587 B', { includeHiddenElements: true });
  expect(app.device.getState().savedFiles).toEqual([]);

  await app.setDeviceState({ lifecycleState: 'active' });

  expect(await screen.findByText('Saved invoice-1041.pdf')).toBeOnTheScreen();
});

test('a double tap starts one download, which Cancel stops', async () => {
  await platform.addFault({ ...DOWNLOADS, effect: 'hangBeforeExecution' });
  const app = await renderApp({ href: getObjectHref('invoices', 'invoice-1041.pdf') });
  await pressButton('Download');
  await pressButton('Download');
  await waitForRequests(DOWNLOADS);

  await pressButton('Cancel download');

  await waitForRemoval(/^Downloading/);
  await platform.clearFaults();
  expect([await countRequests(DOWNLOADS), app.device.getState().savedFiles]).toEqual([1, []]);
});
