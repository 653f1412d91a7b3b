import { screen } from '@testing-library/react-native';

import { getSqlInput, renderSqlEditor } from '@tests/support/sql-editor';
import { enterText, pressButton, selectTab } from '@tests/support/user-actions';

test('after a restart offline, a saved playbook lists and loads, and Run is disabled', async () => {
  const app = await renderSqlEditor({ tier: 'pro' });
  await enterText('SQL text', 'select count(*) from orders');
  await pressButton('Save as playbook');
  await enterText('Playbook name', 'Order count');
  await pressButton('Save playbook');
  await enterText('SQL text', '');

  await app.setDeviceState({ isOnline: false });
  await app.restartApp();
  await selectTab('Playbooks');
  await pressButton('Order count');

  expect(await screen.findByRole('button', { name: 'Run' })).toBeDisabled();
  expect(getSqlInput()).toHaveTextContent('select count(*) from orders');
});
