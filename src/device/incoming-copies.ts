import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { getLinkingURL } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { Platform } from 'react-native';

import type { IncomingFile } from '@/services/file-store';

import {
  ensureDirectory,
  getChildFile,
  getRelativePath,
  receivedDirectory,
  removeIfExists,
} from './paths';

/** The copies that iOS makes of picked, opened and shared files. Android delivers originals. */
export interface IncomingCopies {
  /** Protects `file` from removeUnused until it is released. */
  retain(file: IncomingFile): IncomingFile;
  release(file: IncomingFile): void;
  removeUnused(): void;
}

/** "Open in" copies to Documents/Inbox, and the picker to tmp/<bundle identifier>-Inbox. */
function listInboxDirectories(): Directory[] {
  if (Platform.OS !== 'ios') return [];
  const temporaryDirectory = new Directory(Paths.document.parentDirectory, 'tmp');
  return [...Paths.document.list(), ...temporaryDirectory.list()].filter(
    (entry): entry is Directory => entry instanceof Directory && entry.name.endsWith('Inbox'),
  );
}

export function isInboxCopy(uri: string): boolean {
  return listInboxDirectories().some((directory) => getRelativePath(directory, uri));
}

/** Moves a share extension's copy out of the directory that clearSharedPayloads deletes. */
export function moveSharedCopy(uri: string): string {
  try {
    const copy = new File(uri);
    const directory = ensureDirectory(new Directory(receivedDirectory, randomUUID()));
    copy.moveSync(getChildFile(directory, copy.name));
    return copy.uri;
  } catch {
    // The import of `uri` then fails and tells the user.
    return uri;
  }
}

export function createIncomingCopies(): IncomingCopies {
  const retainedUris = new Set<string>();

  function retain(file: IncomingFile): IncomingFile {
    retainedUris.add(file.uri);
    return file;
  }

  function release({ uri }: IncomingFile): void {
    retainedUris.delete(uri);
    if (getRelativePath(receivedDirectory, uri)) removeIfExists(new File(uri).parentDirectory);
    else if (isInboxCopy(uri)) removeIfExists(new File(uri));
  }

  function removeUnused(): void {
    // A file that launched the app is not retained until the first subscription reports it.
    const usedUris = [...retainedUris, getLinkingURL() ?? ''];
    for (const directory of [receivedDirectory, ...listInboxDirectories()]) {
      if (!directory.exists) continue;
      const usedNames = usedUris.map((uri) => getRelativePath(directory, uri)?.split('/')[0]);
      for (const entry of directory.list()) {
        if (!usedNames.includes(entry.name)) entry.delete();
      }
    }
    if (getSharedPayloads().length === 0) clearSharedPayloads();
  }

  return { retain, release, removeUnused };
}
