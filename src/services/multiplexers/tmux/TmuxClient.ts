import type { RemoteCommand, SshTransport } from '../../ssh/SshTransport';
import { MultiplexerError } from '../Multiplexer';
import { isPaneId } from './recordFormat';
import { createCommandError } from './tmuxErrors';

/** A constant script whose first argument is the path of the tmux binary. */
export type TmuxScript = Pick<RemoteCommand, 'name' | 'script'>;

/** Scripts put a pane id inside tmux commands, and tmux reads an empty target as the current pane. */
export function assertPaneId(paneId: string): void {
  if (isPaneId(paneId)) return;
  throw new MultiplexerError('paneNotFound', `paneId must be % and digits, received "${paneId}"`);
}

/** Runs scripts with one tmux binary on one connection. */
export class TmuxClient {
  constructor(
    readonly transport: SshTransport,
    private readonly binaryPath: string,
  ) {}

  createCommand(script: TmuxScript, args: string[]): RemoteCommand {
    return { ...script, args: [this.binaryPath, ...args] };
  }

  /** Returns standard output. Rejects with a `MultiplexerError` unless the exit code is 0. */
  async runScript(script: TmuxScript, args: string[]): Promise<string> {
    const result = await this.transport.exec(this.createCommand(script, args));
    if (result.exitCode !== 0) throw createCommandError(script.name, result);
    return result.stdout;
  }

  /** Like `runScript`, for a script whose second argument is a pane id. */
  async runPaneScript(script: TmuxScript, paneId: string, ...args: string[]): Promise<string> {
    assertPaneId(paneId);
    return this.runScript(script, [paneId, ...args]);
  }
}
