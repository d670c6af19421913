import type { TaskContext } from '../context';
import { detectContentInfoType } from './content-info-type';
import { decodeBase64 } from './decode-base64';
import { detectUtf16, narrowUtf16, readHead } from './read-head';

const MAX_BASE64_LAYER_COUNT = 3;
const PROBE_SIZE = 4096;
// Byte order marks, whitespace and a PEM header with any label, when base64 follows them.
const BASE64_PREAMBLE = /^(\xef\xbb\xbf|\s)*(-{4,5} ?BEGIN[^\r\n]*?-{4,5}\s*)?(?=[A-Za-z0-9+/]{4})/;

/** Removes text encodings until binary SignedData appears. Null when it never does. */
async function removeEncodings(
  input: Uint8Array,
  context: TaskContext,
): Promise<Uint8Array | null> {
  let bytes = input;
  for (let layerCount = 0; detectContentInfoType(bytes) !== 'signed_data'; layerCount++) {
    if (layerCount === MAX_BASE64_LAYER_COUNT) return null;
    const byteOrder = detectUtf16(bytes);
    const text = byteOrder ? narrowUtf16(bytes, byteOrder) : bytes;
    const preamble = BASE64_PREAMBLE.exec(readHead(text));
    if (!preamble) return null;
    bytes = await decodeBase64(text.subarray(preamble[0].length), context);
  }
  return bytes;
}

/**
 * The binary CMS SignedData that `bytes` hold, as they are or in PEM or base64; null for any other
 * content. The result shares memory with `bytes` only when it is `bytes` itself.
 */
export async function decodeEnvelope(
  bytes: Uint8Array,
  context: TaskContext,
): Promise<Uint8Array | null> {
  const isEnvelope = (await removeEncodings(bytes.subarray(0, PROBE_SIZE), context)) !== null;
  return isEnvelope ? removeEncodings(bytes, context) : null;
}
