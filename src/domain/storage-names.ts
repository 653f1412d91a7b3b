import { z } from 'zod';

import { isAddressablePath, PLACEHOLDER_NAME } from './storage';

const MAX_OBJECT_NAME_LENGTH = 255;
const MAX_BUCKET_NAME_LENGTH = 100;
const FALLBACK_NAME = 'file';

// The complement of the set that the Storage API accepts in one segment of a key.
const REFUSED_CHARACTER_PATTERN = /[^A-Za-z0-9_!.*'() &$=@;:+,?-]/gu;
const INVISIBLE_CHARACTER_PATTERN =
  /[\s\u0000-\u001f\u007f-\u009f\u00ad\u200b-\u200f\u202a-\u202e\u2060-\u2069]|\ufe0f/;

// In a URL under /object/, the Storage API reads these as a route and not as a bucket.
const RESERVED_BUCKET_NAMES = ['public', 'authenticated', 'sign', 'info', 'list', 'list-v2'];

function describeCharacter(character: string): string {
  return INVISIBLE_CHARACTER_PATTERN.test(character)
    ? `the invisible character U+${character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0')}`
    : `“${character}”`;
}

/** Returns the user's text for why `name` cannot be one segment of a key, or null if it can. */
export function findNameProblem(name: string, maxLength = MAX_OBJECT_NAME_LENGTH): string | null {
  if (name === '') {
    return 'Enter a name.';
  }
  if (name.match(REFUSED_CHARACTER_PATTERN) !== null) {
    // iOS file names are decomposed, but the user sees one "ü".
    const characters = name.normalize('NFC').match(REFUSED_CHARACTER_PATTERN) ?? name.match(REFUSED_CHARACTER_PATTERN);
    return `Supabase does not allow ${[...new Set(characters)].map(describeCharacter).join(', ')} in names.`;
  }
  if (name.length > maxLength) {
    return `Use at most ${maxLength} characters.`;
  }
  return isAddressablePath(name) && name !== PLACEHOLDER_NAME ? null : `“${name}” is reserved.`;
}

/** Returns the closest name to `name` for which `findNameProblem` returns null. */
export function suggestValidName(name: string): string {
  const asciiName = name
    .normalize('NFKD')
    .replace(/[\u2010-\u2015]/g, '-')
    .replace(/[\u2018\u2019]/g, "'")
    .replace(/ß/g, 'ss')
    .replace(REFUSED_CHARACTER_PATTERN, '')
    .replace(/ +/g, ' ')
    .replace(/ (\.[^.]*)$/, '$1')
    .trim();
  const hasLostStem = asciiName.startsWith('.') && !name.startsWith('.');
  const suggestion = (hasLostStem ? FALLBACK_NAME + asciiName : asciiName).slice(-MAX_OBJECT_NAME_LENGTH);
  return findNameProblem(suggestion) === null ? suggestion : FALLBACK_NAME;
}

function createNameSchema(findProblem: (name: string) => string | null): z.ZodString {
  return z
    .string()
    .trim()
    .superRefine((name, context) => {
      const message = findProblem(name);
      if (message !== null) {
        context.addIssue({ code: 'custom', message });
      }
    });
}

export const objectNameSchema = createNameSchema(findNameProblem);

export const bucketNameSchema = createNameSchema((name) =>
  RESERVED_BUCKET_NAMES.includes(name) ? `“${name}” is reserved.` : findNameProblem(name, MAX_BUCKET_NAME_LENGTH),
);
