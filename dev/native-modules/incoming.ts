// Follows the Swift and Kotlin sources of expo-linking, expo-sharing and expo-document-picker.
import { randomUUID } from 'node:crypto';

import type { DocumentPickerResult } from 'expo-document-picker';
import type { SharePayload, SharingOptions } from 'expo-sharing';
import { DeviceEventEmitter, Platform } from 'react-native';

import { CONTAINER_URI, disk, toPath } from './disk';

const SHARE_EXTENSION_URI =
  'file:///private/var/mobile/Containers/Shared/AppGroup/PLICO/Library/Caches/expo-sharing/';
const PRIVATE_CONTAINER_URI = CONTAINER_URI.replace('/var', '/private/var');

export const linkingModule = {
  url: null as string | null,
  getLinkingURL: (): string | null => linkingModule.url,
  clearInitialURL(): void {
    linkingModule.url = null;
  },
};

export const sharingModule = {
  payloads: [] as SharePayload[],
  sharedFiles: [] as { url: string; options: SharingOptions }[],
  getSharedPayloads: (): SharePayload[] => sharingModule.payloads,
  clearSharedPayloads(): void {
    sharingModule.payloads = [];
    disk.removeTree(toPath(SHARE_EXTENSION_URI));
  },
  async shareAsync(url: string, options: SharingOptions): Promise<void> {
    sharingModule.sharedFiles.push({ url, options });
  },
};

export const documentPickerModule = {
  result: { canceled: true, assets: null } as DocumentPickerResult,
  getDocumentAsync: async (): Promise<DocumentPickerResult> => documentPickerModule.result,
};

function addProviderFile(displayName: string, bytes: Uint8Array): string {
  const uri = `content://com.example.mail.provider/attachments/msg%3A${randomUUID()}/0.1`;
  disk.providerFiles.set(uri, { bytes, displayName });
  return uri;
}

/** Returns the URI. iOS delivers a copy in `directoryUri`, and Android the sender's content URI. */
function deliverFile(name: string, bytes: Uint8Array, directoryUri: string): string {
  return Platform.OS === 'ios'
    ? disk.addFile(directoryUri + encodeURIComponent(name), bytes)
    : addProviderFile(name, bytes);
}

/** The event reaches nobody before the app has subscribed, as on a cold start. */
export function openUrl(url: string): void {
  linkingModule.url = url;
  DeviceEventEmitter.emit('url', { url });
}

/** "Open in". Returns the delivered URI. */
export function openFile(name: string, bytes: Uint8Array): string {
  const uri = deliverFile(name, bytes, `${PRIVATE_CONTAINER_URI}Documents/Inbox/`);
  openUrl(uri);
  return uri;
}

export function sharePayloads(payloads: SharePayload[]): void {
  sharingModule.payloads = payloads;
  const url = 'plico://expo-sharing';
  // A share intent has no data, so on Android expo-linking does not record it.
  if (Platform.OS === 'ios') openUrl(url);
  else DeviceEventEmitter.emit('url', { url });
}

export function createFilePayload(name: string, bytes: Uint8Array): SharePayload {
  const value = deliverFile(name, bytes, `${SHARE_EXTENSION_URI}${randomUUID()}/`);
  return { value, shareType: 'file', mimeType: 'application/octet-stream' };
}

export function createTextPayload(text: string): SharePayload {
  return { value: text, shareType: 'text', mimeType: 'text/plain' };
}

/** The share sheet. */
export function shareFile(name: string, bytes: Uint8Array): void {
  sharePayloads([createFilePayload(name, bytes)]);
}

/** Sets the user's choice in the next document picker. */
export function choosePickerFile(name: string, bytes: Uint8Array): void {
  const uri = deliverFile(name, bytes, `${PRIVATE_CONTAINER_URI}tmp/app.plico.viewer-Inbox/`);
  documentPickerModule.result = { canceled: false, assets: [{ uri, name, lastModified: 0 }] };
}
