import { assert, property, string } from 'fast-check';

import { getUnusedFileName, sanitizeFileName } from './file-name';

test.each([
  ['why? a+b.png', 'why- a+b.png'],
  ['../../Library/secrets', 'Library-secrets'],
  ['..', 'file'],
])('sanitizes %j to %j', (name, expectedName) => {
  expect(sanitizeFileName(name)).toBe(expectedName);
});

test('a sanitized name is always one visible path segment', () => {
  assert(
    property(string({ unit: 'binary-ascii' }), (name) => {
      expect(sanitizeFileName(name)).toMatch(/^[^./\\%][^/\\%]*$/);
    }),
    { seed: 8 },
  );
});

test.each([
  ['logo.png', ['icon.png'], 'logo.png'],
  ['logo.png', ['Logo.png', 'logo (2).png'], 'logo (3).png'],
  ['LICENSE', ['LICENSE'], 'LICENSE (2)'],
])('the unused name for %j among %j is %j', (name, usedNames, expectedName) => {
  expect(getUnusedFileName(name, usedNames)).toBe(expectedName);
});
