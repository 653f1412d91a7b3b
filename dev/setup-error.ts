/** A missing prerequisite. Its message states the fix, and is printed without a stack trace. */
export class SetupError extends Error {}

export function exitOnSetupError(error: unknown): never {
  console.error(error instanceof SetupError ? `\n${error.message}\n` : error);
  process.exit(1);
}
