import { getEncoding } from '../asn1/ber';
import type { Certificate } from '../certificate/parse-certificate';
import type { VerificationContext } from '../context';
import { MAX_TIMESTAMP_COUNT } from '../limits';
import { readOrNull } from '../read-or-null';
import type { SignatureEvidence } from '../verdict/evidence';
import type { SignatureLocation, Timestamp } from '../verdict/schema';
import { getAttributeValues } from './attributes';
import { checkIntegrity, type SignedContent } from './check-integrity';
import { AttributeType } from './identifiers';
import { mergeRevocationData, readSignerRevocationData } from './revocation-data';
import { readSigningTime } from './signed-attributes';
import { readCertificates, type SignedData } from './signed-data';
import type { SignerInfo } from './signer-info';
import { verifyTimestampToken } from './verify-timestamp';

function listWithCountersigners(signers: readonly SignerInfo[]): SignerInfo[] {
  return signers.flatMap((signer) => [signer, ...listWithCountersigners(signer.countersigners)]);
}

function readCertificateValues(
  { unsignedAttributes }: SignerInfo,
  { certificateCache }: VerificationContext,
): Certificate[] {
  return getAttributeValues(unsignedAttributes, AttributeType.CertificateValues).flatMap(
    (value) => readOrNull(() => readCertificates(value, certificateCache)) ?? [],
  );
}

async function verifySignatureTimestamps(
  { unsignedAttributes, signature }: SignerInfo,
  certificates: Certificate[],
  context: VerificationContext,
): Promise<Timestamp[]> {
  const timestamps: Timestamp[] = [];
  const values = getAttributeValues(unsignedAttributes, AttributeType.SignatureTimestamp);
  for (const token of values.slice(0, MAX_TIMESTAMP_COUNT).map(getEncoding)) {
    timestamps.push(
      await verifyTimestampToken(token, [signature], 'signature', context, certificates),
    );
    await context.yieldControl?.();
  }
  return timestamps;
}

/** Verifies every signer of `signedData` over the concatenation of `contentParts`. */
export function verifySigners(
  signedData: SignedData,
  contentParts: readonly Uint8Array[],
  location: SignatureLocation,
  context: VerificationContext,
): Promise<SignatureEvidence[]> {
  // Validation data serves every signer, whichever of them it was attached to.
  const allSigners = listWithCountersigners(signedData.signers);
  const certificates = [
    ...signedData.certificates,
    ...allSigners.flatMap((signer) => readCertificateValues(signer, context)),
  ];
  const revocationData = mergeRevocationData([
    signedData.revocationData,
    ...allSigners.flatMap(readSignerRevocationData),
  ]);

  async function verifyEach(
    signers: SignerInfo[],
    content: SignedContent,
  ): Promise<SignatureEvidence[]> {
    const signatures: SignatureEvidence[] = [];
    for (const signer of signers) {
      const countersignedContent = { parts: [signer.signature], type: null };
      signatures.push({
        ...(await checkIntegrity(signer, content, certificates, context)),
        location,
        embeddedCertificates: certificates,
        digestAlgorithm: signer.digestAlgorithm,
        declaredTime: readSigningTime(signer),
        timestamps: await verifySignatureTimestamps(signer, certificates, context),
        revocationData,
        countersignatures: await verifyEach(signer.countersigners, countersignedContent),
      });
      await context.yieldControl?.();
    }
    return signatures;
  }

  return verifyEach(signedData.signers, { parts: contentParts, type: signedData.contentType });
}
