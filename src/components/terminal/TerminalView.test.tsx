import { act, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { DESKTOP_SIZE } from '../../../dev/demo/DemoPane';
import { pressButton, pressControl } from '../../../test/screens/interactions';
import { PAGE_SIZE, renderTerminal } from '../../../test/screens/renderTerminal';

beforeEach(() => jest.useFakeTimers());

describe('the attachment', () => {
  test("gives the pane the page's size and input", async () => {
    const { pane, emitFromPage } = await renderTerminal();

    await emitFromPage({ type: 'input', data: 'ls' });

    expect(pane.size).toEqual(PAGE_SIZE);
    expect(pane.receivedText).toBe('ls');
  });

  test('ends when the user goes back', async () => {
    const { pane } = await renderTerminal();

    await pressButton('Back');

    await waitFor(() => expect(pane.size).toEqual(DESKTOP_SIZE));
  });

  test('ends in the background and returns with the app', async () => {
    const { pane, dependencies } = await renderTerminal();

    await act(async () => dependencies.visibilityMonitor.setVisibility('background'));
    await waitFor(() => expect(pane.size).toEqual(DESKTOP_SIZE));

    await act(async () => dependencies.visibilityMonitor.setVisibility('active'));
    await waitFor(() => expect(pane.size).toEqual(PAGE_SIZE));
  });

  test('disables the keys while the host is disconnected', async () => {
    const { host } = await renderTerminal();

    await act(async () => host.sshHost.dropConnections());

    expect(screen.getByRole('button', { name: 'Esc' })).toBeDisabled();
  });

  test('offers to attach again after the host detached it', async () => {
    const { host, emitFromPage } = await renderTerminal();
    const { channelHandlers } = host.sshHost;
    const handlers = new Map(channelHandlers);
    channelHandlers.set('tmux-attach', (_, channel) => {
      channel.exit(0);
      return {};
    });
    await emitFromPage({ type: 'loaded' });
    await emitFromPage({ type: 'resize', ...PAGE_SIZE });
    await screen.findByText('Terminal detached');
    handlers.forEach((handler, name) => channelHandlers.set(name, handler));

    await pressButton('Attach again');

    await waitFor(() => expect(screen.getByRole('button', { name: 'Esc' })).toBeEnabled());
  });
});

describe('the appearance', () => {
  test('reaches the page while the sheet is open', async () => {
    const { listPageMessages } = await renderTerminal();
    await pressButton('Theme and size');

    await pressControl('radio', 'Solarized light');
    await pressButton('Increase type size');

    expect(listPageMessages('setAppearance').at(-1)).toMatchObject({
      theme: 'solarized-light',
      fontSize: 15,
    });
  });

  test('follows a pinch, up to the largest size', async () => {
    const { emitFromPage } = await renderTerminal();

    await emitFromPage({ type: 'pinch', fontSize: 24 });

    await pressButton('Theme and size');
    expect(screen.getByText('24 pt')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Increase type size' })).toBeDisabled();
  });
});

describe('the clipboard', () => {
  test('receives the selection', async () => {
    const { dependencies, emitFromPage } = await renderTerminal();
    await emitFromPage({ type: 'selectionChanged', text: 'src/app.ts' });

    await pressButton('Copy');

    expect(dependencies.clipboard.text).toBe('src/app.ts');
  });

  test('is reported when it has no text to paste', async () => {
    await renderTerminal();

    await pressButton('More actions');
    await pressButton('Paste');

    expect(await screen.findByText('Nothing to paste')).toBeOnTheScreen();
  });
});

test('one press hides the keyboard', async () => {
  const { emitFromPage, listPageMessages } = await renderTerminal();
  await emitFromPage({ type: 'inputFocusChanged', isFocused: true });

  await pressButton('Hide keyboard');

  expect(listPageMessages('setInputFocused')).toMatchObject([{ isFocused: false }]);
});

describe('on a phone in landscape', () => {
  const portrait = Dimensions.get('window');

  afterEach(() => {
    jest.mocked(useKeyboardState).mockReturnValue(false);
    act(() => Dimensions.set({ window: portrait }));
  });

  test('the header gives way to the keyboard, which can still be hidden', async () => {
    const { emitFromPage } = await renderTerminal();
    await emitFromPage({ type: 'inputFocusChanged', isFocused: true });
    jest.mocked(useKeyboardState).mockReturnValue(true);

    await act(async () => Dimensions.set({ window: { ...portrait, width: 844, height: 390 } }));

    expect(screen.queryByRole('button', { name: 'More actions' })).toBeNull();
    expect(screen.getByRole('button', { name: 'Hide keyboard' })).toBeOnTheScreen();
  });
});
