import { latin1toString } from '@exodus/bytes/single-byte.js';

import { MAX_STRUCTURE_DEPTH } from '../../limits';
import { createPdfError, STEPS_PER_PARSED_VALUE } from '../budget';
import { END_OF_DATA, Lexer, MAX_RUN_LENGTH } from './lexer';
import { decodeNameEscapes } from './names';
import { type PdfDictionary, PdfReference, PdfStream, PdfString, type PdfValue } from './objects';

const LEFT_PARENTHESIS = 0x28;
const RIGHT_PARENTHESIS = 0x29;
const SOLIDUS = 0x2f;
const LESS_THAN = 0x3c;
const GREATER_THAN = 0x3e;
const LETTER_R = 0x52;
const LEFT_BRACKET = 0x5b;
const BACKSLASH = 0x5c;
const RIGHT_BRACKET = 0x5d;
const STEPS_PER_DICTIONARY = 20;
const WINDOW_SIZE = 256;
/**
 * A key with a name, an integer or a reference, without escapes or comments. The delimiter after it
 * shows that the value is complete, also at the end of the window.
 */
const SIMPLE_ENTRY_PATTERN = /[ \n\r]*\/(\w+)(?: ?\/(\w+)| (\d{1,9})( 0 R)?)(?=[ \n\r]*[/>])/y;

/** Parses objects from `offset`. Like a viewer, it continues past tokens that do not belong. */
export class Parser extends Lexer {
  isAmbiguous = false;
  /** Every reference that was parsed. */
  readonly references: PdfReference[] = [];
  private windowText = '';
  private windowStart = 0;
  private owner: PdfReference | null = null;

  /** Consumes `N G obj`. After a mismatch, `offset` is past the integers that were read. */
  readObjectHeader(): PdfReference | null {
    const number = this.readInteger();
    const generation = this.readInteger();
    if (number === null || generation === null || !this.readKeyword('obj')) return null;
    return new PdfReference(number, generation);
  }

  /** Reads what follows an object header. For a stream, `offset` stops at its data. */
  readObjectBody(reference: PdfReference, { isEncrypted } = { isEncrypted: true }): PdfValue {
    this.owner = isEncrypted ? reference : null;
    if (this.readKeyword('endobj')) return null;
    const value = this.readValue();
    if (!(value instanceof Map) || !this.readKeyword('stream')) return value;
    this.skipLineEnd();
    return new PdfStream(value, this.offset, reference);
  }

  readValue(depth = 1): PdfValue {
    if (depth > MAX_STRUCTURE_DEPTH) {
      throw createPdfError(`PDF object depth exceeds ${MAX_STRUCTURE_DEPTH} at ${this.offset}`);
    }
    this.budget.countSteps(STEPS_PER_PARSED_VALUE);
    const byte = this.peekByte();
    if (byte === SOLIDUS) return this.readName();
    if (byte === LEFT_BRACKET) return this.readArray(depth);
    if (byte === LEFT_PARENTHESIS) return this.readLiteralString();
    if (byte === END_OF_DATA) throw createPdfError(`PDF object is truncated at ${this.offset}`);
    if (byte !== LESS_THAN) return this.readUndelimitedValue();
    const isDictionary = this.bytes[this.offset + 1] === LESS_THAN;
    return isDictionary ? this.readDictionary(depth) : this.readHexadecimalString();
  }

  private readName(): string {
    this.offset++;
    return decodeNameEscapes(this.readToken());
  }

  /** Reads a number, a reference or a keyword. */
  private readUndelimitedValue(): PdfValue {
    const start = this.offset;
    const number = this.readInteger();
    const end = this.offset;
    if (number === null || !this.isAtTokenEnd()) {
      this.offset = start;
      return this.readRealOrKeyword();
    }
    const generation = this.readInteger();
    if (generation !== null && this.peekByte() === LETTER_R) {
      this.offset++;
      return this.addReference(number, generation);
    }
    this.offset = end;
    return number;
  }

