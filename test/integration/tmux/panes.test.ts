import { readdir } from 'node:fs/promises';

import type { SshdFixture } from '../../../dev/sshd/startSshdFixture';
import type { Multiplexer } from '../../../src/services/multiplexers/Multiplexer';
import { attachTerminal, TestHost, waitForPaneSnapshot } from '../multiplexers/TestHost';
import { NEW_SESSION, readFormat, startPane, startRecorderPane, waitForFormat } from './tmuxPanes';

let host: TestHost;
let fixture: SshdFixture;
let tmux: Multiplexer;

beforeEach(async () => {
  host = await TestHost.start();
  fixture = host.fixture;
  tmux = await host.connect('tmux');
});

afterEach(() => host.stop());

test("keeps a pane's name when its program sets a title", async () => {
  const pane = await startRecorderPane(fixture, NEW_SESSION);
  await tmux.renamePane(pane.paneId, 'api');

  await pane.print('\x1b]2;✳ Fix the build\x07');

  const snapshot = await waitForPaneSnapshot(tmux, pane.paneId, ({ terminalTitle }) =>
    terminalTitle.includes('Fix the build'),
  );
  expect(snapshot.title).toBe('api');
});

test("gives the desktop the name as the pane's title, and runs no command in it", async () => {
  const paneId = await startPane(fixture, NEW_SESSION, 'sh');
  const title = '#(touch ~/marker) #[fg=red];';

  await tmux.renamePane(paneId, title);

  expect(await readFormat(fixture, paneId, '#{pane_title}')).toBe(title);
  expect(await readdir(fixture.homeDirectory)).not.toContain('marker');
});

test('splits the pane in its own directory, without selecting the new pane', async () => {
  const paneId = await startPane(fixture, [...NEW_SESSION, '-c', fixture.binDirectory], 'sh');
  await waitForFormat(fixture, paneId, '#{pane_current_path}', fixture.binDirectory);

  const newPaneId = await tmux.createPane(paneId);

  const format = '#{window_panes} #{pane_active} #{pane_current_path}';
  await waitForFormat(fixture, newPaneId, format, `2 0 ${fixture.binDirectory}`);
});

test("creates a window in the user's session if there is no room to split", async () => {
  const pane = await startRecorderPane(fixture, NEW_SESSION);
  await pane.draw('ready');
  const { attachment, recorder } = await attachTerminal(tmux, pane.paneId);
  await recorder.waitForOutput('ready');
  attachment.resize({ columnCount: 50, rowCount: 2 });
  await waitForFormat(fixture, pane.paneId, '#{pane_height}', '2');

  const newPaneId = await tmux.createPane(pane.paneId);

  expect(await readFormat(fixture, newPaneId, '#{session_name} #{session_windows}')).toBe('work 2');
});

test('starts the server for a first session, in the home directory', async () => {
  const paneId = await tmux.createSession();

  await waitForPaneSnapshot(tmux, paneId, ({ directory }) => directory === '~');
});

test('gives a first session a UTF-8 locale on a host that sets none', async () => {
  await tmux.createSession();

  expect(await fixture.runTmux('show-environment', '-g', 'LANG')).toMatch(/utf-?8/i);
});

test('refuses an empty pane id, which tmux would read as the current pane', async () => {
  await startPane(fixture, NEW_SESSION, 'sh');

  await expect(tmux.closePane('')).rejects.toMatchObject({ code: 'paneNotFound' });
});
