import type { SshTransport } from '../services/ssh/SshTransport';
import { openTcpSocket } from './openTcpSocket';

/** The SSH client takes about 0.4 s to evaluate on Hermes, so it loads on first use. */
export async function createSshTransport(): Promise<SshTransport> {
  const { Ssh2Transport } = await import('../services/ssh/Ssh2Transport');
  return new Ssh2Transport(openTcpSocket);
}
