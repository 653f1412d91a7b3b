import { router, useLocalSearchParams } from 'expo-router';
import SquareTerminal from 'lucide-react-native/icons/square-terminal';
import type { ReactNode } from 'react';

import { OfflineBanner } from '@/shell/offline-banner';
import { useSession } from '@/state/app-runtime';
import { useIsRunning, useRunState } from '@/state/sql/run-store';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { Header } from '@/ui/header';
import { Screen } from '@/ui/screen';

import { RunConfirmationSheet } from '../run/run-confirmation-sheet';
import { useSqlRunner } from '../run/use-sql-runner';
import { TargetResult } from './target-result';

/** One project's result of the latest run. A broadcast target whose outcome is unknown can be rerun only here. */
export function SqlResultScreen(): ReactNode {
  const { projectRef } = useLocalSearchParams<{ projectRef?: string }>();
  const run = useRunState((state) => state.run);
  const isRunning = useIsRunning();
  const isOnline = useSession((session) => session.isOnline);
  const { retryTargets, confirmation } = useSqlRunner();
  const target = run?.targets.find(({ project }) => project.ref === projectRef);

  if (run === null || target === undefined) {
    return (
      <Screen header={<Header title="Result" />}>
        <EmptyState
          icon={SquareTerminal}
          title="No result to show"
          detail="Results are kept only until the next run."
          action={{ label: 'Open SQL editor', onPress: () => router.dismissTo('/sql') }}
        />
      </Screen>
    );
  }

  const canRetry = run.isBroadcast && !isRunning && target.status !== 'succeeded';
  return (
    <Screen
      isWide
      header={<Header title="Result" subtitle={target.project.name} />}
      footer={
        canRetry && (
          <>
            <OfflineBanner detail="Connect to the internet to run it." />
            <Button
              label={target.status === 'unsent' ? 'Run on this project' : 'Run again on this project'}
              variant="secondary"
              isDisabled={!isOnline}
              onPress={() => retryTargets(run, [target])}
            />
          </>
        )
      }
    >
      <TargetResult key={run.id} run={run} target={target} />
      {confirmation && <RunConfirmationSheet confirmation={confirmation} />}
    </Screen>
  );
}
