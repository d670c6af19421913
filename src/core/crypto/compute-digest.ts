import { toHex } from '@exodus/bytes/hex.js';

import type { TaskContext } from '../context';
import { findLastCheckpoint, getCheckpoints } from './hash-cache';
import type { CryptoProvider, HashAlgorithm } from './provider';

// react-native-quick-crypto copies each view that it is given, so a slice also bounds that copy.
const SLICE_SIZE = 2 ** 20;

/** Hashes the concatenation of `parts` at once. For content, use `computeDigest`. */
export function hashParts(
  algorithm: HashAlgorithm,
  parts: readonly Uint8Array[],
  crypto: Pick<CryptoProvider, 'createHash'>,
): Uint8Array {
  const hash = crypto.createHash(algorithm);
  for (const part of parts) hash.update(part);
  return hash.digest();
}

/** Hashes the concatenation of `parts`, yielding after each full slice. */
export async function computeDigest(
  algorithm: HashAlgorithm,
  parts: readonly Uint8Array[],
  { crypto, yieldControl, hashCache }: TaskContext,
): Promise<Uint8Array> {
  let hash = crypto.createHash(algorithm);
  for (const [index, part] of parts.entries()) {
    const checkpoints = index === 0 && hashCache ? getCheckpoints(hashCache, part) : null;
    const checkpoint = checkpoints && findLastCheckpoint(checkpoints, algorithm, part.length);
    if (checkpoint) hash = checkpoint.hash.copy();

    for (let offset = checkpoint?.length ?? 0; offset < part.length; offset += SLICE_SIZE) {
      const slice = part.subarray(offset, offset + SLICE_SIZE);
      hash.update(slice);
      checkpoints?.push({ algorithm, length: offset + slice.length, hash: hash.copy() });
      if (slice.length === SLICE_SIZE) await yieldControl?.();
    }
  }
  return hash.digest();
}

/** In lower-case hexadecimal. */
export async function computeSha256Hex(bytes: Uint8Array, context: TaskContext): Promise<string> {
  return toHex(await computeDigest('sha256', [bytes], context));
}
