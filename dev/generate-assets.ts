import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { snapshotTrustLists } from '../scripts/snapshot-trust-lists';
import { GENERATED_DIRECTORY, SAMPLES_DIRECTORY } from './generated-paths';
import { createSamples } from './samples/create-samples';
import { acceptTestTrustLists } from './trust-lists/signed-lists';
import { createTestTrustListSources } from './trust-lists/sources';

/** The JSON modules that the development entries bundle; see shared/generated-assets.ts. */
const MODULES_DIRECTORY = path.join(GENERATED_DIRECTORY, 'modules');

async function writeModule(name: string, value: unknown): Promise<void> {
  await writeFile(path.join(MODULES_DIRECTORY, `${name}.json`), JSON.stringify(value));
}

async function generateSamples(): Promise<void> {
  const samples = await createSamples();
  for (const { id, fileName, bytes } of samples) {
    await mkdir(path.join(SAMPLES_DIRECTORY, id), { recursive: true });
    await writeFile(path.join(SAMPLES_DIRECTORY, id, fileName), bytes);
    await writeModule(`sample-${id}`, Buffer.from(bytes).toString('base64'));
  }
  await writeModule(
    'samples',
    samples.map(({ id, fileName, description }) => ({ id, fileName, description })),
  );
}

async function generateTestLists(): Promise<void> {
  const lists = await acceptTestTrustLists();
  for (const [index, { id }] of createTestTrustListSources('').entries()) {
    await writeModule(id, lists[index]);
  }
}

async function generateOfficialLists(): Promise<void> {
  const inputDirectory = process.env.TRUST_LIST_DIRECTORY;
  try {
    await snapshotTrustLists({ inputDirectory, outputDirectory: MODULES_DIRECTORY });
    console.log('Trust lists: the official lists and the test lists.');
  } catch (error) {
    console.warn(`Trust lists: the test lists only, so real files show as untrusted.\n${error}`);
    console.warn('Connect to the network, or set TRUST_LIST_DIRECTORY, for the official lists.');
  }
}

/** Writes the samples and the trust lists of the development entries. */
export async function generateAssets(options: { hasOfficialLists: boolean }): Promise<void> {
  await rm(GENERATED_DIRECTORY, { recursive: true, force: true });
  await mkdir(MODULES_DIRECTORY, { recursive: true });
  await generateSamples();
  await generateTestLists();
  if (options.hasOfficialLists) await generateOfficialLists();
}
