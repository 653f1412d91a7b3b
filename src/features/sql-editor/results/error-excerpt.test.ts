import { getErrorExcerpt } from './error-excerpt';

test('returns the line of the error without its indentation', () => {
  expect(getErrorExcerpt('select 1,\r\n  nope + 2\r\nfrom t', { start: 13, end: 17 })).toEqual({
    text: 'nope + 2',
    markedRange: { start: 0, end: 4 },
    lineNumber: 2,
    columnNumber: 3,
  });
});

test('marks an ellipsis at the end of an incomplete statement', () => {
  expect(getErrorExcerpt('select 1 +', { start: 10, end: 10 })).toMatchObject({
    text: 'select 1 + …',
    markedRange: { start: 10, end: 12 },
  });
});
