import { createDataView } from './binary';
import { ImageError } from './errors';
import type { ImageSize } from './image-size';

/** The second byte of each marker (ITU-T T.81, table B.1). */
export const JPEG_MARKERS = {
  baselineFrame: 0xc0,
  firstRestart: 0xd0,
  startOfImage: 0xd8,
  endOfImage: 0xd9,
  startOfScan: 0xda,
  restartInterval: 0xdd,
  exif: 0xe1,
  adobe: 0xee,
} as const;
export const MARKER_PREFIX = 0xff;
/** The marker and the length field. */
export const SEGMENT_HEAD_SIZE = 4;
export const FRAME_HEIGHT_OFFSET = 5;

/** Baseline, extended sequential and progressive frames with Huffman coding. */
const FRAME_MARKERS = [0xc0, 0xc1, 0xc2];
const FRAME_WIDTH_OFFSET = 7;
const MIN_FRAME_SIZE = 13;
const MAX_SEGMENT_COUNT = 10_000;

export interface JpegSegment {
  marker: number;
  /** Includes the marker and the length field. */
  bytes: Uint8Array;
}

export interface JpegHeader extends ImageSize {
  /** Up to and including the first scan header. */
  segments: JpegSegment[];
  frame: JpegSegment;
  /** Everything after `segments`. */
  body: Uint8Array;
}

/** Reads the marker segments up to the first scan header, or to the end of a stream of tables. */
export function readJpegSegments(bytes: Uint8Array): Pick<JpegHeader, 'segments' | 'body'> {
  if (bytes[0] !== MARKER_PREFIX || bytes[1] !== JPEG_MARKERS.startOfImage) {
    throw new ImageError('damaged', 'JPEG data has no SOI marker');
  }
  const segments: JpegSegment[] = [];
  let offset = 2;
  while (segments.at(-1)?.marker !== JPEG_MARKERS.startOfScan) {
    // Decoders skip stray bytes between segments, and fill bytes before a marker.
    offset = bytes.indexOf(MARKER_PREFIX, offset);
    while (bytes[offset + 1] === MARKER_PREFIX) offset++;
    const marker = bytes[offset + 1] ?? 0;
    if (offset < 0 || marker === JPEG_MARKERS.endOfImage) {
      return { segments, body: new Uint8Array() };
    }

    const end = offset + 2 + ((bytes[offset + 2] ?? 0) << 8) + (bytes[offset + 3] ?? 0);
    if (end > bytes.length || segments.length === MAX_SEGMENT_COUNT) {
      throw new ImageError('damaged', `JPEG segment at offset ${offset} is out of bounds`);
    }
    segments.push({ marker, bytes: bytes.subarray(offset, end) });
    offset = end;
  }
  return { segments, body: bytes.subarray(offset) };
}

export function readJpegHeader(bytes: Uint8Array): JpegHeader {
  const { segments, body } = readJpegSegments(bytes);
  const frame = segments.find(({ marker }) => FRAME_MARKERS.includes(marker));
  if (!frame || frame.bytes.length < MIN_FRAME_SIZE || body.length === 0) {
    throw new ImageError('damaged', 'JPEG data has no frame header or no scan');
  }
  const view = createDataView(frame.bytes);
  const width = view.getUint16(FRAME_WIDTH_OFFSET);
  return { segments, body, frame, width, height: view.getUint16(FRAME_HEIGHT_OFFSET) };
}
