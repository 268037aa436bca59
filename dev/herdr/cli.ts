// The fake `herdr` executable: a thin client of `FakeHerdrServer`, as herdr's CLI is of its server.
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { connect } from 'node:net';
import path from 'node:path';

import { formatError, formatJsonLine } from './herdrResponses';
import { parseCommandLine, UsageError, type CommandLine } from './parseCommandLine';

/** The content of `client.json`, beside the bundled executable. */
export interface ClientConfig {
  version: string;
  protocol: number;
  hasEventBridge: boolean;
  /** Holds one directory per session. */
  sessionsDirectory: string;
}

/** The first line that the executable sends, except as a bridge. */
export interface CommandRequest {
  command: CommandLine;
  protocol: number;
}

export interface CommandResponse {
  exitCode: number;
  output: string;
}

const config = JSON.parse(
  readFileSync(path.join(__dirname, 'client.json'), 'utf8'),
) as ClientConfig;

function respond({ exitCode, output }: CommandResponse): void {
  (exitCode === 0 ? process.stdout : process.stderr).write(output);
  process.exitCode = exitCode;
}

function getSocketPath(sessionName: string): string {
  return path.join(config.sessionsDirectory, sessionName, 'herdr.sock');
}

function listSessions(): string {
  const names = new Set(['default', ...readdirSync(config.sessionsDirectory).sort()]);
  const sessions = [...names].map((name) => ({
    name,
    default: name === 'default',
    running: existsSync(getSocketPath(name)),
    socket_path: getSocketPath(name),
    session_dir: path.dirname(getSocketPath(name)),
  }));
  return formatJsonLine({ sessions });
}

function formatRequest(command: CommandLine): string {
  const request: CommandRequest = { command, protocol: config.protocol };
  return `${JSON.stringify(request)}\n`;
}

/** Joins standard input and output to the server's socket, after sending `firstLine`. */
function runStream(sessionName: string, firstLine: string): void {
  const socket = connect(getSocketPath(sessionName));
  socket.write(firstLine);
  process.stdin.pipe(socket).pipe(process.stdout);
  socket.on('error', (error) => respond({ exitCode: 1, output: `herdr: ${error.message}\n` }));
  socket.on('close', () => process.stdin.destroy());
  process.stdout.on('error', () => process.exit(1));
}

function runRequest(command: CommandLine): void {
  const socket = connect(getSocketPath(command.sessionName)).setEncoding('utf8');
  const chunks: string[] = [];
  socket.write(formatRequest(command));
  socket.on('data', (chunk: string) => chunks.push(chunk));
  socket.on('error', () => socket.destroy());
  socket.on('close', () => {
    if (chunks.length > 0) respond(JSON.parse(chunks.join('')) as CommandResponse);
    else respond({ exitCode: 1, output: formatError('server_not_running', 'no server') });
  });
}

function runCommand(command: CommandLine): void {
  switch (command.name) {
    case '--version':
      return respond({ exitCode: 0, output: `herdr ${config.version}\n` });
    case 'session list':
      return respond({ exitCode: 0, output: listSessions() });
    case 'remote-api-bridge':
      if (!config.hasEventBridge) throw new UsageError('unknown command: remote-api-bridge');
      if ('--check' in command.options) {
        return respond({ exitCode: 0, output: 'herdr-api-bridge-v1\n' });
      }
      return runStream(command.sessionName, '');
    case 'terminal session control':
      return runStream(command.sessionName, formatRequest(command));
    default:
      return runRequest(command);
  }
}

try {
  runCommand(parseCommandLine(process.argv.slice(2)));
} catch (error) {
  if (!(error instanceof UsageError)) throw error;
  respond({ exitCode: 2, output: `${error.message}\n` });
}
