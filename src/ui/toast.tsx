import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, use, useEffect, useState, type ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import Animated, { FadeIn, FadeOut, ReduceMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useServices } from '@/services-context';

import { CapsuleButton } from './capsule-button';
import { Icon } from './icon';
import { Text } from './text';
import { createThemedStyles } from './theme';
import { FLOATING_SHADOW, MOTION, RADII, SPACING, TOUCH_TARGET_SIZE } from './tokens';

const VISIBLE_DURATION_MS = 2_500;
const VISIBLE_DURATION_WITH_ACTION_MS = 8_000;

type Toast = { message: string; action?: { label: string; onPress: () => void } };

const ShowToastContext = createContext<((toast: Toast) => void) | null>(null);

/** Returns a function that reports a completed action. A new toast replaces the visible one. */
export function useShowToast(): (toast: Toast) => void {
  const showToast = use(ShowToastContext);
  if (showToast === null) {
    throw new Error('useShowToast requires a ToastHost ancestor');
  }
  return showToast;
}

/** While `isSuspended` is true, a toast is neither announced nor timed out. */
export function ToastHost({ isSuspended, children }: { isSuspended: boolean; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const { clock } = useServices();
  const { top } = useSafeAreaInsets();
  const [toast, setToast] = useState<Toast | null>(null);

  useEffect(() => {
    if (toast === null || isSuspended) {
      return undefined;
    }
    AccessibilityInfo.announceForAccessibility(toast.message);
    return clock.startTimer(toast.action ? VISIBLE_DURATION_WITH_ACTION_MS : VISIBLE_DURATION_MS, () => setToast(null));
  }, [clock, toast, isSuspended]);

  function performAction(): void {
    setToast(null);
    toast?.action?.onPress();
  }

  return (
    <ShowToastContext value={setToast}>
      {children}
      {toast !== null && (
        <Animated.View
          entering={FadeIn.duration(MOTION.toastDurationMs).reduceMotion(ReduceMotion.Never)}
          exiting={FadeOut.duration(MOTION.toastDurationMs).reduceMotion(ReduceMotion.Never)}
          style={[styles.toast, { top: top + SPACING.sm }]}
        >
          <Icon icon={CircleCheck} size={18} color="success" />
          <Text variant="calloutStrong" numberOfLines={3} isCompact style={styles.message}>
            {toast.message}
          </Text>
          {toast.action && <CapsuleButton variant="link" label={toast.action.label} onPress={performAction} />}
        </Animated.View>
      )}
    </ShowToastContext>
  );
}

const useStyles = createThemedStyles((colors) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    // Leaves the header's buttons reachable.
    maxWidth: '66%',
    minHeight: TOUCH_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderWidth: 1,
    borderColor: colors.separator,
    borderRadius: RADII.card,
    backgroundColor: colors.card,
    boxShadow: FLOATING_SHADOW,
  },
  message: { flexShrink: 1, paddingVertical: SPACING.sm },
}));
