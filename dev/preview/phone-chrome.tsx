import BatteryFull from 'lucide-react-native/icons/battery-full';
import Signal from 'lucide-react-native/icons/signal';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/ui/icon';
import { Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { createThemedStyles } from '@/ui/theme';

import { useIsNotched } from './preview-safe-area';

/** Draws a status bar and a home indicator over the browser preview. */
export function PhoneChrome(): ReactNode {
  const styles = useStyles();
  const isNotched = useIsNotched();
  return (
    <View aria-hidden style={styles.overlay}>
      <Row isSpread style={isNotched ? styles.notchedStatusBar : styles.statusBar}>
        <Text variant={isNotched ? 'bodyStrong' : 'captionStrong'}>9:41</Text>
        <Row gap="xs">
          <Icon icon={Signal} size={isNotched ? 17 : 12} />
          <Icon icon={BatteryFull} size={isNotched ? 22 : 16} />
        </Row>
      </Row>
      {isNotched && <View style={styles.homeIndicator} />}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  overlay: { position: 'absolute', inset: 0, justifyContent: 'space-between', pointerEvents: 'none' },
  statusBar: { height: 20, paddingHorizontal: 12 },
  notchedStatusBar: { height: 52, paddingLeft: 44, paddingRight: 32 },
  homeIndicator: {
    alignSelf: 'center',
    width: 134,
    height: 5,
    marginBottom: 8,
    borderRadius: 3,
    backgroundColor: colors.text,
  },
}));
