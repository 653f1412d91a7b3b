import { Linking, Platform } from 'react-native';

import type { Services } from '@/services';

import { createBrowserClipboard } from '../preview/browser-clipboard';
import { browserFilePicker, browserFileTransfers } from '../preview/browser-files';
import { browserSharing } from '../preview/browser-sharing';

/** Replaces the fakes that a person needs to be real with the phone's or the browser's own implementation. */
export async function addHostServices(fakeServices: Services): Promise<Services> {
  const openUrl = async (url: string): Promise<void> => void (await Linking.openURL(url));
  if (Platform.OS === 'web') {
    return {
      ...fakeServices,
      openUrl,
      clipboard: createBrowserClipboard(fakeServices.clipboard),
      filePicker: browserFilePicker,
      fileTransfers: browserFileTransfers,
      sharing: browserSharing,
      // A browser does not let a page set this header.
      userAgent: null,
    };
  }
  // Several device modules throw when a browser evaluates them.
  const { createDeviceServices } = await import('@/device/create-device-services');
  const { appLifecycle, authenticator, billing, clock, connectivity, platformUrls, tokenStore } = fakeServices;
  return {
    ...createDeviceServices(),
    appLifecycle,
    authenticator,
    billing,
    clock,
    connectivity,
    platformUrls,
    tokenStore,
  };
}
