import { deflateSync } from 'node:zlib';

import { createCanvas, loadImage } from '@napi-rs/canvas';
import fc from 'fast-check';

import { buildTiff, createGreyPage } from '../../../../dev/fixtures/image/build-tiff';
import {
  BILEVEL_PATTERN,
  COLOR_GRADIENT,
  GREY_GRADIENT,
  NOISE_PATTERN,
  readLibtiffFile,
  type Pattern,
} from '../../../../dev/fixtures/image/libtiff-files';
import { ImageError } from '../errors';
import { listDirectoryOffsets } from './directory';
import { openTiffPage } from './open-page';
import { readPage } from './read-page';

const JPEG_TOLERANCE = 12;
const LOSSLESS_FILES: [string, Pattern][] = [
  ['modified-huffman', BILEVEL_PATTERN],
  ['group3-1d', BILEVEL_PATTERN],
  ['group3-2d', BILEVEL_PATTERN],
  ['group4', BILEVEL_PATTERN],
  ['group4-reversed-strips', BILEVEL_PATTERN],
  ['pack-bits', BILEVEL_PATTERN],
  ['lzw-grey', NOISE_PATTERN],
  ['lzw-predictor', COLOR_GRADIENT],
  ['lzw-16-bit', COLOR_GRADIENT],
  ['deflate-predictor-tiles', COLOR_GRADIENT],
];
const JPEG_FILES: [string, Pattern][] = [
  ['jpeg-rgb-strips', COLOR_GRADIENT],
  ['jpeg-ycbcr-strips', COLOR_GRADIENT],
  ['jpeg-ycbcr-tiles', COLOR_GRADIENT],
  ['jpeg-grey-tiles', GREY_GRADIENT],
];

const openFirstPage = (bytes: Uint8Array) => openTiffPage(bytes, listDirectoryOffsets(bytes)[0]!);
const convertFirstPage = async (bytes: Uint8Array) =>
  openFirstPage(bytes).encodeFile(async () => {});

async function readPixels(tiff: Uint8Array) {
  const image = await loadImage(Buffer.from(await convertFirstPage(tiff)));
  const context = createCanvas(image.width, image.height).getContext('2d');
  context.drawImage(image, 0, 0);
  return context.getImageData(0, 0, image.width, image.height);
}

/** The largest difference of any channel, by row. */
async function compareRows(tiff: Uint8Array, pattern: Pattern) {
  const { width, height, data } = await readPixels(tiff);
  expect([width, height]).toEqual([pattern.width, pattern.height]);
  const differences = new Array<number>(height).fill(0);
  for (let index = 0; index < width * height; index++) {
    const y = Math.floor(index / width);
    pattern.getColor(index % width, y).forEach((level, channel) => {
      differences[y] = Math.max(differences[y]!, Math.abs(level - data[index * 4 + channel]!));
    });
  }
  return differences;
}

/** A one-strip libtiff file, with `editStrip` applied to its compressed data. */
function rebuildFile(name: string, editStrip: (strip: Uint8Array) => Uint8Array, fields = {}) {
  const bytes = readLibtiffFile(name);
  const page = readPage(bytes, listDirectoryOffsets(bytes)[0]!);
  const { width: imageWidth, height: imageLength, compression, bitsPerSample } = page;
  return buildTiff([
    {
      fields: { imageWidth, imageLength, compression, bitsPerSample, ...fields },
      strips: [editStrip(page.segments[0]!.bytes.slice())],
    },
  ]);
}

describe('pixels', () => {
  it.each(LOSSLESS_FILES)('decodes %s exactly', async (name, pattern) => {
    expect(Math.max(...(await compareRows(readLibtiffFile(name), pattern)))).toBe(0);
  });

  it.each(JPEG_FILES)('decodes %s within the loss of JPEG', async (name, pattern) => {
    const differences = await compareRows(readLibtiffFile(name), pattern);
    expect(Math.max(...differences)).toBeLessThan(JPEG_TOLERANCE);
  });

  it('leaves JPEG strips for the platform to decode', () => {
    expect(openFirstPage(readLibtiffFile('jpeg-ycbcr-strips')).extension).toBe('jpeg');
  });

  it('extracts the interchange stream of an old-style JPEG page', async () => {
    const jpeg = await convertFirstPage(readLibtiffFile('jpeg-ycbcr-strips'));
    const fields = { imageWidth: 90, imageLength: 70, compression: 6, jpegInterchangeFormat: 8 };
    const tiff = buildTiff([{ fields, strips: [jpeg] }]);
    expect(Math.max(...(await compareRows(tiff, COLOR_GRADIENT)))).toBeLessThan(JPEG_TOLERANCE);
  });

  it('inverts WhiteIsZero samples', async () => {
    const { data } = await readPixels(buildTiff([createGreyPage([55], { photometric: 0 })]));
    expect([...data]).toEqual([200, 200, 200, 255]);
  });

  it('looks palette samples up in ColorMap', async () => {
    const colorMap = [0, 0xff00, 0, 0x8000, 0, 0x1000];
    const page = createGreyPage([0x80], { bitsPerSample: 1, photometric: 3, colorMap });
    expect([...(await readPixels(buildTiff([page]))).data]).toEqual([255, 128, 16, 255]);
  });

  it('reads an only strip that has no byte count', async () => {
    const tiff = rebuildFile('group4', (strip) => strip, { stripByteCounts: 0 });
    expect(Math.max(...(await compareRows(tiff, BILEVEL_PATTERN)))).toBe(0);
  });

  it('leaves the rows after the end of a fax page white', async () => {
    const tiff = rebuildFile('group4', (strip) => strip, { imageLength: 80 });
    const getColor: Pattern['getColor'] = (x, y) =>
      y < BILEVEL_PATTERN.height ? BILEVEL_PATTERN.getColor(x, y) : [255, 255, 255];
    const differences = await compareRows(tiff, { ...BILEVEL_PATTERN, height: 80, getColor });
    expect(Math.max(...differences)).toBe(0);
  });

  it('loses one row of a Group 3 page to line noise', async () => {
    const tiff = rebuildFile('group3-1d', (strip) => strip.fill(0xff, 700, 702));
    expect((await compareRows(tiff, BILEVEL_PATTERN)).filter(Boolean)).toHaveLength(1);
  });
});

