import { setStringAsync } from 'expo-clipboard';

import { clipboard } from './clipboard';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

test('rejects when the system refuses to copy', async () => {
  jest.mocked(setStringAsync).mockRejectedValue(new Error('Clipboard error'));

  await expect(clipboard.setText('ssh-ed25519 AAAA')).rejects.toThrow('Clipboard error');
});
