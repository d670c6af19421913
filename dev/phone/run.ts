// Usage: npm run ios|android -- [options of `expo run`, such as --device]
import { networkInterfaces } from 'node:os';

import appConfig from '../../app.json';
import { runExpo } from '../../scripts/run-expo';
import { generateAssets } from '../generate-assets';
import { LIST_SERVER_PORT } from '../shared/list-server-port';
import { startTrustListServer } from '../trust-lists/server';

/** An address of this machine that a phone on the same network can reach. */
function findLocalAddress(): string {
  const addresses = Object.values(networkInterfaces()).flatMap((entries) => entries ?? []);
  const address = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  return address?.address ?? '127.0.0.1';
}

async function runOnPhone([platform, ...runArgs]: string[]): Promise<void> {
  await generateAssets({ hasOfficialLists: true });
  // The native app is the root project's, so that a development build tests the real configuration.
  await runExpo([`run:${platform}`, '--no-bundler', ...runArgs]);

  const host = findLocalAddress();
  const officialDirectory = process.env.TRUST_LIST_DIRECTORY;
  const listServer = await startTrustListServer({
    port: LIST_SERVER_PORT,
    host,
    officialDirectory,
  });
  try {
    // A connected iPhone opens the project from the QR code; --ios would start a simulator.
    const openArgs = runArgs.includes('--device') ? [] : [`--${platform}`];
    await runExpo(['start', '--dev-client', '--scheme', appConfig.expo.scheme, ...openArgs], {
      cwd: __dirname,
      env: { EXPO_PUBLIC_LIST_SERVER_HOST: host },
    });
  } finally {
    await listServer.close();
  }
}

runOnPhone(process.argv.slice(2)).catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
