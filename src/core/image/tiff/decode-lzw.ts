import { ImageError } from '../errors';

const CLEAR_CODE = 256;
const END_CODE = 257;
const FIRST_STRING_CODE = 258;
const MIN_CODE_WIDTH = 9;
const MAX_CODE_WIDTH = 12;
/** A call to `copyWithin` costs about as much as copying this many bytes in a loop. */
const MIN_NATIVE_COPY_LENGTH = 4;

interface LzwCursor {
  bitOffset: number;
  outputLength: number;
  isFinished: boolean;
}

/** TIFF 6.0 §13. Resolves with the number of bytes written, and stops when `output` is full. */
export async function decodeLzw(
  input: Uint8Array,
  output: Uint8Array,
  yieldControl: () => Promise<void>,
): Promise<number> {
  const cursor = { bitOffset: 0, outputLength: 0, isFinished: false };
  const starts = new Int32Array(2 ** MAX_CODE_WIDTH + 1);
  while (!cursor.isFinished) {
    decodeUntilClearCode(input, output, starts, cursor);
    await yieldControl();
  }
  return cursor.outputLength;
}

/**
 * The string of a code is the output of one earlier code plus the byte after it, so the table
 * needs only the output offset at which each string starts.
 */
function decodeUntilClearCode(
  input: Uint8Array,
  output: Uint8Array,
  starts: Int32Array,
  cursor: LzwCursor,
): void {
  const bitCount = input.length * 8;
  const outputSize = output.length;
  let { bitOffset, outputLength } = cursor;
  let codeWidth = MIN_CODE_WIDTH;
  let nextCode = FIRST_STRING_CODE;
  let code = END_CODE;

  while (outputLength < outputSize && bitOffset + codeWidth <= bitCount) {
    const index = bitOffset >>> 3;
    const window = (input[index]! << 16) | (input[index + 1]! << 8) | input[index + 2]!;
    code = (window >>> (24 - codeWidth - (bitOffset & 7))) & ((1 << codeWidth) - 1);
    bitOffset += codeWidth;
    if (code === CLEAR_CODE && nextCode === FIRST_STRING_CODE) continue;
    starts[nextCode] = outputLength;

    if (code < CLEAR_CODE) {
      output[outputLength++] = code;
    } else if (code < FIRST_STRING_CODE) {
      break;
    } else if (code < nextCode) {
      let source = starts[code]!;
      const last = starts[code + 1]!;
      if (last - source >= MIN_NATIVE_COPY_LENGTH) {
        output.copyWithin(outputLength, source, last);
        outputLength += last - source;
        source = last;
      }
      while (source <= last) output[outputLength++] = output[source++]!;
    } else {
      throw new ImageError('damaged', `LZW code ${code} is not defined; the next is ${nextCode}`);
    }

    nextCode++;
    if (nextCode === 1 << codeWidth && codeWidth < MAX_CODE_WIDTH) codeWidth++;
  }

  cursor.bitOffset = bitOffset;
  cursor.outputLength = outputLength;
  cursor.isFinished = code !== CLEAR_CODE || nextCode === FIRST_STRING_CODE;
}
