import { areBytesEqual } from '../../bytes';
import { createDataView, joinByteArrays } from '../binary';
import { ImageError } from '../errors';
import {
  FRAME_HEIGHT_OFFSET,
  JPEG_MARKERS,
  MARKER_PREFIX,
  readJpegHeader,
  readJpegSegments,
  type JpegHeader,
} from '../jpeg-header';
import { COMPRESSIONS, PHOTOMETRICS, type TiffPage } from './read-page';

const BLOCK_SIZE = 8;
const RESTART_MARKER_COUNT = 8;
const MAX_RESTART_INTERVAL = 0xffff;
const COMPONENT_COUNT_OFFSET = 9;
const FIRST_SAMPLING_OFFSET = 11;
/** An APP14 segment whose last byte says that the components are RGB, not YCbCr. */
const ADOBE_RGB_SEGMENT = Uint8Array.of(
  ...[MARKER_PREFIX, JPEG_MARKERS.adobe, 0, 14],
  ...[0x41, 0x64, 0x6f, 0x62, 0x65, 0, 100, 0, 0, 0, 0, 0],
);
const EXTRACTABLE_PHOTOMETRICS: number[] = [
  PHOTOMETRICS.blackIsZero,
  PHOTOMETRICS.rgb,
  PHOTOMETRICS.yCbCr,
];

/**
 * A JPEG-compressed page as one JPEG file, which the platform decodes far faster than JavaScript
 * can. Null when the page has another compression, or its segments cannot be joined.
 */
export function extractJpeg(bytes: Uint8Array, page: TiffPage): Uint8Array | null {
  if (page.compression === COMPRESSIONS.oldJpeg) return extractInterchangeStream(bytes, page);
  const isExtractable =
    page.compression === COMPRESSIONS.jpeg &&
    EXTRACTABLE_PHOTOMETRICS.includes(page.photometric) &&
    page.samplesPerPixel <= 3 &&
    page.segments.every(({ width }) => width === page.width);
  return isExtractable ? joinStrips(page) : null;
}

/** TIFF 6.0 §22. Scanners store a whole JPEG file, and point the strips into it. */
function extractInterchangeStream(bytes: Uint8Array, page: TiffPage): Uint8Array {
  const { directory } = page;
  const start = directory.getNumber('jpegInterchangeFormat') || directory.getNumber('stripOffsets');
  const lastStrip = page.segments.at(-1)!.bytes;
  const stream = bytes.subarray(start, lastStrip.byteOffset - bytes.byteOffset + lastStrip.length);
  if (stream[0] !== MARKER_PREFIX || stream[1] !== JPEG_MARKERS.startOfImage) {
    throw new ImageError('unsupported', 'Old-style JPEG page has no interchange stream');
  }
  const header = readJpegHeader(stream);
  if (header.width !== page.width || header.height < page.height) {
    throw new ImageError('unsupported', 'Old-style JPEG stream does not cover its page');
  }
  return joinByteArrays([...encodeHeader(header, page.height, []), header.body]);
}

/** Each strip restarts its coding, just as a restart interval of one scan does (T.81 §B.2.1). */
function joinStrips(page: TiffPage): Uint8Array | null {
  const headers = page.segments.map((segment) => readJpegHeader(segment.bytes));
  const firstHeader = headers[0]!;
  const coversStrips = headers.every(
    ({ width, height }, index) => width === page.width && height >= page.segments[index]!.height,
  );
  if (!coversStrips) throw new ImageError('damaged', 'A JPEG frame does not cover its strip');

  const tables = Uint8Array.from(page.directory.getNumbers('jpegTables'));
  const addedSegments =
    tables.length > 0 ? readJpegSegments(tables).segments.map((segment) => segment.bytes) : [];
  if (page.photometric === PHOTOMETRICS.rgb) addedSegments.push(ADOBE_RGB_SEGMENT);

  if (headers.length > 1) {
    const interval = findRestartInterval(firstHeader, page.segments[0]!.height);
    if (!interval || !headers.every((header) => haveSameCoding(header, firstHeader))) return null;
    addedSegments.push(
      Uint8Array.of(MARKER_PREFIX, JPEG_MARKERS.restartInterval, 0, 4, interval >>> 8, interval),
    );
  }

  const scanParts = headers.flatMap(({ body }, index) => {
    const restartMarker = JPEG_MARKERS.firstRestart + (index % RESTART_MARKER_COUNT);
    const marker = index === headers.length - 1 ? JPEG_MARKERS.endOfImage : restartMarker;
    return [removeEndMarker(body), Uint8Array.of(MARKER_PREFIX, marker)];
  });
  return joinByteArrays([...encodeHeader(firstHeader, page.height, addedSegments), ...scanParts]);
}

/** The number of minimum coded units in a strip. Null when strips cannot be restart intervals. */
function findRestartInterval(header: JpegHeader, stripHeight: number): number | null {
  const { frame, segments, width } = header;
  const isGrey = frame.bytes[COMPONENT_COUNT_OFFSET] === 1;
  const samplingFactors = isGrey ? 0x11 : frame.bytes[FIRST_SAMPLING_OFFSET]!;
  const unitRowCount = stripHeight / (BLOCK_SIZE * (samplingFactors & 0xf));
  const interval = unitRowCount * Math.ceil(width / (BLOCK_SIZE * (samplingFactors >>> 4)));
  const isJoinable =
    frame.marker === JPEG_MARKERS.baselineFrame &&
    !segments.some(({ marker }) => marker === JPEG_MARKERS.restartInterval) &&
    header.height === stripHeight &&
    Number.isInteger(unitRowCount) &&
    interval <= MAX_RESTART_INTERVAL;
  return isJoinable ? interval : null;
}

function haveSameCoding(left: JpegHeader, right: JpegHeader): boolean {
  const [leftBytes, rightBytes] = [left, right].map((header) =>
    joinByteArrays(encodeHeader(header, 0, [])),
  );
  return areBytesEqual(leftBytes!, rightBytes!);
}

/** Exif data is left out: the page's own Orientation field applies. */
function encodeHeader(
  { segments, frame }: JpegHeader,
  height: number,
  addedSegments: Uint8Array[],
): Uint8Array[] {
  const resizedFrame = Uint8Array.from(frame.bytes);
  createDataView(resizedFrame).setUint16(FRAME_HEIGHT_OFFSET, height);
  return [
    Uint8Array.of(MARKER_PREFIX, JPEG_MARKERS.startOfImage),
    ...addedSegments,
    ...segments
      .filter(({ marker }) => marker !== JPEG_MARKERS.exif)
      .map((segment) => (segment === frame ? resizedFrame : segment.bytes)),
  ];
}

/** A strip without its end marker is truncated. Padding may follow the marker. */
function removeEndMarker(body: Uint8Array): Uint8Array {
  const index = body.lastIndexOf(JPEG_MARKERS.endOfImage) - 1;
  if (body[index] !== MARKER_PREFIX) {
    throw new ImageError('damaged', 'JPEG strip has no EOI marker');
  }
  return body.subarray(0, index);
}
