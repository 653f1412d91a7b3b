import { screen } from '@testing-library/react-native';

import { listAddressedRefs, renderSqlEditor, runSql } from '@tests/support/sql-editor';
import { createQuotaRecord } from '@tests/support/sql-records';
import { findHeading } from '@tests/support/user-actions';

const DAY_MS = 24 * 3_600_000;

test('on Pro with 50 runs today, Run is blocked with a quota message and 0 left', async () => {
  await renderSqlEditor({ tier: 'pro', storedRecords: createQuotaRecord(50) });

  await runSql('select 1');

  expect(await screen.findByText('Daily quota reached')).toBeVisible();
  expect(screen.getByText('0 of 50 runs left today')).toBeVisible();
  expect(await listAddressedRefs()).toEqual([]);
});

test('the quota is available again after local midnight', async () => {
  const app = await renderSqlEditor({ tier: 'pro', storedRecords: createQuotaRecord(50) });

  await app.advanceTime(DAY_MS);
  await runSql('select 1');
  await findHeading('1 row');

  expect(screen.getByText('49 of 50 runs left today')).toBeVisible();
});
