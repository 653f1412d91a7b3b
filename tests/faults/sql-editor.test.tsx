import { fireEvent, screen } from '@testing-library/react-native';

import { SQL_READS, SQL_WRITES } from '@tests/support/platform';
import type { RenderedApp } from '@tests/support/render-app';
import { getSqlInput, renderSqlEditor } from '@tests/support/sql-editor';
import { enterText, findHeading, pressButton } from '@tests/support/user-actions';

import { describeReadFaults, describeWriteFaults } from './describe-faults';

const CREATE_SQL = 'create table notes (id int)';

async function enterSql(rendering: Promise<RenderedApp>, sql: string) {
  const app = await rendering;
  await enterText('SQL text', sql);
  await fireEvent(getSqlInput(), 'selectionChange', {
    nativeEvent: { selection: { start: sql.length, end: sql.length } },
  });
  return app;
}

describeReadFaults([
  {
    name: 'read the completion catalog',
    filter: SQL_READS,
    prepareScreen: () => enterSql(renderSqlEditor({}, 'storefront'), 'select * from cou'),
    sendRequest: () => fireEvent(getSqlInput(), 'focus'),
    expectInput: () => expect(getSqlInput()).toHaveTextContent('select * from cou'),
    expectSuccess: () => screen.findByRole('button', { name: 'Insert table coupons' }),
  },
]);

const EDITOR_WRITE = {
  filter: SQL_WRITES,
  buttonName: 'Run',
  prepareScreen: () => enterSql(renderSqlEditor(), CREATE_SQL),
  expectInput: () => expect(getSqlInput()).toHaveTextContent(CREATE_SQL),
};

describeWriteFaults([
  { ...EDITOR_WRITE, name: 'run SQL', sendRequest: () => pressButton('Run'), expectSuccess: () => findHeading('Done') },
  {
    ...EDITOR_WRITE,
    name: 'dry-run SQL',
    async sendRequest() {
      await pressButton('Editor options');
      await pressButton('Dry run');
    },
    expectSuccess: () => findHeading('Would succeed'),
  },
]);
