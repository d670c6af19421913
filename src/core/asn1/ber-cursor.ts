import { MAX_ELEMENT_COUNT } from '../limits';
import {
  type BerElement,
  checkDepth,
  checkElementCount,
  CONSTRUCTED_BIT,
  createBerError,
  END_OF_CONTENTS_SIZE,
  isEndOfContents,
  readElement,
  readHeader,
  Tag,
} from './ber';

const CHUNKED_OCTET_STRING = Tag.OctetString | CONSTRUCTED_BIT;

/** The offsets at which each chunk of an octet string starts and ends. */
export interface ChunkRanges {
  starts: number[];
  ends: number[];
  totalLength: number;
}

interface OpenElement {
  limit: number;
  isIndefinite: boolean;
}

/**
 * Reads nested elements front to back. `readElement` scans an element of indefinite length to find
 * its end, which would walk the chunks of a large content once for every level above them.
 */
export class BerCursor {
  private offset = 0;
  private current: OpenElement;
  private readonly ancestors: OpenElement[] = [];

  constructor(private readonly bytes: Uint8Array) {
    this.current = { limit: bytes.length, isIndefinite: false };
  }

  /** Whether the current element has no further children. */
  isAtEnd(): boolean {
    const { limit, isIndefinite } = this.current;
    return isIndefinite ? isEndOfContents(this.bytes, this.offset, limit) : this.offset === limit;
  }

  /** The tag of the next child; null at the end. */
  peekTag(): number | null {
    return this.isAtEnd() ? null : (this.bytes[this.offset] ?? null);
  }

  /** Moves to the first child of the next child, which must have `expectedTag`. */
  enter(expectedTag: number): void {
    checkDepth(this.ancestors.length + 1);
    const { tag, contentStart, contentEnd } = readHeader(
      this.bytes,
      this.offset,
      this.current.limit,
    );
    if (tag !== expectedTag) {
      throw createBerError(
        `Expected ASN.1 tag ${expectedTag} at offset ${this.offset}, found ${tag}`,
      );
    }
    this.ancestors.push(this.current);
    this.current = { limit: contentEnd ?? this.current.limit, isIndefinite: contentEnd === null };
    this.offset = contentStart;
  }

  /** Moves past the current element, whose children must all have been read. */
  leave(): void {
    const parent = this.ancestors.pop();
    if (!parent || !this.isAtEnd()) {
      throw createBerError(`Expected the end of an ASN.1 element at offset ${this.offset}`);
    }
    if (this.current.isIndefinite) this.offset += END_OF_CONTENTS_SIZE;
    this.current = parent;
  }

  read(): BerElement {
    const depth = this.ancestors.length + 1;
    const element = readElement(this.bytes, this.offset, this.current.limit, depth);
    this.offset = element.end;
    return element;
  }

  readOptional(tag: number): BerElement | undefined {
    return this.peekTag() === tag ? this.read() : undefined;
  }

  /** Locates the contents of a primitive or constructed octet string (X.690 §8.7), a last child. */
  readOctetChunks(): ChunkRanges {
    const ranges: ChunkRanges = { starts: [], ends: [], totalLength: 0 };
    const outerDepth = this.ancestors.length;
    let constructedCount = 0;
    do {
      if (this.peekTag() === Tag.OctetString) {
        this.readPrimitiveChunks(ranges);
      } else {
        checkElementCount(++constructedCount);
        this.enter(CHUNKED_OCTET_STRING);
      }
      while (this.ancestors.length > outerDepth && this.isAtEnd()) this.leave();
    } while (this.ancestors.length > outerDepth);
    return ranges;
  }

  /** Reads a run of sibling chunks. It can be 50,000 long, so the loop works on locals only. */
  private readPrimitiveChunks(ranges: ChunkRanges): void {
    const { bytes } = this;
    const { limit } = this.current;
    const { starts, ends } = ranges;
    let { offset } = this;
    let { totalLength } = ranges;
    const tag = bytes[offset];
    do {
      const { contentStart, contentEnd } = readHeader(bytes, offset, limit);
      offset = contentEnd ?? contentStart;
      totalLength += offset - contentStart;
      starts.push(contentStart);
      ends.push(offset);
    } while (offset < limit && bytes[offset] === tag && ends.length <= MAX_ELEMENT_COUNT);
    checkElementCount(ends.length);
    this.offset = offset;
    ranges.totalLength = totalLength;
  }
}
