import type { TaskContext } from '../context';
import { computeSha256Hex } from '../crypto/compute-digest';
import { InspectionError } from '../errors';
import { MAX_TRUST_LIST_SIZE } from '../limits';
import { decodeXml } from '../xml/decode-xml';
import { parseSignedDocument, type SignedDocument } from '../xml/signed-document';
import { verifyXmlSignature } from '../xml/verify-xml-signature';
import { XmlError } from '../xml/xml-tree';
import { TrustListError } from './errors';
import type { TrustListSource } from './official-sources';
import { readAnchors, readSchemeInformation } from './read-trust-list';
import type { TrustList } from './schema';

/**
 * Verifies and indexes a downloaded list, or throws `TrustListError`. Returns `currentList` itself
 * when `bytes` are the ones that it was made from.
 */
export async function acceptTrustList(
  bytes: Uint8Array,
  source: TrustListSource,
  currentList: TrustList | null,
  context: TaskContext,
): Promise<TrustList> {
  if (bytes.length > MAX_TRUST_LIST_SIZE) {
    const message = `List size ${bytes.length} exceeds ${MAX_TRUST_LIST_SIZE} bytes`;
    throw new TrustListError('too_large', message);
  }
  const sourceSha256 = await computeSha256Hex(bytes, context);
  if (currentList?.sourceSha256 === sourceSha256) return currentList;

  try {
    const document = await parseSignedDocument(decodeXml(bytes), context, {
      shouldKeepContent: true,
    });
    const { territory, ...scheme } = readSchemeInformation(document.root);
    await verifyListSignature(document, source, context);
    if (territory !== source.country) {
      const message = `Expected territory ${source.country}, found ${territory}`;
      throw new TrustListError('wrong_territory', message);
    }
    if (currentList && scheme.sequenceNumber < currentList.sequenceNumber) {
      const message = `Sequence number ${scheme.sequenceNumber} is below ${currentList.sequenceNumber}`;
      throw new TrustListError('lower_sequence', message);
    }
    const anchors = await readAnchors(document.root, context);
    return { version: 1, country: source.country, ...scheme, sourceSha256, anchors };
  } catch (error) {
    const isMalformed = error instanceof XmlError || error instanceof InspectionError;
    throw isMalformed ? new TrustListError('malformed', error.message) : error;
  }
}

async function verifyListSignature(
  document: SignedDocument,
  { id, signerFingerprints }: TrustListSource,
  context: TaskContext,
): Promise<void> {
  const { root, signatures } = document;
  const [signature] = signatures;
  if (signatures.length !== 1 || signature?.parent !== root) {
    const message = `Expected one signature, as a child of the root; found ${signatures.length}`;
    throw new TrustListError('signature_invalid', message);
  }

  const request = { signature, document, requiredTargets: [root] };
  const { integrity, signerCertificate } = await verifyXmlSignature(request, context);
  if (integrity !== 'intact' || !signerCertificate) {
    throw new TrustListError('signature_invalid', `List signature failed with ${integrity}`);
  }

  const fingerprint = await computeSha256Hex(signerCertificate.der, context);
  if (!signerFingerprints.includes(fingerprint)) {
    const message = `Signer ${fingerprint} is not pinned for source ${id}`;
    throw new TrustListError('signer_not_pinned', message);
  }
}
