import { Directory, File, Paths } from 'expo-file-system';

/** Holds the stored records. The config plugins exclude its parent from backups. */
export const sandboxDirectory = new Directory(Paths.document, 'sandbox');
/** Beside the sandbox, because a rename out of the cache can be a copy on Android. */
export const stagingDirectory = new Directory(Paths.document, 'staging');
/** Where a directory moves to be deleted. */
export const discardedDirectory = new Directory(Paths.document, 'discarded');
export const receivedDirectory = new Directory(Paths.cache, 'received');
export const exportsDirectory = new Directory(Paths.cache, 'exports');

/** `new File(directory, name)` leaves `[`, `]` and `|` unencoded, and Android rejects that URI. */
export function getChildFile(directory: Directory, name: string): File {
  return new File(directory.uri + encodeURIComponent(name));
}

/** iOS reports one location both with and without the `/private` prefix. */
function getNormalizedPath(uri: string): string {
  return Paths.normalize(decodeURIComponent(new URL(uri).pathname)).replace(/^\/private\//, '/');
}

/** The path of `uri` below `directory`, or null when it is not a file URI inside it. */
export function getRelativePath(directory: Directory, uri: string): string | null {
  if (!uri.startsWith('file:')) return null;
  const directoryPath = getNormalizedPath(directory.uri);
  const path = getNormalizedPath(uri);
  return path.startsWith(directoryPath) ? path.slice(directoryPath.length) : null;
}

export function removeIfExists(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

export function ensureDirectory(directory: Directory): Directory {
  directory.create({ intermediates: true, idempotent: true });
  return directory;
}
