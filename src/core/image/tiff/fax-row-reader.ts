import {
  BLACK_RUN_TABLE,
  LENGTH_BIT_COUNT,
  LOOKUP_BIT_COUNT,
  MAKEUP_UNIT,
  MODE_TABLE,
  MODES,
  WHITE_RUN_TABLE,
} from './fax-codes';

const INVALID = -1;
const LOOKUP_MASK = 2 ** LOOKUP_BIT_COUNT - 1;
const LENGTH_MASK = 2 ** LENGTH_BIT_COUNT - 1;
const END_OF_LINE_ZERO_COUNT = 11;
/** Six end-of-line codes, each with its fill and tag bits, and padding. */
const MAX_END_OF_PAGE_SIZE = 24;
/** The row's width follows its changes this often, so that b1 and b2 exist for either colour. */
const TERMINATOR_COUNT = 3;

/**
 * Reads CCITT-coded rows. A row is held as the columns at which its colour changes, starting
 * from white, so the work depends on the number of runs and not on the number of pixels.
 */
export class FaxRowReader {
  private bitOffset = 0;
  private changes: Int32Array;
  private changeCount = 0;
  private referenceChanges: Int32Array;

  constructor(
    private readonly bytes: Uint8Array,
    private readonly width: number,
  ) {
    this.changes = new Int32Array(width + 1 + TERMINATOR_COUNT);
    this.referenceChanges = new Int32Array(this.changes.length).fill(width);
  }

  get isExhausted(): boolean {
    return this.bitOffset >= this.bytes.length * 8;
  }

  get isAtEndOfLine(): boolean {
    return this.peekBits() >>> (LOOKUP_BIT_COUNT - END_OF_LINE_ZERO_COUNT) === 0;
  }

  /** Only the closing end-of-line codes are left, as opposed to zeros in place of rows. */
  get isAtEndOfPage(): boolean {
    const rest = this.bytes.subarray(this.bitOffset >>> 3);
    return rest.length <= MAX_END_OF_PAGE_SIZE && rest.subarray(1).some((byte) => byte !== 0);
  }

  readBit(): number {
    const bit = this.peekBits() >>> (LOOKUP_BIT_COUNT - 1);
    this.bitOffset++;
    return bit;
  }

  alignToByte(): void {
    this.bitOffset = (this.bitOffset + 7) & ~7;
  }

  /** Moves past the next end-of-line code. Returns false when the data has none. */
  skipEndOfLine(): boolean {
    while (!this.isAtEndOfLine) this.bitOffset++;
    while (!this.isExhausted) {
      if (this.readBit() === 1) return true;
    }
    return false;
  }

  /** ITU-T T.4 §4.1. Returns false when the row is invalid. */
  readOneDimensionalRow(): boolean {
    this.changeCount = 0;
    let column = 0;
    while (column < this.width) {
      column = this.readRun(column);
      if (column === INVALID) return false;
    }
    return true;
  }

  /** ITU-T T.4 §4.2, whose names a0, b1 and b2 it keeps. Returns false when the row is invalid. */
  readTwoDimensionalRow(): boolean {
    const { width, referenceChanges } = this;
    this.changeCount = 0;
    let a0 = -1;
    let nextIndex = 0;
    while (a0 < width) {
      while (referenceChanges[nextIndex]! <= a0) nextIndex++;
      const b1Index = nextIndex + ((nextIndex ^ this.changeCount) & 1);
      const mode = this.readCode(MODE_TABLE);

      if (mode === MODES.horizontal) {
        a0 = this.readRun(Math.max(a0, 0));
        if (a0 !== INVALID) a0 = this.readRun(a0);
        if (a0 === INVALID) return false;
      } else if (mode === MODES.pass) {
        a0 = referenceChanges[b1Index + 1]!;
      } else {
        const a1 = referenceChanges[b1Index]! + mode - MODES.vertical0;
        if (mode === INVALID || a1 < a0 || a1 < 0 || a1 > width) return false;
        this.addChange(a1);
        a0 = a1;
      }
    }
    return true;
  }

  /** Sets the black pixels of the row just read, and makes it the reference of the next. */
  writeRow(output: Uint8Array, rowOffset: number): void {
    const { changes, changeCount, width } = this;
    changes.fill(width, changeCount, changeCount + TERMINATOR_COUNT);
    for (let index = 0; changes[index]! < width; index += 2) {
      setBits(output, rowOffset, changes[index]!, changes[index + 1]!);
    }
    this.changes = this.referenceChanges;
    this.referenceChanges = changes;
  }

  /** Bits past the end read as zeros, which match no code. */
  private peekBits(): number {
    const { bytes, bitOffset } = this;
    const index = bitOffset >>> 3;
    const window = (bytes[index]! << 16) | (bytes[index + 1]! << 8) | bytes[index + 2]!;
    return (window >>> (24 - LOOKUP_BIT_COUNT - (bitOffset & 7))) & LOOKUP_MASK;
  }

  private readCode(table: Uint16Array): number {
    const entry = table[this.peekBits()]!;
    this.bitOffset += entry & LENGTH_MASK;
    return entry === 0 ? INVALID : entry >>> LENGTH_BIT_COUNT;
  }

  /** Reads the run that starts at `start`, and returns the column after it. */
  private readRun(start: number): number {
    const table = this.changeCount & 1 ? BLACK_RUN_TABLE : WHITE_RUN_TABLE;
    let end = start;
    let length;
    do {
      length = this.readCode(table);
      end += length;
      if (length === INVALID || end > this.width) return INVALID;
    } while (length >= MAKEUP_UNIT);
    this.addChange(end);
    return end;
  }

  /** A run of no pixels cancels the change before it, so the columns always increase. */
  private addChange(column: number): void {
    const { changes, changeCount } = this;
    if (changeCount > 0 && changes[changeCount - 1] === column) this.changeCount--;
    else changes[this.changeCount++] = column;
  }
}

function setBits(output: Uint8Array, rowOffset: number, start: number, end: number): void {
  const firstIndex = rowOffset + (start >>> 3);
  const lastIndex = rowOffset + ((end - 1) >>> 3);
  const firstMask = 0xff >>> (start & 7);
  const lastMask = 0xff << (7 - ((end - 1) & 7));
  if (firstIndex === lastIndex) {
    output[firstIndex]! |= firstMask & lastMask;
    return;
  }
  output[firstIndex]! |= firstMask;
  if (lastIndex - firstIndex > 1) output.fill(0xff, firstIndex + 1, lastIndex);
  output[lastIndex]! |= lastMask;
}
