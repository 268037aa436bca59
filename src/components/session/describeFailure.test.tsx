import { Platform } from 'react-native';

import { describeFailure } from './describeFailure';

test('an unreachable host names the Local Network permission only on iOS', () => {
  const { message } = describeFailure({ code: 'unreachable' });

  expect(message.includes('Local Network')).toBe(Platform.OS === 'ios');
});
