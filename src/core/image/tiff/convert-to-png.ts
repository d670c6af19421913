import { MAX_IMAGE_PIXEL_COUNT } from '../../limits';
import { encodePng, PNG_COLOR_TYPES, PNG_FILTERS, type PngFormat } from '../encode-png';
import { ImageError } from '../errors';
import { assertConvertible, convertJpegToRgba, convertSamplesToRgba } from './convert-to-rgba';
import { decompressSegment, getRowSize } from './decompress-segment';
import { COMPRESSIONS, PHOTOMETRICS, type TiffPage, type TiffSegment } from './read-page';

const PALETTE_BIT_DEPTHS = [1, 2, 4, 8];
const RGBA_FORMAT: PngFormat = { colorType: PNG_COLOR_TYPES.rgba, bitDepth: 8 };
const RGBA_BITS_PER_PIXEL = 32;

export async function convertToPng(
  page: TiffPage,
  yieldControl: () => Promise<void>,
): Promise<Uint8Array> {
  const { width, height } = page;
  const sharedFormat = findSharedFormat(page);
  if (!sharedFormat) assertConvertible(page);

  const sampleBitCount = page.bitsPerSample * page.samplesPerPixel;
  if (width * height * sampleBitCount > MAX_IMAGE_PIXEL_COUNT * RGBA_BITS_PER_PIXEL) {
    throw new ImageError(
      'unsupported',
      `Image of ${width} x ${height} x ${sampleBitCount} bits exceeds the sample size limit`,
    );
  }

  async function decodeSegment(segment: TiffSegment): Promise<Uint8Array> {
    if (page.compression === COMPRESSIONS.jpeg) return convertJpegToRgba(page, segment);
    const samples = await decompressSegment(page, segment, yieldControl);
    return sharedFormat ? samples : convertSamplesToRgba(page, segment, samples);
  }

  const bitsPerPixel = sharedFormat ? sampleBitCount : RGBA_BITS_PER_PIXEL;
  // PNG's Sub filter is TIFF's horizontal predictor, so the platform's decoder undoes it.
  const filter = sharedFormat && page.hasPredictor ? PNG_FILTERS.sub : PNG_FILTERS.none;
  const scanlineSize = 1 + getRowSize(width, bitsPerPixel);
  const scanlines = new Uint8Array(scanlineSize * height);

  for (const segment of page.segments) {
    const pixels = await decodeSegment(segment);
    const rowSize = getRowSize(segment.width, bitsPerPixel);
    const leftOffset = 1 + getRowSize(segment.left, bitsPerPixel);
    const visibleSize = Math.min(rowSize, scanlineSize - leftOffset);
    const visibleRowCount = Math.min(segment.height, height - segment.top);
    for (let row = 0; row < visibleRowCount; row++) {
      const scanlineOffset = (segment.top + row) * scanlineSize;
      scanlines[scanlineOffset] = filter;
      const visiblePixels = pixels.subarray(row * rowSize, row * rowSize + visibleSize);
      scanlines.set(visiblePixels, scanlineOffset + leftOffset);
    }
    await yieldControl();
  }
  return encodePng({ ...(sharedFormat ?? RGBA_FORMAT), width, height, scanlines }, yieldControl);
}

/** The PNG format that stores rows exactly as `page` does, which spares all work per pixel. */
function findSharedFormat(page: TiffPage): PngFormat | null {
  const { photometric, samplesPerPixel, bitsPerSample: bitDepth } = page;
  const hasFullRows = page.segments.every(({ left }) => left === 0);
  if (page.compression === COMPRESSIONS.jpeg) return null;
  if (page.hasPredictor && (bitDepth !== 8 || !hasFullRows)) return null;

  if (photometric === PHOTOMETRICS.rgb && bitDepth === 8) {
    if (samplesPerPixel === 3) return { colorType: PNG_COLOR_TYPES.rgb, bitDepth };
    if (samplesPerPixel === 4) return RGBA_FORMAT;
  }
  if (samplesPerPixel !== 1 || !PALETTE_BIT_DEPTHS.includes(bitDepth)) return null;
  const palette = createPalette(page);
  return palette && { colorType: PNG_COLOR_TYPES.palette, bitDepth, palette };
}

function createPalette({ photometric, bitsPerSample, directory }: TiffPage): Uint8Array | null {
  const colorCount = 2 ** bitsPerSample;
  const fillPalette = (getLevel: (color: number, channel: number) => number): Uint8Array =>
    Uint8Array.from({ length: colorCount * 3 }, (_, index) =>
      getLevel(Math.floor(index / 3), index % 3),
    );
  const getGreyLevel = (color: number): number => (color * 255) / (colorCount - 1);

  switch (photometric) {
    case PHOTOMETRICS.blackIsZero:
      return fillPalette(getGreyLevel);
    case PHOTOMETRICS.whiteIsZero:
      return fillPalette((color) => 255 - getGreyLevel(color));
    case PHOTOMETRICS.palette: {
      const colorMap = directory.getNumbers('colorMap');
      if (colorMap.length < colorCount * 3) {
        throw new ImageError(
          'damaged',
          `ColorMap has ${colorMap.length} of ${colorCount * 3} values`,
        );
      }
      // The levels have 16 bits, but some writers store 8.
      const shift = colorMap.some((level) => level > 255) ? 8 : 0;
      return fillPalette((color, channel) => colorMap[channel * colorCount + color]! >>> shift);
    }
    default:
      return null;
  }
}
