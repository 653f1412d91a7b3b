import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import { createContext, use, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomFade } from './bottom-fade';
import { FloatingSurface } from './floating-surface';
import { Icon } from './icon';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { FLOATING_SHADOW, MAX_CONTENT_WIDTH, SPACING } from './tokens';
import { Touchable } from './touchable';

const TAB_BAR_HEIGHT = 62;

export type TabDefinition = { routeName: string; label: string; icon: LucideIcon };

/** True for screens that the tab bar floats above. */
export const HasTabBarContext = createContext(false);

function useBottomMargin(): number {
  return Math.max(useSafeAreaInsets().bottom, SPACING.md);
}

/** Returns the bottom padding that keeps content clear of the home indicator and, if present, the tab bar. */
export function useBottomInset(): number {
  const bottomMargin = useBottomMargin();
  return use(HasTabBarContext) ? bottomMargin + TAB_BAR_HEIGHT + SPACING.sm : bottomMargin;
}

export function TabBar({
  tabs,
  state,
  emitter,
  navigateToTab,
}: BottomTabBarProps & { tabs: readonly TabDefinition[] }): ReactNode {
  const styles = useStyles();
  const bottomMargin = useBottomMargin();
  const isKeyboardVisible = useKeyboardState((keyboard) => keyboard.isVisible);
  if (isKeyboardVisible) {
    return null;
  }

  function selectTab(routeKey: string, isSelected: boolean): void {
    // A nested stack listens for tabPress and returns to its first screen.
    const event = emitter.emit({ type: 'tabPress', target: routeKey, canPreventDefault: true });
    if (!isSelected && !event.defaultPrevented) {
      navigateToTab(routeKey);
    }
  }

  return (
    <>
      <BottomFade height={bottomMargin + TAB_BAR_HEIGHT} />
      <View style={[styles.container, { bottom: bottomMargin }]}>
        <FloatingSurface role="tablist" style={styles.capsule}>
          {state.routes.map((route, index) => {
            const tab = tabs.find(({ routeName }) => routeName === route.name);
            const isSelected = index === state.index;
            const color = isSelected ? 'accent' : 'default';
            return (
              tab && (
                <Touchable
                  key={route.key}
                  role="tab"
                  label={tab.label}
                  aria-selected={isSelected}
                  onPress={() => selectTab(route.key, isSelected)}
                  style={[styles.tab, isSelected && styles.selectedTab]}
                >
                  <Icon icon={tab.icon} size={22} color={color} />
                  <Text variant="badge" color={color} numberOfLines={1} maxFontSizeMultiplier={1} style={styles.label}>
                    {tab.label}
                  </Text>
                </Touchable>
              )
            );
          })}
        </FloatingSurface>
      </View>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: {
    position: 'absolute',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    paddingHorizontal: SPACING.lg,
  },
  capsule: {
    height: TAB_BAR_HEIGHT,
    flexDirection: 'row',
    padding: SPACING.xs,
    borderRadius: TAB_BAR_HEIGHT / 2,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.separator,
    boxShadow: FLOATING_SHADOW,
  },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2, borderRadius: TAB_BAR_HEIGHT / 2 },
  selectedTab: { backgroundColor: colors.fill },
  label: { fontSize: 10, fontWeight: '600' },
}));
