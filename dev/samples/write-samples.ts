import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { createSamples } from './create-samples';

/** Writes every sample under its `fileName`, and the manifest `samples.json`. */
export async function writeSamples(outputDirectory: string): Promise<void> {
  const samples = await createSamples();
  await mkdir(outputDirectory, { recursive: true });
  for (const { fileName, bytes } of samples) {
    await writeFile(path.join(outputDirectory, fileName), bytes);
  }
  const manifest = samples.map(({ id, fileName, description }) => ({ id, fileName, description }));
  await writeFile(path.join(outputDirectory, 'samples.json'), JSON.stringify(manifest, null, 2));
}
