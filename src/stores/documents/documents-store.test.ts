import { StorageFullError } from '@/services/file-store';

import { signCms } from '../../../dev/fixtures/cms/sign-cms';
import { notary } from '../../../dev/pki/signers';
import { importTestFile, launchTestStores } from '../../../dev/testing/launch-test-stores';
import { createTestDevice } from '../../../dev/testing/test-device';
import { createStores } from '../create-stores';
import { getContentPath, getRecordPath, getSourcePath, INDEX_PATH } from './paths';

const CONTENT = Buffer.from('Procura speciale');
const procura = { fileName: 'procura.txt.p7m', bytes: signCms(CONTENT) };
const verbale = { fileName: 'verbale.txt.p7m', bytes: signCms(Buffer.from('Verbale')) };

async function launchWithFiles(...files) {
  const device = createTestDevice();
  const stores = await launchTestStores(device);
  const ids = [];
  for (const file of files) {
    device.clock.time = new Date(device.clock.time.getTime() + 1000);
    ids.push(await importTestFile(stores, device, file));
  }
  return { device, stores, ids, documents: stores.documents.getState() };
}

const getEntries = (stores) => stores.documents.getState().entries;
const getFileNames = (stores) => getEntries(stores).map(({ source }) => source.fileName);

function withdrawAllServices(device) {
  device.services.trustListSources = device.services.trustListSources.map((source) => ({
    ...source,
    async loadSnapshot() {
      const list = await source.loadSnapshot();
      return { ...list, sequenceNumber: list.sequenceNumber + 1, anchors: [] };
    },
  }));
}

function failWrites(device, failingSuffix) {
  const { files } = device.services;
  const { writeFile } = files;
  files.writeFile = (path, contents) =>
    path.endsWith(failingSuffix)
      ? Promise.reject(new StorageFullError())
      : writeFile(path, contents);
}

