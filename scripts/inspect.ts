// Runs the app's core on files, and prints one JSON object for each.
import path from 'node:path';
import { parseArgs } from 'node:util';

import type { VerificationContext } from '../src/core/context';
import { createAnchorList } from './inspect/create-anchor-list';
import { inspectFile } from './inspect/inspect-file';
import { createFailureReport } from './inspect/report';
import { loadTrustLists } from './load-trust-lists';
import { nodeCrypto } from './node-crypto';

const USAGE =
  'Usage: npm run inspect -- [--trust-lists DIRECTORY] [--anchor PEM_FILE] [--current-time ISO] FILE...';

/** npm runs scripts in the project root, and names the caller's directory in INIT_CWD. */
function resolveArgument(argument: string): string {
  return path.resolve(process.env.INIT_CWD ?? '.', argument);
}

function parseCurrentTime(text: string | undefined): Date {
  const time = text === undefined ? new Date() : new Date(text);
  if (Number.isNaN(time.getTime())) throw new Error(`--current-time is not an ISO date: ${text}`);
  return time;
}

async function runCommand(): Promise<void> {
  const { values, positionals: filePaths } = parseArgs({
    allowPositionals: true,
    options: {
      'trust-lists': { type: 'string' },
      anchor: { type: 'string', multiple: true },
      'current-time': { type: 'string' },
    },
  });
  if (filePaths.length === 0) throw new Error(USAGE);

  const currentTime = parseCurrentTime(values['current-time']);
  const directory = values['trust-lists'];
  const trustLists = directory ? await loadTrustLists(resolveArgument(directory)) : [];
  if (values.anchor) trustLists.push(await createAnchorList(values.anchor.map(resolveArgument)));
  const context: VerificationContext = { crypto: nodeCrypto, trustLists, currentTime };

  for (const filePath of filePaths) {
    try {
      const { report } = await inspectFile(resolveArgument(filePath), context);
      console.log(JSON.stringify({ filePath, ...report }));
    } catch (error) {
      console.log(JSON.stringify({ filePath, ...createFailureReport(error) }));
      console.error(error);
      process.exitCode = 1;
    }
  }
}

runCommand().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 2;
});
