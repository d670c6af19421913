// utif2's own reader follows cyclic offsets forever and allocates whatever a count declares.
import { createDataView } from '../binary';
import { ImageError } from '../errors';

/** TIFF 6.0, appendix A, and TIFF Technical Note 2. */
export const TIFF_TAGS = {
  newSubfileType: 254,
  imageWidth: 256,
  imageLength: 257,
  bitsPerSample: 258,
  compression: 259,
  photometric: 262,
  fillOrder: 266,
  stripOffsets: 273,
  orientation: 274,
  samplesPerPixel: 277,
  rowsPerStrip: 278,
  stripByteCounts: 279,
  xResolution: 282,
  yResolution: 283,
  planarConfiguration: 284,
  t4Options: 292,
  predictor: 317,
  colorMap: 320,
  tileWidth: 322,
  tileLength: 323,
  tileOffsets: 324,
  tileByteCounts: 325,
  sampleFormat: 339,
  jpegTables: 347,
  jpegInterchangeFormat: 513,
} as const;
export type TiffTagName = keyof typeof TIFF_TAGS;

const LITTLE_ENDIAN_MAGIC = 0x49492a00;
const BIG_ENDIAN_MAGIC = 0x4d4d002a;
const HEADER_SIZE = 8;
const ENTRY_SIZE = 12;
const INLINE_VALUE_SIZE = 4;
const MAX_DIRECTORY_COUNT = 10_000;
const MAX_VALUE_COUNT = 2 ** 17;
/** By field type: BYTE, SHORT, LONG, RATIONAL and UNDEFINED. */
const VALUE_SIZES: Record<number, number> = { 1: 1, 3: 2, 4: 4, 5: 8, 7: 1 };

export interface TiffDirectory {
  isLittleEndian: boolean;
  /** Empty when the field is absent or lies outside the file. */
  getNumbers(name: TiffTagName): number[];
  getNumber(name: TiffTagName): number | undefined;
}

function readByteOrder(bytes: Uint8Array): { view: DataView; isLittleEndian: boolean } {
  const view = createDataView(bytes);
  const magic = bytes.length >= HEADER_SIZE ? view.getUint32(0) : 0;
  if (magic !== LITTLE_ENDIAN_MAGIC && magic !== BIG_ENDIAN_MAGIC) {
    throw new ImageError('damaged', 'Data has no TIFF header');
  }
  return { view, isLittleEndian: magic === LITTLE_ENDIAN_MAGIC };
}

/** Null when the entries do not lie inside the file. */
function findEntriesEnd(view: DataView, offset: number, isLittleEndian: boolean): number | null {
  if (offset < HEADER_SIZE || offset + 2 > view.byteLength) return null;
  const end = offset + 2 + view.getUint16(offset, isLittleEndian) * ENTRY_SIZE;
  return end <= view.byteLength ? end : null;
}

/**
 * The offset of each page's directory. An unreadable directory is listed last, so that a
 * truncated file shows a damaged page rather than fewer pages.
 */
export function listDirectoryOffsets(bytes: Uint8Array): number[] {
  const { view, isLittleEndian } = readByteOrder(bytes);
  const offsets = new Set<number>();
  let offset = view.getUint32(4, isLittleEndian);
  do {
    if (offsets.size === MAX_DIRECTORY_COUNT) {
      throw new ImageError('unsupported', `TIFF has over ${MAX_DIRECTORY_COUNT} directories`);
    }
    offsets.add(offset);
    const end = findEntriesEnd(view, offset, isLittleEndian);
    offset = end !== null && end + 4 <= bytes.length ? view.getUint32(end, isLittleEndian) : 0;
  } while (offset !== 0 && !offsets.has(offset));

  const pageOffsets = [...offsets].filter((start) => !isThumbnail(view, start, isLittleEndian));
  return pageOffsets.length > 0 ? pageOffsets : [...offsets];
}

/** Entries are sorted by tag, so NewSubfileType comes first when it is present. */
function isThumbnail(view: DataView, offset: number, isLittleEndian: boolean): boolean {
  const entryOffset = offset + 2;
  if (entryOffset + ENTRY_SIZE > view.byteLength) return false;
  if (view.getUint16(entryOffset, isLittleEndian) !== TIFF_TAGS.newSubfileType) return false;
  const [flags = 0] = readValues(view, entryOffset, isLittleEndian, 1);
  return (flags & 1) === 1;
}

export function readDirectory(bytes: Uint8Array, offset: number): TiffDirectory {
  const { view, isLittleEndian } = readByteOrder(bytes);
  const end = findEntriesEnd(view, offset, isLittleEndian);
  if (end === null) {
    throw new ImageError('damaged', `TIFF directory at offset ${offset} is out of bounds`);
  }

  const entryOffsets = new Map<number, number>();
  for (let entryOffset = offset + 2; entryOffset < end; entryOffset += ENTRY_SIZE) {
    entryOffsets.set(view.getUint16(entryOffset, isLittleEndian), entryOffset);
  }

  function readField(name: TiffTagName, maxCount: number): number[] {
    const entryOffset = entryOffsets.get(TIFF_TAGS[name]);
    return entryOffset ? readValues(view, entryOffset, isLittleEndian, maxCount) : [];
  }

  return {
    isLittleEndian,
    getNumbers: (name) => readField(name, MAX_VALUE_COUNT),
    getNumber: (name) => readField(name, 1)[0],
  };
}

function readValues(
  view: DataView,
  entryOffset: number,
  isLittleEndian: boolean,
  maxCount: number,
): number[] {
  const valueSize = VALUE_SIZES[view.getUint16(entryOffset + 2, isLittleEndian)];
  if (!valueSize) return [];
  const count = view.getUint32(entryOffset + 4, isLittleEndian);
  const isInline = count * valueSize <= INLINE_VALUE_SIZE;
  const start = isInline ? entryOffset + 8 : view.getUint32(entryOffset + 8, isLittleEndian);
  if (start + count * valueSize > view.byteLength) return [];

  return Array.from({ length: Math.min(count, maxCount) }, (_, index) => {
    const offset = start + index * valueSize;
    if (valueSize === 1) return view.getUint8(offset);
    if (valueSize === 2) return view.getUint16(offset, isLittleEndian);
    const numerator = view.getUint32(offset, isLittleEndian);
    return valueSize === 4 ? numerator : numerator / view.getUint32(offset + 4, isLittleEndian);
  });
}
