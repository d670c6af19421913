import { act, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createSample } from '../../../dev/samples/create-samples';
import { pressButton, renderApp, shareToApp } from '../../../dev/testing/render-app';
import { createTestDevice } from '../../../dev/testing/test-device';

test('a picked file opens its document', async () => {
  const device = createTestDevice();
  const file = device.offerFile(await createSample('valid'));
  device.services.pickFile = async () => file;
  await renderApp(device);
  await pressButton('Open file');
  expect(await screen.findByText('Valid signature')).toBeVisible();
});

test.each([
  ['unsupported', 'Not a signed or supported file'],
  ['damaged', 'File is damaged'],
  ['detached', 'No enclosed document'],
  ['six-envelopes', 'Too many envelopes (max 5)'],
])('the %s sample is refused with "%s"', async (sampleId, message) => {
  await shareToApp(await renderApp(), sampleId);
  expect(await screen.findByText(message)).toBeVisible();
});

test('closing a refusal leads to Home', async () => {
  await shareToApp(await renderApp(), 'damaged');
  await pressButton('Close');
  await waitFor(() => expect(screen).toHavePathname('/'));
});

test('cancelling a running import leads to Home', async () => {
  const device = await renderApp();
  device.services.files.copyIncomingFile = () => new Promise(() => undefined);
  await shareToApp(device, 'valid');
  await pressButton('Cancel');
  await waitFor(() => expect(screen).toHavePathname('/'));
});

test('a refusal among several files is shown before the imported document', async () => {
  const device = await renderApp();
  const samples = await Promise.all(['damaged', 'valid'].map(createSample));
  await act(async () => samples.forEach((sample) => device.shareFile(device.offerFile(sample))));
  await pressButton('Continue');
  expect(await screen.findByText('Valid signature')).toBeVisible();
});

test('back from a file that was shared over Settings leads to Home', async () => {
  const device = await renderApp();
  await pressButton('Settings');
  await shareToApp(device, 'valid');
  await screen.findByText('Valid signature');
  await pressButton('Back');
  await waitFor(() => expect(screen).toHavePathname('/'));
  expect(router.canGoBack()).toBe(false);
});
