import { getDocumentAsync } from 'expo-document-picker';
import { delMany, get, keys, set } from 'idb-keyval';

import type { Exporter, ExportRequest } from '@/services/exporter';
import { StorageFullError, type IncomingFile } from '@/services/file-store';

import { fetchBytes } from '../shared/fetch-bytes';
import { createKeyedFileStore } from '../shared/keyed-file-store';

export function createBlobUri(bytes: Uint8Array, mimeType?: string): string {
  return URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
}

async function storeBytes(path: string, bytes: Uint8Array): Promise<void> {
  try {
    await set(path, bytes);
  } catch (error) {
    const isQuotaError = error instanceof DOMException && error.name === 'QuotaExceededError';
    throw isQuotaError ? new StorageFullError(`No space for ${path}`) : error;
  }
}

export const browserFiles = createKeyedFileStore({
  storage: { get, set: storeBytes, delete: delMany, keys: () => keys<string>() },
  readIncomingFile: fetchBytes,
  createUri: (_path, bytes) => createBlobUri(bytes),
});

export async function pickBrowserFile(): Promise<IncomingFile | null> {
  const { assets } = await getDocumentAsync({ base64: false });
  return assets?.[0] ? { uri: assets[0].uri, name: assets[0].name } : null;
}

async function downloadFile({ path, fileName, mimeType }: ExportRequest): Promise<'saved'> {
  const link = document.createElement('a');
  link.href = createBlobUri(await browserFiles.readBytes(path), mimeType);
  link.download = fileName;
  link.click();
  return 'saved';
}

/** A download stands in for both the save dialog and the share sheet, and leaves no copy. */
export const browserExporter: Exporter = {
  saveFile: downloadFile,
  shareFile: downloadFile,
  removeSharedCopies: async () => undefined,
};
