import type { Certificate } from '../certificate/parse-certificate';
import type { TaskContext } from '../context';
import type { HashAlgorithm, SignatureAlgorithm, SignatureCheck } from '../crypto/provider';
import type { IntegrityStatus } from '../verdict/schema';
import { readCanonicalizationMethod, readSignatureAlgorithm } from './algorithm-uris';
import { canonicalize } from './canonicalize';
import {
  findCertificateReferences,
  matchCertificateReferences,
  readCertificates,
} from './signature-certificates';
import { isSignedProperties } from './signature-elements';
import type { SignedDocument } from './signed-document';
import { type ReferenceCheck, verifyReference } from './verify-reference';
import { findElements, readBase64, requireElement, type XmlElement, XmlError } from './xml-tree';

export interface XmlSignatureRequest {
  signature: XmlElement;
  document: SignedDocument;
  /** The elements that the references must cover. Null when the layout allows no full coverage. */
  requiredTargets: readonly XmlElement[] | null;
  /** Candidates for the signer besides those in `KeyInfo`. */
  extraCertificates?: readonly Certificate[];
}

export interface XmlSignatureResult {
  integrity: IntegrityStatus;
  /** Taken from the file: the caller decides whether to trust it. */
  signerCertificate: Certificate | null;
  certificates: Certificate[];
  signatureAlgorithm: SignatureAlgorithm | null;
  digestAlgorithm: HashAlgorithm | null;
  /** The XAdES element that a reference covers, never one that is merely present. */
  signedProperties: XmlElement | undefined;
}

interface SignerCheck {
  status: IntegrityStatus;
  certificate: Certificate | null;
}

const MAX_REFERENCE_COUNT = 100;
const MAX_SIGNER_CANDIDATE_COUNT = 10;

/** Proof of a change outranks a check that could not be made. */
const FAILURE_RANKING: readonly IntegrityStatus[] = [
  'digest_mismatch',
  'signature_mismatch',
  'signing_certificate_mismatch',
  'signer_certificate_missing',
  'unsupported_algorithm',
  'incomplete_coverage',
];

const CERTIFICATE_MATCH_STATUSES = {
  match: 'intact',
  mismatch: 'signing_certificate_mismatch',
  unsupported: 'unsupported_algorithm',
} as const;

/** Core validation (XML Signature §3.2) and coverage. Throws `XmlError` for a malformed signature. */
export async function verifyXmlSignature(
  { signature, document, requiredTargets, extraCertificates = [] }: XmlSignatureRequest,
  context: TaskContext,
): Promise<XmlSignatureResult> {
  const signedInfo = requireElement(signature, 'SignedInfo');
  const method = readCanonicalizationMethod(requireElement(signedInfo, 'CanonicalizationMethod'));
  const algorithm = readSignatureAlgorithm(requireElement(signedInfo, 'SignatureMethod'));
  const signatureValue = readBase64(requireElement(signature, 'SignatureValue'));
  if (!signatureValue) throw new XmlError('SignatureValue is not base64');

  const references = await verifyReferences(signedInfo, signature, document, context);
  const targets = references.flatMap(({ target }) => target ?? []);
  const signedProperties = targets.find(isSignedProperties);
  const isCovered = requiredTargets?.every((target) => targets.includes(target));

  const certificates = [
    ...readCertificates(findElements(signature, 'KeyInfo', 'X509Data', 'X509Certificate')),
    ...extraCertificates,
  ];
  const messageParts =
    method && (await canonicalize({ document, apex: signedInfo, method }, context));
  const check = algorithm && messageParts && { algorithm, messageParts, signature: signatureValue };
  const signer = await verifySigner(check, certificates, signedProperties, context);

  const statuses = [signer.status, ...references.map(({ status }) => status)];
  if (!isCovered) statuses.push('incomplete_coverage');
  const contentReference = references.find(({ target }) => target === requiredTargets?.[0]);
  return {
    integrity: FAILURE_RANKING.find((status) => statuses.includes(status)) ?? 'intact',
    signerCertificate: signer.certificate,
    certificates,
    signatureAlgorithm: algorithm,
    digestAlgorithm: contentReference?.hash ?? null,
    signedProperties,
  };
}

async function verifyReferences(
  signedInfo: XmlElement,
  signature: XmlElement,
  document: SignedDocument,
  context: TaskContext,
): Promise<ReferenceCheck[]> {
  const references = findElements(signedInfo, 'Reference');
  if (references.length === 0 || references.length > MAX_REFERENCE_COUNT) {
    throw new XmlError(
      `Expected 1 to ${MAX_REFERENCE_COUNT} references, found ${references.length}`,
    );
  }
  const checks: ReferenceCheck[] = [];
  for (const reference of references) {
    checks.push(await verifyReference(reference, signature, document, context));
    await context.yieldControl?.();
  }
  return checks;
}

/** Finds the certificate whose key made the signature. `KeyInfo` lists a chain in any order. */
async function verifySigner(
  check: Omit<SignatureCheck, 'publicKey'> | null,
  certificates: readonly Certificate[],
  signedProperties: XmlElement | undefined,
  { crypto, yieldControl }: TaskContext,
): Promise<SignerCheck> {
  const references = findCertificateReferences(signedProperties);
  const candidates = certificates.map((certificate) => ({
    certificate,
    referenceOutcome:
      references.length > 0 ? matchCertificateReferences(certificate, references, crypto) : 'match',
  }));
  const namedCandidates = candidates.filter(({ referenceOutcome }) => referenceOutcome === 'match');
  const otherCandidates = candidates.filter(({ referenceOutcome }) => referenceOutcome !== 'match');
  const orderedCandidates = [...namedCandidates, ...otherCandidates].slice(
    0,
    MAX_SIGNER_CANDIDATE_COUNT,
  );

  let failure: SignerCheck | undefined;
  for (const { certificate, referenceOutcome } of orderedCandidates) {
    const outcome = check
      ? crypto.verifySignature({ ...check, publicKey: certificate.publicKey })
      : 'unsupported';
    if (outcome === 'verified') {
      return { status: CERTIFICATE_MATCH_STATUSES[referenceOutcome], certificate };
    }
    // That a certificate of someone else does not fit says nothing about the signature.
    if (referenceOutcome !== 'mismatch') {
      const status = outcome === 'mismatch' ? 'signature_mismatch' : 'unsupported_algorithm';
      failure ??= { status, certificate };
    }
    await yieldControl?.();
  }
  return failure ?? { status: 'signer_certificate_missing', certificate: null };
}
