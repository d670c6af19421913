// Writes the trust lists that a release ships. See docs/trust-lists.md.
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import {
  OFFICIAL_TRUST_LIST_SOURCES,
  type TrustListSource,
} from '../src/core/trust-list/official-sources';
import type { TrustList } from '../src/core/trust-list/schema';
import { loadTrustList } from './load-trust-lists';

export const SNAPSHOT_DIRECTORY = path.join(__dirname, '../assets/trust-lists');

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
      list: await loadTrustList(source, inputDirectory),
    })),
  );
  await mkdir(outputDirectory, { recursive: true });
  for (const { id, list } of snapshots) {
    await writeFile(path.join(outputDirectory, `${id}.json`), JSON.stringify(list));
  }
  return snapshots.map(({ list }) => list);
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
