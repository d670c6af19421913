import { InspectionError } from '../errors';
import type { SignedDocument } from './signed-document';
import { findElements, getText, isElement, type XmlElement } from './xml-tree';

/** The children that make a `ds:Object` describe the signature, or content that is elsewhere. */
const NON_CONTENT_NAMES = ['QualifyingProperties', 'SignatureProperties', 'Manifest'];

function listContentObjects(signature: XmlElement): XmlElement[] {
  return findElements(signature, 'Object').filter((object) =>
    NON_CONTENT_NAMES.every((name) => findElements(object, name).length === 0),
  );
}

/** Some signing software puts an enveloping signature into a root that holds nothing else. */
function isBareWrapper(root: XmlElement, signature: XmlElement): boolean {
  return (
    signature.parent === root &&
    root.attributes.length === 0 &&
    root.children.filter(isElement).length === 1 &&
    getText(root) === ''
  );
}

/**
 * The elements that a top-level `signature` must cover: the objects in which it envelops the
 * content, or else the root. Null when no reference can cover the content. Throws
 * `detached_signature` when the document is only a signature.
 */
export function listContentElements(
  signature: XmlElement,
  { root }: SignedDocument,
): XmlElement[] | null {
  const objects = listContentObjects(signature);
  if (signature === root && objects.length === 0) {
    throw new InspectionError('detached_signature', 'The root signature has no content object');
  }
  const isEnveloping = objects.length > 0 && (signature === root || isBareWrapper(root, signature));
  if (!isEnveloping) return [root];
  // A manifest stands for further content that is elsewhere.
  return findElements(signature, 'Object', 'Manifest').length > 0 ? null : objects;
}
