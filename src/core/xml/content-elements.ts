import { InspectionError } from '../errors';
import { NON_CONTENT_NAMES } from './signature-elements';
import type { SignedDocument } from './signed-document';
import { findElements, type XmlElement } from './xml-tree';

function listContentObjects(signature: XmlElement): XmlElement[] {
  return findElements(signature, 'Object').filter((object) =>
    NON_CONTENT_NAMES.every((name) => findElements(object, name).length === 0),
  );
}

/** Some signing software puts an enveloping signature into a root that holds nothing else. */
function isBareWrapper({ root, rootContentCount }: SignedDocument, signature: XmlElement): boolean {
  return signature.parent === root && root.attributes.length === 0 && rootContentCount === 1;
}

/**
 * The elements that a top-level `signature` must cover: the objects in which it envelops the
 * content, or else the root. Null when no reference can cover the content. Throws
 * `detached_signature` when the document is only a signature.
 */
export function listContentElements(
  signature: XmlElement,
  document: SignedDocument,
): XmlElement[] | null {
  const { root } = document;
  const objects = listContentObjects(signature);
  if (signature === root && objects.length === 0) {
    throw new InspectionError('detached_signature', 'The root signature has no content object');
  }
  const isEnveloping =
    objects.length > 0 && (signature === root || isBareWrapper(document, signature));
  if (!isEnveloping) return [root];
  // A manifest stands for further content that is elsewhere.
  return findElements(signature, 'Object', 'Manifest').length > 0 ? null : objects;
}
