// A blob is a public key in SSH wire format (RFC 4253, section 6.6).
import { Buffer } from 'buffer';
import sha256 from 'node-forge/lib/sha256';

export function getKeyType(blob: Buffer): string {
  return blob.toString('latin1', 4, 4 + blob.readUInt32BE(0));
}

/** Returns the fingerprint as `ssh-keygen -l` prints it. */
export function getFingerprint(blob: Buffer): string {
  const digest = sha256.create().update(blob.toString('latin1')).digest().getBytes();
  return `SHA256:${Buffer.from(digest, 'latin1').toString('base64').replace(/=+$/, '')}`;
}
