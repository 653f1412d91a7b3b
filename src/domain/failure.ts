/** An error that PostgreSQL raised. */
export type SqlFailure = {
  kind: 'sql';
  sqlState: string;
  /** The primary message. Unlike the other fields, it may be stored. */
  message: string;
  detail?: string;
  hint?: string;
  /** The statement that failed inside a function or DO block. */
  internalQuery?: string;
  context?: string;
  /** The position in the request's text: `lineNumber` starts at 1, `columnIndex` at 0. */
  position?: { lineNumber: number; columnIndex: number };
};

/** Why a Storage operation was refused. None of them changes anything on the server. */
export type StorageFailureReason =
  | 'objectNotFound'
  | 'bucketNotFound'
  | 'alreadyExists'
  | 'bucketNotEmpty'
  | 'tooLarge'
  | 'mimeTypeNotAllowed'
  | 'invalidName'
  | 'unaddressableObject'
  | 'tooManyObjects'
  | 'featureNotEnabled'
  | 'apiKeyRejected'
  | 'apiKeyMissing';

/** Every way in which an operation can fail. `describeFailure` gives the text for each. */
export type Failure =
  | SqlFailure
  | { kind: 'storage'; reason: StorageFailureReason }
  | { kind: 'unauthorized' }
  | { kind: 'forbidden'; missingPermissions: string[]; message?: string }
  | { kind: 'rateLimited'; retryTimeMs: number }
  | { kind: 'rejected'; status: number; message: string }
  | { kind: 'serverError'; status: number }
  | { kind: 'databaseUnavailable' }
  | { kind: 'malformedResponse' }
  | { kind: 'timeout' }
  | { kind: 'connectionLost' }
  | { kind: 'offline' }
  | { kind: 'appLocked' }
  | { kind: 'cancelled' }
  | { kind: 'projectPaused' }
  | { kind: 'deviceStorage' }
  | { kind: 'unexpected'; message: string };

/** Carries a `Failure`. It has no `cause`, because an HTTP client's error holds the request headers. */
export class AppError extends Error {
  readonly failure: Failure;
  readonly sqlState: string | undefined;

  constructor(failure: Failure) {
    super(('message' in failure && failure.message) || `Operation failed with kind "${failure.kind}"`);
    this.name = 'AppError';
    this.failure = failure;
    this.sqlState = failure.kind === 'sql' ? failure.sqlState : undefined;
  }
}

export function getFailure(error: unknown): Failure {
  if (error instanceof AppError) {
    return error.failure;
  }
  return { kind: 'unexpected', message: error instanceof Error ? error.message : String(error) };
}

export function hasStorageFailureReason(error: unknown, reason: StorageFailureReason): boolean {
  const failure = getFailure(error);
  return failure.kind === 'storage' && failure.reason === reason;
}

const UNKNOWN_OUTCOME_KINDS: readonly Failure['kind'][] = [
  'timeout',
  'connectionLost',
  'serverError',
  'databaseUnavailable',
  'malformedResponse',
  'cancelled',
  'unexpected',
];

/** Returns true if a write that ended in `failure` can still have been applied by the server. */
export function isOutcomeUnknown(failure: Failure): boolean {
  return UNKNOWN_OUTCOME_KINDS.includes(failure.kind);
}
