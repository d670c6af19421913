// Builds the trust list snapshot, then the iOS and Android Hermes bundles in dist/.
import { runExpo } from './run-expo';
import { snapshotTrustLists } from './snapshot-trust-lists';

async function buildRelease(): Promise<void> {
  await snapshotTrustLists({ inputDirectory: process.env.TRUST_LIST_DIRECTORY });
  await runExpo(['export', '--platform', 'ios', '--platform', 'android', '--source-maps']);
}

buildRelease().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
