import { readOrNull } from '../../read-or-null';
import { createPdfError } from '../budget';
import type { CrossReferenceSection } from '../structure/cross-reference';
import {
  readOffsetAfterKeyword,
  readPreviousOffset,
  readStartOffset,
} from '../structure/open-revision';
import type { PdfFile } from '../structure/pdf-file';
import { hasStreamType, scanObjects } from '../structure/rebuild-revision';
import type { Revision } from '../structure/revision';
import { findLastText, findText } from '../syntax/bytes';
import { type IndirectObject, toDictionary, toNumber } from '../syntax/objects';
import { Parser } from '../syntax/parser';

/** Viewers search between these distances from the end for `startxref`, and then rebuild. */
const MIN_STARTXREF_DISTANCE = 1024;
const MAX_STARTXREF_DISTANCE = 4096;

/** Whether the bytes of `revision` from `start` can make a viewer rebuild the table. */
export function hasInconsistentUpdate(revision: Revision, start: number): boolean {
  const { file, length } = revision;
  if (findLastText(file.bytes, 'startxref', length, MIN_STARTXREF_DISTANCE) < 0) return true;

  const sections = revision.sections.filter(({ offset }) => offset >= start);
  const listedObjects = new Set<IndirectObject>();
  for (const section of sections) {
    for (const objectNumber of section.listObjectNumbers()) {
      const entry = section.getEntry(objectNumber);
      if (entry?.type !== 'direct') continue;
      const object = readOrNull(() => file.readObject(entry.offset));
      if (object?.reference.number !== objectNumber) return true;
      listedObjects.add(object);
    }
  }
  const { objects, trailers } = scanObjects(file, start, length);
  return (
    trailers.length > sections.length ||
    objects.some((object) => !listedObjects.has(object) && !hasStreamType(object, 'XRef'))
  );
}

/**
 * While a file has the length that its linearization dictionary states, some viewers read it through
 * another table and first page (ISO 32000-2 §F.3.3). Appended bytes must not switch that on.
 */
export function activatesLinearization({ file, length: signedLength }: Revision): boolean {
  const dictionary = toDictionary(readOrNull(() => file.readObject(file.headerOffset))?.value);
  const statedLength = dictionary?.has('Linearized') ? toNumber(dictionary.get('L')) : null;
  const { length } = file.bytes;
  return (
    signedLength < length &&
    (statedLength === length || statedLength === length - file.headerOffset)
  );
}

/** Throws when a viewer can follow cross-reference data after `start` that `revision` does not. */
export function checkUpdateIsUnambiguous(revision: Revision, start: number): void {
  const sections = revision.rebuildStatus
    ? readUnusedSections(revision, start)
    : revision.sections.filter(({ offset }) => offset >= start);
  const isAmbiguous =
    sections.some((section) => section.isAmbiguous) ||
    (revision.rebuildStatus !== null && !agreesWithSections(revision, sections)) ||
    hasStrayStartOffset(revision, start, sections);
  if (isAmbiguous) throw createAmbiguityError(start);
}

/** Reads the sections after `start` of a rebuilt revision: a more tolerant viewer uses them. */
function readUnusedSections({ file, length }: Revision, start: number): CrossReferenceSection[] {
  const sections = new Set<CrossReferenceSection>();
  const signedOffset = readOrNull(() => readStartOffset(file, start));
  let offset = readStartOffset(file, length);
  while (offset !== null && offset !== signedOffset && resemblesSection(file, offset)) {
    const section = file.readSection(offset);
    if (offset < start || sections.has(section)) throw createAmbiguityError(start);
    sections.add(section);
    offset = readPreviousOffset(file, section);
  }
  return [...sections];
}

function resemblesSection({ bytes, budget }: PdfFile, offset: number): boolean {
  const parser = new Parser(bytes, offset, budget);
  return parser.readKeyword('xref') || parser.readObjectHeader() !== null;
}

function agreesWithSections(revision: Revision, sections: CrossReferenceSection[]): boolean {
  const checkedNumbers = new Set([0]);
  const agreesWithEntry = (section: CrossReferenceSection, objectNumber: number): boolean => {
    if (checkedNumbers.has(objectNumber)) return true;
    checkedNumbers.add(objectNumber);
    const stated = section.getEntry(objectNumber);
    const rebuilt = revision.getEntry(objectNumber);
    if (stated?.type === 'compressed') {
      return rebuilt?.type === 'compressed' && rebuilt.streamNumber === stated.streamNumber;
    }
    if (stated?.type !== 'direct') return rebuilt === undefined;
    const object = revision.file.readObject(stated.offset);
    return object?.reference.number !== objectNumber || object === revision.getObject(objectNumber);
  };
  const catalog = revision.getCatalog();
  return (
    sections.slice(0, 1).every(({ trailer }) => revision.getValue(trailer, 'Root') === catalog) &&
    sections.every((section) =>
      section.listObjectNumbers().every((objectNumber) => agreesWithEntry(section, objectNumber)),
    )
  );
}

/** Viewers differ on which `startxref` counts, such as one in a comment. */
function hasStrayStartOffset(
  { file, bytes, length }: Revision,
  start: number,
  sections: CrossReferenceSection[],
): boolean {
  const knownOffsets = new Set(sections.map(({ offset }) => offset));
  knownOffsets.add(readOrNull(() => readStartOffset(file, start)) ?? -1);
  let keywordOffset = findText(
    bytes,
    'startxref',
    Math.max(start, length - MAX_STARTXREF_DISTANCE),
  );
  for (; keywordOffset >= 0; keywordOffset = findText(bytes, 'startxref', keywordOffset + 1)) {
    const offset = readOffsetAfterKeyword(file, keywordOffset, length);
    if (!knownOffsets.has(offset) && resemblesSection(file, offset)) return true;
  }
  return false;
}

function createAmbiguityError(start: number): Error {
  return createPdfError(`The PDF cross-reference data after offset ${start} is ambiguous`);
}
