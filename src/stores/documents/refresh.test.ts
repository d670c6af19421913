import { StorageFullError } from '@/services/file-store';

import { signCms } from '../../../dev/fixtures/cms/sign-cms';
import { importTestFile, launchTestStores } from '../../../dev/testing/launch-test-stores';
import { createTestDevice } from '../../../dev/testing/test-device';
import { createStores } from '../create-stores';
import { launchStores } from '../launch-stores';
import { getSourcePath, INDEX_PATH } from './paths';

const [procura, verbale] = ['procura', 'verbale'].map((name) => ({
  fileName: `${name}.txt.p7m`,
  bytes: signCms(Buffer.from(name)),
}));

async function launchWithTwoDocuments() {
  const device = createTestDevice();
  const stores = await launchTestStores(device);
  const olderId = await importTestFile(stores, device, procura);
  device.clock.time = new Date(device.clock.time.getTime() + 1000);
  const newerId = await importTestFile(stores, device, verbale);
  return { device, stores, olderId, newerId, documents: stores.documents.getState() };
}

const reissueList = (list) => ({ ...list, sequenceNumber: list.sequenceNumber + 1 });
const withdrawServices = (list) => ({ ...reissueList(list), anchors: [] });

function replaceLists({ trustLists }, changeList) {
  const { entries } = trustLists.getState();
  trustLists.setState({
    entries: entries.map((entry) => ({ ...entry, list: changeList(entry.list) })),
  });
}

function replaceSnapshots({ services }, changeList) {
  services.trustListSources = services.trustListSources.map((source) => ({
    ...source,
    loadSnapshot: async () => changeList(await source.loadSnapshot()),
  }));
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
const getVerdicts = ({ documents }) => documents.getState().entries.map(({ verdict }) => verdict);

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
  replaceSnapshots(device, withdrawServices);
  jest.spyOn(device.services.files, 'writeFile').mockRejectedValue(new StorageFullError());
  const stores = createStores(device.services);
  await stores.documents.getState().openDocument(olderId);
  expect(getOpenedVerdict(stores)).toBe('untrusted');
});

test('a stale entry follows a record that was imported again before a kill', async () => {
  const { device } = await launchWithTwoDocuments();
  const earlierIndex = device.sandbox.get(INDEX_PATH);
  replaceSnapshots(device, withdrawServices);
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
