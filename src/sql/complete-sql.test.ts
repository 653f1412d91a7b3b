import { completeSql } from './complete-sql';

const CATALOG = [
  { schema: 'public', name: 'orders', columnNames: ['id', 'status', 'total', 'user'] },
  { schema: 'public', name: 'Order Items', columnNames: ['quantity', 'unitPrice'] },
  { schema: 'auth', name: 'users', columnNames: ['id', 'email'] },
];

/** `|` marks the caret. */
function completeAtCaret(markedText: string) {
  return completeSql(markedText.replace('|', ''), markedText.indexOf('|'), CATALOG);
}

test.each([
  ['SEL|', ['select ']],
  ['select * from |', ['orders', '"Order Items"', 'public.', 'auth.']],
  ['select * from orders, au|', ['auth.']],
  ['select * from auth.|', ['users']],
  ['select * from "Order I|', ['"Order Items"']],
  ['select sta| from orders', ['status']],
  ['select o.| from orders o join auth.users as u on true', ['id', 'status', 'total', '"user"']],
  ['select * from orders o join auth.users as u on u.|', ['id', 'email']],
  ['update "Order Items" set unit|', ['"unitPrice"']],
  ['select * from auth.users; select ema| from orders', []],
  ["select 'sel|", []],
  ['-- sel|', []],
])('completes %s', (markedText, expectedTexts) => {
  expect(completeAtCaret(markedText).suggestions.map(({ text }) => text)).toEqual(expectedTexts);
});

test('a suggestion replaces the whole word at the caret', () => {
  expect(completeAtCaret('select st|ats from orders').range).toEqual({ start: 7, end: 12 });
});
