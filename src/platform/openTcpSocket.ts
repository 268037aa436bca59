import { Buffer } from 'buffer';
import TcpSockets from 'react-native-tcp-socket';

import { CONNECT_TIMEOUT_MS } from '../services/ssh/sshLimits';
import type { OpenSocket } from '../services/ssh/TcpSocket';

export const openTcpSocket: OpenSocket = ({ hostname, port }, listener) => {
  let state: 'connecting' | 'open' | 'closed' = 'connecting';

  const socket = TcpSockets.createConnection(
    { host: hostname, port, connectTimeout: CONNECT_TIMEOUT_MS },
    () => {
      if (state === 'closed') return void socket.destroy();
      state = 'open';
      socket.setNoDelay(true);
      listener.onOpen();
    },
  );

  const close = () => {
    // On Android, a destroy can overtake the native connect and leave that socket open. An attempt
    // that is cancelled therefore runs until it connects, fails or times out.
    if (state === 'open') socket.destroy();
    state = 'closed';
  };
  const handleClose = () => {
    close();
    listener.onClose();
  };

  socket.on('data', (data) => listener.onData(typeof data === 'string' ? Buffer.from(data) : data));
  // After `end`, the library releases the native socket but still accepts writes, and on Android a
  // write to a released socket throws in native code.
  socket.on('end', handleClose).on('error', handleClose).on('close', handleClose);

  return {
    write(bytes) {
      if (state === 'open') socket.write(bytes);
    },
    close,
  };
};
