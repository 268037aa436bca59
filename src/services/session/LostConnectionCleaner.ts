import type { SshTransport } from '../ssh/SshTransport';

/**
 * Takes the `PID START_TIME` that it printed on the previous connection, ends that process if it
 * still runs, and prints the same for this connection. It prints nothing unless its parent is an
 * OpenSSH process that serves one login, since other servers use one process for all connections.
 */
const END_LOST_CONNECTION_SCRIPT = `
describe_process() { LC_ALL=C ps -o pid= -o lstart= -p "$1" | sed 's/^ *//'; }
previous_pid=\${1%% *}
if [ -n "$1" ] && [ "$previous_pid" != "$PPID" ] && [ "$(describe_process "$previous_pid")" = "$1" ]; then
  kill "$previous_pid"
fi
case $(ps -o args= -p "$PPID") in
  sshd*:*@*) describe_process "$PPID" ;;
esac`;

/**
 * After a silently lost link, sshd keeps the connection's SFTP server and plain shell for hours.
 * Ending the sshd process of that connection ends them as a normal disconnect would.
 */
export class LostConnectionCleaner {
  private serverProcess = '';

  async endPreviousConnection(transport: SshTransport): Promise<void> {
    const { stdout } = await transport.exec({
      name: 'end-lost-connection',
      script: END_LOST_CONNECTION_SCRIPT,
      args: [this.serverProcess],
    });
    this.serverProcess = stdout.replace(/\n$/, '');
  }
}
