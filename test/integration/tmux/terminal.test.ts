import type { SshdFixture } from '../../../dev/sshd/startSshdFixture';
import type { Multiplexer } from '../../../src/services/multiplexers/Multiplexer';
import { connectToFixture } from '../../../dev/sshd/connectToFixture';
import type { SshTransport } from '../../../src/services/ssh/SshTransport';
import { waitUntil } from '../../support/waitUntil';
import { attachTerminal, TestHost } from '../multiplexers/TestHost';
import {
  NEW_SESSION,
  NEW_WINDOW,
  readFormat,
  startPane,
  startRecorderPane,
  waitForFormat,
  type RecorderPane,
} from './tmuxPanes';

/** The sessions, the desktop's current window, and each window's size, layout, zoom and active pane. */
const DESKTOP_FORMAT =
  '#{S:#{session_name} }#{window_id} #{W:#{window_layout} #{window_zoomed_flag} #{pane_id} #{@beckon_layout}#{@beckon_owner}|}';
const PANE_SIZE_FORMAT = '#{pane_width}x#{pane_height}';

let host: TestHost;
let fixture: SshdFixture;
let tmux: Multiplexer;
let desktop: SshTransport;
let desktopPane: RecorderPane;
let phonePane: RecorderPane;

beforeEach(async () => {
  host = await TestHost.start();
  fixture = host.fixture;
  tmux = await host.connect('tmux');
  desktopPane = await startRecorderPane(fixture, NEW_SESSION);
  // The desktop bypasses the proxy, so the phone's faults do not affect it.
  desktop = await connectToFixture(fixture);
  await desktop.openShell(
    { name: 'desktop', script: 'exec tmux -u attach-session -t work', args: [] },
    { columnCount: 200, rowCount: 50 },
    { onData: () => undefined, onClose: () => undefined },
  );
  await waitForFormat(fixture, desktopPane.paneId, PANE_SIZE_FORMAT, '200x49');
  phonePane = await startRecorderPane(fixture, ['split-window', '-d', '-h', '-l', '40']);
  await phonePane.draw('ready');
});

afterEach(async () => {
  desktop.close();
  await host.stop();
});

async function attachPane({ paneId }: RecorderPane, multiplexer = tmux) {
  const terminal = await attachTerminal(multiplexer, paneId);
  await waitForFormat(fixture, paneId, PANE_SIZE_FORMAT, '50x30');
  await terminal.recorder.waitForOutput('ready');
  return terminal;
}

function readDesktop(): Promise<string> {
  return readFormat(fixture, 'work:', DESKTOP_FORMAT);
}

function waitForDesktop(expectedState: string): Promise<void> {
  return waitForFormat(fixture, 'work:', DESKTOP_FORMAT, expectedState);
}

describe.each([
  ['on the same window', () => Promise.resolve('')],
  ['zoomed on another pane', () => fixture.runTmux('resize-pane', '-Z', '-t', desktopPane.paneId)],
  ['on another window', () => startPane(fixture, ['new-window'], 'sh')],
])('a desktop that is %s', (_name, arrangeDesktop) => {
  let initialState: string;

  beforeEach(async () => {
    await arrangeDesktop();
    initialState = await readDesktop();
  });

  test('has its size, zoom and window restored after a clean exit', async () => {
    const { attachment } = await attachPane(phonePane);

    attachment.close();

    await waitForDesktop(initialState);
  });

  test('has its size, zoom and window restored after a dropped connection', async () => {
    await attachPane(phonePane);

    host.proxy.dropConnections();

    await waitForDesktop(initialState);
  });

  test('has its size, zoom and window restored by the next connection after a silent loss', async () => {
    await attachPane(phonePane);
    host.proxy.dropClientSides();

    await (await host.connect('tmux')).removeStaleClients();

    await waitForDesktop(initialState);
  });

  test('is restored after quick switches between two panes of one window', async () => {
    await desktopPane.draw('ready');
    let { attachment } = await attachPane(phonePane);
    for (const { paneId } of [desktopPane, phonePane, desktopPane]) {
      attachment.close();
      ({ attachment } = await attachTerminal(tmux, paneId));
    }
    attachment.close();
    ({ attachment } = await attachPane(phonePane));
    attachment.write('x');
    await phonePane.waitForInput('x');

    attachment.close();

    await waitForDesktop(initialState);
  });
});

