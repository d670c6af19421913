import { mergeRevocationData } from '../cms/revocation-data';
import { verifyDetachedSignature, verifySha1Signature } from '../cms/verify-detached-signature';
import { verifyTimestampToken } from '../cms/verify-timestamp';
import type { VerificationContext } from '../context';
import { checkSignerCount } from '../signer-limit';
import type { SignatureEvidence } from '../verdict/evidence';
import type { IntegrityStatus, SignatureLocation, Timestamp } from '../verdict/schema';
import { type Budget, catchUnreadable } from './budget';
import { assessLaterChanges, type LaterChanges } from './changes/assess-later-changes';
import { findSignatures } from './signatures/find-signatures';
import {
  decodeContents,
  listSignedParts,
  type PdfSignature,
  readDeclaredTime,
} from './signatures/pdf-signature';
import { readFromSignedRevision } from './signatures/signed-revision';
import { readValidationData, type ValidationData } from './signatures/validation-data';
import { PdfFile } from './structure/pdf-file';
import { isPadding } from './syntax/bytes';

export interface PdfFindings {
  signatures: SignatureEvidence[];
  documentTimestamps: Timestamp[];
}

interface LocatedSignature {
  signature: PdfSignature;
  /** The length of the revision that it signs; null when its byte range covers none. */
  signedLength: number | null;
}

interface CheckedSignature extends LocatedSignature {
  /** Empty for a document timestamp. */
  signers: SignatureEvidence[];
  timestamp: Timestamp | null;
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
  const checked: CheckedSignature[] = [];
  for (const entry of located) {
    const signerCount = checked.filter(({ timestamp }) => !timestamp).length;
    checked.push(
      entry.signature.isDocumentTimestamp
        ? {
            ...entry,
            signers: [],
            timestamp: await verifyTimestamp(entry, validationData, context),
          }
        : {
            ...entry,
            signers: await verifySigners(entry, signerCount + 1, validationData, context),
            timestamp: null,
          },
    );
  }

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

async function verifyTimestamp(
  { signature, signedLength }: LocatedSignature,
  { certificates }: ValidationData,
  context: VerificationContext,
): Promise<Timestamp> {
  const token = decodeContents(signature) ?? new Uint8Array();
  const parts = listSignedParts(signature);
  const timestamp = await verifyTimestampToken(token, parts, 'document', context, certificates);
  return signedLength === null ? { ...timestamp, status: 'broken' } : timestamp;
}

async function verifySigners(
  { signature, signedLength }: LocatedSignature,
  signatureNumber: number,
  { certificates }: ValidationData,
  context: VerificationContext,
): Promise<SignatureEvidence[]> {
  const { bytes } = signature.revision.file;
  const isEarlierVersion = signedLength !== null && !isPadding(bytes, signedLength, bytes.length);
  const location: SignatureLocation = {
    type: 'pdf',
    signatureNumber,
    signedVersionLength: isEarlierVersion ? signedLength : null,
    laterChanges: [],
  };
  const { subFilter } = signature;
  const verify = subFilter === 'adbe.pkcs7.sha1' ? verifySha1Signature : verifyDetachedSignature;
  const cms = decodeContents(signature);
  const signers =
    cms &&
    (await catchUnreadable(
      verify(cms, listSignedParts(signature), location, context, certificates),
    ));
  if (signers?.length) return signers;
  return [
    {
      location,
      integrity:
        subFilter === 'adbe.x509.rsa_sha1' ? 'unsupported_algorithm' : 'signature_unreadable',
      signerCertificate: null,
      embeddedCertificates: [],
      signatureAlgorithm: null,
      digestAlgorithm: null,
      declaredTime: null,
      timestamps: [],
      revocationData: { crls: [], ocspResponses: [] },
      countersignatures: [],
    },
  ];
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
