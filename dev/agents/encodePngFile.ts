import { Buffer } from 'buffer';

const PNG_SIGNATURE = Buffer.from('89504e470d0a1a0a', 'hex');

/** Returns base64, or undefined unless `bytes` start with the PNG signature. */
export function encodePngFile(bytes: Uint8Array | undefined): string | undefined {
  if (!bytes || !PNG_SIGNATURE.every((byte, index) => bytes[index] === byte)) return undefined;
  return Buffer.from(bytes).toString('base64');
}
