import { concatBytes } from '@noble/hashes/utils.js';
import { Inflate } from 'fflate';

import type { Steps } from '../../steps';
import { type Budget, createPdfError } from '../budget';
import { findText, hasTextAt, skipPadding } from './bytes';
import {
  type PdfDictionary,
  type PdfStream,
  type PdfValue,
  toDictionary,
  toNumber,
} from './objects';

const END_KEYWORD = 'endstream';
const ZLIB_HEADER_SIZE = 2;
/** Deflate expands at most 1,032 times, so one slice cannot exceed the budget by much. */
const INFLATE_SLICE_SIZE = 16_384;
const FIRST_PNG_PREDICTOR = 10;
const PngFilter = { Sub: 1, Up: 2, Average: 3, Paeth: 4 } as const;

/** Returns the offset after the `endstream` that follows `length` bytes of data; null without one. */
export function findStatedEnd(
  bytes: Uint8Array,
  dataStart: number,
  length: PdfValue | undefined,
): number | null {
  if (typeof length !== 'number' || length < 0) return null;
  const keywordOffset = skipPadding(bytes, dataStart + length);
  return hasTextAt(bytes, END_KEYWORD, keywordOffset) ? keywordOffset + END_KEYWORD.length : null;
}

/** Returns the size of the stored data. When `length` is wrong, viewers read up to `endstream`. */
export function measureStreamData(
  bytes: Uint8Array,
  { dataStart }: PdfStream,
  length: PdfValue | undefined,
  budget: Budget,
): number {
  if (typeof length === 'number' && findStatedEnd(bytes, dataStart, length) !== null) return length;
  const keywordOffset = findText(bytes, END_KEYWORD, dataStart);
  const size = (keywordOffset < 0 ? bytes.length : keywordOffset) - dataStart;
  budget.countScannedBytes(size);
  return size;
}

/**
 * Applies the filters of a stream. Only direct `/Filter` and `/DecodeParms` values are accepted, so
 * that the result is the same in every revision.
 */
export function* decodeStreamData(
  data: Uint8Array,
  dictionary: PdfDictionary,
  budget: Budget,
): Steps<Uint8Array> {
  const filters = [dictionary.get('Filter') ?? []].flat();
  const parameters = [dictionary.get('DecodeParms')].flat();
  let decoded = data;
  for (const [index, filter] of filters.entries()) {
    const filterParameters = parameters[index] ?? null;
    if (filter !== 'FlateDecode' || (filterParameters && !toDictionary(filterParameters))) {
      throw createPdfError(`PDF stream filter ${String(filter)} is not supported`);
    }
    decoded = reversePredictor(yield* inflate(decoded, budget), toDictionary(filterParameters));
  }
  return decoded;
}

/** Like a viewer, this ignores the checksum and accepts data that ends early. */
function* inflate(data: Uint8Array, budget: Budget): Steps<Uint8Array> {
  const chunks: Uint8Array[] = [];
  const inflater = new Inflate((chunk) => chunks.push(chunk));
  for (let offset = ZLIB_HEADER_SIZE; offset < data.length; offset += INFLATE_SLICE_SIZE) {
    const chunkCount = chunks.length;
    try {
      inflater.push(data.subarray(offset, offset + INFLATE_SLICE_SIZE));
    } catch {
      throw createPdfError(`PDF stream has invalid deflate data after offset ${offset}`);
    }
    const size = chunks.slice(chunkCount).reduce((sum, chunk) => sum + chunk.length, 0);
    budget.countDecodedBytes(Math.max(size, INFLATE_SLICE_SIZE / 16));
    yield;
  }
  return concatBytes(...chunks);
}

/** Reverses PNG prediction (ISO 32000-2 §7.4.4.4) for the one-byte samples of structural streams. */
function reversePredictor(data: Uint8Array, parameters: PdfDictionary | null): Uint8Array {
  const getParameter = (key: string, fallback: number): number | null =>
    toNumber(parameters?.get(key) ?? fallback);
  const predictor = getParameter('Predictor', 1) ?? 0;
  if (predictor === 1) return data;
  const columnCount = Math.floor(getParameter('Columns', 1) ?? 0);
  const isOneByte = getParameter('Colors', 1) === 1 && getParameter('BitsPerComponent', 8) === 8;
  if (predictor < FIRST_PNG_PREDICTOR || columnCount < 1 || !isOneByte) {
    throw createPdfError(`PDF predictor ${predictor} with ${columnCount} columns is not supported`);
  }

  const output = new Uint8Array(Math.floor(data.length / (columnCount + 1)) * columnCount);
  for (let source = 0, target = 0; target < output.length;) {
    const filterType = data[source++];
    const rowStart = target;
    const rowEnd = rowStart + columnCount;
    // Cross-reference streams use Up for every row, so it has a loop of its own.
    if (filterType === PngFilter.Up && rowStart > 0) {
      for (; target < rowEnd; target++) {
        output[target] = (data[source++] ?? 0) + (output[target - columnCount] ?? 0);
      }
    }
    for (; target < rowEnd; target++) {
      const hasLeft = target > rowStart;
      const prediction = predictByte(
        filterType,
        hasLeft ? (output[target - 1] ?? 0) : 0,
        output[target - columnCount] ?? 0,
        hasLeft ? (output[target - columnCount - 1] ?? 0) : 0,
      );
      output[target] = (data[source++] ?? 0) + prediction;
    }
  }
  return output;
}

function predictByte(
  filterType: number | undefined,
  left: number,
  above: number,
  aboveLeft: number,
): number {
  if (filterType === PngFilter.Sub) return left;
  if (filterType === PngFilter.Up) return above;
  if (filterType === PngFilter.Average) return (left + above) >> 1;
  if (filterType !== PngFilter.Paeth) return 0;
  const getDistance = (value: number): number => Math.abs(left + above - aboveLeft - value);
  return [left, above, aboveLeft].reduce((nearest, value) =>
    getDistance(value) < getDistance(nearest) ? value : nearest,
  );
}
