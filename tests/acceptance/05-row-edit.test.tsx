import { screen } from '@testing-library/react-native';

import { openItemsTable } from '@tests/support/table-actions';
import { enterText, pressButton, pressButtons } from '@tests/support/user-actions';

test('reopening a saved row shows the new value', async () => {
  await openItemsTable(`create table items (id int primary key, label text); insert into items values (1, 'old')`);
  await pressButton('Row 1');
  await enterText('label', 'new');
  await pressButtons('Save 1 change', 'Save');
  await screen.findByText('Saved');

  await pressButtons('Back', 'Row 1');

  expect(await screen.findByLabelText('label')).toHaveDisplayValue('new');
});
