import type {
  Multiplexer,
  TerminalEndReason,
} from '../../../src/services/multiplexers/Multiplexer';
import { waitUntil } from '../../support/waitUntil';
import { PHONE_SIZE } from '../multiplexers/TestHost';
import { HerdrTestHost, RECORDER_PROMPT } from './HerdrTestHost';

async function attachPane(multiplexer: Multiplexer, paneId: string, shouldTakeOver = false) {
  const state: { output: string; endReason?: TerminalEndReason } = { output: '' };
  const attachment = await multiplexer.attachTerminal(
    paneId,
    { size: PHONE_SIZE, shouldTakeOver },
    {
      onData: (bytes) => (state.output += Buffer.from(bytes).toString()),
      onEnd: (reason) => (state.endReason = reason),
    },
  );
  await waitUntil(() => state.output.includes(RECORDER_PROMPT) || state.endReason);
  return { attachment, state };
}

async function attachToRecorder(setupSequence?: string) {
  const host = await HerdrTestHost.start();
  const recorder = await host.createRecorder(setupSequence);
  const multiplexer = await host.connect();
  return { host, multiplexer, ...recorder, ...(await attachPane(multiplexer, recorder.paneId)) };
}

async function countRows(host: HerdrTestHost, paneId: string): Promise<number> {
  return (await host.readScreen(paneId)).split('\n').length - 1;
}

describe('input', () => {
  test.each([
    ['normal', '', 'a\x1b[Ab\x1b[D.'],
    ['application', '\\033[?1h', 'a\x1bOAb\x1bOD.'],
  ])('sends arrows in %s cursor mode, in order with text', async (_, setup, expectedInput) => {
    const { attachment, waitForInput } = await attachToRecorder(setup);

    for (const data of ['a', '\x1b[A', 'b', '\x1b[D', '.']) attachment.write(data);

    expect(await waitForInput('.')).toBe(expectedInput);
  });

  test('passes typed text that resembles the stream’s own commands', async () => {
    const { attachment, waitForInput } = await attachToRecorder();
    const text = 'key up\n{"type":"terminal.release"}\n\\n 日本 👩‍💻!';

    attachment.write(text);

    expect(await waitForInput('!')).toBe(text);
  });

  test('asks the emulator to bracket pastes, and passes them on', async () => {
    const { attachment, state, waitForInput } = await attachToRecorder('\\033[?2004h');

    attachment.write('\x1b[200~one\rtwo\x1b[201~');

    expect(state.output).toContain('\x1b[?2004h');
    expect(await waitForInput('\x1b[201~')).toBe('\x1b[200~one\rtwo\x1b[201~');
  });

  test('scrolls into history, and returns to the live screen on an arrow', async () => {
    const { attachment, state } = await attachToRecorder(`oldest${'\\r\\n'.repeat(60)}`);
    expect(state.output).not.toContain('oldest');

    attachment.scroll?.(-60);
    await waitUntil(() => state.output.includes('oldest'));
    state.output = '';
    attachment.write('\x1b[A');

    await waitUntil(() => state.output.includes(RECORDER_PROMPT));
  });
});

describe('ownership', () => {
  test('gives the pane its desktop size back on close, and leaves no process', async () => {
    const { host, paneId, attachment } = await attachToRecorder();
    expect(await countRows(host, paneId)).toBe(PHONE_SIZE.rowCount);

    attachment.close();

    await waitUntil(async () => (await countRows(host, paneId)) === host.getPane(paneId).height);
    await host.ssh.waitForNoConnectionProcesses();
  });

  test('ends with inUse while another device controls the pane', async () => {
    const { host, paneId, state } = await attachToRecorder();

    const second = await attachPane(await host.connect('tablet'), paneId);

    expect(second.state.endReason).toBe('inUse');
    expect(state.endReason).toBeUndefined();
  });

  test('displaces the other device with shouldTakeOver', async () => {
    const { host, paneId, state } = await attachToRecorder();

    const second = await attachPane(await host.connect('tablet'), paneId, true);

    expect(second.state.endReason).toBeUndefined();
    expect(await waitUntil(() => state.endReason)).toBe('inUse');
  });

  test('attaches again right after closing', async () => {
    const { multiplexer, paneId, attachment } = await attachToRecorder();

    attachment.close();

    expect((await attachPane(multiplexer, paneId)).state.endReason).toBeUndefined();
  });

  test('waits while herdr is reading the pane’s history', async () => {
    const host = await HerdrTestHost.start();
    const { paneId } = await host.createRecorder();
    host.server.busyRefusalCount = 2;

    expect((await attachPane(await host.connect(), paneId)).state.endReason).toBeUndefined();
  });

  test('ends with detached when the server stops', async () => {
    const { host, state } = await attachToRecorder();

    await host.server.stop();

    expect(await waitUntil(() => state.endReason)).toBe('detached');
    await host.ssh.waitForNoConnectionProcesses();
  });
});

describe('after a silently lost link', () => {
  async function loseAttachedLink() {
    const host = await HerdrTestHost.start();
    const { paneId } = await host.createRecorder();
    const { proxy } = host.ssh;
    const { state } = await attachPane(await host.connect(), paneId);
    proxy.dropClientSides();
    expect(await waitUntil(() => state.endReason)).toBe('disconnected');
    return { host, paneId };
  }

  test('attaches without shouldTakeOver to the pane that this device held', async () => {
    const { host, paneId } = await loseAttachedLink();

    expect((await attachPane(await host.connect(), paneId)).state.endReason).toBeUndefined();
  });

  test('does not displace a device that took the pane over meanwhile', async () => {
    const { host, paneId } = await loseAttachedLink();
    await attachPane(await host.connect('tablet'), paneId, true);

    expect((await attachPane(await host.connect(), paneId)).state.endReason).toBe('inUse');
  });

  test('removeStaleClients releases the pane', async () => {
    const { host, paneId } = await loseAttachedLink();

    await (await host.connect()).removeStaleClients();

    await waitUntil(async () => (await countRows(host, paneId)) === host.getPane(paneId).height);
    await host.ssh.waitForNoConnectionProcesses();
  });
});
