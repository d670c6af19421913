import { MAX_FILE_SIZE, MAX_IMAGE_PIXEL_COUNT } from '../../limits';
import { ImageError } from '../errors';
import { assertImageSize, type ImageSize } from '../image-size';
import { readDirectory, type TiffDirectory, type TiffTagName } from './directory';

export const COMPRESSIONS = {
  none: 1,
  modifiedHuffman: 2,
  group3: 3,
  group4: 4,
  lzw: 5,
  oldJpeg: 6,
  jpeg: 7,
  deflate: 8,
  packBits: 32773,
  oldDeflate: 32946,
} as const;

export const PHOTOMETRICS = {
  whiteIsZero: 0,
  blackIsZero: 1,
  rgb: 2,
  palette: 3,
  cmyk: 5,
  yCbCr: 6,
} as const;

const MAX_DIMENSION = 65_535;
const SEPARATE_PLANES = 2;
const UNSIGNED_SAMPLES = 1;
const HORIZONTAL_PREDICTOR = 2;
/** Edge tiles extend past the image. */
const MAX_TILED_PIXEL_COUNT = 2 * MAX_IMAGE_PIXEL_COUNT;

/** A strip or a tile: a rectangle that is compressed by itself. */
export interface TiffSegment extends ImageSize {
  left: number;
  top: number;
  bytes: Uint8Array;
}

export interface TiffPage extends ImageSize {
  directory: TiffDirectory;
  compression: number;
  photometric: number;
  bitsPerSample: number;
  samplesPerPixel: number;
  /** Each sample is stored as its difference from the one to its left. */
  hasPredictor: boolean;
  segments: TiffSegment[];
}

/** Reads and checks the page whose directory starts at `offset`, without decoding it. */
export function readPage(bytes: Uint8Array, offset: number): TiffPage {
  const directory = readDirectory(bytes, offset);
  const size = {
    width: readInteger(directory, 'imageWidth', 0),
    height: readInteger(directory, 'imageLength', 0),
  };
  assertImageSize(size);

  const compression = readInteger(directory, 'compression', COMPRESSIONS.none);
  const samplesPerPixel = readInteger(directory, 'samplesPerPixel', 1);
  const isPlanar =
    samplesPerPixel > 1 && directory.getNumber('planarConfiguration') === SEPARATE_PLANES;
  const isUnsigned = readInteger(directory, 'sampleFormat', UNSIGNED_SAMPLES) === UNSIGNED_SAMPLES;
  if (isPlanar || !isUnsigned || Math.max(size.width, size.height) > MAX_DIMENSION) {
    throw new ImageError(
      'unsupported',
      'TIFF page has separate planes, signed samples or a side over 65535',
    );
  }

  const predictingCompressions: number[] = [
    COMPRESSIONS.lzw,
    COMPRESSIONS.deflate,
    COMPRESSIONS.oldDeflate,
  ];
  return {
    ...size,
    directory,
    compression,
    samplesPerPixel,
    photometric: readInteger(directory, 'photometric', PHOTOMETRICS.whiteIsZero),
    bitsPerSample: readInteger(directory, 'bitsPerSample', 1),
    hasPredictor:
      predictingCompressions.includes(compression) &&
      directory.getNumber('predictor') === HORIZONTAL_PREDICTOR,
    segments: readSegments(bytes, directory, size),
  };
}

function readInteger(directory: TiffDirectory, name: TiffTagName, defaultValue: number): number {
  const value = directory.getNumber(name) ?? defaultValue;
  if (!Number.isInteger(value)) {
    throw new ImageError('damaged', `TIFF field ${name} is ${value}; expected an integer`);
  }
  return value;
}

function readSegments(bytes: Uint8Array, directory: TiffDirectory, size: ImageSize): TiffSegment[] {
  const isTiled = directory.getNumber('tileWidth') !== undefined;
  const width = readInteger(directory, 'tileWidth', size.width);
  const height = isTiled
    ? readInteger(directory, 'tileLength', 0)
    : Math.min(readInteger(directory, 'rowsPerStrip', 0) || size.height, size.height);
  const offsets = directory.getNumbers(isTiled ? 'tileOffsets' : 'stripOffsets');
  const byteCounts = directory.getNumbers(isTiled ? 'tileByteCounts' : 'stripByteCounts');

  const columnCount = Math.ceil(size.width / width);
  const segmentCount = columnCount * Math.ceil(size.height / height);
  if (offsets.length < segmentCount || segmentCount * width * height > MAX_TILED_PIXEL_COUNT) {
    throw new ImageError(
      'damaged',
      `TIFF page needs ${segmentCount} segments of ${width} x ${height} and lists ${offsets.length}`,
    );
  }

  const segments = offsets.slice(0, segmentCount).map((offset, index) => {
    const top = Math.floor(index / columnCount) * height;
    // Some scanners write no byte count, or 0, for their only strip.
    const end = offset + (byteCounts[index] || bytes.length);
    return {
      left: (index % columnCount) * width,
      top,
      width,
      height: isTiled ? height : Math.min(height, size.height - top),
      bytes: bytes.subarray(offset, end),
    };
  });

  // Segments may overlap, which would multiply the input that the decoders read.
  const inputSize = segments.reduce((sum, segment) => sum + segment.bytes.length, 0);
  if (inputSize > MAX_FILE_SIZE) {
    throw new ImageError('damaged', `TIFF segments total ${inputSize} bytes`);
  }
  return segments;
}
