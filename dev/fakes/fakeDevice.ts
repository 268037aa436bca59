import type {
  AppVisibility,
  AppVisibilityMonitor,
  Clipboard,
  DeviceAuthenticator,
  DeviceControls,
  FilePicker,
  HapticKind,
  NetworkMonitor,
  PickResult,
} from '../../src/types/dependencies';
import type { ImageAttachment } from '../../src/types/reply';
import { ListenerSet } from './ListenerSet';

type AuthenticationResult = Awaited<ReturnType<DeviceAuthenticator['authenticate']>>;

export class FakeNetworkMonitor implements NetworkMonitor {
  private hasNetwork = true;
  private readonly listeners = new ListenerSet();

  isConnected = async () => this.hasNetwork;
  subscribe = (listener: () => void) => this.listeners.add(listener);

  /** Notifies the listeners even if the value is unchanged, as a switch between networks does. */
  setConnected(hasNetwork: boolean): void {
    this.hasNetwork = hasNetwork;
    this.listeners.emit();
  }
}

export class FakeVisibilityMonitor implements AppVisibilityMonitor {
  private visibility: AppVisibility = 'active';
  private readonly listeners = new ListenerSet<[AppVisibility]>();

  getVisibility = () => this.visibility;
  subscribe = (listener: (visibility: AppVisibility) => void) => this.listeners.add(listener);

  setVisibility(visibility: AppVisibility): void {
    this.visibility = visibility;
    this.listeners.emit(visibility);
  }
}

export class FakeDeviceAuthenticator implements DeviceAuthenticator {
  /** A pending promise keeps the system prompt open. */
  result: AuthenticationResult | Promise<AuthenticationResult> = 'success';
  /** Returned in order before `result` applies. */
  readonly queuedResults: AuthenticationResult[] = [];
  readonly promptTexts: string[] = [];

  authenticate = async (promptText: string) => {
    this.promptTexts.push(promptText);
    return this.queuedResults.shift() ?? this.result;
  };
}

/** An `Error` rejects the call, and a pending promise keeps the picker open. */
type PickOutcome<Value> = PickResult<Value> | Promise<PickResult<Value>> | Error;

async function settleOutcome<Value>(outcome: PickOutcome<Value>): Promise<PickResult<Value>> {
  if (outcome instanceof Error) throw outcome;
  return outcome;
}

export class FakeFilePicker implements FilePicker {
  keyFileResult: PickOutcome<string> = { status: 'cancelled' };
  imageResult: PickOutcome<ImageAttachment> = { status: 'cancelled' };

  pickKeyFile = () => settleOutcome(this.keyFileResult);
  pickImage = () => settleOutcome(this.imageResult);
}

export class FakeClipboard implements Clipboard {
  text = '';

  getText = async () => this.text;
  setText = async (text: string) => {
    this.text = text;
  };
}

export class FakeDeviceControls implements DeviceControls {
  readonly playedHaptics: HapticKind[] = [];
  readonly openedUrls: string[] = [];
  isKeepAwakeEnabled = false;
  isPreviewProtectionEnabled = false;

  playHaptic = (kind: HapticKind) => {
    this.playedHaptics.push(kind);
  };
  setKeepAwake = (isEnabled: boolean) => {
    this.isKeepAwakeEnabled = isEnabled;
  };
  setPreviewProtection = (isEnabled: boolean) => {
    this.isPreviewProtectionEnabled = isEnabled;
  };
  openUrl = async (url: string) => {
    this.openedUrls.push(url);
  };
}
