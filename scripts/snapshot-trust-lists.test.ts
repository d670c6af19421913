import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startTrustListServer } from '../dev/trust-lists/server';
import {
  acceptTestTrustLists,
  getTestListContent,
  signList,
} from '../dev/trust-lists/signed-lists';
import { createTestTrustListSources } from '../dev/trust-lists/sources';
import { snapshotTrustLists } from './snapshot-trust-lists';

let server;
let directory;
beforeEach(async () => {
  server = await startTrustListServer({ port: 0 });
  directory = mkdtempSync(path.join(tmpdir(), 'plico-snapshot-'));
});
afterEach(async () => {
  await server.close();
  rmSync(directory, { recursive: true });
});

const readSnapshot = (id) => JSON.parse(readFileSync(path.join(directory, `${id}.json`), 'utf8'));

test('writes the accepted list of each downloaded source', async () => {
  const sources = createTestTrustListSources(server.baseUrl);
  await snapshotTrustLists({ sources, outputDirectory: directory });
  expect(['test-it', 'test-ro'].map(readSnapshot)).toEqual(await acceptTestTrustLists());
});

test('reads inputDirectory instead of downloading', async () => {
  const [source] = createTestTrustListSources(server.baseUrl);
  const content = getTestListContent('IT', 'higher_sequence');
  writeFileSync(path.join(directory, 'test-it.xml'), signList(content));
  await snapshotTrustLists({
    sources: [source],
    inputDirectory: directory,
    outputDirectory: directory,
  });
  expect(readSnapshot('test-it').sequenceNumber).toBe(content.sequenceNumber);
});

test('writes nothing when one list is refused', async () => {
  const [italian, romanian] = createTestTrustListSources(server.baseUrl);
  const sources = [italian, { ...romanian, url: `${romanian.url}?mode=bad_signature` }];
  await expect(snapshotTrustLists({ sources, outputDirectory: directory })).rejects.toThrow(
    /test-ro.*digest_mismatch/,
  );
  expect(readdirSync(directory)).toEqual([]);
});
