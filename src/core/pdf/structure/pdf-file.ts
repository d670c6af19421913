import type { CryptoProvider } from '../../crypto/provider';
import { Budget } from '../budget';
import { findText } from '../syntax/bytes';
import type { IndirectObject, PdfDictionary } from '../syntax/objects';
import { Parser } from '../syntax/parser';
import { type CrossReferenceSection, readSection } from './cross-reference';
import type { Decryptor } from './decryption';
import type { ObjectStream } from './object-stream';

const MAX_HEADER_OFFSET = 1024;

/**
 * The bytes of a PDF and everything parsed from them. Revisions share these results, so an object
 * that two revisions have in common is parsed once and is the same JavaScript object in both.
 */
export class PdfFile {
  readonly budget = new Budget();
  readonly headerOffset: number;
  /** By the start and end of their data. */
  readonly objectStreams = new Map<string, ObjectStream>();
  readonly decryptors = new Map<PdfDictionary, Decryptor>();
  private readonly objects = new Map<number, IndirectObject | null>();
  private readonly sections = new Map<number, CrossReferenceSection>();

  constructor(
    readonly bytes: Uint8Array,
    readonly crypto: CryptoProvider,
  ) {
    this.headerOffset = Math.max(0, findText(bytes.subarray(0, MAX_HEADER_OFFSET), '%PDF-'));
  }

  /** Returns null when no object starts at `offset`, and throws when its body cannot be parsed. */
  readObject(offset: number): IndirectObject | null {
    let object = this.objects.get(offset);
    if (object === undefined) {
      object = this.parseObject(offset);
      this.objects.set(offset, object);
    }
    return object;
  }

  readSection(offset: number): CrossReferenceSection {
    const section = this.sections.get(offset) ?? readSection(this, offset);
    this.sections.set(offset, section);
    return section;
  }

  private parseObject(offset: number): IndirectObject | null {
    const parser = new Parser(this.bytes, offset, this.budget);
    parser.peekByte();
    const start = parser.offset;
    if (start !== offset) return this.readObject(start);
    const reference = parser.readObjectHeader();
    if (!reference) return null;
    const value = parser.readObjectBody(reference);
    const { references, isAmbiguous } = parser;
    return {
      reference,
      value,
      references,
      start,
      end: parser.offset,
      streamNumber: null,
      isAmbiguous,
    };
  }
}
