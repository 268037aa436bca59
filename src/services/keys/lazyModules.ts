/* eslint-disable @typescript-eslint/no-require-imports --
 * These modules take tenths of a second to evaluate on Hermes, so they load on first use instead of
 * at launch. Jest does not support `import()`. */

export function loadKeyPairModule(): typeof import('./createKeyPair') {
  return require('./createKeyPair');
}

export function loadOpenSshKeyModule(): typeof import('./parseOpenSshKey') {
  return require('./parseOpenSshKey');
}

export function loadPkcs8KeyModule(): typeof import('./parsePkcs8Key') {
  return require('./parsePkcs8Key');
}
