import type { AuthenticationResult, KeyValueStore, Services, TextFile, TokenStore } from '@/services';

import appConfig from '../../app.json';
import { createFakeBilling } from './fake-billing';
import type { FakeClock } from './fake-clock';
import { subscribeToField, waitForFieldChange, type FakeDevice } from './fake-device';
import { createFakeFileServices } from './fake-files';

export type FakeServiceOptions = {
  device: FakeDevice;
  clock: FakeClock;
  platformUrl: string;
  keyValueStore: KeyValueStore;
  createId: () => string;
};

/** Services that act only on `device` and on the fake platform. */
export function createFakeServices({
  device,
  clock,
  platformUrl,
  keyValueStore,
  createId,
}: FakeServiceOptions): Services {
  async function getAuthenticationResult(): Promise<AuthenticationResult> {
    const result = device.getState().authenticationResult;
    return result === 'wait'
      ? waitForFieldChange(device, 'authenticationResult').then(getAuthenticationResult)
      : result;
  }

  async function recordSharedFile(file: TextFile): Promise<void> {
    device.setState((state) => ({ sharedFiles: [...state.sharedFiles, file] }));
  }

  return {
    ...createFakeFileServices(device),
    appLifecycle: { subscribe: (listener) => subscribeToField(device, 'lifecycleState', listener) },
    appSwitcherPrivacy: {
      setEnabled: async (isEnabled) => device.setState({ isAppSwitcherPrivacyEnabled: isEnabled }),
    },
    appVersion: appConfig.expo.version,
    authenticator: {
      getMethod: async () => device.getState().authenticationMethod,
      authenticate() {
        device.setState((state) => ({ authenticationPromptCount: state.authenticationPromptCount + 1 }));
        return getAuthenticationResult();
      },
    },
    billing: createFakeBilling(device),
    clipboard: {
      getText: async () => device.getState().clipboardText,
      setText: async (clipboardText) => device.setState({ clipboardText }),
    },
    clock,
    connectivity: {
      subscribe(listener) {
        listener(device.getState().isOnline);
        return subscribeToField(device, 'isOnline', listener);
      },
    },
    createId,
    haptics: {
      playFeedback: (feedback) =>
        device.setState((state) => ({ hapticFeedbacks: [...state.hapticFeedbacks, feedback] })),
    },
    keyValueStore,
    openUrl: async (url) => device.setState((state) => ({ openedUrls: [...state.openedUrls, url] })),
    platformUrls: {
      managementApiUrl: platformUrl,
      getStorageApiUrl: (projectRef) => `${platformUrl}/project-hosts/${projectRef}/storage/v1`,
    },
    sharing: {
      shareText: async (text) => device.setState((state) => ({ sharedTexts: [...state.sharedTexts, text] })),
      shareTextFile: recordSharedFile,
      sharePdf: (fileName, html) => recordSharedFile({ fileName, mimeType: 'application/pdf', content: html }),
      async shareViewImage(fileName, viewRef) {
        if (viewRef.current === null) {
          throw new Error(`viewRef for ${fileName} is not mounted`);
        }
        await recordSharedFile({ fileName, mimeType: 'image/png', content: '' });
      },
    },
    tokenStore: createFakeTokenStore(device),
    userAgent: `Rowhelm/${appConfig.expo.version}`,
  };
}

function createFakeTokenStore(device: FakeDevice): TokenStore {
  return {
    async getToken(tokenRef) {
      device.setState((state) => ({ tokenReadCount: state.tokenReadCount + 1 }));
      return device.getState().tokensByRef[tokenRef] ?? null;
    },
    setToken: async (tokenRef, token) =>
      device.setState((state) => ({ tokensByRef: { ...state.tokensByRef, [tokenRef]: token } })),
    async deleteToken(tokenRef) {
      const entries = Object.entries(device.getState().tokensByRef).filter(([otherRef]) => otherRef !== tokenRef);
      device.setState({ tokensByRef: Object.fromEntries(entries) });
    },
    deleteAllTokens: async () => device.setState({ tokensByRef: {} }),
  };
}
