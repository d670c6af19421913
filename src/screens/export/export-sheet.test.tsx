import { fireEvent, screen } from '@testing-library/react-native';

import { signCms } from '../../../dev/fixtures/cms/sign-cms';
import { tamperWith } from '../../../dev/fixtures/cms/tamper';
import { updateControlSettings } from '../../../dev/shared/control-settings';
import { openInApp, pressButton, shareToApp } from '../../../dev/testing/render-app';
import { createTestDevice } from '../../../dev/testing/test-device';

const PDF = Buffer.from('%PDF-1.7\n%%EOF\n');
const FILE = { fileName: 'Contratto.PDF.P7M', bytes: signCms(PDF) };
const PAYWALL_TITLE = 'Export the original document';

async function pressExport() {
  const [button] = await screen.findAllByRole('button', { name: 'Export' });
  await fireEvent.press(button);
}

async function openPaywall(billingMode = 'success') {
  const device = createTestDevice();
  await updateControlSettings(device.services.preferences, { billingMode });
  await openInApp(FILE, device);
  await pressExport();
  await screen.findByText(PAYWALL_TITLE);
  return device;
}

async function buySingleExport() {
  await fireEvent.press(await screen.findByRole('radio', { name: /This document/ }));
  await pressButton('Unlock for €0.99');
}

test('acceptance 8: buying a single export saves the signed bytes', async () => {
  const device = await openPaywall();
  await buySingleExport();
  await screen.findByText('Document saved');
  expect(device.exportedFiles).toMatchObject([
    { fileName: 'Contratto.pdf', mimeType: 'application/pdf', uti: 'com.adobe.pdf' },
  ]);
  expect(Buffer.from(device.exportedFiles[0].bytes)).toEqual(PDF);
});

test('acceptance 9: an unlock survives deleting and importing the document again', async () => {
  const device = await openPaywall();
  await buySingleExport();
  await screen.findByText('Document saved');
  await pressButton('Close');
  await pressButton('Back');
  const row = await screen.findByRole('button', { name: /^Contratto/ });
  await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  await pressButton('Delete');
  await screen.findByText('Open a .p7m, signed PDF or invoice XML');

  await shareToApp(device, FILE);
  await pressExport();
  await pressButton('Save to Files');
  await screen.findByText('Document saved');
  expect(device.exportedFiles).toHaveLength(2);
});

test('a cancelled purchase leaves the Paywall as it was', async () => {
  const device = await openPaywall('cancelled');
  await buySingleExport();
  expect(await screen.findByRole('button', { name: 'Unlock for €0.99' })).toBeEnabled();
  expect(device.exportedFiles).toEqual([]);
});

test('an unreachable store says so', async () => {
  await openPaywall('unavailable');
  expect(await screen.findByText('Store unavailable, try again')).toBeVisible();
});

test('trying again loads the prices once the store is back', async () => {
  const device = await openPaywall('unavailable');
  await screen.findByText('Store unavailable, try again');
  await updateControlSettings(device.services.preferences, { billingMode: 'success' });
  await pressButton('Try again');
  expect(await screen.findByText('€24.99')).toBeVisible();
});

test('a failed save keeps the unlock', async () => {
  const device = await openPaywall();
  jest.spyOn(device.services.exporter, 'saveFile').mockRejectedValueOnce(new Error('ENOSPC'));
  await buySingleExport();
  await screen.findByText('The document could not be exported');
  await pressButton('Save to Files');
  expect(await screen.findByText('Document saved')).toBeVisible();
});

test('a cancelled save keeps the unlock and reports no success', async () => {
  const device = await openPaywall();
  jest.spyOn(device.services.exporter, 'saveFile').mockResolvedValue('cancelled');
  await buySingleExport();
  await screen.findByRole('button', { name: 'Save to Files' });
  expect(screen.getByText('This document is unlocked')).toBeVisible();
  expect(screen.queryByText('Document saved')).toBeNull();
});

test('restoring a purchase leads to Export', async () => {
  const device = await openPaywall();
  await screen.findByText('€24.99');
  device.services.billing.restore = async () => ({
    status: 'success',
    products: [{ id: 'lifetime' }],
  });
  await pressButton('Restore purchases');
  expect(await screen.findByRole('button', { name: 'Save to Files' })).toBeVisible();
});

test('restoring without a purchase says that there is nothing to restore', async () => {
  await openPaywall();
  await screen.findByText('€24.99');
  await pressButton('Restore purchases');
  expect(await screen.findByText('Nothing to restore')).toBeVisible();
});

test('saving after Pro has ended leads back to the Paywall', async () => {
  const device = await openPaywall();
  await pressButton('Get Pro for €9.99 a year');
  await screen.findByText('Document saved');
  device.clock.time = new Date('2028-06-01T00:00:00Z');
  await pressButton('Save to Files');
  expect(await screen.findByText(PAYWALL_TITLE)).toBeVisible();
});

test('a changed document is not described as the one that was signed', async () => {
  await openInApp({ ...FILE, bytes: tamperWith(FILE.bytes, '%%EOF') });
  await pressExport();
  await buySingleExport();
  expect(await screen.findByText('The exact document that you opened, unchanged.')).toBeVisible();
});
