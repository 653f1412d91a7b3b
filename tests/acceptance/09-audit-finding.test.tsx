import { screen } from '@testing-library/react-native';

import { queryDatabase } from '@tests/support/database';
import { countRequests, SANDBOX_REF, SQL_WRITES } from '@tests/support/platform';
import { renderApp } from '@tests/support/render-app';
import { pressButton, pressButtons } from '@tests/support/user-actions';

test('a public table with RLS off has a high RLS_DISABLED finding, whose fix opens in the editor', async () => {
  await queryDatabase(SANDBOX_REF, 'create table coupons (code text)');
  await renderApp({ tier: 'pro' });

  await pressButtons('sandbox', 'Security Audit', 'Run audit', 'public.coupons');

  expect(await screen.findByText('RLS_DISABLED')).toBeVisible();
  expect(screen.getByText('High')).toBeVisible();

  await pressButton('Open fix in SQL Editor');

  expect(await screen.findByRole('button', { name: 'Project: sandbox' })).toBeVisible();
  expect(screen.getByLabelText('SQL text')).toHaveTextContent('alter table public.coupons enable row level security;');
  expect(await countRequests(SQL_WRITES)).toBe(0);
});
