// ssh2 exchanges keys with node:crypto in DER or PEM form.
import { Ber, BerReader, BerWriter } from 'asn1';
import { Buffer } from 'buffer';

import { toBuffer } from './toBuffer';

export const OIDS = {
  ecdsa: '1.2.840.10045.2.1',
  ed25519: '1.3.101.112',
  mlKem768: '2.16.840.1.101.3.4.4.2',
  rsa: '1.2.840.113549.1.1.1',
  x25519: '1.3.101.110',
};

export interface PublicKey {
  oid: string;
  curveOid: string | undefined;
  bytes: Uint8Array;
}

export function decodePem(pem: string): Buffer {
  return Buffer.from(pem.replace(/-----[A-Z ]+-----|\s/g, ''), 'base64');
}

function readBytes(reader: BerReader, tag: number): Buffer {
  const bytes = reader.readString(tag, true);
  if (!bytes) throw new Error(`DER value with tag ${tag} is truncated`);
  return bytes;
}

/** Parses a SubjectPublicKeyInfo (RFC 5280, section 4.1). */
export function decodePublicKey(der: Buffer): PublicKey {
  const reader = new BerReader(der);
  reader.readSequence();
  const algorithm = new BerReader(readBytes(reader, Ber.Sequence | Ber.Constructor));
  const oid = algorithm.readOID() ?? '';
  const curveOid = oid === OIDS.ecdsa ? (algorithm.readOID() ?? '') : undefined;
  // The first byte of a BIT STRING is its count of unused bits.
  return { oid, curveOid, bytes: readBytes(reader, Ber.BitString).subarray(1) };
}

export function encodePublicKey(oid: string, bytes: Uint8Array): Buffer {
  const writer = new BerWriter();
  writer.startSequence();
  writer.startSequence();
  writer.writeOID(oid, Ber.OID);
  writer.endSequence();
  writer.writeBuffer(Buffer.concat([Buffer.alloc(1), toBuffer(bytes)]), Ber.BitString);
  writer.endSequence();
  return writer.buffer;
}

/** Parses an RSAPublicKey (RFC 8017, appendix A.1.1). */
export function decodeRsaPublicKey(der: Uint8Array): { modulus: Buffer; exponent: Buffer } {
  const reader = new BerReader(toBuffer(der));
  reader.readSequence();
  return { modulus: readBytes(reader, Ber.Integer), exponent: readBytes(reader, Ber.Integer) };
}

/** Extracts the seed from an Ed25519 key in PKCS#8 form (RFC 8410, section 7). */
export function decodeEd25519Seed(der: Buffer): Uint8Array {
  const reader = new BerReader(der);
  reader.readSequence();
  reader.readInt();
  reader.readSequence();
  if (reader.readOID() !== OIDS.ed25519) throw new Error('Only Ed25519 private keys can sign');
  const keyReader = new BerReader(readBytes(reader, Ber.OctetString));
  return readBytes(keyReader, Ber.OctetString);
}
