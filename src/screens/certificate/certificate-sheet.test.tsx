import { act, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { router } from 'expo-router';

import { openInApp, pressButton } from '../../../dev/testing/render-app';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

it('copies the serial number without its spaces', async () => {
  await openInApp('valid');
  await pressButton(/^Valid signature/);
  await pressButton('Certificate: Mario Rossi, Signer');
  await pressButton('Copy: Serial number');
  expect(setStringAsync).toHaveBeenCalledWith('5A1F0C937E22B408');
});

it('shows the status history of the trust anchor', async () => {
  await openInApp('withdrawn-service');
  await pressButton(/^Untrusted/);
  await pressButton(/^Certificate: .*Trust anchor/);
  expect(await screen.findByText('Current, since 30 Jun 2026')).toBeVisible();
});

it('says so when the certificate does not exist', async () => {
  await openInApp('valid');
  await act(() => router.push('/certificate?id=unknown&signerId=1&chainIndex=0'));
  expect(await screen.findByText('Certificate not available')).toBeVisible();
});
