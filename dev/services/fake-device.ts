import { createStore, type StoreApi } from 'zustand/vanilla';

import { FREE_ENTITLEMENT, type Entitlement } from '@/domain/tier';
import type { AuthenticationMethod, AuthenticationResult, HapticFeedback, LifecycleState, TextFile } from '@/services';

export const STORE_BEHAVIORS = ['approve', 'cancel', 'refuse', 'leavePending', 'unreachable', 'wait'] as const;

export type FakePickedFile = { name: string; mimeType: string; content: string; byteCount?: number };
export type SavedFile = { fileName: string; mimeType: string; bytes: Uint8Array<ArrayBuffer> };

/** The simulated phone. Controls and tests change it with `setState`, and the fake services follow it. */
export type FakeDeviceState = {
  isOnline: boolean;
  lifecycleState: LifecycleState;
  authenticationMethod: AuthenticationMethod;
  /** With `wait`, the prompt stays open until this field changes. */
  authenticationResult: AuthenticationResult | 'wait';
  /** With `wait`, store calls stay pending until this field changes. */
  storeBehavior: (typeof STORE_BEHAVIORS)[number];
  storeEntitlement: Entitlement;
  tokensByRef: Record<string, string>;
  clipboardText: string;
  /** What the user chooses in the Files or Photos picker. An empty list cancels it. */
  pickerSelection: FakePickedFile[];

  // What the app has done to the device.
  authenticationPromptCount: number;
  tokenReadCount: number;
  isAppSwitcherPrivacyEnabled: boolean;
  hapticFeedbacks: HapticFeedback[];
  openedUrls: string[];
  sharedTexts: string[];
  sharedFiles: TextFile[];
  savedFiles: SavedFile[];
  /** Copies of picked files that have not been released. */
  temporaryFileCount: number;
};

export type FakeDevice = StoreApi<FakeDeviceState>;

export function createFakeDevice(initialState: Partial<FakeDeviceState> = {}): FakeDevice {
  return createStore<FakeDeviceState>(() => ({
    isOnline: true,
    lifecycleState: 'active',
    authenticationMethod: 'faceId',
    authenticationResult: 'success',
    storeBehavior: 'approve',
    storeEntitlement: FREE_ENTITLEMENT,
    tokensByRef: {},
    clipboardText: '',
    pickerSelection: [],
    authenticationPromptCount: 0,
    tokenReadCount: 0,
    isAppSwitcherPrivacyEnabled: false,
    hapticFeedbacks: [],
    openedUrls: [],
    sharedTexts: [],
    sharedFiles: [],
    savedFiles: [],
    temporaryFileCount: 0,
    ...initialState,
  }));
}

export function subscribeToField<Name extends keyof FakeDeviceState>(
  device: FakeDevice,
  name: Name,
  listener: (value: FakeDeviceState[Name]) => void,
): () => void {
  return device.subscribe((state, previousState) => {
    if (state[name] !== previousState[name]) {
      listener(state[name]);
    }
  });
}

export function waitForFieldChange(device: FakeDevice, name: keyof FakeDeviceState): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = subscribeToField(device, name, () => {
      unsubscribe();
      resolve();
    });
  });
}
