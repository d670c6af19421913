import { MAX_STRUCTURE_DEPTH } from '../../limits';
import { runSteps, type Steps } from '../../steps';
import { createPdfError } from '../budget';
import {
  type IndirectObject,
  type PdfDictionary,
  PdfReference,
  PdfStream,
  PdfString,
  type PdfValue,
  toArray,
  toDictionary,
} from '../syntax/objects';
import { decodeStreamData, findStatedEnd, measureStreamData } from '../syntax/streams';
import { decodeString, decodeText } from '../syntax/strings';
import type { CrossReferenceEntry, CrossReferenceSection } from './cross-reference';
import { createDecryptor, type Decryptor } from './decryption';
import { ObjectStream } from './object-stream';
import type { PdfFile } from './pdf-file';

/** The document that a viewer finds in the first `length` bytes of a file. */
export class Revision {
  readonly bytes: Uint8Array;
  readonly trailer: PdfDictionary;
  /** An entry led to no object. Some viewers then omit the object, and others rebuild the table. */
  hasBrokenEntry = false;
  /** The highest offset of an object that was read and has a syntax error. */
  lastAmbiguousOffset = -1;
  /** Set when the table was rebuilt. `incomplete`: an object stream could not be read. */
  rebuildStatus: 'complete' | 'incomplete' | null = null;
  private readonly objects = new Map<number, IndirectObject | null>();
  private readDepth = 0;

  constructor(
    readonly file: PdfFile,
    readonly length: number,
    /** Newest first. */
    readonly sections: CrossReferenceSection[],
  ) {
    this.bytes = file.bytes.subarray(0, length);
    this.trailer = sections.find(({ trailer }) => trailer.has('Root'))?.trailer ?? new Map();
  }

  getCatalog(): PdfDictionary | null {
    return this.getDictionary(this.trailer, 'Root');
  }

  /** Returns the resolved value of `key`, or null when it or `dictionary` is absent. */
  getValue(dictionary: PdfDictionary | null, key: string): PdfValue {
    return this.resolve(dictionary?.get(key) ?? null);
  }

  getDictionary(dictionary: PdfDictionary | null, key: string): PdfDictionary | null {
    return toDictionary(this.getValue(dictionary, key));
  }

  /** Returns the resolved elements of the array at `key`. */
  getElements(dictionary: PdfDictionary | null, key: string): PdfValue[] {
    const elements = toArray(this.getValue(dictionary, key));
    this.file.budget.countSteps(elements.length);
    return elements.map((element) => this.resolve(element));
  }

  /** Returns the resolved value of `key` in `dictionary` or in its nearest `/Parent`. */
  getInheritedValue(dictionary: PdfDictionary, key: string): PdfValue {
    for (const ancestor of this.listAncestors(dictionary)) {
      const value = this.getValue(ancestor, key);
      if (value !== null) return value;
    }
    return null;
  }

  /** Returns `dictionary`, then each `/Parent` in turn. */
  listAncestors(dictionary: PdfDictionary): PdfDictionary[] {
    const ancestors: PdfDictionary[] = [];
    let ancestor: PdfDictionary | null = dictionary;
    while (ancestor && ancestors.length < MAX_STRUCTURE_DEPTH && !ancestors.includes(ancestor)) {
      ancestors.push(ancestor);
      ancestor = this.getDictionary(ancestor, 'Parent');
    }
    this.file.budget.countSteps(ancestors.length);
    return ancestors;
  }

  resolve(value: PdfValue): PdfValue {
    let resolved = value;
    for (let depth = 0; resolved instanceof PdfReference; depth++) {
      if (depth > MAX_STRUCTURE_DEPTH) return null;
      resolved = this.getObject(resolved.number)?.value ?? null;
    }
    return resolved;
  }

  /** Some viewers follow such a reference, and others read it as null. */
  hasWrongGeneration(value: PdfValue): boolean {
    if (!(value instanceof PdfReference)) return false;
    const object = this.getObject(value.number);
    return object !== null && object.reference.generation !== value.generation;
  }

  /** Whether only some viewers accept `value` as a page, a field or an annotation. */
  isAmbiguousLink(value: PdfValue): boolean {
    return this.hasWrongGeneration(value) || this.resolve(value) instanceof PdfStream;
  }

