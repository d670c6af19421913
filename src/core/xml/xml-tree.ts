import { fromBase64 } from '@exodus/bytes/base64.js';

import { replaceInSlices } from '../text/replace-in-slices';

export const XML_NAMESPACE = 'http://www.w3.org/XML/1998/namespace';

/** Malformed XML, or XML that lacks the structure that its reader requires. */
export class XmlError extends Error {
  override readonly name = 'XmlError';
}

/** Prefix bindings, innermost first. The default namespace has the prefix `''`. */
export interface NamespaceScope {
  readonly bindings: ReadonlyMap<string, string>;
  readonly parent: NamespaceScope | null;
}

export interface XmlName {
  readonly name: string;
  readonly prefix: string;
  readonly localName: string;
  /** `''` for no namespace. */
  readonly namespaceUri: string;
}

export interface XmlAttribute extends XmlName {
  readonly value: string;
}

export interface XmlElement extends XmlName {
  readonly type: 'element';
  /** Without namespace declarations. */
  readonly attributes: readonly XmlAttribute[];
  /** The same object as the parent's when the element declares no namespace. */
  readonly scope: NamespaceScope;
  readonly parent: XmlElement | null;
  /** The offset of the start tag in the document's text. */
  readonly start: number;
  /** The offset after the element; after its start tag until the end tag is read. */
  end: number;
  /** Null when the tree omits them. */
  children: XmlNode[] | null;
}

/** A string is character data, with references and CDATA sections resolved. */
export type XmlNode =
  | XmlElement
  | string
  | { readonly type: 'comment'; readonly text: string }
  | { readonly type: 'instruction'; readonly target: string; readonly data: string };

export interface XmlDocument {
  readonly root: XmlElement;
  /** The root, with the comments and processing instructions around it. */
  readonly children: readonly XmlNode[];
  /** The source, with normalized line ends. */
  readonly text: string;
}

export const INITIAL_SCOPE: NamespaceScope = {
  bindings: new Map([
    ['', ''],
    ['xml', XML_NAMESPACE],
  ]),
  parent: null,
};

export function resolvePrefix(scope: NamespaceScope, prefix: string): string | undefined {
  for (let current: NamespaceScope | null = scope; current; current = current.parent) {
    const namespaceUri = current.bindings.get(prefix);
    if (namespaceUri !== undefined) return namespaceUri;
  }
  return undefined;
}

export function isElement(node: XmlNode): node is XmlElement {
  return typeof node !== 'string' && node.type === 'element';
}

/** Throws when the tree omits them, so that such an element never passes for an empty one. */
export function getChildren({ name, children }: XmlElement): readonly XmlNode[] {
  if (!children) throw new XmlError(`The tree omits the children of ${name}`);
  return children;
}

/** Returns the elements reached from `parent` by one child step for each local name of `path`. */
export function findElements(parent: XmlElement | undefined, ...path: string[]): XmlElement[] {
  let elements = parent ? [parent] : [];
  for (const localName of path) {
    const matches: XmlElement[] = [];
    for (const element of elements) {
      for (const child of getChildren(element)) {
        if (isElement(child) && child.localName === localName) matches.push(child);
      }
    }
    elements = matches;
  }
  return elements;
}

/** Like `findElements`, but throws unless exactly one element matches. */
export function requireElement(parent: XmlElement, ...path: string[]): XmlElement {
  const elements = findElements(parent, ...path);
  const [element] = elements;
  if (!element || elements.length > 1) {
    throw new XmlError(
      `Expected one ${path.join('/')} in ${parent.name}, found ${elements.length}`,
    );
  }
  return element;
}

export function findAncestorOrSelf(
  element: XmlElement | null,
  predicate: (candidate: XmlElement) => boolean,
): XmlElement | null {
  let current = element;
  while (current && !predicate(current)) current = current.parent;
  return current;
}

export function getAttribute(element: XmlElement | undefined, name: string): string | undefined {
  return element?.attributes.find((attribute) => attribute.name === name)?.value;
}

/** The element's own text, trimmed. A comment is unsigned, so it must not cut the text short. */
export function getText(element: XmlElement): string {
  let text = '';
  for (const child of getChildren(element)) {
    if (typeof child === 'string') text += child;
  }
  return text.trim();
}

/** Decodes an `xsd:base64Binary` element. Returns null when it is not base64. */
export function readBase64(element: XmlElement): Uint8Array | null {
  try {
    return fromBase64(replaceInSlices(getText(element), /[\t\n\r ]+/g, () => ''));
  } catch {
    return null;
  }
}

const DATE_TIME_PATTERN = /^(\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d)(?:\.\d+)?(Z|[+-]\d\d:\d\d)?$/;

/** Decodes an `xsd:dateTime` element to the second; one without a zone is UTC on every phone. */
export function readDateTime(element: XmlElement): Date | null {
  const [, dateTime, zone = 'Z'] = DATE_TIME_PATTERN.exec(getText(element)) ?? [];
  if (!dateTime) return null;
  const date = new Date(dateTime + zone);
  const year = date.getUTCFullYear();
  return year >= 1 && year <= 9999 ? date : null;
}
