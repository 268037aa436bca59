// The entry point that loadPhoneModules.ts bundles.
export { generateKeyPair } from '../../../src/services/keys/generateKeyPair';
export { parsePrivateKey } from '../../../src/services/keys/parsePrivateKey';
export { Ssh2Transport } from '../../../src/services/ssh/Ssh2Transport';
