import { FlashList } from '@shopify/flash-list';
import { useDeferredValue, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { joinMetadata } from '@/domain/format';
import { useSession } from '@/state/app-runtime';
import { useConnection } from '@/state/connection-context';
import { getRunStore, stopRun, type RunTarget, type SqlRun } from '@/state/sql/run-store';
import { CapsuleButton } from '@/ui/capsule-button';
import { Column, Row } from '@/ui/layout';
import { ListGroupItem } from '@/ui/list-group';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { SPACING } from '@/ui/tokens';

import { RunConfirmationSheet } from '../run/run-confirmation-sheet';
import { useSqlRunner } from '../run/use-sql-runner';
import {
  describeAgreement,
  filterTargets,
  getTargetState,
  groupByResult,
  listTargetGroups,
  summarizeTargets,
} from './broadcast-summary';
import { BroadcastTargetRow, TARGET_CHIPS } from './broadcast-target-row';
import { useResultPadding } from './result-body';
import { ResultHeading } from './result-heading';

const MAX_SEPARATED_SEGMENT_COUNT = 30;
const SEGMENT_ORDER = ['ok', 'failed', 'unknown', 'running', 'queued', 'unsent'] as const;

export function BroadcastResults({ run }: { run: SqlRun }): ReactNode {
  // A store update renders synchronously, between one target's response and the next target's request.
  return <BroadcastReport run={useDeferredValue(run)} />;
}

function BroadcastReport({ run }: { run: SqlRun }): ReactNode {
  const runStore = getRunStore(useConnection());
  const isOnline = useSession((session) => session.isOnline);
  const { retryTargets, confirmation } = useSqlRunner();
  const { targets } = run;
  const isRunning = filterTargets(targets, 'running', 'queued').length > 0;
  const failedTargets = filterTargets(targets, 'failed');

  // The rows keep their order until the last result has arrived.
  const resultGroups = isRunning ? [] : groupByResult(targets);
  const groups = isRunning ? [{ title: null, targets }] : listTargetGroups(targets, resultGroups);
  const items = groups.flatMap((group) => group.targets.map((target, index) => ({ group, target, index })));
  const dryRunNote = isRunning ? 'Dry run' : 'Dry run, rolled back';
  const note = joinMetadata(run.isDryRun && dryRunNote, describeAgreement(resultGroups));

  return (
    <>
      <ResultHeading title={summarizeTargets(targets)}>
        <Row style={styles.action}>
          {filterTargets(targets, 'queued').length > 0 && (
            <CapsuleButton label="Stop" variant="destructive" onPress={() => stopRun(runStore)} />
          )}
          {!isRunning && failedTargets.length > 0 && (
            <CapsuleButton
              label="Retry failed"
              variant="link"
              isDisabled={!isOnline}
              onPress={() => retryTargets(run, failedTargets)}
            />
          )}
        </Row>
      </ResultHeading>
      <Column gap="sm" style={styles.progress}>
        <ProgressSegments targets={targets} />
        {note !== '' && (
          <Text variant="footnote" color="muted" isNumeric>
            {note}
          </Text>
        )}
      </Column>
      <FlashList
        data={items}
        keyExtractor={({ target }) => target.project.ref}
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={useResultPadding()}
        renderItem={({ item: { group, target, index } }) => (
          <>
            {index === 0 && group.title !== null && (
              <Text role="heading" variant="footnoteStrong" color="muted" style={styles.groupTitle}>
                {group.title}
              </Text>
            )}
            <ListGroupItem isFirst={index === 0} isLast={index === group.targets.length - 1}>
              {/* A rate limit's countdown must start from the time of the failure. */}
              <BroadcastTargetRow key={String(target.status === 'failed')} target={target} />
            </ListGroupItem>
          </>
        )}
      />
      {confirmation && <RunConfirmationSheet confirmation={confirmation} />}
    </>
  );
}

function ProgressSegments({ targets }: { targets: readonly RunTarget[] }): ReactNode {
  const colors = useColors();
  const states = SEGMENT_ORDER.flatMap((state) => filterTargets(targets, state).map(getTargetState));
  return (
    <Row
      accessible
      role="progressbar"
      aria-label="Projects finished"
      aria-valuemin={0}
      aria-valuemax={targets.length}
      aria-valuenow={filterTargets(targets, 'ok', 'failed', 'unknown').length}
      style={{ gap: targets.length <= MAX_SEPARATED_SEGMENT_COUNT ? 3 : 0 }}
    >
      {states.map((state, index) => {
        const { tone } = TARGET_CHIPS[state];
        return (
          <View
            key={index}
            style={[styles.segment, { backgroundColor: tone === 'neutral' ? colors.fill : colors[tone].shape }]}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: SPACING.md },
  progress: { paddingHorizontal: SPACING.lg + SPACING.xs, paddingBottom: SPACING.md },
  segment: { flex: 1, height: 6, borderRadius: 3 },
  groupTitle: { paddingHorizontal: SPACING.lg, paddingTop: SPACING.md, paddingBottom: 6 },
});
