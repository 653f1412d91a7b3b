import { fireEvent, screen } from '@testing-library/react-native';

import type { AppOptions } from '@tests/support/app-options';
import { renderApp } from '@tests/support/render-app';
import { getSqlInput, selectProject } from '@tests/support/sql-editor';
import { createPlaybookRecords } from '@tests/support/sql-records';
import { enterText, findHeading, pressButton, selectTab, waitForRemoval } from '@tests/support/user-actions';

const PLAYBOOK_RECORDS = createPlaybookRecords([
  { name: 'Server version', sql: 'show server_version' },
  { name: 'Order count', sql: 'select count(*) from orders' },
]);

function renderPlaybooks({ tier, storedRecords }: AppOptions = {}) {
  return renderApp({ tier, storedRecords: { ...PLAYBOOK_RECORDS, ...storedRecords }, href: '/playbooks' });
}

async function performRowAction(name: string, actionName: 'edit' | 'delete') {
  await fireEvent(await screen.findByRole('button', { name }), 'accessibilityAction', { nativeEvent: { actionName } });
}

test.each([
  ['Replace draft', 'show server_version'],
  ['Cancel', 'select 1'],
])('loading a playbook over a draft asks first, and %s leaves "%s"', async (buttonName, expectedSql) => {
  await renderPlaybooks({ storedRecords: { draft: { sql: 'select 1' } } });

  await pressButton('Server version');
  await pressButton(buttonName);

  expect(await screen.findByLabelText('SQL text')).toHaveTextContent(expectedSql);
});

test('running a playbook sets its last-run time', async () => {
  await renderPlaybooks();
  await pressButton('Server version');
  await selectProject('sandbox');

  await pressButton('Run');
  await findHeading('1 row');
  await selectTab('Playbooks');

  expect(await screen.findByRole('button', { name: 'Server version' })).toHaveTextContent(/Last run now/);
});

test("loading a playbook removes the previous run's result", async () => {
  await renderPlaybooks();
  await pressButton('Server version');
  await selectProject('sandbox');
  await pressButton('Run');
  await findHeading('1 row');

  await selectTab('Playbooks');
  await pressButton('Order count');
  await pressButton('Replace draft');

  expect(await screen.findByText('Results appear here.')).toBeVisible();
});

test('Undo restores a deleted playbook', async () => {
  await renderPlaybooks();
  await performRowAction('Order count', 'delete');
  await waitForRemoval('Order count');

  await pressButton('Undo');

  expect(await screen.findByText('Order count')).toBeVisible();
});

test('an edit changes the name and the text', async () => {
  await renderPlaybooks();
  await performRowAction('Order count', 'edit');

  await enterText('Playbook name', ' Coupons ');
  await enterText('Playbook SQL', 'table coupons');
  await pressButton('Save playbook');
  await pressButton('Coupons');

  expect(getSqlInput()).toHaveTextContent('table coupons');
});

test('the form names the limits of the name and the text', async () => {
  await renderApp({ href: '/playbook' });

  await enterText('Playbook name', 'n'.repeat(61));
  await enterText('Playbook SQL', 's'.repeat(20_001));
  await pressButton('Save playbook');

  expect(await screen.findByText('Use 60 characters or fewer.')).toBeVisible();
  expect(screen.getByText('A playbook holds up to 20,000 characters.')).toBeVisible();
});

test('a failed save keeps the input', async () => {
  const app = await renderApp({ href: '/playbook' });
  await enterText('Playbook name', 'Coupons');
  await enterText('Playbook SQL', 'table coupons');
  app.keyValueStore.isFull = true;

  await pressButton('Save playbook');
  await screen.findByText('Could not save on this phone');

  expect(screen.getByLabelText('Playbook SQL')).toHaveTextContent('table coupons');
});

test('search matches the SQL', async () => {
  await renderPlaybooks();

  await enterText('Search playbooks', 'FROM ORDERS');
  await waitForRemoval('Server version');

  expect(screen.getByText('Order count')).toBeVisible();
});

test('on Free, loading a playbook opens the Paywall', async () => {
  await renderPlaybooks({ tier: 'free' });

  await pressButton('Order count');

  expect(await findHeading('Keep your scripts at hand')).toBeVisible();
});

test('on Free, a playbook can still be copied', async () => {
  const app = await renderPlaybooks({ tier: 'free' });

  await performRowAction('Order count', 'edit');
  await pressButton('Copy SQL');

  expect(app.device.getState().clipboardText).toBe('select count(*) from orders');
});
