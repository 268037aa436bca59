import { getRandomValues } from 'expo-crypto';

/**
 * Provides `crypto.getRandomValues`, which Hermes lacks and from which every key, nonce and SSH
 * secret is drawn. expo-crypto's `getRandomBytes` is not used: it can fall back to `Math.random`.
 */
export function installRandomSource(): void {
  Object.assign(globalThis, { crypto: { getRandomValues } });
}
