import fc from 'fast-check';
import type { Client } from 'pg';

import { parseRecord } from '@/sql/parse-record';
import { quoteIdentifier, quoteIdentifierIfNeeded, quoteLiteral, quoteWithDollars } from '@/sql/quote';
import { connectClient } from '@dev/platform/postgres/connection';
import { platform, SANDBOX_REF } from '@tests/support/platform';

const PROPERTY_OPTIONS = { seed: 9, numRuns: 300 };
const MAX_IDENTIFIER_BYTE_COUNT = 63;

const unit = fc.oneof(
  fc.constantFrom(...'\'"\\$;,() \n\rAa', '--', '/*', '$$', '$body0', '$body1$', 'NULL'),
  fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }).filter((character) => character !== '\0'),
);
const anyText = fc.string({ unit });
const anyIdentifier = fc
  .string({ unit, minLength: 1 })
  .filter((text) => Buffer.byteLength(text) <= MAX_IDENTIFIER_BYTE_COUNT);

let client: Client;

beforeAll(async () => {
  await platform.resetPlatform();
  client = await connectClient(await platform.getDatabaseUrl(SANDBOX_REF));
});

afterEach(() => client.query('reset all'));
afterAll(() => client.end());

test.each([quoteIdentifier, quoteIdentifierIfNeeded])('%p round-trips any identifier', async (quoteName) => {
  await fc.assert(
    fc.asyncProperty(anyIdentifier, async (identifier) => {
      const { fields } = await client.query(`select 1 as ${quoteName(identifier)}`);

      expect(fields.map(({ name }) => name)).toEqual([identifier]);
    }),
    PROPERTY_OPTIONS,
  );
});

test.each([
  [quoteLiteral, 'on'],
  [quoteLiteral, 'off'],
  [quoteWithDollars, 'on'],
])('%p round-trips any text with standard_conforming_strings %s', async (quoteText, setting) => {
  await client.query(`set standard_conforming_strings = ${setting}`);

  await fc.assert(
    fc.asyncProperty(anyText, async (value) => {
      expect((await client.query(`select ${quoteText(value)} as value`)).rows).toEqual([{ value }]);
    }),
    PROPERTY_OPTIONS,
  );
});

test('parseRecord reads back any record that PostgreSQL writes', async () => {
  await fc.assert(
    fc.asyncProperty(fc.array(fc.option(anyText), { minLength: 1 }), async (values) => {
      const { rows } = await client.query(
        `select row(${values.map((value) => `${quoteLiteral(value)}::text`)})::text as record`,
      );

      expect(parseRecord(rows[0].record)).toEqual(values);
    }),
    PROPERTY_OPTIONS,
  );
});

test('quoteIdentifierIfNeeded quotes every keyword that PostgreSQL quotes', async () => {
  const { rows } = await client.query('select word from pg_get_keywords() where quote_ident(word) <> word');

  expect(rows.filter(({ word }) => quoteIdentifierIfNeeded(word) === word)).toEqual([]);
});
