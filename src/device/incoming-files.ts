import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads } from 'expo-sharing';
import { AppState, Platform } from 'react-native';

import type { IncomingFile } from '@/services/file-store';

import { moveSharedCopy, type IncomingCopies } from './incoming-copies';
import { isImportableUri } from './incoming-uri';

/** The resolved payloads are not used, because resolving one fetches a shared web URL. */
function takeSharedUris(): string[] {
  const payloads = getSharedPayloads();
  if (payloads.length === 0) return [];
  const uris = payloads
    .filter(({ shareType }) => shareType !== 'text' && shareType !== 'url')
    .map(({ value }) => value)
    .filter(isImportableUri)
    .map((uri) => (Platform.OS === 'ios' ? moveSharedCopy(uri) : uri));
  clearSharedPayloads();
  return uris;
}

/**
 * The native side keeps the latest URL and payloads until they are cleared. That covers a cold
 * start, and an Android activity that is created anew in a running process, which sends no event.
 */
export function subscribeToIncomingFiles(
  incomingCopies: IncomingCopies,
  listener: (file: IncomingFile) => void,
): () => void {
  function reportUri(uri: string): void {
    listener(incomingCopies.retain({ uri, name: null }));
  }

  function reportSharedFiles(): void {
    takeSharedUris().forEach(reportUri);
  }

  function reportUrl(url: string): void {
    if (getLinkingURL() === url) clearInitialURL();
    if (isImportableUri(url)) reportUri(url);
  }

  const initialUrl = getLinkingURL();
  const urlSubscription = addEventListener('url', ({ url }) => {
    // The event for a URL that arrived just before this call is delivered after it.
    const isReported = url === initialUrl && getLinkingURL() === null;
    if (!isReported) reportUrl(url);
    reportSharedFiles();
  });
  // The share extension has no supported way to open the app, so the user may have to.
  const stateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') reportSharedFiles();
  });

  if (initialUrl !== null) reportUrl(initialUrl);
  reportSharedFiles();

  return () => {
    urlSubscription.remove();
    stateSubscription.remove();
  };
}
