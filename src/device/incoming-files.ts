import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';
import { clearSharedPayloads, getSharedPayloads, type SharePayload } from 'expo-sharing';
import { AppState, Platform } from 'react-native';

import type { IncomingFileListener } from '@/services/services';

import { moveSharedCopy, type IncomingCopies } from './incoming-copies';
import { isImportableUri } from './incoming-uri';

function takeFileUris(payloads: SharePayload[]): string[] {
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
  listener: IncomingFileListener,
): () => void {
  function reportUri(uri: string): void {
    listener(incomingCopies.retain({ uri, name: null }));
  }

  function reportSharedFiles(): void {
    // The resolved payloads are not used, because resolving one fetches a shared web URL.
    const payloads = getSharedPayloads();
    if (payloads.length === 0) return;
    const uris = takeFileUris(payloads);
    if (uris.length === 0) listener(null);
    uris.forEach(reportUri);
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
