export type KeyParseErrorCode =
  /** The key is encrypted and no passphrase was given. */
  | 'passphraseRequired'
  | 'wrongPassphrase'
  | 'publicKey'
  /** RSA, ECDSA, DSA, Ed448 or a hardware-backed key. */
  | 'unsupportedKeyType'
  | 'puttyFormat'
  /** The cipher or the key derivation settings of an encrypted key are not supported. */
  | 'unsupportedCipher'
  /** The key is cut short or damaged. */
  | 'truncated'
  | 'tooLarge'
  /** The text contains no key of any known form. */
  | 'notAKey';

/** Neither the message nor any field contains key material or a passphrase. */
export class KeyParseError extends Error {
  readonly code: KeyParseErrorCode;

  constructor(code: KeyParseErrorCode, message: string) {
    super(message);
    this.name = 'KeyParseError';
    this.code = code;
  }
}
