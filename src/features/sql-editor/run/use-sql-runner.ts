import { useIsFocused } from 'expo-router';
import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { openPaywall } from '@/state/access';
import { useAppRuntime } from '@/state/app-runtime';
import { useConnection } from '@/state/connection-context';
import type { RunTarget, SqlRun } from '@/state/sql/run-store';
import {
  runUserSql,
  type RunChoice,
  type RunConfirmation,
  type RunRefusal,
  type RunRequest,
} from '@/state/sql/run-user-sql';

export type PendingConfirmation = RunConfirmation & { resolve: (choice: RunChoice) => void };
export type RefusedRun = RunRefusal & { sql: string };

type SqlRunner = {
  startRun(request: RunRequest): void;
  /** Sends the text of `run`, and not the editor's current text, to some of its targets again. */
  retryTargets(run: SqlRun, targets: readonly RunTarget[]): void;
  /** Render it with `RunConfirmationSheet`. */
  confirmation: PendingConfirmation | null;
  /** Why the last request was not sent. */
  refusal: RefusedRun | null;
};

/** Connects `runUserSql` to a screen. */
export function useSqlRunner(): SqlRunner {
  const runtime = useAppRuntime();
  const connection = useConnection();
  const [confirmation, setConfirmation] = useState<PendingConfirmation | null>(null);
  const [refusal, setRefusal] = useState<RefusedRun | null>(null);

  // A confirmation that is never answered would block all later runs of the profile.
  useEffect(() => () => confirmation?.resolve('cancel'), [confirmation]);

  // An unlock or a link leaves the screen. On return, the editor can target another project than the confirmation.
  const isFocused = useIsFocused();
  useEffect(() => {
    if (!isFocused) {
      confirmation?.resolve('cancel');
    }
  }, [confirmation, isFocused]);

  async function confirmRun(details: RunConfirmation): Promise<RunChoice> {
    const choice = await new Promise<RunChoice>((resolve) => setConfirmation({ ...details, resolve }));
    setConfirmation(null);
    return choice;
  }

  async function startRun(request: RunRequest): Promise<void> {
    Keyboard.dismiss();
    setRefusal(null);
    const newRefusal = await runUserSql(runtime, connection, request, confirmRun);
    const denial = newRefusal?.kind === 'denied' ? newRefusal.denial : null;
    // The used-up quota is explained in place, beside its counter.
    if (denial?.reason === 'tier' && denial.restriction !== 'dailyRunCount') {
      openPaywall(denial.restriction);
    } else {
      setRefusal(newRefusal && { ...newRefusal, sql: request.sql });
    }
  }

  function retryTargets(run: SqlRun, targets: readonly RunTarget[]): void {
    const { sql, isBroadcast, isDryRun, targets: previousTargets } = run;
    void startRun({ sql, isBroadcast, isDryRun, previousTargets, projects: targets.map(({ project }) => project) });
  }

  return { startRun: (request) => void startRun(request), retryTargets, confirmation, refusal };
}
