// Each command has a script for a real host and an equivalent handler for a fake one.
import type { FakeSshHost } from '../../../dev/fakes/FakeSshHost';
import type { RemoteCommand, TerminalSize } from '../../../src/services/ssh/SshTransport';

export const TERMINAL_SIZE = { columnCount: 50, rowCount: 20 };

export function createCommand(script: string, ...args: string[]): RemoteCommand {
  return { name: 'test', script, args };
}

/** Prints its first argument and its input, writes `warning` to standard error, exits with 3. */
export function createEchoCommand(text: string, stdin?: string): RemoteCommand {
  return {
    name: 'echo',
    script: 'printf %s "$1"; cat; printf warning >&2; exit 3',
    args: [text],
    stdin,
  };
}

export function createOutputCommand(byteCount: number): RemoteCommand {
  return { name: 'output', script: 'yes | head -c "$1"', args: [String(byteCount)] };
}

export const HANGING_COMMAND = { name: 'hang', script: 'echo partial; exec sleep 600', args: [] };

/** Repeats each line; the line `exit` ends it with code 7. */
export const REPEAT_COMMAND = {
  name: 'repeat',
  script: 'while read -r line; do [ "$line" != exit ] || exit 7; echo "$line"; done',
  args: [],
};

/** Prints `ROWS COLUMNS` at the start and after each line of input. */
export const SIZE_COMMAND = {
  name: 'size',
  script: 'stty size; while read -r line; do stty size; done',
  args: [],
};

export function installCommandHandlers(host: FakeSshHost): void {
  host.execHandlers.set('echo', ({ args, stdin = '' }) => ({
    exitCode: 3,
    stdout: args[0] + stdin,
    stderr: 'warning',
  }));
  host.execHandlers.set('output', ({ args }) => ({ stdout: 'y'.repeat(Number(args[0])) }));
  host.execHandlers.set('hang', () => new Promise(() => {}));
  host.channelHandlers.set('repeat', (_command, channel) => ({
    onInput: (text) => (text === 'exit\n' ? channel.exit(7) : channel.write(text)),
  }));
  host.channelHandlers.set('size', (_command, channel) => {
    let size: TerminalSize | undefined = channel.size;
    const printSize = () => channel.write(`${size?.rowCount} ${size?.columnCount}\r\n`);
    printSize();
    return { onInput: printSize, onResize: (newSize) => (size = newSize) };
  });
}
