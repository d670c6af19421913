// The browser preview: the app's own routes and core, on browser stand-ins for the phone.
import AsyncStorage from '@react-native-async-storage/async-storage';

import { version } from '../../package.json';
import { fetchBytes } from '../shared/fetch-bytes';
import { registerDevelopmentApp } from '../shared/register-development-app';
import { browserCrypto } from './browser-crypto';
import { browserExporter, browserFiles, createBlobUri, pickBrowserFile } from './browser-files';
import { BrowserPdfView } from './browser-pdf-view';
import { subscribeToDroppedFiles } from './dropped-files';

registerDevelopmentApp({
  services: {
    crypto: browserCrypto,
    files: browserFiles,
    preferences: AsyncStorage,
    exporter: browserExporter,
    PdfView: BrowserPdfView,
    appVersion: version,
    pickFile: pickBrowserFile,
    subscribeToIncomingFiles: subscribeToDroppedFiles,
    downloadTrustList: fetchBytes,
    createId: () => crypto.randomUUID(),
    getCurrentTime: () => new Date(),
  },
  serverHost: '127.0.0.1',
  createIncomingFile: async (name, bytes) => ({ name, uri: createBlobUri(bytes) }),
});
