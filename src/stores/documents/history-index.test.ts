import { importTestFile, launchTestStores } from '../../../dev/testing/launch-test-stores';
import {
  failWrites,
  getEntries,
  getFileNames,
  launchWithFiles,
  procura,
  verbale,
} from '../../../dev/testing/stored-documents';
import { createTestDevice } from '../../../dev/testing/test-device';
import { createStores } from '../create-stores';
import { launchStores } from '../launch-stores';
import { getRecordPath, getSourcePath, INDEX_PATH } from './paths';

describe('a launch', () => {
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

describe('an action that starts while the launch lists the directories', () => {
  async function launchWithAction(device, startAction) {
    const stores = createStores(device.services);
    const { files } = device.services;
    const { listDirectories } = files;
    let action;
    files.listDirectories = async (path) => {
      files.listDirectories = listDirectories;
      const names = await listDirectories(path);
      action = startAction(stores);
      await new Promise(setImmediate);
      return names;
    };
    await launchStores(stores, device.services);
    await action;
    return stores;
  }

  test('imports a file beside the stored documents', async () => {
    const { device } = await launchWithFiles(procura);
    const stores = await launchWithAction(device, (app) => importTestFile(app, device, verbale));
    expect(getFileNames(stores).sort()).toEqual([procura.fileName, verbale.fileName]);
  });

  test('recognizes a stored file that the index lacks', async () => {
    const { device } = await launchWithFiles(procura);
    device.sandbox.delete(INDEX_PATH);
    const stores = await launchWithAction(device, (app) => importTestFile(app, device, procura));
    expect(getFileNames(stores)).toEqual([procura.fileName]);
  });

  test('deletes a document permanently', async () => {
    const { device, ids } = await launchWithFiles(procura, verbale);
    const stores = await launchWithAction(device, ({ documents }) =>
      documents.getState().deleteDocument(ids[0]),
    );
    expect(getFileNames(stores)).toEqual([verbale.fileName]);
  });

  test('clears the history permanently', async () => {
    const { device } = await launchWithFiles(procura);
    const stores = await launchWithAction(device, ({ documents }) =>
      documents.getState().clearHistory(),
    );
    expect(getEntries(stores)).toEqual([]);
  });
});
