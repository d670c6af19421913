import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';

import type { Services } from '@/services/services';

import appConfig from '../../app.json';
import { downloadTrustList } from './download-trust-list';
import { createExporter } from './exporter';
import { createFileStore } from './file-store';
import { createIncomingCopies } from './incoming-copies';
import { subscribeToIncomingFiles } from './incoming-files';
import { nativeCrypto } from './native-crypto';
import { NativePdfView } from './native-pdf-view';
import { pickFile } from './pick-file';

/** The services that a release and a development build share. They need no snapshot. */
export function createPlatformServices(): Omit<Services, 'billing' | 'trustListSources'> {
  const incomingCopies = createIncomingCopies();
  const files = createFileStore(incomingCopies);
  return {
    crypto: nativeCrypto,
    files,
    preferences: AsyncStorage,
    exporter: createExporter(files),
    PdfView: NativePdfView,
    appVersion: appConfig.expo.version,
    pickFile: () => pickFile(incomingCopies),
    subscribeToIncomingFiles: (listener) => subscribeToIncomingFiles(incomingCopies, listener),
    downloadTrustList,
    createId: randomUUID,
    getCurrentTime: () => new Date(),
  };
}
