export interface SocketAddress {
  hostname: string;
  port: number;
}

export interface SocketListener {
  onOpen(): void;
  onData(bytes: Uint8Array): void;
  /** The socket failed to open, failed later or was closed. May be called more than once. */
  onClose(): void;
}

export interface TcpSocket {
  /** Valid after `onOpen`. Does nothing once the socket has closed. */
  write(bytes: Uint8Array): void;
  /** Valid in every state, so it also cancels a connection attempt. */
  close(): void;
}

/** Starts to connect, with Nagle's algorithm off. Never calls `listener` synchronously. */
export type OpenSocket = (address: SocketAddress, listener: SocketListener) => TcpSocket;
