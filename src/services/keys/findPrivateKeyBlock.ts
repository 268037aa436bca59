import { Buffer } from 'buffer';

import { KeyParseError } from './KeyParseError';

// A phone keyboard turns runs of hyphens into dashes, and a text field line breaks into spaces.
const BEGIN_PATTERN = /[-–—] ?BEGIN\s+((?:[A-Z0-9]+\s+){0,2})PRIVATE\s+KEY/;
const END_PATTERN = /[-–—] ?END\s+(?:[A-Z0-9]+\s+){0,2}PRIVATE\s+KEY/;
/** Whitespace, quoting marks, and the escaped line breaks of a key copied from JSON. */
const NON_BASE64_PATTERN = /\\[nr]|[^A-Za-z0-9+/=]/g;
const PUBLIC_KEY_PATTERN =
  /(?:ssh-(?:ed25519|rsa|dss)|ecdsa-sha2-nistp\d+)\S{0,30}\s+AAAA|BEGIN\s+(?:[A-Z0-9]+\s+)?PUBLIC\s+KEY/;
/** The base64 form of `openssh-key-v1`, with which the body of an OpenSSH key starts. */
const OPENSSH_BODY_PREFIX = 'b3BlbnNzaC1rZXktdjE';

export interface PrivateKeyBlock {
  /** The words before `PRIVATE KEY`, such as `OPENSSH`. Empty for unencrypted PKCS#8. */
  label: string;
  bytes: Buffer;
}

function createMissingBlockError(text: string): KeyParseError {
  if (text.includes('PuTTY-User-Key-File')) {
    return new KeyParseError('puttyFormat', 'The key is in PuTTY format');
  }
  if (END_PATTERN.test(text) || text.includes(OPENSSH_BODY_PREFIX)) {
    return new KeyParseError('truncated', 'The BEGIN line is missing');
  }
  if (PUBLIC_KEY_PATTERN.test(text)) return new KeyParseError('publicKey', 'The key is public');
  return new KeyParseError('notAKey', 'The text contains no private key');
}

/** Decodes the first PEM private key in `text`, whatever surrounds or indents it. */
export function findPrivateKeyBlock(text: string): PrivateKeyBlock {
  const begin = BEGIN_PATTERN.exec(text);
  if (!begin) throw createMissingBlockError(text);
  const remainder = text.slice(begin.index + begin[0].length);
  const bodyLength = remainder.search(END_PATTERN);
  if (bodyLength === -1) throw new KeyParseError('truncated', 'The END line is missing');

  const base64Text = remainder.slice(0, bodyLength).replace(NON_BASE64_PATTERN, '');
  return { label: begin[1]?.trim() ?? '', bytes: Buffer.from(base64Text, 'base64') };
}
