import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { randomUUID } from 'expo-crypto';
import { openURL } from 'expo-linking';

import type { Services } from '@/services';

import { deviceAppLifecycle } from './app-lifecycle';
import { deviceAppSwitcherPrivacy } from './app-switcher-privacy';
import { deviceAuthenticator } from './authenticator';
import { createStoreBilling } from './billing/store-billing';
import { storeBillingModule } from './billing/store-billing-module';
import { deviceClipboard } from './clipboard';
import { systemClock } from './clock';
import { createDeviceConnectivity } from './connectivity';
import { createDeviceFilePicker } from './file-picker';
import { deviceFileTransfers } from './file-transfers';
import { deviceHaptics } from './haptics';
import { createDeviceSharing } from './sharing';
import { secureTokenStore } from './token-store';

export function createDeviceServices(): Services {
  const appVersion = Constants.expoConfig?.version ?? 'unknown';
  return {
    appLifecycle: deviceAppLifecycle,
    appSwitcherPrivacy: deviceAppSwitcherPrivacy,
    appVersion,
    authenticator: deviceAuthenticator,
    billing: createStoreBilling(storeBillingModule),
    clipboard: deviceClipboard,
    clock: systemClock,
    connectivity: createDeviceConnectivity(),
    createId: randomUUID,
    filePicker: createDeviceFilePicker(),
    fileTransfers: deviceFileTransfers,
    haptics: deviceHaptics,
    keyValueStore: AsyncStorage,
    openUrl: async (url) => {
      await openURL(url);
    },
    platformUrls: {
      managementApiUrl: 'https://api.supabase.com',
      getStorageApiUrl: (projectRef) => `https://${projectRef}.supabase.co/storage/v1`,
    },
    sharing: createDeviceSharing(),
    tokenStore: secureTokenStore,
    userAgent: `Rowhelm/${appVersion}`,
  };
}
