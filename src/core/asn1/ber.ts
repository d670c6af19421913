import { InspectionError } from '../errors';
import { MAX_ELEMENT_COUNT, MAX_STRUCTURE_DEPTH } from '../limits';

/** Identifier octets (X.690 §8.1.2). */
export const Tag = {
  Boolean: 0x01,
  Integer: 0x02,
  BitString: 0x03,
  OctetString: 0x04,
  Null: 0x05,
  ObjectIdentifier: 0x06,
  Enumerated: 0x0a,
  UtcTime: 0x17,
  GeneralizedTime: 0x18,
  Sequence: 0x30,
  Set: 0x31,
} as const;

export const CONSTRUCTED_BIT = 0x20;
export const END_OF_CONTENTS_SIZE = 2;
const HIGH_TAG_NUMBER = 0x1f;
const MAX_TAG_SIZE = 6;
const INDEFINITE_LENGTH = 0x80;

export interface BerHeader {
  /** The first identifier octet. */
  readonly tag: number;
  readonly contentStart: number;
  /** Null when the length is indefinite. */
  readonly contentEnd: number | null;
}

/** The position of one BER value in `bytes`. Reading an element copies nothing. */
export interface BerElement {
  readonly bytes: Uint8Array;
  /** The first identifier octet. */
  readonly tag: number;
  readonly depth: number;
  readonly start: number;
  readonly contentStart: number;
  readonly contentEnd: number;
  readonly end: number;
}

export function createBerError(message: string): InspectionError {
  return new InspectionError('malformed_input', message);
}

export function checkDepth(depth: number): void {
  if (depth > MAX_STRUCTURE_DEPTH) {
    const message = `ASN.1 depth exceeds ${MAX_STRUCTURE_DEPTH}`;
    throw new InspectionError('malformed_input', message, 'structure_depth');
  }
}

export function checkElementCount(count: number, maxCount = MAX_ELEMENT_COUNT): void {
  if (count > maxCount) throw createBerError(`ASN.1 value has more than ${maxCount} elements`);
}

/** Reads the header at `start`. Contents of a definite length must end at or before `limit`. */
export function readHeader(bytes: Uint8Array, start: number, limit: number): BerHeader {
  const tag = bytes[start] ?? 0;
  let offset = start + 1;
  if ((tag & HIGH_TAG_NUMBER) === HIGH_TAG_NUMBER) {
    const tagLimit = Math.min(limit, start + MAX_TAG_SIZE);
    while (offset < tagLimit && (bytes[offset] ?? 0) >= 0x80) offset++;
    if (offset++ === tagLimit) throw createBerError(`ASN.1 tag at offset ${start} does not end`);
  }
  if (offset >= limit) throw createBerError(`ASN.1 header at offset ${start} is truncated`);

  const lengthOctet = bytes[offset++] ?? 0;
  if (lengthOctet === INDEFINITE_LENGTH) {
    if (!(tag & CONSTRUCTED_BIT)) {
      throw createBerError(`Primitive ASN.1 element at offset ${start} has an indefinite length`);
    }
    return { tag, contentStart: offset, contentEnd: null };
  }

  let length = lengthOctet;
  if (lengthOctet > INDEFINITE_LENGTH) {
    length = 0;
    for (let count = lengthOctet - INDEFINITE_LENGTH; count > 0; count--) {
      length = length * 256 + (bytes[offset++] ?? 0);
    }
  }
  const end = offset + length;
  if (end > limit) {
    throw createBerError(`ASN.1 element at offset ${start} ends at ${end}, past limit ${limit}`);
  }
  return { tag, contentStart: offset, contentEnd: end };
}

export function isEndOfContents(bytes: Uint8Array, offset: number, limit: number): boolean {
  return bytes[offset] === 0 && bytes[offset + 1] === 0 && offset + END_OF_CONTENTS_SIZE <= limit;
}

/** Reads the element at `start`, which must end at or before `limit`. */
export function readElement(
  bytes: Uint8Array,
  start = 0,
  limit = bytes.length,
  depth = 1,
): BerElement {
  checkDepth(depth);
  const { tag, contentStart, contentEnd } = readHeader(bytes, start, limit);
  if (contentEnd !== null) {
    return { bytes, tag, depth, start, contentStart, contentEnd, end: contentEnd };
  }
  const end = findIndefiniteEnd(bytes, contentStart, limit, depth);
  return { bytes, tag, depth, start, contentStart, contentEnd: end - END_OF_CONTENTS_SIZE, end };
}

function findIndefiniteEnd(bytes: Uint8Array, start: number, limit: number, depth: number): number {
  let offset = start;
  let elementCount = 0;
  for (let openCount = 1; openCount > 0;) {
    if (isEndOfContents(bytes, offset, limit)) {
      offset += END_OF_CONTENTS_SIZE;
      openCount--;
      continue;
    }
    checkDepth(depth + openCount);
    checkElementCount(++elementCount);
    const { contentStart, contentEnd } = readHeader(bytes, offset, limit);
    if (contentEnd === null) openCount++;
    offset = contentEnd ?? contentStart;
  }
  return offset;
}

export function readChildren(parent: BerElement): BerElement[] {
  if (!(parent.tag & CONSTRUCTED_BIT)) {
    throw createBerError(`ASN.1 element at offset ${parent.start} is not constructed`);
  }
  const children: BerElement[] = [];
  for (let offset = parent.contentStart; offset < parent.contentEnd;) {
    const child = readElement(parent.bytes, offset, parent.contentEnd, parent.depth + 1);
    checkElementCount(children.push(child));
    offset = child.end;
  }
  return children;
}

/** Returns `element`, or throws when it is absent or has a tag other than `expectedTag`. */
export function requireTag(element: BerElement | undefined, expectedTag: number): BerElement {
  if (element?.tag !== expectedTag) {
    throw createBerError(`Expected ASN.1 tag ${expectedTag}, found ${element?.tag ?? 'none'}`);
  }
  return element;
}

/** The identifier octet of a constructed, context-specific `[tagNumber]`. */
export function getContextTag(tagNumber: number): number {
  return 0xa0 | tagNumber;
}

export function getContents({ bytes, contentStart, contentEnd }: BerElement): Uint8Array {
  return bytes.subarray(contentStart, contentEnd);
}

/** The element as transmitted, header included. */
export function getEncoding({ bytes, start, end }: BerElement): Uint8Array {
  return bytes.subarray(start, end);
}
