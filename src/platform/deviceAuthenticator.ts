import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import type { DeviceAuthenticator } from '../types/dependencies';

export const deviceAuthenticator: DeviceAuthenticator = {
  async authenticate(promptMessage) {
    // `unavailable` unlocks the app, so no error code of a failed prompt is taken to mean it.
    if ((await getEnrolledLevelAsync()) === SecurityLevel.NONE) return 'unavailable';
    const { success } = await authenticateAsync({ promptMessage, disableDeviceFallback: false });
    return success ? 'success' : 'failure';
  },
};
