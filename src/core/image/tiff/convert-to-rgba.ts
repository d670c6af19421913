import { decodeImage, toRGBA8, type IFD } from 'utif2';

import { joinByteArrays } from '../binary';
import { ImageError } from '../errors';
import type { ImageSize } from '../image-size';
import { readJpegHeader } from '../jpeg-header';
import { TIFF_TAGS, type TiffTagName } from './directory';
import { COMPRESSIONS, PHOTOMETRICS, type TiffPage, type TiffSegment } from './read-page';

type Fields = Partial<Record<TiffTagName, number[]>>;

const BYTE_ORDER_SIZE = 2;

/** As `photometric/samplesPerPixel/bitsPerSample`. utif2 draws any other layout blank. */
const SAMPLE_LAYOUTS = [
  ...['1/8', '1/16'].map((samples) => `${PHOTOMETRICS.whiteIsZero}/${samples}`),
  ...['1/8', '2/8', '1/16'].map((samples) => `${PHOTOMETRICS.blackIsZero}/${samples}`),
  ...['3/8', '4/8', '3/16', '4/16'].map((samples) => `${PHOTOMETRICS.rgb}/${samples}`),
  ...['1/8', '2/8'].map((samples) => `${PHOTOMETRICS.palette}/${samples}`),
  `${PHOTOMETRICS.cmyk}/4/8`,
];
const JPEG_LAYOUTS = [
  `${PHOTOMETRICS.blackIsZero}/1/8`,
  `${PHOTOMETRICS.rgb}/3/8`,
  `${PHOTOMETRICS.yCbCr}/3/8`,
];

export function assertConvertible(page: TiffPage): void {
  const layout = `${page.photometric}/${page.samplesPerPixel}/${page.bitsPerSample}`;
  const layouts = page.compression === COMPRESSIONS.jpeg ? JPEG_LAYOUTS : SAMPLE_LAYOUTS;
  if (!layouts.includes(layout)) {
    throw new ImageError('unsupported', `TIFF sample layout ${layout} is not supported`);
  }
}

export function convertSamplesToRgba(
  page: TiffPage,
  size: ImageSize,
  samples: Uint8Array,
): Uint8Array {
  return convertStrip(page, size, samples, {
    compression: [COMPRESSIONS.none],
    predictor: page.hasPredictor ? page.directory.getNumbers('predictor') : [],
    colorMap: page.directory.getNumbers('colorMap'),
  });
}

export function convertJpegToRgba(page: TiffPage, segment: TiffSegment): Uint8Array {
  // utif2 allocates whatever the frame header declares. The last strip may declare a full one.
  const { width, height } = readJpegHeader(segment.bytes);
  if (width !== segment.width || height < segment.height || height > page.segments[0]!.height) {
    throw new ImageError('damaged', `JPEG frame of ${width} x ${height} does not fit its segment`);
  }
  const jpegTables = page.directory.getNumbers('jpegTables');
  return convertStrip(page, segment, segment.bytes, {
    compression: [COMPRESSIONS.jpeg],
    // utif2 decodes grey and YCbCr data to RGB too.
    photometric: [PHOTOMETRICS.rgb],
    samplesPerPixel: [3],
    ...(jpegTables.length > 0 && { jpegTables }),
  });
}

/** Hands utif2 one strip as a file of its own, with checked fields only. */
function convertStrip(
  page: TiffPage,
  { width, height }: ImageSize,
  strip: Uint8Array,
  codingFields: Fields,
): Uint8Array {
  const fields: Fields = {
    imageWidth: [width],
    imageLength: [height],
    bitsPerSample: [page.bitsPerSample],
    samplesPerPixel: [page.samplesPerPixel],
    photometric: [page.photometric],
    stripOffsets: [BYTE_ORDER_SIZE],
    stripByteCounts: [strip.length],
    ...codingFields,
  };
  const ifd = Object.fromEntries(
    Object.entries(fields).map(([name, values]) => [`t${TIFF_TAGS[name as TiffTagName]}`, values]),
  ) as IFD;
  const byteOrder = page.directory.isLittleEndian ? 0x49 : 0x4d;
  const file = joinByteArrays([Uint8Array.of(byteOrder, byteOrder), strip]);

  try {
    decodeImage(file.buffer as ArrayBuffer, ifd);
    return toRGBA8(ifd);
  } catch (error) {
    throw new ImageError('damaged', `utif2 rejected a strip of ${width} x ${height}: ${error}`);
  }
}
