import { screen } from '@testing-library/react-native';

import { openTableDetail } from '@tests/support/table-actions';
import { pressButtons } from '@tests/support/user-actions';

test('a deleted row is gone from the list', async () => {
  await openTableDetail('coupons');
  await screen.findByText('STAFF');

  await pressButtons('Row 1', 'Row options', 'Delete row', 'Delete');

  expect(await screen.findByText('Rows 1–2')).toBeVisible();
  expect(screen.queryByText('STAFF')).toBeNull();
});
