import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { router } from 'expo-router';
import { Dimensions } from 'react-native';

import { buildTiff, createGreyPage } from '../../../dev/fixtures/image/build-tiff';
import { signCms } from '../../../dev/fixtures/cms/sign-cms';
import { createSample } from '../../../dev/samples/create-samples';
import { openInApp, renderApp } from '../../../dev/testing/render-app';
import type { TestDevice } from '../../../dev/testing/test-device';

function setFontScale(fontScale: number) {
  const window = { width: 390, height: 844, scale: 3, fontScale };
  return act(async () => Dimensions.set({ window, screen: window }));
}

const pressButton = async (name: string | RegExp) =>
  fireEvent.press(await screen.findByRole('button', { name }));
const selectTab = (name: string) => fireEvent.press(screen.getByRole('tab', { name }));
const findPdfView = () => screen.findByTestId('pdf-view');
const firePdfEvent = async (name: string, value: unknown) =>
  fireEvent(await findPdfView(), name, value);

const openSigned = (fileName: string, content: Uint8Array | string) =>
  openInApp({ fileName, bytes: signCms(Buffer.from(content)) });

const readUri = (device: TestDevice, uri: string) =>
  Buffer.from(device.sandbox.get(uri.replace('file:///sandbox/', ''))!);
const listDerivedPaths = (device: TestDevice) =>
  [...device.sandbox.keys()].filter((path) => path.includes('/derived/'));

/** The zoom viewer draws nothing before it is measured. */
async function findImage() {
  const layout = { nativeEvent: { layout: { x: 0, y: 0, width: 358, height: 500 } } };
  await fireEvent(await screen.findByTestId('zoomable-image'), 'layout', layout);
  return screen.findByRole('img', { name: 'Image of the document' });
}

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

describe('PDF', () => {
  async function submitPassword(password: string) {
    await fireEvent.changeText(screen.getByLabelText('PDF password'), password);
    await pressButton('Open');
  }

  async function openPasswordDialog() {
    await openInApp('password-pdf');
    await firePdfEvent('error', 'password_required');
    await pressButton('Enter password');
  }

  it('shows progress until the pages are loaded', async () => {
    await openInApp('valid');
    await findPdfView();
    expect(screen.getByText('Opening the document…')).toBeOnTheScreen();
    await firePdfEvent('load', 3);
    expect(screen.queryByText('Opening the document…')).toBeNull();
    expect(screen.getByLabelText('Page 1 of 3')).toBeOnTheScreen();
  });

  it('opens with the entered password', async () => {
    await openPasswordDialog();
    await submitPassword('segreto');
    await fireEvent(screen.getByTestId('pdf-view', { includeHiddenElements: true }), 'load', 2);
    expect((await findPdfView()).props.password).toBe('segreto');
    expect(screen.queryByLabelText('PDF password')).toBeNull();
  });

  it('keeps a wrong password in its field, with an error', async () => {
    await openPasswordDialog();
    await submitPassword('wrong');
    await fireEvent(
      screen.getByTestId('pdf-view', { includeHiddenElements: true }),
      'error',
      'password_required',
    );
    expect(screen.getByText(/^Wrong password/)).toBeOnTheScreen();
    expect(screen.getByLabelText('PDF password')).toHaveDisplayValue('wrong');
  });

  it('reports unreadable pages', async () => {
    await openInApp('unreadable-pdf');
    await firePdfEvent('error', 'unreadable');
    expect(screen.getByText('This PDF cannot be displayed')).toBeOnTheScreen();
  });
});

describe('images', () => {
  const createTiff = (...pageFields: object[]) =>
    buildTiff(pageFields.map((fields) => createGreyPage([0, 255], fields)));

  it.each(['png', 'jpeg'] as const)('shows a %s from its stored file', async (id) => {
    await openInApp(id);
    expect((await findImage()).props.source.uri).toMatch(`/content.${id}`);
  });

  it('reports an image that the platform cannot decode', async () => {
    await openInApp('png');
    await fireEvent(await findImage(), 'error');
    expect(screen.getByText('This image is damaged')).toBeOnTheScreen();
  });

  it('names the pixel limit', async () => {
    await openSigned('a.tif.p7m', createTiff({ imageWidth: 9000, imageLength: 9000 }));
    expect(await screen.findByText('Image too large (max 40 megapixels)')).toBeOnTheScreen();
  });

  it('converts only the TIFF page on screen', async () => {
    const device = await openSigned('a.tif.p7m', createTiff({}, {}, {}));
    expect(readUri(device, (await findImage()).props.source.uri).toString('latin1', 1, 4)).toBe(
      'PNG',
    );
    expect(listDerivedPaths(device)).toHaveLength(1);
  });

  it('pages past a damaged TIFF page', async () => {
    await openSigned('a.tif.p7m', createTiff({}, { stripOffsets: 1e6 }, {}));
    await findImage();
    await pressButton('Next page');
    expect(await screen.findByText('This image is damaged')).toBeOnTheScreen();
    await pressButton('Next page');
    expect((await findImage()).props.source.uri).toMatch(/3\.png$/);
    expect(screen.getByRole('button', { name: 'Next page' })).toBeDisabled();
  });

  it('keeps only the first converted page after closing', async () => {
    const device = await openSigned('a.tif.p7m', createTiff({}, {}));
    await findImage();
    await pressButton('Next page');
    await findImage();
    await pressButton('Back');
    await screen.findByTestId('home-screen');
    expect(listDerivedPaths(device)).toEqual([expect.stringMatching(/first-page\.png$/)]);
  });
});

describe('other content', () => {
  it('shows XML as selectable text, whatever markup it holds', async () => {
    await openSigned('a.xml.p7m', '<?xml version="1.0"?><a><script>alert(1)</script></a>');
    expect((await screen.findByText('<script>alert(1)')).props.selectable).toBe(true);
  });

  it('renders only the first lines of long XML', async () => {
    await openSigned('a.xml.p7m', `<?xml version="1.0"?><a>${'<b>1</b>'.repeat(5000)}</a>`);
    expect((await screen.findAllByText('<b>1')).length).toBeLessThan(500);
  });

  it('offers Export for a type without a preview', async () => {
    await openInApp('docx');
    const panel = within(screen.getByTestId('content-panel'));
    expect(panel.getByText('Preview not available')).toBeOnTheScreen();
    await fireEvent.press(panel.getByRole('button', { name: 'Export' }));
    expect(await screen.findByText('Export the original document')).toBeOnTheScreen();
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
