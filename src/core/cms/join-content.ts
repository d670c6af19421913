import type { ChunkRanges } from '../asn1/ber-cursor';
import type { TaskContext } from '../context';

const CHUNKS_PER_YIELD = 8192;

export interface JoinOptions {
  /** Joins the chunks where they are, rather than in a copy of `bytes`. */
  canOverwrite: boolean;
}

/** The content that `chunks` locate in `bytes`. A single chunk is returned as a view. */
export async function joinContent(
  bytes: Uint8Array,
  { starts, ends, totalLength }: ChunkRanges,
  { canOverwrite }: JoinOptions,
  { yieldControl }: TaskContext,
): Promise<Uint8Array> {
  const firstStart = starts[0] ?? 0;
  const joinedBytes = canOverwrite || starts.length <= 1 ? bytes : new Uint8Array(bytes);
  for (let index = 1, offset = ends[0] ?? 0; index < starts.length; index++) {
    const start = starts[index] ?? 0;
    const end = ends[index] ?? 0;
    joinedBytes.copyWithin(offset, start, end);
    offset += end - start;
    if (index % CHUNKS_PER_YIELD === 0) await yieldControl?.();
  }
  return joinedBytes.subarray(firstStart, firstStart + totalLength);
}
