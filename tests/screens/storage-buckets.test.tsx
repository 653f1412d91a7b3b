import { fireEvent, screen } from '@testing-library/react-native';

import { getProjectRef } from '@dev/demo-accounts';
import { countRequests, SANDBOX_REF, STOREFRONT_REF } from '@tests/support/platform';
import { renderApp } from '@tests/support/render-app';
import { BUCKETS_HREF, getDirectoryHref, KEY_REQUESTS } from '@tests/support/storage';
import { enterText, findHeading, pressButton } from '@tests/support/user-actions';

function findBucket(name: string, visibility: string) {
  return screen.findByRole('button', { name, value: { text: visibility } });
}

test('Project Home shows the bucket count after Storage was opened', async () => {
  await renderApp({ href: `/project/${STOREFRONT_REF}` });
  await pressButton('Storage');
  await findBucket('product-images', 'Public');

  await pressButton('Back');

  expect(await screen.findByText('4 buckets')).toBeVisible();
});

test('Free sees bucket names without their visibility', async () => {
  await renderApp({ tier: 'free', href: BUCKETS_HREF });

  await screen.findByText('product-images');

  expect(screen.queryAllByText(/^(Public|Private)$/)).toEqual([]);
});

test('a bucket opens the Paywall on Free', async () => {
  await renderApp({ tier: 'free', href: BUCKETS_HREF });

  await pressButton('invoices');

  expect(await findHeading('Manage your files')).toBeVisible();
});

test('a link into a bucket fetches no key on Free', async () => {
  await renderApp({ tier: 'free', href: getDirectoryHref('invoices') });

  await findHeading('Manage your files');

  expect(await countRequests(KEY_REQUESTS)).toBe(0);
});

test('a paused project shows no buckets', async () => {
  await renderApp({ href: `/project/${getProjectRef('trail-log')}/storage` });

  expect(await findHeading('Project paused')).toBeVisible();
});

test('the first bucket is created from the empty state, and is private by default', async () => {
  await renderApp({ href: `/project/${SANDBOX_REF}/storage` });
  await pressButton('Create a bucket');

  await enterText('Bucket name', ' exports ');
  await pressButton('Create bucket');

  expect(await findBucket('exports', 'Private')).toBeVisible();
});

test('a new bucket is public after a confirmation', async () => {
  await renderApp({ href: BUCKETS_HREF });
  await pressButton('New bucket');
  await enterText('Bucket name', 'exports');

  await fireEvent(screen.getByLabelText('Public bucket'), 'valueChange', true);
  await pressButton('Make public');
  await pressButton('Create bucket');

  expect(await findBucket('exports', 'Public')).toBeVisible();
});

test('a refused name can be replaced with the suggested one', async () => {
  await renderApp({ href: `/project/${STOREFRONT_REF}/new-bucket` });
  await enterText('Bucket name', 'menüs');
  await pressButton('Create bucket');
  await screen.findByText('Supabase does not allow “ü” in names.');

  await pressButton('Use “menus”');

  expect(screen.getByLabelText('Bucket name')).toHaveDisplayValue('menus');
});

test.each([
  ['invoices', 'Make public', 'Make this bucket public?', 'Public'],
  ['product-images', 'Make private', 'Make this bucket private?', 'Private'],
])('%s changes its visibility after a confirmation', async (name, actionLabel, question, expectedVisibility) => {
  await renderApp({ href: BUCKETS_HREF });
  await pressButton(`Options for ${name}`);
  await pressButton(actionLabel);
  await findHeading(question);

  await pressButton(actionLabel);

  expect(await findBucket(name, expectedVisibility)).toBeVisible();
});

test('a bucket with objects is not deleted', async () => {
  await renderApp({ href: BUCKETS_HREF });
  await pressButton('Options for invoices');
  await pressButton('Delete bucket');
  await findHeading('Delete this bucket?');

  await pressButton('Delete bucket');

  expect(await screen.findByText('Bucket is not empty')).toBeVisible();
});
