import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { CapsuleButton } from './capsule-button';
import { Icon } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { useColors } from './theme';
import { RADII, SPACING, type Tone } from './tokens';

const DEFAULT_ICONS: Record<Tone, LucideIcon> = {
  neutral: Info,
  accent: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

export type NoticeAction = { label: string; onPress: () => void; isDisabled?: boolean; isPending?: boolean };

type NoticeProps = { tone: Tone; title: string; detail?: string; icon?: LucideIcon; action?: NoticeAction };

/** An inline message that stays until its cause is gone. */
export function Notice({ tone, title, detail, icon = DEFAULT_ICONS[tone], action }: NoticeProps): ReactNode {
  return (
    <View style={[styles.notice, { backgroundColor: useColors()[tone].tint }]}>
      <Row gap="md" style={styles.message}>
        <Icon icon={icon} size={18} color={tone} />
        <Column isFlexible accessible role="alert" aria-live="polite">
          <Text variant="calloutStrong" color={tone}>
            {title}
          </Text>
          {detail ? (
            <Text variant="footnote" color={tone}>
              {detail}
            </Text>
          ) : null}
        </Column>
      </Row>
      {action && <CapsuleButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    columnGap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.notice,
    borderCurve: 'continuous',
  },
  // The action moves to its own line when the message would be narrower than its basis.
  message: { flexGrow: 1, flexShrink: 1, flexBasis: 236, paddingVertical: 6 },
});
