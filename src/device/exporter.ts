import { randomUUID } from 'expo-crypto';
import { Directory, File } from 'expo-file-system';
import { shareAsync, type SharingOptions } from 'expo-sharing';
import { Platform } from 'react-native';

import { getFileType } from '@/core/container/content-type';
import { BINARY_MIME, findMimeByExtension } from '@/core/container/file-types';
import type { Exporter, ExportOutcome, ExportRequest } from '@/services/exporter';
import type { FileStore } from '@/services/file-store';

import { ensureDirectory, exportsDirectory, getChildFile, removeIfExists } from './paths';
import { classifyWriteError } from './storage-full';

/** Resolves with null when the user cancels. */
async function pickDirectory(): Promise<Directory | null> {
  try {
    return await Directory.pickDirectoryAsync();
  } catch (error) {
    if ((error as { code?: string }).code === 'ERR_PICKER_CANCELLED') return null;
    throw error;
  }
}

/**
 * On iOS, expo-sharing appends the declared type's preferred extension to a name that has another,
 * as in "scan.jpg.jpeg". Such a name is shared undeclared, and the system derives its type.
 */
function getSharingOptions({ fileName, mimeType, uti }: ExportRequest): SharingOptions {
  const hasPreferredExtension = fileName.endsWith(`.${getFileType(mimeType).extension}`);
  return Platform.OS === 'ios' && !hasPreferredExtension ? {} : { mimeType, UTI: uti };
}

/**
 * An Android document provider appends the declared type's extension to a name that has an
 * unrelated one, as in "planimetria.dcf.txt". It appends none for the generic type.
 */
function getSavedMimeType({ fileName, mimeType }: ExportRequest): string {
  const extension = fileName.slice(fileName.lastIndexOf('.') + 1);
  return findMimeByExtension(extension) === mimeType ? mimeType : BINARY_MIME;
}

export function createExporter(files: FileStore): Exporter {
  async function shareFile(request: ExportRequest): Promise<ExportOutcome> {
    const source = new File(await files.getUri(request.path));
    const directory = new Directory(exportsDirectory, randomUUID());
    const copy = getChildFile(directory, request.fileName);
    try {
      ensureDirectory(directory);
      await source.copy(copy);
    } catch (error) {
      throw classifyWriteError(error);
    }
    await shareAsync(copy.uri, getSharingOptions(request));
    return 'presented';
  }

  async function saveToDirectory(request: ExportRequest): Promise<ExportOutcome> {
    const directory = await pickDirectory();
    if (!directory) return 'cancelled';
    const bytes = await files.readBytes(request.path);
    // Unlike a copy into the directory, createFile numbers a name that is already taken.
    const file = directory.createFile(request.fileName, getSavedMimeType(request));
    try {
      await file.write(bytes);
    } catch (error) {
      removeIfExists(file);
      throw classifyWriteError(error);
    }
    return 'saved';
  }

  return {
    // The iOS share sheet offers "Save to Files". Android's cannot save.
    saveFile: Platform.OS === 'ios' ? shareFile : saveToDirectory,
    shareFile,
    removeSharedCopies: async () => removeIfExists(exportsDirectory),
  };
}
