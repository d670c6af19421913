import { PLATFORMS, setPlatform } from '../../dev/native-modules/install';

import { AppState, DeviceEventEmitter } from 'react-native';

import { CONTAINER_URI, disk } from '../../dev/native-modules/disk';
import {
  createFilePayload,
  createTextPayload,
  openFile,
  openUrl,
  shareFile,
  sharePayloads,
  sharingModule,
} from '../../dev/native-modules/incoming';
import { createFileStore } from './file-store';
import { createIncomingCopies } from './incoming-copies';
import { subscribeToIncomingFiles } from './incoming-files';

const BYTES = Uint8Array.of(1, 2, 3);
const NAME = 'Atto 100% [1].pdf.p7m';

function subscribe() {
  const incomingCopies = createIncomingCopies();
  const store = createFileStore(incomingCopies);
  const files = [];
  const unsubscribe = subscribeToIncomingFiles(incomingCopies, (file) => files.push(file));
  const importFiles = () =>
    Promise.all(files.map((file, index) => store.copyIncomingFile(file, `${index}`)));
  return { files, importFiles, unsubscribe };
}

describe.each(PLATFORMS)('on %s', (platform) => {
  beforeEach(() => setPlatform(platform));

  describe.each([
    ['"Open in"', openFile],
    ['the share sheet', shareFile],
  ])('from %s', (_, deliver) => {
    test('reports a file on a cold start', async () => {
      deliver(NAME, BYTES);
      expect(await subscribe().importFiles()).toEqual([NAME]);
    });

    test('reports a file on a warm start', async () => {
      const { importFiles } = subscribe();
      deliver(NAME, BYTES);
      expect(await importFiles()).toEqual([NAME]);
    });

    test('keeps a file readable when another arrives before its import', async () => {
      const { importFiles } = subscribe();
      deliver('first.p7m', BYTES);
      deliver('second.p7m', BYTES);
      expect(await importFiles()).toEqual(['first.p7m', 'second.p7m']);
    });

    test('does not report a file again to a later subscription', () => {
      deliver('cold.p7m', BYTES);
      const { unsubscribe } = subscribe();
      deliver('warm.p7m', BYTES);
      unsubscribe();
      expect(subscribe().files).toEqual([]);
    });

    test('leaves a file that arrives between two subscriptions to the second', () => {
      const first = subscribe();
      first.unsubscribe();
      deliver(NAME, BYTES);
      expect([first.files.length, subscribe().files.length]).toEqual([0, 1]);
    });
  });

  test('reports every file of one share', async () => {
    sharePayloads([createFilePayload('a.p7m', BYTES), createFilePayload('b.xml', BYTES)]);
    expect(await subscribe().importFiles()).toEqual(['a.p7m', 'b.xml']);
  });

  test('reports a file once when its event is delivered after the subscription', () => {
    const url = openFile(NAME, BYTES);
    const { files } = subscribe();
    DeviceEventEmitter.emit('url', { url });
    expect(files).toHaveLength(1);
  });

  test('reports the launch URI again when the user opens it again', () => {
    const url = openFile(NAME, BYTES);
    const { files } = subscribe();
    openUrl(url);
    expect(files).toHaveLength(2);
  });

  test('reports a share that did not open the app when the app becomes active', () => {
    const { files } = subscribe();
    sharingModule.payloads = [createFilePayload(NAME, BYTES)];
    AppState.addEventListener.mock.lastCall[1]('active');
    expect(files).toHaveLength(1);
  });

  test('reports no file for shared text that spells a file URI', () => {
    sharePayloads([createTextPayload(createFilePayload(NAME, BYTES).value)]);
    expect(subscribe().files).toEqual([null]);
  });

  test('reports only the file of a share that also holds text', async () => {
    sharePayloads([createTextPayload('In allegato'), createFilePayload(NAME, BYTES)]);
    expect(await subscribe().importFiles()).toEqual([NAME]);
  });

  test.each([
    'https://example.com/atto.p7m',
    'plico://import?uri=content://com.example/atto.p7m',
    'file:///storage/%E0%A4%A',
    `${CONTAINER_URI}Documents/sandbox/history.json`,
    `${CONTAINER_URI.replace('/var', '/private/var')}Documents/sandbox/history.json`,
    `${CONTAINER_URI}Documents/Inbox/..%2Fsandbox/history.json`,
    'content://app.plico.viewer.SharingFileProvider/expo_files/sandbox/history.json',
    'content://0@app.plico.viewer.FileSystemFileProvider/expo_files/sandbox/history.json',
    'content://app%2Eplico.viewer.provider/files/sandbox/history.json',
  ])('ignores %s', (url) => {
    disk.addFile(`${CONTAINER_URI}Documents/Inbox/other.p7m`, BYTES);
    openUrl(url);
    expect(subscribe().files).toEqual([]);
  });
});

describe('with an Android file URI', () => {
  beforeEach(() => setPlatform('android'));

  test('reports a file in shared storage', () => {
    const uri = 'file:///storage/emulated/0/Download/atto.p7m';
    openUrl(uri);
    expect(subscribe().files).toEqual([{ uri, name: null }]);
  });

  test.each([
    'file:///data/data/app.plico.viewer/files/sandbox/history.json',
    'file:///storage/..%2Fdata/user/0/app.plico.viewer/files/sandbox/history.json',
  ])('ignores %s', (uri) => {
    openUrl(uri);
    expect(subscribe().files).toEqual([]);
  });
});
