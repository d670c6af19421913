import { DSIG_NAMESPACE } from './algorithm-uris';
import type { XmlElement } from './xml-tree';

const XADES_NAMESPACE_PREFIX = 'http://uri.etsi.org/01903/';

/** The children that make a `ds:Object` describe the signature, or content that is elsewhere. */
export const NON_CONTENT_NAMES = ['QualifyingProperties', 'SignatureProperties', 'Manifest'];

export function isSignature({ localName, namespaceUri }: XmlElement): boolean {
  return localName === 'Signature' && namespaceUri === DSIG_NAMESPACE;
}

export function isSignatureObject({ localName, namespaceUri }: XmlElement): boolean {
  return localName === 'Object' && namespaceUri === DSIG_NAMESPACE;
}

export function isSignedProperties({ localName, namespaceUri }: XmlElement): boolean {
  return localName === 'SignedProperties' && namespaceUri.startsWith(XADES_NAMESPACE_PREFIX);
}

/** Whether verification reads the children of `element`. Signed content is only hashed. */
export function isSignatureMarkup(element: XmlElement): boolean {
  const { parent, localName } = element;
  if (
    parent?.children &&
    (parent.localName !== 'Object' || NON_CONTENT_NAMES.includes(localName))
  ) {
    return true;
  }
  return isSignature(element) || isSignatureObject(element) || isSignedProperties(element);
}
