import { readOrNull } from '../../read-or-null';
import {
  type IndirectObject,
  type PdfDictionary,
  PdfStream,
  toDictionary,
} from '../syntax/objects';
import { Parser } from '../syntax/parser';
import { measureStreamData } from '../syntax/streams';
import type { CrossReferenceEntry } from './cross-reference';
import type { PdfFile } from './pdf-file';
import { Revision } from './revision';

const STEPS_PER_SCANNED_TOKEN = 12;
const STEPS_PER_FAILED_PARSE = 1000;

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
        isAmbiguous: false,
        listObjectNumbers: () => [...entries.keys()],
        getEntry: (objectNumber) => entries.get(objectNumber),
      },
    ]);
  const addDirectEntry = ({ reference, start }: IndirectObject): unknown =>
    entries.set(reference.number, { type: 'direct', offset: start });

  // Reading an object stream needs the direct objects that give its length and encryption.
  objects.forEach(addDirectEntry);
  const directRevision = createRevision();
  const containers = objects.filter((object) => hasStreamType(object, 'ObjStm'));
  const objectStreams = new Map(
    containers.map((object) => [object, readOrNull(() => directRevision.readObjectStream(object))]),
  );
  objects.forEach((object) => {
    addDirectEntry(object);
    objectStreams.get(object)?.objectNumbers.forEach((objectNumber, index) => {
      entries.set(objectNumber, {
        type: 'compressed',
        streamNumber: object.reference.number,
        index,
      });
    });
  });
  const revision = createRevision();
  revision.rebuildStatus = [...objectStreams.values()].includes(null) ? 'incomplete' : 'complete';
  return revision;
}

/** Finds the objects and trailers between `start` and `end`, skipping stream data. */
export function scanObjects(file: PdfFile, start: number, end: number): ScanResult {
  const bytes = file.bytes.subarray(0, end);
  const parser = new Parser(bytes, start, file.budget);
  const result: ScanResult = { objects: [], trailers: [] };
  const tryParsing = <Value>(parse: () => Value): Value | null => {
    const value = readOrNull(parse);
    if (value === null) file.budget.countSteps(STEPS_PER_FAILED_PARSE);
    return value;
  };

  while (parser.peekByte() >= 0) {
    file.budget.countSteps(STEPS_PER_SCANNED_TOKEN);
    if (parser.readKeyword('endobj') || parser.readKeyword('endstream')) continue;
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
    const { reference, value } = object;
    if (hasStreamType(object, 'XRef')) {
      const trailer = toDictionary(parser.readObjectBody(reference, { isEncrypted: false }));
      if (trailer) result.trailers.push(trailer);
    }
    parser.offset = object.end;
    if (value instanceof PdfStream) {
      parser.offset += measureStreamData(bytes, value, value.dictionary.get('Length'), file.budget);
    }
  }
  return result;
}

export function hasStreamType({ value }: IndirectObject, type: string): boolean {
  return value instanceof PdfStream && value.dictionary.get('Type') === type;
}
