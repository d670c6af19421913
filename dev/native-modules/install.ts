// Replaces the native half of the Expo libraries in a test, and leaves their JavaScript as it is.
// Import this file before any module that uses those libraries.
import { randomUUID } from 'node:crypto';

import { beforeEach, jest } from '@jest/globals';
import { DeviceEventEmitter, Linking, Platform } from 'react-native';

import { disk } from './disk';
import { fileSystemModule, legacyFileSystemModule } from './file-system';
import { documentPickerModule, linkingModule, sharingModule } from './incoming';

const NATIVE_MODULES: Record<string, object> = {
  ExpoCrypto: { randomUUID },
  ExpoDocumentPicker: documentPickerModule,
  ExpoLinking: linkingModule,
  ExpoSharing: sharingModule,
  FileSystem: fileSystemModule,
};

const modulesCore = jest.requireMock<{ requireNativeModule(name: string): object }>(
  'expo-modules-core',
);
const requireDefaultModule = modulesCore.requireNativeModule;
modulesCore.requireNativeModule = (name) => NATIVE_MODULES[name] ?? requireDefaultModule(name);

// jest-expo replaces the JavaScript of the legacy API too, which only forwards its calls.
Object.assign(jest.requireMock<object>('expo-file-system/legacy'), legacyFileSystemModule);

Linking.addEventListener = (type, listener) => DeviceEventEmitter.addListener(type, listener);

export const PLATFORMS = ['ios', 'android'] as const;

export function setPlatform(platform: (typeof PLATFORMS)[number]): void {
  jest.replaceProperty(Platform, 'OS', platform);
}

beforeEach(() => {
  setPlatform('ios');
  disk.reset();
  DeviceEventEmitter.removeAllListeners('url');
  fileSystemModule.pickedDirectoryUri = null;
  linkingModule.url = null;
  sharingModule.payloads = [];
  sharingModule.sharedFiles = [];
  documentPickerModule.result = { canceled: true, assets: null };
});
