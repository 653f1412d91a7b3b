import Copy from 'lucide-react-native/icons/copy';
import Eraser from 'lucide-react-native/icons/eraser';
import FlaskConical from 'lucide-react-native/icons/flask-conical';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { findDryRunObstacle, validateSql } from '@/sql/validate-sql';
import { MenuSheet } from '@/ui/menu-sheet';
import { useShowToast } from '@/ui/toast';
import { useCopyText } from '@/ui/use-copy-text';

import { DRY_RUN_OBSTACLE_TEXTS } from '../run/run-texts';
import { replaceRange, replaceSql, type EditorStore } from './editor-store';

type EditorMenuProps = {
  editor: EditorStore;
  disabledReason: string | null;
  onDryRun: () => void;
  onClose: () => void;
};

export function EditorMenu({ editor, disabledReason, onDryRun, onClose }: EditorMenuProps): ReactNode {
  const copyText = useCopyText();
  const showToast = useShowToast();
  const sql = useStore(editor, (state) => state.sql);
  const validation = validateSql(sql);
  const obstacle = 'statements' in validation ? findDryRunObstacle(validation.statements) : null;
  const dryRunDisabledReason = disabledReason ?? (obstacle && DRY_RUN_OBSTACLE_TEXTS[obstacle]);

  function clearEditor(): void {
    replaceSql(editor, '');
    // Undo inserts, so that it keeps anything typed in the meantime.
    const restoreSql = (): void => replaceRange(editor, { start: 0, end: 0 }, sql);
    showToast({ message: 'Editor cleared', action: { label: 'Undo', onPress: restoreSql } });
  }

  return (
    <MenuSheet
      title="Editor"
      onClose={onClose}
      items={[
        {
          title: 'Dry run',
          subtitle:
            dryRunDisabledReason ??
            'Runs it, counts the rows and rolls back. Sequences and outside calls are not undone.',
          icon: FlaskConical,
          isDisabled: dryRunDisabledReason !== null,
          onPress: onDryRun,
        },
        { title: 'Copy SQL', icon: Copy, onPress: () => void copyText(sql) },
        { title: 'Clear editor', icon: Eraser, titleColor: 'danger', onPress: clearEditor },
      ]}
    />
  );
}
