import KeyboardOff from 'lucide-react-native/icons/keyboard-off';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';

import { useIsRunning } from '@/state/sql/run-store';
import { CapsuleButton } from '@/ui/capsule-button';
import { IconButton } from '@/ui/icon-button';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';
import { RADII, SPACING, TOUCH_TARGET_SIZE } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

import { replaceRange, type EditorStore } from './editor-store';
import { SuggestionList } from './suggestion-list';

const SYMBOL_NAMES = {
  '*': 'asterisk',
  ',': 'comma',
  "'": 'single quote',
  '=': 'equals sign',
  '(': 'opening parenthesis',
  ')': 'closing parenthesis',
  '.': 'dot',
  _: 'underscore',
  ';': 'semicolon',
  '<': 'less-than sign',
  '>': 'greater-than sign',
  '%': 'percent sign',
  '"': 'double quote',
  '::': 'cast operator',
  '->>': 'JSON text operator',
  '--': 'comment marker',
};

type KeyBarProps = {
  editor: EditorStore;
  /** The project whose tables are completed, if its database can be read. */
  catalogProjectRef: string | undefined;
  isRunDisabled: boolean;
  onRun: () => void;
};

/** Completions, SQL symbols and Run, directly above the keyboard. */
export function KeyBar({ editor, catalogProjectRef, isRunDisabled, onRun }: KeyBarProps): ReactNode {
  const styles = useStyles();
  const isRunning = useIsRunning();
  return (
    <View role="toolbar" aria-label="SQL keys">
      <Row gap="xs">
        <SuggestionList editor={editor} projectRef={catalogProjectRef} />
        <IconButton
          icon={KeyboardOff}
          label="Hide keyboard"
          variant="plain"
          color="muted"
          onPress={() => Keyboard.dismiss()}
        />
      </Row>
      <Row gap="sm">
        <ScrollView horizontal keyboardShouldPersistTaps="always" showsHorizontalScrollIndicator={false}>
          {Object.entries(SYMBOL_NAMES).map(([symbol, name]) => (
            <Touchable
              key={symbol}
              label={`Insert ${name}`}
              onPress={() => replaceRange(editor, editor.getState().selection, symbol)}
              style={styles.touchTarget}
            >
              <View style={styles.key}>
                <Text variant="codeInput" isCompact>
                  {symbol}
                </Text>
              </View>
            </Touchable>
          ))}
        </ScrollView>
        <View>
          <CapsuleButton
            label="Run"
            accessibilityLabel="Run SQL"
            icon={Play}
            variant="primary"
            isDisabled={isRunDisabled}
            isPending={isRunning}
            onPress={onRun}
          />
        </View>
      </Row>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  touchTarget: {
    minWidth: TOUCH_TARGET_SIZE,
    height: TOUCH_TARGET_SIZE,
    paddingVertical: SPACING.xs,
    paddingRight: SPACING.xs,
  },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.tile,
    borderCurve: 'continuous',
    backgroundColor: colors.card,
  },
}));
