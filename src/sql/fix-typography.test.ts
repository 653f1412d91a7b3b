import { fixTypography } from './fix-typography';

test.each([
  ['select ‘paid’', "select 'paid'"],
  ['select ‘’, ‘a’', "select '', 'a'"],
  ["select 'paid’", "select 'paid'"],
  ['select ‘it’s — fine’', "select 'it’s — fine'"],
  ["select ‘it's’", "select 'it''s'"],
  ['select ‘O’’Brien’', "select 'O''Brien'"],
  ['select * from “Order Items”', 'select * from "Order Items"'],
  ['select 1 — it’s a note\n, ‘a’', "select 1 -- it’s a note\n, 'a'"],
  ['select 5 – 1', 'select 5 - 1'],
  ['\ufeffselect\u00a01\u200b', 'select 1'],
])('fixes %j', (text, expectedText) => {
  expect(fixTypography(text)).toBe(expectedText);
});

test.each(["select 'it’s'", 'select $$“a” — b$$', 'select "a\u00a0b" -- ‘note’', 'select größe\r\nfrom 注文'])(
  'leaves %j alone',
  (text) => {
    expect(fixTypography(text)).toBe(text);
  },
);
