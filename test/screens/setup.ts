import { Dimensions } from 'react-native';

// The default window is wide enough for the sidebar, and most users hold a phone.
Dimensions.set({ window: { ...Dimensions.get('window'), width: 390, height: 844 } });

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);
jest.mock(
  'react-native-safe-area-context',
  () =>
    jest.requireActual<{ default: unknown }>('react-native-safe-area-context/jest/mock').default,
);

// An animation that ends after unmounting starts the message's hide timer, which outlives the test.
jest.mock('react-native-flash-message', () => {
  const library = jest.requireActual<typeof import('react-native-flash-message')>(
    'react-native-flash-message',
  );
  const showMessage: typeof library.showMessage = (options) =>
    library.showMessage({ ...options, animated: false });
  return { ...library, __esModule: true, showMessage };
});

// The test renderer has no native views, and the sheet warns when its scroll view has no handle.
jest.mock('@gorhom/bottom-sheet/src/utilities/findNodeHandle', () => ({ findNodeHandle: () => 1 }));
