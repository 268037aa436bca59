import type { Algorithms, KexAlgorithm, ServerHostKeyAlgorithm } from 'ssh2';

const HOST_KEY_ALGORITHMS: ServerHostKeyAlgorithm[] = [
  'ssh-ed25519',
  'ecdsa-sha2-nistp256',
  'ecdsa-sha2-nistp384',
  'ecdsa-sha2-nistp521',
  'rsa-sha2-512',
  'rsa-sha2-256',
];

function getKeyType(algorithm: ServerHostKeyAlgorithm): string {
  return algorithm.startsWith('rsa-sha2-') ? 'ssh-rsa' : algorithm;
}

/**
 * Lists what ssh2-platform implements. `preferredHostKeyType` comes first, so that a server that
 * gains a key of another type still presents the stored one.
 */
export function getAlgorithms(preferredHostKeyType: string | undefined): Algorithms {
  const isPreferred = (algorithm: ServerHostKeyAlgorithm) =>
    getKeyType(algorithm) === preferredHostKeyType;
  return {
    kex: [
      // @types/ssh2 predates ML-KEM.
      'mlkem768x25519-sha256' as KexAlgorithm,
      'curve25519-sha256',
      'curve25519-sha256@libssh.org',
    ],
    serverHostKey: [
      ...HOST_KEY_ALGORITHMS.filter(isPreferred),
      ...HOST_KEY_ALGORITHMS.filter((algorithm) => !isPreferred(algorithm)),
    ],
    // ChaCha20 is the fastest of these in JavaScript.
    cipher: [
      'chacha20-poly1305@openssh.com',
      'aes128-gcm@openssh.com',
      'aes256-gcm@openssh.com',
      'aes128-ctr',
      'aes256-ctr',
    ],
    hmac: [
      'hmac-sha2-256-etm@openssh.com',
      'hmac-sha2-512-etm@openssh.com',
      'hmac-sha2-256',
      'hmac-sha2-512',
    ],
    compress: ['none'],
  };
}
