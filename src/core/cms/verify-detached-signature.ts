import { createBerError } from '../asn1/ber';
import { areBytesEqual } from '../bytes';
import type { VerificationContext } from '../context';
import { computeDigest } from '../crypto/compute-digest';
import type { SignatureEvidence } from '../verdict/evidence';
import type { SignatureLocation } from '../verdict/schema';
import { ContentType } from './identifiers';
import { joinContent } from './join-content';
import { parseSignedData, type SignedData } from './signed-data';
import { verifySigners } from './verify-signers';

function parseSignature(cmsBytes: Uint8Array): SignedData {
  const signedData = parseSignedData(cmsBytes);
  if (signedData.contentType === ContentType.TimestampInfo) {
    throw createBerError('cmsBytes is a timestamp token, expected a signature');
  }
  return signedData;
}

/**
 * Verifies the signers of `cmsBytes` over the concatenation of `contentParts`.
 * Throws `malformed_input` when `cmsBytes` cannot be read.
 */
export async function verifyDetachedSignature(
  cmsBytes: Uint8Array,
  contentParts: readonly Uint8Array[],
  location: SignatureLocation,
  context: VerificationContext,
): Promise<SignatureEvidence[]> {
  return verifySigners(parseSignature(cmsBytes), contentParts, location, context);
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
): Promise<SignatureEvidence[]> {
  const signedData = parseSignature(cmsBytes);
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