  private readRealOrKeyword(): PdfValue {
    const token = this.readToken();
    if (token === 'null') return null;
    if (token === 'true' || token === 'false') return token === 'true';
    if (/^[+-]?(\d+\.?\d*|\.\d+)$/.test(token)) return Number(token);
    if (token === 'endobj') throw createPdfError(`PDF object is not closed at ${this.offset}`);
    this.isAmbiguous = true;
    if (token === '') this.offset++;
    const number = parseFloat(token);
    return Number.isNaN(number) ? null : number;
  }

  private readArray(depth: number): PdfValue[] {
    const array: PdfValue[] = [];
    this.offset++;
    while (this.peekByte() !== RIGHT_BRACKET) array.push(this.readValue(depth + 1));
    this.offset++;
    return array;
  }

  private readDictionary(depth: number): PdfDictionary {
    this.budget.countSteps(STEPS_PER_DICTIONARY);
    const dictionary: PdfDictionary = new Map();
    this.offset += 2;
    for (;;) {
      this.readSimpleEntries(dictionary);
      if (this.peekByte() === GREATER_THAN) break;
      const key = this.readValue(depth + 1);
      if (typeof key !== 'string' || this.peekByte() === GREATER_THAN) {
        this.isAmbiguous = true;
        continue;
      }
      // Some timestamping tools write /Type twice.
      if (dictionary.has(key) && key !== 'Type') this.isAmbiguous = true;
      dictionary.set(key, this.readValue(depth + 1));
    }
    if (this.bytes[++this.offset] === GREATER_THAN) this.offset++;
    else this.isAmbiguous = true;
    return dictionary;
  }

  /** Adds the simple entries that are next. One match is several times faster than a loop over bytes. */
  private readSimpleEntries(dictionary: PdfDictionary): void {
    if (
      this.offset < this.windowStart ||
      this.offset >= this.windowStart + this.windowText.length
    ) {
      this.windowStart = this.offset;
      this.windowText = latin1toString(this.bytes.subarray(this.offset, this.offset + WINDOW_SIZE));
    }
    const { windowText, windowStart } = this;
    const sizeBefore = dictionary.size;
    SIMPLE_ENTRY_PATTERN.lastIndex = this.offset - windowStart;
    for (let match; (match = SIMPLE_ENTRY_PATTERN.exec(windowText));) {
      const { 1: key = '', 2: name, 3: digits, 4: referenceSuffix } = match;
      if (dictionary.has(key)) break;
      dictionary.set(
        key,
        name ?? (referenceSuffix ? this.addReference(Number(digits), 0) : Number(digits)),
      );
      this.offset = windowStart + SIMPLE_ENTRY_PATTERN.lastIndex;
    }
    this.budget.countSteps((dictionary.size - sizeBefore) * STEPS_PER_PARSED_VALUE);
  }

  private addReference(objectNumber: number, generation: number): PdfReference {
    const reference = new PdfReference(objectNumber, generation);
    this.references.push(reference);
    return reference;
  }

  private readHexadecimalString(): PdfString {
    const closingOffset = this.bytes.indexOf(GREATER_THAN, this.offset);
    return this.finishString(closingOffset < 0 ? this.bytes.length : closingOffset, true);
  }

  private readLiteralString(): PdfString {
    const { bytes } = this;
    let { offset } = this;
    const limit = Math.min(bytes.length, offset + MAX_RUN_LENGTH + 1);
    for (let openCount = 0; offset < limit; offset++) {
      const byte = bytes[offset];
      if (byte === BACKSLASH) offset++;
      else if (byte === LEFT_PARENTHESIS) openCount++;
      else if (byte === RIGHT_PARENTHESIS && --openCount === 0) break;
    }
    this.countRun(offset);
    return this.finishString(offset, false);
  }

  private finishString(closingOffset: number, isHexadecimal: boolean): PdfString {
    const start = this.offset;
    this.budget.countScannedBytes(closingOffset - start);
    if (closingOffset >= this.bytes.length) {
      throw createPdfError(`PDF string at ${start} is not closed`);
    }
    this.offset = closingOffset + 1;
    return new PdfString(this.bytes, start, this.offset, isHexadecimal, this.owner);
  }
}
