import { StorageFullError } from '@/services/file-store';

import { signCms } from '../../../dev/fixtures/cms/sign-cms';
import { fetchBytes } from '../../../dev/shared/fetch-bytes';
import { importTestFile, launchTestStores } from '../../../dev/testing/launch-test-stores';
import { createTestDevice } from '../../../dev/testing/test-device';
import { startTrustListServer } from '../../../dev/trust-lists/server';
import { TEST_SEQUENCE_NUMBERS } from '../../../dev/trust-lists/signed-lists';
import { DOWNLOAD_TIMEOUT_MS } from './trust-lists-store';

const BUNDLED_NUMBER = TEST_SEQUENCE_NUMBERS.IT;

let server;
beforeAll(async () => {
  server = await startTrustListServer({ port: 0 });
});
afterAll(() => server.close());
afterEach(() => jest.useRealTimers());

function createDevice(mode) {
  const downloadTrustList = jest.fn((url, signal) => fetchBytes(`${url}?mode=${mode}`, signal));
  return createTestDevice({ downloadTrustList }, server.baseUrl);
}

const getItalianEntry = (stores) => stores.trustLists.getState().entries[0];

async function updateItalianList(device) {
  const stores = await launchTestStores(device);
  await stores.trustLists.getState().updateList('test-it');
  return getItalianEntry(stores);
}

test('accepts a list with a higher sequence number', async () => {
  expect(await updateItalianList(createDevice('higher_sequence'))).toMatchObject({
    list: { sequenceNumber: BUNDLED_NUMBER + 1 },
    update: { status: 'updated' },
  });
});

test('reports an identical download as unchanged', async () => {
  expect((await updateItalianList(createDevice('current'))).update).toEqual({
    status: 'unchanged',
  });
});

test.each([
  ['lower_sequence', 'lower_sequence'],
  ['bad_signature', 'signature_invalid'],
])('keeps the stored list when the server sends %s', async (mode, cause) => {
  expect(await updateItalianList(createDevice(mode))).toMatchObject({
    list: { sequenceNumber: BUNDLED_NUMBER },
    update: { status: 'failed', cause },
  });
});

test('abandons a download after 10 seconds', async () => {
  const stores = await launchTestStores(createDevice('timeout'));
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  const update = stores.trustLists.getState().updateList('test-it');
  jest.advanceTimersByTime(DOWNLOAD_TIMEOUT_MS);
  await update;
  expect(getItalianEntry(stores).update).toEqual({ status: 'failed', cause: null });
});

test('keeps the stored list when the new one cannot be saved', async () => {
  const device = createDevice('higher_sequence');
  jest.spyOn(device.services.files, 'writeFile').mockRejectedValue(new StorageFullError());
  expect(await updateItalianList(device)).toMatchObject({
    list: { sequenceNumber: BUNDLED_NUMBER },
    update: { status: 'failed', cause: 'not_saved' },
  });
});

test('uses the updated list after a restart', async () => {
  const device = createDevice('higher_sequence');
  await updateItalianList(device);
  expect(getItalianEntry(await launchTestStores(device)).list.sequenceNumber).toBe(
    BUNDLED_NUMBER + 1,
  );
});

test('prefers a bundled list that is newer than the stored one', async () => {
  const device = createDevice('higher_sequence');
  const { source, list } = await updateItalianList(device);
  source.loadSnapshot = async () => ({ ...list, sequenceNumber: 99 });
  expect(getItalianEntry(await launchTestStores(device)).list.sequenceNumber).toBe(99);
});

test('uses the bundled list when the stored one is unreadable', async () => {
  const device = createDevice('current');
  device.sandbox.set('trust-lists/test-it.json', Buffer.from('{'));
  expect(getItalianEntry(await launchTestStores(device)).list.sequenceNumber).toBe(BUNDLED_NUMBER);
});

test('downloads nothing at a launch before nextUpdate', async () => {
  const device = createDevice('higher_sequence');
  await launchTestStores(device);
  expect(device.services.downloadTrustList).not.toHaveBeenCalled();
});

test('updates at a launch past nextUpdate', async () => {
  const device = createDevice('higher_sequence');
  device.clock.time = new Date('2027-06-01T00:00:00Z');
  expect(getItalianEntry(await launchTestStores(device)).update.status).toBe('updated');
});

test('an update waits for an import that is running', async () => {
  const device = createDevice('higher_sequence');
  const stores = await launchTestStores(device);
  const listBytes = await fetchBytes(`${getItalianEntry(stores).source.url}?mode=higher_sequence`);
  device.services.downloadTrustList = async () => listBytes;
  jest.useFakeTimers();
  const { files } = device.services;
  const { copyIncomingFile } = files;
  let statusDuringImport;
  files.copyIncomingFile = async (file, path) => {
    void stores.trustLists.getState().updateList('test-it');
    await jest.runAllTimersAsync();
    statusDuringImport = getItalianEntry(stores).update.status;
    return copyIncomingFile(file, path);
  };
  await importTestFile(stores, device, { fileName: 'a.p7m', bytes: signCms(Buffer.from('Atto')) });
  expect(statusDuringImport).toBe('updating');
});

test('an accepted list has stored documents verified again', async () => {
  const device = createDevice('higher_sequence');
  const stores = await launchTestStores(device);
  await importTestFile(stores, device, { fileName: 'a.p7m', bytes: signCms(Buffer.from('Atto')) });
  const refreshedState = new Promise((resolve) => stores.documents.subscribe(resolve));
  await stores.trustLists.getState().updateList('test-it');
  const [signer] = (await refreshedState).openedDocument.inspection.signers;
  expect(signer.checks.trust.service.listSequenceNumber).toBe(BUNDLED_NUMBER + 1);
});
