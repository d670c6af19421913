import { EntryIndex } from './entry-index';

const createIndex = (...subsections) =>
  new EntryIndex(
    subsections.map(([firstNumber, count, offset]) => ({ firstNumber, count, offset })),
    10,
  );

test('locates the entries of subsections in any order', () => {
  const index = createIndex([5, 2, 0], [3, 0, 20], [1, 2, 20], [3, 1, 40]);
  const offsets = [0, 1, 2, 3, 4, 5, 6, 7].map((objectNumber) => index.findOffset(objectNumber));
  expect(offsets).toEqual([null, 20, 30, 40, null, 0, 10, null]);
  expect(index.hasDuplicates).toBe(false);
});

test('takes the last entry of an object that is listed twice', () => {
  const index = createIndex([4, 1, 0], [0, 9, 10]);
  expect(index.findOffset(4)).toBe(50);
  expect(index.hasDuplicates).toBe(true);
});
