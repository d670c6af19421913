import type { TaskContext } from '../context';
import { checkSignerCount } from '../signer-limit';
import { type CanonicalizationBudget, createCanonicalizationBudget } from './canonicalize';
import { restoreLatin1Controls } from './decode-xml';
import { parseXml, type TreeFilter } from './parse-xml';
import { isSignature, isSignatureMarkup } from './signature-elements';
import {
  findAncestorOrSelf,
  isElement,
  type XmlDocument,
  type XmlElement,
  XmlError,
  type XmlNode,
} from './xml-tree';

/** What verification needs to know about the whole document, including the parts without a tree. */
interface DocumentIndex {
  /** The `ds:Signature` elements that are not inside another one. */
  readonly signatures: XmlElement[];
  /** With countersignatures. */
  signatureCount: number;
  /** An identifier that several elements carry maps to null. */
  readonly elementsById: Map<string, XmlElement | null>;
  /** What remains of a signature whose element name or namespace was damaged. */
  hasOrphanedSignedInfo: boolean;
  /** The children of the root that are elements, or text other than whitespace. */
  rootContentCount: number;
}

/** A parsed document with what the verification of its signatures shares. */
export interface SignedDocument extends XmlDocument, Readonly<DocumentIndex> {
  readonly budget: CanonicalizationBudget;
}

const ID_ATTRIBUTE_NAMES = new Set(['Id', 'ID', 'id']);

/**
 * Builds a tree of the signatures alone, or with `shouldKeepContent` of the whole document. Throws
 * as `parseXml` does, and as soon as the signatures pass the signer limit.
 */
export async function parseSignedDocument(
  text: string,
  context: TaskContext,
  { shouldKeepContent = false } = {},
): Promise<SignedDocument> {
  const index: DocumentIndex = {
    signatures: [],
    signatureCount: 0,
    elementsById: new Map(),
    hasOrphanedSignedInfo: false,
    rootContentCount: 0,
  };
  const filter: TreeFilter = {
    shouldKeepChildren: shouldKeepContent ? () => true : isSignatureMarkup,
    indexNode(node, parent) {
      if (parent && !parent.parent && isContent(node)) index.rootContentCount++;
      return isElement(node) && indexElement(index, node);
    },
  };
  const document = await parseXml(restoreLatin1Controls(text), context, filter);
  return { ...document, ...index, budget: createCanonicalizationBudget(document) };
}

function isContent(node: XmlNode): boolean {
  return typeof node === 'string' ? node.trim() !== '' : isElement(node);
}

/** Returns whether `index` retains `element`. */
function indexElement(index: DocumentIndex, element: XmlElement): boolean {
  let isRetained = false;
  if (isSignature(element)) {
    checkSignerCount(++index.signatureCount);
    if (!findAncestorOrSelf(element.parent, isSignature)) index.signatures.push(element);
    isRetained = true;
  } else if (element.localName === 'SignedInfo') {
    index.hasOrphanedSignedInfo ||= !findAncestorOrSelf(element, isSignature);
  }

  const { elementsById } = index;
  for (const { localName, value } of element.attributes) {
    if (!ID_ATTRIBUTE_NAMES.has(localName)) continue;
    const isShared = elementsById.has(value) && elementsById.get(value) !== element;
    elementsById.set(value, isShared ? null : element);
    isRetained ||= !isShared;
  }
  return isRetained;
}

/** A duplicate is refused: a copy could be verified while the other element is read. */
export function requireElementById(document: SignedDocument, id: string): XmlElement {
  const element = document.elementsById.get(id);
  if (!element) throw new XmlError(`Id "${id}" is ${element === null ? 'not unique' : 'absent'}`);
  return element;
}
