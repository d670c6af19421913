import { randomUUID } from 'expo-crypto';
import { Directory, File } from 'expo-file-system';

import { ensureDirectory, receivedDirectory } from '@/device/paths';
import { createPlatformServices } from '@/device/platform-services';

import { registerDevelopmentApp } from '../shared/register-development-app';

registerDevelopmentApp({
  services: createPlatformServices(),
  serverHost: process.env.EXPO_PUBLIC_LIST_SERVER_HOST ?? '127.0.0.1',
  async createIncomingFile(name, bytes) {
    const directory = ensureDirectory(new Directory(receivedDirectory, randomUUID()));
    const file = new File(directory, 'sample');
    await file.write(bytes);
    return { uri: file.uri, name };
  },
});
