import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import { deviceAppLifecycle } from '@/device/app-lifecycle';

import { createDevEnvironment, type DevEnvironment } from './dev-environment';
import { createFakeDevice, subscribeToField, type FakeDevice } from './services/fake-device';
import { createMemoryKeyValueStore } from './services/memory-key-value-store';

const DEVICE_STORAGE_KEY = 'dev/fake-device';

declare global {
  /** Set by the dev entry, for the preview page around its frame and for the browser tests. */
  var devEnvironment: DevEnvironment;
  /** Set by the browser tests before the page loads. */
  var browserTestSetup:
    | {
        platformUrl: string;
        storedEntries: Record<string, string>;
        prepareEnvironment(environment: DevEnvironment): Promise<void>;
      }
    | undefined;
}

function getPlatformUrl(): string {
  const host = Platform.OS === 'web' ? '127.0.0.1' : Constants.expoConfig?.hostUri?.split(':')[0];
  return globalThis.browserTestSetup?.platformUrl ?? `http://${host}:${process.env.EXPO_PUBLIC_PLATFORM_PORT}`;
}

/** The fake keychain and the fake store account survive a reload. */
async function loadFakeDevice(): Promise<FakeDevice> {
  const device = createFakeDevice(JSON.parse((await AsyncStorage.getItem(DEVICE_STORAGE_KEY)) ?? '{}'));
  function saveDevice(): void {
    const { tokensByRef, storeEntitlement } = device.getState();
    void AsyncStorage.setItem(DEVICE_STORAGE_KEY, JSON.stringify({ tokensByRef, storeEntitlement }));
  }
  subscribeToField(device, 'tokensByRef', saveDevice);
  subscribeToField(device, 'storeEntitlement', saveDevice);
  return device;
}

export async function loadDevEnvironment(): Promise<DevEnvironment> {
  const device = await loadFakeDevice();
  const testSetup = globalThis.browserTestSetup;
  // A browser limits AsyncStorage to about 5 MB, which is less than a full history.
  const keyValueStore = testSetup ? createMemoryKeyValueStore(testSetup.storedEntries) : AsyncStorage;
  const environment = createDevEnvironment({
    device,
    platformUrl: getPlatformUrl(),
    keyValueStore,
    createId: randomUUID,
  });
  if (Platform.OS !== 'web') {
    deviceAppLifecycle.subscribe((lifecycleState) => device.setState({ lifecycleState }));
  }
  await testSetup?.prepareEnvironment(environment);
  globalThis.devEnvironment = environment;
  return environment;
}
