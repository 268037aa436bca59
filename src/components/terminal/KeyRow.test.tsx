import { act, screen, userEvent } from '@testing-library/react-native';

import { pressControl, sendEvent } from '../../../test/screens/interactions';
import { renderTerminal } from '../../../test/screens/renderTerminal';

beforeEach(() => jest.useFakeTimers());

async function holdKey(name: string, duration: number): Promise<void> {
  await userEvent.longPress(screen.getByRole('button', { name }), { duration });
}

test('Ctrl plays a haptic and shows as armed until the page has used it', async () => {
  const { dependencies, emitFromPage } = await renderTerminal();

  await pressControl('switch', 'Ctrl');
  expect(screen.getByRole('switch', { name: 'Ctrl' })).toBeChecked();
  expect(dependencies.deviceControls.playedHaptics).toEqual(['tick']);

  await emitFromPage({ type: 'controlDisarmed' });
  expect(screen.getByRole('switch', { name: 'Ctrl' })).not.toBeChecked();
});

test('a second press disarms Ctrl', async () => {
  const { listPageMessages } = await renderTerminal();

  await pressControl('switch', 'Ctrl');
  await pressControl('switch', 'Ctrl');

  expect(listPageMessages('setControlArmed')).toMatchObject([
    { isArmed: true },
    { isArmed: false },
  ]);
});

test.each([
  [390, false, []],
  [410, true, ['tick']],
])('Tab held for %i ms sends one key with shiftKey %s', async (duration, shiftKey, haptics) => {
  const { dependencies, listPageMessages } = await renderTerminal();

  await holdKey('Tab', duration);

  expect(listPageMessages('pressKey')).toEqual([{ type: 'pressKey', key: 'Tab', shiftKey }]);
  expect(dependencies.deviceControls.playedHaptics).toEqual(haptics);
});

test('an arrow repeats until it is released', async () => {
  const { listPageMessages } = await renderTerminal();
  const key = screen.getByRole('button', { name: 'Down arrow' });

  await sendEvent(key, 'longPress');
  await act(() => jest.advanceTimersByTimeAsync(200));
  await sendEvent(key, 'pressOut');
  await act(() => jest.advanceTimersByTimeAsync(200));

  expect(listPageMessages('pressKey')).toHaveLength(4);
});
