import { cbc, ctr, gcm } from '@noble/ciphers/aes.js';
import { chacha20 } from '@noble/ciphers/chacha.js';
import { concatBytes } from '@noble/ciphers/utils.js';
import { bytesToNumberBE, numberToBytesBE } from '@noble/curves/utils.js';
import { Buffer } from 'buffer';

import { toBuffer } from './toBuffer';

const AES_BLOCK_BYTES = 16;
const GCM_TAG_BYTES = 16;
const CHACHA_COUNTER_BYTES = 4;
const NO_OUTPUT = Buffer.alloc(0);

/** Never pads, because SSH pads its own packets. */
abstract class Cipher {
  constructor(
    protected readonly key: Uint8Array,
    protected readonly iv: Uint8Array,
    protected readonly isEncrypting: boolean,
  ) {}

  abstract update(data: Uint8Array): Buffer;

  final(): Buffer {
    return NO_OUTPUT;
  }

  setAutoPadding(): this {
    return this;
  }
}

/** As in OpenSSL, `iv` is a little-endian block counter followed by the nonce. */
class ChaCha20Cipher extends Cipher {
  private isUsed = false;

  update(data: Uint8Array): Buffer {
    // A second call would repeat the key stream. ssh2 creates an instance for each call.
    if (this.isUsed) throw new Error('update() was called twice on one ChaCha20 instance');
    this.isUsed = true;
    const counter = toBuffer(this.iv).readUInt32LE(0);
    const nonce = this.iv.subarray(CHACHA_COUNTER_BYTES);
    return toBuffer(chacha20(this.key, nonce, data, undefined, counter));
  }
}

class CtrCipher extends Cipher {
  private readonly initialCounter = bytesToNumberBE(this.iv);
  private position = 0;

  update(data: Uint8Array): Buffer {
    const blockIndex = Math.floor(this.position / AES_BLOCK_BYTES);
    const blockOffset = this.position % AES_BLOCK_BYTES;
    this.position += data.length;

    const counter = BigInt.asUintN(AES_BLOCK_BYTES * 8, this.initialCounter + BigInt(blockIndex));
    const alignedInput = concatBytes(new Uint8Array(blockOffset), data);
    const output = ctr(this.key, numberToBytesBE(counter, AES_BLOCK_BYTES)).encrypt(alignedInput);
    return toBuffer(output.subarray(blockOffset));
  }
}

/** Collects its input and produces all output in `final`. */
abstract class BufferingCipher extends Cipher {
  protected readonly chunks: Uint8Array[] = [];

  update(data: Uint8Array): Buffer {
    this.chunks.push(data);
    return NO_OUTPUT;
  }
}

/** Releases no plaintext before the tag is verified. */
class GcmCipher extends BufferingCipher {
  private associatedData: Uint8Array | undefined;
  private tag: Buffer = NO_OUTPUT;

  setAAD(data: Uint8Array): this {
    // ssh2 reuses this buffer before it calls final().
    this.associatedData = Uint8Array.from(data);
    return this;
  }

  setAuthTag(tag: Uint8Array): this {
    this.tag = toBuffer(tag);
    return this;
  }

  getAuthTag(): Buffer {
    return this.tag;
  }

  override final(): Buffer {
    const cipher = gcm(this.key, this.iv, this.associatedData);
    const input = concatBytes(...this.chunks);
    if (!this.isEncrypting) return toBuffer(cipher.decrypt(concatBytes(input, this.tag)));
    const sealed = cipher.encrypt(input);
    this.tag = toBuffer(sealed.subarray(-GCM_TAG_BYTES));
    return toBuffer(sealed.subarray(0, -GCM_TAG_BYTES));
  }
}

/** For key files only, such as those of OpenSSH before 7.6. It is never offered to a server. */
class CbcCipher extends BufferingCipher {
  override final(): Buffer {
    const cipher = cbc(this.key, this.iv, { disablePadding: true });
    const input = concatBytes(...this.chunks);
    return toBuffer(this.isEncrypting ? cipher.encrypt(input) : cipher.decrypt(input));
  }
}

const CIPHER_CLASSES = {
  chacha20: ChaCha20Cipher,
  'aes-128-ctr': CtrCipher,
  'aes-192-ctr': CtrCipher,
  'aes-256-ctr': CtrCipher,
  'aes-128-gcm': GcmCipher,
  'aes-256-gcm': GcmCipher,
  'aes-128-cbc': CbcCipher,
  'aes-192-cbc': CbcCipher,
  'aes-256-cbc': CbcCipher,
};

type CipherName = keyof typeof CIPHER_CLASSES;
type CipherOf<Name extends CipherName> = InstanceType<(typeof CIPHER_CLASSES)[Name]>;

export function getCiphers(): string[] {
  return Object.keys(CIPHER_CLASSES);
}

export function createCipheriv<Name extends CipherName>(
  name: Name,
  key: Uint8Array,
  iv: Uint8Array,
) {
  return new CIPHER_CLASSES[name](key, iv, true) as CipherOf<Name>;
}

export function createDecipheriv<Name extends CipherName>(
  name: Name,
  key: Uint8Array,
  iv: Uint8Array,
) {
  return new CIPHER_CLASSES[name](key, iv, false) as CipherOf<Name>;
}
