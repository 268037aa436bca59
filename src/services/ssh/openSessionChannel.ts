import type { ClientChannel } from 'ssh2';
import type Client from 'ssh2/lib/client.js';

import { sleep } from '../common/sleep';
import type { Call } from './CallRegistry';
import { SshError } from './SshError';

const RETRY_DELAY_MS = 25;
const MAX_RETRY_DELAY_MS = 1_000;

/** True if the host declined to open a channel, in which case it ran nothing. */
function isOpenFailure(error: unknown): boolean {
  return typeof error === 'object' && error !== null && 'reason' in error;
}

/**
 * Calls `open` until the host accepts or `call` is aborted. sshd frees a session a moment after its
 * channel closes, and may be configured to allow fewer sessions than `ChannelQueue` does.
 */
export async function retryChannelOpen<Channel>(call: Call, open: () => Promise<Channel>) {
  for (let delayMs = RETRY_DELAY_MS; ; delayMs = Math.min(2 * delayMs, MAX_RETRY_DELAY_MS)) {
    if (call.isAborted) throw new SshError('notStarted', 'The call was aborted');
    try {
      return await open();
    } catch (error) {
      if (!isOpenFailure(error)) throw error;
    }
    if (!call.isAborted) await sleep(delayMs);
  }
}

/**
 * Opens a channel that runs nothing yet. `releaseSlot` runs when the host closes the channel, which
 * sshd does only after the command has exited.
 */
export async function openSessionChannel(
  client: Client,
  call: Call,
  windowBytes: number,
  releaseSlot: () => void,
) {
  const open = () =>
    new Promise<ClientChannel>((resolve, reject) => {
      client.openSession(windowBytes, (error, channel) =>
        error ? reject(error) : resolve(channel),
      );
    });
  try {
    const channel = await retryChannelOpen(call, open);
    // The only stream error is a write after the host has closed the channel.
    channel.on('error', () => {}).on('close', releaseSlot);
    if (!call.isAborted) return channel;
    closeChannel(channel);
  } catch {
    releaseSlot();
  }
  throw new SshError('notStarted', 'The channel did not open');
}

export function closeChannel(channel: ClientChannel): void {
  channel.eof();
  channel.close();
  // ssh2 emits `close` only after the remaining output has been read.
  channel.removeAllListeners('data').resume();
  channel.stderr.removeAllListeners('data').resume();
}
