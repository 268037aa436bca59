import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';

const UUID_BYTE_COUNT = 16;

/** Returns a random version 4 UUID. */
export function createUuid(): string {
  return bytesToHex(randomBytes(UUID_BYTE_COUNT)).replace(
    /^(.{8})(.{4}).(.{3}).(.{3})(.{12})$/,
    '$1-$2-4$3-8$4-$5',
  );
}
