// The child process of limits.test.ts: opens one file as the app does, and prints the outcome.
import { readFile } from 'node:fs/promises';

import { createVerificationContext } from '../../dev/pki/verification-context';
import { readImageSize } from '../../src/core/image/read-image-size';
import { listDirectoryOffsets } from '../../src/core/image/tiff/directory';
import { openTiffPage } from '../../src/core/image/tiff/open-page';
import { acceptTrustList } from '../../src/core/trust-list/accept-trust-list';
import { OFFICIAL_TRUST_LIST_SOURCES } from '../../src/core/trust-list/official-sources';
import { inspectFile } from '../inspect/inspect-file';

async function openInput(inputType: string, filePath: string): Promise<unknown> {
  const context = createVerificationContext();
  if (inputType === 'document') {
    const { report, inspection } = await inspectFile(filePath, context);
    return { ...report, ...inspection };
  }

  const bytes = await readFile(filePath);
  switch (inputType) {
    case 'image':
      return readImageSize(bytes);
    case 'tiff': {
      const page = openTiffPage(bytes, listDirectoryOffsets(bytes)[0]!);
      return { encodedSize: (await page.encodeFile(async () => {})).length };
    }
    case 'trust-list':
      return acceptTrustList(bytes, OFFICIAL_TRUST_LIST_SOURCES[0]!, null, context);
    default:
      throw new Error(`Unknown input type ${inputType}`);
  }
}

const [inputType = '', filePath = ''] = process.argv.slice(2);

void openInput(inputType, filePath)
  .catch(({ code, message }: Error & { code?: string }) => ({ code, message }))
  .then((outcome) => {
    console.log(JSON.stringify({ outcome, bufferSize: process.memoryUsage().arrayBuffers }));
  });
