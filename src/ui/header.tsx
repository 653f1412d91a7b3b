import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from './icon-button';
import { Column, Row } from './layout';
import { Text } from './text';
import { SPACING, TOUCH_TARGET_SIZE } from './tokens';

/** Leaves the current screen. A screen that a deep link opened has nothing below it and goes to Projects. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

export function BackButton({ isModal = false }: { isModal?: boolean }): ReactNode {
  return <IconButton icon={isModal ? X : ChevronLeft} label={isModal ? 'Close' : 'Back'} onPress={navigateBack} />;
}

type HeaderProps = {
  title: string;
  subtitle?: string;
  /** Shows Close in place of Back. */
  isModal?: boolean;
  /** One `IconButton`. */
  action?: ReactNode;
};

/** The header of a pushed screen: Back, a centred title and an optional action. */
export function Header({ title, subtitle, isModal, action }: HeaderProps): ReactNode {
  return (
    <HeaderBar>
      <BackButton isModal={isModal} />
      <Column isFlexible>
        <Text role="heading" variant="headline" align="center" isCompact numberOfLines={1}>
          {title}
        </Text>
        {subtitle !== undefined && (
          <Text variant="caption" color="muted" align="center" isCompact numberOfLines={1}>
            {subtitle}
          </Text>
        )}
      </Column>
      <View style={styles.action}>{action}</View>
    </HeaderBar>
  );
}

/** A header row without a title, for tab roots. Its children spread from edge to edge. */
export function HeaderBar({ children }: { children?: ReactNode }): ReactNode {
  return (
    <Row gap="sm" isSpread style={styles.bar}>
      {children}
    </Row>
  );
}

type LargeTitleProps = {
  title: string;
  subtitle?: string;
  /** For a screen without a `HeaderBar`. */
  hasTopMargin?: boolean;
};

/** The title of a tab root. It scrolls with the content. */
export function LargeTitle({ title, subtitle, hasTopMargin }: LargeTitleProps): ReactNode {
  return (
    <View style={[styles.largeTitle, hasTopMargin && styles.topMargin]}>
      <Text role="heading" variant="largeTitle" isCompact>
        {title}
      </Text>
      {subtitle ? (
        <Text variant="footnote" color="muted">
          {subtitle}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: TOUCH_TARGET_SIZE + SPACING.lg, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  topMargin: { marginTop: SPACING.xl },
  action: { minWidth: TOUCH_TARGET_SIZE },
  largeTitle: { gap: 2, paddingHorizontal: SPACING.xs },
});
