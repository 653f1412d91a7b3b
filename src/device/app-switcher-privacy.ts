import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { AppSwitcherPrivacy } from '@/services';

const MAX_BLUR_INTENSITY = 1;

export const deviceAppSwitcherPrivacy: AppSwitcherPrivacy = {
  setEnabled(isEnabled) {
    if (Platform.OS === 'ios') {
      return isEnabled ? enableAppSwitcherProtectionAsync(MAX_BLUR_INTENSITY) : disableAppSwitcherProtectionAsync();
    }
    // Android hides the task's preview through FLAG_SECURE, which also blocks screenshots.
    return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  },
};
