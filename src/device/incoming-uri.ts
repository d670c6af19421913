import { Directory, Paths } from 'expo-file-system';
import { Platform } from 'react-native';

import appConfig from '../../app.json';
import { isInboxCopy } from './incoming-copies';
import { getRelativePath } from './paths';

/** Android's private files have many aliases, so only shared storage is accepted. */
const SHARED_STORAGE_URIS = ['file:///storage/', 'file:///sdcard/'];

function isOwnContentProvider(uri: string): boolean {
  const authority = decodeURIComponent(new URL(uri).hostname);
  return authority.includes(`${appConfig.expo.android.package}.`);
}

function isExternalFile(uri: string): boolean {
  if (Platform.OS === 'ios') {
    return isInboxCopy(uri) || getRelativePath(Paths.document.parentDirectory, uri) === null;
  }
  return SHARED_STORAGE_URIS.some((root) => getRelativePath(new Directory(root), uri));
}

/** Whether `uri` names a file of another app. A sender must not make the app read its own records. */
export function isImportableUri(uri: string): boolean {
  try {
    if (uri.startsWith('content://')) return !isOwnContentProvider(uri);
    return uri.startsWith('file:') && isExternalFile(uri);
  } catch {
    // The URI or its percent-encoding is malformed.
    return false;
  }
}
