import type { PaneTarget } from '../../session/SessionContext';
import type { RemoteCommand, SshTransport } from '../../ssh/SshTransport';

export type TranscriptLocation =
  /** `evidence` tells how soon the result can become wrong without a change in the snapshot. */
  | { status: 'found'; path: string; evidence: 'sessionId' | 'process' | 'screen' }
  /** The session is known and has not written its transcript yet. */
  | { status: 'empty' }
  | { status: 'unknown' };

export interface TranscriptLocator {
  /** Rejects if the host cannot be asked. */
  locateTranscript(transport: SshTransport, target: PaneTarget): Promise<TranscriptLocation>;
  /** Returns the part of the terminal title that changes with the session, if there is one. */
  getSessionName(terminalTitle: string): string | undefined;
}

const SESSION_ID = /^[0-9A-Za-z][\w-]{0,127}$/;

/** Session ids come from the host and become part of a path. */
export function validateSessionId(sessionId: string | undefined): string | undefined {
  return sessionId !== undefined && SESSION_ID.test(sessionId) ? sessionId : undefined;
}

export async function listProcessArguments({
  multiplexer,
  snapshot,
}: PaneTarget): Promise<string[]> {
  return (await multiplexer.listProcessIds(snapshot.id)).map(String);
}

export async function runLocateCommand(
  transport: SshTransport,
  command: RemoteCommand,
): Promise<string> {
  const { exitCode, stdout } = await transport.exec(command);
  if (exitCode !== 0) throw new Error(`${command.name} exited with status ${exitCode}`);
  return stdout;
}

/** Returns the values of the lines that read `<label> <value>`. */
export function readLabeledValues(output: string, label: string): string[] {
  const prefix = `${label} `;
  const lines = output.split('\n').filter((line) => line.startsWith(prefix));
  return lines.map((line) => line.slice(prefix.length));
}
