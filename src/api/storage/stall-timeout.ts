import { AppError } from '@/domain/failure';
import type { Clock, UploadRequest } from '@/services';

const STALL_TIMEOUT_MS = 120_000;
// An overdue timer fires as soon as a suspended app resumes, before the progress of its background transfer arrives.
const RESUME_GRACE_PERIOD_MS = 5_000;

type TransferControls = Pick<UploadRequest, 'signal' | 'onProgress'>;

/**
 * Calls `runTransfer` with a signal that also aborts when the transfer stops making progress, and then rejects with a
 * timeout. A large file has no deadline, and an iOS background session would wait for the network for days.
 */
export async function runWithStallTimeout<Result>(
  clock: Clock,
  { signal, onProgress }: TransferControls,
  runTransfer: (controls: TransferControls, cancelTimeout: () => void) => Promise<Result>,
): Promise<Result> {
  if (signal.aborted) {
    throw new AppError({ kind: 'cancelled' });
  }
  const controller = new AbortController();
  const abortTransfer = (): void => controller.abort();
  let cancelTimer = startTimeout();

  function startTimeout(): () => void {
    return clock.startTimer(STALL_TIMEOUT_MS, () => {
      cancelTimer = clock.startTimer(RESUME_GRACE_PERIOD_MS, abortTransfer);
    });
  }

  function handleProgress(transferredByteCount: number): void {
    cancelTimer();
    cancelTimer = startTimeout();
    onProgress(transferredByteCount);
  }

  signal.addEventListener('abort', abortTransfer);
  try {
    return await runTransfer({ signal: controller.signal, onProgress: handleProgress }, () => cancelTimer());
  } catch (error) {
    throw controller.signal.aborted && !signal.aborted ? new AppError({ kind: 'timeout' }) : error;
  } finally {
    cancelTimer();
    signal.removeEventListener('abort', abortTransfer);
  }
}
