import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { MAX_STRUCTURE_DEPTH } from '../limits';
import { repairMarkup } from './repair-markup';
import type { MarkupFault } from './warning';

/** A leaf's text, or children by local name with the element's own text under `#text`. */
export type XmlElement = string | { [localName: string]: XmlElement | XmlElement[] };

export interface ParsedMarkup {
  root: XmlElement;
  fault: MarkupFault | null;
}

const parser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  trimValues: false,
  // The parser's decoder would also expand entity definitions; see `decodeReferences`.
  processEntities: false,
  maxNestedTags: MAX_STRUCTURE_DEPTH - 1,
  // Otherwise megabytes of base64 are concatenated one character at a time.
  stopNodes: ['..Attachment'],
  jPath: false,
});

/** Parses the output of `extractInvoiceMarkup`, keeping what is readable when it is malformed. */
export function parseMarkup(markup: string): ParsedMarkup {
  const validation = XMLValidator.validate(markup);
  const root = validation === true ? parseRoot(markup) : null;
  if (root !== null) return { root, fault: null };

  const { markup: repairedMarkup, interruption } = repairMarkup(markup);
  const repairedRoot = parseRoot(repairedMarkup);
  if (repairedRoot === null) return { root: '', fault: { code: 'unreadable_xml' } };
  if (interruption || validation === true) {
    return { root: repairedRoot, fault: { code: interruption ?? 'unreadable_xml' } };
  }
  const sourceLineNumber = validation.err.line;
  return { root: repairedRoot, fault: { code: 'malformed_xml', sourceLineNumber } };
}

/** Returns null when the parser refuses the markup: too deep, or with a reserved element name. */
function parseRoot(markup: string): XmlElement | null {
  try {
    const document: Record<string, XmlElement | undefined> = parser.parse(markup);
    return document.FatturaElettronica ?? document.FatturaElettronicaSemplificata ?? '';
  } catch {
    return null;
  }
}

export function getChildElements(element: XmlElement, localName: string): XmlElement[] {
  const children = typeof element === 'string' ? undefined : element[localName];
  if (children === undefined) return [];
  return Array.isArray(children) ? children : [children];
}

/** The element's own text, without that of its descendants. */
export function getElementText(element: XmlElement): string {
  const text = typeof element === 'string' ? element : element['#text'];
  return typeof text === 'string' ? decodeReferences(text) : '';
}

const PREDEFINED_ENTITIES: Record<string, string> = {
  amp: '&',
  lt: '<',
  gt: '>',
  quot: '"',
  apos: "'",
};
const REFERENCE_PATTERN = /&(?:(amp|lt|gt|quot|apos)|#(\d+|x[\dA-Fa-f]+));/g;
const MAX_CODE_POINT = 0x10ffff;

/** XML 1.0 §4.1 and §4.6. A reference to any other entity stays as written. */
function decodeReferences(text: string): string {
  if (!text.includes('&')) return text;
  return text.replace(REFERENCE_PATTERN, (reference, name?: string, digits?: string) => {
    if (name) return PREDEFINED_ENTITIES[name] ?? reference;
    const codePoint = Number(`0${digits}`);
    return codePoint <= MAX_CODE_POINT ? String.fromCodePoint(codePoint) : reference;
  });
}
