import { type Budget, createPdfError, STEPS_PER_PARSED_VALUE } from '../budget';
import { CHARACTER_CLASSES, hasTextAt, WHITESPACE } from '../syntax/bytes';
import { Lexer } from '../syntax/lexer';
import { type PdfDictionary, PdfStream, toArray, toDictionary, toNumber } from '../syntax/objects';
import { Parser } from '../syntax/parser';
import { decodeStreamData, measureStreamData } from '../syntax/streams';

export type CrossReferenceEntry =
  | { type: 'free' }
  | { type: 'direct'; offset: number }
  | { type: 'compressed'; streamNumber: number; index: number };

/** One cross-reference table or stream. An entry is decoded when it is first needed. */
export interface CrossReferenceSection {
  offset: number;
  /** The end of everything that the section was read from. */
  end: number;
  trailer: PdfDictionary;
  /** It lists an object twice or has a syntax error, so viewers can read it in different ways. */
  isAmbiguous: boolean;
  listObjectNumbers(): number[];
  getEntry(objectNumber: number): CrossReferenceEntry | undefined;
}

export interface SectionSource {
  bytes: Uint8Array;
  /** Offsets count from the `%PDF-` header, which junk can precede. */
  headerOffset: number;
  budget: Budget;
}

const FREE_ENTRY: CrossReferenceEntry = { type: 'free' };
const TABLE_ENTRY_SIZE = 20;
const TABLE_ENTRY_TYPE_OFFSET = 17;
const MAX_FIELD_WIDTH = 8;

export function readSection(source: SectionSource, offset: number): CrossReferenceSection {
  const parser = new Parser(source.bytes, offset, source.budget);
  if (!parser.readKeyword('xref')) return readStreamSection(source, offset);

  const table = readTableSection(source, offset, parser);
  const streamOffset = toNumber(table.trailer.get('XRefStm'));
  if (streamOffset === null) return table;
  // ISO 32000-2 §7.5.8.4: in a hybrid file the table takes precedence over its stream.
  const stream = readStreamSection(source, source.headerOffset + streamOffset);
  return {
    ...table,
    end: Math.max(table.end, stream.end),
    isAmbiguous: table.isAmbiguous || stream.isAmbiguous || hasConflict(table, stream),
    listObjectNumbers: () => [...table.listObjectNumbers(), ...stream.listObjectNumbers()],
    getEntry: (objectNumber) => table.getEntry(objectNumber) ?? stream.getEntry(objectNumber),
  };
}

/** iText lists the uncompressed objects of a hybrid file in both parts, with the same entries. */
function hasConflict(table: CrossReferenceSection, stream: CrossReferenceSection): boolean {
  return table.listObjectNumbers().some((objectNumber) => {
    const entry = stream.getEntry(objectNumber);
    return entry && JSON.stringify(entry) !== JSON.stringify(table.getEntry(objectNumber));
  });
}

function readTableSection(
  source: SectionSource,
  offset: number,
  parser: Parser,
): CrossReferenceSection {
  const { bytes, budget } = source;

  const entryOffsets = new Map<number, number>();
  const entries = new Map<number, CrossReferenceEntry>();
  let hasDuplicates = false;
  while (!parser.readKeyword('trailer')) {
    const firstNumber = parser.readInteger();
    const count = parser.readInteger();
    if (firstNumber === null || count === null) throw createSectionError(offset);
    budget.countSteps((count + 1) * STEPS_PER_PARSED_VALUE);
    parser.peekByte();
    const lastTypeOffset = parser.offset + (count - 1) * TABLE_ENTRY_SIZE + TABLE_ENTRY_TYPE_OFFSET;
    const hasFixedWidth =
      hasTextAt(bytes, ' n', lastTypeOffset - 1) || hasTextAt(bytes, ' f', lastTypeOffset - 1);
    const expectedSize = entryOffsets.size + count;
    for (let index = 0; index < count; index++) {
      if (!hasFixedWidth) parser.peekByte();
      entryOffsets.set(firstNumber + index, parser.offset);
      if (hasFixedWidth && index < count - 1) parser.offset += TABLE_ENTRY_SIZE;
      else readTableEntry(source, parser);
    }
    hasDuplicates ||= entryOffsets.size < expectedSize;
  }
  const trailer = toDictionary(parser.readValue());
  if (!trailer) throw createSectionError(offset);
  return {
    offset,
    end: parser.offset,
    trailer,
    isAmbiguous: hasDuplicates || parser.isAmbiguous,
    listObjectNumbers: () => [...entryOffsets.keys()],
    getEntry(objectNumber) {
      const entryOffset = entryOffsets.get(objectNumber);
      if (entryOffset === undefined || entries.has(objectNumber)) return entries.get(objectNumber);
      // An entry that was located by its width must start a line.
      if (CHARACTER_CLASSES[bytes[entryOffset - 1] ?? 0] !== WHITESPACE)
        throw createSectionError(entryOffset);
      const entry = readTableEntry(source, new Lexer(bytes, entryOffset, budget));
      entries.set(objectNumber, entry);
      return entry;
    },
  };
}

