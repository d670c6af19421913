import { PLATFORMS, setPlatform } from '../../dev/native-modules/install';

import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { Linking } from 'react-native';

import { launchApp } from '@/launch-app';

import { disk, toPath } from '../../dev/native-modules/disk';
import {
  createFilePayload,
  createTextPayload,
  linkingModule,
  openFile,
  openUrl,
  shareFile,
  sharePayloads,
  sharingModule,
} from '../../dev/native-modules/incoming';
import { createSample } from '../../dev/samples/create-samples';
import { pressButton } from '../../dev/testing/render-app';
import { createTestDevice } from '../../dev/testing/test-device';
import { createFileStore } from './file-store';
import { createIncomingCopies } from './incoming-copies';
import { subscribeToIncomingFiles } from './incoming-files';

// The router's test library disconnects URL events, and these tests are about them.
jest.requireMock('expo-linking').addEventListener = Linking.addEventListener;

let sample;
let app;

beforeAll(async () => {
  sample = await createSample('valid');
});

/** Starts the real routes on the device's storage and incoming files. */
async function startApp() {
  // On Android, expo-sharing replaces a share intent's data with its own URL.
  const shareUrl = sharingModule.payloads.length > 0 ? 'plico://expo-sharing' : null;
  Linking.getInitialURL.mockResolvedValue(linkingModule.url ?? shareUrl);

  const incomingCopies = createIncomingCopies();
  const { services } = createTestDevice({
    files: createFileStore(incomingCopies),
    subscribeToIncomingFiles: (listener) => subscribeToIncomingFiles(incomingCopies, listener),
  });
  app = await renderRouter('./src/app', {
    // Without a location, the router asks the platform for the launch URL.
    initialUrl: null,
    wrapper: launchApp(services),
  });
}

async function launchToSettings() {
  await startApp();
  await pressButton('Settings');
  await screen.findByText('Trust lists');
}

async function expectValidPdf() {
  expect(await screen.findByText('Valid signature')).toBeOnTheScreen();
  const { uri } = (await screen.findByTestId('pdf-view')).props;
  expect(Buffer.from(disk.readFile(toPath(uri))).toString('latin1')).toMatch(/^%PDF/);
}

async function expectBackToLeadHome() {
  await act(() => router.back());
  expect(app.getPathname()).toBe('/');
  expect(router.canGoBack()).toBe(false);
  expect(screen.getByRole('button', { name: new RegExp(sample.fileName) })).toBeOnTheScreen();
}

describe.each(PLATFORMS)('on %s', (platform) => {
  beforeEach(() => setPlatform(platform));

  describe.each([
    ['"Open in"', openFile],
    ['the share sheet', shareFile],
  ])('acceptance check 2: a signed PDF from %s', (_, deliver) => {
    test('opens as valid above Home on a cold start', async () => {
      deliver(sample.fileName, sample.bytes);
      await startApp();
      await expectValidPdf();
      await expectBackToLeadHome();
    });

    test('opens as valid above Home on a warm start', async () => {
      await launchToSettings();
      await act(async () => deliver(sample.fileName, sample.bytes));
      await expectValidPdf();
      await expectBackToLeadHome();
    });
  });

  test('imports every file of one share, and keeps no copy outside the sandbox', async () => {
    const samples = [await createSample('expired'), sample];
    sharePayloads(samples.map(({ fileName, bytes }) => createFilePayload(fileName, bytes)));
    await startApp();
    await screen.findAllByRole('tab');
    const files = disk.listFiles('file:///var');
    expect(files.filter((path) => path.endsWith('/source'))).toHaveLength(2);
    expect(files.filter((path) => !path.includes('/sandbox/'))).toEqual([]);
  });

  test('explains a URI that cannot be read', async () => {
    openUrl('content://com.example.mail.provider/revoked');
    await startApp();
    expect(await screen.findByText('The file could not be read')).toBeOnTheScreen();
  });

  test('explains a share that holds only text', async () => {
    sharePayloads([createTextPayload('In allegato')]);
    await startApp();
    expect(await screen.findByText('Not a signed or supported file')).toBeOnTheScreen();
  });

  test('stays on its screen when a plico: link arrives', async () => {
    await launchToSettings();
    await act(async () => openUrl('plico://import?uri=content://com.example/atto.p7m'));
    expect(app.getPathname()).toBe('/settings');
  });

  test('starts on Home when a plico: link launches it', async () => {
    openUrl('plico://settings');
    await startApp();
    expect(await screen.findByText('Open a .p7m, signed PDF or invoice XML')).toBeOnTheScreen();
    expect(app.getPathname()).toBe('/');
  });
});
