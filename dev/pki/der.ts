import * as asn1js from 'asn1js';

export const SEQUENCE_TAG = 0x30;
const SET_TAG = 0x31;
export const OCTET_STRING_TAG = 0x04;
/** Add the tag number to get the tag of a constructed, context-specific element. */
export const CONTEXT_TAG = 0xa0;
export const NULL = Uint8Array.of(0x05, 0x00);

const STRING_ENCODERS = {
  utf8: (text: string) => encodeElement(0x0c, Buffer.from(text, 'utf8')),
  printable: (text: string) => encodeElement(0x13, Buffer.from(text, 'latin1')),
  teletex: (text: string) => encodeElement(0x14, Buffer.from(text, 'latin1')),
  ia5: (text: string) => encodeElement(0x16, Buffer.from(text, 'latin1')),
  visible: (text: string) => encodeElement(0x1a, Buffer.from(text, 'latin1')),
  universal: (text: string) => encodeObject(new asn1js.UniversalString({ value: text })),
  bmp: (text: string) => encodeElement(0x1e, Buffer.from(text, 'utf16le').swap16()),
};
export type StringType = keyof typeof STRING_ENCODERS;

/** Returns a plain Uint8Array with a buffer of its own, as the app's file services do. */
export function concatBytes(parts: readonly Uint8Array[]): Uint8Array<ArrayBuffer> {
  const bytes = new Uint8Array(parts.reduce((length, part) => length + part.length, 0));
  let offset = 0;
  for (const part of parts) {
    bytes.set(part, offset);
    offset += part.length;
  }
  return bytes;
}

export function encodeHeader(tag: number, length: number): Uint8Array {
  if (length < 0x80) return Uint8Array.of(tag, length);
  const lengthBytes: number[] = [];
  for (let rest = length; rest > 0; rest >>>= 8) lengthBytes.unshift(rest & 0xff);
  return Uint8Array.of(tag, 0x80 | lengthBytes.length, ...lengthBytes);
}

/** Wraps `parts` byte for byte, whereas asn1js would decode and re-encode them. */
export function encodeElement(tag: number, ...parts: Uint8Array[]): Uint8Array {
  const length = parts.reduce((sum, part) => sum + part.length, 0);
  return concatBytes([encodeHeader(tag, length), ...parts]);
}

/** Encodes an asn1js value, such as the result of `toSchema()` on a pkijs object. */
export function encodeObject(value: { toBER(): ArrayBuffer }): Uint8Array {
  return new Uint8Array(value.toBER());
}

export function encodeSequence(...parts: Uint8Array[]): Uint8Array {
  return encodeElement(SEQUENCE_TAG, ...parts);
}

export function encodeSet(...parts: Uint8Array[]): Uint8Array {
  return encodeElement(SET_TAG, ...parts);
}

export function encodeTagged(tagNumber: number, ...parts: Uint8Array[]): Uint8Array {
  return encodeElement(CONTEXT_TAG + tagNumber, ...parts);
}

export function encodeOctetString(bytes: Uint8Array): Uint8Array {
  return encodeElement(OCTET_STRING_TAG, bytes);
}

export function encodeBitString(bytes: Uint8Array, unusedBitCount = 0): Uint8Array {
  return encodeElement(0x03, Uint8Array.of(unusedBitCount), bytes);
}

export function encodeOid(oid: string): Uint8Array {
  return encodeObject(new asn1js.ObjectIdentifier({ value: oid }));
}

export function encodeInteger(value: number): Uint8Array {
  return encodeObject(new asn1js.Integer({ value }));
}

export function encodeString(text: string, type: StringType = 'utf8'): Uint8Array {
  return STRING_ENCODERS[type](text);
}

/** Returns no part for an absent value, so that an OPTIONAL field can be spread into its parent. */
export function encodeOptional<Value>(
  value: Value | null | undefined,
  encode: (value: Value) => Uint8Array,
): Uint8Array[] {
  return value === null || value === undefined ? [] : [encode(value)];
}
