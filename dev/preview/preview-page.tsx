import { useEffect, useRef, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { deviceClipboard } from '@/device/clipboard';
import { createThemedStyles } from '@/ui/theme';

import { ControlPanel } from '../controls/control-panel';
import type { DevEnvironment } from '../dev-environment';

/** The desktop page: the app in a phone-sized frame, with the controls beside it. */
export function PreviewPage(): ReactNode {
  const styles = useStyles();
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [environment, setEnvironment] = useState<DevEnvironment>();

  useEffect(() => {
    // The app in the frame posts a message when its environment is ready.
    const readEnvironment = (): void => setEnvironment(frameRef.current?.contentWindow?.window.devEnvironment);
    window.addEventListener('message', readEnvironment);
    return () => window.removeEventListener('message', readEnvironment);
  }, []);

  return (
    <View style={styles.page}>
      <View style={styles.phone}>
        <iframe ref={frameRef} title="Rowhelm" src={window.location.href} style={{ flex: 1, border: 0 }} />
      </View>
      <ScrollView style={styles.controls}>
        {environment && <ControlPanel environment={environment} clipboard={deviceClipboard} />}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  page: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 40,
    padding: 12,
    backgroundColor: colors.page,
  },
  phone: {
    width: 406,
    height: 860,
    maxHeight: '100%',
    overflow: 'hidden',
    borderWidth: 8,
    borderColor: '#3A3A3E',
    borderRadius: 56,
  },
  controls: { flexGrow: 0, width: 420, maxHeight: '100%' },
}));
