import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { WriteTarget } from '@/shell/project-labels';
import { runIfAllowed, useCheckAccess } from '@/state/access';
import { useAppRuntime } from '@/state/app-runtime';
import { useConnection } from '@/state/connection-context';
import { useProjects } from '@/state/projects';
import type { EditorRequest } from '@/state/session';
import { clearFinishedRun, getRunStore } from '@/state/sql/run-store';
import { SqlBlock } from '@/ui/code-block';
import { ConfirmationSheet } from '@/ui/confirmation-sheet';
import { Notice } from '@/ui/notice';
import { useCopyText } from '@/ui/use-copy-text';

import { replaceSql, type EditorStore } from './editor-store';

type EditorRequestHandlerProps = {
  editor: EditorStore;
  request: EditorRequest;
  onSelectProject: (projectRef: string) => void;
};

/** Loads the SQL that another screen sent. It asks first if that would replace a draft, and never runs anything. */
export function EditorRequestHandler({ editor, request, onSelectProject }: EditorRequestHandlerProps): ReactNode {
  const { session } = useAppRuntime();
  const runStore = getRunStore(useConnection());
  const copyText = useCopyText();
  const draftSql = useStore(editor, ({ sql }) => sql);
  const project = useProjects().data?.find(({ ref }) => ref === request.projectRef);
  const access = useCheckAccess()(request.playbookId === undefined ? 'openProject' : 'usePlaybooks', { project });
  const isProjectMissing = request.projectRef !== undefined && project === undefined;
  const replacesDraft = access.isAllowed && draftSql.trim() !== '' && draftSql.trim() !== request.sql.trim();

  function dismissRequest(): void {
    session.setState({ editorRequest: null });
  }

  function loadRequest(): void {
    dismissRequest();
    runIfAllowed(access, () => {
      replaceSql(editor, request.sql);
      // An earlier "Done" below the loaded text would suggest that this text has run.
      clearFinishedRun(runStore);
      if (project !== undefined) {
        onSelectProject(project.ref);
      }
    });
  }

  const loadWithoutAsking = useEffectEvent(loadRequest);
  useEffect(() => {
    if (!replacesDraft && !isProjectMissing) {
      loadWithoutAsking();
    }
  }, [request, replacesDraft, isProjectMissing]);

  if (isProjectMissing) {
    return (
      <Notice
        tone="warning"
        title="Project not found"
        detail="The SQL was not loaded, because its project is not in this profile."
        action={{ label: 'Dismiss', onPress: dismissRequest }}
      />
    );
  }
  return (
    replacesDraft && (
      <ConfirmationSheet
        title="Replace your draft?"
        subtitle={project && <WriteTarget project={project} subject="The new SQL opens" />}
        consequence="The editor holds this text now. It will be replaced."
        confirmLabel="Replace draft"
        onConfirm={loadRequest}
        alternative={{
          label: 'Copy draft and replace',
          onPress: () => void copyText(draftSql, 'Draft copied').then(loadRequest),
        }}
        onClose={dismissRequest}
      >
        <SqlBlock sql={draftSql.trim()} numberOfLines={4} />
      </ConfirmationSheet>
    )
  );
}
