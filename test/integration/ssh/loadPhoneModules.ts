import { randomFillSync } from 'node:crypto';
import path from 'node:path';
import { createContext, runInContext } from 'node:vm';

import { buildSync } from 'esbuild';

import { openNodeSocket } from '../../../dev/sshd/openNodeSocket';
import type { OpenSocket } from '../../../src/services/ssh/TcpSocket';

/** Turns a new V8 context into what Hermes and React Native provide. */
const SETUP_SCRIPT = `
  globalThis.window = globalThis.self = globalThis.global = globalThis;
  globalThis.process = { env: { NODE_ENV: 'production' } };
  for (const name of ['WebAssembly', 'SharedArrayBuffer', 'FinalizationRegistry', 'Iterator']) {
    delete globalThis[name];
  }
  delete Array.prototype.toSorted;

  globalThis.TextEncoder = class {
    encode = (text) => Uint8Array.from(encodeText(text));
  };

  // Hermes ignores Symbol.species, so the subarray of a Buffer is a plain Uint8Array.
  const { subarray } = Uint8Array.prototype;
  Uint8Array.prototype.subarray = function (start, end) {
    return subarray.call(new Uint8Array(this.buffer, this.byteOffset, this.length), start, end);
  };
`;

/**
 * Evaluates the SSH and key code as a phone does: on the npm versions of Node.js's modules, and
 * without its globals. With `areTimersPaused`, no timer fires, as in Android's background.
 */
export function loadPhoneModules({ areTimersPaused = false } = {}) {
  const context = createContext({
    AbortController,
    AbortSignal,
    TextDecoder,
    queueMicrotask,
    setTimeout: areTimersPaused ? () => undefined : setTimeout,
    setInterval: areTimersPaused ? () => undefined : setInterval,
    clearTimeout,
    clearInterval,
    crypto: { getRandomValues: (array: Uint8Array) => randomFillSync(array) },
    encodeText: (text: string) => Buffer.from(text),
  });
  const [bundle] = buildSync({
    entryPoints: [path.join(__dirname, 'phoneModules.ts')],
    bundle: true,
    platform: 'browser',
    globalName: 'phoneModules',
    write: false,
    logLevel: 'error',
  }).outputFiles;
  const modules: typeof import('./phoneModules') = runInContext(
    `${SETUP_SCRIPT};${bundle?.text};phoneModules`,
    context,
  );

  // `instanceof Uint8Array` is false for an array of another context.
  const PhoneUint8Array: Uint8ArrayConstructor = runInContext('Uint8Array', context);
  const copyBytes = (bytes: Uint8Array) => new PhoneUint8Array(bytes);
  const openSocket: OpenSocket = (address, listener) =>
    openNodeSocket(address, { ...listener, onData: (bytes) => listener.onData(copyBytes(bytes)) });

  return { ...modules, copyBytes, openSocket };
}
