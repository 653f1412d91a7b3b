import { fireEvent, screen } from '@testing-library/react-native';

import { SQL_READS, SQL_WRITES, STOREFRONT_REF } from '@tests/support/platform';
import { openLink, renderApp } from '@tests/support/render-app';
import { openItemsTable, openTableDetail } from '@tests/support/table-actions';
import { enterText, pressButton, pressButtons } from '@tests/support/user-actions';

import { describeReadFaults, describeWriteFaults } from './describe-faults';

async function openLongValueTable() {
  const app = await openItemsTable(
    `create table items (id int primary key, body text); insert into items values (1, repeat('x', 100001))`,
  );
  await screen.findByText('Rows 1–1');
  return app;
}

async function openCoupons(...buttonNames: string[]) {
  const app = await openTableDetail('coupons');
  await screen.findByText('STAFF');
  await pressButtons(...buttonNames);
  return app;
}

describeReadFaults([
  {
    name: 'listing tables',
    filter: SQL_READS,
    prepareScreen: () => renderApp(),
    sendRequest: () => openLink(`/project/${STOREFRONT_REF}/tables`),
    expectSuccess: () => screen.findByText('coupons'),
  },
  {
    name: 'opening a table',
    filter: SQL_READS,
    prepareScreen: () => renderApp(),
    sendRequest: () => openLink(`/project/${STOREFRONT_REF}/table?schema=public&table=coupons`),
    expectSuccess: () => screen.findByText('STAFF'),
  },
  {
    name: 'reading a page',
    filter: SQL_READS,
    prepareScreen: () => openCoupons('Column expires_at'),
    sendRequest: () => pressButton('Is NULL'),
    expectSuccess: () => screen.findByText('Rows 1–2'),
  },
  {
    name: 'opening a row',
    filter: SQL_READS,
    prepareScreen: openLongValueTable,
    sendRequest: () => pressButton('Row 1'),
    expectSuccess: () => screen.findByText('Load all'),
  },
  {
    name: 'viewing a long value',
    filter: SQL_READS,
    prepareScreen: openLongValueTable,
    sendRequest: () => fireEvent(screen.getByText(/^x+…$/), 'longPress'),
    expectSuccess: () => screen.findByText(/^Show more/),
  },
  {
    name: 'loading a long value into the editor',
    filter: SQL_READS,
    async prepareScreen() {
      const app = await openLongValueTable();
      await pressButton('Row 1');
      await screen.findByText('Load all');
      return app;
    },
    sendRequest: () => pressButton('Load all of body'),
    resendRequest: () => pressButton('Load all of body'),
    expectSuccess: () => screen.findByLabelText('body'),
  },
]);

describeWriteFaults([
  {
    name: 'saving a row',
    filter: SQL_WRITES,
    buttonName: 'Save 1 change',
    async prepareScreen() {
      const app = await openCoupons('Row 1');
      await enterText('percent_off', '45');
      return app;
    },
    sendRequest: () => pressButtons('Save 1 change', 'Save'),
    expectInput: () => expect(screen.getByLabelText('percent_off')).toHaveDisplayValue('45'),
    expectSuccess: () => screen.findByText('Saved'),
    messages: {
      dropBeforeExecution: /Connection lost, so the table was read again/,
      dropAfterExecution: /The change is there/,
    },
  },
  {
    name: 'inserting a row',
    filter: SQL_WRITES,
    buttonName: 'Add row',
    async prepareScreen() {
      const app = await openCoupons('Add row');
      await enterText('code', 'SPRING');
      await enterText('percent_off', '5');
      return app;
    },
    sendRequest: () => pressButtons('Add row', 'Add'),
    expectInput: () => expect(screen.getByLabelText('code')).toHaveDisplayValue('SPRING'),
    expectSuccess: () => screen.findByText('Row added'),
    messages: { dropAfterExecution: /The change is there/ },
  },
  {
    name: 'deleting a row',
    filter: SQL_WRITES,
    buttonName: 'Delete row',
    prepareScreen: () => openCoupons('Row 1', 'Row options'),
    sendRequest: () => pressButtons('Delete row', 'Delete'),
    resendRequest: () => pressButtons('Row options', 'Delete row', 'Delete'),
    expectSuccess: () => screen.findByText('Rows 1–2'),
    messages: { dropAfterExecution: /Rows 1–2/ },
  },
]);
