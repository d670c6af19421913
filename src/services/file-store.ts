/** A file outside the sandbox, as the picker or another app delivers it. */
export interface IncomingFile {
  uri: string;
  /** Null when the name is known only after copying, as with Android content URIs. */
  name: string | null;
}

export class StorageFullError extends Error {
  override readonly name = 'StorageFullError';
}

/**
 * The app's private storage, which is excluded from backups. Every `path` is relative to the
 * sandbox, with `/` separators. Writes reject with StorageFullError when the disk is full.
 */
export interface FileStore {
  /**
   * Copies `file` to `path` and resolves with its real name. Rejects with the InspectionError
   * `file_too_large`, without reading it, when it exceeds MAX_FILE_SIZE.
   */
  copyIncomingFile(file: IncomingFile, path: string): Promise<string>;
  /** Removes the copy that the picker or the system made for this app. Never a user's original. */
  releaseIncomingFile(file: IncomingFile): Promise<void>;
  /** Removes every picker, inbox and share extension copy. */
  removeIncomingCopies(): Promise<void>;
  /** Resolves with a new array, which the caller may change. */
  readBytes(path: string): Promise<Uint8Array>;
  /** Resolves with null when `path` does not exist. */
  readText(path: string): Promise<string | null>;
  /** Creates parent directories. After a failure `path` holds its previous contents. */
  writeFile(path: string, contents: Uint8Array | string): Promise<void>;
  /**
   * The names of the subdirectories of `path`; empty when it does not exist. In `path`, every
   * file must have an extension, and no subdirectory may.
   */
  listDirectories(path: string): Promise<string[]>;
  /** Removes a file or a directory tree, if it exists. */
  remove(path: string): Promise<void>;
  /** A URI that the PDF and image views can load. */
  getUri(path: string): Promise<string>;
}
