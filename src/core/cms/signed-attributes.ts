import { type BerElement, getEncoding, readElement, Tag } from '../asn1/ber';
import { readObjectIdentifier, readOctetString, readTime } from '../asn1/values';
import { areBytesEqual, compareBytes } from '../bytes';
import { readOrNull } from '../read-or-null';
import { getAttributeValues, readAttributes, readList } from './attributes';
import { AttributeType, ContentType } from './identifiers';
import type { SignerInfo } from './signer-info';

function encodeSetHeader(length: number): Uint8Array {
  if (length < 0x80) return Uint8Array.of(Tag.Set, length);
  const octets: number[] = [];
  for (let rest = length; rest > 0; rest >>>= 8) octets.unshift(rest & 0xff);
  return Uint8Array.of(Tag.Set, 0x80 | octets.length, ...octets);
}

/**
 * The messages, each in parts, that a signature over `field` can cover: the attributes under a SET
 * tag (RFC 5652 §5.4) as transmitted, and in DER order when that differs. Genuine files have both.
 */
export function encodeSignedAttributes(field: BerElement): Uint8Array[][] {
  const header = encodeSetHeader(field.contentEnd - field.contentStart);
  const transmitted = readList(field).map(getEncoding);
  const sorted = [...transmitted].sort(compareBytes);
  const isSorted = sorted.every((attribute, index) => attribute === transmitted[index]);
  return (isSorted ? [transmitted] : [transmitted, sorted]).map((parts) => [header, ...parts]);
}

/**
 * Anyone can remove the signed attributes from a signature and enclose them as its content. The
 * signature value then still verifies, over a document that its signer never saw.
 */
export function isSignedAttributeSet(content: Uint8Array | undefined): boolean {
  if (content?.[0] !== Tag.Set) return false;
  const attributes = readOrNull(() => readAttributes(readElement(content))) ?? [];
  return attributes.some(({ type }) => type === AttributeType.MessageDigest);
}

export function matchesMessageDigest(signer: SignerInfo, digest: Uint8Array): boolean {
  const values = getAttributeValues(signer.signedAttributes, AttributeType.MessageDigest);
  const isMatch = (value: BerElement): boolean =>
    readOrNull(() => areBytesEqual(readOctetString(value), digest)) ?? false;
  return values.length > 0 && values.every(isMatch);
}

/** Only the attribute authenticates the type, so without it the type must be data (RFC 5652 §5.3). */
export function matchesContentType(signer: SignerInfo, contentType: string): boolean {
  const values = getAttributeValues(signer.signedAttributes, AttributeType.ContentType);
  if (values.length === 0) return contentType === ContentType.Data;
  return values.every((value) => readOrNull(() => readObjectIdentifier(value)) === contentType);
}

/** The first signing time: some genuine files repeat the attribute. */
export function readSigningTime(signer: SignerInfo): Date | null {
  const [value] = getAttributeValues(signer.signedAttributes, AttributeType.SigningTime);
  return value ? readOrNull(() => readTime(value)) : null;
}
