// Follows FileSystemPath.swift and FileSystemPath.kt of expo-file-system, and their helpers.
import path from 'node:path';

import { Platform } from 'react-native';

import { CONTAINER_URI, disk, toPath, type ProviderFile } from './disk';

interface RelocationOptions {
  overwrite?: boolean;
}

function toUri(entryPath: string): string {
  return `file://${entryPath.split('/').map(encodeURIComponent).join('/')}`;
}

function throwDiskFull(): never {
  throw new Error(
    Platform.OS === 'ios'
      ? 'Impossibile salvare il file perché il volume non dispone di spazio sufficiente.'
      : 'write failed: ENOSPC (No space left on device)',
  );
}

/** Writes in two steps, so that the history holds a partial file. Returns whether all of it fit. */
function writeBytes(filePath: string, bytes: Uint8Array): boolean {
  if (disk.entries.get(path.posix.dirname(filePath)) !== null) {
    throw new Error(`ENOENT: the parent of ${filePath}`);
  }
  const size = Math.min(bytes.length, disk.freeSpace);
  disk.setEntry(filePath, bytes.subarray(0, size >> 1));
  disk.setEntry(filePath, bytes.slice(0, size));
  disk.freeSpace -= size;
  return size === bytes.length;
}

class FileSystemPath {
  constructor(public uri: string) {}

  validatePath(): void {
    // JavaFile passes the URI to java.net.URI.create.
    if (Platform.OS === 'android' && /^file:.*[[\]| ]/.test(this.uri)) {
      throw new Error(`Illegal character in path: ${this.uri}`);
    }
  }

  delete(): void {
    if (disk.providerFiles.delete(this.uri)) return;
    if (!disk.entries.has(toPath(this.uri))) throw new Error(`${this.uri} does not exist`);
    disk.removeTree(toPath(this.uri));
  }
}

class FileSystemDirectory extends FileSystemPath {
  constructor(uri: string) {
    super(uri.replace(/\/?$/, '/'));
  }

  get exists(): boolean {
    return disk.entries.get(toPath(this.uri)) === null;
  }

  create(): void {
    disk.createDirectories(toPath(this.uri));
  }

  /** Both platforms move into a destination that exists, and rename to one that does not. */
  moveSync(destination: FileSystemDirectory): void {
    const childName = destination.exists ? path.posix.basename(toPath(this.uri)) : '';
    disk.renameTree(toPath(this.uri), path.posix.join(toPath(destination.uri), childName));
  }

  /** Only for a picked directory, whose provider numbers a name that is taken. */
  createFile(name: string, mimeType: string): { uri: string } {
    const isTaken = [...disk.providerFiles.values()].some((file) => file.displayName === name);
    const displayName = isTaken ? name.replace(/\.[^.]*$/, ' (1)$&') : name;
    const uri = `${this.uri}document/${encodeURIComponent(displayName)}`;
    disk.providerFiles.set(uri, { bytes: new Uint8Array(), displayName, mimeType });
    return { uri };
  }

  listAsRecords(): { isDirectory: boolean; uri: string }[] {
    if (!this.exists) throw new Error(`${this.uri} does not exist`);
    return [...disk.entries]
      .filter(([entryPath]) => path.posix.dirname(entryPath) === toPath(this.uri))
      .map(([entryPath, entry]) => ({ isDirectory: entry === null, uri: toUri(entryPath) }));
  }
}

class FileSystemFile extends FileSystemPath {
  private get providerFile(): ProviderFile | undefined {
    return disk.providerFiles.get(this.uri);
  }

  private readContents(): Uint8Array {
    return this.providerFile?.bytes ?? disk.readFile(toPath(this.uri));
  }

  /** With `overwrite`, the destination is deleted in a step of its own. */
  private prepareDestination(destination: FileSystemPath, options?: RelocationOptions): string {
    let destinationPath = toPath(destination.uri);
    if (destination instanceof FileSystemDirectory) {
      const name = this.providerFile?.displayName ?? path.posix.basename(toPath(this.uri));
      if (name.includes('/')) throw new Error('Source file name is not a single path segment');
      destinationPath += `/${name}`;
    }
    if (disk.entries.has(destinationPath)) {
      if (!options?.overwrite) throw new Error(`${destinationPath} already exists`);
      disk.removeTree(destinationPath);
    }
    return destinationPath;
  }

  get exists(): boolean {
    return Boolean(this.providerFile ?? disk.entries.get(toPath(this.uri)));
  }

  get size(): number {
    return this.exists ? (this.providerFile?.reportedSize ?? this.readContents().length) : 0;
  }

  async bytes(): Promise<Uint8Array> {
    return this.readContents().slice();
  }

  async text(): Promise<string> {
    return Buffer.from(this.readContents()).toString();
  }

  async write(contents: string | Uint8Array): Promise<void> {
    const bytes = new Uint8Array(Buffer.from(contents));
    if (this.providerFile) {
      if (bytes.length > disk.freeSpace) throwDiskFull();
      this.providerFile.bytes = bytes;
      return;
    }
    const isShortWriteSilent = Platform.OS === 'android' && typeof contents !== 'string';
    if (!writeBytes(toPath(this.uri), bytes) && !isShortWriteSilent) throwDiskFull();
  }

  async copy(destination: FileSystemPath, options?: RelocationOptions): Promise<void> {
    const destinationPath = this.prepareDestination(destination, options);
    disk.copiedUris.push(this.uri);
    if (!writeBytes(destinationPath, this.readContents())) throwDiskFull();
  }

  moveSync(destination: FileSystemPath, options?: RelocationOptions): void {
    const destinationPath = this.prepareDestination(destination, options);
    disk.renameTree(toPath(this.uri), destinationPath);
    this.uri = toUri(destinationPath);
  }
}

export const legacyFileSystemModule = {
  async readDirectoryAsync(directoryUri: string): Promise<string[]> {
    const records = new FileSystemDirectory(directoryUri).listAsRecords();
    return records.map(({ uri }) => path.posix.basename(toPath(uri)));
  },
};

export const fileSystemModule = {
  FileSystemFile,
  FileSystemDirectory,
  documentDirectory: `${CONTAINER_URI}Documents/`,
  cacheDirectory: `${CONTAINER_URI}Library/Caches/`,
  get availableDiskSpace(): number {
    return disk.freeSpace;
  },
  /** The user's choice. Null cancels the picker. */
  pickedDirectoryUri: null as string | null,
  async pickDirectoryAsync(): Promise<{ uri: string }> {
    if (this.pickedDirectoryUri !== null) return { uri: this.pickedDirectoryUri };
    const error = new Error('The file picker was cancelled by the user');
    throw Object.assign(error, { code: 'ERR_PICKER_CANCELLED' });
  },
};
