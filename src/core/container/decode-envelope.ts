import type { TaskContext } from '../context';
import { detectContentInfoType } from './content-info-type';
import { decodeBase64 } from './decode-base64';
import { detectUtf16, narrowUtf16, readHead } from './read-head';

const MAX_BASE64_LAYER_COUNT = 3;
const PROBE_SIZE = 4096;
const LEADING_SPACE = String.raw`(?:\xef\xbb\xbf|\s)*`;
// Any other header field makes the content a mail message, which is a document in its own right.
const MIME_HEADERS = String.raw`(?:(?:MIME-Version|Content-[\w-]+):.*\r?\n(?:[ \t].*\r?\n)*)*`;
const PEM_HEADERS = String.raw`(?:-{4,5} ?BEGIN.*?-{4,5}\s*(?:[\w-]+:.*\r?\n)*)?`;
/** What transport and text encodings put before an envelope. Every part is optional. */
const PREAMBLE = new RegExp(String.raw`^${LEADING_SPACE}${MIME_HEADERS}\s*${PEM_HEADERS}\s*`, 'i');
const BASE64_GROUP = /^[A-Za-z0-9+/]{4}/;

function removePreamble(bytes: Uint8Array): Uint8Array {
  const byteOrder = detectUtf16(bytes);
  const text = byteOrder ? narrowUtf16(bytes, byteOrder) : bytes;
  return text.subarray(PREAMBLE.exec(readHead(text))?.[0].length);
}

/** Removes text encodings until binary SignedData appears. Null when it never does. */
async function removeEncodings(
  input: Uint8Array,
  context: TaskContext,
): Promise<Uint8Array | null> {
  let bytes = removePreamble(input);
  for (let layerCount = 0; detectContentInfoType(bytes) !== 'signed_data'; layerCount++) {
    if (layerCount === MAX_BASE64_LAYER_COUNT || !BASE64_GROUP.test(readHead(bytes))) return null;
    bytes = removePreamble(await decodeBase64(bytes, context));
  }
  return bytes;
}

/**
 * The binary CMS SignedData that `bytes` hold, as they are or in PEM or base64; null for any other
 * content. The result is a view of `bytes` when they are binary.
 */
export async function decodeEnvelope(
  bytes: Uint8Array,
  context: TaskContext,
): Promise<Uint8Array | null> {
  const isEnvelope = (await removeEncodings(bytes.subarray(0, PROBE_SIZE), context)) !== null;
  return isEnvelope ? removeEncodings(bytes, context) : null;
}
