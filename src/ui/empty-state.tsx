import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CapsuleButton } from './capsule-button';
import { Icon } from './icon';
import type { NoticeAction } from './notice';
import { Text, type TextColor } from './text';
import { SPACING } from './tokens';

type EmptyStateProps = {
  icon: LucideIcon;
  iconColor?: TextColor;
  title: string;
  detail?: string;
  action?: NoticeAction;
};

/** Fills the space of missing content and says what to do next. */
export function EmptyState({ icon, iconColor = 'muted', title, detail, action }: EmptyStateProps): ReactNode {
  return (
    <View style={styles.container}>
      <Icon icon={icon} size={36} color={iconColor} />
      <Text role="heading" variant="headline" align="center" style={styles.title}>
        {title}
      </Text>
      {detail ? (
        <Text variant="footnote" color="muted" align="center" style={styles.detail}>
          {detail}
        </Text>
      ) : null}
      {action && <CapsuleButton size="large" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    minHeight: 280,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    padding: SPACING.xl,
  },
  title: { marginTop: SPACING.xs },
  detail: { maxWidth: 320, marginBottom: SPACING.sm },
});
