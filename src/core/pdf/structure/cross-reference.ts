import { runSteps } from '../../steps';
import { type Budget, createPdfError, STEPS_PER_PARSED_VALUE } from '../budget';
import { CHARACTER_CLASSES, hasTextAt, WHITESPACE } from '../syntax/bytes';
import { Lexer } from '../syntax/lexer';
import { type PdfDictionary, PdfStream, toArray, toDictionary, toNumber } from '../syntax/objects';
import { Parser } from '../syntax/parser';
import { decodeStreamData, measureStreamData } from '../syntax/streams';
import { EntryIndex, type Subsection } from './entry-index';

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
  const subsections: Subsection[][] = [];
  while (!parser.readKeyword('trailer')) subsections.push(readTableSubsection(source, parser));
  const trailer = toDictionary(parser.readValue());
  if (!trailer) throw createSectionError(offset);

  const index = new EntryIndex(subsections.flat(), TABLE_ENTRY_SIZE);
  const entries = new Map<number, CrossReferenceEntry>();
  return {
    offset,
    end: parser.offset,
    trailer,
    isAmbiguous: index.hasDuplicates || parser.isAmbiguous,
    listObjectNumbers: () => index.listObjectNumbers(),
    getEntry(objectNumber) {
      const knownEntry = entries.get(objectNumber);
      const entryOffset = knownEntry ? null : index.findOffset(objectNumber);
      if (entryOffset === null) return knownEntry;
      // An entry that was located by its width must start a line.
      if (CHARACTER_CLASSES[bytes[entryOffset - 1] ?? 0] !== WHITESPACE) {
        throw createSectionError(entryOffset);
      }
      const entry = readTableEntry(source, new Lexer(bytes, entryOffset, budget));
      entries.set(objectNumber, entry);
      return entry;
    },
  };
}

/** Entries that do not have the standard size become a subsection each. */
function readTableSubsection(source: SectionSource, lexer: Lexer): Subsection[] {
  const firstNumber = lexer.readInteger();
  const count = lexer.readInteger();
  if (firstNumber === null || count === null) throw createSectionError(lexer.offset);
  source.budget.countSteps((count + 1) * STEPS_PER_PARSED_VALUE);
  lexer.peekByte();
  const { offset } = lexer;
  const lastEntryOffset = offset + (count - 1) * TABLE_ENTRY_SIZE;
  const hasType = (type: string): boolean =>
    hasTextAt(source.bytes, ` ${type}`, lastEntryOffset + TABLE_ENTRY_TYPE_OFFSET - 1);
  if (count > 0 && (hasType('n') || hasType('f'))) {
    lexer.offset = lastEntryOffset;
    readTableEntry(source, lexer);
    return [{ firstNumber, count, offset }];
  }
  return Array.from({ length: count }, (_, index) => {
    lexer.peekByte();
    const subsection = { firstNumber: firstNumber + index, count: 1, offset: lexer.offset };
    readTableEntry(source, lexer);
    return subsection;
  });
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
  const rowSize = typeWidth + secondWidth + thirdWidth;
  if (widths.length !== 3 || rowSize === 0 || Math.max(...widths) > MAX_FIELD_WIDTH) {
    throw createSectionError(offset);
  }
  const end = stream.dataStart + measureStreamData(bytes, stream, trailer.get('Length'), budget);
  const data = runSteps(decodeStreamData(bytes.subarray(stream.dataStart, end), trailer, budget));

  const ranges = trailer.has('Index') ? readIntegers('Index') : [0, toNumber(trailer.get('Size'))];
  const subsections: Subsection[] = [];
  let dataOffset = 0;
  for (let range = 0; range < ranges.length; range += 2) {
    const statedCount = Math.max(0, ranges[range + 1] ?? 0);
    budget.countSteps(statedCount * STEPS_PER_PARSED_VALUE);
    const count = Math.min(
      Math.ceil(statedCount),
      Math.floor((data.length - dataOffset) / rowSize),
    );
    subsections.push({ firstNumber: ranges[range] ?? 0, count, offset: dataOffset });
    dataOffset += count * rowSize;
  }
  const entryIndex = new EntryIndex(subsections, rowSize);

  return {
    offset,
    end,
    trailer,
    isAmbiguous: entryIndex.hasDuplicates || parser.isAmbiguous,
    listObjectNumbers: () => entryIndex.listObjectNumbers(),
    getEntry(objectNumber) {
      const rowOffset = entryIndex.findOffset(objectNumber);
      if (rowOffset === null) return undefined;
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
