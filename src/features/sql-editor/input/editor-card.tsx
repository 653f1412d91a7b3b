import { router } from 'expo-router';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useStore } from 'zustand';

import { isLockedByTier } from '@/domain/access';
import { runIfAllowed, useAccess } from '@/state/access';
import { useIsRunning } from '@/state/sql/run-store';
import { CapsuleButton } from '@/ui/capsule-button';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';
import { createThemedStyles } from '@/ui/theme';
import { RADII, SPACING } from '@/ui/tokens';

import { EditorInput, type ErrorMark } from './editor-input';
import { EditorMenu } from './editor-menu';
import type { EditorStore } from './editor-store';

const MIN_WIDTH_FOR_ICONS = 360;

type EditorCardProps = {
  editor: EditorStore;
  errorMark: ErrorMark | null;
  /** Why nothing can run at the moment. */
  disabledReason: string | null;
  onRun: () => void;
  onDryRun: () => void;
};

export function EditorCard({ editor, errorMark, disabledReason, onRun, onDryRun }: EditorCardProps): ReactNode {
  const styles = useStyles();
  const hasIcons = useWindowDimensions().width >= MIN_WIDTH_FOR_ICONS;
  const isEmpty = useStore(editor, ({ sql }) => sql === '');
  const isRunning = useIsRunning();
  const playbookAccess = useAccess('usePlaybooks');
  const playbookIcon = isLockedByTier(playbookAccess) ? Lock : BookmarkPlus;
  const [isMenuOpen, setIsMenuOpen] = useState(false);

  return (
    <View style={styles.card}>
      <EditorInput editor={editor} errorMark={errorMark} />
      <Row gap="xs" style={styles.actions}>
        <Row gap="xs" isFlexible>
          <CapsuleButton
            label="Save as playbook"
            variant="tinted"
            icon={hasIcons ? playbookIcon : undefined}
            isDisabled={isEmpty}
            onPress={() => runIfAllowed(playbookAccess, () => router.navigate('/playbook?source=draft'))}
          />
          <IconButton
            icon={Ellipsis}
            label="Editor options"
            variant="tinted"
            isDisabled={isEmpty}
            onPress={() => setIsMenuOpen(true)}
          />
        </Row>
        <CapsuleButton
          label="Run"
          icon={hasIcons ? Play : undefined}
          variant="primary"
          size="large"
          isDisabled={disabledReason !== null}
          isPending={isRunning}
          onPress={onRun}
        />
      </Row>
      {isMenuOpen && (
        <EditorMenu
          editor={editor}
          disabledReason={isRunning ? 'Another run is in progress.' : disabledReason}
          onDryRun={onDryRun}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: { overflow: 'hidden', borderRadius: RADII.card, borderCurve: 'continuous', backgroundColor: colors.card },
  actions: { paddingHorizontal: SPACING.md, paddingTop: SPACING.xs, paddingBottom: SPACING.md },
}));
