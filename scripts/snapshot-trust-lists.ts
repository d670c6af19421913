// Writes the trust lists that a release ships. See docs/trust-lists.md.
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { acceptTrustList } from '../src/core/trust-list/accept-trust-list';
import {
  OFFICIAL_TRUST_LIST_SOURCES,
  type TrustListSource,
} from '../src/core/trust-list/official-sources';
import type { TrustList } from '../src/core/trust-list/schema';
import { nodeCrypto } from './node-crypto';

export const SNAPSHOT_DIRECTORY = path.join(__dirname, '../assets/trust-lists');
const DOWNLOAD_TIMEOUT_MS = 60_000;

export interface SnapshotOptions {
  /** Holds `<source id>.xml`. Without it, the lists are downloaded from their publishers. */
  inputDirectory?: string;
  outputDirectory?: string;
  sources?: readonly TrustListSource[];
}

/** Writes `<source id>.json` for every source, or nothing when one list is refused. */
export async function snapshotTrustLists({
  inputDirectory,
  outputDirectory = SNAPSHOT_DIRECTORY,
  sources = OFFICIAL_TRUST_LIST_SOURCES,
}: SnapshotOptions): Promise<TrustList[]> {
  const snapshots = await Promise.all(
    sources.map(async (source) => ({
      id: source.id,
      list: await loadList(source, inputDirectory),
    })),
  );
  await mkdir(outputDirectory, { recursive: true });
  for (const { id, list } of snapshots) {
    await writeFile(path.join(outputDirectory, `${id}.json`), JSON.stringify(list));
  }
  return snapshots.map(({ list }) => list);
}

async function loadList(source: TrustListSource, inputDirectory?: string): Promise<TrustList> {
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

async function runCommand(): Promise<void> {
  const lists = await snapshotTrustLists({ inputDirectory: process.env.TRUST_LIST_DIRECTORY });
  for (const { country, sequenceNumber, issueDate, anchors } of lists) {
    console.log(`${country} no. ${sequenceNumber} of ${issueDate}: ${anchors.length} anchors`);
  }
}

if (require.main === module) {
  runCommand().catch((error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
}
