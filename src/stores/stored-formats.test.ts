// What a released version has stored. These values stay as they are; a new format adds its own.
import { signCms } from '../../dev/fixtures/cms/sign-cms';
import { launchTestStores } from '../../dev/testing/launch-test-stores';
import { createTestDevice } from '../../dev/testing/test-device';

test('reads settings of format 1', async () => {
  const device = createTestDevice();
  await device.services.preferences.setItem('plico.settings', '{"version":1,"language":"ro"}');
  expect((await launchTestStores(device)).settings.getState().language).toBe('ro');
});

test('reads an entitlement of format 1', async () => {
  const device = createTestDevice();
  const text =
    '{"version":1,"lifetime":true,"proExpiresAt":"2028-01-10T09:00:00.000Z","unlockedDocumentHashes":["ab"]}';
  await device.services.preferences.setItem('plico.entitlement', text);
  expect((await launchTestStores(device)).entitlement.getState().entitlement).toMatchObject({
    lifetime: true,
    proExpiresAt: '2028-01-10T09:00:00.000Z',
    unlockedDocumentHashes: ['ab'],
  });
});

test('opens a document of format 1 from its source file and the source of its record', async () => {
  const device = createTestDevice();
  const bytes = signCms(Buffer.from('Procura speciale'));
  const source = {
    id: 'a1',
    fileName: 'procura.txt.p7m',
    sourceSize: bytes.length,
    importedAt: '2027-01-09T10:00:00.000Z',
  };
  device.sandbox.set('documents/a1/source', bytes);
  device.sandbox.set(
    'documents/a1/record.json',
    Buffer.from(JSON.stringify({ version: 1, source })),
  );
  const { documents } = await launchTestStores(device);
  expect(documents.getState().entries).toMatchObject([{ source, verdict: 'valid' }]);
});
