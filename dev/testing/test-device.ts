import { randomUUID } from 'node:crypto';

import { createElement } from 'react';

import type { ExportRequest } from '@/services/exporter';
import type { IncomingFile } from '@/services/file-store';
import type { IncomingFileListener, KeyValueStore, Services } from '@/services/services';

import { nodeCrypto } from '../../scripts/node-crypto';
import { CURRENT_TIME } from '../pki/verification-context';
import { CONTROL_SETTINGS_KEY } from '../shared/control-settings';
import { createFakeBilling } from '../shared/fake-billing';
import { createKeyedFileStore } from '../shared/keyed-file-store';
import { acceptTestTrustLists } from '../trust-lists/signed-lists';
import { createTestTrustListSources } from '../trust-lists/sources';

export interface TestFile {
  fileName: string;
  bytes: Uint8Array;
}

/** An in-memory phone. Passing the same one to a second app simulates a restart. */
export interface TestDevice {
  services: Services;
  /** Contents by sandbox path. */
  sandbox: Map<string, Uint8Array>;
  exportedFiles: (ExportRequest & { bytes: Uint8Array })[];
  clock: { time: Date };
  /** Makes `file` readable by URI, as another app would. */
  offerFile(file: TestFile): IncomingFile;
  /** Delivers `file` as the share sheet does. */
  shareFile(file: IncomingFile): void;
}

const testLists = acceptTestTrustLists();

function createMemoryPreferences(): KeyValueStore {
  const values = new Map([[CONTROL_SETTINGS_KEY, JSON.stringify({ billingDelayMs: 0 })]]);
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
  };
}

export function createTestDevice(
  overrides: Partial<Services> = {},
  listServerUrl = '',
): TestDevice {
  const sandbox = new Map<string, Uint8Array>();
  const offeredFiles = new Map<string, Uint8Array>();
  const exportedFiles: TestDevice['exportedFiles'] = [];
  const clock = { time: CURRENT_TIME };
  const preferences = createMemoryPreferences();
  let incomingFileListener: IncomingFileListener | null = null;

  const files = createKeyedFileStore({
    storage: {
      get: async (path) => sandbox.get(path),
      set: async (path, bytes) => void sandbox.set(path, bytes),
      delete: async (paths) => paths.forEach((path) => sandbox.delete(path)),
      keys: async () => [...sandbox.keys()],
    },
    readIncomingFile: async (uri) =>
      offeredFiles.get(uri) ?? Promise.reject(new Error(`No permission to read ${uri}`)),
    createUri: (path) => `file:///sandbox/${path}`,
  });

  async function exportFile(request: ExportRequest): Promise<'saved'> {
    exportedFiles.push({ ...request, bytes: await files.readBytes(request.path) });
    return 'saved';
  }

  const services: Services = {
    crypto: nodeCrypto,
    files,
    preferences,
    exporter: { saveFile: exportFile, shareFile: exportFile, removeSharedCopies: async () => {} },
    billing: createFakeBilling(preferences, () => clock.time),
    trustListSources: createTestTrustListSources(listServerUrl).map((source, index) => ({
      ...source,
      loadSnapshot: async () => (await testLists)[index]!,
    })),
    // A host element, so that a test can read its props and fire its callbacks.
    PdfView: (props) => createElement('PdfView', { ...props, testID: 'pdf-view' }),
    appVersion: '1.0.0',
    pickFile: async () => null,
    subscribeToIncomingFiles(listener) {
      incomingFileListener = listener;
      return () => (incomingFileListener = null);
    },
    downloadTrustList: () => Promise.reject(new Error('The network is unreachable')),
    createId: randomUUID,
    getCurrentTime: () => clock.time,
    ...overrides,
  };

  return {
    services,
    sandbox,
    exportedFiles,
    clock,
    offerFile({ fileName, bytes }) {
      const uri = `content://mail/${offeredFiles.size}`;
      offeredFiles.set(uri, bytes);
      return { uri, name: fileName };
    },
    shareFile: (file) => void incomingFileListener?.(file),
  };
}
