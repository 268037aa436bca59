import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
} from 'expo-haptics';
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Linking, Platform } from 'react-native';

import type { DeviceControls, HapticKind } from '../types/dependencies';

const KEEP_AWAKE_TAG = 'session';
const FULL_BLUR_INTENSITY = 1;

const HAPTICS: Record<HapticKind, () => Promise<void>> = {
  tick: () => impactAsync(ImpactFeedbackStyle.Light),
  success: () => notificationAsync(NotificationFeedbackType.Success),
  attention: () => notificationAsync(NotificationFeedbackType.Warning),
};

export const deviceControls: DeviceControls = {
  playHaptic: (kind) => ignoreRejection(HAPTICS[kind]()),
  setKeepAwake: (isEnabled) =>
    ignoreRejection(
      isEnabled ? activateKeepAwakeAsync(KEEP_AWAKE_TAG) : deactivateKeepAwake(KEEP_AWAKE_TAG),
    ),
  setPreviewProtection: (isEnabled) => ignoreRejection(setPreviewProtection(isEnabled)),
  async openUrl(url) {
    await Linking.openURL(url);
  },
};

/** Android takes its preview before the app can draw a cover; only FLAG_SECURE blanks it. */
function setPreviewProtection(isEnabled: boolean): Promise<void> {
  if (Platform.OS === 'android') {
    return isEnabled ? preventScreenCaptureAsync() : allowScreenCaptureAsync();
  }
  return isEnabled
    ? enableAppSwitcherProtectionAsync(FULL_BLUR_INTENSITY)
    : disableAppSwitcherProtectionAsync();
}

/** These calls reject on a device without the hardware, and while Android has no activity. */
function ignoreRejection(call: Promise<void>): void {
  call.catch(() => undefined);
}
