import { addEventListener, configure, type NetInfoState } from '@react-native-community/netinfo';
import { getStringAsync, setStringAsync } from 'expo-clipboard';
import { notificationAsync } from 'expo-haptics';
import * as screenCapture from 'expo-screen-capture';
import { AppState, Platform } from 'react-native';

import { deviceAppLifecycle } from '@/device/app-lifecycle';
import { deviceAppSwitcherPrivacy } from '@/device/app-switcher-privacy';
import { deviceClipboard } from '@/device/clipboard';
import { systemClock } from '@/device/clock';
import { createDeviceConnectivity } from '@/device/connectivity';
import { deviceHaptics } from '@/device/haptics';

jest.mock('expo-clipboard');
jest.mock('expo-haptics');
jest.mock('expo-screen-capture');

beforeEach(() => jest.clearAllMocks());

test('NetInfo never polls its reachability URL', () => {
  createDeviceConnectivity();

  expect(jest.mocked(configure).mock.lastCall![0].reachabilityShouldRun!()).toBe(false);
});

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %s is reported as online: %s', (isConnected, expected) => {
  const listener = jest.fn();
  createDeviceConnectivity().subscribe(listener);

  jest.mocked(addEventListener).mock.lastCall![0]({ isConnected, isInternetReachable: false } as NetInfoState);

  expect(listener).toHaveBeenCalledWith(expected);
});

test.each([
  ['background', 'background'],
  ['active', 'active'],
  ['unknown', 'inactive'],
] as const)('the app state %s is reported as %s', (status, expected) => {
  const listener = jest.fn();
  deviceAppLifecycle.subscribe(listener);

  jest.mocked(AppState.addEventListener).mock.lastCall![1](status);

  expect(listener).toHaveBeenCalledWith(expected);
});

test.each([
  [true, Platform.OS === 'ios' ? 'enableAppSwitcherProtectionAsync' : 'preventScreenCaptureAsync'],
  [false, Platform.OS === 'ios' ? 'disableAppSwitcherProtectionAsync' : 'allowScreenCaptureAsync'],
] as const)('app switcher privacy %s calls %s', async (isEnabled, functionName) => {
  await deviceAppSwitcherPrivacy.setEnabled(isEnabled);

  expect(screenCapture[functionName]).toHaveBeenCalledTimes(1);
});

test('a warning plays the warning notification', () => {
  jest.mocked(notificationAsync).mockRejectedValue(new Error('The device has no vibrator'));

  deviceHaptics.playFeedback('warning');

  expect(notificationAsync).toHaveBeenCalledWith('warning');
});

test('copying passes the text unchanged', async () => {
  await deviceClipboard.setText(' a\r\n');

  expect(setStringAsync).toHaveBeenCalledWith(' a\r\n');
});

test('a denied paste resolves the empty text that the library documents', async () => {
  jest.mocked(getStringAsync).mockResolvedValue('');

  expect(await deviceClipboard.getText()).toBe('');
});

test('a cancelled timer does not run', async () => {
  const callback = jest.fn();

  systemClock.startTimer(0, callback)();
  await new Promise<void>((resolve) => systemClock.startTimer(0, resolve));

  expect(callback).not.toHaveBeenCalled();
});
