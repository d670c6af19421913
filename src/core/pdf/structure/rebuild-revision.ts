import { readOrNull } from '../../asn1/read-or-null';
import { findLastText } from '../syntax/bytes';
import {
  type IndirectObject,
  type PdfDictionary,
  PdfStream,
  toDictionary,
} from '../syntax/objects';
import { Parser } from '../syntax/parser';
import { readStreamData } from '../syntax/streams';
import type { CrossReferenceEntry } from './cross-reference';
import type { PdfFile } from './pdf-file';
import { Revision } from './revision';

/** Viewers rebuild the table when `startxref` is not this close to the end. */
const STARTXREF_SEARCH_SIZE = 1024;
const FAILED_PARSE_STEP_COUNT = 1000;

interface ScanResult {
  objects: IndirectObject[];
  trailers: PdfDictionary[];
}

/** Ignores the cross-reference sections: the last definition of each object number applies. */
export function rebuildRevision(file: PdfFile, length: number): Revision {
  const { objects, trailers } = scanObjects(file, 0, length);
  const entries = new Map<number, CrossReferenceEntry>();
  const trailer: PdfDictionary = new Map(trailers.flatMap((dictionary) => [...dictionary]));
  const createRevision = (): Revision =>
    new Revision(file, length, [
      {
        offset: 0,
        end: length,
        trailer,
        listObjectNumbers: () => [...entries.keys()],
        getEntry: (objectNumber) => entries.get(objectNumber),
      },
    ]);
  const addDirectEntry = ({ reference, start }: IndirectObject): unknown =>
    entries.set(reference.number, { type: 'direct', offset: start });

  // Reading an object stream needs the direct objects that give its length and encryption.
  objects.forEach(addDirectEntry);
  const directRevision = createRevision();
  const objectStreams = objects.map((object) =>
    hasStreamType(object, 'ObjStm')
      ? readOrNull(() => directRevision.readObjectStream(object))
      : null,
  );
  objects.forEach((object, objectIndex) => {
    addDirectEntry(object);
    objectStreams[objectIndex]?.objectNumbers.forEach((objectNumber, index) => {
      entries.set(objectNumber, {
        type: 'compressed',
        streamNumber: object.reference.number,
        index,
      });
    });
  });
  return createRevision();
}

/** Whether the bytes of `revision` from `start` disagree with its sections, or can hide them. */
export function hasInconsistentUpdate(revision: Revision, start: number): boolean {
  const { file, length } = revision;
  if (findLastText(file.bytes, 'startxref', length, STARTXREF_SEARCH_SIZE) < 0) return true;

  const listedObjects = new Set<IndirectObject>();
  for (const section of revision.sections.filter(({ offset }) => offset >= start)) {
    for (const objectNumber of section.listObjectNumbers()) {
      const entry = section.getEntry(objectNumber);
      if (entry?.type !== 'direct') continue;
      const object = readOrNull(() => file.readObject(entry.offset));
      if (object?.reference.number !== objectNumber) return true;
      listedObjects.add(object);
    }
  }
  const { objects, trailers } = scanObjects(file, start, length);
  const listedTrailerCount = revision.sections.filter(({ offset }) => offset >= start).length;
  return (
    trailers.length > listedTrailerCount ||
    objects.some((object) => !listedObjects.has(object) && !hasStreamType(object, 'XRef'))
  );
}

function scanObjects(file: PdfFile, start: number, end: number): ScanResult {
  const bytes = file.bytes.subarray(0, end);
  const parser = new Parser(bytes, start, file.budget);
  const result: ScanResult = { objects: [], trailers: [] };
  const tryParsing = <Value>(parse: () => Value): Value | null => {
    const value = readOrNull(parse);
    if (value === null) file.budget.countSteps(FAILED_PARSE_STEP_COUNT);
    return value;
  };

  while (parser.peekByte() >= 0) {
    file.budget.countSteps(1);
    const { offset } = parser;
    if (parser.readKeyword('trailer')) {
      const trailer = toDictionary(tryParsing(() => parser.readValue()));
      if (trailer) result.trailers.push(trailer);
      continue;
    }
    const object = parser.readObjectHeader() && tryParsing(() => file.readObject(offset));
    if (!object || object.end > end) {
      parser.offset = offset;
      if (parser.readInteger() === null) parser.offset++;
      continue;
    }
    result.objects.push(object);
    parser.offset = object.end;
    if (object.value instanceof PdfStream) {
      const { dictionary } = object.value;
      parser.offset += readStreamData(
        bytes,
        object.value,
        dictionary.get('Length'),
        file.budget,
      ).length;
      if (hasStreamType(object, 'XRef')) result.trailers.push(dictionary);
    }
  }
  return result;
}

function hasStreamType({ value }: IndirectObject, type: string): boolean {
  return value instanceof PdfStream && value.dictionary.get('Type') === type;
}
