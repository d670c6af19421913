import { readElement, requireTag, Tag } from '../asn1/ber';
import { readOctetString, readTime } from '../asn1/values';
import { areBytesEqual } from '../bytes';
import { readHashAlgorithm } from '../certificate/algorithms';
import { listServiceCertificates } from '../certificate/anchor-index';
import { describeName } from '../certificate/describe-name';
import type { Certificate } from '../certificate/parse-certificate';
import type { VerificationContext } from '../context';
import { computeDigest } from '../crypto/compute-digest';
import type { HashAlgorithm } from '../crypto/provider';
import { readOrNull } from '../read-or-null';
import { isAlterationShown } from '../verdict/decide-verdict';
import type { Timestamp } from '../verdict/schema';
import { isListedTimestampAuthority } from '../verdict/timestamp-authority';
import { readList } from './attributes';
import { checkIntegrity } from './check-integrity';
import { ContentType } from './identifiers';
import { joinContent } from './join-content';
import { parseSignedData } from './signed-data';
import { isIdentifiedBy, type SignerInfo } from './signer-info';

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

/** Null when the imprint cannot be computed. */
async function matchImprint(
  { imprintAlgorithm, imprint }: TimestampInfo,
  messageParts: readonly Uint8Array[] | null,
  context: VerificationContext,
): Promise<boolean | null> {
  if (!imprintAlgorithm || !messageParts) return null;
  return areBytesEqual(await computeDigest(imprintAlgorithm, messageParts, context), imprint);
}

/** A token carries its authority's certificate only on request (RFC 3161 §2.4.1). */
function listAuthorityCandidates(
  { identifier }: SignerInfo,
  certificates: readonly Certificate[],
  { trustLists }: VerificationContext,
): readonly Certificate[] {
  const isEmbedded = certificates.some((certificate) => isIdentifiedBy(certificate, identifier));
  return isEmbedded ? certificates : listServiceCertificates('timestamp', trustLists);
}

/**
 * Verifies an RFC 3161 token over the concatenation of `messageParts`, which is null when the
 * message cannot be reconstructed. `extraCertificates` serve a token that omits its authority's
 * certificate or issuers.
 */
export async function verifyTimestampToken(
  tokenBytes: Uint8Array,
  messageParts: readonly Uint8Array[] | null,
  type: Timestamp['type'],
  context: VerificationContext,
  extraCertificates: readonly Certificate[] = [],
): Promise<Timestamp> {
  const unreadable: Timestamp = { type, status: 'broken', time: null, authorityName: null };
  const token = readOrNull(() => parseSignedData(tokenBytes, context));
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
  const { integrity, signerCertificate } = await checkIntegrity(
    signer,
    { parts: [infoBytes], type: token.contentType },
    listAuthorityCandidates(signer, certificates, context),
    context,
  );
  const claims = {
    type,
    time: info.time.toISOString(),
    authorityName: signerCertificate && describeName(signerCertificate.subject).displayName,
  };
  const isImprintEqual = await matchImprint(info, messageParts, context);
  if (isImprintEqual === false || isAlterationShown(integrity)) {
    return { ...claims, status: 'broken' };
  }
  const isVerified =
    isImprintEqual &&
    integrity === 'intact' &&
    signerCertificate &&
    isListedTimestampAuthority(signerCertificate, certificates, info.time, context);
  return { ...claims, status: isVerified ? 'verified' : 'unlisted' };
}
