import { platform, STOREFRONT_REF } from '@tests/support/platform';
import type { AppOptions } from '@tests/support/app-options';
import {
  addNumberedObjects,
  addObjects,
  BUCKET_LISTS,
  DOWNLOADS,
  KEY_REQUESTS,
  OBJECT_DELETIONS,
  UPLOADS,
} from '@tests/support/storage';

import { openApp, type BrowserApp } from '../support/open-app';
import { captureFailureStates, captureScreen } from './capture-screen';

const storedRecords = { 'project-labels': { productionProjectRefs: [STOREFRONT_REF] } };

async function openStorage(rowNames: string[] = [], options: AppOptions = {}, projectName = 'storefront') {
  const app = await openApp({ storedRecords, ...options });
  for (const name of [projectName, 'Storage', ...rowNames]) {
    await app.pressButton(name);
  }
  return app;
}

async function uploadFile(app: BrowserApp, name: string, byteCount = 1000) {
  await app.pressButton('Upload or add a folder');
  const [chooser] = await Promise.all([app.page.waitForEvent('filechooser'), app.pressButton('Upload from Files')]);
  await chooser.setFiles({ name, mimeType: 'image/png', buffer: Buffer.alloc(byteCount) });
}

test('buckets', async () => {
  const app = await openStorage();
  await app.waitForText('invoices');
  await captureScreen(app, 'storage-buckets', { allSizes: true });

  await app.pressButton('Options for invoices');
  await captureScreen(app, 'storage-bucket-menu');

  await app.pressButton('Make public');
  await captureScreen(app, 'storage-bucket-make-public');

  await app.pressButton('Cancel');
  await app.pressButton('New bucket');
  await app.enterText('Bucket name', 'menüs');
  await app.pressButton('Create bucket');
  await captureScreen(app, 'storage-new-bucket');
});

test('buckets on Free', async () => {
  const app = await openStorage([], { tier: 'free' });
  await app.waitForText('invoices');
  await captureScreen(app, 'storage-buckets-free');
});

test('a project without buckets', async () => {
  const app = await openStorage([], {}, 'analytics');
  await app.waitForText('No buckets yet');
  await captureScreen(app, 'storage-buckets-empty');
});

test('a directory', async () => {
  const app = await openStorage(['product-images', '2027']);
  await app.waitForText('canvas-tote.png');
  await captureScreen(app, 'storage-directory', { allSizes: true });

  await app.pressButton('Select');
  await app.getByRole('checkbox', 'banners').click();
  await app.getByRole('checkbox', 'lookbook.pdf').click();
  await captureScreen(app, 'storage-selection', { allSizes: true });

  await app.pressButton('Delete 2');
  await app.waitForText('Delete 2 files?');
  await captureScreen(app, 'storage-deletion');

  await app.pressButton('Cancel');
  await app.pressButton('Done');
  await app.getByRole('searchbox', 'Search this folder').fill('linen');
  await app.waitForText('No matches');
  await captureScreen(app, 'storage-no-match');

  await app.pressButton('Clear search');
  await app.waitForText('canvas-tote.png');
  await app.setDeviceState({ isOnline: false });
  await captureScreen(app, 'storage-offline');

  await app.pressButton('Options for canvas-tote.png');
  await captureScreen(app, 'storage-object-menu-offline');
});

test('an empty bucket, and then a paused project', async () => {
  const app = await openStorage(['backups']);
  await app.waitForText('This bucket is empty');
  await captureScreen(app, 'storage-directory-empty');

  await app.pressButton('Add files');
  await captureScreen(app, 'storage-add-menu');

  await app.pressButton('New folder');
  await captureScreen(app, 'storage-new-directory');

  await app.pressButton('Back');
  await platform.updateProject(STOREFRONT_REF, { status: 'INACTIVE' });
  await app.enterText('Search this folder', 'a');
  await app.waitForText('Open project');
  await captureScreen(app, 'storage-paused');
});

test('long names', async () => {
  const directoryName = 'nightly-database-exports-for-the-european-region';
  await addObjects({ [`${directoryName}/${directoryName}/${directoryName}-2027-01-08.sql`]: 'select 1;' });
  const app = await openStorage(['backups', directoryName]);
  await app.getByRole('button', 'Go to backups').waitFor();
  await app.pressButton(directoryName);
  await app.waitForText(/\.sql$/);
  await captureScreen(app, 'storage-long-names');
});

test('uploads', async () => {
  const app = await openStorage(['product-images', '2027']);
  await app.waitForText('canvas-tote.png');
  await uploadFile(app, 'menü #2.png');
  await app.waitForText('Upload with this name');
  await captureScreen(app, 'storage-upload-name');

  await app.pressButton('Cancel');
  await uploadFile(app, 'canvas-tote.png');
  await app.waitForText('Replace');
  await captureScreen(app, 'storage-upload-replace');

  await app.pressButton('Cancel');
  await platform.addFault({ ...UPLOADS, effect: 'hangBeforeExecution' });
  await uploadFile(app, 'linen-apron.png', 6_000_000);
  await app.waitForText(/[KM]B of 5.7 MB$/);
  await captureScreen(app, 'storage-upload-progress', { allSizes: true });
});

test('a refused upload', async () => {
  const app = await openStorage(['avatars']);
  await uploadFile(app, 'priya.png', 2_000_000);
  await app.waitForText('File too large');
  await captureScreen(app, 'storage-upload-refused');
});

test('a partial deletion', async () => {
  await addNumberedObjects('logs/', 1003);
  await platform.addFault({ ...OBJECT_DELETIONS, bodyPattern: '01000', effect: 'serverError' });
  const app = await openStorage(['backups', 'Select', 'Select all', 'Delete 1', 'Delete 1,003 files']);
  await app.waitForText('3 files may remain');
  await captureScreen(app, 'storage-deletion-partial', { allSizes: true });

  await app.pressButton('Show files');
  await captureScreen(app, 'storage-deletion-remaining');
});

test('an image', async () => {
  const app = await openStorage(['product-images', '2027', 'canvas-tote.png']);
  await app.getByRole('button', 'Zoom in').waitFor();
  await captureScreen(app, 'storage-image', { allSizes: true });

  await app.pressButton('Zoom in');
  await captureScreen(app, 'storage-image-zoomed');

  await app.pressButton('File options');
  await captureScreen(app, 'storage-object-menu');

  await app.pressButton('Rename or move');
  await app.waitForText('banners');
  await captureScreen(app, 'storage-move', { allSizes: true });
});

test('a JSON object', async () => {
  const app = await openStorage(['invoices', 'export-settings.json']);
  await app.waitForText(/"currency"/);
  await captureScreen(app, 'storage-json');

  await app.pressButton('Share link');
  await captureScreen(app, 'storage-share-link');
});

test('a download', async () => {
  await platform.addFault({ ...DOWNLOADS, effect: 'hangBeforeExecution' });
  const app = await openStorage(['invoices', 'invoice-1041.pdf', 'Download']);
  await captureScreen(app, 'storage-download');
});

captureFailureStates('storage-buckets', BUCKET_LISTS, () => openStorage());
captureFailureStates('storage-directory', KEY_REQUESTS, () => openStorage(['invoices']));
