import { fireEvent, screen } from '@testing-library/react-native';

import { queryDatabase } from '@tests/support/database';
import { countRequests, platform, SANDBOX_REF, SQL_READS, SQL_WRITES } from '@tests/support/platform';
import { openItemsTable, openTableDetail } from '@tests/support/table-actions';
import { enterText, findHeading, pressButton, pressButtons } from '@tests/support/user-actions';

/** Opens the only row of a table whose column `value` has `type` and holds `literal`. */
async function openRow(type = 'text', literal = `'old'`) {
  const app = await openItemsTable(`
    create type mood as enum ('calm', 'tense');
    create table items (id int generated always as identity primary key, value ${type});
    insert into items (value) values (${literal})`);
  await pressButton('Row 1');
  return app;
}

async function editRow() {
  const app = await openRow();
  await enterText('value', 'mine');
  return app;
}

function saveChange() {
  return pressButtons('Save 1 change', 'Save');
}

async function readStoredValue() {
  return (await queryDatabase(SANDBOX_REF, 'select value::text from items'))[0].value;
}

async function saveAndReadValue() {
  await saveChange();
  await screen.findByText('Saved');
  return readStoredValue();
}

describe('input', () => {
  test.each([
    ['the text NULL', 'text', `''`, () => enterText('value', 'NULL'), 'NULL'],
    ['NULL', 'text', `'NULL'`, () => pressButtons('Options for value', 'Set to NULL'), null],
    ['empty text', 'text', 'null', () => pressButton('Set value of value'), ''],
    [
      'a switch',
      'boolean',
      'false',
      async () => fireEvent(await screen.findByLabelText('value'), 'valueChange', true),
      'true',
    ],
    ['an enum label', 'mood', `'calm'`, () => pressButtons('value', 'tense'), 'tense'],
    ['text with CRLF', 'text', String.raw`E'a\r\nb'`, () => enterText('value', 'a\nb!'), 'a\r\nb!'],
  ])('%s is stored', async (_, type, literal, enterValue, expectedValue) => {
    await openRow(type, literal);

    await enterValue();

    expect(await saveAndReadValue()).toBe(expectedValue);
  });

  test.each([
    [
      'jsonb',
      `'{"a":"old","ref":9007199254740993,"price":1.10}'`,
      '{"a": "new", "ref": 9007199254740993, "price": 1.10}',
    ],
    ['text', `'old' || repeat('x', 50000)`, `new${'x'.repeat(50000)}`],
  ])('editing part of a %s value keeps the rest exact', async (type, literal, expectedValue) => {
    await openRow(type, literal);

    await enterText('value', (await screen.findByLabelText('value')).props.value.replace('old', 'new'));

    expect(await saveAndReadValue()).toBe(expectedValue);
  });

  test('a very long value becomes editable once it is loaded', async () => {
    await openRow('text', `repeat('x', 100001)`);

    await pressButton('Load all of value');

    expect((await screen.findByLabelText('value')).props.value.length).toBe(100_001);
  });

  test('Now enters the current time', async () => {
    const app = await openRow('timestamptz', 'null');
    app.clock.setTime(Date.parse('2031-03-30T02:30:00Z'));

    await pressButton('Set value to now');

    expect(await saveAndReadValue()).toMatch(/^2031-03-30 02:30:/);
  });

  test('an ambiguous comma is named before the review', async () => {
    await openRow('numeric', '1');
    await enterText('value', '1,234');

    await pressButton('Save 1 change');

    expect(await screen.findByText(/The comma is ambiguous/)).toBeVisible();
  });

  test('a constraint error names its field', async () => {
    await openRow('numeric check (value > 0)', '1');
    await enterText('value', '-1');

    await saveChange();

    expect(await screen.findByText(/violates check constraint/)).toBeVisible();
    expect(screen.getByText('Check value.')).toBeVisible();
  });

  test('an always-identity column has no input', async () => {
    await openRow();

    await screen.findByLabelText('value');

    expect(screen.queryByLabelText('id')).toBeNull();
  });
});

