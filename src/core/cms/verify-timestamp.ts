import { readElement, requireTag, Tag } from '../asn1/ber';
import { readOrNull } from '../asn1/read-or-null';
import { readOctetString, readTime } from '../asn1/values';
import { areBytesEqual } from '../bytes';
import { readHashAlgorithm } from '../certificate/algorithms';
import { describeName } from '../certificate/describe-name';
import type { Certificate } from '../certificate/parse-certificate';
import type { VerificationContext } from '../context';
import { computeDigest } from '../crypto/compute-digest';
import type { HashAlgorithm } from '../crypto/provider';
import type { Timestamp } from '../verdict/schema';
import { isListedTimestampAuthority } from '../verdict/timestamp-authority';
import { readList } from './attributes';
import { checkIntegrity } from './check-integrity';
import { ContentType } from './identifiers';
import { joinContent } from './join-content';
import { parseSignedData } from './signed-data';

/** TSTInfo (RFC 3161 §2.4.2). */
interface TimestampInfo {
  imprintAlgorithm: HashAlgorithm | null;
  imprint: Uint8Array;
  time: Date;
}

function parseTimestampInfo(bytes: Uint8Array): TimestampInfo {
  const [, , messageImprint, , time] = readList(requireTag(readElement(bytes), Tag.Sequence));
  const [algorithm, imprint] = readList(requireTag(messageImprint, Tag.Sequence));
  return {
    imprintAlgorithm: readHashAlgorithm(algorithm),
    imprint: readOctetString(imprint),
    time: readTime(time),
  };
}

async function matchesImprint(
  { imprintAlgorithm, imprint }: TimestampInfo,
  messageParts: readonly Uint8Array[],
  context: VerificationContext,
): Promise<boolean> {
  if (!imprintAlgorithm) return false;
  return areBytesEqual(await computeDigest(imprintAlgorithm, messageParts, context), imprint);
}

/**
 * Verifies an RFC 3161 token over the concatenation of `messageParts`. An unreadable token is
 * `broken`. `extraCertificates` serve a token that omits its authority's certificate or issuers.
 */
export async function verifyTimestampToken(
  tokenBytes: Uint8Array,
  messageParts: readonly Uint8Array[],
  type: Timestamp['type'],
  context: VerificationContext,
  extraCertificates: readonly Certificate[] = [],
): Promise<Timestamp> {
  const unreadable: Timestamp = { type, status: 'broken', time: null, authorityName: null };
  const token = readOrNull(() => parseSignedData(tokenBytes));
  if (token?.contentType !== ContentType.TimestampInfo || !token.contentChunks) return unreadable;
  const infoBytes = await joinContent(
    tokenBytes,
    token.contentChunks,
    { canOverwrite: false },
    context,
  );
  const info = readOrNull(() => parseTimestampInfo(infoBytes));
  const [signer] = token.signers;
  if (!info || !signer || token.signers.length > 1) return unreadable;

  const certificates = [...token.certificates, ...extraCertificates];
  const content = { parts: [infoBytes], type: token.contentType };
  const { integrity, signerCertificate } = await checkIntegrity(
    signer,
    content,
    certificates,
    context,
  );
  const claims = {
    type,
    time: info.time.toISOString(),
    authorityName: signerCertificate && describeName(signerCertificate.subject).displayName,
  };
  const isIntact = integrity === 'intact' && (await matchesImprint(info, messageParts, context));
  if (!isIntact || !signerCertificate) return { ...claims, status: 'broken' };
  const isListed = isListedTimestampAuthority(signerCertificate, certificates, info.time, context);
  return { ...claims, status: isListed ? 'verified' : 'unlisted' };
}
