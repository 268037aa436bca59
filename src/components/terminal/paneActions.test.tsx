import { act, screen, waitFor } from '@testing-library/react-native';

import { fillFields, pressButton } from '../../../test/screens/interactions';
import { PAGE_SIZE, renderTerminal } from '../../../test/screens/renderTerminal';

/** A message is drawn above an open dialog or sheet, which hides it from the default queries. */
const BESIDE_MODAL = { includeHiddenElements: true };

beforeEach(() => jest.useFakeTimers());

async function selectMenuItem(name: string): Promise<void> {
  await pressButton('More actions');
  await pressButton(name);
}

async function renamePane(title: string): Promise<void> {
  await selectMenuItem('Rename pane');
  await fillFields({ 'Pane name': title });
  await pressButton('Rename');
}

describe('Rename pane', () => {
  test('shows the trimmed name in the header', async () => {
    await renderTerminal();

    await renamePane(' api\r\n');

    expect(await screen.findByRole('heading', { name: 'api' })).toBeOnTheScreen();
  });

  test.each([
    [' ', 'Enter a name.'],
    ['x'.repeat(41), 'Use 40 characters or fewer.'],
  ])('refuses %j', async (title, expectedError) => {
    const { pane } = await renderTerminal();

    await renamePane(title);

    expect(await screen.findByText(expectedError)).toBeOnTheScreen();
    expect(pane.label).toBe('tests');
  });

  test('keeps the typed name when the host refuses', async () => {
    const { host } = await renderTerminal();
    host.sshHost.execHandlers.set('tmux-rename-pane', () => ({ exitCode: 1 }));

    await renamePane('api');

    expect(await screen.findByText('Could not rename the pane', BESIDE_MODAL)).toBeOnTheScreen();
    expect(screen.getByDisplayValue('api')).toBeOnTheScreen();
  });
});

describe('Close pane', () => {
  test('names the pane and closes nothing when cancelled', async () => {
    const { host, pane } = await renderTerminal();
    await selectMenuItem('Close pane');
    expect(screen.getByText('Close “tests”?')).toBeOnTheScreen();

    await pressButton('Cancel');

    expect(host.listPanes().includes(pane)).toBe(true);
  });

  test('returns to the tree without the pane when confirmed', async () => {
    await renderTerminal();
    await selectMenuItem('Close pane');

    await pressButton('Close pane');

    expect(await screen.findByRole('button', { name: /^tail,/ })).toBeOnTheScreen();
    expect(screen.queryByText('tests')).toBeNull();
  });
});

describe('the pane switcher', () => {
  test('lists the panes of the current window only', async () => {
    await renderTerminal();

    await pressButton('Switch pane');

    expect(screen.getByRole('button', { name: /^tests,.*Attached$/ })).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: /^review,/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^tail,/ })).toBeNull();
  });

  test("leads to an agent's terminal, and from there to its chat", async () => {
    await renderTerminal();
    await pressButton('Switch pane');
    await pressButton(/^review,/);

    await selectMenuItem('Open chat');

    expect(await screen.findByRole('button', { name: 'Open terminal' })).toBeOnTheScreen();
  });

  test('New pane creates a pane and attaches to it', async () => {
    const { host, pane, loadPage } = await renderTerminal();
    await pressButton('Switch pane');

    await pressButton('New pane');
    await waitFor(() => expect(pane.size).not.toEqual(PAGE_SIZE));
    await loadPage();

    expect(host.listPanes().map(({ size }) => size)[3]).toEqual(PAGE_SIZE);
  });

  test('New pane explains a missing startup directory', async () => {
    const { host } = await renderTerminal();
    host.sshHost.execHandlers.set('tmux-create-pane', () => ({ exitCode: 4 }));
    await pressButton('Switch pane');

    await pressButton('New pane');

    expect(
      await screen.findByText(/startup directory does not exist/, BESIDE_MODAL),
    ).toBeOnTheScreen();
  });

  test("offers the host's other panes after the last pane of a window closed", async () => {
    const { pane } = await renderTerminal('tail');
    await act(async () => pane.close());

    await pressButton('Choose another pane');

    expect(screen.getByRole('button', { name: /^tests,/ })).toBeOnTheScreen();
  });
});
