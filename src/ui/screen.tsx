import { createContext, use, useState, type ReactNode } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBottomInset } from './tab-bar';
import { createThemedStyles } from './theme';
import { MAX_CONTENT_WIDTH, SPACING } from './tokens';
import { useRefreshControl } from './use-refresh-control';

/** The height of the screen's footer above the keyboard, or null if the screen has no footer. */
const FooterHeightContext = createContext<number | null>(null);

type ScreenProps = {
  header?: ReactNode;
  /** Pinned to the bottom, and to the top of the keyboard while it is open. */
  footer?: ReactNode;
  /** For grids: the header and footer span a tablet's full width. */
  isWide?: boolean;
  children: ReactNode;
};

/** The frame of every screen. Its child is a `ScrollContent`, a `ListContent` or a grid. */
export function Screen({ header, footer, isWide = false, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  const widthStyle = !isWide && styles.contentWidth;

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right }]}>
      <View style={widthStyle}>{header}</View>
      <FooterHeightContext value={footer ? footerHeight : null}>
        <View style={styles.body}>{children}</View>
      </FooterHeightContext>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset - SPACING.sm }}
          style={[styles.footerBackground, { paddingBottom: bottomInset }]}
        >
          <View
            style={[styles.footer, widthStyle]}
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height + SPACING.sm)}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

/** Returns the padding that centres scrolling content on a tablet and lets it scroll clear of the bars below. */
export function useContentPadding(): Required<Pick<ViewStyle, 'paddingHorizontal' | 'paddingBottom'>> {
  const { left, right } = useSafeAreaInsets();
  const availableWidth = useWindowDimensions().width - left - right;
  const bottomInset = useBottomInset();
  const hasFooter = use(FooterHeightContext) !== null;
  return {
    paddingHorizontal: Math.max(0, availableWidth - MAX_CONTENT_WIDTH) / 2 + SPACING.lg,
    paddingBottom: (hasFooter ? 0 : bottomInset) + SPACING.lg,
  };
}

type ScrollContentProps = { onRefresh?: () => Promise<unknown>; children: ReactNode };

/** Scrolling content with 12 points between children. It keeps the focused field above the keyboard and footer. */
export function ScrollContent({ onRefresh, children }: ScrollContentProps): ReactNode {
  const styles = useStyles();
  return (
    <KeyboardAwareScrollView
      bottomOffset={(use(FooterHeightContext) ?? 0) + SPACING.xxl}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="interactive"
      refreshControl={useRefreshControl(onRefresh)}
      contentContainerStyle={[styles.scrollContent, useContentPadding()]}
    >
      {children}
    </KeyboardAwareScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  contentWidth: { alignSelf: 'center', width: '100%', maxWidth: MAX_CONTENT_WIDTH },
  footerBackground: { backgroundColor: colors.page },
  footer: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingTop: SPACING.sm },
  scrollContent: { flexGrow: 1, gap: SPACING.md, paddingTop: 2 },
}));
