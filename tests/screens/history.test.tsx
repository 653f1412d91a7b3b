import { screen, waitFor } from '@testing-library/react-native';

import { renderApp } from '@tests/support/render-app';
import { getSqlInput, listAddressedRefs, readStoredRuns, renderSqlEditor, runSql } from '@tests/support/sql-editor';
import { createHistoryRecords } from '@tests/support/sql-records';
import { enterText, findHeading, pressButton, pressControl, waitForRemoval } from '@tests/support/user-actions';

const storedRecords = createHistoryRecords([
  { sql: 'table coupons', projectName: 'staging' },
  { sql: 'table orders' },
  { sql: 'table clients', profileId: 'client' },
]);

test('launch reads no history', async () => {
  const app = await renderApp({ storedRecords });

  expect(app.keyValueStore.readKeys.filter((key) => key.startsWith('history/'))).toEqual([]);
});

test('a run is listed with its project, status, row count and duration', async () => {
  await renderSqlEditor();
  await runSql('values (1), (2)');
  await findHeading('2 rows');

  await pressButton('Query history');

  expect(await screen.findByRole('button', { name: 'values (1), (2)' })).toHaveTextContent(
    /^sandboxOK.* · 2 rows · [\d.]+ m?s$/,
  );
});

test('an entry opens on its own project with Broadcast off, and does not run', async () => {
  await renderSqlEditor({ storedRecords });
  await pressControl('switch', 'Broadcast');

  await pressButton('Query history');
  await pressButton('table coupons');
  await pressButton('Open in editor');

  expect(await screen.findByRole('button', { name: 'Project: staging' })).toBeVisible();
  expect(getSqlInput()).toHaveTextContent('table coupons');
  expect(await listAddressedRefs()).toEqual([]);
});

test('search matches the project', async () => {
  await renderApp({ storedRecords, href: '/history' });

  await enterText('Search history', 'staging');
  await waitForRemoval('table orders');

  expect(screen.getByText('table coupons')).toBeVisible();
});

test("clearing keeps another profile's runs", async () => {
  const app = await renderApp({ storedRecords, href: '/history' });

  await pressButton('Clear history');
  await pressButton('Delete 2 runs');
  await findHeading('No runs yet');

  expect(readStoredRuns(app).map(({ sql }) => sql)).toEqual(['table clients']);
});

test('a new run displaces the oldest of 500', async () => {
  const app = await renderSqlEditor({ storedRecords: createHistoryRecords(Array(500).fill({})) });

  await runSql('select 1');
  await findHeading('1 row');

  await waitFor(() => expect(readStoredRuns(app).length).toBe(500));
  expect(app.keyValueStore.entries.has('history/work/run-499')).toBe(false);
});

test('truncated text cannot be opened in the editor', async () => {
  await renderSqlEditor();
  await runSql(`select length('${'x'.repeat(20_000)}')`);
  await findHeading('1 row');

  await pressButton('Query history');
  await pressButton(/^select length/);

  expect(await screen.findByRole('button', { name: 'Open in editor' })).toBeDisabled();
});

test('a password is stored nowhere, even if the error quotes it', async () => {
  const app = await renderSqlEditor();

  await runSql("alter role password 'hunter2'");
  await screen.findByText(`syntax error at or near "'hunter2'"`);

  expect([...app.keyValueStore.entries.values()].filter((text) => text.includes('hunter2'))).toEqual([]);
});

test('a run that cannot be recorded is not sent', async () => {
  const app = await renderSqlEditor();
  app.keyValueStore.isFull = true;

  await runSql('select 1');
  await screen.findByText('Could not save on this phone');

  expect(await listAddressedRefs()).toEqual([]);
});
