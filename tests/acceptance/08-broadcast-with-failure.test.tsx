import { screen } from '@testing-library/react-native';

import { readStoredRuns, renderBroadcast, runSql } from '@tests/support/sql-editor';
import { findHeading } from '@tests/support/user-actions';

async function broadcastWithPausedProject() {
  const app = await renderBroadcast(['recipe-box', 'sandbox', 'trail-log']);
  await runSql('select 1');
  await findHeading('2 ok · 1 failed');
  return app;
}

test('two projects show OK and the paused one shows an error', async () => {
  await broadcastWithPausedProject();

  expect(screen.getByRole('button', { name: 'recipe-box' })).toHaveTextContent(/OK$/);
  expect(screen.getByRole('button', { name: 'sandbox' })).toHaveTextContent(/OK$/);
  expect(screen.getByRole('button', { name: 'trail-log' })).toHaveTextContent(/Project pausedError$/);
});

test('the quota and the history log three runs', async () => {
  const app = await broadcastWithPausedProject();

  expect(
    readStoredRuns(app)
      .map(({ status }) => status)
      .sort(),
  ).toEqual(['error', 'ok', 'ok']);
  expect(JSON.parse(app.keyValueStore.entries.get('quota')!).data.used).toBe(3);
});
