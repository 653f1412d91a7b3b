import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { getDisabledReason } from '@/domain/access';
import { formatCount } from '@/domain/format';
import type { Project } from '@/domain/project';
import type { Statement } from '@/sql/analyze-sql';
import { findDryRunObstacle } from '@/sql/validate-sql';
import { WriteTarget } from '@/shell/project-labels';
import { useAccess } from '@/state/access';
import { SqlBlock } from '@/ui/code-block';
import { ConfirmationSheet } from '@/ui/confirmation-sheet';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { RADII, SPACING } from '@/ui/tokens';

import { DESTRUCTIVE_REASON_TEXTS, DRY_RUN_CAVEAT, DRY_RUN_OBSTACLE_TEXTS } from './run-texts';
import type { PendingConfirmation } from './use-sql-runner';

const MAX_LISTED_STATEMENT_COUNT = 10;

export function RunConfirmationSheet({ confirmation }: { confirmation: PendingConfirmation }): ReactNode {
  const { sql, statements, projects, isBroadcast, isDryRun, previousTargets, resolve } = confirmation;
  const access = useAccess('runSql');
  const isDestructive = !isDryRun && statements.some((statement) => statement.isDestructive);
  const obstacle = findDryRunObstacle(statements);
  // A retry's results join those of the earlier run, so it has the same mode.
  const offersDryRun = !isDryRun && previousTargets === undefined;
  const broadcastLabel = `${isDryRun ? 'Dry run' : 'Run'} on ${formatCount(projects.length, 'project')}`;

  return (
    <ConfirmationSheet
      title={isDestructive ? 'Run destructive SQL?' : `${broadcastLabel}?`}
      subtitle={<TargetList projects={projects} />}
      confirmLabel={isBroadcast ? broadcastLabel : 'Run anyway'}
      isDestructive={isDestructive}
      disabledReason={getDisabledReason(access)}
      onConfirm={() => resolve('run')}
      alternative={
        offersDryRun
          ? { label: 'Dry run', isDisabled: obstacle !== null || !access.isAllowed, onPress: () => resolve('dryRun') }
          : undefined
      }
      onClose={() => resolve('cancel')}
    >
      {confirmation.repeatsUnknownOutcome && (
        <Notice tone="warning" title="It could be applied twice" detail="The earlier attempt may have been applied." />
      )}
      {isDestructive ? (
        <DestructiveStatements statements={statements} />
      ) : (
        <SqlBlock sql={sql.trim()} numberOfLines={6} />
      )}
      {(offersDryRun || isDryRun) && (
        <Text variant="footnote" color="muted">
          {obstacle === null ? DRY_RUN_CAVEAT : DRY_RUN_OBSTACLE_TEXTS[obstacle]}
        </Text>
      )}
    </ConfirmationSheet>
  );
}

function TargetList({ projects }: { projects: readonly Project[] }): ReactNode {
  const styles = useStyles();
  return (
    <Row gap="xs" wraps>
      {projects.map((project) => (
        <View key={project.ref} style={styles.target}>
          <WriteTarget project={project} />
        </View>
      ))}
    </Row>
  );
}

function DestructiveStatements({ statements }: { statements: readonly Statement[] }): ReactNode {
  const styles = useStyles();
  const findings = statements.flatMap(({ destructiveReason: reason, start, text }) =>
    reason ? { reason, start, text } : [],
  );
  const unlistedCount = findings.length - MAX_LISTED_STATEMENT_COUNT;
  return (
    <>
      {findings.slice(0, MAX_LISTED_STATEMENT_COUNT).map(({ reason, start, text }) => (
        <Column key={start} gap="sm">
          <Row gap="sm">
            <Icon icon={TriangleAlert} size={16} color="danger" />
            <Text variant="calloutStrong" color="danger" style={styles.reason}>
              {DESTRUCTIVE_REASON_TEXTS[reason]}
            </Text>
          </Row>
          <SqlBlock sql={text} numberOfLines={5} />
        </Column>
      ))}
      {unlistedCount > 0 && (
        <Text variant="calloutStrong" color="danger">
          And {formatCount(unlistedCount, 'more destructive statement')}
        </Text>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  target: {
    maxWidth: '100%',
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: RADII.tile,
  },
  reason: { flexShrink: 1 },
}));
