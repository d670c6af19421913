import {
  type BerElement,
  createBerError,
  getContextTag,
  getEncoding,
  requireTag,
  Tag,
} from '../asn1/ber';
import { BerCursor, type ChunkRanges } from '../asn1/ber-cursor';
import { readObjectIdentifier } from '../asn1/values';
import {
  type Certificate,
  type CertificateCache,
  parseReadableCertificates,
} from '../certificate/parse-certificate';
import type { TaskContext } from '../context';
import type { RevocationData } from '../verdict/evidence';
import { readList } from './attributes';
import { ContentType } from './identifiers';
import { readRevocationChoices } from './revocation-data';
import { readSignerInfos, type SignerInfo } from './signer-info';

/** RFC 5652 §5.1. Its byte arrays are views of the parsed input, and none overlaps the content. */
export interface SignedData {
  contentType: string;
  /** Null for a detached signature. */
  contentChunks: ChunkRanges | null;
  certificates: Certificate[];
  revocationData: RevocationData;
  signers: SignerInfo[];
}

/** Skips attribute certificates, whose tags differ (RFC 5652 §10.2.2). */
export function readCertificates(
  list: BerElement | undefined,
  cache: CertificateCache | undefined,
): Certificate[] {
  const elements = readList(list).filter(({ tag }) => tag === Tag.Sequence);
  return parseReadableCertificates(elements.map(getEncoding), cache);
}

function readContentChunks(cursor: BerCursor): ChunkRanges | null {
  if (cursor.isAtEnd()) return null;
  cursor.enter(getContextTag(0));
  const chunks = cursor.isAtEnd() ? null : cursor.readOctetChunks();
  cursor.leave();
  return chunks;
}

/** Parses a ContentInfo that holds SignedData, ignoring what follows it. Copies no content. */
export function parseSignedData(bytes: Uint8Array, { certificateCache }: TaskContext): SignedData {
  const cursor = new BerCursor(bytes);
  cursor.enter(Tag.Sequence);
  const outerType = readObjectIdentifier(cursor.read());
  if (outerType !== ContentType.SignedData) {
    throw createBerError(`Expected content type ${ContentType.SignedData}, found ${outerType}`);
  }
  cursor.enter(getContextTag(0));
  cursor.enter(Tag.Sequence);
  // The version and the digest algorithms only announce what each SignerInfo states again.
  requireTag(cursor.read(), Tag.Integer);
  requireTag(cursor.read(), Tag.Set);

  cursor.enter(Tag.Sequence);
  const contentType = readObjectIdentifier(cursor.read());
  const contentChunks = readContentChunks(cursor);
  cursor.leave();

  const certificates = readCertificates(cursor.readOptional(getContextTag(0)), certificateCache);
  const revocationData = readRevocationChoices(cursor.readOptional(getContextTag(1)));
  const signers = readSignerInfos(cursor.read());
  // SignedData, its explicit tag and the ContentInfo must all end, or the file is truncated.
  cursor.leave();
  cursor.leave();
  cursor.leave();
  return { contentType, contentChunks, certificates, revocationData, signers };
}
