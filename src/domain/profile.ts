import { z } from 'zod';

const MAX_LABEL_LENGTH = 40;
const MAX_TOKEN_LENGTH = 2000;

export const profileLabelSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name for this profile.')
  .refine((label) => [...label].length <= MAX_LABEL_LENGTH, `Use ${MAX_LABEL_LENGTH} characters or fewer.`);

/** Accepts a token as it is pasted. The platform judges every token that is a valid header value. */
export const tokenInputSchema = z
  .string()
  .transform((text) => text.trim().replace(/^Bearer\s+/i, ''))
  .pipe(
    z
      .string()
      .min(1, 'Paste your access token.')
      .max(MAX_TOKEN_LENGTH, 'This is too long to be an access token.')
      .regex(/^[\x21-\x7e]*$/, 'A token has no spaces, line breaks or special characters. Copy it again.'),
  );

export const profileSchema = z.object({
  id: z.string(),
  label: z.string(),
  tokenRef: z.string(),
  createdAt: z.iso.datetime(),
  lastUsedAt: z.iso.datetime(),
});

export type Profile = z.infer<typeof profileSchema>;

export function sortProfilesByAge(profiles: readonly Profile[]): Profile[] {
  return [...profiles].sort((left, right) => Date.parse(left.createdAt) - Date.parse(right.createdAt));
}
