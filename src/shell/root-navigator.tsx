import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from 'expo-router';
import type { ReactNode } from 'react';

import { useActiveProfile } from '@/state/profiles';
import { useColors, useIsDarkScheme } from '@/ui/theme';

import { StackLayout } from './stack-layout';

export function RootNavigator(): ReactNode {
  const hasProfile = useActiveProfile() !== null;
  const { page } = useColors();
  const baseTheme = useIsDarkScheme() ? DarkTheme : DefaultTheme;

  return (
    <ThemeProvider value={{ ...baseTheme, colors: { ...baseTheme.colors, background: page, card: page } }}>
      <StackLayout>
        <Stack.Protected guard={hasProfile}>
          <Stack.Screen name="(app)" />
        </Stack.Protected>
        <Stack.Protected guard={!hasProfile}>
          <Stack.Screen name="onboarding" />
        </Stack.Protected>
      </StackLayout>
    </ThemeProvider>
  );
}
