import { isOutcomeUnknown, type Failure } from './failure';

export type FailureText = { title: string; detail: string };

const UNKNOWN_OUTCOME_TEXT = 'The change may have been applied. Check before you try again.';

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
