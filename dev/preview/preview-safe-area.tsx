import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

const MIN_NOTCHED_HEIGHT = 700;
const NOTCHED_INSETS = { top: 48, bottom: 26, left: 0, right: 0 };
const HOME_BUTTON_INSETS = { top: 20, bottom: 0, left: 0, right: 0 };

export function useIsNotched(): boolean {
  return useWindowDimensions().height >= MIN_NOTCHED_HEIGHT;
}

export function PreviewSafeArea({ children }: { children: ReactNode }): ReactNode {
  return (
    <SafeAreaInsetsContext value={useIsNotched() ? NOTCHED_INSETS : HOME_BUTTON_INSETS}>
      {children}
    </SafeAreaInsetsContext>
  );
}
