import { Buffer } from 'buffer';
import type { SFTPWrapper } from 'ssh2';
import type Client from 'ssh2/lib/client.js';

import { sleep } from '../common/sleep';
import type { Call } from './CallRegistry';
import { retryChannelOpen } from './openSessionChannel';
import { SshError } from './SshError';

/** With its header, a write request fits one SSH packet. */
const CHUNK_BYTES = 32_000;
const INITIAL_PIPELINE_DEPTH = 2;
const MAX_PIPELINE_DEPTH = 32;
/** Other requests wait behind the pipeline, so it shrinks when a write takes longer than this. */
const TARGET_WRITE_LATENCY_MS = 1_000;

export interface Upload {
  path: string;
  bytes: Uint8Array;
  onProgress: ((fraction: number) => void) | undefined;
}

type Callback<Value> = (error: Error | null | undefined, value: Value) => void;

function sendRequest<Value = void>(send: (callback: Callback<Value>) => void): Promise<Value> {
  return new Promise((resolve, reject) => {
    send((error, value) => (error ? reject(error) : resolve(value)));
  });
}

async function writeChunks(sftp: SFTPWrapper, handle: Buffer, call: Call, upload: Upload) {
  const content = Buffer.from(upload.bytes.buffer, upload.bytes.byteOffset, upload.bytes.length);
  const pendingWrites: Promise<void>[] = [];
  let pipelineDepth = INITIAL_PIPELINE_DEPTH;
  let writtenByteCount = 0;

  const writeChunk = async (offset: number) => {
    const length = Math.min(CHUNK_BYTES, content.length - offset);
    const startTime = Date.now();
    await sendRequest((callback) => sftp.write(handle, content, offset, length, offset, callback));
    if (call.isAborted) return;
    call.restartTimeout();
    const depthChange = Date.now() - startTime < TARGET_WRITE_LATENCY_MS ? 1 : -1;
    pipelineDepth = Math.min(Math.max(pipelineDepth + depthChange, 1), MAX_PIPELINE_DEPTH);
    writtenByteCount += length;
    upload.onProgress?.(writtenByteCount / content.length);
  };

  for (let offset = 0; offset < content.length && !call.isAborted; offset += CHUNK_BYTES) {
    const write = writeChunk(offset);
    // The failure is reported when the write is awaited, which can be several turns later.
    write.catch(() => {});
    pendingWrites.push(write);
    // Encrypting a chunk blocks the thread, so touches and frames get a turn between chunks.
    await sleep(0);
    while (pendingWrites.length >= pipelineDepth) await pendingWrites.shift();
  }
  await Promise.all(pendingWrites);
}

async function writeFile(sftp: SFTPWrapper, call: Call, upload: Upload): Promise<void> {
  const { path } = upload;
  call.markSent();
  const handle = await sendRequest<Buffer>((callback) =>
    sftp.open(path, 'wx', { mode: 0o600 }, callback),
  );
  try {
    await writeChunks(sftp, handle, call, upload);
    await sendRequest((callback) => sftp.close(handle, callback));
  } catch (error) {
    // A partial file, after a full disk for example, is of no use.
    await new Promise((resolve) => sftp.unlink(path, resolve));
    throw error;
  }
}

/** The timeout of `call` restarts with every acknowledged chunk. */
export async function uploadFile(client: Client, call: Call, upload: Upload): Promise<void> {
  let sftp: SFTPWrapper | undefined;
  try {
    const session = await retryChannelOpen(call, () =>
      sendRequest<SFTPWrapper>((callback) => client.sftp(callback)),
    );
    sftp = session;
    // A protocol error also fails the pending requests, which report it.
    session.on('error', () => {});
    call.onAbort(() => session.end());
    if (!call.isAborted) await writeFile(session, call, upload);
  } catch (error) {
    throw new SshError('uploadFailed', `Uploading ${upload.path} failed: ${String(error)}`);
  } finally {
    sftp?.end();
  }
}
