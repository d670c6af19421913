import { fireEvent, screen, within } from '@testing-library/react-native';

import { signCms } from '../../../dev/fixtures/cms/sign-cms';
import { buildTiff, createGreyPage } from '../../../dev/fixtures/image/build-tiff';
import { openInApp, pressButton } from '../../../dev/testing/render-app';
import type { TestDevice } from '../../../dev/testing/test-device';

const findPdfView = () => screen.findByTestId('pdf-view', { includeHiddenElements: true });
const firePdfEvent = async (name: string, value: unknown) =>
  fireEvent(await findPdfView(), name, value);

const openSigned = (fileName: string, content: Uint8Array | string) =>
  openInApp({ fileName, bytes: signCms(Buffer.from(content)) });

const listDerivedPaths = (device: TestDevice) =>
  [...device.sandbox.keys()].filter((path) => path.includes('/derived/'));

/** The zoom viewer draws nothing before it is measured. */
async function findImage() {
  const layout = { nativeEvent: { layout: { x: 0, y: 0, width: 358, height: 500 } } };
  await fireEvent(await screen.findByTestId('zoomable-image'), 'layout', layout);
  return screen.findByRole('img', { name: 'Image of the document' });
}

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
    await firePdfEvent('load', 2);
    expect((await findPdfView()).props.password).toBe('segreto');
    expect(screen.queryByLabelText('PDF password')).toBeNull();
  });

  it('keeps a wrong password in its field, with an error', async () => {
    await openPasswordDialog();
    await submitPassword('wrong');
    await firePdfEvent('error', 'password_required');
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
    const { uri } = (await findImage()).props.source;
    expect(listDerivedPaths(device).map((path) => `file:///sandbox/${path}`)).toEqual([uri]);
  });

  it('shows a TIFF page as a PNG', async () => {
    const { sandbox } = await openSigned('a.tif.p7m', createTiff({}));
    const { uri } = (await findImage()).props.source;
    const bytes = Buffer.from(sandbox.get(uri.replace('file:///sandbox/', ''))!);
    expect(bytes.toString('latin1', 1, 4)).toBe('PNG');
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
