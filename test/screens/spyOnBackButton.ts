import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

type BackListener = Parameters<typeof BackHandler.addEventListener>[1];

/** Call before rendering. Returns a function that presses Android's back button. */
export function spyOnBackButton(): () => Promise<void> {
  let listeners: BackListener[] = [];
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, listener) => {
    listeners = [listener, ...listeners];
    return { remove: () => (listeners = listeners.filter((other) => other !== listener)) };
  });
  // As on Android, the newest listener runs first, and one that returns true ends the event.
  return () =>
    act(async () => {
      listeners.some((listener) => listener({ type: 'hardwareBackPress', timeStamp: Date.now() }));
    });
}
