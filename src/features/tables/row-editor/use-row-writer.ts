import { useQueryClient } from '@tanstack/react-query';
import { useRef, useState } from 'react';

import { isOutcomeUnknown } from '@/domain/failure';
import { formatTableName, type TableInfo } from '@/domain/table';
import { useServices } from '@/services-context';
import { invalidateDatabaseQueries, useExecuteSql } from '@/state/project-queries';
import { useReportWrite } from '@/state/write-reports';

import { replaceCachedRow } from '../table-queries';
import { describeWriteOutcome } from './describe-write-outcome';
import { sendWrite, verifyOutcome, type WriteOutcome, type WriteRequest } from './write-outcome';

export type RowWriter = {
  isWriting: boolean;
  outcome: WriteOutcome | null;
  submitWrite(request: WriteRequest): void;
  /** Reads the row once more after a write whose response was lost. */
  repeatVerification(): void;
  clearOutcome(): void;
};

/** Sends one write at a time, verifies it if its response is lost, and updates the cached pages. */
export function useRowWriter(
  projectRef: string,
  table: TableInfo,
  onSettled: (outcome: WriteOutcome) => void,
): RowWriter {
  const queryClient = useQueryClient();
  const executeSql = useExecuteSql(projectRef);
  const { haptics } = useServices();
  const reportWrite = useReportWrite(projectRef);
  const [isWriting, setIsWriting] = useState(false);
  const [outcome, setOutcome] = useState<WriteOutcome | null>(null);
  const isWritingRef = useRef(false);

  function updateCache({ write, result }: WriteOutcome): void {
    const isRowGone = result.kind === 'deleted' || result.kind === 'missing';
    if (write.kind !== 'insert' && (isRowGone || 'row' in result)) {
      replaceCachedRow(queryClient, projectRef, {
        table,
        oldRow: write.row,
        newRow: 'row' in result ? result.row : null,
      });
    }
    void invalidateDatabaseQueries(queryClient, projectRef);
  }

  async function verifyIfUnknown(firstOutcome: WriteOutcome): Promise<WriteOutcome> {
    if (firstOutcome.result.kind !== 'failed' || !isOutcomeUnknown(firstOutcome.result.failure)) {
      return firstOutcome;
    }
    setOutcome(firstOutcome);
    return verifyOutcome(executeSql, table, firstOutcome);
  }

  async function trackWrite(getOutcome: () => Promise<WriteOutcome>): Promise<void> {
    if (isWritingRef.current) {
      return;
    }
    isWritingRef.current = true;
    setIsWriting(true);
    setOutcome(null);
    const subject = `Row of ${formatTableName(table)}`;
    const newOutcome = await reportWrite(subject, getOutcome().then(verifyIfUnknown), describeWriteOutcome);
    const isApplied = newOutcome.result.kind === 'stored' || newOutcome.result.kind === 'deleted';
    haptics.playFeedback(isApplied ? 'success' : 'warning');
    updateCache(newOutcome);
    setOutcome(newOutcome);
    onSettled(newOutcome);
    setIsWriting(false);
    isWritingRef.current = false;
  }

  return {
    isWriting,
    outcome,
    submitWrite: (request) => void trackWrite(() => sendWrite(executeSql, table, request)),
    repeatVerification() {
      if (outcome === null) {
        return;
      }
      const { write, isUndo, responseFailure: failure } = outcome;
      void trackWrite(async () => (failure ? { write, isUndo, result: { kind: 'failed', failure } } : outcome));
    },
    clearOutcome: () => setOutcome(null),
  };
}
