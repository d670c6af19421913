import path from 'node:path';

export const CONTAINER_URI = 'file:///var/mobile/Containers/Data/Application/PLICO/';

/** A file's bytes, or null for a directory. */
export type DiskEntries = Map<string, Uint8Array | null>;

/** A file behind a `content:` URI. */
export interface ProviderFile {
  bytes: Uint8Array;
  displayName: string;
  mimeType?: string;
  /** The size that the provider reports, when it is not that of `bytes`. */
  reportedSize?: number;
}

/** The storage behind the FileSystem module. */
class Disk {
  entries: DiskEntries = new Map();
  providerFiles = new Map<string, ProviderFile>();
  /** The state after each change: every instant at which the app can be killed. */
  history: DiskEntries[] = [];
  copiedUris: string[] = [];
  freeSpace = 0;

  reset(): void {
    this.entries = new Map();
    this.providerFiles.clear();
    this.freeSpace = 2 ** 34;
    for (const name of ['Documents', 'Library/Caches', 'tmp']) {
      this.createDirectories(toPath(CONTAINER_URI + name));
    }
    this.history = [];
    this.copiedUris = [];
  }

  createDirectories(directoryPath: string): void {
    if (this.entries.has(directoryPath)) return;
    if (directoryPath !== '/') this.createDirectories(path.posix.dirname(directoryPath));
    this.setEntry(directoryPath, null);
  }

  setEntry(entryPath: string, entry: Uint8Array | null): void {
    this.entries.set(entryPath, entry);
    this.history.push(new Map(this.entries));
  }

  private listTree(rootPath: string): string[] {
    return [...this.entries.keys()].filter((key) => `${key}/`.startsWith(`${rootPath}/`));
  }

  /** Removes one entry at a time, children first, as both platforms do. */
  removeTree(rootPath: string): void {
    for (const entryPath of this.listTree(rootPath).sort().reverse()) {
      this.entries.delete(entryPath);
      this.history.push(new Map(this.entries));
    }
  }

  renameTree(sourcePath: string, destinationPath: string): void {
    if (!this.entries.has(sourcePath)) throw new Error(`ENOENT: ${sourcePath}`);
    for (const entryPath of this.listTree(sourcePath)) {
      const entry = this.entries.get(entryPath) ?? null;
      this.entries.delete(entryPath);
      this.entries.set(destinationPath + entryPath.slice(sourcePath.length), entry);
    }
    this.history.push(new Map(this.entries));
  }

  readFile(filePath: string): Uint8Array {
    const bytes = this.entries.get(filePath);
    if (!bytes) throw new Error(`ENOENT: ${filePath}`);
    return bytes;
  }

  /** Puts a file at `uri`, as the system or another app does. */
  addFile(uri: string, bytes: Uint8Array): string {
    this.createDirectories(path.posix.dirname(toPath(uri)));
    this.setEntry(toPath(uri), bytes);
    return uri;
  }

  /** The paths of all files below `directoryUri`, relative to it. */
  listFiles(directoryUri = CONTAINER_URI): string[] {
    const prefix = `${toPath(directoryUri)}/`;
    return [...this.entries]
      .filter(([entryPath, entry]) => entry && entryPath.startsWith(prefix))
      .map(([entryPath]) => entryPath.slice(prefix.length));
  }
}

/** On iOS, /var is a symbolic link to /private/var. */
export function toPath(uri: string): string {
  const decodedPath = decodeURIComponent(uri.replace(/^file:\/\/(\/private)?/, ''));
  return path.posix.resolve(decodedPath);
}

export const disk = new Disk();
disk.reset();
