import { toHex } from '@exodus/bytes/hex.js';
import { latin1toString } from '@exodus/bytes/single-byte.js';

import {
  type BerElement,
  createBerError,
  getContextTag,
  getEncoding,
  readChildren,
  readElement,
  requireTag,
  Tag,
} from '../asn1/ber';
import { readOctetString, readSerialNumber, readTime } from '../asn1/values';
import { readOrNull } from '../read-or-null';
import { type DistinguishedName, getNameKey, readName, readNameKey } from './distinguished-name';
import { decodeExtension, type Extension, ExtensionId, readTaggedExtensions } from './extensions';
import { readSignedObject, type SignedObject } from './signed-object';

/** Real certificates stay under 10 KB. The result holds one copy for each signer. */
const MAX_CERTIFICATE_SIZE = 256 * 1024;

/** An X.509 certificate (RFC 5280 §4.1). Its byte arrays are views of the parsed input. */
export interface Certificate extends SignedObject {
  der: Uint8Array;
  /** See `readSerialNumber`. */
  serialNumber: string;
  issuer: DistinguishedName;
  subject: DistinguishedName;
  /** See `getNameKey`. */
  issuerKey: string;
  subjectKey: string;
  notBefore: Date;
  notAfter: Date;
  /** The encoded SubjectPublicKeyInfo. */
  publicKey: Uint8Array;
  /** The subject key identifier in lower-case hexadecimal. */
  keyIdentifier: string | null;
  extensions: Extension[];
}

/**
 * By encoding. The signatures and timestamps of a file repeat their authorities' certificates, and
 * one object for each lets them share its parsing, its description and the check of its signature.
 */
export type CertificateCache = Map<string, Certificate>;

/** Throws `malformed_input` when `der` does not start with a certificate. */
export function parseCertificate(der: Uint8Array): Certificate {
  const element = readElement(der);
  if (element.end > MAX_CERTIFICATE_SIZE) {
    throw createBerError(`Certificate size ${element.end} exceeds ${MAX_CERTIFICATE_SIZE}`);
  }
  const { signedObject, tbsFields } = readSignedObject(element);
  const [serialNumber, , issuerField, validity, subjectField, publicKey, ...optionalFields] =
    skipVersion(tbsFields);
  const [notBefore, notAfter] = readChildren(requireTag(validity, Tag.Sequence));
  const issuer = readName(issuerField);
  const subject = readName(subjectField);
  const extensions = readTaggedExtensions(
    optionalFields.find(({ tag }) => tag === getContextTag(3)),
  );
  return {
    ...signedObject,
    der: getEncoding(element),
    serialNumber: readSerialNumber(serialNumber),
    issuer,
    subject,
    issuerKey: getNameKey(issuer),
    subjectKey: getNameKey(subject),
    notBefore: readTime(notBefore),
    notAfter: readTime(notAfter),
    publicKey: getEncoding(requireTag(publicKey, Tag.Sequence)),
    keyIdentifier: decodeExtension(extensions, ExtensionId.SubjectKeyIdentifier, (value) =>
      toHex(readOctetString(value)),
    ),
    extensions,
  };
}

/** Skips unreadable entries: anyone can add one to the certificates that a file carries. */
export function parseReadableCertificates(
  encodings: readonly Uint8Array[],
  cache: CertificateCache = new Map(),
): Certificate[] {
  return encodings.flatMap((der) => {
    const key = latin1toString(der);
    const certificate = cache.get(key) ?? readOrNull(() => parseCertificate(der));
    if (certificate) cache.set(key, certificate);
    return certificate ?? [];
  });
}

/** Returns `parseCertificate(der).subjectKey` without decoding the other fields. */
export function readSubjectKey(der: Uint8Array): string {
  const [tbs] = readChildren(readElement(der));
  const [, , , , subject] = skipVersion(readChildren(requireTag(tbs, Tag.Sequence)));
  return readNameKey(subject);
}

function skipVersion(tbsFields: BerElement[]): BerElement[] {
  return tbsFields[0]?.tag === getContextTag(0) ? tbsFields.slice(1) : tbsFields;
}
