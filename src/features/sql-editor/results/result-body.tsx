import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, type ViewStyle } from 'react-native';

import { useContentPadding } from '@/ui/screen';
import { SPACING } from '@/ui/tokens';

/** Results are as wide as the editor above them, also on a tablet. */
export function useResultPadding(): Pick<ViewStyle, 'paddingHorizontal' | 'paddingBottom'> {
  return { paddingHorizontal: SPACING.lg, paddingBottom: useContentPadding().paddingBottom };
}

export function ResultBody({ children }: { children: ReactNode }): ReactNode {
  return (
    <ScrollView
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, useResultPadding()]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.sm } });
