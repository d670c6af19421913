import { act, screen } from '@testing-library/react-native';
import { router } from 'expo-router';
import { AppState } from 'react-native';

import { getSourcePath } from '@/stores/documents/paths';

import { signCms } from '../dev/fixtures/cms/sign-cms';
import { notary } from '../dev/pki/signers';
import { openInApp, shareToApp } from '../dev/testing/render-app';

const AFTER_EXPIRY = new Date('2040-01-01T00:00:00Z');
const undatedFile = {
  fileName: 'procura.txt.p7m',
  bytes: signCms(Buffer.from('Procura'), { certificate: notary, signingTime: null }),
};

const listDocumentIds = (device) => device.services.files.listDirectories('documents');

function returnToForeground() {
  const { calls } = AppState.addEventListener.mock;
  return act(async () =>
    calls.forEach(([type, listener]) => type === 'change' && listener('active')),
  );
}

beforeEach(() => AppState.addEventListener.mockClear());

test('a verdict that expires in the background changes on screen', async () => {
  const device = await openInApp(undatedFile);
  device.clock.time = AFTER_EXPIRY;
  await returnToForeground();
  expect(await screen.findByRole('button', { name: /^Certificate expired/ })).toBeOnTheScreen();
});

test('an expired verdict that cannot be renewed gives way to an error', async () => {
  const device = await openInApp(undatedFile);
  const [id] = await listDocumentIds(device);
  device.sandbox.delete(getSourcePath(id));
  device.clock.time = AFTER_EXPIRY;
  await returnToForeground();
  await screen.findByRole('button', { name: 'Try again' });
  expect(screen.queryByTestId('verdict-banner')).toBeNull();
});

test('going back to a document from another one shows it again', async () => {
  const device = await openInApp(undatedFile);
  const [id] = await listDocumentIds(device);
  await shareToApp(device, { fileName: 'verbale.txt.p7m', bytes: signCms(Buffer.from('Verbale')) });
  await screen.findByLabelText('verbale.txt');
  await act(async () => router.push(`/document/${id}`));
  await screen.findByLabelText('procura.txt');
  await act(async () => router.back());
  expect(await screen.findByLabelText('verbale.txt')).toBeOnTheScreen();
});
