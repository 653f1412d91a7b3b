import { profileLabelSchema, tokenInputSchema } from './profile';

test.each([' sbp_abc\r\n', 'Bearer sbp_abc', 'bearer  sbp_abc', '\uFEFFsbp_abc\u00A0'])(
  'cleans the pasted token %j',
  (text) => {
    expect(tokenInputSchema.parse(text)).toBe('sbp_abc');
  },
);

test.each(['sbp_a\r\nX-Header: b', 'sbp_a b', 'sbp_••••'])('refuses the token %j', (text) => {
  expect(tokenInputSchema.safeParse(text).error?.issues[0]?.message).toMatch(/^A token has no spaces/);
});

test.each([
  ['  ', false],
  ['a'.repeat(40), true],
  ['a'.repeat(41), false],
  ['😀'.repeat(40), true],
])('the label %j is valid: %s', (label, expected) => {
  expect(profileLabelSchema.safeParse(label).success).toBe(expected);
});
