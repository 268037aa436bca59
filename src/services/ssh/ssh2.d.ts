// The package's entry point imports Node.js modules, so the app imports these two files instead.

declare module 'ssh2/lib/client.js' {
  import { Client, type ClientChannel, type PseudoTtyOptions } from 'ssh2';

  /** The methods below are added by patches/ssh2+2.1.0.patch. */
  export default class PatchedClient extends Client {
    openSession(
      windowBytes: number,
      callback: (error: Error | undefined, channel: ClientChannel) => void,
    ): void;
    startCommand(
      channel: ClientChannel,
      commandLine: string,
      pty: PseudoTtyOptions | undefined,
      callback: (error: Error | undefined) => void,
    ): void;
    ping(callback: () => void): void;
  }
}

declare module 'ssh2/lib/protocol/keyParser.js' {
  import type { ParsedKey } from 'ssh2';

  /** Returns undefined for a file that holds no key. */
  export function parseKey(text: string, passphrase?: string): ParsedKey | Error | undefined;
}
