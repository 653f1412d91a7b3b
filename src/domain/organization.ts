import { z } from 'zod';

export const organizationSchema = z.object({
  /** The platform's slug. */
  id: z.string(),
  name: z.string(),
  /** Null if the plan could not be read. */
  plan: z.string().nullable(),
});

export const memberSchema = z.object({
  userId: z.string(),
  /** Null if the platform has only an email address for the member. */
  name: z.string().nullable(),
  role: z.string().nullable(),
  isMfaEnabled: z.boolean(),
});

export type Organization = z.infer<typeof organizationSchema>;
export type Member = z.infer<typeof memberSchema>;
