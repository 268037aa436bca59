import { writeFile } from 'node:fs/promises';

import { LOOPBACK_ADDRESS } from './loopback';
import { findProgram, runProgram } from './programs';
import type { SshdFixtureOptions } from './SshdFixtureOptions';

interface SshdSettings {
  configPath: string;
  port: number;
  hostKeyPath: string;
  authorizedKeysPath: string;
  environment: Record<string, string>;
}

/**
 * sshd takes the login shell from the account, which the fixture must not change. This forced
 * command passes each request to `$SHELL` as sshd would.
 */
const LOGIN_SCRIPT = `
request=$SSH_ORIGINAL_COMMAND
unset SSH_ORIGINAL_COMMAND SHLVL
[ -n "$request" ] || exec "$SHELL" -l
exec "$SHELL" -c "$request"
`;

/** From OpenSSH 9.8, failed logins block the client's address. Earlier versions reject this line. */
const PENALTY_LINE = 'PerSourcePenalties no';

export async function writeSshdConfig(settings: SshdSettings, options: SshdFixtureOptions) {
  const { configPath, port, hostKeyPath, authorizedKeysPath, environment } = settings;
  const variables = Object.entries(environment).map(([name, value]) => `"${name}=${value}"`);
  const lines = [
    ...(options.configLines ?? []),
    `ListenAddress ${LOOPBACK_ADDRESS}:${port}`,
    `HostKey ${hostKeyPath}`,
    `AuthorizedKeysFile ${authorizedKeysPath}`,
    `SetEnv ${variables.join(' ')}`,
    'LogLevel VERBOSE',
    // Adds a line for every authentication request; VERBOSE alone omits the `none` method.
    'LogVerbose auth2.c:input_userauth_request():*',
    'PasswordAuthentication no',
    'KbdInteractiveAuthentication no',
    'DisableForwarding yes',
    'PermitUserRC no',
    'PidFile none',
    'MaxStartups 100',
    // The authorized keys are below /tmp, which anyone can write to.
    'StrictModes no',
  ];

  if (options.hasSftp ?? true) lines.push(`Subsystem sftp ${findProgram('sftp-server')}`);
  if (options.banner !== undefined) {
    await writeFile(`${configPath}.banner`, options.banner);
    lines.push(`Banner ${configPath}.banner`);
  }
  if (options.loginShell) {
    await writeFile(`${configPath}.login`, LOGIN_SCRIPT);
    lines.push(`ForceCommand exec /bin/sh ${configPath}.login`);
  }
  await runProgram('sshd', ['-t', '-f', '/dev/null', '-h', hostKeyPath, '-o', PENALTY_LINE]).then(
    () => lines.push(PENALTY_LINE),
    () => {},
  );
  await writeFile(configPath, `${lines.join('\n')}\n`);
}
