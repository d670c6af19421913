import { StorageFullError } from '@/services/file-store';

import { signCms } from '../../../dev/fixtures/cms/sign-cms';
import { importTestFile, launchTestStores } from '../../../dev/testing/launch-test-stores';
import {
  failWrites,
  getEntries,
  getFileNames,
  launchWithFiles,
  procura,
  PROCURA_CONTENT,
  verbale,
} from '../../../dev/testing/stored-documents';
import { createTestDevice } from '../../../dev/testing/test-device';
import { createStores } from '../create-stores';
import { getContentPath, getSourcePath } from './paths';

describe('import', () => {
  test('stores the enclosed bytes unchanged', async () => {
    const { device, stores } = await launchWithFiles(procura);
    const contentPath = getContentPath(stores.documents.getState().openedDocument);
    expect(Buffer.from(device.sandbox.get(contentPath))).toEqual(PROCURA_CONTENT);
  });

  test('keeps the source of a chunked envelope unchanged, and recognizes it again', async () => {
    const file = { ...procura, bytes: signCms(PROCURA_CONTENT, { chunkSize: 4 }) };
    const expectedSource = Buffer.from(file.bytes);
    const { device, ids } = await launchWithFiles(file, file);
    expect(ids[1]).toBe(ids[0]);
    expect(Buffer.from(device.sandbox.get(getSourcePath(ids[0])))).toEqual(expectedSource);
  });

  test('lists the newest document first', async () => {
    const { stores } = await launchWithFiles(procura, verbale);
    expect(getFileNames(stores)).toEqual(['verbale.txt.p7m', 'procura.txt.p7m']);
  });

  test('moves the row of a file that is opened again to the top', async () => {
    const { stores } = await launchWithFiles(procura, verbale, procura);
    expect(getFileNames(stores)).toEqual(['procura.txt.p7m', 'verbale.txt.p7m']);
  });

  test('keeps one directory for a file that is opened twice', async () => {
    const { device, ids } = await launchWithFiles(procura, procura);
    expect(await device.services.files.listDirectories('documents')).toEqual([ids[0]]);
  });

  test('keeps two envelopes of the same size and content apart', async () => {
    const signedLater = signCms(PROCURA_CONTENT, { signingTime: '2027-01-09T10:00:00Z' });
    expect(signedLater).toHaveLength(procura.bytes.length);
    const { stores } = await launchWithFiles(procura, { ...procura, bytes: signedLater });
    expect(getEntries(stores)).toHaveLength(2);
  });

  test('removes direction overrides from the file name', async () => {
    const { stores } = await launchWithFiles({ ...procura, fileName: 'atto\u202Efdp.exe' });
    expect(getFileNames(stores)).toEqual(['attofdp.exe']);
  });

  test('builds no path from the file name', async () => {
    const { device } = await launchWithFiles({ ...procura, fileName: '../../outside.p7m' });
    expect([...device.sandbox.keys()].filter((path) => path.includes('outside'))).toEqual([]);
  });

  test('leaves no file behind when the disk is full', async () => {
    const { device, stores } = await launchWithFiles();
    failWrites(device, 'record.json');
    await expect(importTestFile(stores, device, procura)).rejects.toThrow(StorageFullError);
    expect(device.sandbox.size).toBe(0);
  });

  test('makes no network request', async () => {
    const downloadTrustList = jest.fn();
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    const device = createTestDevice({ downloadTrustList });
    const stores = await launchTestStores(device);
    await stores.documents
      .getState()
      .reverifyDocument(await importTestFile(stores, device, procura));
    expect([...downloadTrustList.mock.calls, ...fetchSpy.mock.calls]).toEqual([]);
  });

  test('keeps the stored history when a file arrives before it is loaded', async () => {
    const { device } = await launchWithFiles(procura);
    const stores = createStores(device.services);
    await importTestFile(stores, device, verbale);
    expect(getEntries(stores)).toHaveLength(2);
  });
});

describe('deletion', () => {
  test('removes the files of that document only', async () => {
    const { device, documents, ids } = await launchWithFiles(procura, verbale);
    await documents.deleteDocument(ids[0]);
    expect(await device.services.files.listDirectories('documents')).toEqual([ids[1]]);
  });

  test.each(['deleteDocument', 'clearHistory'])('%s removes transfer copies', async (action) => {
    const { device, documents, ids } = await launchWithFiles(procura);
    const removeShared = jest.spyOn(device.services.exporter, 'removeSharedCopies');
    const removeIncoming = jest.spyOn(device.services.files, 'removeIncomingCopies');
    await documents[action](ids[0]);
    expect(removeShared).toHaveBeenCalled();
    expect(removeIncoming).toHaveBeenCalled();
  });
});
