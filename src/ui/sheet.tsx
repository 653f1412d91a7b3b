import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { Portal } from '@gorhom/portal';
import { useIsFocused } from 'expo-router';
import { useEffect, type ReactNode } from 'react';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import Animated, { FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOpenSheetRegistration } from './sheet-host';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { MAX_CONTENT_WIDTH, MOTION, RADII, SPACING } from './tokens';
import { useAndroidBack } from './use-android-back';

const ANIMATION_CONFIG = { duration: MOTION.sheetDurationMs };
const EXIT_ANIMATION = FadeOut.duration(MOTION.toastDurationMs);

export type SheetProps = {
  title: string;
  /** Text, or a row with a tag. */
  subtitle?: ReactNode;
  /** Called when the user dismisses the sheet. The caller then stops rendering it. */
  onClose: () => void;
  children: ReactNode;
};

/**
 * A detached bottom sheet that is open while it is rendered and its screen is focused. Tall content scrolls.
 * The content renders in a portal: it has the app's and the profile's contexts, but none of its screen's.
 */
export function Sheet(props: SheetProps): ReactNode {
  return (
    useIsFocused() && (
      <Portal>
        <OpenSheet {...props} />
      </Portal>
    )
  );
}

function OpenSheet({ title, subtitle, onClose, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const frame = useWindowDimensions();
  useOpenSheetRegistration();
  useAndroidBack(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  const topInset = insets.top + SPACING.md;
  // Lower than a screen's footer, whose button would otherwise show beside the sheet's rounder corners.
  const bottomInset = Math.max(insets.bottom, SPACING.md) - SPACING.xs - 2;
  return (
    <Animated.View
      role="dialog"
      aria-label={title}
      aria-modal
      onAccessibilityEscape={onClose}
      exiting={EXIT_ANIMATION}
      style={StyleSheet.absoluteFill}
    >
      <BottomSheet
        // An open sheet does not follow a change of the window's size, such as a rotation.
        key={`${frame.width}x${frame.height}`}
        detached
        enablePanDownToClose
        accessible={false}
        accessibilityRole={null}
        topInset={topInset}
        bottomInset={bottomInset}
        maxDynamicContentSize={frame.height - topInset - bottomInset}
        animationConfigs={ANIMATION_CONFIG}
        backdropComponent={Backdrop}
        onClose={onClose}
        style={[styles.sheet, { marginHorizontal: Math.max(SPACING.md, (frame.width - MAX_CONTENT_WIDTH) / 2) }]}
        backgroundStyle={styles.background}
        handleIndicatorStyle={styles.handle}
      >
        <BottomSheetScrollView bounces={false} keyboardShouldPersistTaps="handled">
          <View style={styles.content}>
            <View style={styles.heading}>
              <Text role="heading" variant="title" numberOfLines={3}>
                {title}
              </Text>
              {typeof subtitle === 'string' ? (
                <Text variant="footnote" color="muted">
                  {subtitle}
                </Text>
              ) : (
                subtitle
              )}
            </View>
            {children}
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </Animated.View>
  );
}

/** Extends its `ListRow` children to the edges of the sheet. */
export function SheetRows({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().rows}>{children}</View>;
}

function Backdrop(props: BottomSheetBackdropProps): ReactNode {
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.45}
      accessibilityLabel="Dismiss sheet"
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: { overflow: 'hidden', borderRadius: RADII.sheet },
  background: { borderRadius: RADII.sheet, backgroundColor: colors.card },
  handle: { width: 32, backgroundColor: colors.separator },
  content: { gap: SPACING.md, paddingHorizontal: 20, paddingTop: SPACING.xs, paddingBottom: SPACING.lg },
  heading: { gap: SPACING.xs },
  rows: { marginHorizontal: -SPACING.lg },
}));
