import { MAX_STRUCTURE_DEPTH } from '../../limits';
import { type Budget, createPdfError, STEPS_PER_PARSED_VALUE } from '../budget';
import { CHARACTER_CLASSES, hasTextAt, REGULAR, WHITESPACE } from './bytes';
import { decodeNameEscapes } from './names';
import { type PdfDictionary, PdfReference, PdfStream, PdfString, type PdfValue } from './objects';

const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const SPACE = 0x20;
const PERCENT = 0x25;
const LEFT_PARENTHESIS = 0x28;
const RIGHT_PARENTHESIS = 0x29;
const SOLIDUS = 0x2f;
const ZERO = 0x30;
const NINE = 0x39;
const LESS_THAN = 0x3c;
const GREATER_THAN = 0x3e;
const LETTER_R = 0x52;
const LEFT_BRACKET = 0x5b;
const BACKSLASH = 0x5c;
const RIGHT_BRACKET = 0x5d;
const IS_REGULAR = CHARACTER_CLASSES.map((characterClass) => Number(characterClass === REGULAR));
const END_OF_DATA = -1;
const MAX_TOKEN_LENGTH = 4096;
/** A shorter run of bytes is included in the fixed cost of a value. */
const UNCOUNTED_RUN_LENGTH = 32;
const MAX_RUN_LENGTH = 2 ** 21;
const RUN_BYTES_PER_STEP = 2;
const STEPS_PER_DICTIONARY = 20;

/** Parses objects from `offset`. Like a viewer, it continues past tokens that do not belong. */
export class Parser {
  isAmbiguous = false;
  /** Every reference that was parsed. */
  readonly references: PdfReference[] = [];
  private owner: PdfReference | null = null;

  constructor(
    private readonly bytes: Uint8Array,
    public offset: number,
    private readonly budget: Budget,
  ) {}

  /** Skips whitespace and comments, and returns the next byte without consuming it. */
  peekByte(): number {
    const { bytes } = this;
    let { offset } = this;
    let byte = bytes[offset];
    if (byte === SPACE) byte = bytes[++offset];
    if (byte !== undefined && byte > PERCENT) {
      this.offset = offset;
      return byte;
    }
    let isInComment = false;
    for (; byte !== undefined && offset - this.offset <= MAX_RUN_LENGTH; byte = bytes[++offset]) {
      if (isInComment) isInComment = byte !== LINE_FEED && byte !== CARRIAGE_RETURN;
      else if (byte === PERCENT) isInComment = true;
      else if (CHARACTER_CLASSES[byte] !== WHITESPACE) break;
    }
    if (offset > this.offset + UNCOUNTED_RUN_LENGTH) this.countRun(offset);
    this.offset = offset;
    return byte ?? END_OF_DATA;
  }

  /** Consumes `keyword` if it is next. */
  readKeyword(keyword: string): boolean {
    this.peekByte();
    if (!hasTextAt(this.bytes, keyword, this.offset)) return false;
    this.offset += keyword.length;
    return true;
  }

  /** Consumes an unsigned integer if one is next. */
  readInteger(): number | null {
    const { bytes } = this;
    let byte = this.peekByte();
    if (byte < ZERO || byte > NINE) return null;
    let { offset } = this;
    let value = 0;
    for (
      const limit = offset + MAX_TOKEN_LENGTH;
      byte >= ZERO && byte <= NINE && offset < limit;
      byte = bytes[++offset] ?? END_OF_DATA
    ) {
      value = value * 10 + byte - ZERO;
    }
    if (offset > this.offset + UNCOUNTED_RUN_LENGTH) this.countRun(offset);
    this.offset = offset;
    return value;
  }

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
    while (this.bytes[this.offset] === SPACE) this.offset++;
    if (this.bytes[this.offset] === CARRIAGE_RETURN) this.offset++;
    if (this.bytes[this.offset] === LINE_FEED) this.offset++;
    return new PdfStream(value, this.offset, reference);
  }

  readValue(depth = 1): PdfValue {
    if (depth > MAX_STRUCTURE_DEPTH) {
      throw createPdfError(`PDF object depth exceeds ${MAX_STRUCTURE_DEPTH} at ${this.offset}`);
    }
    this.budget.countSteps(STEPS_PER_PARSED_VALUE);
    const byte = this.peekByte();
    if (byte === SOLIDUS) return this.readName();
    if (byte >= ZERO && byte <= NINE) return this.readNumberOrReference();
    if (byte === LEFT_BRACKET) return this.readArray(depth);
    if (byte === LEFT_PARENTHESIS) return this.readLiteralString();
    if (byte === END_OF_DATA) throw createPdfError(`PDF object is truncated at ${this.offset}`);
    if (byte !== LESS_THAN) return this.readOtherValue();
    const isDictionary = this.bytes[this.offset + 1] === LESS_THAN;
    return isDictionary ? this.readDictionary(depth) : this.readHexadecimalString();
  }

  /** Accounts for a loop over the bytes from `offset` to `end`. */
  private countRun(end: number): void {
    this.budget.countSteps((end - this.offset) / RUN_BYTES_PER_STEP);
    if (end - this.offset > MAX_RUN_LENGTH)
      throw createPdfError(
        `PDF whitespace or string at ${this.offset} exceeds ${MAX_RUN_LENGTH} bytes`,
      );
  }

  private readToken(): string {
    const { bytes } = this;
    const limit = this.offset + MAX_TOKEN_LENGTH;
    let { offset } = this;
    let token = '';
    for (let byte = bytes[offset] ?? 0; IS_REGULAR[byte];) {
      if (offset === limit) throw createPdfError(`PDF token at ${this.offset} is too long`);
      token += String.fromCharCode(byte);
      byte = bytes[++offset] ?? 0;
    }
    if (token.length > UNCOUNTED_RUN_LENGTH) this.budget.countSteps(token.length);
    this.offset = offset;
    return token;
  }

  private readName(): string {
    this.offset++;
    return decodeNameEscapes(this.readToken());
  }

  private readNumberOrReference(): PdfValue {
    const start = this.offset;
    const number = this.readInteger() ?? 0;
    const end = this.offset;
    if (IS_REGULAR[this.bytes[end] ?? 0]) {
      this.offset = start;
      return this.readOtherValue();
    }
    const generation = this.readInteger();
    if (generation !== null && this.peekByte() === LETTER_R) {
      this.offset++;
      const reference = new PdfReference(number, generation);
      this.references.push(reference);
      return reference;
    }
    this.offset = end;
    return number;
  }

  private readOtherValue(): PdfValue {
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
    while (this.peekByte() !== GREATER_THAN) {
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
