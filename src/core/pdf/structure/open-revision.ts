import { readOrNull } from '../../asn1/read-or-null';
import { createPdfError } from '../budget';
import { findLastText } from '../syntax/bytes';
import { toNumber } from '../syntax/objects';
import { Parser } from '../syntax/parser';
import type { CrossReferenceSection } from './cross-reference';
import type { PdfFile } from './pdf-file';
import { rebuildRevision } from './rebuild-revision';
import { Revision } from './revision';

const MAX_TRAILING_SIZE = 2 ** 20;
const MAX_SECTION_COUNT = 1000;

/** Opens the first `length` bytes as a viewer does: by their table, or else by rebuilding it. */
export function openRevision(file: PdfFile, length: number): Revision {
  return openIndexedRevision(file, length) ?? rebuildRevision(file, length);
}

/** Returns null when the cross-reference sections do not lead to a page tree. */
export function openIndexedRevision(file: PdfFile, length: number): Revision | null {
  return readOrNull(() => {
    const revision = new Revision(file, length, readSectionChain(file, length));
    return revision.getDictionary(revision.getCatalog(), 'Pages') && revision;
  });
}

function readSectionChain(file: PdfFile, length: number): CrossReferenceSection[] {
  const keywordOffset = findLastText(file.bytes, 'startxref', length, MAX_TRAILING_SIZE);
  if (keywordOffset < 0) return [];
  const parser = new Parser(file.bytes.subarray(0, length), keywordOffset, file.budget);
  parser.readKeyword('startxref');

  const sections: CrossReferenceSection[] = [];
  for (let offset = parser.readInteger(); offset;) {
    const section = file.readSection(file.headerOffset + offset);
    if (section.end > length || sections.includes(section)) {
      throw createPdfError(`PDF cross-reference section at ${offset} is out of range or repeated`);
    }
    if (sections.push(section) > MAX_SECTION_COUNT) {
      throw createPdfError(`The PDF has more than ${MAX_SECTION_COUNT} cross-reference sections`);
    }
    offset = toNumber(section.trailer.get('Prev'));
    if (offset === null && section.trailer.has('Prev')) {
      throw createPdfError(`/Prev of the PDF section at ${section.offset} is not a direct number`);
    }
  }
  return sections;
}
