import { router } from 'expo-router';
import History from 'lucide-react-native/icons/history';
import Lock from 'lucide-react-native/icons/lock';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';
import { useStore } from 'zustand';

import { getDisabledReason, isLockedByTier } from '@/domain/access';
import { OfflineBanner } from '@/shell/offline-banner';
import { QuotaMeter } from '@/shell/quota-meter';
import { useCheckAccess } from '@/state/access';
import { useAppRuntime, useSession } from '@/state/app-runtime';
import { useRunState } from '@/state/sql/run-store';
import { CapsuleButton } from '@/ui/capsule-button';
import { FailureMessage } from '@/ui/failure-message';
import { HeaderBar } from '@/ui/header';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { SPACING } from '@/ui/tokens';

import { CompletionFailure } from './input/completion-failure';
import { EditorCard } from './input/editor-card';
import type { ErrorMark } from './input/editor-input';
import { EditorRequestHandler } from './input/editor-request-handler';
import { createEditorStore } from './input/editor-store';
import { KeyBar } from './input/key-bar';
import { RunResults } from './results/run-results';
import { RefusalNotice } from './run/refusal-notice';
import { RunConfirmationSheet } from './run/run-confirmation-sheet';
import { useSqlRunner, type RefusedRun } from './run/use-sql-runner';
import { TargetButton } from './targets/target-button';
import { TargetSheet } from './targets/target-sheet';
import { useRunTargets } from './targets/use-run-targets';

// With notices or large text the editor scrolls, so that it stays clear of the tab bar.
const MAX_EDITOR_HEIGHT_FRACTION = 0.7;

export function SqlEditorScreen(): ReactNode {
  const { stores } = useAppRuntime();
  const [editor] = useState(() => createEditorStore(stores.draft));
  const isFocused = useStore(editor, (state) => state.isFocused);
  const editorRequest = useSession((session) => session.editorRequest);
  const maxEditorHeight = useWindowDimensions().height * MAX_EDITOR_HEIGHT_FRACTION;
  const checkAccess = useCheckAccess();
  const targets = useRunTargets();
  const { startRun, confirmation, refusal } = useSqlRunner();
  const errorMark = useErrorMark(refusal);
  const [isTargetSheetOpen, setIsTargetSheetOpen] = useState(false);

  const { isBroadcast, projects } = targets;
  const project = isBroadcast ? undefined : projects[0];
  const disabledReason = getDisabledReason(checkAccess('runSql', { project, runCount: 0 }));
  const catalogProjectRef = projects.find((target) => checkAccess('browseTables', { project: target }).isAllowed)?.ref;

  function runEditorSql({ isDryRun }: { isDryRun: boolean }): void {
    if (projects.length === 0) {
      setIsTargetSheetOpen(true);
    } else {
      startRun({ sql: editor.getState().sql, projects, isBroadcast, isDryRun });
    }
  }

  return (
    <Screen
      isWide
      header={
        <HeaderBar>
          <TargetButton targets={targets} onPress={() => setIsTargetSheetOpen(true)} />
          <IconButton icon={History} label="Query history" onPress={() => router.navigate('/history')} />
        </HeaderBar>
      }
      footer={
        isFocused && (
          <KeyBar
            editor={editor}
            catalogProjectRef={catalogProjectRef}
            isRunDisabled={disabledReason !== null}
            onRun={() => runEditorSql({ isDryRun: false })}
          />
        )
      }
    >
      <ScrollView
        alwaysBounceVertical={false}
        keyboardShouldPersistTaps="handled"
        style={[styles.editor, { maxHeight: maxEditorHeight }]}
        contentContainerStyle={styles.editorContent}
      >
        <EditorCard
          editor={editor}
          errorMark={errorMark}
          disabledReason={disabledReason}
          onRun={() => runEditorSql({ isDryRun: false })}
          onDryRun={() => runEditorSql({ isDryRun: true })}
        />
        <Row gap="sm" isSpread>
          <CapsuleButton
            label={isBroadcast ? 'Broadcast on' : 'Broadcast'}
            accessibilityLabel="Broadcast"
            variant={isBroadcast ? 'selected' : 'secondary'}
            icon={RadioTower}
            trailingIcon={isLockedByTier(checkAccess('broadcast')) ? Lock : undefined}
            isChecked={isBroadcast}
            onPress={targets.toggleBroadcast}
          />
          <QuotaMeter />
        </Row>
        <OfflineBanner detail="You can write SQL but not run it." />
        {project?.status === 'PAUSED' && <FailureMessage failure={{ kind: 'projectPaused' }} />}
        <RefusalNotice editor={editor} refusal={refusal} />
        {isFocused && <CompletionFailure projectRef={catalogProjectRef} />}
        {editorRequest && (
          <EditorRequestHandler editor={editor} request={editorRequest} onSelectProject={targets.selectProject} />
        )}
      </ScrollView>
      <RunResults isBroadcast={isBroadcast} projectRef={project?.ref} />
      {isTargetSheetOpen && <TargetSheet targets={targets} onClose={() => setIsTargetSheetOpen(false)} />}
      {confirmation && <RunConfirmationSheet confirmation={confirmation} />}
    </Screen>
  );
}

function useErrorMark(refusal: RefusedRun | null): ErrorMark | null {
  const singleRun = useRunState(({ run }) => (run?.isBroadcast ? null : run));
  const target = singleRun?.targets[0];
  if (refusal?.kind === 'invalidSql') {
    return { sql: refusal.sql, range: refusal.problem.range ?? null };
  }
  return singleRun && target?.status === 'failed' ? { sql: singleRun.sql, range: target.errorRange } : null;
}

const styles = StyleSheet.create({
  editor: { flexGrow: 0, flexShrink: 0 },
  editorContent: { gap: 6, paddingHorizontal: SPACING.lg },
});
