import { fetch } from 'expo/fetch';

import { MAX_TRUST_LIST_SIZE } from '@/core/limits';
import { TrustListError } from '@/core/trust-list/errors';

/** expo/fetch streams the body, so an oversized list is dropped before it fills the memory. */
export async function downloadTrustList(url: string, signal: AbortSignal): Promise<Uint8Array> {
  // Android's HTTP cache would answer with an earlier list for days after its first download.
  const headers = { 'Cache-Control': 'no-cache' };
  const response = await fetch(url, { signal, headers, credentials: 'omit' });
  if (!response.ok || !response.body) throw new Error(`HTTP status ${response.status} from ${url}`);

  const reader = response.body.getReader();
  const bytes = new Uint8Array(MAX_TRUST_LIST_SIZE);
  let size = 0;
  for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
    if (size + chunk.value.length > MAX_TRUST_LIST_SIZE) {
      await reader.cancel();
      throw new TrustListError('too_large', `${url} exceeds ${MAX_TRUST_LIST_SIZE} bytes`);
    }
    bytes.set(chunk.value, size);
    size += chunk.value.length;
  }
  return bytes.slice(0, size);
}
