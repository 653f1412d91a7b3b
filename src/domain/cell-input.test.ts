import { formatTimeInput, parseCellInput } from './cell-input';

test.each([
  ['decimal', '12,5', '12.5'],
  ['decimal', '0,125', '0.125'],
  ['decimal', '1234,567', '1234.567'],
  ['decimal', '1,234.50', '1234.50'],
  ['decimal', '1.234,50', '1234.50'],
  ['decimal', '1,234,567', '1234567'],
  ['decimal', ' −0.10000000000000000001 ', '-0.10000000000000000001'],
  ['decimal', '1e-40', '1e-40'],
  ['decimal', '-Infinity', '-Infinity'],
  ['decimal', 'NaN', 'NaN'],
  ['integer', ' -9007199254740993', '-9007199254740993'],
  ['json', '{"ref":9007199254740993,"price":1.10}', '{"ref":9007199254740993,"price":1.10}'],
  ['timestamp', '2031-03-30 02:30:00.000007 ', '2031-03-30 02:30:00.000007'],
  ['text', ' a\r\n😀 ', ' a\r\n😀 '],
  ['text', '', ''],
] as const)('%s input %j is sent as %j', (kind, input, expectedValue) => {
  expect(parseCellInput(kind, input)).toEqual({ value: expectedValue });
});

test.each([
  ['decimal', '1,234', 'The comma is ambiguous. Enter 1234 or 1.234.'],
  ['decimal', '1,2,3', 'Enter a number'],
  ['decimal', ' ', 'Enter a value'],
  ['integer', '1,000', 'Enter a whole number'],
  ['json', '{"a":}', 'not valid JSON'],
  ['json', '{“a”:1}', 'curly quotes'],
  ['text', 'a\0', 'cannot store'],
  ['text', 'a\uD83D', 'cannot store'],
] as const)('%s input %j is refused with %j', (kind, input, expectedText) => {
  expect(parseCellInput(kind, input)).toEqual({ errorText: expect.stringContaining(expectedText) });
});

test('input beyond the length limit is refused', () => {
  expect(parseCellInput('text', 'x'.repeat(2_500_001))).toEqual({
    errorText: 'A value can have at most 2,500,000 characters.',
  });
});

test.each([
  ['timestamptz', '2027-01-08 14:05:06.007+00'],
  ['timestamp', '2027-01-08 14:05:06.007'],
] as const)('the current %s is in UTC', (kind, expectedText) => {
  expect(formatTimeInput(kind, Date.parse('2027-01-08T14:05:06.007Z'))).toBe(expectedText);
});
