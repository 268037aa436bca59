import { mkdir, writeFile } from 'node:fs/promises';
import { userInfo } from 'node:os';
import path from 'node:path';

import { quoteShellArgument } from '../../src/services/ssh/quoteShellArgument';

/** The file that each shell reads before it runs a command for sshd. */
const STARTUP_FILES = { bash: '.bashrc', zsh: '.zshenv', fish: '.config/fish/config.fish' };
/** The output ends without a newline, so it shares a line with the command's output. */
const NOISY_COMMANDS = `echo 'startup noise on stderr' >&2\nprintf 'startup noise\\non stdout'\n`;

/** With `isNoisy`, the startup file of the shell at `shellPath` prints text. */
export async function createHomeDirectory(
  homeDirectory: string,
  shellPath: string,
  isNoisy: boolean,
): Promise<void> {
  // Without the second directory, an interactive fish starts indexing every manual page.
  for (const directory of ['.config/fish', '.local/share/fish/generated_completions']) {
    await mkdir(path.join(homeDirectory, directory), { recursive: true });
  }
  // sshd starts a command in the account's home directory, whatever HOME is.
  const accountHome = quoteShellArgument(userInfo().homedir);
  const leaveAccountHome = `test "$PWD" != ${accountHome} || cd\n`;
  for (const [shellName, fileName] of Object.entries(STARTUP_FILES)) {
    const noise = isNoisy && shellName === path.basename(shellPath) ? NOISY_COMMANDS : '';
    await writeFile(path.join(homeDirectory, fileName), leaveAccountHome + noise);
  }
}
