import { StorageFullError } from '@/services/file-store';

import { signCms } from '../../../dev/fixtures/cms/sign-cms';
import { notary } from '../../../dev/pki/signers';
import { importTestFile, launchTestStores } from '../../../dev/testing/launch-test-stores';
import {
  getEntries,
  getFileNames,
  launchWithFiles,
  procura,
  PROCURA_CONTENT,
  reissueList,
  verbale,
  withdrawBundledServices,
  withdrawServices,
} from '../../../dev/testing/stored-documents';
import { createStores } from '../create-stores';
import { launchStores } from '../launch-stores';
import { getRecordPath, getSourcePath, INDEX_PATH } from './paths';

async function launchWithTwoDocuments() {
  const { ids, ...app } = await launchWithFiles(procura, verbale);
  return { ...app, olderId: ids[0], newerId: ids[1] };
}

function replaceLists({ trustLists }, changeList) {
  const { entries } = trustLists.getState();
  trustLists.setState({
    entries: entries.map((entry) => ({ ...entry, list: changeList(entry.list) })),
  });
}

/** Resolves with the result of `observe` when the source of document `id` is next read. */
function observeSourceRead({ services: { files } }, id, observe) {
  const { readBytes } = files;
  return new Promise((resolve) => {
    files.readBytes = (path) => {
      if (path === getSourcePath(id)) {
        files.readBytes = readBytes;
        resolve(observe());
      }
      return readBytes(path);
    };
  });
}

const getOpenedVerdict = ({ documents }) => documents.getState().openedDocument?.inspection.verdict;
const getVerdicts = (stores) => getEntries(stores).map(({ verdict }) => verdict);

test('opening a document whose verdict is current verifies nothing', async () => {
  const { device, ids } = await launchWithFiles(procura);
  const stores = await launchTestStores(device);
  const readBytes = jest.spyOn(device.services.files, 'readBytes');
  await stores.documents.getState().openDocument(ids[0]);
  expect(readBytes).not.toHaveBeenCalled();
});

test('a newer list updates the verdict at launch', async () => {
  const { device } = await launchWithFiles(procura);
  withdrawBundledServices(device);
  expect(getEntries(await launchTestStores(device))[0].verdict).toBe('untrusted');
});

test('opening a document ahead of the refresh gives its new verdict', async () => {
  const { device, ids } = await launchWithFiles(procura);
  withdrawBundledServices(device);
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
  const bytes = signCms(PROCURA_CONTENT, { certificate: notary, signingTime: null });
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
  withdrawBundledServices(device);
  const { documents } = createStores(device.services);
  expect(await documents.getState().reverifyDocument(ids[0])).toEqual({ hasChanged: true });
});

test('a refresh does not bring back a document that is deleted meanwhile', async () => {
  const { device, ids } = await launchWithFiles(procura, verbale);
  withdrawBundledServices(device);
  const stores = createStores(device.services);
  const documents = stores.documents.getState();
  await documents.load();
  await Promise.all([documents.refreshStaleDocuments(), documents.deleteDocument(ids[0])]);
  expect(getFileNames(stores)).toEqual(['verbale.txt.p7m']);
});

test('a new list updates the opened document before any other', async () => {
  const { device, stores, documents, olderId, newerId } = await launchWithTwoDocuments();
  await documents.openDocument(olderId);
  const verdict = observeSourceRead(device, newerId, () => getOpenedVerdict(stores));
  replaceLists(stores, withdrawServices);
  expect(await verdict).toBe('untrusted');
});

test('a result of an earlier list never replaces that of a later one', async () => {
  const { device, stores, documents, olderId, newerId } = await launchWithTwoDocuments();
  stores.documents.setState({ openedDocument: null });
  const openedVerdicts = new Set();
  stores.documents.subscribe(() => openedVerdicts.add(getOpenedVerdict(stores)));
  const opening = observeSourceRead(device, olderId, () => {
    replaceLists(stores, withdrawServices);
    return documents.openDocument(newerId);
  });
  replaceLists(stores, reissueList);
  await opening;
  await documents.refreshStaleDocuments();
  expect(openedVerdicts).not.toContain('valid');
});

test('an opened document that cannot be verified again is closed', async () => {
  const { device, stores, documents, newerId } = await launchWithTwoDocuments();
  device.sandbox.delete(getSourcePath(newerId));
  replaceLists(stores, withdrawServices);
  await documents.refreshStaleDocuments();
  expect(stores.documents.getState().openedDocument).toBeNull();
});

test('a stale document opens with its new verdict when the disk is full', async () => {
  const { device, olderId } = await launchWithTwoDocuments();
  withdrawBundledServices(device);
  jest.spyOn(device.services.files, 'writeFile').mockRejectedValue(new StorageFullError());
  const stores = createStores(device.services);
  await stores.documents.getState().openDocument(olderId);
  expect(getOpenedVerdict(stores)).toBe('untrusted');
});

test('a stale entry follows a record that was imported again before a kill', async () => {
  const { device } = await launchWithTwoDocuments();
  const earlierIndex = device.sandbox.get(INDEX_PATH);
  withdrawBundledServices(device);
  await importTestFile(createStores(device.services), device, procura);
  device.sandbox.set(INDEX_PATH, earlierIndex);
  expect(getVerdicts(await launchTestStores(device))).toEqual(['untrusted', 'untrusted']);
});

test('the history appears only after the lists that reveal its stale verdicts', async () => {
  const { device } = await launchWithTwoDocuments();
  const stores = createStores(device.services);
  const listCount = new Promise((resolve) =>
    stores.documents.subscribe(() => resolve(stores.trustLists.getState().entries.length)),
  );
  await launchStores(stores, device.services);
  expect(await listCount).toBe(2);
});
