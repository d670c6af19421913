import { XMLParser, XMLValidator } from 'fast-xml-parser';

import { MAX_STRUCTURE_DEPTH } from '../limits';
import type { Steps } from '../steps';
import { MAX_PARSED_LENGTH } from './invoice-limits';
import { measureAttachmentText } from './markup';
import { getChildElements, mergeElements, type ParsedElement } from './parsed-element';
import { repairMarkup } from './repair-markup';
import { sliceMarkup, type MarkupSlice } from './slice-markup';
import type { MarkupFault } from './warning';

export interface ParsedMarkup {
  root: ParsedElement;
  fault: MarkupFault | null;
}

export const OVERSIZED_MARKUP: ParsedMarkup = { root: '', fault: { code: 'too_large' } };

const ROOT_NAMES = ['FatturaElettronica', 'FatturaElettronicaSemplificata'];

const parser = new XMLParser({
  removeNSPrefix: true,
  parseTagValue: false,
  trimValues: false,
  // The parser's decoder would also expand entity definitions; see `getElementText`.
  processEntities: false,
  maxNestedTags: MAX_STRUCTURE_DEPTH - 1,
  // Otherwise megabytes of base64 are concatenated one character at a time.
  stopNodes: ['..Attachment'],
  jPath: false,
});

/** Parses the output of `extractInvoiceMarkup`, keeping what is readable when it is malformed. */
export function* parseMarkup(markup: string | null): Steps<ParsedMarkup> {
  if (markup === null || exceedsParsedLength(markup)) return OVERSIZED_MARKUP;

  const slices = yield* sliceMarkup(markup);
  const sourceLineNumber = yield* findSyntaxErrorLine(markup, slices);
  const root = sourceLineNumber === null ? yield* parseRoot(slices) : null;
  if (root !== null) return { root, fault: null };

  const { markup: repairedMarkup, interruption } = repairMarkup(markup);
  const repairedRoot = yield* parseRoot(yield* sliceMarkup(repairedMarkup));
  if (repairedRoot === null) return { root: '', fault: { code: 'unreadable_xml' } };
  if (interruption || sourceLineNumber === null) {
    return { root: repairedRoot, fault: { code: interruption ?? 'unreadable_xml' } };
  }
  return { root: repairedRoot, fault: { code: 'malformed_xml', sourceLineNumber } };
}

function exceedsParsedLength(markup: string): boolean {
  const excessLength = markup.length - MAX_PARSED_LENGTH;
  return excessLength > 0 && measureAttachmentText(markup) < excessLength;
}

function* findSyntaxErrorLine(source: string, slices: MarkupSlice[]): Steps<number | null> {
  for (const { markup, offset } of slices) {
    const validation = XMLValidator.validate(markup);
    if (validation !== true) {
      const precedingLineCount = source.slice(0, offset).split('\n').length - 1;
      return precedingLineCount + validation.err.line;
    }
    yield;
  }
  return null;
}

/** Returns null when the parser refuses the markup: too deep, or with a reserved element name. */
function* parseRoot(slices: MarkupSlice[]): Steps<ParsedElement | null> {
  let document: ParsedElement = {};
  for (const { markup, continuedNames } of slices) {
    const localNames = continuedNames.map((name) => name.slice(name.indexOf(':') + 1));
    try {
      document = mergeElements(document, parser.parse(markup), localNames);
    } catch {
      return null;
    }
    yield;
  }
  return ROOT_NAMES.flatMap((name) => getChildElements(document, name))[0] ?? '';
}
