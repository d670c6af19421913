import type { Certificate } from '../../certificate/parse-certificate';
import { verifyDetachedSignature, verifySha1Signature } from '../../cms/verify-detached-signature';
import { verifyTimestampToken } from '../../cms/verify-timestamp';
import type { VerificationContext } from '../../context';
import { createUnreadableEvidence, type SignatureEvidence } from '../../verdict/evidence';
import type { SignatureLocation, Timestamp } from '../../verdict/schema';
import { catchUnreadable } from '../budget';
import { isPadding } from '../syntax/bytes';
import { decodeContents, listSignedParts, type PdfSignature } from './pdf-signature';

export interface LocatedSignature {
  signature: PdfSignature;
  /** The length of the revision that it signs; null when its byte range covers none. */
  signedLength: number | null;
}

export interface CheckedSignature extends LocatedSignature {
  /** Empty for a document timestamp. */
  signers: SignatureEvidence[];
  timestamp: Timestamp | null;
}

/** Verifies the CMS of each signature over its byte range. `certificates` are those of the DSS. */
export async function checkSignatures(
  signatures: LocatedSignature[],
  certificates: Certificate[],
  context: VerificationContext,
): Promise<CheckedSignature[]> {
  const checked: CheckedSignature[] = [];
  let signerCount = 0;
  for (const located of signatures) {
    if (located.signature.isDocumentTimestamp) {
      const timestamp = await verifyTimestamp(located, certificates, context);
      checked.push({ ...located, signers: [], timestamp });
    } else {
      const location = createLocation(located, ++signerCount);
      const signers = await verifySigners(located.signature, location, certificates, context);
      checked.push({ ...located, signers, timestamp: null });
    }
  }
  return checked;
}

async function verifyTimestamp(
  { signature, signedLength }: LocatedSignature,
  certificates: Certificate[],
  context: VerificationContext,
): Promise<Timestamp> {
  const token = decodeContents(signature) ?? new Uint8Array();
  const parts = listSignedParts(signature);
  const timestamp = await verifyTimestampToken(token, parts, 'document', context, certificates);
  return signedLength === null ? { ...timestamp, status: 'broken' } : timestamp;
}

function createLocation(
  { signature, signedLength }: LocatedSignature,
  signatureNumber: number,
): SignatureLocation {
  const { bytes } = signature.revision.file;
  const isEarlierVersion = signedLength !== null && !isPadding(bytes, signedLength, bytes.length);
  const signedVersionLength = isEarlierVersion ? signedLength : null;
  return { type: 'pdf', signatureNumber, signedVersionLength, laterChanges: [] };
}

/** Returns at least one signer: a signature that cannot be read still counts. */
async function verifySigners(
  signature: PdfSignature,
  location: SignatureLocation,
  certificates: Certificate[],
  context: VerificationContext,
): Promise<SignatureEvidence[]> {
  const { subFilter } = signature;
  const verify = subFilter === 'adbe.pkcs7.sha1' ? verifySha1Signature : verifyDetachedSignature;
  const cms = decodeContents(signature);
  const parts = listSignedParts(signature);
  const signers =
    cms && (await catchUnreadable(verify(cms, parts, location, context, certificates)));
  if (signers?.length) return signers;
  const evidence = createUnreadableEvidence(location);
  return [
    subFilter === 'adbe.x509.rsa_sha1'
      ? { ...evidence, integrity: 'unsupported_algorithm' }
      : evidence,
  ];
}