describe('import', () => {
  test('stores the enclosed bytes unchanged', async () => {
    const { device, stores } = await launchWithFiles(procura);
    const contentPath = getContentPath(stores.documents.getState().openedDocument);
    expect(Buffer.from(device.sandbox.get(contentPath))).toEqual(CONTENT);
  });

  test('keeps the source of a chunked envelope unchanged, and recognizes it again', async () => {
    const file = { ...procura, bytes: signCms(CONTENT, { chunkSize: 4 }) };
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
    const signedLater = signCms(CONTENT, { signingTime: '2027-01-09T10:00:00Z' });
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

describe('launch', () => {
  test('restores the history', async () => {
    const { device, stores } = await launchWithFiles(procura, verbale);
    expect(getEntries(await launchTestStores(device))).toEqual(getEntries(stores));
  });

  test('rebuilds an unreadable index from the records', async () => {
    const { device, stores } = await launchWithFiles(procura, verbale);
    device.sandbox.set(INDEX_PATH, Buffer.from('{"version":1,"entr'));
    expect(getEntries(await launchTestStores(device))).toEqual(getEntries(stores));
  });

  test('rebuilds an index whose read fails', async () => {
    const { device, stores } = await launchWithFiles(procura, verbale);
    const { files } = device.services;
    const { readText } = files;
    files.readText = (path) =>
      path === INDEX_PATH ? Promise.reject(new Error('Invalid UTF-8')) : readText(path);
    expect(getEntries(await launchTestStores(device))).toEqual(getEntries(stores));
  });

  test('recovers a document that was stored without reaching the index', async () => {
    const { device, stores } = await launchWithFiles(procura);
    failWrites(device, 'index.json');
    await importTestFile(stores, device, verbale);
    expect(getEntries(await launchTestStores(device))).toHaveLength(2);
  });

  test('removes the directory of an interrupted import', async () => {
    const { device } = await launchWithFiles();
    device.sandbox.set(getSourcePath('interrupted'), procura.bytes);
    await launchTestStores(device);
    expect(device.sandbox.size).toBe(0);
  });

  test('restores the history although an interrupted import cannot be removed', async () => {
    const { device } = await launchWithFiles(procura);
    device.sandbox.set(getSourcePath('interrupted'), procura.bytes);
    jest.spyOn(device.services.files, 'remove').mockRejectedValue(new Error('EIO'));
    expect(getEntries(await launchTestStores(device))).toHaveLength(1);
  });

  test('removes the incoming copy of an interrupted import', async () => {
    const device = createTestDevice();
    const removeIncomingCopies = jest.spyOn(device.services.files, 'removeIncomingCopies');
    await launchTestStores(device);
    expect(removeIncomingCopies).toHaveBeenCalled();
  });

  test('completes a deletion that was interrupted before the files were removed', async () => {
    const { device, documents, ids } = await launchWithFiles(procura);
    const { files } = device.services;
    const { remove } = files;
    files.remove = (path) =>
      path.endsWith(ids[0]) ? Promise.reject(new Error('EIO')) : remove(path);
    await expect(documents.deleteDocument(ids[0])).rejects.toThrow('EIO');
    files.remove = remove;
    expect(getEntries(await launchTestStores(device))).toEqual([]);
    expect(await files.listDirectories('documents')).toEqual([]);
  });

  test('verifies a record again when its result has another shape', async () => {
    const { device, stores, ids } = await launchWithFiles(procura);
    const { source } = getEntries(stores)[0];
    await device.services.files.writeFile(
      getRecordPath(ids[0]),
      JSON.stringify({ version: 1, source }),
    );
    device.sandbox.delete(INDEX_PATH);
    expect(getEntries(await launchTestStores(device))).toEqual(getEntries(stores));
  });

  test('reports a failed read without touching the index', async () => {
    const { device } = await launchWithFiles(procura);
    const index = device.sandbox.get(INDEX_PATH);
    jest.spyOn(device.services.files, 'listDirectories').mockRejectedValue(new Error('EIO'));
    const stores = await launchTestStores(device);
    expect(stores.documents.getState().status).toBe('failed');
    expect(device.sandbox.get(INDEX_PATH)).toBe(index);
  });
});

describe('stored verdicts', () => {
  test('opening a document whose verdict is current verifies nothing', async () => {
    const { device, ids } = await launchWithFiles(procura);
    const stores = await launchTestStores(device);
    const readBytes = jest.spyOn(device.services.files, 'readBytes');
    await stores.documents.getState().openDocument(ids[0]);
    expect(readBytes).not.toHaveBeenCalled();
  });

  test('a newer list updates the verdict at launch', async () => {
    const { device } = await launchWithFiles(procura);
    withdrawAllServices(device);
    expect(getEntries(await launchTestStores(device))[0].verdict).toBe('untrusted');
  });

  test('opening a document ahead of the refresh gives its new verdict', async () => {
    const { device, ids } = await launchWithFiles(procura);
    withdrawAllServices(device);
    const { documents } = createStores(device.services);
    await documents.getState().openDocument(ids[0]);
    expect(documents.getState().openedDocument.inspection.verdict).toBe('untrusted');
  });

  test('a result of an earlier verifier is verified again', async () => {
    const { device, stores, ids } = await launchWithFiles(procura);
    const record = stores.documents.getState().openedDocument;
    const earlierRecord = {
      ...record,
      verificationKey: record.verificationKey.replace(/^v\d+/, 'v0'),
      inspection: { ...record.inspection, verdict: 'invalid' },
    };
    await device.services.files.writeFile(getRecordPath(ids[0]), JSON.stringify(earlierRecord));
    device.sandbox.delete(INDEX_PATH);
    expect(getEntries(await launchTestStores(device))[0].verdict).toBe('valid');
  });

  test('a signature without a signing time expires with its certificate', async () => {
    const bytes = signCms(CONTENT, { certificate: notary, signingTime: null });
    const { device } = await launchWithFiles({ ...procura, bytes });
    device.clock.time = new Date('2040-01-01T00:00:00Z');
    expect(getEntries(await launchTestStores(device))[0].verdict).toBe('expired');
  });

  test('re-verifying with the same lists reports no change', async () => {
    const { documents, ids } = await launchWithFiles(procura);
    expect(await documents.reverifyDocument(ids[0])).toEqual({ hasChanged: false });
  });

  test('re-verifying with other lists reports a change', async () => {
    const { device, ids } = await launchWithFiles(procura);
    withdrawAllServices(device);
    const { documents } = createStores(device.services);
    expect(await documents.getState().reverifyDocument(ids[0])).toEqual({ hasChanged: true });
  });

  test('a refresh does not bring back a document that is deleted meanwhile', async () => {
    const { device, ids } = await launchWithFiles(procura, verbale);
    withdrawAllServices(device);
    const stores = createStores(device.services);
    const documents = stores.documents.getState();
    await documents.load();
    await Promise.all([documents.refreshStaleDocuments(), documents.deleteDocument(ids[0])]);
    expect(getFileNames(stores)).toEqual(['verbale.txt.p7m']);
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
