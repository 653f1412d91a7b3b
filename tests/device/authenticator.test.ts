import {
  authenticateAsync,
  AuthenticationType,
  getEnrolledLevelAsync,
  SecurityLevel,
  supportedAuthenticationTypesAsync,
} from 'expo-local-authentication';
import { Platform } from 'react-native';

import { deviceAuthenticator } from '@/device/authenticator';

jest.mock('expo-local-authentication', () => ({
  ...jest.requireActual('expo-local-authentication'),
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  supportedAuthenticationTypesAsync: jest.fn(),
}));

test.each([
  [SecurityLevel.NONE, 'none'],
  [SecurityLevel.SECRET, 'passcode'],
  [SecurityLevel.BIOMETRIC_STRONG, Platform.OS === 'ios' ? 'faceId' : 'biometrics'],
])('security level %i is the method %s', async (level, expected) => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(level);
  jest.mocked(supportedAuthenticationTypesAsync).mockResolvedValue([AuthenticationType.FACIAL_RECOGNITION]);

  expect(await deviceAuthenticator.getMethod()).toBe(expected);
});

test.each([
  [{ success: true }, 'success'],
  [{ success: false, error: 'user_cancel' }, 'cancelled'],
  [{ success: false, error: 'system_cancel' }, 'cancelled'],
  [{ success: false, error: 'lockout' }, 'failed'],
] as const)('the result %j is %s', async (result, expected) => {
  jest.mocked(authenticateAsync).mockResolvedValue(result);

  expect(await deviceAuthenticator.authenticate('Unlock')).toBe(expected);
});

test('the prompt falls back to the device passcode', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  await deviceAuthenticator.authenticate('Unlock');

  expect(authenticateAsync).toHaveBeenLastCalledWith({ promptMessage: 'Unlock', disableDeviceFallback: false });
});
