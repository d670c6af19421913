import { MAX_FILE_SIZE } from '@/core/limits';
import { StorageFullError } from '@/services/file-store';

import { signCms } from '../../../dev/fixtures/cms/sign-cms';
import { launchTestStores } from '../../../dev/testing/launch-test-stores';
import { createTestDevice } from '../../../dev/testing/test-device';

const CONTENT = Buffer.from('Procura speciale');
const envelope = signCms(CONTENT);

async function launch(overrides) {
  const device = createTestDevice(overrides);
  const { imports, documents } = await launchTestStores(device);
  const importBytes = (bytes) =>
    imports.getState().importFile(device.offerFile({ fileName: 'a.p7m', bytes }));
  const getProgress = () => imports.getState().jobs.map(({ progress }) => progress);
  return { device, imports, documents, importBytes, getProgress };
}

describe.each([
  ['unsupported_format', () => Buffer.from('plain text')],
  ['malformed_input', () => envelope.subarray(0, 400)],
  ['detached_signature', () => signCms(CONTENT, { isDetached: true })],
  ['file_too_large', () => new Uint8Array(MAX_FILE_SIZE + 1)],
  ['nesting_too_deep', () => Array.from({ length: 5 }).reduce((bytes) => signCms(bytes), envelope)],
])('a file refused as %s', (failure, createBytes) => {
  test('reports that failure', async () => {
    const { importBytes, getProgress } = await launch();
    await importBytes(createBytes());
    expect(getProgress()).toEqual([{ status: 'failed', failure }]);
  });

  test('leaves no row and no file', async () => {
    const { device, documents, importBytes } = await launch();
    await importBytes(createBytes());
    expect(documents.getState().entries).toEqual([]);
    expect(device.sandbox.size).toBe(0);
  });
});

test('reports a URI that cannot be read', async () => {
  const { imports, getProgress } = await launch();
  await imports.getState().importFile({ uri: 'content://revoked/1', name: null });
  expect(getProgress()).toEqual([{ status: 'failed', failure: 'unreadable_source' }]);
});

test('reports a full disk', async () => {
  const { device, importBytes, getProgress } = await launch();
  jest.spyOn(device.services.files, 'writeFile').mockRejectedValue(new StorageFullError());
  await importBytes(envelope);
  expect(getProgress()).toEqual([{ status: 'failed', failure: 'storage_full' }]);
});

test('imports a file that arrives while another import runs', async () => {
  const { documents, importBytes } = await launch();
  await Promise.all([importBytes(envelope), importBytes(signCms(Buffer.from('Verbale')))]);
  expect(documents.getState().entries).toHaveLength(2);
});

test('an import that is cancelled while verifying leaves no file', async () => {
  const { device, imports, importBytes } = await launch();
  imports.subscribe(({ jobs: [job], removeJob }) => {
    if (job?.progress.stage === 'verifying') removeJob(job.id);
  });
  await importBytes(envelope);
  expect(device.sandbox.size).toBe(0);
});

test('releases the incoming copy of a refused file', async () => {
  const { device, importBytes } = await launch();
  const releaseIncomingFile = jest.spyOn(device.services.files, 'releaseIncomingFile');
  await importBytes(Buffer.from('plain text'));
  expect(releaseIncomingFile).toHaveBeenCalledTimes(1);
});

test('a double tap opens the picker once', async () => {
  const pickFile = jest.fn(async () => null);
  const { importPickedFile } = (await launch({ pickFile })).imports.getState();
  await Promise.all([importPickedFile(), importPickedFile()]);
  expect(pickFile).toHaveBeenCalledTimes(1);
});
