import { Buffer } from 'buffer';

/** Returns a view of the same memory. On Hermes, `subarray` of a Buffer is not a Buffer. */
export function toBuffer(bytes: Uint8Array): Buffer {
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength);
}
