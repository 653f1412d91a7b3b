import { screen } from '@testing-library/react-native';

import { openTableDetail } from '@tests/support/table-actions';
import { pressButton } from '@tests/support/user-actions';

test('a row of a table without a primary key is read-only, with a banner', async () => {
  await openTableDetail('import_log');

  await pressButton('Row 1');

  expect(await screen.findByText(/This table has no primary key/)).toBeVisible();
  expect(screen.getByText('supplier.csv')).toBeVisible();
  expect(screen.queryByDisplayValue('supplier.csv')).toBeNull();
  expect(screen.queryByRole('button', { name: /^Save/ })).toBeNull();
});
