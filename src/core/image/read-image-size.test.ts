import { createCanvas } from '@napi-rs/canvas';

import { buildTiff, createGreyPage } from '../../../dev/fixtures/image/build-tiff';
import { readImageSize } from './read-image-size';

const png = createCanvas(30, 20).toBuffer('image/png');
const jpeg = createCanvas(30, 20).toBuffer('image/jpeg');

function resizePng(width: number, height: number) {
  const bytes = Buffer.from(png);
  bytes.writeUInt32BE(width, 16);
  bytes.writeUInt32BE(height, 20);
  return bytes;
}

function addExif(tiff: Uint8Array) {
  const head = Buffer.from([0xff, 0xe1, 0, tiff.length + 8, ...Buffer.from('Exif\0\0')]);
  return Buffer.concat([jpeg.subarray(0, 2), head, tiff, jpeg.subarray(2)]);
}

it.each([
  ['PNG', png],
  ['JPEG', jpeg],
])('reads the size of a %s', (_, bytes) => {
  expect(readImageSize(bytes)).toEqual({ width: 30, height: 20 });
});

it('exchanges the sides of a JPEG that Exif rotates', () => {
  const bytes = addExif(buildTiff([createGreyPage([0], { orientation: 6 })]));
  expect(readImageSize(bytes)).toEqual({ width: 20, height: 30 });
});

it('ignores damaged Exif data', () => {
  expect(readImageSize(addExif(new Uint8Array(20)))).toEqual({ width: 30, height: 20 });
});

it('accepts exactly 40 megapixels', () => {
  expect(readImageSize(resizePng(8000, 5000))).toEqual({ width: 8000, height: 5000 });
});

it('refuses a PNG of over 40 megapixels', () => {
  expect(() => readImageSize(resizePng(8000, 5001))).toThrow(
    expect.objectContaining({ code: 'too_large' }),
  );
});

it('refuses a JPEG of over 40 megapixels', () => {
  const frameOffset = jpeg.indexOf(Buffer.from([0xff, 0xc0]));
  const bytes = Buffer.from(jpeg).fill(0x20, frameOffset + 5, frameOffset + 9);
  expect(() => readImageSize(bytes)).toThrow(expect.objectContaining({ code: 'too_large' }));
});

it.each([
  ['PNG', png],
  ['JPEG', jpeg],
])('refuses a %s that ends inside its header', (_, bytes) => {
  for (let length = 0; length < 33; length++) {
    expect(() => readImageSize(bytes.subarray(0, length))).toThrow(
      expect.objectContaining({ code: 'damaged' }),
    );
  }
});
