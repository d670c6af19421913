// utif2's decoders are not used here: its LZW and CCITT decoders can run forever on damaged data,
// its Deflate output is unbounded, and none of them can yield.
import { Unzlib } from 'fflate';

import { ImageError } from '../errors';
import { decodeFax, type FaxCoding } from './decode-fax';
import { decodeLzw } from './decode-lzw';
import { COMPRESSIONS, type TiffPage, type TiffSegment } from './read-page';

const LEAST_SIGNIFICANT_BIT_FIRST = 2;
const TWO_DIMENSIONAL_FLAG = 1;
/** Deflate expands at most 1,032 times, which bounds the work and the memory of one slice. */
const DEFLATE_SLICE_SIZE = 2 ** 13;
const PACK_BITS_NO_OPERATION = 128;
const REVERSED_BYTES = Uint8Array.from({ length: 256 }, (_, byte) =>
  parseInt([...byte.toString(2).padStart(8, '0')].reverse().join(''), 2),
);

export function getRowSize(width: number, bitsPerPixel: number): number {
  return Math.ceil((width * bitsPerPixel) / 8);
}

/** The samples of a segment that is not JPEG data, with each row padded to a whole byte. */
export async function decompressSegment(
  page: TiffPage,
  { bytes, width, height }: TiffSegment,
  yieldControl: () => Promise<void>,
): Promise<Uint8Array> {
  const isReversed = page.directory.getNumber('fillOrder') === LEAST_SIGNIFICANT_BIT_FIRST;
  const input = isReversed ? bytes.map((byte) => REVERSED_BYTES[byte]!) : bytes;
  const bitsPerPixel = page.bitsPerSample * page.samplesPerPixel;
  const output = new Uint8Array(getRowSize(width, bitsPerPixel) * height);

  const coding = findFaxCoding(page);
  if (coding) {
    if (bitsPerPixel !== 1) {
      throw new ImageError('damaged', `CCITT data has ${bitsPerPixel} bits per pixel; expected 1`);
    }
    await decodeFax(input, output, { width, height, coding }, yieldControl);
    return output;
  }

  const length = await decodeBytes(page.compression, input, output, yieldControl);
  if (length < output.length) {
    throw new ImageError('damaged', `TIFF segment has ${length} of ${output.length} bytes`);
  }
  return output;
}

function findFaxCoding({ compression, directory }: TiffPage): FaxCoding | null {
  if (compression === COMPRESSIONS.modifiedHuffman) return 'modified_huffman';
  if (compression === COMPRESSIONS.group4) return 'group4';
  if (compression !== COMPRESSIONS.group3) return null;
  return (directory.getNumber('t4Options') ?? 0) & TWO_DIMENSIONAL_FLAG ? 'group3_2d' : 'group3_1d';
}

/** Resolves with the number of bytes that `input` yields, counted until `output` is full. */
async function decodeBytes(
  compression: number,
  input: Uint8Array,
  output: Uint8Array,
  yieldControl: () => Promise<void>,
): Promise<number> {
  switch (compression) {
    case COMPRESSIONS.none:
      output.set(input.subarray(0, output.length));
      return input.length;
    case COMPRESSIONS.lzw:
      return decodeLzw(input, output, yieldControl);
    case COMPRESSIONS.deflate:
    case COMPRESSIONS.oldDeflate:
      return decodeDeflate(input, output, yieldControl);
    case COMPRESSIONS.packBits:
      return decodePackBits(input, output);
    default:
      throw new ImageError('unsupported', `TIFF compression ${compression} is not supported`);
  }
}

async function decodeDeflate(
  input: Uint8Array,
  output: Uint8Array,
  yieldControl: () => Promise<void>,
): Promise<number> {
  let length = 0;
  const stream = new Unzlib((chunk) => {
    const acceptedChunk = chunk.subarray(0, output.length - length);
    output.set(acceptedChunk, length);
    length += acceptedChunk.length;
  });
  for (let start = 0; start < input.length && length < output.length; start += DEFLATE_SLICE_SIZE) {
    try {
      stream.push(input.subarray(start, start + DEFLATE_SLICE_SIZE));
    } catch (error) {
      throw new ImageError('damaged', `Deflate data after offset ${start} is invalid: ${error}`);
    }
    await yieldControl();
  }
  return length;
}

/** TIFF 6.0 §9. */
function decodePackBits(input: Uint8Array, output: Uint8Array): number {
  let offset = 0;
  let length = 0;
  while (offset + 1 < input.length && length < output.length) {
    const header = input[offset++]!;
    if (header < PACK_BITS_NO_OPERATION) {
      const count = Math.min(header + 1, output.length - length);
      const literal = input.subarray(offset, offset + count);
      output.set(literal, length);
      offset += count;
      length += literal.length;
    } else if (header > PACK_BITS_NO_OPERATION) {
      const count = 257 - header;
      output.fill(input[offset++]!, length, length + count);
      length += count;
    }
  }
  return length;
}
