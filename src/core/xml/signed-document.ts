import type { TaskContext } from '../context';
import { checkSignerCount } from '../signer-limit';
import { DSIG_NAMESPACE } from './algorithm-uris';
import { type CanonicalizationBudget, createCanonicalizationBudget } from './canonicalize';
import { restoreLatin1Controls } from './decode-xml';
import { parseXml } from './parse-xml';
import { findAncestorOrSelf, type XmlDocument, type XmlElement, XmlError } from './xml-tree';

/** A parsed document with what the verification of its signatures shares. */
export interface SignedDocument extends XmlDocument {
  /** The `ds:Signature` elements that are not inside another one. */
  readonly signatures: readonly XmlElement[];
  /** An identifier that several elements carry maps to null. */
  readonly elementsById: ReadonlyMap<string, XmlElement | null>;
  readonly budget: CanonicalizationBudget;
}

const ID_ATTRIBUTE_NAMES = new Set(['Id', 'ID', 'id']);

/** Throws as `parseXml` does, and as soon as the signatures pass the signer limit. */
export async function parseSignedDocument(
  text: string,
  context: TaskContext,
): Promise<SignedDocument> {
  const signatures: XmlElement[] = [];
  const elementsById = new Map<string, XmlElement | null>();
  let signerCount = 0;

  function indexElement(element: XmlElement): void {
    if (isSignature(element)) {
      checkSignerCount(++signerCount);
      if (!findAncestorOrSelf(element.parent, isSignature)) signatures.push(element);
    }
    for (const { localName, value } of element.attributes) {
      if (!ID_ATTRIBUTE_NAMES.has(localName)) continue;
      const isShared = elementsById.has(value) && elementsById.get(value) !== element;
      elementsById.set(value, isShared ? null : element);
    }
  }

  const document = await parseXml(restoreLatin1Controls(text), context, indexElement);
  return { ...document, signatures, elementsById, budget: createCanonicalizationBudget(document) };
}

export function isSignature({ localName, namespaceUri }: XmlElement): boolean {
  return localName === 'Signature' && namespaceUri === DSIG_NAMESPACE;
}

/** A duplicate is refused: a copy could be verified while the other element is read. */
export function requireElementById(document: SignedDocument, id: string): XmlElement {
  const element = document.elementsById.get(id);
  if (!element) throw new XmlError(`Id "${id}" is ${element === null ? 'not unique' : 'absent'}`);
  return element;
}
