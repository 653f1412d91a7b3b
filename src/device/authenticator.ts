import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
  type LocalAuthenticationError,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import type { Authenticator } from '@/services';

const CANCELLATION_ERRORS: readonly LocalAuthenticationError[] = ['user_cancel', 'system_cancel', 'app_cancel'];

export const deviceAuthenticator: Authenticator = {
  async getMethod() {
    const level = await getEnrolledLevelAsync();
    if (level === SecurityLevel.NONE) {
      return 'none';
    }
    if (level === SecurityLevel.SECRET) {
      return 'passcode';
    }
    if (Platform.OS !== 'ios') {
      return 'biometrics';
    }
    const types = await supportedAuthenticationTypesAsync();
    return types.includes(AuthenticationType.FACIAL_RECOGNITION) ? 'faceId' : 'touchId';
  },

  async authenticate(promptMessage) {
    const result = await authenticateAsync({ promptMessage, disableDeviceFallback: false });
    if (result.success) {
      return 'success';
    }
    return CANCELLATION_ERRORS.includes(result.error) ? 'cancelled' : 'failed';
  },
};
