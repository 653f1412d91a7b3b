import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics';

import type { HapticFeedback, Haptics } from '@/services';

const FEEDBACK_PLAYERS: Record<HapticFeedback, () => Promise<void>> = {
  selection: () => selectionAsync(),
  warning: () => notificationAsync(NotificationFeedbackType.Warning),
  success: () => notificationAsync(NotificationFeedbackType.Success),
};

export const deviceHaptics: Haptics = {
  playFeedback(feedback) {
    // The call rejects on a device without a vibration motor, which must not fail the user's action.
    void Promise.allSettled([FEEDBACK_PLAYERS[feedback]()]);
  },
};
