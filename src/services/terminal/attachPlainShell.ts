import { SET_DEFAULT_LOCALE_FUNCTION } from '../multiplexers/defaultLocale';
import type { TerminalAttachment, TerminalListener } from '../multiplexers/Multiplexer';
import { ENTER_DIRECTORY_FUNCTION } from '../multiplexers/startDirectory';
import type { SshTransport, TerminalSize } from '../ssh/SshTransport';

const PLAIN_SHELL_SCRIPT = `${ENTER_DIRECTORY_FUNCTION}
${SET_DEFAULT_LOCALE_FUNCTION}
set_default_locale
enter_directory "$1" ||
  printf 'The startup directory %s could not be opened, so this shell starts at home.\\n' "$1"
exec "\${SHELL:-/bin/sh}" -l`;

interface PlainShellOptions {
  size: TerminalSize;
  startDirectory?: string;
}

/** Starts the user's login shell. The attachment ends with `paneClosed` when the shell exits. */
export async function attachPlainShell(
  transport: SshTransport,
  { size, startDirectory = '' }: PlainShellOptions,
  listener: TerminalListener,
): Promise<TerminalAttachment> {
  return transport.openShell(
    { name: 'plain-shell', script: PLAIN_SHELL_SCRIPT, args: [startDirectory] },
    size,
    {
      onData: (bytes) => listener.onData(bytes),
      onClose: (exitCode) => listener.onEnd(exitCode === undefined ? 'disconnected' : 'paneClosed'),
    },
  );
}
