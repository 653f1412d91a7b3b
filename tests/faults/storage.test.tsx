import { screen } from '@testing-library/react-native';

import { renderApp } from '@tests/support/render-app';
import { platform, STOREFRONT_REF } from '@tests/support/platform';
import {
  BUCKET_LISTS,
  BUCKETS_HREF,
  DOWNLOADS,
  getDirectoryHref,
  KEY_REQUESTS,
  OBJECT_DELETIONS,
  OBJECT_LISTS,
  UPLOADS,
} from '@tests/support/storage';
import { enterText, pressButton, pressButtons, pressControl, waitForRemoval } from '@tests/support/user-actions';

import { describeReadFaults, describeWriteFaults } from './describe-faults';

const SIGNING_REQUESTS = { method: 'POST', pathPattern: '/object/sign/' };

// The Storage host never receives the token, so its 401 and 403 are about the project's key.
const messages = { unauthorized: /Storage refused the project’s key/, forbidden: /Storage refused the project’s key/ };

async function openBuckets(...buttonNames: string[]) {
  const app = await renderApp({ href: BUCKETS_HREF });
  await pressButtons(...buttonNames);
  return app;
}

async function openInvoices(...buttonNames: string[]) {
  const pickerSelection = [{ name: 'a.txt', mimeType: 'text/plain', content: 'new' }];
  const app = await renderApp({ href: getDirectoryHref('invoices'), device: { pickerSelection } });
  await screen.findByText('readme.txt');
  await pressButtons(...buttonNames);
  return app;
}

/** Returns the steps of a form whose field `label` gets the name "exports". */
function createFormSteps(openForm: () => ReturnType<typeof renderApp>, label: string, buttonName: string) {
  return {
    messages,
    buttonName,
    async prepareScreen() {
      const app = await openForm();
      await enterText(label, 'exports');
      return app;
    },
    sendRequest: () => pressButton(buttonName),
    expectInput: () => expect(screen.getByLabelText(label)).toHaveDisplayValue('exports'),
    expectSuccess: () => screen.findByRole('button', { name: 'exports' }),
  };
}

/** Returns the steps of a write that `buttonName` sends from the sheet to which `menuPath` leads. */
function createSheetSteps(openScreen: typeof openBuckets, menuPath: string[], buttonName: string) {
  return {
    messages,
    buttonName,
    prepareScreen: () => openScreen(...menuPath),
    sendRequest: () => pressButton(buttonName),
    resendRequest: () => pressButtons(...menuPath, buttonName),
  };
}

describeReadFaults([
  {
    name: 'listing buckets',
    filter: BUCKET_LISTS,
    prepareScreen: () => renderApp({ href: `/project/${STOREFRONT_REF}` }),
    sendRequest: () => pressButton('Storage'),
    expectSuccess: () => screen.findByText('invoices'),
  },
  {
    name: 'fetching the Storage key',
    filter: KEY_REQUESTS,
    prepareScreen: openBuckets,
    sendRequest: () => pressButton('invoices'),
    expectSuccess: () => screen.findByText('readme.txt'),
  },
  {
    name: 'listing objects',
    filter: OBJECT_LISTS,
    messages,
    prepareScreen: openBuckets,
    sendRequest: () => pressButton('invoices'),
    expectSuccess: () => screen.findByText('readme.txt'),
  },
  {
    name: 'reading metadata',
    filter: { pathPattern: '/object/info/' },
    messages,
    prepareScreen: openInvoices,
    sendRequest: () => pressButton('invoice-1041.pdf'),
    expectSuccess: () => screen.findByText('application/pdf'),
  },
  {
    name: 'signing an image preview',
    filter: SIGNING_REQUESTS,
    messages,
    prepareScreen: () => openBuckets('avatars'),
    sendRequest: () => pressButton('maya.png'),
    expectSuccess: () => screen.findByLabelText('Preview of maya.png'),
  },
  {
    name: 'signing a shared link',
    filter: SIGNING_REQUESTS,
    messages,
    prepareScreen: () => openInvoices('Options for readme.txt', 'Share an expiring link'),
    sendRequest: () => pressButton('1 hour'),
    resendRequest: () => pressButton('1 hour'),
    expectSuccess: () => waitForRemoval('1 hour'),
  },
  {
    name: 'signing a download',
    filter: SIGNING_REQUESTS,
    messages,
    prepareScreen: () => openInvoices('Options for readme.txt'),
    sendRequest: () => pressButton('Download'),
    resendRequest: () => pressButton('Retry'),
    expectSuccess: () => screen.findByText('Saved readme.txt'),
  },
  {
    name: 'counting the objects of a directory',
    filter: { ...OBJECT_LISTS, bodyPattern: '2026/' },
    messages,
    async prepareScreen() {
      const app = await openBuckets('product-images', 'Select');
      await pressControl('checkbox', '2026');
      return app;
    },
    sendRequest: () => pressButton('Delete 1'),
    expectSuccess: () => screen.findByText('Delete 1 file?'),
  },
]);

