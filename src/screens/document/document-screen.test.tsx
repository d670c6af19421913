import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Dimensions } from 'react-native';

import { createSample } from '../../../dev/samples/create-samples';
import { openInApp, pressButton, renderApp } from '../../../dev/testing/render-app';
import type { TestDevice } from '../../../dev/testing/test-device';

function setFontScale(fontScale: number) {
  const window = { width: 390, height: 844, scale: 3, fontScale };
  return act(async () => Dimensions.set({ window, screen: window }));
}

const selectTab = (name: string) => fireEvent.press(screen.getByRole('tab', { name }));
const findPdfView = () => screen.findByTestId('pdf-view');
const firePdfEvent = async (name: string, value: unknown) =>
  fireEvent(await findPdfView(), name, value);

const readUri = (device: TestDevice, uri: string) =>
  Buffer.from(device.sandbox.get(uri.replace('file:///sandbox/', ''))!);

beforeEach(() => setFontScale(1));

describe('Document', () => {
  it('shows the content of a .p7m.p7m and says that it has 2 envelopes (acceptance check 7)', async () => {
    const device = await openInApp('nested');
    expect(screen.getByLabelText('Contratto locazione.pdf')).toBeOnTheScreen();
    expect(screen.getByText(/^PDF in 2 P7M envelopes · \d+\sKB$/)).toBeOnTheScreen();
    expect(readUri(device, (await findPdfView()).props.uri).toString('latin1')).toMatch(/^%PDF-/);
  });

  it('has no Invoice tab for other content', async () => {
    await openInApp('xml');
    expect(screen.queryByRole('tab', { name: 'Invoice' })).toBeNull();
  });

  it('opens an invoice on the Invoice tab', async () => {
    await openInApp('invoice');
    expect(screen.getByRole('tab', { name: 'Invoice' })).toBeSelected();
  });

  it('names an invoice by its type and number', async () => {
    await openInApp('invoice-credit-note');
    expect(screen.getByRole('heading', { name: /^Credit note .*\d/ })).toBeOnTheScreen();
  });

  it('opens the Signature tab from the banner', async () => {
    await openInApp('valid');
    await pressButton(/^Valid signature/);
    expect(screen.getByRole('tab', { name: 'Signature' })).toBeSelected();
  });

  it('keeps the PDF view and its page across a change of tab', async () => {
    await openInApp('valid');
    const pdfView = await findPdfView();
    await firePdfEvent('load', 3);
    await firePdfEvent('pageChange', 2);
    await selectTab('Signature');
    expect(screen.queryByText('2 / 3')).toBeNull();
    await selectTab('Content');
    expect(screen.getByText('2 / 3')).toBeOnTheScreen();
    expect(await findPdfView()).toBe(pdfView);
  });

  it('moves the banner out of the way of a PDF when text is large', async () => {
    await setFontScale(2);
    await openInApp('valid');
    await findPdfView();
    expect(
      within(screen.getByTestId('content-panel')).getByTestId('verdict-banner'),
    ).toBeOnTheScreen();
    await fireEvent(screen.getByTestId('page-frame'), 'touchMove');
    expect(screen.queryByTestId('verdict-banner')).toBeNull();
  });

  it('reports a document that cannot be opened', async () => {
    await renderApp();
    await act(async () => router.push('/document/unknown'));
    expect(await screen.findByText('This document could not be opened')).toBeOnTheScreen();
  });
});

describe('signed version', () => {
  async function openSignedVersion(id: 'pdf-two-revisions' | 'pdf-changed-after-signing') {
    const device = await openInApp(id);
    await selectTab('Signature');
    await pressButton(/View the signed version/);
    return device;
  }

  it('shows the PDF as it was at the earlier signature', async () => {
    const device = await openSignedVersion('pdf-two-revisions');
    const file = Buffer.from((await createSample('pdf-two-revisions')).bytes);
    const [, start, length] = /\/ByteRange\s*\[\s*0 +\d+ +(\d+) +(\d+)/.exec(
      file.toString('latin1'),
    )!;
    expect(readUri(device, (await findPdfView()).props.uri)).toHaveLength(
      Number(start) + Number(length),
    );
    expect(screen.getByText('As signed by Mario Rossi')).toBeOnTheScreen();
  });

  it('does not vouch for the name on a signature that is not valid', async () => {
    await openSignedVersion('pdf-changed-after-signing');
    expect(await screen.findByText(/^Covered by the signature in the name of /)).toBeOnTheScreen();
  });
});
