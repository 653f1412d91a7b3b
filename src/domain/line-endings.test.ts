import { applyNormalizedEdit } from './line-endings';

test.each([
  ['keeps CRLF around an edit', 'a\r\nb\r\nc', 'a\nB\nc', 'a\r\nB\r\nc'],
  ['keeps mixed line endings', 'a\r\nb\nc\rd', 'a\nb!\nc\nd', 'a\r\nb!\nc\rd'],
  ['adds CRLF to CRLF text', 'a\r\nb', 'a\nb\nc', 'a\r\nb\r\nc'],
  ['adds LF to mixed text', 'a\r\nb\n', 'a\nb\nc\n', 'a\r\nb\nc\n'],
  ['deletes both characters of a CRLF', 'a\r\nb', 'ab', 'ab'],
  ['changes nothing without an edit', 'a\r\n\r\n', 'a\n\n', 'a\r\n\r\n'],
  ['keeps a pasted CRLF', 'a', 'a\r\nb', 'a\r\nb'],
])('applyNormalizedEdit %s', (_, text, editedText, expectedText) => {
  expect(applyNormalizedEdit(text, editedText)).toBe(expectedText);
});
