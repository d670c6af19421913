import type { TaskContext } from '../context';
import type { HashAlgorithm } from './provider';

const SLICE_SIZE = 2 ** 20;

/** Hashes the concatenation of `parts`, yielding after each full slice. */
export async function computeDigest(
  algorithm: HashAlgorithm,
  parts: readonly Uint8Array[],
  { crypto, yieldControl }: TaskContext,
): Promise<Uint8Array> {
  const hash = crypto.createHash(algorithm);
  for (const part of parts) {
    for (let offset = 0; offset < part.length; offset += SLICE_SIZE) {
      if (offset > 0) await yieldControl?.();
      hash.update(part.subarray(offset, offset + SLICE_SIZE));
    }
  }
  return hash.digest();
}
