import { z } from 'zod';

export const FAULT_EFFECTS = [
  'unauthorized',
  'forbidden',
  'rateLimited',
  'serverError',
  'htmlBadGateway',
  'tooManyClients',
  'databaseTimeout',
  'malformedBody',
  'delay',
  'hangBeforeExecution',
  'hangAfterExecution',
  'dropBeforeExecution',
  'dropAfterExecution',
] as const;

export const requestFilterSchema = z.object({
  method: z.string().optional(),
  /** Regular expressions, tested against the path without its query string and against the JSON body. */
  pathPattern: z.string().optional(),
  bodyPattern: z.string().optional(),
});

export const faultSchema = requestFilterSchema.extend({
  effect: z.union([z.enum(FAULT_EFFECTS), z.object({ status: z.int(), body: z.unknown() })]),
  /** How many matching requests it affects. Without it, the fault lasts until it is cleared. */
  requestCount: z.int().positive().optional(),
  retryAfterSeconds: z.int().default(30),
  delayMs: z.int().default(3_000),
});

const seedNameSchema = z.enum(['empty', 'shop', 'analytics', 'recipes']);

export const projectFieldsSchema = z
  .object({ name: z.string(), status: z.string(), organizationSlug: z.string(), seedName: seedNameSchema })
  .partial();
export const networkModelSchema = z.object({ roundTripMs: z.number(), bitsPerSecond: z.number() });

export type RequestFilter = z.infer<typeof requestFilterSchema>;
export type FaultInput = z.input<typeof faultSchema>;
export type Fault = z.output<typeof faultSchema>;
export type SeedName = z.infer<typeof seedNameSchema>;
export type ProjectFields = z.infer<typeof projectFieldsSchema>;
export type NetworkModel = z.infer<typeof networkModelSchema>;

export type RecordedRequest = {
  method: string;
  path: string;
  query: Record<string, unknown>;
  headers: Record<string, string | string[] | undefined>;
  /** The parsed JSON body. */
  body: unknown;
  startTimeMs: number;
  /** Absent while the request is in progress. */
  response?: { status: number; byteCount: number; endTimeMs: number };
};

export function matchesFilter(
  request: Pick<RecordedRequest, 'method' | 'path' | 'body'>,
  filter: RequestFilter,
): boolean {
  return (
    (filter.method === undefined || filter.method === request.method) &&
    new RegExp(filter.pathPattern ?? '').test(request.path) &&
    new RegExp(filter.bodyPattern ?? '').test(JSON.stringify(request.body) ?? '')
  );
}
