import { connect, createServer, type Socket } from 'node:net';

import { closeServer, listenOnLoopback, LOOPBACK_ADDRESS } from './loopback';

export interface FaultProxyOptions {
  targetPort: number;
  /** Half of it delays each direction. The TCP handshake itself is not delayed. */
  roundTripMs?: number;
  /** Limits each direction of each connection. */
  bytesPerSecond?: number;
}

export interface FaultProxy {
  port: number;
  /** Closes both sides of every connection. */
  dropConnections(): void;
  /** Closes the client's side only. The host sees an open, silent link, as when a phone loses Wi-Fi. */
  dropClientSides(): void;
  /** Holds the traffic of current and new connections, in both directions, until `resume`. */
  stall(): void;
  resume(): void;
  /** Inverts one bit in the next chunk from the host, `offsetFromEnd` bytes before its end. */
  corruptNextHostChunk(offsetFromEnd: number): void;
  /** The bytes forwarded so far, in both directions. */
  getByteCount(): number;
  stop(): Promise<void>;
}

/** One direction of a connection: a queue of writes, each released at its own time. */
class DelayQueue {
  private readonly entries: { dueTime: number; deliver(): void }[] = [];
  private timer: ReturnType<typeof setTimeout> | undefined;
  private linkIdleTime = 0;

  constructor(
    private readonly options: FaultProxyOptions,
    private readonly isStalled: () => boolean,
  ) {}

  enqueue(byteCount: number, deliver: () => void): void {
    const { roundTripMs = 0, bytesPerSecond = Infinity } = this.options;
    const transmissionMs = (byteCount / bytesPerSecond) * 1000;
    this.linkIdleTime = Math.max(this.linkIdleTime, performance.now()) + transmissionMs;
    this.entries.push({ dueTime: this.linkIdleTime + roundTripMs / 2, deliver });
    this.flush();
  }

  flush(): void {
    clearTimeout(this.timer);
    for (let entry = this.entries[0]; entry && !this.isStalled(); entry = this.entries[0]) {
      const delayMs = entry.dueTime - performance.now();
      if (delayMs > 0) {
        this.timer = setTimeout(() => this.flush(), delayMs);
        return;
      }
      this.entries.shift();
      entry.deliver();
    }
  }

  clear(): void {
    clearTimeout(this.timer);
    this.entries.length = 0;
  }
}

interface ProxyConnection {
  client: Socket;
  host: Socket;
  queues: DelayQueue[];
  isClientDropped: boolean;
}

/** Starts a TCP proxy, on loopback and to loopback, that imitates a phone's network. */
export async function startFaultProxy(options: FaultProxyOptions): Promise<FaultProxy> {
  const connections = new Set<ProxyConnection>();
  let isStalled = false;
  let byteCount = 0;
  let corruptionOffset: number | undefined;

  const forward = (connection: ProxyConnection, source: Socket, destination: Socket) => {
    const queue = new DelayQueue(options, () => isStalled);
    connection.queues.push(queue);
    source.on('data', (chunk: Buffer) => {
      if (connection.isClientDropped) return;
      if (source === connection.host && corruptionOffset !== undefined) {
        const index = chunk.length - corruptionOffset;
        chunk.writeUInt8(chunk.readUInt8(index) ^ 1, index);
        corruptionOffset = undefined;
      }
      queue.enqueue(chunk.length, () => {
        byteCount += chunk.length;
        if (destination.writable) destination.write(chunk);
      });
    });
    // `close` follows every error.
    source.on('error', () => {});
    source.on(
      'close',
      () => connection.isClientDropped || queue.enqueue(0, () => destination.end()),
    );
  };

  const server = createServer({ noDelay: true }, (client) => {
    const host = connect({ host: LOOPBACK_ADDRESS, port: options.targetPort, noDelay: true });
    const connection: ProxyConnection = { client, host, queues: [], isClientDropped: false };
    connections.add(connection);
    forward(connection, client, host);
    forward(connection, host, client);
  });

  const dropClientSides = () => {
    for (const connection of connections) {
      connection.isClientDropped = true;
      connection.queues.forEach((queue) => queue.clear());
      connection.client.destroy();
    }
  };
  const dropConnections = () => {
    dropClientSides();
    connections.forEach(({ host }) => host.destroy());
    connections.clear();
  };

  return {
    port: await listenOnLoopback(server),
    dropConnections,
    dropClientSides,
    stall() {
      isStalled = true;
    },
    resume() {
      isStalled = false;
      connections.forEach(({ queues }) => queues.forEach((queue) => queue.flush()));
    },
    corruptNextHostChunk(offsetFromEnd) {
      corruptionOffset = offsetFromEnd;
    },
    getByteCount: () => byteCount,
    stop() {
      dropConnections();
      return closeServer(server);
    },
  };
}
