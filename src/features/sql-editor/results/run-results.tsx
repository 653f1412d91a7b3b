import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { useIsRunning, useRunState } from '@/state/sql/run-store';
import { Column } from '@/ui/layout';
import { Text } from '@/ui/text';
import { SPACING } from '@/ui/tokens';

import { BroadcastResults } from './broadcast-results';
import { openFullResult } from './open-full-result';
import { TargetResult } from './target-result';

type RunResultsProps = { isBroadcast: boolean; projectRef: string | undefined };

/** The latest run, if it belongs to the editor's current target. */
export function RunResults({ isBroadcast, projectRef }: RunResultsProps): ReactNode {
  const run = useRunState((state) => state.run);
  const isRunning = useIsRunning();
  const singleTarget = run?.isBroadcast ? undefined : run?.targets[0];

  // Stop must stay within reach while a broadcast is running, also after Broadcast is turned off.
  if (run?.isBroadcast && (isBroadcast || isRunning)) {
    return <BroadcastResults run={run} />;
  }
  if (run && singleTarget && singleTarget.project.ref === projectRef) {
    return <TargetResult key={run.id} run={run} target={singleTarget} onExpand={() => openFullResult(projectRef)} />;
  }

  let hint = projectRef === undefined ? 'Choose a project above to run SQL on it.' : 'Results appear here.';
  if (isRunning && singleTarget) {
    hint = `A run on ${singleTarget.project.name} is still in progress.`;
  } else if (isBroadcast) {
    hint = 'Each project’s result appears here.';
  }
  return (
    <Column style={styles.hint}>
      <Text variant="footnote" color="muted" align="center">
        {hint}
      </Text>
    </Column>
  );
}

const styles = StyleSheet.create({ hint: { padding: SPACING.xxl } });
