import { jest } from '@jest/globals';
import { act, configure, fireEvent, screen } from '@testing-library/react-native';
import { renderRouter } from 'expo-router/testing-library';

import { launchApp } from '@/launch-app';

import { createSample, type SampleId } from '../samples/create-samples';
import { createTestDevice, type TestDevice, type TestFile } from './test-device';

// expo-router installs Reanimated's mock, which lacks the listeners that Swipeable registers.
jest.dontMock('react-native-reanimated');

// The timeout is in fake time, which renderRouter installs.
configure({ asyncUtilTimeout: 5000 });

/** Starts the real routes on `device`, and waits for Home. */
export async function renderApp(device: TestDevice = createTestDevice()): Promise<TestDevice> {
  await renderRouter('./src/app', {
    wrapper: launchApp(device.services),
  });
  await screen.findByTestId('home-screen');
  return device;
}

/** Shares a file, or the sample with this id, to the running app. */
export async function shareToApp(device: TestDevice, file: TestFile | SampleId): Promise<void> {
  const testFile = typeof file === 'string' ? await createSample(file) : file;
  await act(async () => device.shareFile(device.offerFile(testFile)));
}

/** Starts the app, shares a file or sample to it, and waits for the Document screen. */
export async function openInApp(
  file: TestFile | SampleId,
  device?: TestDevice,
): Promise<TestDevice> {
  const runningDevice = await renderApp(device);
  await shareToApp(runningDevice, file);
  await screen.findAllByRole('tab');
  return runningDevice;
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEvent.press(await screen.findByRole('button', { name }));
}
