import { connect } from 'node:net';

import type { OpenSocket } from '../../src/services/ssh/TcpSocket';

export const openNodeSocket: OpenSocket = ({ hostname, port }, listener) => {
  const socket = connect({ host: hostname, port, noDelay: true });
  socket.on('connect', listener.onOpen).on('data', listener.onData);
  socket.on('error', listener.onClose).on('close', listener.onClose);
  return {
    write: (bytes) => socket.writable && socket.write(bytes),
    close: () => socket.destroy(),
  };
};
