import { readFile } from 'node:fs/promises';
import path from 'node:path';

import { acceptTrustList } from '../src/core/trust-list/accept-trust-list';
import {
  OFFICIAL_TRUST_LIST_SOURCES,
  type TrustListSource,
} from '../src/core/trust-list/official-sources';
import type { TrustList } from '../src/core/trust-list/schema';
import { nodeCrypto } from './node-crypto';

const DOWNLOAD_TIMEOUT_MS = 60_000;

/** Reads `it.xml` and `ro.xml` from `directory`. */
export function loadTrustLists(directory: string): Promise<TrustList[]> {
  return Promise.all(OFFICIAL_TRUST_LIST_SOURCES.map((source) => loadTrustList(source, directory)));
}

/** Accepts `<source id>.xml` by the app's own rules. Without `inputDirectory`, downloads it. */
export async function loadTrustList(
  source: TrustListSource,
  inputDirectory?: string,
): Promise<TrustList> {
  const location = inputDirectory ? path.join(inputDirectory, `${source.id}.xml`) : source.url;
  try {
    const bytes = inputDirectory ? await readFile(location) : await downloadList(location);
    return await acceptTrustList(bytes, source, null, { crypto: nodeCrypto });
  } catch (error) {
    throw new Error(`Trust list ${location} is unusable: ${String(error)}`, { cause: error });
  }
}

async function downloadList(url: string): Promise<Uint8Array> {
  const response = await fetch(url, { signal: AbortSignal.timeout(DOWNLOAD_TIMEOUT_MS) });
  if (!response.ok) throw new Error(`HTTP status ${response.status}`);
  return new Uint8Array(await response.arrayBuffer());
}