describeWriteFaults([
  {
    name: 'creating a bucket',
    filter: { pathPattern: '/bucket$' },
    ...createFormSteps(() => openBuckets('New bucket'), 'Bucket name', 'Create bucket'),
  },
  {
    name: 'making a bucket public',
    filter: { pathPattern: '/bucket/' },
    ...createSheetSteps(openBuckets, ['Options for backups', 'Make public'], 'Make public'),
    expectSuccess: () => screen.findByText('Bucket is now public'),
  },
  {
    name: 'deleting a bucket',
    filter: { pathPattern: '/bucket/' },
    ...createSheetSteps(openBuckets, ['Options for backups', 'Delete bucket'], 'Delete bucket'),
    expectSuccess: () => screen.findByText('Bucket deleted').then(() => waitForRemoval('backups')),
  },
  {
    name: 'creating a directory',
    filter: { pathPattern: 'emptyFolderPlaceholder$' },
    ...createFormSteps(() => openInvoices('Upload or add a folder', 'New folder'), 'Folder name', 'Create folder'),
  },
  {
    name: 'renaming an object',
    filter: { pathPattern: '/object/move$' },
    ...createFormSteps(() => openInvoices('Options for readme.txt', 'Rename or move'), 'File name', 'Rename file'),
  },
  {
    name: 'uploading a file',
    filter: UPLOADS,
    ...createSheetSteps(openInvoices, ['Upload or add a folder'], 'Upload from Files'),
    resendRequest: () => pressButton('Retry'),
    expectSuccess: () => screen.findByText('Uploaded a.txt'),
  },
  {
    name: 'deleting an object',
    filter: OBJECT_DELETIONS,
    ...createSheetSteps(openInvoices, ['Options for readme.txt', 'Delete file'], 'Delete 1 file'),
    resendRequest: () => pressButtons('Dismiss', 'Options for readme.txt', 'Delete file', 'Delete 1 file'),
    expectSuccess: () => screen.findByText('Deleted 1 file'),
  },
]);

// The content of an object has no schema, so the shared runner's malformed body is a success for these two requests.
test('a failed text preview loads on Retry', async () => {
  await platform.addFault({ pathPattern: '/object/authenticated/', effect: 'unauthorized', requestCount: 1 });
  await openInvoices('readme.txt');
  await screen.findByText(messages.unauthorized);

  await pressButton('Retry');

  expect(await screen.findByText(/^Invoices are exported/)).toBeVisible();
});

test('an interrupted download is saved once after Retry', async () => {
  await platform.addFault({ ...DOWNLOADS, effect: 'dropAfterExecution', requestCount: 1 });
  const app = await openInvoices('Options for readme.txt', 'Download');
  await screen.findByText('Connection lost');

  await pressButton('Retry');

  await screen.findByText('Saved readme.txt');
  expect(app.device.getState().savedFiles).toHaveLength(1);
});
