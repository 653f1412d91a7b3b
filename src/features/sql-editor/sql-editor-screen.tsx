import { useMutation } from '@tanstack/react-query';
import Database from 'lucide-react-native/icons/database';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { getDisabledReason } from '@/domain/access';
import { formatCount } from '@/domain/format';
import type { Project } from '@/domain/project';
import { OfflineBanner } from '@/shell/offline-banner';
import { WriteTarget } from '@/shell/project-labels';
import { QuotaMeter } from '@/shell/quota-meter';
import { openPaywall, useAccess } from '@/state/access';
import { useAppRuntime } from '@/state/app-runtime';
import { useActiveProject } from '@/state/projects';
import { runUserSql } from '@/state/sql/run-user-sql';
import { CapsuleButton } from '@/ui/capsule-button';
import { SqlBlock } from '@/ui/code-block';
import { ConfirmationSheet } from '@/ui/confirmation-sheet';
import { DataGrid } from '@/ui/data-grid/data-grid';
import { EmptyState } from '@/ui/empty-state';
import { FailureMessage } from '@/ui/failure-message';
import { HeaderBar } from '@/ui/header';
import { Column, Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { TextField, VERBATIM_INPUT_PROPS } from '@/ui/text-field';
import { SPACING } from '@/ui/tokens';

export function SqlEditorScreen(): ReactNode {
  const project = useActiveProject();
  return (
    <Screen isWide header={<HeaderBar>{project && <WriteTarget project={project} />}</HeaderBar>}>
      {project ? (
        <SqlEditor key={project.ref} project={project} />
      ) : (
        <EmptyState icon={Database} title="Open a project first" />
      )}
    </Screen>
  );
}

function SqlEditor({ project }: { project: Project }): ReactNode {
  const runtime = useAppRuntime();
  const access = useAccess('runSql', { project });
  const [sql, setSql] = useState('');
  const [confirmation, setConfirmation] = useState<{ resolve: (isConfirmed: boolean) => void } | null>(null);
  const run = useMutation({
    mutationFn: () =>
      runUserSql(runtime, {
        sql,
        project,
        confirmDestructive: () => new Promise((resolve) => setConfirmation({ resolve })),
      }),
    onSuccess(outcome) {
      if (outcome.status === 'denied' && outcome.denial.reason === 'tier') {
        openPaywall(outcome.denial.restriction);
      }
    },
  });
  const result = run.data?.status === 'succeeded' ? run.data.result : null;

  return (
    <>
      <Column gap="sm" style={styles.editor}>
        <OfflineBanner detail="You can write SQL but not run it." />
        <TextField
          {...VERBATIM_INPUT_PROPS}
          label="SQL text"
          keyboardType="ascii-capable"
          isMonospace
          multiline
          value={sql}
          onChangeText={setSql}
        />
        <Row isSpread>
          <QuotaMeter />
          <CapsuleButton
            label="Run"
            icon={Play}
            variant="primary"
            size="large"
            isDisabled={getDisabledReason(access) !== null}
            isPending={run.isPending}
            onPress={run.mutate}
          />
        </Row>
        {run.data?.status === 'failed' && <FailureMessage failure={run.data.failure} isWrite />}
        {result?.kind === 'affectedCount' && (
          <Notice tone="success" title={`${formatCount(result.count, 'row')} affected`} />
        )}
        {result?.kind === 'none' && <Notice tone="success" title="Done" />}
      </Column>
      {result?.kind === 'rows' && (
        <DataGrid columns={result.columnNames.map((name) => ({ name }))} rows={result.rows} />
      )}
      {confirmation && (
        <ConfirmationSheet
          title="Run destructive SQL?"
          subtitle={<WriteTarget project={project} />}
          confirmLabel="Run anyway"
          isDestructive
          onConfirm={() => confirmation.resolve(true)}
          onClose={() => {
            confirmation.resolve(false);
            setConfirmation(null);
          }}
        >
          <SqlBlock sql={sql} numberOfLines={8} />
        </ConfirmationSheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({ editor: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md } });
