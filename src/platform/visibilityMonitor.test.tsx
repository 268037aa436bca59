import { AppState } from 'react-native';

import { visibilityMonitor } from './visibilityMonitor';

test.each([
  ['active', 'active'],
  ['inactive', 'inactive'],
  ['background', 'background'],
  ['unknown', 'inactive'],
] as const)('reports the app state %s as %s', (status, expectedVisibility) => {
  const addEventListener = jest.spyOn(AppState, 'addEventListener');
  const listener = jest.fn();
  visibilityMonitor.subscribe(listener);

  addEventListener.mock.lastCall?.[1](status);

  expect(listener).toHaveBeenCalledWith(expectedVisibility);
});
