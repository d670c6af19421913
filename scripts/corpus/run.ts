// Checks the core against the corpus manifests. Arguments select files by a part of their name.
import { readFile } from 'node:fs/promises';
import path from 'node:path';

import type { VerificationContext } from '../../src/core/context';
import { inspectFile } from '../inspect/inspect-file';
import { loadTrustLists } from '../load-trust-lists';
import { nodeCrypto } from '../node-crypto';
import { CORPUS_DIRECTORY, TRUST_LIST_DIRECTORY } from '../shared-data';
import { compareWithOpenssl } from './compare-with-openssl';
import { findMismatches } from './match-expected';

const MANIFEST_NAMES = ['signed', 'invoices'];
/** The time at which the manifests' expected values hold. */
const CURRENT_TIME = new Date('2027-01-11T00:00:00Z');

interface ManifestEntry {
  file: string;
  expected: unknown;
}

/** In the result, `file` is relative to the corpus directory. */
async function readManifest(name: string): Promise<ManifestEntry[]> {
  const text = await readFile(path.join(CORPUS_DIRECTORY, `${name}.json`), 'utf8');
  const entries: ManifestEntry[] = JSON.parse(text);
  return entries.map(({ file, expected }) => ({ file: path.join(name, file), expected }));
}

async function checkEntry(
  { file, expected }: ManifestEntry,
  context: VerificationContext,
): Promise<string[]> {
  const { report, inspection } = await inspectFile(path.join(CORPUS_DIRECTORY, file), context);
  const signerCertificates = inspection?.signers.flatMap(({ chain }) => chain.slice(0, 1)) ?? [];
  return [...findMismatches(expected, report), ...signerCertificates.flatMap(compareWithOpenssl)];
}

async function runCommand(filters: string[]): Promise<void> {
  const trustLists = await loadTrustLists(TRUST_LIST_DIRECTORY);
  const context = { crypto: nodeCrypto, trustLists, currentTime: CURRENT_TIME };
  const entries = (await Promise.all(MANIFEST_NAMES.map(readManifest)))
    .flat()
    .filter(({ file }) => filters.length === 0 || filters.some((filter) => file.includes(filter)));

  let failedCount = 0;
  for (const entry of entries) {
    const mismatches = await checkEntry(entry, context).catch((error: Error) => [
      String(error.stack),
    ]);
    if (mismatches.length === 0) continue;
    failedCount++;
    console.log([`FAIL ${entry.file}`, ...mismatches].join('\n  '));
  }
  console.log(`${entries.length - failedCount} passed, ${failedCount} failed`);
  if (failedCount > 0 || entries.length === 0) process.exitCode = 1;
}

runCommand(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 2;
});
