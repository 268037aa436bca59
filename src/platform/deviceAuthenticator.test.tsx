import { authenticateAsync, getEnrolledLevelAsync, SecurityLevel } from 'expo-local-authentication';

import { deviceAuthenticator } from './deviceAuthenticator';

jest.mock('expo-local-authentication', () => ({
  authenticateAsync: jest.fn(),
  getEnrolledLevelAsync: jest.fn(),
  SecurityLevel: { NONE: 0, SECRET: 1 },
}));

beforeEach(() => jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.SECRET));

test('accepts the passcode on a device without biometrics', async () => {
  jest.mocked(authenticateAsync).mockResolvedValue({ success: true });

  expect(await deviceAuthenticator.authenticate('Unlock')).toBe('success');
  expect(authenticateAsync).toHaveBeenCalledWith({
    promptMessage: 'Unlock',
    disableDeviceFallback: false,
  });
});

test.each(['user_cancel', 'lockout', 'not_available'] as const)(
  'treats the error %s as a failure',
  async (error) => {
    jest.mocked(authenticateAsync).mockResolvedValue({ success: false, error });

    expect(await deviceAuthenticator.authenticate('Unlock')).toBe('failure');
  },
);

test('is unavailable on a device without a passcode', async () => {
  jest.mocked(getEnrolledLevelAsync).mockResolvedValue(SecurityLevel.NONE);

  expect(await deviceAuthenticator.authenticate('Unlock')).toBe('unavailable');
});
