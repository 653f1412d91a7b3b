import { useState, type ComponentProps, type ReactNode } from 'react';
import { Pressable, ScrollView, View } from 'react-native';

import { Button } from '@/ui/button';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';

import { ControlPanel } from './control-panel';

/** A tab at the screen's edge that opens the controls where there is no room beside the app. */
export function ControlDrawer(props: ComponentProps<typeof ControlPanel>): ReactNode {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  if (!isOpen) {
    return (
      <Pressable
        role="button"
        aria-label="Dev controls"
        hitSlop={12}
        onPress={() => setIsOpen(true)}
        style={styles.tab}
      >
        <Text variant="badge" color="inverted">
          DEV
        </Text>
      </Pressable>
    );
  }
  return (
    <View style={styles.drawer}>
      <ScrollView>
        <ControlPanel {...props} />
      </ScrollView>
      <Button label="Back to the app" onPress={() => setIsOpen(false)} />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tab: {
    position: 'absolute',
    top: '55%',
    right: -12,
    paddingHorizontal: 8,
    paddingVertical: 1,
    borderRadius: 4,
    opacity: 0.5,
    backgroundColor: colors.text,
    transform: [{ rotate: '-90deg' }],
  },
  drawer: {
    position: 'absolute',
    inset: 0,
    gap: 12,
    paddingHorizontal: 16,
    paddingTop: 60,
    paddingBottom: 36,
    backgroundColor: colors.page,
  },
}));
