// Portable versions of the Node.js facilities that the patched ssh2 client imports.
import { Buffer } from 'buffer';

export { Buffer };

// ssh2 calls these undocumented methods of Node.js, which the `buffer` package omits.
for (const encoding of ['utf8', 'latin1', 'hex', 'base64'] as const) {
  Buffer.prototype[`${encoding}Slice`] ??= function (this: Buffer, start?: number, end?: number) {
    return this.toString(encoding, start, end);
  };
  Buffer.prototype[`${encoding}Write`] ??= function (
    this: Buffer,
    text: string,
    offset = 0,
    length = this.length - offset,
  ) {
    return this.write(text, offset, length, encoding);
  };
}

/** Replaces `Buffer[Symbol.species]`: ssh2 calls it with `new` to get a view without a copy. */
export function FastBuffer(memory: ArrayBufferLike, byteOffset: number, length: number): Buffer {
  return Buffer.from(memory, byteOffset, length);
}

export const process = {
  nextTick<Args extends unknown[]>(callback: (...args: Args) => void, ...args: Args): void {
    queueMicrotask(() => callback(...args));
  },
};

export const fs = {
  constants: {
    S_IFMT: 0o170000,
    S_IFDIR: 0o040000,
    S_IFREG: 0o100000,
    S_IFBLK: 0o060000,
    S_IFCHR: 0o020000,
    S_IFLNK: 0o120000,
    S_IFIFO: 0o010000,
    S_IFSOCK: 0o140000,
  },
};
