import { Paths } from 'expo-file-system';

import { MAX_FILE_SIZE } from '@/core/limits';
import { StorageFullError } from '@/services/file-store';

/**
 * expo-file-system has no code for a full disk. Android's message names the cause, while the
 * message of iOS is localized, so there the free space decides.
 */
export function classifyWriteError(error: unknown): unknown {
  const message = String(error);
  const isStorageFull =
    /ENOSPC|No space left/.test(message) || Paths.availableDiskSpace < MAX_FILE_SIZE;
  return isStorageFull ? new StorageFullError(message) : error;
}
