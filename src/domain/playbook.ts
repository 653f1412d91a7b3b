import { z } from 'zod';

import { formatNumber } from './format';

const MAX_NAME_LENGTH = 60;
const MAX_SQL_LENGTH = 20_000;

// A code point has at most two UTF-16 units, so a far longer text is refused without being split.
function fitsLength(text: string, maxLength: number): boolean {
  return text.length <= 2 * maxLength && [...text].length <= maxLength;
}

export const playbookInputSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1, 'Enter a name for this playbook.')
    .refine((name) => fitsLength(name, MAX_NAME_LENGTH), `Use ${MAX_NAME_LENGTH} characters or fewer.`),
  sql: z
    .string()
    .refine((sql) => sql.trim() !== '', 'Enter the SQL to save.')
    .refine(
      (sql) => fitsLength(sql, MAX_SQL_LENGTH),
      `A playbook holds up to ${formatNumber(MAX_SQL_LENGTH)} characters.`,
    ),
});

export const playbookSchema = z.object({
  id: z.string(),
  name: z.string(),
  sql: z.string(),
  createdAt: z.iso.datetime(),
  updatedAt: z.iso.datetime(),
  lastRunAt: z.iso.datetime().optional(),
});

export type PlaybookInput = z.infer<typeof playbookInputSchema>;
export type Playbook = z.infer<typeof playbookSchema>;
