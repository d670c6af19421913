import { utf8fromString, utf8toString } from '@exodus/bytes/utf8.js';

import { checkFileSize } from '@/core/inspect-document';
import type { FileStore } from '@/services/file-store';

/** A flat map from path to contents: IndexedDB in the preview, a Map in tests. */
export interface ByteStorage {
  get(path: string): Promise<Uint8Array | undefined>;
  set(path: string, bytes: Uint8Array): Promise<void>;
  delete(paths: string[]): Promise<void>;
  keys(): Promise<string[]>;
}

interface KeyedFileStoreOptions {
  storage: ByteStorage;
  readIncomingFile(uri: string): Promise<Uint8Array>;
  createUri(path: string, bytes: Uint8Array): string;
}

export function createKeyedFileStore({
  storage,
  readIncomingFile,
  createUri,
}: KeyedFileStoreOptions): FileStore {
  async function readBytes(path: string): Promise<Uint8Array> {
    const bytes = await storage.get(path);
    if (!bytes) throw new Error(`No file has path ${path}`);
    return new Uint8Array(bytes);
  }

  async function listDescendants(path: string): Promise<string[]> {
    return (await storage.keys()).filter((key) => key.startsWith(`${path}/`));
  }

  return {
    readBytes,

    async copyIncomingFile({ uri, name }, path) {
      const bytes = await readIncomingFile(uri);
      checkFileSize(bytes.length);
      await storage.set(path, bytes);
      return name ?? uri;
    },

    // An incoming file is read where it is, so there is no copy to remove.
    releaseIncomingFile: async () => undefined,
    removeIncomingCopies: async () => undefined,

    async readText(path) {
      const bytes = await storage.get(path);
      return bytes ? utf8toString(bytes) : null;
    },

    writeFile: (path, contents) =>
      storage.set(path, typeof contents === 'string' ? utf8fromString(contents) : contents.slice()),

    async listDirectories(path) {
      const segmentLists = (await listDescendants(path)).map((key) =>
        key.slice(path.length + 1).split('/'),
      );
      return [...new Set(segmentLists.flatMap((segments) => segments.slice(0, -1)[0] ?? []))];
    },

    remove: async (path) => storage.delete([path, ...(await listDescendants(path))]),

    getUri: async (path) => createUri(path, await readBytes(path)),
  };
}
