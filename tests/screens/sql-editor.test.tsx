import { act, fireEvent, screen, within } from '@testing-library/react-native';

import { queryDatabase } from '@tests/support/database';
import { platform, SANDBOX_REF, SQL_WRITES, waitForRequests } from '@tests/support/platform';
import { renderApp } from '@tests/support/render-app';
import { getSqlInput, listAddressedRefs, renderSqlEditor, runSql, selectProject } from '@tests/support/sql-editor';
import { enterText, findHeading, pressButton, selectTab } from '@tests/support/user-actions';

async function requestDeletion() {
  await queryDatabase(SANDBOX_REF, 'create table notes as select generate_series(1, 1200) as id');
  await renderSqlEditor({ storedRecords: { 'project-labels': { productionProjectRefs: [SANDBOX_REF] } } });
  await runSql('delete from notes');
}

test('without a project, Run asks for one', async () => {
  await renderApp({ href: '/sql' });

  await runSql('select 1');

  expect(await findHeading('Run SQL on')).toBeOnTheScreen();
});

test('on Free, a second project opens the Paywall', async () => {
  await renderSqlEditor({ tier: 'free' });

  await selectProject('staging');

  expect(await findHeading('Open more projects')).toBeVisible();
});

test('on Free, a script opens the Paywall', async () => {
  await renderSqlEditor({ tier: 'free' });

  await runSql('select 1; select 2');

  expect(await findHeading('Run whole scripts')).toBeVisible();
});

test('on Free, a result says that LIMIT 200 was added', async () => {
  await renderSqlEditor({ tier: 'free' });

  await runSql('select generate_series(1, 500); -- all');

  expect(await screen.findByText('Free adds LIMIT 200. There may be more rows.')).toBeVisible();
});

test('a paused project disables Run', async () => {
  await renderSqlEditor({}, 'trail-log');

  expect(await screen.findByText('Project paused')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Run' })).toBeDisabled();
});

test('a double tap runs once', async () => {
  await renderSqlEditor();
  await enterText('SQL text', 'select 1');
  const { onClick } = screen.getByRole('button', { name: 'Run' }).props;

  await act(() => [onClick({}), onClick({})]);
  await findHeading('1 row');

  expect(await listAddressedRefs()).toEqual([SANDBOX_REF]);
});

test('a failed run shows its position and counts', async () => {
  await renderSqlEditor({ tier: 'pro' });

  await runSql('select 1,\n  nope');

  expect(await screen.findByText('Line 2, column 3 · SQLSTATE 42703')).toBeVisible();
  expect(screen.getByText('49 of 50 runs left today')).toBeVisible();
});

test('curly quotes get a one-tap fix before any quota is used', async () => {
  await renderSqlEditor({ tier: 'pro' });
  await runSql('select ‘paid’');

  await pressButton('Fix');

  expect(getSqlInput()).toHaveTextContent("select 'paid'");
  expect(screen.getByText('50 of 50 runs left today')).toBeVisible();
});

test('text over the limit is refused without a run', async () => {
  await renderSqlEditor();

  await enterText('SQL text', 'x'.repeat(500_001));

  expect(await screen.findByText('This text is too long')).toBeVisible();
});

test('the key bar inserts at the caret', async () => {
  await renderSqlEditor({ storedRecords: { draft: { sql: 'select c from coupons c' } } }, 'storefront');
  await fireEvent(await screen.findByLabelText('SQL text'), 'focus');
  await fireEvent(getSqlInput(), 'selectionChange', { nativeEvent: { selection: { start: 8, end: 8 } } });

  await pressButton('Insert dot');
  await pressButton('Insert column percent_off');

  expect(getSqlInput()).toHaveTextContent('select c.percent_off from coupons c');
});

test('the destructive confirmation names the statement, the reason and the project', async () => {
  await requestDeletion();

  const sheet = await screen.findByLabelText('Run destructive SQL?');

  expect(sheet).toHaveTextContent(/sandboxProduction.*DELETE without WHERE deletes every row.*delete from notes/);
});

test('a cancelled confirmation sends nothing', async () => {
  await requestDeletion();

  await pressButton('Cancel');

  expect(await listAddressedRefs()).toEqual([]);
});

test.each([
  ['Run anyway', '1,200 rows affected', 0],
  ['Dry run', 'Would affect 1,200 rows', 1200],
])('%s reports "%s" and leaves %i rows', async (buttonName, heading, count) => {
  await requestDeletion();

  await pressButton(buttonName);
  await findHeading(heading);

  expect(await queryDatabase(SANDBOX_REF, 'select count(*)::int from notes')).toEqual([{ count }]);
});

test('Dry run is disabled, with the reason, for transaction control', async () => {
  await renderSqlEditor({ storedRecords: { draft: { sql: 'begin; select 1; commit' } } });

  await pressButton('Editor options');

  const dryRunItem = await screen.findByRole('button', { name: 'Dry run', disabled: true });
  expect(within(dryRunItem).getByText(/its own transaction/)).toBeOnTheScreen();
});

test('a cell is copied in full', async () => {
  const app = await renderSqlEditor();
  await runSql("select repeat('ab', 400) as body");

  await pressButton(/^body: /);
  await pressButton('Copy value');

  expect(app.device.getState().clipboardText).toBe('ab'.repeat(400));
});

test('a result is shared as CSV', async () => {
  const app = await renderSqlEditor();
  await runSql('select 1 as id, 2 as id');

  await pressButton('Export result');
  await pressButton('Share as CSV');

  expect(app.device.getState().sharedFiles).toEqual([
    { fileName: 'sandbox-result.csv', mimeType: 'text/csv', content: 'id,id\r\n1,2' },
  ]);
});

test('a late result does not appear under another project', async () => {
  await platform.addFault({ ...SQL_WRITES, effect: 'hangAfterExecution' });
  await renderSqlEditor();
  await runSql('select 1');

  await selectProject('staging');
  await platform.clearFaults();

  expect(await screen.findByText('Results appear here.')).toBeVisible();
});

test('a run in progress survives the lock', async () => {
  await platform.addFault({ ...SQL_WRITES, effect: 'hangAfterExecution' });
  const app = await renderSqlEditor();
  await runSql('select 1');
  await waitForRequests(SQL_WRITES);

  await app.setDeviceState({ lifecycleState: 'background' });
  app.clock.setTime(app.clock.getTime() + 120_000);
  await app.setDeviceState({ lifecycleState: 'active' });
  await findHeading('Projects');
  await platform.clearFaults();
  await selectTab('SQL');

  expect(await findHeading('1 row')).toBeVisible();
});

test('the draft survives the lock with its password', async () => {
  const app = await renderSqlEditor();
  await enterText('SQL text', "alter role reader password 'hunter2'");

  await app.simulateBackground(120_000);
  await findHeading('Projects');
  await selectTab('SQL');

  expect(getSqlInput()).toHaveTextContent("alter role reader password 'hunter2'");
});

test('after a restart, a draft with a password runs only once it is retyped', async () => {
  const app = await renderSqlEditor();
  await enterText('SQL text', "alter role reader password 'hunter2'");

  await app.restartApp();
  await selectTab('SQL');
  await selectProject('sandbox');
  await pressButton('Run');

  expect(await screen.findByText('Type the password again')).toBeVisible();
  expect(getSqlInput()).toHaveTextContent("alter role reader password '<redacted password>'");
});
