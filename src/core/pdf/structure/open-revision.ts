import { readOrNull } from '../../read-or-null';
import { createPdfError } from '../budget';
import { findLastText } from '../syntax/bytes';
import { Lexer } from '../syntax/lexer';
import { toNumber } from '../syntax/objects';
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

/** Returns the offset after the last `startxref` before `end`, or null when there is no keyword. */
export function readStartOffset(file: PdfFile, end: number): number | null {
  const keywordOffset = findLastText(file.bytes, 'startxref', end, MAX_TRAILING_SIZE);
  return keywordOffset < 0 ? null : readOffsetAfterKeyword(file, keywordOffset, end);
}

export function readOffsetAfterKeyword(file: PdfFile, keywordOffset: number, end: number): number {
  const lexer = new Lexer(file.bytes.subarray(0, end), keywordOffset, file.budget);
  lexer.readKeyword('startxref');
  const offset = lexer.readInteger();
  if (offset === null) throw createPdfError(`PDF startxref at ${keywordOffset} has no offset`);
  return file.headerOffset + offset;
}

/** Returns the offset of the section before `section`, or null when it is the first. */
export function readPreviousOffset(file: PdfFile, section: CrossReferenceSection): number | null {
  const offset = toNumber(section.trailer.get('Prev') ?? 0);
  if (offset === null) {
    throw createPdfError(`/Prev of the PDF section at ${section.offset} is not a direct number`);
  }
  return offset === 0 ? null : file.headerOffset + offset;
}

function readSectionChain(file: PdfFile, length: number): CrossReferenceSection[] {
  const sections: CrossReferenceSection[] = [];
  for (let offset = readStartOffset(file, length); offset !== null;) {
    const section = file.readSection(offset);
    if (section.end > length || sections.includes(section)) {
      throw createPdfError(`PDF cross-reference section at ${offset} is out of range or repeated`);
    }
    if (sections.push(section) > MAX_SECTION_COUNT) {
      throw createPdfError(`The PDF has more than ${MAX_SECTION_COUNT} cross-reference sections`);
    }
    offset = readPreviousOffset(file, section);
  }
  return sections;
}
