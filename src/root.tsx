import { ExpoRoot } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useState, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { routeContext } from '@/route-context';
import type { Services } from '@/services';
import { ServicesContext } from '@/services-context';
import { ErrorScreen } from '@/shell/error-screen';
import { LaunchScreen } from '@/shell/launch-screen';
import { AppRuntimeContext, createAppRuntime } from '@/state/app-runtime';
import { useLaunch } from '@/state/use-launch';
import { ComponentOverridesContext, type ComponentOverrides } from '@/ui/component-overrides';
import { createThemedStyles, useColors } from '@/ui/theme';

const NO_OVERRIDES: ComponentOverrides = {};

type RootProps = { services: Services; componentOverrides?: ComponentOverrides };

export function Root({ services, componentOverrides = NO_OVERRIDES }: RootProps): ReactNode {
  const styles = useStyles();
  const { page } = useColors();
  const [runtime] = useState(() => createAppRuntime(services));
  const { status, retryLaunch } = useLaunch(runtime);

  // The window's background is visible during stack transitions and rotation.
  useEffect(() => void setBackgroundColorAsync(page), [page]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="auto" />
      <KeyboardProvider>
        <ServicesContext value={services}>
          <ComponentOverridesContext value={componentOverrides}>
            <AppRuntimeContext value={runtime}>
              {status === 'loading' && <LaunchScreen />}
              {status === 'failed' && <ErrorScreen retry={retryLaunch} />}
              {status === 'ready' && <ExpoRoot context={routeContext} />}
            </AppRuntimeContext>
          </ComponentOverridesContext>
        </ServicesContext>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  root: { flex: 1, backgroundColor: colors.page },
}));
