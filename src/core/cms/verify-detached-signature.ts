import { createBerError } from '../asn1/ber';
import { areBytesEqual } from '../bytes';
import type { Certificate } from '../certificate/parse-certificate';
import type { VerificationContext } from '../context';
import { computeDigest } from '../crypto/compute-digest';
import type { SignatureEvidence } from '../verdict/evidence';
import type { SignatureLocation } from '../verdict/schema';
import { ContentType } from './identifiers';
import { joinContent } from './join-content';
import { parseSignedData, type SignedData } from './signed-data';
import { verifySigners } from './verify-signers';

function parseSignature(
  cmsBytes: Uint8Array,
  extraCertificates: readonly Certificate[],
  context: VerificationContext,
): SignedData {
  const signedData = parseSignedData(cmsBytes, context);
  if (signedData.contentType === ContentType.TimestampInfo) {
    throw createBerError('cmsBytes is a timestamp token, expected a signature');
  }
  return { ...signedData, certificates: [...signedData.certificates, ...extraCertificates] };
}

/**
 * Verifies the signers of `cmsBytes` over the concatenation of `contentParts`.
 * `extraCertificates` serve a signer or timestamp authority whose certificate the CMS omits.
 * Throws `malformed_input` when `cmsBytes` cannot be read.
 */
export async function verifyDetachedSignature(
  cmsBytes: Uint8Array,
  contentParts: readonly Uint8Array[],
  location: SignatureLocation,
  context: VerificationContext,
  extraCertificates: readonly Certificate[] = [],
): Promise<SignatureEvidence[]> {
  return verifySigners(
    parseSignature(cmsBytes, extraCertificates, context),
    contentParts,
    location,
    context,
  );
}

/**
 * Like `verifyDetachedSignature`, for `adbe.pkcs7.sha1`: there the CMS encloses and signs the SHA-1
 * digest of the content (ISO 32000-1 §12.8.3.3.1).
 */
export async function verifySha1Signature(
  cmsBytes: Uint8Array,
  contentParts: readonly Uint8Array[],
  location: SignatureLocation,
  context: VerificationContext,
  extraCertificates: readonly Certificate[] = [],
): Promise<SignatureEvidence[]> {
  const signedData = parseSignature(cmsBytes, extraCertificates, context);
  const { contentChunks } = signedData;
  const digest = await computeDigest('sha1', contentParts, context);
  const signedDigest = contentChunks
    ? await joinContent(cmsBytes, contentChunks, { canOverwrite: false }, context)
    : digest;
  const isDigestEqual = areBytesEqual(signedDigest, digest);
  const signatures = await verifySigners(signedData, [signedDigest], location, context);
  return signatures.map((signature) => ({
    ...signature,
    digestAlgorithm: 'sha1',
    integrity: isDigestEqual ? signature.integrity : 'digest_mismatch',
  }));
}
