import type { RefObject } from 'react';
import type { HostInstance } from 'react-native';

import type { BillingPeriod, Entitlement, Offer, PaidTier } from '@/domain/tier';

export type Unsubscribe = () => void;

/** Every method except `subscribe` rejects with `BillingError`. */
export type Billing = {
  getOffers(): Promise<Offer[]>;
  purchase(tier: PaidTier, period: BillingPeriod): Promise<Entitlement>;
  restore(): Promise<Entitlement>;
  getEntitlement(): Promise<Entitlement>;
  /** Calls `listener` when a purchase changes outside `purchase`, such as a renewal or an approval. */
  subscribe(listener: () => void): Unsubscribe;
  manageSubscriptionUrl: string;
};

export type TokenStore = {
  /** Resolves null if `tokenRef` is absent or cannot be decrypted. */
  getToken(tokenRef: string): Promise<string | null>;
  setToken(tokenRef: string, token: string): Promise<void>;
  deleteToken(tokenRef: string): Promise<void>;
  deleteAllTokens(): Promise<void>;
};

/** The subset of AsyncStorage that the app uses. */
export type KeyValueStore = {
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  setItem(key: string, value: string): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
};

/** The strongest enrolled method; `none` means that the device has no passcode. */
export type AuthenticationMethod = 'faceId' | 'touchId' | 'biometrics' | 'passcode' | 'none';
export type AuthenticationResult = 'success' | 'cancelled' | 'failed';

export type Authenticator = {
  getMethod(): Promise<AuthenticationMethod>;
  authenticate(promptMessage: string): Promise<AuthenticationResult>;
};

export type Clock = {
  /** Milliseconds since the Unix epoch. The user can change this clock. */
  getTime(): number;
  /** Milliseconds from an arbitrary origin. It never decreases, but can stop while the device sleeps. */
  getMonotonicTime(): number;
  /** Calls `callback` once after `delayMs`. Returns a function that cancels the timer. */
  startTimer(delayMs: number, callback: () => void): () => void;
};

export type Connectivity = {
  /** Calls `listener` with the current value and then on every change. */
  subscribe(listener: (isOnline: boolean) => void): Unsubscribe;
};

export type LifecycleState = 'active' | 'inactive' | 'background';

export type AppLifecycle = {
  subscribe(listener: (state: LifecycleState) => void): Unsubscribe;
};

export type AppSwitcherPrivacy = {
  setEnabled(isEnabled: boolean): Promise<void>;
};

export type HapticFeedback = 'selection' | 'warning' | 'success';

export type Haptics = {
  playFeedback(feedback: HapticFeedback): void;
};

export type Clipboard = {
  getText(): Promise<string>;
  setText(text: string): Promise<void>;
};

export type TextFile = { fileName: string; mimeType: string; content: string };

export type Sharing = {
  shareText(text: string): Promise<void>;
  /** Writes `file` to a temporary directory and opens the share sheet with it. */
  shareTextFile(file: TextFile): Promise<void>;
  /** Prints `html` to a temporary PDF file and shares it. */
  sharePdf(fileName: string, html: string): Promise<void>;
  /** Captures a mounted view as a temporary PNG file and shares it. */
  shareViewImage(fileName: string, viewRef: RefObject<HostInstance | null>): Promise<void>;
};

export type FileSource = 'files' | 'photos';

/** A temporary copy of a file that the user chose. */
export type PickedFile = { uri: string; name: string; mimeType: string; byteCount: number };

export type FilePicker = {
  /** Resolves an empty list if the user cancels. */
  pickFiles(source: FileSource, options: { allowsMultiple: boolean }): Promise<PickedFile[]>;
  /** Deletes the temporary copy. */
  releaseFile(file: PickedFile): void;
};

type TransferRequest = { url: string; signal: AbortSignal; onProgress: (transferredByteCount: number) => void };

export type UploadRequest = TransferRequest & { file: PickedFile; headers: Record<string, string> };
export type UploadResponse = { status: number; headers: Record<string, string>; body: string };

export type DownloadRequest = TransferRequest & {
  /** Untrusted; it must not select a directory. */
  fileName: string;
  mimeType: string;
  /** Awaited between the end of the transfer and the system's dialog for saving the file. */
  waitUntilDialogAllowed: () => Promise<void>;
};

/** Streams between the disk and the network. Both methods reject with `AppError`. */
export type FileTransfers = {
  /** Sends the file as the body of a PUT. Resolves for every HTTP status, with header names in lower case. */
  uploadFile(request: UploadRequest): Promise<UploadResponse>;
  /** Downloads to a temporary file and lets the user save it. A failure leaves no file. */
  downloadFile(request: DownloadRequest): Promise<DownloadOutcome>;
};

/** The share sheet does not report whether the user saved a `shared` file. */
export type DownloadOutcome = 'saved' | 'shared';

export type PlatformUrls = {
  managementApiUrl: string;
  getStorageApiUrl(projectRef: string): string;
};

/** Everything that the app takes from the device. Each entry point passes one implementation to `Root`. */
export type Services = {
  appLifecycle: AppLifecycle;
  appSwitcherPrivacy: AppSwitcherPrivacy;
  appVersion: string;
  authenticator: Authenticator;
  billing: Billing;
  clipboard: Clipboard;
  clock: Clock;
  connectivity: Connectivity;
  createId: () => string;
  filePicker: FilePicker;
  fileTransfers: FileTransfers;
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  openUrl: (url: string) => Promise<void>;
  platformUrls: PlatformUrls;
  sharing: Sharing;
  tokenStore: TokenStore;
  /** Sent to the Storage API, which refuses a secret key from a browser's User-Agent. Null keeps the default. */
  userAgent: string | null;
};
