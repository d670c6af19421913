import type { ChunkRanges } from '../asn1/ber-cursor';
import type { TaskContext } from '../context';

const CHUNKS_PER_YIELD = 8192;

export interface JoinOptions {
  /** Joins the chunks where they are, so that nested envelopes need one copy between them. */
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
  const view = bytes.subarray(firstStart, firstStart + totalLength);
  if (starts.length <= 1) return view;

  const content = canOverwrite ? view : new Uint8Array(totalLength);
  for (let index = 0, length = 0; index < starts.length; index++) {
    const chunk = bytes.subarray(starts[index], ends[index]);
    content.set(chunk, length);
    length += chunk.length;
    if ((index + 1) % CHUNKS_PER_YIELD === 0) await yieldControl?.();
  }
  return content;
}