describe('saving', () => {
  test('the review shows both values, the project and the SQL', async () => {
    await editRow();

    await pressButtons('Save 1 change', 'Show SQL');

    for (const text of ['old', 'mine', '1 row of public.items in sandbox', /set "value" = 'mine'/]) {
      expect(await screen.findByText(text)).toBeOnTheScreen();
    }
  });

  test('the field shows what the database stored', async () => {
    await openRow('numeric(6, 2)', '1');
    await enterText('value', '-2,5678');

    await saveChange();

    expect(await screen.findByDisplayValue('-2.57')).toBeVisible();
  });

  test('a double tap writes once', async () => {
    await editRow();
    await pressButton('Save 1 change');
    const saveButton = await screen.findByRole('button', { name: 'Save' });

    await fireEvent.press(saveButton);
    await fireEvent.press(saveButton);
    await screen.findByText('Saved');

    expect(await countRequests(SQL_WRITES)).toBe(1);
  });

  test('a conflict shows both versions and writes nothing', async () => {
    await editRow();
    await queryDatabase(SANDBOX_REF, `update items set value = 'theirs'`);

    await saveChange();

    expect(await screen.findByText('theirs')).toBeOnTheScreen();
    expect(screen.getByText('mine')).toBeOnTheScreen();
    expect(await readStoredValue()).toBe('theirs');
  });

  test.each([
    ['a conflict', `update items set value = 'theirs'`, 'Back to the row'],
    ['a change of structure', 'alter table items add note text', 'Retry'],
  ])('after %s the kept input can be saved', async (_, sql, buttonName) => {
    await editRow();
    await queryDatabase(SANDBOX_REF, sql);
    await saveChange();

    await pressButton(buttonName);

    expect(await saveAndReadValue()).toBe('mine');
  });

  test('the input is kept if the row was deleted', async () => {
    await editRow();
    await queryDatabase(SANDBOX_REF, 'delete from items');

    await saveChange();

    expect(await screen.findByText('This row is gone')).toBeVisible();
    expect(screen.getByLabelText('value')).toHaveDisplayValue('mine');
  });

  test.each([
    ['restores the old value', 'select', 'Change undone', 'old'],
    ['does not overwrite a later change', `update items set value = 'theirs'`, 'Back to the row', 'theirs'],
  ])('Undo %s', async (_, sql, expectedText, expectedValue) => {
    await editRow();
    await saveAndReadValue();
    await queryDatabase(SANDBOX_REF, sql);

    await pressButton('Undo');
    await findHeading('Undo this change?');
    await pressButton('Undo');
    await screen.findByText(expectedText);

    expect(await readStoredValue()).toBe(expectedValue);
  });

  test('an outcome that could not be verified can be checked again', async () => {
    await editRow();
    await platform.addFault({ ...SQL_WRITES, effect: 'dropAfterExecution' });
    await platform.addFault({ ...SQL_READS, effect: 'forbidden', requestCount: 1 });
    await saveChange();
    await screen.findByText(/may have been applied/);

    await pressButton('Check again');

    expect(await screen.findByText(/The change is there/)).toBeVisible();
  });

  test('a write that commits after its verification is found by checking again', async () => {
    await editRow();
    await platform.addFault({ ...SQL_WRITES, effect: 'dropBeforeExecution' });
    await saveChange();
    await screen.findByText('The change is not there');
    await queryDatabase(SANDBOX_REF, `update items set value = 'mine'`);

    await pressButton('Check again');

    expect(await screen.findByText(/The change is there/)).toBeVisible();
  });

  test('a new row shows the defaults that it received', async () => {
    await openItemsTable(`create table items (id serial primary key, label text, status text default 'draft')`);
    await pressButton('Add row');
    await enterText('label', 'first');

    await pressButtons('Add row', 'Add');

    expect(await screen.findByDisplayValue('draft')).toBeVisible();
  });

  test('Delete names the tables that it cascades to', async () => {
    await openTableDetail('orders');

    await pressButtons('Row 1', 'Row options', 'Delete row');

    expect(await screen.findByText('order_items, shipments')).toBeOnTheScreen();
  });
});

describe('navigation', () => {
  test('a foreign key opens its row', async () => {
    await openTableDetail('invoices');

    await pressButtons('Row 1', 'Open order_id in orders');

    expect(await screen.findByText('1001')).toBeVisible();
    expect(screen.getByText('public.orders · storefront')).toBeVisible();
  });

  test('leaving with an unsaved edit asks first', async () => {
    await editRow();

    await pressButton('Back');

    expect(await findHeading('Discard your changes?')).toBeOnTheScreen();
  });

  test('an edit that the lock interrupted can be continued', async () => {
    const app = await editRow();

    await app.simulateBackground(120_000);
    await pressButton('Continue');

    expect(await screen.findByLabelText('value')).toHaveDisplayValue('mine');
  });
});
