import { orientSize, type ImageSize } from '../image-size';
import { convertToPng } from './convert-to-png';
import { extractJpeg } from './extract-jpeg';
import { readPage, type TiffPage } from './read-page';

/** Standard fax pixels are about twice as tall as wide. A ratio far beyond that is an error. */
const MAX_PIXEL_ASPECT_RATIO = 4.5;

export interface OpenedTiffPage {
  /** The size as displayed: upright, and stretched where the pixels are not square. */
  size: ImageSize;
  /** The TIFF Orientation, which the encoded file does not apply. */
  orientation: number;
  extension: 'png' | 'jpeg';
  /** The page as a file that every platform's image view shows. Rejects with ImageError. */
  encodeFile(yieldControl: () => Promise<void>): Promise<Uint8Array>;
}

/** Checks the page at an offset from `listDirectoryOffsets`. Throws ImageError. */
export function openTiffPage(bytes: Uint8Array, directoryOffset: number): OpenedTiffPage {
  const page = readPage(bytes, directoryOffset);
  const orientation = page.directory.getNumber('orientation') ?? 1;
  const jpeg = extractJpeg(bytes, page);
  return {
    size: orientSize(stretchToSquarePixels(page), orientation),
    orientation,
    extension: jpeg ? 'jpeg' : 'png',
    encodeFile: async (yieldControl) => jpeg ?? convertToPng(page, yieldControl),
  };
}

function stretchToSquarePixels({ width, height, directory }: TiffPage): ImageSize {
  const ratio =
    (directory.getNumber('xResolution') ?? NaN) / (directory.getNumber('yResolution') ?? NaN);
  const isPlausible = ratio <= MAX_PIXEL_ASPECT_RATIO && ratio >= 1 / MAX_PIXEL_ASPECT_RATIO;
  return { width, height: isPlausible ? Math.ceil(height * ratio) : height };
}
