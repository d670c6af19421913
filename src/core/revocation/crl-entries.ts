import { fromHex } from '@exodus/bytes/hex.js';

import {
  type BerElement,
  createBerError,
  readChildren,
  readElement,
  readHeader,
  Tag,
} from '../asn1/ber';
import { readInteger, readSerialNumber, readTime } from '../asn1/values';
import { decodeExtension, ExtensionId, readExtensions } from '../certificate/extensions';
import type { TaskContext } from '../context';
import { readOrNull } from '../read-or-null';
import { ReasonCode, type Revocation } from './source';

/** About 8,000 entries. */
const SLICE_SIZE = 2 ** 18;

type EntrySearchResult = Revocation | 'absent' | 'unreadable';

/**
 * Searches `revokedCertificates` (RFC 5280 §5.1.2.6). A CRL can hold hundreds of thousands of
 * entries, so only an entry whose serial number ends like `serialNumber` is decoded.
 */
export async function findCrlEntry(
  entries: BerElement,
  serialNumber: string,
  { yieldControl }: TaskContext,
): Promise<EntrySearchResult> {
  let offset = entries.contentStart;
  while (offset < entries.contentEnd) {
    if (offset > entries.contentStart) await yieldControl?.();
    const start = offset;
    const outcome = readOrNull(() => searchSlice(entries, start, serialNumber));
    if (typeof outcome !== 'number') return outcome ?? 'unreadable';
    offset = outcome;
  }
  return 'absent';
}

/** Returns the revocation, or else the offset of the next slice. */
function searchSlice(
  { bytes, contentEnd }: BerElement,
  start: number,
  serialNumber: string,
): Revocation | number {
  const [lastOctet] = fromHex(serialNumber.slice(-2));
  const sliceEnd = Math.min(start + SLICE_SIZE, contentEnd);
  let offset = start;
  while (offset < sliceEnd) {
    const { contentStart, contentEnd: entryEnd } = readHeader(bytes, offset, contentEnd);
    if (entryEnd === null) throw createBerError(`CRL entry at offset ${offset} is not DER`);
    const serialEnd = readHeader(bytes, contentStart, entryEnd).contentEnd ?? 0;
    if (bytes[serialEnd - 1] === lastOctet) {
      const revocation = readEntry(readElement(bytes, offset, contentEnd), serialNumber);
      if (revocation) return revocation;
    }
    offset = entryEnd;
  }
  return offset;
}

function readEntry(entry: BerElement, serialNumber: string): Revocation | null {
  const [serialField, revocationDate, extensionList] = readChildren(entry);
  if (readSerialNumber(serialField) !== serialNumber) return null;
  const extensions = extensionList ? readExtensions(extensionList) : [];
  const reasonCode = decodeExtension(extensions, ExtensionId.ReasonCode, (value) =>
    readInteger(value, Tag.Enumerated),
  );
  if (reasonCode === ReasonCode.RemoveFromCrl) return null;
  return {
    revokedAt: readTime(revocationDate),
    isHold: reasonCode === ReasonCode.CertificateHold,
  };
}
