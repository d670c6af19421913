import type { TaskContext } from '../context';

const SLICE_SIZE = 2 ** 16;
const SLICES_PER_YIELD = 16;
const GROUP_LENGTH = 4;
const HALF_GROUP = /^[A-Za-z0-9+/]{2}$/;
const OUTSIDE_ALPHABET = /[^A-Za-z0-9+/]+/g;

type Decode = (text: string) => Uint8Array;

interface DecodedSlice {
  bytes: Uint8Array;
  /** The number of characters at the end of the slice that the next slice must read again. */
  unreadLength: number;
  /** The characters of an incomplete group, which go before the next slice. */
  remainder: string;
}

/** The index of the padding or of a PEM footer, whichever comes first; -1 without either. */
function findTextEnd(text: string): number {
  const indexes = [text.indexOf('='), text.indexOf('-')].filter((index) => index >= 0);
  return indexes.length > 0 ? Math.min(...indexes) : -1;
}

/**
 * Decodes up to the last line end, unless that splits a group. Removing line ends first would
 * double the time, and lines nearly always hold whole groups.
 */
function decodeWholeLines(text: string, decode: Decode): DecodedSlice | null {
  const end = text.lastIndexOf('\n', text.length - GROUP_LENGTH) + 1 || text.length - GROUP_LENGTH;
  if (!HALF_GROUP.test(text.slice(end, end + 2))) return null;
  // With half a group more, the result has 3n + 1 bytes exactly when the earlier groups are whole.
  const bytes = decode(text.slice(0, end + 2));
  if (bytes.length % 3 !== 1) return null;
  return { bytes: bytes.subarray(0, -1), unreadLength: text.length - end, remainder: '' };
}

function decodeWholeGroups(text: string, decode: Decode): DecodedSlice {
  const characters = text.replace(OUTSIDE_ALPHABET, '');
  const end = characters.length - (characters.length % GROUP_LENGTH);
  const bytes = decode(characters.slice(0, end));
  return { bytes, unreadLength: 0, remainder: characters.slice(end) };
}

/** Decodes ASCII base64 up to its padding or PEM footer, without holding it all as a string. */
export async function decodeBase64(
  input: Uint8Array,
  { crypto, yieldControl }: TaskContext,
): Promise<Uint8Array> {
  const output = new Uint8Array(Math.ceil((input.length * 3) / GROUP_LENGTH));
  let outputLength = 0;
  let offset = 0;
  let remainder = '';
  const decode: Decode = (text) => crypto.decodeBase64(text, output.subarray(outputLength));
  for (let sliceCount = 1; ; sliceCount++) {
    const text = remainder + crypto.decodeLatin1(input.subarray(offset, offset + SLICE_SIZE));
    const textEnd = findTextEnd(text);
    if (textEnd >= 0 || offset + SLICE_SIZE >= input.length) {
      const bytes = decode(textEnd >= 0 ? text.slice(0, textEnd) : text);
      output.set(bytes, outputLength);
      return output.subarray(0, outputLength + bytes.length);
    }
    const slice = decodeWholeLines(text, decode) ?? decodeWholeGroups(text, decode);
    output.set(slice.bytes, outputLength);
    outputLength += slice.bytes.length;
    offset += SLICE_SIZE - slice.unreadLength;
    remainder = slice.remainder;
    if (sliceCount % SLICES_PER_YIELD === 0) await yieldControl?.();
  }
}
