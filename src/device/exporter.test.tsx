import { PLATFORMS, setPlatform } from '../../dev/native-modules/install';

import { StorageFullError } from '@/services/file-store';

import { disk, toPath } from '../../dev/native-modules/disk';
import { fileSystemModule } from '../../dev/native-modules/file-system';
import { sharingModule } from '../../dev/native-modules/incoming';
import { createExporter } from './exporter';
import { createFileStore } from './file-store';
import { createIncomingCopies } from './incoming-copies';

const BYTES = Uint8Array.of(0x25, 0x50, 0x44, 0x46, 0x00, 0xff);
const REQUEST = {
  path: 'a/content.pdf',
  fileName: 'Atto [1] 100%.pdf',
  mimeType: 'application/pdf',
  uti: 'com.adobe.pdf',
};

async function setUpExporter(platform) {
  setPlatform(platform);
  const files = createFileStore(createIncomingCopies());
  await files.writeFile(REQUEST.path, BYTES);
  return { exporter: createExporter(files), files };
}

describe.each(PLATFORMS)('sharing on %s', (platform) => {
  test('presents a copy with the requested name and type', async () => {
    const { exporter } = await setUpExporter(platform);
    expect(await exporter.shareFile(REQUEST)).toBe('presented');
    const [{ url, options }] = sharingModule.sharedFiles;
    expect(toPath(url).split('/').pop()).toBe(REQUEST.fileName);
    expect(options).toEqual({ mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  });

  test('keeps the copy after the sheet closes and the document is deleted', async () => {
    const { exporter, files } = await setUpExporter(platform);
    await exporter.shareFile(REQUEST);
    await files.remove('a');
    expect(disk.readFile(toPath(sharingModule.sharedFiles[0].url))).toEqual(BYTES);
  });

  test('removes every copy on request', async () => {
    const { exporter } = await setUpExporter(platform);
    await exporter.shareFile(REQUEST);
    await exporter.shareFile(REQUEST);
    await exporter.removeSharedCopies();
    expect(disk.listFiles()).toEqual(['Documents/sandbox/a/content.pdf']);
  });

  test('presents no partial copy when the disk is full', async () => {
    const { exporter } = await setUpExporter(platform);
    disk.freeSpace = 2;
    await expect(exporter.shareFile(REQUEST)).rejects.toThrow(StorageFullError);
    expect(sharingModule.sharedFiles).toEqual([]);
  });
});

test('saving on iOS presents the share sheet', async () => {
  const { exporter } = await setUpExporter('ios');
  expect(await exporter.saveFile(REQUEST)).toBe('presented');
  expect(sharingModule.sharedFiles).toHaveLength(1);
});

test('sharing on iOS declares no type that would add a second extension', async () => {
  const { exporter } = await setUpExporter('ios');
  const jpegType = { mimeType: 'image/jpeg', uti: 'public.jpeg' };
  await exporter.shareFile({ ...REQUEST, ...jpegType, fileName: 'scan.jpg' });
  expect(sharingModule.sharedFiles[0].options).toEqual({});
});

describe('saving on Android', () => {
  const listSavedFiles = () => [...disk.providerFiles.values()];

  beforeEach(() => {
    fileSystemModule.pickedDirectoryUri =
      'content://com.android.externalstorage.documents/tree/primary%3ADocuments';
  });

  test('writes the bytes unchanged into the chosen directory', async () => {
    const { exporter } = await setUpExporter('android');
    expect(await exporter.saveFile(REQUEST)).toBe('saved');
    expect(listSavedFiles()).toEqual([
      { bytes: BYTES, displayName: REQUEST.fileName, mimeType: 'application/pdf' },
    ]);
  });

  test('keeps an existing file of the same name', async () => {
    const { exporter } = await setUpExporter('android');
    await exporter.saveFile(REQUEST);
    await exporter.saveFile(REQUEST);
    expect(listSavedFiles()).toHaveLength(2);
  });

  test('declares no type that would add a second extension', async () => {
    const { exporter } = await setUpExporter('android');
    await exporter.saveFile({ ...REQUEST, fileName: 'planimetria.dcf', mimeType: 'text/plain' });
    expect(listSavedFiles()[0].mimeType).toBe('application/octet-stream');
  });

  test('reports a cancelled directory picker', async () => {
    const { exporter } = await setUpExporter('android');
    fileSystemModule.pickedDirectoryUri = null;
    expect(await exporter.saveFile(REQUEST)).toBe('cancelled');
  });

  test('leaves no empty file when the write fails', async () => {
    const { exporter } = await setUpExporter('android');
    disk.freeSpace = 2;
    await expect(exporter.saveFile(REQUEST)).rejects.toThrow(StorageFullError);
    expect(listSavedFiles()).toEqual([]);
  });
});
