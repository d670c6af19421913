import { Directory, File } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

import { checkFileSize } from '@/core/inspect-document';
import { StorageFullError, type FileStore, type IncomingFile } from '@/services/file-store';

import { recoverFile, writeAtomically } from './atomic-write';
import type { IncomingCopies } from './incoming-copies';
import { discardedDirectory, removeIfExists, sandboxDirectory, stagingDirectory } from './paths';

const STAGED_FILE_NAME = 'staged';

/** The copy is named as its provider displays it, which no other call reveals on Android. */
async function copyWithDisplayName(source: File, directory: Directory): Promise<File | null> {
  try {
    await source.copy(directory);
  } catch {
    // A display name such as "Atto 12/2026.p7m" is not a valid file name.
    return null;
  }
  return directory.list().find((entry) => entry instanceof File) ?? null;
}

async function copyWithFixedName(source: File, directory: Directory): Promise<File> {
  const copy = new File(directory, STAGED_FILE_NAME);
  await source.copy(copy, { overwrite: true });
  return copy;
}

async function copyIncomingFile({ uri, name }: IncomingFile, destination: File): Promise<string> {
  // `exists` is not read. On Android it opens a content URI on the JavaScript thread, which waits
  // while a cloud provider downloads the file. The copy rejects when `uri` is not readable.
  const source = new File(uri);
  checkFileSize(source.size);

  let displayName = name;
  await writeAtomically(destination, async (directory) => {
    const namedCopy = name === null ? await copyWithDisplayName(source, directory) : null;
    displayName ??= namedCopy?.name ?? null;
    const copy = namedCopy ?? (await copyWithFixedName(source, directory));
    // A document provider that streams reports a size of 0.
    checkFileSize(copy.size);
    return copy;
  });
  return displayName ?? source.name;
}

function writeFile(destination: File, contents: Uint8Array | string): Promise<void> {
  return writeAtomically(destination, async (directory) => {
    const file = new File(directory, STAGED_FILE_NAME);
    await file.write(contents);
    // Android writes bytes with one FileChannel.write, which stops silently when the disk fills.
    if (typeof contents !== 'string' && file.size !== contents.length) {
      throw new StorageFullError(`No space left after ${file.size} of ${contents.length} bytes`);
    }
    return file;
  });
}

/**
 * `Directory.list` blocks the JavaScript thread while it parses each entry's URL and creates its
 * native object. readDirectoryAsync runs on another thread, and returns only names.
 */
async function listDirectories(path: string): Promise<string[]> {
  const directory = new Directory(sandboxDirectory, path);
  if (!directory.exists) return [];
  return (await readDirectoryAsync(directory.uri)).filter((name) => !name.includes('.'));
}

/** A rename is atomic and a recursive deletion is not, so a kill never leaves a part in place. */
function removeDirectory(directory: Directory): void {
  removeIfExists(discardedDirectory);
  directory.moveSync(discardedDirectory);
  discardedDirectory.delete();
}

export function createFileStore(incomingCopies: IncomingCopies): FileStore {
  // Anything here belongs to a write or a removal that a kill interrupted.
  removeIfExists(stagingDirectory);
  removeIfExists(discardedDirectory);

  const lastOperations = new Map<string, Promise<unknown>>();

  /** Native reads and writes run on other threads, so those on one `path` are serialized. */
  async function accessFile<T>(path: string, operate: (file: File) => T | Promise<T>): Promise<T> {
    const start = (): T | Promise<T> => {
      const file = new File(sandboxDirectory, path);
      recoverFile(file);
      return operate(file);
    };
    const operation = (lastOperations.get(path) ?? Promise.resolve()).then(start, start);
    lastOperations.set(path, operation);
    try {
      return await operation;
    } finally {
      if (lastOperations.get(path) === operation) lastOperations.delete(path);
    }
  }

  async function remove(path: string): Promise<void> {
    const directory = new Directory(sandboxDirectory, path);
    if (directory.exists) removeDirectory(directory);
    else await accessFile(path, removeIfExists);
  }

  return {
    copyIncomingFile: (source, path) => accessFile(path, (file) => copyIncomingFile(source, file)),
    releaseIncomingFile: async (file) => incomingCopies.release(file),
    removeIncomingCopies: async () => incomingCopies.removeUnused(),
    readBytes: (path) => accessFile(path, (file) => file.bytes()),
    readText: (path) => accessFile(path, (file) => (file.exists ? file.text() : null)),
    writeFile: (path, contents) => accessFile(path, (file) => writeFile(file, contents)),
    listDirectories,
    remove,
    getUri: (path) => accessFile(path, (file) => file.uri),
  };
}
