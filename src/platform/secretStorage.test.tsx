import { secretStorage } from './secretStorage';

const NAME = 'password.7b1f3c52-9a0e-4d6b-8c41-2f5e6a7d9b10';
const mockGetValue = jest.fn();
const mockSetValue = jest.fn();

// Only the native module is replaced, so the library still validates names and values.
jest.mock('expo-secure-store/build/ExpoSecureStore', () => ({
  WHEN_UNLOCKED_THIS_DEVICE_ONLY: 6,
  getValueWithKeyAsync: (...args: unknown[]) => mockGetValue(...args),
  setValueWithKeyAsync: (...args: unknown[]) => mockSetValue(...args),
}));

test('stores a secret for this device only', async () => {
  await secretStorage.setSecret(NAME, 'secret');

  expect(mockSetValue).toHaveBeenCalledWith('secret', NAME, { keychainAccessible: 6 });
});

test('returns undefined for a missing secret', async () => {
  mockGetValue.mockResolvedValue(null);

  expect(await secretStorage.getSecret(NAME)).toBeUndefined();
});

test('rejects when the keychain refuses a write', async () => {
  mockSetValue.mockRejectedValue(new Error('Keychain error'));

  await expect(secretStorage.setSecret(NAME, 'secret')).rejects.toThrow('Keychain error');
});
