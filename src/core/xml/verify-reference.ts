import { areBytesEqual } from '../bytes';
import type { TaskContext } from '../context';
import { computeDigest } from '../crypto/compute-digest';
import type { HashAlgorithm } from '../crypto/provider';
import {
  DEFAULT_CANONICALIZATION,
  DSIG_NAMESPACE,
  getAlgorithmUri,
  readCanonicalizationMethod,
  readHashAlgorithm,
} from './algorithm-uris';
import { consumeBudget, streamCanonicalForm } from './canonicalize';
import { isSignatureObject } from './signature-elements';
import { requireElementById, type SignedDocument } from './signed-document';
import type { CanonicalizationMethod } from './write-start-tag';
import {
  findAncestorOrSelf,
  findElements,
  getAttribute,
  getChildren,
  getText,
  isElement,
  readBase64,
  requireElement,
  resolvePrefix,
  type XmlElement,
  XmlError,
} from './xml-tree';

export interface ReferenceCheck {
  /** `incomplete_coverage`: the reference points outside the file or selects nothing. */
  status: 'intact' | 'digest_mismatch' | 'unsupported_algorithm' | 'incomplete_coverage';
  /** The referenced element; the root for a reference to the document. */
  target: XmlElement | null;
  hash: HashAlgorithm | null;
}

const ENVELOPED_TRANSFORM = `${DSIG_NAMESPACE}enveloped-signature`;
const BASE64_TRANSFORM = `${DSIG_NAMESPACE}base64`;
const XPATH_TRANSFORM = 'http://www.w3.org/TR/1999/REC-xpath-19991116';
const XPATH_FILTER_2_TRANSFORM = 'http://www.w3.org/2002/06/xmldsig-filter2';

const XPATH_PATTERN = /^not\(ancestor-or-self::([^:]+):Signature\)$/;
const XPATH_FILTER_2_PATTERN = /^\/descendant::([^:]+):Signature$/;
const XPOINTER_ID_PATTERN = /^#xpointer\(id\((["'])([^"']+)\1\)\)$/;

/** Checks the digest of one `ds:Reference` of `signature`. Throws `XmlError` when it is malformed. */
export async function verifyReference(
  reference: XmlElement,
  signature: XmlElement,
  document: SignedDocument,
  context: TaskContext,
): Promise<ReferenceCheck> {
  const hash = readHashAlgorithm(requireElement(reference, 'DigestMethod'));
  const expectedDigest = readBase64(requireElement(reference, 'DigestValue'));
  if (!expectedDigest) throw new XmlError('DigestValue is not base64');

  const uri = getAttribute(reference, 'URI');
  if (uri === undefined || !(uri === '' || uri.startsWith('#'))) {
    return { status: 'incomplete_coverage', target: null, hash };
  }
  const isDocument = uri === '' || uri === '#xpointer(/)';
  const target = isDocument
    ? document.root
    : requireElementById(document, XPOINTER_ID_PATTERN.exec(uri)?.[2] ?? uri.slice(1));

  const transforms = findElements(reference, 'Transforms', 'Transform');
  if (hash && isBase64Object(target, transforms)) {
    consumeBudget(document.budget, target.end - target.start);
    const content = readBase64(target);
    if (!content) return { status: 'digest_mismatch', target, hash };
    const digest = await computeDigest(hash, [content], context);
    return { status: compareDigests(digest, expectedDigest), target, hash };
  }

  const pipeline = readPipeline(transforms, signature, document);
  if (!hash || !pipeline) return { status: 'unsupported_algorithm', target, hash };
  const { excludedElements, method } = pipeline;
  if (findAncestorOrSelf(target, (element) => excludedElements.includes(element))) {
    return { status: 'incomplete_coverage', target: null, hash };
  }

  // XML Signature §4.4.3.3: only a full XPointer selects comments.
  const withComments = method.withComments && uri.startsWith('#xpointer(');
  const apex = isDocument ? undefined : target;
  const request = { document, apex, excludedElements, method: { ...method, withComments } };
  const hasher = context.crypto.createHash(hash);
  await streamCanonicalForm(request, context, (part) => hasher.update(part));
  return { status: compareDigests(hasher.digest(), expectedDigest), target, hash };
}

function compareDigests(digest: Uint8Array, expectedDigest: Uint8Array): ReferenceCheck['status'] {
  return areBytesEqual(digest, expectedDigest) ? 'intact' : 'digest_mismatch';
}

/** The base64 transform signs text alone (XML Signature §6.6.2), so the target must hold no markup. */
function isBase64Object(target: XmlElement, transforms: XmlElement[]): boolean {
  return (
    transforms.length === 1 &&
    getAlgorithmUri(transforms[0]) === BASE64_TRANSFORM &&
    isSignatureObject(target) &&
    !getChildren(target).some(isElement)
  );
}

/**
 * Accepts filters that remove signatures, then at most one canonicalization. Any other transform
 * could leave content unsigned, and gives null.
 */
function readPipeline(
  transforms: XmlElement[],
  signature: XmlElement,
  { signatures }: SignedDocument,
): { excludedElements: readonly XmlElement[]; method: CanonicalizationMethod } | null {
  const lastTransform = transforms[transforms.length - 1];
  const method = lastTransform ? readCanonicalizationMethod(lastTransform) : null;
  const filters = method ? transforms.slice(0, -1) : transforms;

  let excludedElements = filters.length > 0 ? [signature] : [];
  for (const filter of filters) {
    if (removesAllSignatures(filter)) excludedElements = signatures;
    else if (getAlgorithmUri(filter) !== ENVELOPED_TRANSFORM) return null;
  }
  return { excludedElements, method: method ?? DEFAULT_CANONICALIZATION };
}

function removesAllSignatures(transform: XmlElement): boolean {
  const [xpath, ...otherXpaths] = findElements(transform, 'XPath');
  if (!xpath || otherXpaths.length > 0) return false;

  const algorithmUri = getAlgorithmUri(transform);
  const isSubtraction =
    algorithmUri === XPATH_FILTER_2_TRANSFORM && getAttribute(xpath, 'Filter') === 'subtract';
  if (!isSubtraction && algorithmUri !== XPATH_TRANSFORM) return false;

  const pattern = isSubtraction ? XPATH_FILTER_2_PATTERN : XPATH_PATTERN;
  const prefix = pattern.exec(getText(xpath).replace(/\s+/g, ''))?.[1];
  return prefix !== undefined && resolvePrefix(xpath.scope, prefix) === DSIG_NAMESPACE;
}
