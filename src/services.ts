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
};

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
  haptics: Haptics;
  keyValueStore: KeyValueStore;
  openUrl: (url: string) => Promise<void>;
  platformUrls: PlatformUrls;
  sharing: Sharing;
  tokenStore: TokenStore;
};
