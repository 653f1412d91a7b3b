import { z } from 'zod';

import { AppError } from './failure';

/** A non-negative integer that arrives as text. Drivers disagree on how they return a bigint, so SQL casts it. */
export const integerTextSchema = z.string().regex(/^\d+$/).transform(Number);

/** Validates data from the platform. The error omits `data`, which can hold keys or row values. */
export function parseResponse<Output>(schema: z.ZodType<Output>, data: unknown): Output {
  const result = schema.safeParse(data);
  if (!result.success) {
    throw new AppError({ kind: 'malformedResponse' });
  }
  return result.data;
}
