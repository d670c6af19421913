import { randomUUID } from 'expo-crypto';
import { Directory, File } from 'expo-file-system';

import { InspectionError } from '@/core/errors';

import { ensureDirectory, removeIfExists, stagingDirectory } from './paths';
import { classifyWriteError } from './storage-full';

function getReplacement(file: File): File {
  return new File(`${file.uri}.replacement`);
}

/** Completes a replacement of `file` that a kill interrupted. Call it before any access. */
export function recoverFile(file: File): void {
  const replacement = getReplacement(file);
  if (!replacement.exists) return;
  if (file.exists) replacement.delete();
  else replacement.moveSync(file);
}

/**
 * On both platforms `overwrite` deletes the destination and then renames. The complete contents
 * therefore move beside the destination first, where recoverFile finds them.
 */
function replaceFile(destination: File, stagedFile: File): void {
  ensureDirectory(destination.parentDirectory);
  stagedFile.moveSync(getReplacement(destination));
  getReplacement(destination).moveSync(destination, { overwrite: true });
}

/**
 * Replaces `destination` with the file that `stageFile` creates in an empty directory. After a
 * kill at any instant, `destination` recovers with either its old or its new contents.
 */
export async function writeAtomically(
  destination: File,
  stageFile: (directory: Directory) => Promise<File>,
): Promise<void> {
  const directory = new Directory(stagingDirectory, randomUUID());
  try {
    replaceFile(destination, await stageFile(ensureDirectory(directory)));
  } catch (error) {
    throw error instanceof InspectionError ? error : classifyWriteError(error);
  } finally {
    removeIfExists(directory);
  }
}