  getObject(objectNumber: number): IndirectObject | null {
    let object = this.objects.get(objectNumber);
    if (object === undefined) {
      object = this.readObject(objectNumber);
      this.objects.set(objectNumber, object);
    }
    return object;
  }

  getEntry(objectNumber: number): CrossReferenceEntry | undefined {
    this.file.budget.countSteps(1 + this.sections.length / 4);
    for (const section of this.sections) {
      const entry = section.getEntry(objectNumber);
      if (entry) return entry;
    }
    return undefined;
  }

  /** Returns the data as stored: neither decrypted nor decompressed. */
  getStoredData(stream: PdfStream): Uint8Array {
    return this.bytes.subarray(stream.dataStart, stream.dataStart + this.getStoredSize(stream));
  }

  getStoredSize(stream: PdfStream): number {
    const length = this.getValue(stream.dictionary, 'Length');
    return measureStreamData(this.bytes, stream, length, this.file.budget);
  }

  /** Returns the offset after `endstream`, or null when `/Length` is wrong. */
  getStatedEnd(stream: PdfStream): number | null {
    return findStatedEnd(this.bytes, stream.dataStart, this.getValue(stream.dictionary, 'Length'));
  }

  decryptStream(stream: PdfStream): Uint8Array {
    const data = this.getStoredData(stream);
    return this.getDecryptor()?.decryptStream(data, stream.owner) ?? data;
  }

  /** Decryption also runs, and throws, within the steps. */
  *decodeStream(stream: PdfStream): Steps<Uint8Array> {
    return yield* decodeStreamData(this.decryptStream(stream), stream.dictionary, this.file.budget);
  }

  decryptString(string: PdfString): Uint8Array {
    this.file.budget.countScannedBytes(string.end - string.start);
    const bytes = decodeString(string);
    return (string.owner && this.getDecryptor()?.decryptString(bytes, string.owner)) ?? bytes;
  }

  readText(value: PdfValue): string | null {
    return value instanceof PdfString ? decodeText(this.decryptString(value)) : null;
  }

  /** The file is encrypted, and the empty password does not open it. */
  requiresPassword(): boolean {
    return this.getDecryptor()?.requiresPassword ?? false;
  }

  readObjectStream(container: IndirectObject | null): ObjectStream | null {
    const stream = container?.value;
    if (!container || !(stream instanceof PdfStream)) return null;
    const { objectStreams, budget } = this.file;
    const key = `${stream.dataStart}+${this.getStoredSize(stream)}`;
    const objectStream =
      objectStreams.get(key) ??
      new ObjectStream(container, stream.dictionary, runSteps(this.decodeStream(stream)), budget);
    objectStreams.set(key, objectStream);
    return objectStream;
  }

  private getDecryptor(): Decryptor | null {
    const encryption = this.getDictionary(this.trailer, 'Encrypt');
    if (!encryption) return null;
    const decryptor = this.file.decryptors.get(encryption) ?? createDecryptor(this, encryption);
    this.file.decryptors.set(encryption, decryptor);
    return decryptor;
  }

  private readObject(objectNumber: number): IndirectObject | null {
    const entry = this.getEntry(objectNumber);
    if (!entry || entry.type === 'free') return null;
    const object =
      entry.type === 'direct'
        ? this.file.readObject(entry.offset)
        : this.readCompressedObject(objectNumber, entry.streamNumber, entry.index);
    if (object?.reference.number !== objectNumber || object.end > this.length) {
      this.hasBrokenEntry = true;
      return null;
    }
    if (object.isAmbiguous || object.value instanceof PdfReference) {
      this.lastAmbiguousOffset = Math.max(this.lastAmbiguousOffset, object.start);
    }
    return object;
  }

  private readCompressedObject(
    objectNumber: number,
    streamNumber: number,
    index: number,
  ): IndirectObject | null {
    if (this.readDepth > MAX_STRUCTURE_DEPTH) {
      throw createPdfError(`PDF object stream ${streamNumber} depends on itself`);
    }
    this.readDepth++;
    try {
      const objectStream = this.readObjectStream(this.getObject(streamNumber));
      return objectStream?.readObject(objectNumber, index) ?? null;
    } finally {
      this.readDepth--;
    }
  }
}
