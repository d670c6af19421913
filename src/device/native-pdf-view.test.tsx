import { fireEvent, render, screen } from '@testing-library/react-native';

import { NativePdfView } from './native-pdf-view';

jest.mock('react-native-blob-util', () => ({
  fs: { dirs: { CacheDir: '/cache' }, unlink: async () => {} },
}));

const URI = 'file:///sandbox/a/content.pdf';

const getNativeView = () => screen.container.queryAll(({ type }) => type === 'RNPDFPdfView')[0];
const sendMessage = (message) => fireEvent(getNativeView(), 'change', { nativeEvent: { message } });

async function renderView() {
  const props = {
    uri: URI,
    password: null,
    backgroundColor: '#F5F6FA',
    onLoad: jest.fn(),
    onPageChange: jest.fn(),
    onError: jest.fn(),
  };
  await render(<NativePdfView {...props} />);
  return props;
}

test('loads the local path with annotations and without trusting all certificates', async () => {
  await renderView();
  expect(getNativeView().props).toMatchObject({
    path: '/sandbox/a/content.pdf',
    enableAnnotationRendering: true,
    trustAllCerts: false,
  });
});

test('reports the page count', async () => {
  const { onLoad } = await renderView();
  await sendMessage('loadComplete|6|595|842|[]');
  expect(onLoad).toHaveBeenCalledWith(6);
});

test('reports the current page', async () => {
  const { onPageChange } = await renderView();
  await sendMessage('pageChanged|2|6');
  expect(onPageChange).toHaveBeenCalledWith(2);
});

test.each([
  ['password_required', 'error|Password required or incorrect password.'],
  ['unreadable', 'error|Load pdf failed. path=/sandbox/a/content.pdf'],
])('reports %s', async (cause, message) => {
  const { onError } = await renderView();
  await sendMessage(message);
  expect(onError).toHaveBeenCalledWith(cause);
});

test('creates a new native view for a new password', async () => {
  const props = await renderView();
  const firstView = getNativeView();
  await screen.rerender(<NativePdfView {...props} password="segreto" />);
  expect(getNativeView()).not.toBe(firstView);
  expect(getNativeView().props.password).toBe('segreto');
});
