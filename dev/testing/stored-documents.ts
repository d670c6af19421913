import type { TrustList } from '@/core/trust-list/schema';
import { StorageFullError } from '@/services/file-store';
import type { Stores } from '@/stores/create-stores';
import type { DocumentsState } from '@/stores/documents/documents-store';
import type { HistoryEntry } from '@/stores/documents/schema';

import { signCms } from '../fixtures/cms/sign-cms';
import { importTestFile, launchTestStores } from './launch-test-stores';
import { createTestDevice, type TestDevice, type TestFile } from './test-device';

export const PROCURA_CONTENT = Buffer.from('Procura speciale');
export const procura: TestFile = { fileName: 'procura.txt.p7m', bytes: signCms(PROCURA_CONTENT) };
export const verbale: TestFile = {
  fileName: 'verbale.txt.p7m',
  bytes: signCms(Buffer.from('Verbale')),
};

interface LaunchedApp {
  device: TestDevice;
  stores: Stores;
  /** In the order of the files. */
  ids: string[];
  documents: DocumentsState;
}

/** Launches the stores on a new device, and imports `files` one second apart. */
export async function launchWithFiles(...files: TestFile[]): Promise<LaunchedApp> {
  const device = createTestDevice();
  const stores = await launchTestStores(device);
  const ids: string[] = [];
  for (const file of files) {
    device.clock.time = new Date(device.clock.time.getTime() + 1000);
    ids.push(await importTestFile(stores, device, file));
  }
  return { device, stores, ids, documents: stores.documents.getState() };
}

export function getEntries({ documents }: Stores): HistoryEntry[] {
  return documents.getState().entries;
}

export function getFileNames(stores: Stores): string[] {
  return getEntries(stores).map(({ source }) => source.fileName);
}

export function reissueList(list: TrustList): TrustList {
  return { ...list, sequenceNumber: list.sequenceNumber + 1 };
}

export function withdrawServices(list: TrustList): TrustList {
  return { ...reissueList(list), anchors: [] };
}

/** From the next launch, the bundled lists are newer and grant no service. */
export function withdrawBundledServices({ services }: TestDevice): void {
  services.trustListSources = services.trustListSources.map((source) => ({
    ...source,
    loadSnapshot: async () => withdrawServices(await source.loadSnapshot()),
  }));
}

/** Reports a full disk for each path that ends with `pathSuffix`. */
export function failWrites({ services: { files } }: TestDevice, pathSuffix: string): void {
  const { writeFile } = files;
  files.writeFile = (path, contents) =>
    path.endsWith(pathSuffix) ? Promise.reject(new StorageFullError()) : writeFile(path, contents);
}
