import { Buffer } from 'buffer';
import { Duplex } from 'readable-stream';

import type { OpenSocket, SocketAddress, TcpSocket } from './TcpSocket';

/** Presents a `TcpSocket` as the `net.Socket` that ssh2 expects. */
export class SocketStream extends Duplex {
  /** ssh2 waits for a `connect` event while this is true. */
  connecting = true;
  receivedByteCount = 0;

  private readonly socket: TcpSocket;
  private pendingChunks: Uint8Array[] = [];
  private isEnded = false;

  constructor(openSocket: OpenSocket, address: SocketAddress) {
    super({ allowHalfOpen: false });
    this.socket = openSocket(address, {
      onOpen: () => {
        this.connecting = false;
        this.emit('connect');
      },
      onData: (bytes) => {
        if (this.isEnded) return;
        this.receivedByteCount += bytes.length;
        this.push(Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength));
      },
      onClose: () => {
        if (this.isEnded) return;
        this.isEnded = true;
        // Ending, unlike destroying, lets ssh2 parse the host's last message first.
        if (this.connecting) this.destroy();
        else this.push(null);
      },
    });
  }

  override _read(): void {
    // SSH channel windows bound the input, so the socket is never paused.
  }

  /** ssh2 writes a packet in three pieces. Joining them saves native calls and TCP segments. */
  override _write(chunk: Uint8Array, _encoding: string, callback: () => void): void {
    if (this.pendingChunks.length === 0) queueMicrotask(() => this.flushChunks());
    this.pendingChunks.push(chunk);
    callback();
  }

  override _destroy(error: Error | null, callback: (error: Error | null) => void): void {
    this.flushChunks();
    this.isEnded = true;
    this.socket.close();
    callback(error);
  }

  private flushChunks(): void {
    const chunks = this.pendingChunks;
    this.pendingChunks = [];
    if (chunks.length > 0 && !this.connecting) this.socket.write(Buffer.concat(chunks));
  }
}
