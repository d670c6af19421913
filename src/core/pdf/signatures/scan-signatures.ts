import type { TaskContext } from '../../context';
import { MAX_SIGNER_COUNT } from '../../limits';
import { readOrNull } from '../../read-or-null';
import type { PdfFile } from '../structure/pdf-file';
import { Revision } from '../structure/revision';
import { findLastText } from '../syntax/bytes';
import { PdfStream, toDictionary } from '../syntax/objects';
import { type PdfSignature, readSignature } from './pdf-signature';

const KEY = 'ByteRange';
const SLICE_SIZE = 2 ** 19;
const MAX_MATCH_COUNT = 4 * MAX_SIGNER_COUNT;
/** `/Contents` can come before `/ByteRange`. */
const MAX_HEADER_DISTANCE = 2 ** 18;
const MAX_HEADER_SIZE = 32;

/** A signature dictionary is never compressed, so its key is in the bytes of every signed file. */
export async function findByteRangeOffsets(
  bytes: Uint8Array,
  context: TaskContext,
): Promise<number[]> {
  const offsets: number[] = [];
  for (let start = 0; start < bytes.length; start += SLICE_SIZE) {
    if (start > 0) await context.yieldControl?.();
    const slice = context.crypto.decodeLatin1(
      bytes.subarray(start, start + SLICE_SIZE + KEY.length),
    );
    for (
      let index = slice.indexOf(`/${KEY}`);
      index >= 0;
      index = slice.indexOf(`/${KEY}`, index + 1)
    ) {
      if (offsets.push(start + index) === MAX_MATCH_COUNT) return offsets;
    }
  }
  return offsets;
}

/**
 * Reads the signature dictionary that contains `offset`, without a cross-reference table. Returns
 * null when the object there is readable and is something else.
 */
export function readSignatureNear(
  file: PdfFile,
  lastRevision: Revision | null,
  offset: number,
): PdfSignature | null {
  const revision = lastRevision ?? new Revision(file, file.bytes.length, []);
  const object = readOrNull(() => file.readObject(findObjectStart(file, offset)));
  if (object?.value instanceof PdfStream) return null;
  const outer = toDictionary(object?.value);
  if (!object || !outer || object.end < offset) return readSignature(revision, null, null);
  const dictionary = outer.has(KEY) ? outer : toDictionary(outer.get('V'));
  return dictionary && readSignature(revision, dictionary, null);
}

function findObjectStart({ bytes, crypto }: PdfFile, offset: number): number {
  const keywordOffset = findLastText(bytes, 'obj', offset, MAX_HEADER_DISTANCE);
  const header = crypto.decodeLatin1(
    bytes.subarray(Math.max(0, keywordOffset - MAX_HEADER_SIZE), Math.max(0, keywordOffset)),
  );
  return keywordOffset - (/\d+\s+\d+\s*$/.exec(header)?.[0].length ?? 0);
}
