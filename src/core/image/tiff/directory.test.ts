import { buildTiff, createGreyPage } from '../../../../dev/fixtures/image/build-tiff';
import { listDirectoryOffsets, readDirectory } from './directory';

const createPages = (count: number) =>
  Array.from({ length: count }, (_, index) => createGreyPage(new Array(index + 1).fill(0)));

it('lists the pages in order', () => {
  const tiff = buildTiff(createPages(3));
  const widths = listDirectoryOffsets(tiff).map((offset) =>
    readDirectory(tiff, offset).getNumber('imageWidth'),
  );
  expect(widths).toEqual([1, 2, 3]);
});

it('does not count a thumbnail as a page', () => {
  const tiff = buildTiff([createGreyPage([0], { newSubfileType: 1 }), ...createPages(1)]);
  expect(listDirectoryOffsets(tiff)).toHaveLength(1);
});

it('ends at a directory that links back to an earlier one', () => {
  const tiff = buildTiff(createPages(2));
  tiff.copyWithin(tiff.length - 4, 4, 8);
  expect(listDirectoryOffsets(tiff)).toHaveLength(2);
});

it('lists the directory that truncation cut off, as a damaged page', () => {
  const tiff = buildTiff(createPages(2)).subarray(0, -20);
  const [, lostOffset] = listDirectoryOffsets(tiff);
  expect(() => readDirectory(tiff, lostOffset!)).toThrow('out of bounds');
});

it('ignores a field whose count exceeds the file', () => {
  const tiff = buildTiff(createPages(1));
  const [offset = 0] = listDirectoryOffsets(tiff);
  tiff.fill(0xff, offset + 6, offset + 10);
  expect(readDirectory(tiff, offset).getNumbers('imageWidth')).toEqual([]);
});

it('rejects data without a TIFF header', () => {
  expect(() => listDirectoryOffsets(new Uint8Array(100))).toThrow('no TIFF header');
});