describe('displayed size', () => {
  it('is stretched for the tall pixels of a standard fax', () => {
    const page = createGreyPage([0, 0, 0], { xResolution: 200, yResolution: 100 });
    expect(openFirstPage(buildTiff([page])).size).toEqual({ width: 3, height: 2 });
  });

  it('has its sides exchanged for a rotated page', () => {
    const page = createGreyPage([0, 0, 0], { orientation: 6 });
    expect(openFirstPage(buildTiff([page])).size).toEqual({ width: 1, height: 3 });
  });
});

describe('refusals', () => {
  it.each([
    ['too_large', 'over 40 megapixels', { imageWidth: 8000, imageLength: 5001 }],
    ['damaged', 'no width', { imageWidth: 0 }],
    ['damaged', 'a missing strip', { imageLength: 2, rowsPerStrip: 1 }],
    ['damaged', 'a strip outside the file', { stripOffsets: 1e6 }],
    ['damaged', 'tiles of no width', { tileWidth: 0, tileLength: 16, tileOffsets: 8 }],
    ['damaged', 'a huge tile', { tileWidth: 2 ** 16, tileLength: 2 ** 16, tileOffsets: 8 }],
    ['unsupported', 'JPEG 2000 data', { compression: 34712 }],
    ['unsupported', 'L*a*b* colour', { photometric: 8 }],
    ['unsupported', 'separate planes', { samplesPerPixel: 3, planarConfiguration: 2 }],
  ])('gives %s for a page with %s', async (code, _, fields) => {
    const tiff = buildTiff([createGreyPage([0], fields)]);
    await expect(convertFirstPage(tiff)).rejects.toMatchObject({ code });
  });

  it.each(['group3-1d', 'group4', 'lzw-grey', 'pack-bits'])(
    'gives damaged for truncated %s data',
    async (name) => {
      const tiff = rebuildFile(name, (strip) => strip.subarray(0, strip.length / 2));
      await expect(convertFirstPage(tiff)).rejects.toMatchObject({ code: 'damaged' });
    },
  );

  it('gives damaged for Group 4 data that turns to zeros', async () => {
    const tiff = rebuildFile('group4', (strip) => strip.fill(0, strip.length / 2));
    await expect(convertFirstPage(tiff)).rejects.toMatchObject({ code: 'damaged' });
  });

  it('gives damaged for an LZW code that is not defined yet', async () => {
    const tiff = rebuildFile('lzw-grey', (strip) => strip.fill(0xff, 4, 8));
    await expect(convertFirstPage(tiff)).rejects.toMatchObject({ code: 'damaged' });
  });

  it('stops inflating once the page is full', async () => {
    const page = createGreyPage([0], { compression: 8 });
    const tiff = buildTiff([{ ...page, strips: [deflateSync(Buffer.alloc(2 ** 26))] }]);
    const yieldControl = jest.fn(async () => {});
    await openFirstPage(tiff).encodeFile(yieldControl);
    expect(yieldControl.mock.calls.length).toBeLessThan(5);
  });

  it('passes a cancellation on', async () => {
    const cancellation = new Error('Cancelled');
    const page = openFirstPage(readLibtiffFile('deflate-predictor-tiles'));
    await expect(page.encodeFile(() => Promise.reject(cancellation))).rejects.toBe(cancellation);
  });

  it.each([...LOSSLESS_FILES, ...JPEG_FILES])(
    'throws nothing but ImageError for changed bytes of %s',
    async (name) => {
      const original = readLibtiffFile(name);
      // The directory is at the end of the file.
      const distance = fc.oneof(fc.nat(200), fc.nat(original.length - 1));
      const changes = fc.array(fc.tuple(distance, fc.nat(255)), { minLength: 1, maxLength: 4 });
      const property = fc.asyncProperty(changes, async (byteChanges) => {
        const bytes = original.slice();
        for (const [offset, value] of byteChanges) bytes[bytes.length - 1 - offset] = value;
        await convertFirstPage(bytes).catch((error) => expect(error).toBeInstanceOf(ImageError));
      });
      await fc.assert(property, { seed: 1, numRuns: 60 });
    },
  );
});
