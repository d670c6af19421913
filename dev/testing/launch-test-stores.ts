import { createStores, type Stores } from '@/stores/create-stores';
import { launchStores } from '@/stores/launch-stores';

import type { TestDevice, TestFile } from './test-device';

/** The app without its screens, after all of its launch work. */
export async function launchTestStores({ services }: TestDevice): Promise<Stores> {
  const stores = createStores(services);
  await launchStores(stores, services);
  return stores;
}

/** Imports `file`, and resolves with the id of its document. */
export function importTestFile(
  stores: Stores,
  device: TestDevice,
  file: TestFile,
): Promise<string> {
  return stores.documents.getState().importDocument({
    file: device.offerFile(file),
    signal: new AbortController().signal,
    onProgress: () => undefined,
  });
}
