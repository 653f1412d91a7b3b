import { getBaseName, getParentPrefix, isPlaceholderKey, listPrefixChain } from './storage';

test.each([
  ['logo.png', '', 'logo.png'],
  ['a/b/logo.png', 'a/b/', 'logo.png'],
  ['a/b/', 'a/', 'b'],
  ['a//', 'a/', ''],
])('splits %j into %j and %j', (key, expectedPrefix, expectedName) => {
  expect([getParentPrefix(key), getBaseName(key)]).toEqual([expectedPrefix, expectedName]);
});

test('lists each prefix from the root', () => {
  expect(listPrefixChain('a//b/')).toEqual(['', 'a/', 'a//', 'a//b/']);
});

test.each([
  ['a/.emptyFolderPlaceholder', true],
  ['a/', true],
  ['a/notes.emptyFolderPlaceholder', false],
])('isPlaceholderKey(%j) is %j', (key, expectedResult) => {
  expect(isPlaceholderKey(key)).toBe(expectedResult);
});
