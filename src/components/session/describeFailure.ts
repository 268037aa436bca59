import { Platform } from 'react-native';

import type { ConnectionFailure } from '../../types/session';
import type { IconName } from '../common/Icon';

interface FailureDescription {
  title: string;
  message: string;
  icon: IconName;
  /** The action most likely to help. */
  nextStep: 'retry' | 'editHost';
}

/** iOS fails a connection to the local network while it asks for access, and after a refusal. */
const LOCAL_NETWORK_HINT =
  Platform.OS === 'ios'
    ? ' On a local network, also allow Local Network for Beckon in Settings.'
    : '';

const DESCRIPTIONS: Record<ConnectionFailure['code'], FailureDescription> = {
  offline: {
    title: 'No network connection',
    message: 'Turn on Wi-Fi or mobile data. Beckon connects as soon as you are back online.',
    icon: 'wifi-off',
    nextStep: 'retry',
  },
  unreachable: {
    title: 'Host unreachable',
    message: `Check that the machine is awake, that its address and port are right, and that you are on its network or VPN.${LOCAL_NETWORK_HINT}`,
    icon: 'cloud-off',
    nextStep: 'retry',
  },
  authenticationRefused: {
    title: 'Authentication refused',
    message:
      'Check the username and password, or add your public key to ~/.ssh/authorized_keys on the host.',
    icon: 'user-x',
    nextStep: 'editHost',
  },
  secretMissing: {
    title: 'Sign-in details missing',
    message:
      'The password or key for this host is no longer in this device’s keychain. Enter the password again, or import or choose a key.',
    icon: 'key',
    nextStep: 'editHost',
  },
  storageFailed: {
    title: 'Device storage unavailable',
    message:
      'Beckon could not use this device’s keychain or storage. Free some space and try again.',
    icon: 'hard-drive',
    nextStep: 'retry',
  },
  handshakeFailed: {
    title: 'No secure connection',
    message:
      'Something answered, but not as an SSH server that Beckon supports. Check the port; the server needs Curve25519 or ML-KEM key exchange.',
    icon: 'slash',
    nextStep: 'editHost',
  },
  detectionFailed: {
    title: 'The host ran no command',
    message:
      'You are signed in, but the login shell did not run Beckon’s commands. Check that this account has a shell and that its startup files finish.',
    icon: 'terminal',
    nextStep: 'retry',
  },
  connectionLost: {
    title: 'Connection lost',
    message: 'Beckon tried five times and could not reconnect. Your agents keep running.',
    icon: 'cloud-off',
    nextStep: 'retry',
  },
  hostKeyMismatch: {
    title: 'The host key has changed',
    message: 'Your key and password were not sent.',
    icon: 'shield-off',
    nextStep: 'editHost',
  },
};

export function describeFailure(failure: ConnectionFailure): FailureDescription {
  return DESCRIPTIONS[failure.code];
}
