import { fireEvent, screen } from '@testing-library/react-native';

import { createSample } from '../../../dev/samples/create-samples';
import { importTestFile, launchTestStores } from '../../../dev/testing/launch-test-stores';
import { pressButton, renderApp, shareToApp } from '../../../dev/testing/render-app';
import { createTestDevice } from '../../../dev/testing/test-device';

async function renderHistory(...sampleIds) {
  jest.useRealTimers();
  const device = createTestDevice();
  const stores = await launchTestStores(device);
  for (const id of sampleIds) await importTestFile(stores, device, await createSample(id));
  return renderApp(device);
}

const findRow = (name) => screen.findByRole('button', { name });

async function requestDeletion(name) {
  const nativeEvent = { actionName: 'delete' };
  await fireEvent(await findRow(name), 'accessibilityAction', { nativeEvent });
}

describe('Home', () => {
  test('acceptance 1: a fresh install shows the empty state and "Open file"', async () => {
    await renderApp();
    expect(await screen.findByText('Open a .p7m, signed PDF or invoice XML')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Open file' })).toBeVisible();
  });

  test('a row has the file name, verdict and signer', async () => {
    await renderHistory('expired');
    expect(await findRow(/^Perizia tecnica\.pdf\.p7m, Expired, Anna Bianchi/)).toBeVisible();
  });

  test('an invoice row has the supplier and total', async () => {
    await renderHistory('invoice');
    expect(await findRow(/Alfa Impianti S\.r\.l\., €4,392\.00/)).toBeVisible();
  });

  test('tapping a row opens its document', async () => {
    await renderHistory('valid');
    await pressButton(/^Contratto locazione/);
    expect(await screen.findByRole('tab', { name: 'Signature' })).toBeVisible();
  });

  test('search hides the rows that do not match', async () => {
    await renderHistory('valid', 'expired');
    await fireEvent.changeText(await screen.findByRole('searchbox'), 'BIANCHI');
    expect(await findRow(/^Perizia/)).toBeVisible();
    expect(screen.queryByRole('button', { name: /^Contratto/ })).toBeNull();
  });

  test('a search without a match says so', async () => {
    await renderHistory('valid');
    await fireEvent.changeText(await screen.findByRole('searchbox'), 'testamento');
    expect(await screen.findByText('No documents found')).toBeVisible();
  });

  test('a confirmed deletion removes the row', async () => {
    await renderHistory('valid');
    await requestDeletion(/^Contratto/);
    await pressButton('Delete');
    expect(await screen.findByText('Open a .p7m, signed PDF or invoice XML')).toBeVisible();
  });

  test('a cancelled deletion keeps the row', async () => {
    await renderHistory('valid');
    await requestDeletion(/^Contratto/);
    await pressButton('Cancel');
    expect(await findRow(/^Contratto/)).toBeVisible();
  });

  test('a file that arrives withdraws the question about deleting', async () => {
    const device = await renderHistory('valid');
    await requestDeletion(/^Contratto/);
    await shareToApp(device, 'valid');
    await screen.findByText('Valid signature');
    expect(screen.queryByText('Delete this document?', { includeHiddenElements: true })).toBeNull();
  });

  test('a verdict that cannot be refreshed reads "To verify"', async () => {
    const device = await renderHistory('valid');
    await screen.unmount();
    device.services.trustListSources = device.services.trustListSources.slice(1);
    jest.spyOn(device.services.files, 'readBytes').mockRejectedValue(new Error('EIO'));
    await renderApp(device);
    expect(await findRow(/To verify/)).toBeVisible();
  });

  test('renders only a window of 2,000 rows', async () => {
    const device = await renderHistory('valid');
    await screen.unmount();
    const { files } = device.services;
    const [entry] = JSON.parse(await files.readText('documents/index.json')).entries;
    const ids = Array.from({ length: 2000 }, (_, index) => `id${index}`);
    const entries = ids.map((id) => ({ ...entry, source: { ...entry.source, id } }));
    await files.writeFile('documents/index.json', JSON.stringify({ version: 1, entries }));
    files.listDirectories = async () => ids;
    await renderApp(device);
    expect((await screen.findAllByRole('button', { name: /^Contratto/ })).length).toBeLessThan(50);
  });
});
