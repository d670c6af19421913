import { mergeRevocationData } from '../cms/revocation-data';
import type { VerificationContext } from '../context';
import { checkSignerCount } from '../signer-limit';
import type { SignatureEvidence } from '../verdict/evidence';
import type { IntegrityStatus, Timestamp } from '../verdict/schema';
import type { Budget } from './budget';
import { assessLaterChanges, type LaterChanges } from './changes/assess-later-changes';
import {
  type CheckedSignature,
  checkSignatures,
  type LocatedSignature,
} from './signatures/check-signatures';
import { findSignatures } from './signatures/find-signatures';
import { readDeclaredTime } from './signatures/pdf-signature';
import { readFromSignedRevision } from './signatures/signed-revision';
import { readValidationData, type ValidationData } from './signatures/validation-data';
import { PdfFile } from './structure/pdf-file';

export interface PdfFindings {
  signatures: SignatureEvidence[];
  documentTimestamps: Timestamp[];
}

/** Finding a change or a gap outranks these, which do not show that the content was altered. */
const NON_FAILING_STATUSES: IntegrityStatus[] = [
  'intact',
  'signer_certificate_missing',
  'unsupported_algorithm',
];

/** Verifies every signature and document timestamp of a PDF. A PDF without any yields none. */
export async function verifyPdf(
  bytes: Uint8Array,
  context: VerificationContext,
): Promise<PdfFindings> {
  const found = await findSignatures(new PdfFile(bytes, context.crypto), context);
  const { lastRevision } = found;
  checkSignerCount(found.signatures.filter((signature) => !signature.isDocumentTimestamp).length);
  const located = found.signatures.map((signature): LocatedSignature => {
    const signed = readFromSignedRevision(signature, lastRevision);
    return { signature: signed ?? signature, signedLength: signed?.revision.length ?? null };
  });
  if (located.length === 0) return { signatures: [], documentTimestamps: [] };

  const revisions = [...located.map(({ signature }) => signature.revision), lastRevision ?? []];
  const validationData = await readValidationData([...new Set(revisions.flat())], context);
  const checked = await checkSignatures(located, validationData.certificates, context);

  const signedRevisions = checked
    .filter(({ signedLength }) => signedLength !== null)
    .sort((first, second) => first.signature.revision.length - second.signature.revision.length)
    .map((entry) => ({ signature: entry.signature, isAuthentic: isAuthentic(entry) }));
  const laterChanges = await assessLaterChanges(signedRevisions, lastRevision, context);

  return {
    signatures: checked.flatMap((entry) =>
      entry.signers.map((signer) =>
        completeEvidence(signer, entry, laterChanges.get(entry.signature), checked, validationData),
      ),
    ),
    documentTimestamps: checked.flatMap(({ timestamp }) => timestamp ?? []),
  };
}

function isAuthentic({ signers, timestamp }: CheckedSignature): boolean {
  if (timestamp) return timestamp.status === 'verified';
  return signers.every(({ integrity }) => integrity === 'intact');
}

/** Adds to the evidence of a CMS what only the PDF around it shows. */
function completeEvidence(
  signer: SignatureEvidence,
  { signature, signedLength }: LocatedSignature,
  laterChanges: LaterChanges | undefined,
  checked: CheckedSignature[],
  validationData: ValidationData,
): SignatureEvidence {
  const coveringTimestamps = checked.flatMap(({ timestamp, signature: { contents } }) =>
    timestamp && contents && signedLength !== null && contents.start >= signedLength
      ? timestamp
      : [],
  );
  const { location } = signer;
  return {
    ...addRevocationData(signer, validationData),
    location:
      location.type === 'pdf'
        ? { ...location, laterChanges: laterChanges?.permittedTypes ?? [] }
        : location,
    integrity: getIntegrity(signer.integrity, laterChanges, signature.revision.file.budget),
    declaredTime: signer.declaredTime ?? readDeclaredTime(signature),
    timestamps: [...signer.timestamps, ...coveringTimestamps],
  };
}

function addRevocationData(signer: SignatureEvidence, data: ValidationData): SignatureEvidence {
  return {
    ...signer,
    revocationData: mergeRevocationData([signer.revocationData, data]),
    countersignatures: signer.countersignatures.map((other) => addRevocationData(other, data)),
  };
}

function getIntegrity(
  cmsIntegrity: IntegrityStatus,
  laterChanges: LaterChanges | undefined,
  budget: Budget,
): IntegrityStatus {
  if (!NON_FAILING_STATUSES.includes(cmsIntegrity)) return cmsIntegrity;
  if (!laterChanges) return 'incomplete_coverage';
  if (laterChanges.status === 'forbidden') return 'modified_after_signing';
  return laterChanges.status === 'unreadable' || budget.isExceeded()
    ? 'signature_unreadable'
    : cmsIntegrity;
}
