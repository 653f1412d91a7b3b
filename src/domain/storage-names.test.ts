import { assert, property, string } from 'fast-check';

import { bucketNameSchema, findNameProblem, suggestValidName } from './storage-names';

test.each([
  ['menü #2.png', 'Supabase does not allow “ü”, “#” in names.'],
  ['menu\u0308.png', 'Supabase does not allow “ü” in names.'],
  ['50%/50%.txt', 'Supabase does not allow “%”, “/” in names.'],
  ['🎉.gif', 'Supabase does not allow “🎉” in names.'],
  ['9.41\u202fAM.png', 'Supabase does not allow the invisible character U+202F in names.'],
  ['', 'Enter a name.'],
  ['..', '“..” is reserved.'],
  ['.emptyFolderPlaceholder', '“.emptyFolderPlaceholder” is reserved.'],
  ['a'.repeat(256), 'Use at most 255 characters.'],
])('names the problem of %j', (name, expectedText) => {
  expect(findNameProblem(name)).toBe(expectedText);
});

test('accepts every punctuation character that the platform allows', () => {
  expect(findNameProblem("_!.*'() &$=@;:+,?-")).toBeNull();
});

test.each([
  ['menü #2.png', 'menu 2.png'],
  ['Maya’s résumé – final.pdf', "Maya's resume - final.pdf"],
  ['9.41\u202fAM.png', '9.41 AM.png'],
  ['party 🎉.gif', 'party.gif'],
  ['写真.jpg', 'file.jpg'],
  ['a／b.txt', 'ab.txt'],
  ['###', 'file'],
])('suggests for %j the name %j', (name, expectedName) => {
  expect(suggestValidName(name)).toBe(expectedName);
});

test('every suggestion is a valid name', () => {
  assert(
    property(string({ unit: 'binary', maxLength: 300 }), (name) => {
      expect(findNameProblem(suggestValidName(name))).toBeNull();
    }),
    { seed: 8 },
  );
});

test('trims a bucket name', () => {
  expect(bucketNameSchema.parse(' exports\n')).toBe('exports');
});

test.each(['public', 'a/b', 'a'.repeat(101)])('refuses the bucket name %j', (name) => {
  expect(bucketNameSchema.safeParse(name).success).toBe(false);
});
