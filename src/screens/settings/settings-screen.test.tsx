import { fireEvent, screen } from '@testing-library/react-native';

import { TrustListError } from '@/core/trust-list/errors';

import { openInApp, pressButton, renderApp } from '../../../dev/testing/render-app';
import { createTestDevice } from '../../../dev/testing/test-device';

async function renderSettings(device) {
  const runningDevice = await renderApp(device);
  await pressButton('Settings');
  return runningDevice;
}

async function chooseLanguage(name) {
  await pressButton(/^Language/);
  await fireEvent.press(await screen.findByRole('radio', { name }));
}

test('acceptance 10: an offline update keeps the list and says so', async () => {
  await renderSettings();
  await pressButton('Update now: Italy');
  expect(await screen.findByText('Offline – using list of 5 Nov 2026')).toBeVisible();
  expect(screen.getByText('List no. 12')).toBeVisible();
});

test('a refused list has its cause beneath the offline message', async () => {
  const downloadTrustList = () => Promise.reject(new TrustListError('too_large', '21 MB'));
  await renderSettings(createTestDevice({ downloadTrustList }));
  await pressButton('Update now: Romania');
  expect(await screen.findByText(/refused: it is larger than 20 MB/)).toBeVisible();
});

test('acceptance 11: choosing Romanian changes the labels without a restart', async () => {
  await renderSettings();
  await chooseLanguage('Română');
  await pressButton('Înapoi');
  expect(await screen.findByText('Liste de încredere')).toBeVisible();
});

test('the chosen language survives a restart', async () => {
  const device = await renderSettings();
  await chooseLanguage('Italiano');
  await screen.unmount();
  await renderApp(device);
  expect(await screen.findByRole('button', { name: 'Apri file' })).toBeVisible();
});

test('acceptance 12: Clear history empties Home and the sandbox', async () => {
  const device = await openInApp('valid');
  await pressButton('Back');
  await pressButton('Settings');
  await pressButton('Clear history');
  await pressButton('Delete all documents');
  await screen.findByText('History cleared');
  await pressButton('Back');
  expect(await screen.findByText('Open a .p7m, signed PDF or invoice XML')).toBeVisible();
  expect(device.sandbox.size).toBe(0);
});

test('Restore shows the restored Pro with its end date', async () => {
  const device = await renderSettings();
  const products = [{ id: 'annual', expiresAt: '2028-01-10T09:00:00Z' }];
  device.services.billing.restore = async () => ({ status: 'success', products });
  await pressButton('Restore purchases');
  expect(await screen.findByText('Unlimited exports until 10 Jan 2028')).toBeVisible();
});

test('opens the privacy statement', async () => {
  await renderSettings();
  await pressButton('Privacy statement');
  expect(await screen.findByText('No account, no tracking')).toBeVisible();
});
