// Usage: npm run dev -- [--test-lists-only] [options of `expo start`]
import { cp } from 'node:fs/promises';
import path from 'node:path';

import { runExpo } from '../scripts/run-expo';
import { generateAssets } from './generate-assets';
import { LIST_SERVER_PORT } from './shared/list-server-port';
import { startTrustListServer } from './trust-lists/server';

const PREVIEW_DIRECTORY = path.join(__dirname, 'preview');
const TEST_LISTS_ONLY_FLAG = '--test-lists-only';

/** Metro cannot bundle pdf.js, so the preview loads it as static files. */
async function copyPdfRenderer(): Promise<void> {
  const packageDirectory = path.dirname(require.resolve('pdfjs-dist/package.json'));
  for (const name of ['build/pdf.min.mjs', 'build/pdf.worker.min.mjs', 'standard_fonts', 'wasm']) {
    const destination = path.join(PREVIEW_DIRECTORY, 'public/pdfjs', path.basename(name));
    await cp(path.join(packageDirectory, name), destination, { recursive: true });
  }
}

async function startPreview(args: string[]): Promise<void> {
  await generateAssets({ hasOfficialLists: !args.includes(TEST_LISTS_ONLY_FLAG) });
  await copyPdfRenderer();
  const officialDirectory = process.env.TRUST_LIST_DIRECTORY;
  const listServer = await startTrustListServer({ port: LIST_SERVER_PORT, officialDirectory });
  try {
    console.log('Open the address below in Chromium, at phone size.');
    const expoArgs = args.filter((argument) => argument !== TEST_LISTS_ONLY_FLAG);
    await runExpo(['start', '--web', '--localhost', ...expoArgs], {
      cwd: PREVIEW_DIRECTORY,
      env: { EXPO_UNSTABLE_HEADLESS: '1' },
    });
  } finally {
    await listServer.close();
  }
}

startPreview(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
