import { PLATFORMS, setPlatform } from '../../dev/native-modules/install';

import { Directory } from 'expo-file-system';

import { MAX_FILE_SIZE } from '@/core/limits';
import { StorageFullError } from '@/services/file-store';

import { disk } from '../../dev/native-modules/disk';
import { openFile } from '../../dev/native-modules/incoming';
import { createFileStore } from './file-store';
import { createIncomingCopies } from './incoming-copies';

const BYTES = Uint8Array.of(1, 2, 3, 4, 5, 6);
const CONTENT_URI = 'content://com.example.drive/document/acc%3D1%3Bdoc%3D42';

const launchStore = () => createFileStore(createIncomingCopies());

/** Relaunches from the disk state at each instant of `write`, and returns what `read` finds. */
async function readAfterEachKill(write, read) {
  disk.history = [];
  await write(launchStore());
  const results = [];
  for (const entries of [...disk.history]) {
    disk.entries = new Map(entries);
    results.push(await read(launchStore()));
  }
  return new Set(results);
}

describe.each(PLATFORMS)('on %s', (platform) => {
  beforeEach(() => setPlatform(platform));

  test('reads back text written to a new directory', async () => {
    const store = launchStore();
    await store.writeFile('a/b/result.json', '{"nome":"Ștefan"}');
    expect(await store.readText('a/b/result.json')).toBe('{"nome":"Ștefan"}');
  });

  test('writes only the bytes of a view', async () => {
    const store = launchStore();
    await store.writeFile('content.pdf', BYTES.subarray(2, 4));
    expect([...(await store.readBytes('content.pdf'))]).toEqual([3, 4]);
  });

  test('reads null from a missing file', async () => {
    expect(await launchStore().readText('history.json')).toBeNull();
  });

  test('holds the old or the new contents after a kill at any instant', async () => {
    await launchStore().writeFile('history.json', 'old contents');
    const results = await readAfterEachKill(
      (store) => store.writeFile('history.json', 'new contents'),
      (store) => store.readText('history.json'),
    );
    expect(results).toEqual(new Set(['old contents', 'new contents']));
  });

  test('holds a new file whole or not at all after a kill at any instant', async () => {
    const results = await readAfterEachKill(
      (store) => store.writeFile('history.json', 'contents'),
      (store) => store.readText('history.json'),
    );
    expect(results).toEqual(new Set([null, 'contents']));
  });

  test('leaves no file behind when a path is removed after a kill at any instant', async () => {
    await launchStore().writeFile('history.json', 'old contents');
    const results = await readAfterEachKill(
      (store) => store.writeFile('history.json', 'new contents'),
      async (store) => {
        await store.remove('history.json');
        return disk.listFiles().length;
      },
    );
    expect(results).toEqual(new Set([0]));
  });

  test('applies concurrent calls on one path in order', async () => {
    const store = launchStore();
    const [, firstText, , secondText] = await Promise.all([
      store.writeFile('history.json', 'first'),
      store.readText('history.json'),
      store.writeFile('history.json', 'second'),
      store.readText('history.json'),
    ]);
    expect([firstText, secondText]).toEqual(['first', 'second']);
  });

  test.each([
    ['text', 'new contents'],
    ['bytes', BYTES],
  ])('keeps only the old contents when the disk fills while writing %s', async (_, contents) => {
    const store = launchStore();
    await store.writeFile('history.json', 'old');
    disk.freeSpace = 3;
    await expect(store.writeFile('history.json', contents)).rejects.toThrow(StorageFullError);
    expect(await store.readText('history.json')).toBe('old');
    expect(disk.listFiles()).toEqual(['Documents/sandbox/history.json']);
  });

  test('lists subdirectories without files', async () => {
    const store = launchStore();
    await store.writeFile('documents/a/source', BYTES);
    await store.writeFile('documents/history.json', '[]');
    expect(await store.listDirectories('documents')).toEqual(['a']);
  });

  test('lists no replacement of a file after a kill at any instant', async () => {
    await launchStore().writeFile('documents/a/source', BYTES);
    const listings = await readAfterEachKill(
      (store) => store.writeFile('documents/history.json', '[]'),
      async (store) => (await store.listDirectories('documents')).join(),
    );
    expect(listings).toEqual(new Set(['a']));
  });

  test('lists subdirectories without the blocking Directory.list', async () => {
    const store = launchStore();
    await store.writeFile('documents/a/source', BYTES);
    const list = jest.spyOn(Directory.prototype, 'list').mockClear();
    await store.listDirectories('documents');
    expect(list).not.toHaveBeenCalled();
  });

  test('lists nothing in a missing directory', async () => {
    expect(await launchStore().listDirectories('documents')).toEqual([]);
  });

  test('removes a directory tree', async () => {
    const store = launchStore();
    await store.writeFile('documents/a/source', BYTES);
    await store.remove('documents');
    expect(disk.listFiles()).toEqual([]);
  });

  test('removes all of a directory tree or none of it after a kill at any instant', async () => {
    await launchStore().writeFile('documents/a/source', BYTES);
    await launchStore().writeFile('documents/b/source', BYTES);
    const fileCounts = await readAfterEachKill(
      (store) => store.remove('documents'),
      async () => disk.listFiles().length,
    );
    expect(fileCounts).toEqual(new Set([2, 0]));
  });

  test('accepts the removal of a missing path', async () => {
    await expect(launchStore().remove('documents/a')).resolves.toBeUndefined();
  });

  test('copies an incoming file and returns its real name', async () => {
    const store = launchStore();
    const name = 'Procură 100% [finală] #2.pdf.p7m';
    const uri = openFile(name, BYTES);
    expect(await store.copyIncomingFile({ uri, name: null }, 'a/source')).toBe(name);
    expect(await store.readBytes('a/source')).toEqual(BYTES);
  });

  test('refuses a file over the size limit without copying it', async () => {
    const uri = openFile('large.p7m', new Uint8Array(MAX_FILE_SIZE + 1));
    await expect(launchStore().copyIncomingFile({ uri, name: null }, 'a')).rejects.toMatchObject({
      code: 'file_too_large',
    });
    expect(disk.copiedUris).toEqual([]);
  });

  test('accepts a file of exactly the size limit', async () => {
    const uri = openFile('large.p7m', new Uint8Array(MAX_FILE_SIZE));
    expect(await launchStore().copyIncomingFile({ uri, name: null }, 'a')).toBe('large.p7m');
  });

  test('reports a full disk while copying', async () => {
    const uri = openFile('atto.p7m', BYTES);
    disk.freeSpace = 3;
    await expect(launchStore().copyIncomingFile({ uri, name: null }, 'a')).rejects.toThrow(
      StorageFullError,
    );
  });
});

