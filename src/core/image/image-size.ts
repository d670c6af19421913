import { MAX_IMAGE_PIXEL_COUNT } from '../limits';
import { ImageError } from './errors';

export interface ImageSize {
  width: number;
  height: number;
}

export function assertImageSize({ width, height }: ImageSize): void {
  if (width === 0 || height === 0) {
    throw new ImageError('damaged', `Image size ${width} x ${height} has no pixels`);
  }
  if (width * height > MAX_IMAGE_PIXEL_COUNT) {
    throw new ImageError(
      'too_large',
      `Image size ${width} x ${height} exceeds ${MAX_IMAGE_PIXEL_COUNT} pixels`,
    );
  }
}

/** Orientations 5 to 8 of TIFF and Exif exchange rows and columns. */
export function orientSize(size: ImageSize, orientation: number): ImageSize {
  return orientation >= 5 && orientation <= 8 ? { width: size.height, height: size.width } : size;
}
