import { isOutcomeUnknown, type Failure, type StorageFailureReason } from './failure';
import { formatNumber } from './format';
import { MAX_DELETION_OBJECT_COUNT } from './storage';

export type FailureText = { title: string; detail: string };

const UNKNOWN_OUTCOME_TEXT = 'The change may have been applied. Check before you try again.';

const STORAGE_FAILURE_TEXTS: Record<StorageFailureReason, FailureText> = {
  objectNotFound: { title: 'File not found', detail: 'It may have been moved or deleted.' },
  bucketNotFound: { title: 'Bucket not found', detail: 'It may have been deleted.' },
  alreadyExists: { title: 'This name already exists', detail: 'Choose another name.' },
  bucketNotEmpty: { title: 'Bucket is not empty', detail: 'Delete its files and folders first.' },
  tooLarge: { title: 'File too large', detail: 'It is over the upload limit of this bucket or project.' },
  mimeTypeNotAllowed: { title: 'File type not allowed', detail: 'This bucket accepts only certain types of file.' },
  invalidName: { title: 'Name not allowed', detail: 'Supabase does not accept this name. Choose another.' },
  unaddressableObject: {
    title: 'This path cannot be opened',
    detail: 'Part of it is empty, “.” or “..”, so its link would lead to a different file. Use another name or folder.',
  },
  tooManyObjects: {
    title: 'Too many files',
    detail: `Rowhelm deletes up to ${formatNumber(MAX_DELETION_OBJECT_COUNT)} files at a time. Choose fewer.`,
  },
  featureNotEnabled: { title: 'Not available', detail: 'Supabase has not enabled this for the project.' },
  apiKeyRejected: {
    title: 'Storage refused the project’s key',
    detail: 'Check in Supabase that this project has an active secret key.',
  },
  apiKeyMissing: {
    title: 'No secret key',
    detail: 'Create a secret key for this project in Supabase to open its files.',
  },
};

/** Returns the whole seconds until a rate limit ends, or 0 for any other `failure`. */
export function getRetryDelaySeconds(failure: Failure, nowMs: number): number {
  return failure.kind === 'rateLimited' ? Math.max(0, Math.ceil((failure.retryTimeMs - nowMs) / 1000)) : 0;
}

/** Returns the user's text for `failure`. With `isWrite`, it also says when the outcome is unknown. */
export function describeFailure(failure: Failure, nowMs: number, { isWrite = false } = {}): FailureText {
  const { title, detail } = describeCause(failure, nowMs);
  return { title, detail: isWrite && isOutcomeUnknown(failure) ? `${detail} ${UNKNOWN_OUTCOME_TEXT}` : detail };
}

function describeCause(failure: Failure, nowMs: number): FailureText {
  switch (failure.kind) {
    case 'sql':
      return { title: failure.message, detail: [failure.detail, failure.hint].filter(Boolean).join('\n') };
    case 'storage':
      return STORAGE_FAILURE_TEXTS[failure.reason];
    case 'unauthorized':
      return { title: 'Token rejected', detail: 'Supabase did not accept this token. It may be expired or revoked.' };
    case 'forbidden':
      return {
        title: 'Token lacks permission',
        detail:
          failure.missingPermissions.length > 0
            ? `Missing: ${failure.missingPermissions.join(', ')}.`
            : (failure.message ?? 'This token is not allowed to do that.'),
      };
    case 'rateLimited': {
      const delaySeconds = getRetryDelaySeconds(failure, nowMs);
      return delaySeconds > 0
        ? { title: `Rate limited, retry in ${delaySeconds} s`, detail: 'Supabase received too many requests.' }
        : { title: 'Rate limit ended', detail: 'You can try again now.' };
    }
    case 'rejected':
      return { title: 'Supabase refused the request', detail: failure.message };
    case 'serverError':
      return { title: 'Supabase is having trouble', detail: `It answered with error ${failure.status}.` };
    case 'databaseUnavailable':
      return { title: 'Database unreachable', detail: 'It may be overloaded, restarting or paused.' };
    case 'malformedResponse':
      return { title: 'Unexpected answer', detail: 'Rowhelm could not read what Supabase sent.' };
    case 'timeout':
      return { title: 'Request timed out', detail: 'Supabase did not answer in time.' };
    case 'connectionLost':
      return { title: 'Connection lost', detail: 'No complete answer arrived from Supabase.' };
    case 'offline':
      return { title: 'Offline', detail: 'Connect to the internet to continue.' };
    case 'appLocked':
      return { title: 'Not sent', detail: 'Rowhelm locked before it could send this.' };
    case 'cancelled':
      return { title: 'Cancelled', detail: 'The request was stopped.' };
    case 'projectPaused':
      return { title: 'Project paused', detail: 'Resume the project to use its database and files.' };
    case 'deviceStorage':
      return {
        title: 'Could not save on this phone',
        detail: 'Its storage may be full. Free some space and try again.',
      };
    case 'unexpected':
      return { title: 'Something went wrong', detail: failure.message };
  }
}