describe('with an Android content URI', () => {
  beforeEach(() => setPlatform('android'));

  const copyContent = (store, name = null) =>
    store.copyIncomingFile({ uri: CONTENT_URI, name }, 'a/source');

  test('refuses an oversized file whose provider reports no size, and keeps none of it', async () => {
    const bytes = new Uint8Array(MAX_FILE_SIZE + 1);
    disk.providerFiles.set(CONTENT_URI, { bytes, displayName: 'a.p7m', reportedSize: 0 });
    await expect(copyContent(launchStore())).rejects.toMatchObject({ code: 'file_too_large' });
    expect(disk.listFiles()).toEqual([]);
  });

  test('copies a file whose display name has a slash', async () => {
    disk.providerFiles.set(CONTENT_URI, { bytes: BYTES, displayName: 'Atto 12/2026.p7m' });
    const store = launchStore();
    await copyContent(store);
    expect(await store.readBytes('a/source')).toEqual(BYTES);
  });

  test('keeps the name that the picker reported', async () => {
    disk.providerFiles.set(CONTENT_URI, { bytes: BYTES, displayName: 'Atto 12/2026.p7m' });
    expect(await copyContent(launchStore(), 'Atto 12/2026.p7m')).toBe('Atto 12/2026.p7m');
  });

  test('rejects a URI whose permission has lapsed', async () => {
    await expect(copyContent(launchStore())).rejects.toThrow('ENOENT');
  });
});
