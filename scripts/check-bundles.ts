// Asserts that the bundles of `npm run build` hold the official lists and no development code.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import path from 'node:path';

import testKeys from '../dev/pki/keys.json';
import { createTestTrustListSources } from '../dev/trust-lists/sources';
import { OFFICIAL_TRUST_LIST_SOURCES } from '../src/core/trust-list/official-sources';
import { trustListSchema } from '../src/core/trust-list/schema';
import { REPOSITORY_ROOT } from './run-expo';
import { SNAPSHOT_DIRECTORY } from './snapshot-trust-lists';

const OUTPUT_DIRECTORY = path.join(REPOSITORY_ROOT, 'dist');
const HERMES_MAGIC_NUMBER = 0x1f1903c103bc1fc6n;
const PRODUCTION_SOURCE_PATTERN = /^\/(index\.tsx|app\.json|src\/|assets\/|node_modules\/)|^\0/;
const TEST_SOURCE_PATTERN = /^\/src\/.*\.test\.|\/node_modules\/(pkijs|pdfjs-dist|idb-keyval)\//;

function readJson<T>(filePath: string): T {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkSources(sources: string[]): void {
  const unexpectedSources = sources.filter(
    (source) => !PRODUCTION_SOURCE_PATTERN.test(source) || TEST_SOURCE_PATTERN.test(source),
  );
  assert.deepEqual(unexpectedSources, []);
  assert.ok(sources.includes('/src/device/device-services.ts'), 'The device services are missing');
}

function checkOfficialLists(bundle: Buffer): void {
  for (const { id } of OFFICIAL_TRUST_LIST_SOURCES) {
    const list = trustListSchema.parse(readJson(path.join(SNAPSHOT_DIRECTORY, `${id}.json`)));
    assert.ok(list.anchors.length > 0, `Trust list ${id} has no anchors`);
    for (const value of [list.sourceSha256, ...list.anchors.map(({ certDer }) => certDer)]) {
      assert.ok(bundle.includes(value), `The bundle lacks part of trust list ${id}`);
    }
  }
}

/** Catches test material that was copied into src/, which the source list cannot show. */
function checkTestMaterial(bundle: Buffer): void {
  const testSigners = createTestTrustListSources('').flatMap((source) => source.signerFingerprints);
  for (const value of [...Object.values(testKeys), ...testSigners]) {
    assert.ok(!bundle.includes(value), `The bundle holds test material: ${value.slice(0, 32)}`);
  }
}

const { fileMetadata } = readJson<{ fileMetadata: Record<string, { bundle: string }> }>(
  path.join(OUTPUT_DIRECTORY, 'metadata.json'),
);
for (const platform of ['ios', 'android']) {
  const metadata = fileMetadata[platform];
  assert.ok(metadata, `dist/ has no ${platform} bundle`);
  const bundlePath = path.join(OUTPUT_DIRECTORY, metadata.bundle);
  const bundle = readFileSync(bundlePath);
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);

  assert.equal(bundle.readBigUInt64LE(), HERMES_MAGIC_NUMBER, `${bundlePath} is not bytecode`);
  checkSources(sources);
  checkOfficialLists(bundle);
  checkTestMaterial(bundle);
  console.log(`${platform}: ${sources.length} modules, ${(bundle.length / 2 ** 20).toFixed(1)} MB`);
}
