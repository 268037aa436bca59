import { MULTIPLEXER_KINDS, type MultiplexerKind } from '../../types/host';
import type { SshTransport } from '../ssh/SshTransport';
import { DETECT_SCRIPT } from './detectScript';
import { createHerdrMultiplexer } from './herdr/createHerdrMultiplexer';
import { MultiplexerError, type Multiplexer, type MultiplexerOptions } from './Multiplexer';
import { createTmuxMultiplexer } from './tmux/createTmuxMultiplexer';

const MULTIPLEXER_FACTORIES: Record<MultiplexerKind, (options: MultiplexerOptions) => Multiplexer> =
  { herdr: createHerdrMultiplexer, tmux: createTmuxMultiplexer };

function parseBinaryPaths(output: string, kind: MultiplexerKind): string[] {
  const paths = output
    .split('\n')
    .filter((line) => line.startsWith('/') && line.endsWith(`/${kind}`));
  return [...new Set(paths)];
}

/** Returns the multiplexers that are installed on the host, herdr first. Makes one exec. */
export async function detectMultiplexers(
  transport: SshTransport,
  deviceId: string,
): Promise<Multiplexer[]> {
  const result = await transport.exec({
    name: 'detect-multiplexers',
    script: DETECT_SCRIPT,
    args: [],
  });
  if (result.exitCode !== 0) {
    throw new MultiplexerError('commandFailed', `Detection exited with code ${result.exitCode}`);
  }
  return MULTIPLEXER_KINDS.flatMap((kind) => {
    const binaryPaths = parseBinaryPaths(result.stdout, kind);
    if (binaryPaths.length === 0) return [];
    return [MULTIPLEXER_FACTORIES[kind]({ transport, binaryPaths, deviceId })];
  });
}
