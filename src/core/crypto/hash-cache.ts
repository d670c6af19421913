import type { Hash, HashAlgorithm } from './provider';

/** The state of a hash after the first `length` bytes of a document. */
export interface HashCheckpoint {
  algorithm: HashAlgorithm;
  length: number;
  hash: Hash;
}

/**
 * Every signature of a document covers a prefix of it, and so does the document's own hash. Saved
 * hash states let them all share one pass. `bytes` must not change while the cache is in use.
 */
export interface HashCache {
  bytes: Uint8Array;
  checkpoints: HashCheckpoint[];
}

export function createHashCache(bytes: Uint8Array): HashCache {
  return { bytes, checkpoints: [] };
}

/** The checkpoints that apply to `part`; null unless it is a view of the document's start. */
export function getCheckpoints(cache: HashCache, part: Uint8Array): HashCheckpoint[] | null {
  const isPrefix = part.buffer === cache.bytes.buffer && part.byteOffset === cache.bytes.byteOffset;
  return isPrefix ? cache.checkpoints : null;
}

export function findLastCheckpoint(
  checkpoints: readonly HashCheckpoint[],
  algorithm: HashAlgorithm,
  maxLength: number,
): HashCheckpoint | undefined {
  return checkpoints
    .filter((checkpoint) => checkpoint.algorithm === algorithm && checkpoint.length <= maxLength)
    .sort((left, right) => right.length - left.length)[0];
}