test('keeps the new terminal zoomed when a stale one on the same pane is removed later', async () => {
  const initialState = await readDesktop();
  await attachPane(phonePane);
  host.proxy.dropClientSides();
  const nextConnection = await host.connect('tmux');
  const { attachment } = await attachPane(phonePane, nextConnection);
  const countScripts = async () =>
    new Set(
      (await fixture.listConnectionProcesses()).flatMap(
        ({ commandLine }) => /tmux-attach .* (beckon-\S+)$/.exec(commandLine)?.[1] ?? [],
      ),
    ).size;
  expect(await countScripts()).toBe(2);

  await nextConnection.removeStaleClients();
  await waitUntil(async () => (await countScripts()) === 1);

  expect(await readFormat(fixture, phonePane.paneId, PANE_SIZE_FORMAT)).toBe('50x30');
  attachment.close();
  await waitForDesktop(initialState);
});

test('shows the last pane when it is requested before an earlier attach has finished', async () => {
  const abandonedAttach = attachTerminal(tmux, desktopPane.paneId).then(({ attachment }) =>
    attachment.close(),
  );

  const { attachment } = await attachPane(phonePane);

  await abandonedAttach;
  attachment.write('x');
  await phonePane.waitForInput('x');
  expect(await desktopPane.readInput()).toBe('');
});

test("passes the prefix key and the user's root bindings to the program", async () => {
  await fixture.runTmux('bind-key', '-n', 'C-h', 'kill-pane');
  const { attachment } = await attachPane(phonePane);

  attachment.write('\x02\x08\x1b[Z\x03');

  expect(await phonePane.waitForInput('\x03')).toBe('\x02\x08\x1b[Z\x03');
});

test('detaches when the desktop selects another pane, which stays selected', async () => {
  const thirdPaneId = await startPane(fixture, ['split-window', '-d'], 'sh');
  const { recorder } = await attachPane(phonePane);

  await fixture.runTmux('select-pane', '-t', thirdPaneId);

  expect(await recorder.waitForEnd()).toBe('detached');
  expect(await readFormat(fixture, 'work:', '#{pane_id}')).toBe(thirdPaneId);
});

test("does not keep a window alive after the user's session is killed", async () => {
  await startPane(fixture, ['new-session', '-d', '-s', 'blog'], 'sh');
  const { recorder } = await attachPane(phonePane);

  await fixture.runTmux('kill-session', '-t', 'work');

  expect(await recorder.waitForEnd()).toBe('paneClosed');
  expect(await fixture.runTmux('list-panes', '-a', '-F', '#{session_name}')).toBe('blog\n');
});

test('ends with paneClosed when the only pane of the window closes', async () => {
  const pane = await startRecorderPane(fixture, NEW_WINDOW);
  await pane.draw('ready');
  const { recorder } = await attachPane(pane);

  await tmux.closePane(pane.paneId);

  expect(await recorder.waitForEnd()).toBe('paneClosed');
});

describe('scrolling', () => {
  async function scrollIntoHistory() {
    const { attachment } = await attachPane(phonePane);
    await phonePane.draw(...Array.from({ length: 100 }, (_, index) => `line ${index}`));
    [-2, -3, -4, 1].forEach((lineCount) => attachment.scroll?.(lineCount));
    await waitForFormat(fixture, phonePane.paneId, '#{scroll_position}', '8');
    return attachment;
  }

  test('returns from history on the next write, which the program receives', async () => {
    const attachment = await scrollIntoHistory();

    attachment.scroll?.(-1);
    attachment.write('a');
    attachment.write('b');

    expect(await phonePane.waitForInput('b')).toBe('ab');
    expect(await readFormat(fixture, phonePane.paneId, '#{pane_in_mode}')).toBe('0');
  });

  test('returns from history on close', async () => {
    const attachment = await scrollIntoHistory();

    attachment.close();

    await waitForFormat(fixture, phonePane.paneId, '#{pane_in_mode}', '0');
  });

  test.each([
    ['SGR wheel reports', '\x1b[?1000h\x1b[?1006h', '\x1b[<64;26;16M', '\x1b[<65;26;16M'],
    ['X10 wheel reports', '\x1b[?1000h', '\x1b[M`!!', '\x1b[Ma!!'],
    ['arrow keys on the alternate screen', '\x1b[?1049h', '\x1b[A', '\x1b[B'],
    ['application arrow keys', '\x1b[?1049h\x1b[?1h', '\x1bOA', '\x1bOB'],
  ])('sends %s to a program in that mode', async (_name, modeSequence, up, down) => {
    await phonePane.print(modeSequence);
    await phonePane.draw('ready again');
    const { attachment } = await attachPane(phonePane);

    attachment.scroll?.(-2);
    attachment.scroll?.(1);

    expect(await phonePane.waitForInput(down)).toBe(up + up + down);
  });
});
