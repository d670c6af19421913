import { toHex } from '@exodus/bytes/hex.js';

import { type BerElement, getEncoding, readChildren, requireTag, Tag } from '../asn1/ber';
import { readObjectIdentifier, readString } from '../asn1/values';
import { sanitizeText } from '../text/sanitize-text';

export interface NameAttribute {
  oid: string;
  /** Sanitized text, or `#` and the hexadecimal encoding of a value that is no string (RFC 4514). */
  value: string;
}

export interface DistinguishedName {
  encoding: Uint8Array;
  attributes: NameAttribute[];
}

export function readName(element: BerElement | undefined): DistinguishedName {
  const name = requireTag(element, Tag.Sequence);
  const attributes: NameAttribute[] = [];
  for (const relativeName of readChildren(name)) {
    for (const attribute of readChildren(relativeName)) {
      const [type, value] = readChildren(attribute);
      const oid = readObjectIdentifier(type);
      if (!value) continue;
      const text = readString(value) ?? `#${toHex(getEncoding(value))}`;
      attributes.push({ oid, value: sanitizeText(text) });
    }
  }
  return { encoding: getEncoding(name), attributes };
}

/**
 * Returns a string that is equal for names that differ only in string type, letter case, spacing or
 * attribute order. It finds candidates; only a signature proves that one of them is the issuer.
 */
export function getNameKey({ attributes }: DistinguishedName): string {
  return attributes
    .map(({ oid, value }) => `${oid}=${value.toLowerCase()}`)
    .sort()
    .join('\n');
}

/** Returns the key of an encoded Name, comparable with `Certificate.subjectKey` and `issuerKey`. */
export function readNameKey(element: BerElement | undefined): string {
  return getNameKey(readName(element));
}
