import type { Certificate } from '../certificate/parse-certificate';
import type { TaskContext } from '../context';
import { computeDigest } from '../crypto/compute-digest';
import type { SignatureAlgorithm } from '../crypto/provider';
import type { SignatureEvidence } from '../verdict/evidence';
import {
  encodeSignedAttributes,
  isSignedAttributeSet,
  matchesContentType,
  matchesMessageDigest,
} from './signed-attributes';
import { isIdentifiedBy, type SignerInfo } from './signer-info';
import { checkSigningCertificate } from './signing-certificate';

/** A renewed certificate keeps its key identifier, so one identifier can match a few. */
const MAX_CANDIDATE_COUNT = 4;

export interface SignedContent {
  parts: readonly Uint8Array[];
  /** Null for a countersignature, which has no content type (RFC 5652 §11.4). */
  type: string | null;
}

export type IntegrityResult = Pick<
  SignatureEvidence,
  'integrity' | 'signerCertificate' | 'signatureAlgorithm'
>;

/** Where the two algorithm fields name different hashes, software has signed with either. */
function listAlgorithms({ signatureAlgorithm, digestAlgorithm }: SignerInfo): SignatureAlgorithm[] {
  if (!signatureAlgorithm || !digestAlgorithm) return [];
  const hashes = new Set([signatureAlgorithm.hash, digestAlgorithm]);
  return [...hashes].map((hash) => ({ ...signatureAlgorithm, hash }));
}

async function checkSignature(
  signer: SignerInfo,
  content: SignedContent,
  signerCertificate: Certificate,
  context: TaskContext,
): Promise<IntegrityResult> {
  const { signedAttributesField, signature, signatureAlgorithm } = signer;
  const { publicKey } = signerCertificate;
  const messages = signedAttributesField
    ? encodeSignedAttributes(signedAttributesField)
    : [content.parts];
  let integrity: IntegrityResult['integrity'] = 'unsupported_algorithm';
  for (const algorithm of listAlgorithms(signer)) {
    for (const messageParts of messages) {
      // The message can be the whole content, which `computeDigest` hashes once and in slices.
      const digest =
        algorithm.scheme === 'rsa-pkcs1'
          ? await computeDigest(algorithm.hash, messageParts, context)
          : undefined;
      const check = { algorithm, publicKey, messageParts, digest, signature };
      const outcome = context.crypto.verifySignature(check);
      if (!signedAttributesField) await context.yieldControl?.();
      if (outcome === 'mismatch') integrity = 'signature_mismatch';
      if (outcome !== 'verified') continue;
      integrity = checkSigningCertificate(signer, signerCertificate, context.crypto);
      return { integrity, signerCertificate, signatureAlgorithm: algorithm };
    }
  }
  return { integrity, signerCertificate, signatureAlgorithm };
}

/** Checks that `signer` signed exactly `content`, with the key of one of `certificates`. */
export async function checkIntegrity(
  signer: SignerInfo,
  content: SignedContent,
  certificates: readonly Certificate[],
  context: TaskContext,
): Promise<IntegrityResult> {
  const { digestAlgorithm, signatureAlgorithm } = signer;
  const candidates = certificates
    .filter((certificate) => isIdentifiedBy(certificate, signer.identifier))
    .slice(0, MAX_CANDIDATE_COUNT);
  const identity = { signerCertificate: candidates[0] ?? null, signatureAlgorithm };

  if (signer.signedAttributesField && digestAlgorithm) {
    const digest = await computeDigest(digestAlgorithm, content.parts, context);
    if (!matchesMessageDigest(signer, digest)) return { ...identity, integrity: 'digest_mismatch' };
  }
  if (content.type !== null && !matchesContentType(signer, content.type)) {
    return { ...identity, integrity: 'signature_mismatch' };
  }

  if (!signer.signedAttributesField && isSignedAttributeSet(content.parts[0])) {
    return { ...identity, integrity: 'signature_mismatch' };
  }

  let firstFailure: IntegrityResult | undefined;
  for (const certificate of candidates) {
    const result = await checkSignature(signer, content, certificate, context);
    if (result.integrity === 'intact') return result;
    firstFailure ??= result;
  }
  return firstFailure ?? { ...identity, integrity: 'signer_certificate_missing' };
}
