import type { TaskContext } from '../context';
import type { NativeCodec } from '../crypto/provider';

const SLICE_SIZE = 2 ** 16;
const SLICES_PER_YIELD = 16;
const LINE_FEED = '\n';
const OUTSIDE_ALPHABET = /[^A-Za-z0-9+/]+/g;

interface DecodedSlice {
  bytes: Uint8Array;
  /** Text that belongs to a group which the next slice completes. */
  remainder: string;
}

/** The index of the padding or of a PEM footer, whichever comes first; -1 without either. */
function findTextEnd(text: string): number {
  const indexes = [text.indexOf('='), text.indexOf('-')].filter((index) => index >= 0);
  return indexes.length > 0 ? Math.min(...indexes) : -1;
}

function decodeWholeGroups(text: string, codec: NativeCodec): DecodedSlice {
  // Lines nearly always hold whole groups, and removing their ends costs more than decoding them.
  // Two extra characters yield a length of 3n + 1 exactly when the groups before them are whole.
  const linesLength = text.lastIndexOf(LINE_FEED) + 1 || text.length;
  const bytes = codec.decodeBase64(`${text.slice(0, linesLength)}AA`);
  if (bytes.length % 3 === 1 && text.length - linesLength < SLICE_SIZE) {
    return { bytes: bytes.subarray(0, -1), remainder: text.slice(linesLength) };
  }
  const characters = text.replace(OUTSIDE_ALPHABET, '');
  const groupsLength = characters.length - (characters.length % 4);
  return {
    bytes: codec.decodeBase64(characters.slice(0, groupsLength)),
    remainder: characters.slice(groupsLength),
  };
}

/** Decodes ASCII base64 up to its padding or PEM footer, without holding it all as a string. */
export async function decodeBase64(
  input: Uint8Array,
  { crypto, yieldControl }: TaskContext,
): Promise<Uint8Array> {
  const output = new Uint8Array(Math.ceil((input.length * 3) / 4));
  let outputLength = 0;
  let remainder = '';
  for (let sliceCount = 1; ; sliceCount++) {
    const sliceEnd = sliceCount * SLICE_SIZE;
    const text = remainder + crypto.decodeLatin1(input.subarray(sliceEnd - SLICE_SIZE, sliceEnd));
    const textEnd = findTextEnd(text);
    if (textEnd >= 0 || sliceEnd >= input.length) {
      const bytes = crypto.decodeBase64(textEnd >= 0 ? text.slice(0, textEnd) : text);
      output.set(bytes, outputLength);
      return output.subarray(0, outputLength + bytes.length);
    }
    const slice = decodeWholeGroups(text, crypto);
    output.set(slice.bytes, outputLength);
    outputLength += slice.bytes.length;
    remainder = slice.remainder;
    if (sliceCount % SLICES_PER_YIELD === 0) await yieldControl?.();
  }
}
