import fc from 'fast-check';

import { analyzeSql } from './analyze-sql';
import { completeSql } from './complete-sql';
import { fixTypography } from './fix-typography';
import { highlightSql } from './highlight-sql';
import { tokenizeSql } from './lexer';
import { parseRecord } from './parse-record';
import { redactPasswords } from './redact-passwords';

const PROPERTY_OPTIONS = { seed: 9, numRuns: 1000 };
const NESTING_DEPTH = 30_000;
const SYMBOLS = ['\n', '\0', '\ud83d', ...'\'"\\();,.$#<%e1 ‘’—\u00a0😀', '$$', '$a$', '--', '/*', '*/'];
const WORDS =
  'do begin atomic end with as explain analyze execute format for in if select delete from alter drop password';

const anyText = fc.oneof(
  fc.string({ unit: 'binary' }),
  fc.string({
    unit: fc.constantFrom(...SYMBOLS, ...WORDS.split(' ').map((word) => `${word} `)),
    maxLength: 60,
    size: 'max',
  }),
);

function nestDoBlocks(body: string) {
  const tags = Array.from({ length: NESTING_DEPTH / 10 }, (_, index) => `$t${index}$`);
  return `${tags.map((tag) => `do ${tag} begin `).join('')}${body}${tags
    .reverse()
    .map((tag) => `; end ${tag}`)
    .join('')}`;
}

test('the tokens of any text hold each of its non-whitespace characters once', () => {
  const removeWhitespace = (text: string) => text.replace(/[ \t-\r]/g, '');
  fc.assert(
    fc.property(anyText, (text) => {
      const tokenTexts = tokenizeSql(text).map(({ start, end }) => text.slice(start, end));

      expect(removeWhitespace(tokenTexts.join(''))).toBe(removeWhitespace(text));
    }),
    PROPERTY_OPTIONS,
  );
});

test('each statement of any text lies at its offset', () => {
  fc.assert(
    fc.property(anyText, (text) =>
      analyzeSql(text).statements.every((statement) => text.startsWith(statement.text, statement.start)),
    ),
    PROPERTY_OPTIONS,
  );
});

test('the highlighted spans of any text concatenate to it', () => {
  fc.assert(
    fc.property(anyText, fc.nat(40), fc.nat(40), fc.nat(80), (text, start, length, maxLength) => {
      const spans = highlightSql(text, { maxLength, markedRange: { start, end: start + length } });

      expect(spans.map((span) => span.text).join('')).toBe(text);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['parseRecord', parseRecord],
  ['fixTypography', fixTypography],
  ['redactPasswords', redactPasswords],
  ['completeSql', (text: string) => completeSql(text, text.length, [])],
  ['the analysis of a DO body', (text: string) => analyzeSql(`do $body$${text}$body$`)],
])('%s accepts any text', (_, processText) => {
  fc.assert(
    fc.property(anyText, (text) => expect(() => processText(text)).not.toThrow()),
    PROPERTY_OPTIONS,
  );
});

test.each([
  ['parentheses', `${'('.repeat(NESTING_DEPTH)}select 1${')'.repeat(NESTING_DEPTH)}`],
  ['unclosed parentheses', '('.repeat(NESTING_DEPTH)],
  ['comments', `${'/*'.repeat(NESTING_DEPTH)} ${'*/'.repeat(NESTING_DEPTH)} select 1`],
  ['CTEs', `${'with a as ('.repeat(NESTING_DEPTH)}select 1${') select 1'.repeat(NESTING_DEPTH)}`],
  ['EXPLAIN prefixes', `${'explain analyze '.repeat(NESTING_DEPTH)}select 1`],
  ['conditions', `do $$ begin ${'if true then '.repeat(NESTING_DEPTH)}null; end $$`],
])('deeply nested %s are one statement', (_, text) => {
  expect(analyzeSql(text).statements.length).toBe(1);
});

test('deeply nested DO blocks count as dynamic SQL', () => {
  expect(analyzeSql(nestDoBlocks('null')).statements[0]?.destructiveReason).toBe('dynamicSql');
});

test('a password in deeply nested DO blocks is redacted', () => {
  expect(redactPasswords(nestDoBlocks("alter role reader password 'hunter2'")).includes('hunter2')).toBe(false);
});

test('a deeply nested record is one field', () => {
  const field = '('.repeat(NESTING_DEPTH) + '"'.repeat(NESTING_DEPTH) + ')'.repeat(NESTING_DEPTH);

  expect(parseRecord(`("${field.replaceAll('"', '""')}")`)).toEqual([field]);
});
