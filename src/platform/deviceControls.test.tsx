import { impactAsync } from 'expo-haptics';
import { enableAppSwitcherProtectionAsync, preventScreenCaptureAsync } from 'expo-screen-capture';
import { Linking, Platform } from 'react-native';

import { deviceControls } from './deviceControls';

jest.mock('expo-haptics', () => ({ impactAsync: jest.fn(), ImpactFeedbackStyle: {} }));
jest.mock('expo-screen-capture', () => ({
  enableAppSwitcherProtectionAsync: jest.fn(async () => undefined),
  preventScreenCaptureAsync: jest.fn(async () => undefined),
}));

test('protects the preview with the call that the platform implements', () => {
  const expectedCall = Platform.select<unknown>({
    android: preventScreenCaptureAsync,
    ios: enableAppSwitcherProtectionAsync,
  });

  deviceControls.setPreviewProtection(true);

  expect(expectedCall).toHaveBeenCalledTimes(1);
});

test('handles the rejection of a device without haptics', () => {
  const rejection = Promise.reject(new Error('Haptics are unavailable'));
  const catchSpy = jest.spyOn(rejection, 'catch');
  jest.mocked(impactAsync).mockReturnValue(rejection);

  deviceControls.playHaptic('tick');

  expect(catchSpy).toHaveBeenCalled();
});

test('rejects when no app opens a URL', async () => {
  jest.spyOn(Linking, 'openURL').mockRejectedValue(new Error('No handler'));

  await expect(deviceControls.openUrl('mailto:dev@example.com')).rejects.toThrow('No handler');
});
