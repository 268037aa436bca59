import { writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createTaskQueue } from '../../src/services/common/createTaskQueue';
import { quoteShellArgument } from '../../src/services/ssh/quoteShellArgument';
import { runProgram } from '../sshd/programs';

const BLOCKED_PATTERN = 'esc to cancel|enter to (confirm|select|submit)|[❯›] 1[.] ';
const WORKING_PATTERN = 'esc to interrupt';
const PANE_FORMAT = [
  '#{session_name}',
  '#{pane_pid}',
  '#{pane_current_command}',
  `#{?#{C/ri:${BLOCKED_PATTERN}},blocked,#{?#{C/ri:${WORKING_PATTERN}},working,idle}}`,
  '#{?#{==:#{pane_title},#{host}},,#{pane_title}}',
  '#{pane_current_path}',
].join('\t');

interface PaneState {
  processId: number;
  command: string;
  screenStatus: 'idle' | 'working' | 'blocked';
  terminalTitle?: string;
  directory: string;
}

function getTarget(paneId: string): string {
  return `=${paneId.replace(':', '_')}:`;
}

/** Runs each pane's program in its own session of a private tmux server, which emulates its terminal. */
export class PaneBackend {
  private readonly directory: string;
  private readonly environment: Record<string, string>;
  private readonly enqueueInput = createTaskQueue();

  constructor(directory: string, environment: Record<string, string>) {
    this.directory = directory;
    this.environment = environment;
  }

  async start(): Promise<void> {
    await this.runTmux(
      ...['start-server', ';', 'set', '-s', 'exit-empty', 'off'],
      ...[';', 'set', '-g', 'status', 'off'],
    );
  }

  /** Without `command`, a shell command line, the pane runs the login shell. */
  async createPane(
    pane: { paneId: string; directory: string; width: number; height: number },
    command = 'exec "$SHELL" -l',
  ): Promise<void> {
    // tmux would expand formats in a directory passed with -c.
    const script = `cd ${quoteShellArgument(pane.directory)} || exit; ${command}`;
    await this.runTmux(
      ...['new-session', '-d', '-s', pane.paneId.replace(':', '_')],
      ...['-x', String(pane.width), '-y', String(pane.height)],
      ...['env', '-u', 'TMUX', '-u', 'TMUX_PANE', 'sh', '-c', script],
    );
  }

  async closePane(paneId: string): Promise<void> {
    await this.runTmux('kill-session', '-t', getTarget(paneId));
  }

  async listPanes(): Promise<Map<string, PaneState>> {
    // Unlike list-panes, list-sessions succeeds on a server without sessions.
    const output = await this.runTmux('list-sessions', '-F', PANE_FORMAT);
    const rows = output.split('\n').filter(Boolean);
    return new Map(
      rows.map((row) => {
        const [name = '', processId, command = '', screenStatus, title, directory = ''] =
          row.split('\t');
        const state: PaneState = {
          processId: Number(processId),
          command,
          screenStatus: screenStatus as PaneState['screenStatus'],
          terminalTitle: title || undefined,
          directory,
        };
        return [name.replace('_', ':'), state];
      }),
    );
  }

  capturePane(paneId: string, ...options: string[]): Promise<string> {
    return this.runTmux('capture-pane', '-p', '-t', getTarget(paneId), ...options);
  }

  /** Returns a repaint of the pane's screen, scrolled back by `scrollOffset` rows. */
  async renderPane(paneId: string, rowCount: number, scrollOffset: number): Promise<string> {
    const target = getTarget(paneId);
    const output = await this.runTmux(
      ...['display', '-p', '-t', target, '#{e|+:#{cursor_y},1};#{e|+:#{cursor_x},1}', ';'],
      ...['capture-pane', '-p', '-e', '-t', target],
      ...['-S', String(-scrollOffset), '-E', String(rowCount - 1 - scrollOffset)],
    );
    const [cursorPosition, ...rows] = output.split('\n').slice(0, -1);
    const paintedRows = rows.map((row, index) => `\x1b[${index + 1};1H${row}`);
    return `\x1b[0m\x1b[2J${paintedRows.join('')}\x1b[${cursorPosition}H`;
  }

  async resizePane(paneId: string, width: number, height: number): Promise<void> {
    const sizeOptions = ['-x', String(width), '-y', String(height)];
    await this.runTmux('resize-window', '-t', getTarget(paneId), ...sizeOptions);
  }

  /** `keyNames` are tmux's, which it encodes for the program's cursor-key mode. */
  async sendKeys(paneId: string, keyNames: string[]): Promise<void> {
    await this.enqueueInput(() => this.runTmux('send-keys', '-t', getTarget(paneId), ...keyNames));
  }

  /** The commands go through a file because a tmux command line is limited to 16 kB. */
  sendBytes(paneId: string, bytes: Buffer): Promise<void> {
    const chunks = bytes.toString('hex').match(/.{1,1000}/g) ?? [];
    const commands = chunks.map(
      (chunk) => `send-keys -H -t '${getTarget(paneId)}' ${chunk.replace(/../g, '$& ')}\n`,
    );
    return this.runWithFile(commands.join(''), (filePath) => ['source-file', filePath]);
  }

  /** Adds paste markers only if the program asked for them. */
  pasteText(paneId: string, text: string): Promise<void> {
    return this.runWithFile(text, (filePath) => [
      ...['load-buffer', filePath, ';', 'paste-buffer', '-dpr', '-t', getTarget(paneId)],
    ]);
  }

  private runWithFile(content: string, createArgs: (filePath: string) => string[]): Promise<void> {
    const filePath = path.join(this.directory, 'input');
    return this.enqueueInput(async () => {
      await writeFile(filePath, content);
      await this.runTmux(...createArgs(filePath));
    });
  }

  private runTmux(...args: string[]): Promise<string> {
    const options = ['-u', '-f', '/dev/null', '-S', path.join(this.directory, 'tmux.sock')];
    return runProgram('tmux', [...options, ...args], { env: this.environment });
  }
}
