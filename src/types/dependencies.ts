import type { ImageAttachment } from './reply';

/** The device keychain. Names match `^[\w.-]+$`. */
export interface SecretStorage {
  getSecret(name: string): Promise<string | undefined>;
  setSecret(name: string, secret: string): Promise<void>;
  deleteSecret(name: string): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export interface DeviceAuthenticator {
  /** Uses biometrics, or else the device passcode. `unavailable` means that neither is set up. */
  authenticate(promptText: string): Promise<'success' | 'failure' | 'unavailable'>;
}

export interface NetworkMonitor {
  /** True for any network, including a local one without internet access. */
  isConnected(): Promise<boolean>;
  /** `listener` runs when the network changes. Returns the disposer. */
  subscribe(listener: () => void): () => void;
}

export type AppVisibility = 'active' | 'inactive' | 'background';

export interface AppVisibilityMonitor {
  getVisibility(): AppVisibility;
  subscribe(listener: (visibility: AppVisibility) => void): () => void;
}

export type PickResult<Value> =
  { status: 'picked'; value: Value } | { status: 'cancelled' } | { status: 'tooLarge' };

export interface FilePicker {
  /** Refuses a file over `MAX_KEY_FILE_BYTES`. Rejects if the file cannot be read. */
  pickKeyFile(): Promise<PickResult<string>>;
  /** Refuses an image over `MAX_IMAGE_BYTES`; downscales and converts any other to PNG. */
  pickImage(): Promise<PickResult<ImageAttachment>>;
}

export interface Clipboard {
  getText(): Promise<string>;
  setText(text: string): Promise<void>;
}

export type HapticKind = 'tick' | 'success' | 'attention';

export interface DeviceControls {
  playHaptic(kind: HapticKind): void;
  setKeepAwake(isEnabled: boolean): void;
  /** Hides the app's content in the system's app switcher. */
  setPreviewProtection(isEnabled: boolean): void;
  /** Opens `url` in another app. */
  openUrl(url: string): Promise<void>;
}
