import type { ReportedOutcome } from '@/state/session';

import type { WriteOutcome } from './write-outcome';

/** Describes the outcome to a user who no longer sees the editor. */
export function describeWriteOutcome({ write, result }: WriteOutcome): ReportedOutcome {
  const refusalTitle = write.kind === 'delete' ? 'Row not deleted' : 'Row not saved';
  switch (result.kind) {
    case 'stored':
      return { tone: 'success', title: write.kind === 'insert' ? 'Row added' : 'Row saved' };
    case 'deleted':
      return { tone: 'success', title: 'Row deleted' };
    case 'conflict':
      return { tone: 'warning', title: refusalTitle, detail: 'It changed after you opened it.' };
    case 'rejected':
      return { tone: 'warning', title: refusalTitle, detail: result.message };
    case 'missing':
      return { tone: 'warning', title: 'The row is gone', detail: 'It was deleted, or its key changed.' };
    case 'notApplied':
      return { tone: 'warning', title: 'The change is not there', detail: 'A slow write can still arrive.' };
    case 'undetermined':
      return { tone: 'warning', title: 'The change may have been applied', detail: 'Check before you try again.' };
    case 'failed':
      return { failure: result.failure };
  }
}
