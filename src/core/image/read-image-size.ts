import { areBytesEqual } from '../bytes';
import { createDataView } from './binary';
import { PNG_SIGNATURE } from './encode-png';
import { ImageError } from './errors';
import { assertImageSize, orientSize, type ImageSize } from './image-size';
import { JPEG_MARKERS, readJpegHeader, SEGMENT_HEAD_SIZE } from './jpeg-header';
import { listDirectoryOffsets, readDirectory } from './tiff/directory';

const PNG_WIDTH_OFFSET = 16;
const PNG_HEADER_SIZE = 33;
/** `Exif` and two zero bytes precede the TIFF structure. */
const EXIF_TIFF_OFFSET = SEGMENT_HEAD_SIZE + 6;

/**
 * The size at which a PNG or JPEG is displayed, from its header alone. Throws ImageError when
 * the header is damaged or declares more than MAX_IMAGE_PIXEL_COUNT.
 */
export function readImageSize(bytes: Uint8Array): ImageSize {
  const isPng = areBytesEqual(bytes.subarray(0, PNG_SIGNATURE.length), PNG_SIGNATURE);
  const size = isPng ? readPngSize(bytes) : readJpegSize(bytes);
  assertImageSize(size);
  return size;
}

function readPngSize(bytes: Uint8Array): ImageSize {
  if (bytes.length < PNG_HEADER_SIZE) {
    throw new ImageError('damaged', `PNG data of ${bytes.length} bytes has no IHDR chunk`);
  }
  const view = createDataView(bytes);
  return { width: view.getUint32(PNG_WIDTH_OFFSET), height: view.getUint32(PNG_WIDTH_OFFSET + 4) };
}

/** The platform's image view applies the Exif orientation by itself. */
function readJpegSize(bytes: Uint8Array): ImageSize {
  const { width, height, segments } = readJpegHeader(bytes);
  const exif = segments.find(({ marker }) => marker === JPEG_MARKERS.exif);
  const orientation = exif ? readOrientation(exif.bytes.subarray(EXIF_TIFF_OFFSET)) : 1;
  return orientSize({ width, height }, orientation);
}

function readOrientation(tiffBytes: Uint8Array): number {
  try {
    const [offset = 0] = listDirectoryOffsets(tiffBytes);
    return readDirectory(tiffBytes, offset).getNumber('orientation') ?? 1;
  } catch (error) {
    // Damaged metadata does not affect the pixels.
    if (error instanceof ImageError) return 1;
    throw error;
  }
}
