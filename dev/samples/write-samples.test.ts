import { mkdtemp, readdir, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { writeSamples } from './write-samples';

let outputDirectory;

beforeEach(async () => {
  outputDirectory = await mkdtemp(path.join(tmpdir(), 'plico-samples-'));
});

afterEach(() => rm(outputDirectory, { recursive: true }));

test('writes a file of its own for each manifest entry', async () => {
  await writeSamples(outputDirectory);

  const manifest = JSON.parse(await readFile(path.join(outputDirectory, 'samples.json'), 'utf8'));
  const expectedNames = [...manifest.map(({ fileName }) => fileName), 'samples.json'];
  expect((await readdir(outputDirectory)).sort()).toEqual(expectedNames.sort());
});
