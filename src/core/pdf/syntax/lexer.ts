import { type Budget, createPdfError } from '../budget';
import { CHARACTER_CLASSES, hasTextAt, REGULAR, WHITESPACE } from './bytes';

export const END_OF_DATA = -1;
export const MAX_RUN_LENGTH = 2 ** 21;

const LINE_FEED = 0x0a;
const CARRIAGE_RETURN = 0x0d;
const SPACE = 0x20;
const PERCENT = 0x25;
const ZERO = 0x30;
const NINE = 0x39;
const IS_REGULAR = CHARACTER_CLASSES.map((characterClass) => Number(characterClass === REGULAR));
const MAX_TOKEN_LENGTH = 4096;
/** A shorter run of bytes is included in the fixed cost of a value. */
const UNCOUNTED_RUN_LENGTH = 32;
const RUN_BYTES_PER_STEP = 2;

/** Reads the tokens of ISO 32000-2 §7.2 from `offset`. */
export class Lexer {
  constructor(
    protected readonly bytes: Uint8Array,
    public offset: number,
    protected readonly budget: Budget,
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

  /** Accounts for a loop over the bytes from `offset` to `end`. */
  protected countRun(end: number): void {
    this.budget.countSteps((end - this.offset) / RUN_BYTES_PER_STEP);
    if (end - this.offset > MAX_RUN_LENGTH) {
      throw createPdfError(
        `PDF whitespace or string at ${this.offset} exceeds ${MAX_RUN_LENGTH} bytes`,
      );
    }
  }

  protected readToken(): string {
    const { bytes, offset: start } = this;
    const limit = start + MAX_TOKEN_LENGTH;
    let end = start;
    while (end <= limit && IS_REGULAR[bytes[end] ?? 0]) end++;
    if (end > limit) throw createPdfError(`PDF token at ${start} is too long`);
    if (end - start > UNCOUNTED_RUN_LENGTH) this.budget.countSteps(end - start);
    this.offset = end;
    return Reflect.apply(String.fromCharCode, null, bytes.subarray(start, end));
  }

  protected isAtTokenEnd(): boolean {
    return !IS_REGULAR[this.bytes[this.offset] ?? 0];
  }

  protected skipLineEnd(): void {
    while (this.bytes[this.offset] === SPACE) this.offset++;
    if (this.bytes[this.offset] === CARRIAGE_RETURN) this.offset++;
    if (this.bytes[this.offset] === LINE_FEED) this.offset++;
  }
}