function readTableEntry({ headerOffset }: SectionSource, lexer: Lexer): CrossReferenceEntry {
  const offset = lexer.readInteger();
  const generation = lexer.readInteger();
  if (offset !== null && generation !== null) {
    if (lexer.readKeyword('n')) return createDirectEntry(offset, headerOffset);
    if (lexer.readKeyword('f')) return FREE_ENTRY;
  }
  throw createSectionError(lexer.offset);
}

function readStreamSection(source: SectionSource, offset: number): CrossReferenceSection {
  const { bytes, budget, headerOffset } = source;
  const parser = new Parser(bytes, offset, budget);
  const reference = parser.readObjectHeader();
  // ISO 32000-2 §7.5.8.2: the strings of a cross-reference stream are not encrypted.
  const stream = reference && parser.readObjectBody(reference, { isEncrypted: false });
  if (!(stream instanceof PdfStream)) throw createSectionError(offset);
  const trailer = stream.dictionary;
  const readIntegers = (key: string): number[] =>
    toArray(trailer.get(key)).map((value) => {
      if (typeof value === 'number' && Number.isInteger(value) && value >= 0) return value;
      throw createSectionError(offset);
    });

  const widths = readIntegers('W');
  const [typeWidth = 0, secondWidth = 0, thirdWidth = 0] = widths;
  if (widths.length !== 3 || Math.max(...widths) > MAX_FIELD_WIDTH) {
    throw createSectionError(offset);
  }
  const end = stream.dataStart + measureStreamData(bytes, stream, trailer.get('Length'), budget);
  const data = decodeStreamData(bytes.subarray(stream.dataStart, end), trailer, budget);

  const ranges = trailer.has('Index') ? readIntegers('Index') : [0, toNumber(trailer.get('Size'))];
  const rowSize = typeWidth + secondWidth + thirdWidth;
  const rowOffsets = new Map<number, number>();
  let dataOffset = 0;
  for (let range = 0; range < ranges.length; range += 2) {
    const firstNumber = ranges[range] ?? 0;
    const count = Math.max(0, ranges[range + 1] ?? 0);
    budget.countSteps(count * STEPS_PER_PARSED_VALUE);
    for (let index = 0; index < count && dataOffset + rowSize <= data.length; index++) {
      rowOffsets.set(firstNumber + index, dataOffset);
      dataOffset += rowSize;
    }
  }

  return {
    offset,
    end,
    trailer,
    isAmbiguous: rowOffsets.size * rowSize < dataOffset || parser.isAmbiguous,
    listObjectNumbers: () => [...rowOffsets.keys()],
    getEntry(objectNumber) {
      const rowOffset = rowOffsets.get(objectNumber);
      if (rowOffset === undefined) return undefined;
      const type = typeWidth === 0 ? 1 : readField(data, rowOffset, typeWidth);
      const second = readField(data, rowOffset + typeWidth, secondWidth);
      if (type === 1) return createDirectEntry(second, headerOffset);
      const index = readField(data, rowOffset + typeWidth + secondWidth, thirdWidth);
      return type === 2 ? { type: 'compressed', streamNumber: second, index } : FREE_ENTRY;
    },
  };
}

function readField(data: Uint8Array, start: number, width: number): number {
  let value = 0;
  for (let index = 0; index < width; index++) value = value * 256 + (data[start + index] ?? 0);
  return value;
}

/** macOS writes unused objects as in use at offset 0. */
function createDirectEntry(offset: number, headerOffset: number): CrossReferenceEntry {
  return offset === 0 ? FREE_ENTRY : { type: 'direct', offset: headerOffset + offset };
}

function createSectionError(offset: number): Error {
  return createPdfError(`Invalid PDF cross-reference data at offset ${offset}`);
}
