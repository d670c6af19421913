import type { Certificate } from '../certificate/parse-certificate';
import { verifyTimestampToken } from '../cms/verify-timestamp';
import type { VerificationContext } from '../context';
import { createUnreadableEvidence, type SignatureEvidence } from '../verdict/evidence';
import type { SignatureLocation, Timestamp } from '../verdict/schema';
import {
  DEFAULT_CANONICALIZATION,
  DSIG_NAMESPACE,
  readCanonicalizationMethod,
} from './algorithm-uris';
import { canonicalize } from './canonicalize';
import { listContentElements } from './content-elements';
import { readCertificates } from './signature-certificates';
import { parseSignedDocument, type SignedDocument } from './signed-document';
import { readUnsignedProperties } from './unsigned-properties';
import { verifyXmlSignature } from './verify-xml-signature';
import {
  findElements,
  readBase64,
  readDateTime,
  requireElement,
  type XmlElement,
  XmlError,
} from './xml-tree';

const LOCATION: SignatureLocation = { type: 'xml' };
const SIGNATURE_TAG_PATTERN = /[<:](?:Signature|SignatureValue|SignedInfo)[\s/>]/;

/**
 * Returns one entry for each top-level signature. Damage gives `signature_unreadable`, never [].
 * Throws `InspectionError` for a detached signature and past a limit.
 */
export async function verifyXadesSignatures(
  text: string,
  context: VerificationContext,
): Promise<SignatureEvidence[]> {
  if (!text.includes('Signature') || !SIGNATURE_TAG_PATTERN.test(text)) return [];

  let document: SignedDocument;
  try {
    document = await parseSignedDocument(text, context);
  } catch (error) {
    if (!(error instanceof XmlError)) throw error;
    const isSigned = text.includes(DSIG_NAMESPACE) || text.includes('SignedInfo');
    return isSigned ? [createUnreadableEvidence(LOCATION)] : [];
  }

  const evidence: SignatureEvidence[] = [];
  for (const signature of document.signatures) {
    const requiredTargets = listContentElements(signature, document);
    evidence.push(await verifySignature(signature, requiredTargets, document, context));
  }
  if (document.hasOrphanedSignedInfo) evidence.push(createUnreadableEvidence(LOCATION));
  return evidence;
}

async function verifySignature(
  signature: XmlElement,
  requiredTargets: XmlElement[] | null,
  document: SignedDocument,
  context: VerificationContext,
): Promise<SignatureEvidence> {
  try {
    const unsignedProperties = readUnsignedProperties(signature);
    const extraCertificates = readCertificates(unsignedProperties.certificates);
    const { certificates, signedProperties, ...result } = await verifyXmlSignature(
      { signature, document, requiredTargets, extraCertificates },
      context,
    );
    const signatureValue = requireElement(signature, 'SignatureValue');

    const timestamps: Timestamp[] = [];
    for (const token of unsignedProperties.timestampTokens) {
      timestamps.push(
        await verifyTimestamp(token, signatureValue, certificates, document, context),
      );
    }
    const countersignatures: SignatureEvidence[] = [];
    for (const element of unsignedProperties.countersignatures) {
      countersignatures.push(await verifySignature(element, [signatureValue], document, context));
    }

    const [signingTime] = findElements(
      signedProperties,
      'SignedSignatureProperties',
      'SigningTime',
    );
    return {
      ...result,
      location: LOCATION,
      embeddedCertificates: certificates,
      declaredTime: signingTime ? readDateTime(signingTime) : null,
      timestamps,
      revocationData: unsignedProperties.revocationData,
      countersignatures,
    };
  } catch (error) {
    if (error instanceof XmlError) return createUnreadableEvidence(LOCATION);
    throw error;
  }
}

/** EN 319 132-1 §5.3: the token is over the canonical `ds:SignatureValue` element. */
async function verifyTimestamp(
  token: XmlElement,
  signatureValue: XmlElement,
  certificates: Certificate[],
  document: SignedDocument,
  context: VerificationContext,
): Promise<Timestamp> {
  const [methodElement] = findElements(token.parent ?? undefined, 'CanonicalizationMethod');
  const method = methodElement
    ? readCanonicalizationMethod(methodElement)
    : DEFAULT_CANONICALIZATION;
  const tokenBytes = readBase64(token) ?? new Uint8Array();
  const messageParts =
    method && (await canonicalize({ document, apex: signatureValue, method }, context));
  return verifyTimestampToken(tokenBytes, messageParts, 'signature', context, certificates);
}
