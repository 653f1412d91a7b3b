import { revertSmartPunctuation } from './smart-punctuation';

test.each([
  ['O', 'O’', "O'"],
  ['OBrien', 'O’Brien', "O'Brien"],
  ['it’s ', 'it’s “', 'it’s "'],
  ['a-', 'a—', 'a--'],
])('the keystroke from %j to %j becomes %j', (previousText, text, expected) => {
  expect(revertSmartPunctuation(previousText, text)).toBe(expected);
});

test.each([
  ['', '“pasted”'],
  ['a’s', '’s'],
  ['a', 'a—'],
])('the edit from %j to %j is unchanged', (previousText, text) => {
  expect(revertSmartPunctuation(previousText, text)).toBe(text);
});
