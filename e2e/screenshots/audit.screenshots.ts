import { queryDatabase } from '@tests/support/database';
import { platform, SANDBOX_REF } from '@tests/support/platform';

import { openApp } from '../support/open-app';
import { captureFailureStates, captureScreen } from './capture-screen';

const LONG_TABLE_NAME = 'customer_subscription_billing_adjustment_approval_requests_2027';

async function openAudit(projectName = 'storefront') {
  const app = await openApp();
  await app.pressButton(projectName);
  await app.pressButton('Security Audit');
  return app;
}

async function openAndRunAudit(projectName?: string) {
  const app = await openAudit(projectName);
  await app.pressButton('Run audit');
  return app;
}

test('findings', async () => {
  const app = await openAudit();
  await captureScreen(app, 'audit-introduction', { allSizes: true });

  await app.pressButton('Run audit');
  await app.waitForText('2 tables are open to anyone');
  await captureScreen(app, 'audit-findings', { allSizes: true });

  await app.setDeviceState({ isOnline: false });
  await captureScreen(app, 'audit-offline');
  await app.setDeviceState({ isOnline: true });

  await app.pressButton('public.reviews');
  await captureScreen(app, 'finding-policy', { allSizes: true });

  await app.pressButton('Back');
  await app.pressButton('Managed by Supabase');
  await app.getByRole('button', 'auth.users').scrollIntoViewIfNeeded();
  await captureScreen(app, 'audit-platform-group');

  await app.pressButton('auth.users');
  await captureScreen(app, 'finding-not-owned');
});

test('long names and unreachable findings', async () => {
  await queryDatabase(
    SANDBOX_REF,
    `create table ${LONG_TABLE_NAME} (id int, user_id uuid);
     alter table ${LONG_TABLE_NAME} enable row level security;
     create policy "Enable all operations for everyone while we build the prototype" on ${LONG_TABLE_NAME} to anon using (true);
     revoke all on ${LONG_TABLE_NAME} from anon, authenticated;
     create view pending_approvals as select * from ${LONG_TABLE_NAME};`,
  );
  const app = await openAndRunAudit('sandbox');
  await app.waitForText('High');
  await captureScreen(app, 'audit-long-names', { allSizes: true });

  await app.getByRole('button', `public.${LONG_TABLE_NAME}`).first().click();
  await captureScreen(app, 'finding-long-names');
});

test('a clean audit', async () => {
  const app = await openAndRunAudit('recipe-box');
  await app.waitForText('Passed');
  await captureScreen(app, 'audit-clean', { allSizes: true });
});

test('unreadable exposed schemas', async () => {
  await platform.addFault({ pathPattern: '/postgrest$', effect: 'forbidden' });
  const app = await openAndRunAudit();
  await app.waitForText('Audit incomplete');
  await captureScreen(app, 'audit-incomplete');
});

captureFailureStates('audit', { bodyPattern: 'pg_policies' }, () => openAndRunAudit());
