import { appendFile, mkdtemp, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import type { SshdFixture } from '../../../dev/sshd/startSshdFixture';
import { waitUntil } from '../../support/waitUntil';

const RECORDER_SOURCE = `
const fs = require('node:fs');
const inputPath = __dirname + '/input';
process.stdin.setRawMode(true).on('data', (bytes) => fs.appendFileSync(inputPath, bytes));
fs.writeFileSync(inputPath, '');
`;

export const NEW_SESSION = ['new-session', '-d', '-s', 'work', '-x', '120', '-y', '40'];
export const NEW_WINDOW = ['new-window', '-d', '-t', 'work:'];

/** A pane whose program records its input and draws nothing, so the test decides what it shows. */
export interface RecorderPane {
  paneId: string;
  /** Writes to the pane's terminal, as its program would. */
  print(text: string): Promise<void>;
  /** Replaces the screen with `lines`, and resolves once tmux has the last of them. */
  draw(...lines: string[]): Promise<void>;
  readInput(): Promise<string>;
  /** Resolves with all the input so far, once it ends with `suffix`. */
  waitForInput(suffix: string): Promise<string>;
}

export async function readFormat(fixture: SshdFixture, target: string, format: string) {
  return (await fixture.runTmux('display-message', '-p', '-t', target, format)).trimEnd();
}

export async function waitForFormat(
  fixture: SshdFixture,
  target: string,
  format: string,
  expectedValue: string,
): Promise<void> {
  const readValue = () => readFormat(fixture, target, format);
  // On a timeout, the assertion reports the actual value.
  await waitUntil(async () => (await readValue()) === expectedValue).catch(async () =>
    expect(await readValue()).toBe(expectedValue),
  );
}

/** `tmuxCommand` is `new-session`, `new-window` or `split-window` with its options. */
export async function startPane(fixture: SshdFixture, tmuxCommand: string[], ...program: string[]) {
  return (await fixture.runTmux(...tmuxCommand, '-P', '-F', '#{pane_id}', ...program)).trim();
}

/** Writes the recorder as a Node.js script called `programName`, and returns its path. */
export async function writeRecorder(fixture: SshdFixture, programName: string): Promise<string> {
  const directory = await mkdtemp(path.join(fixture.homeDirectory, 'recorder-'));
  const scriptPath = path.join(directory, programName);
  await writeFile(scriptPath, RECORDER_SOURCE);
  return scriptPath;
}

/** The pane counts as an agent's if `programName` is `claude` or `codex`. */
export async function startRecorderPane(
  fixture: SshdFixture,
  tmuxCommand: string[],
  programName = 'claude',
): Promise<RecorderPane> {
  const scriptPath = await writeRecorder(fixture, programName);
  const paneId = await startPane(fixture, tmuxCommand, process.execPath, scriptPath);
  const tty = await readFormat(fixture, paneId, '#{pane_tty}');
  const readInput = () => readFile(path.join(path.dirname(scriptPath), 'input'), 'utf8');
  await waitUntil(() =>
    readInput().then(
      () => true,
      () => false,
    ),
  );
  const print = (text: string) => appendFile(tty, text);
  return {
    paneId,
    print,
    async draw(...lines) {
      await print(`\x1b[H\x1b[J${lines.join('\r\n')}`);
      const captureScreen = () => fixture.runTmux('capture-pane', '-p', '-t', paneId);
      await waitUntil(async () => (await captureScreen()).trimEnd().endsWith(lines.at(-1) ?? ''));
    },
    readInput,
    async waitForInput(suffix) {
      await waitUntil(async () => (await readInput()).endsWith(suffix));
      return readInput();
    },
  };
}

/** Resolves once the server has exited, so that the next command starts another. */
export async function stopServer(fixture: SshdFixture): Promise<void> {
  await fixture.runTmux('kill-server');
  await waitUntil(() =>
    fixture.runTmux('list-sessions').then(
      () => false,
      (error) => String(error).includes('no server running'),
    ),
  );
}
