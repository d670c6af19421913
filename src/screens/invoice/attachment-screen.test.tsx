import { screen } from '@testing-library/react-native';
import { strToU8, zipSync } from 'fflate';

import { buildAttachment, buildInvoice } from '../../../dev/fixtures/invoice/build-invoice';
import { openInApp, pressButton } from '../../../dev/testing/render-app';

async function openAttachment(name, bytes) {
  const xml = buildInvoice({ attachments: [buildAttachment(name, bytes)] });
  const device = await openInApp({ fileName: 'fattura.xml', bytes: strToU8(xml) });
  await pressButton(new RegExp(name));
  return device;
}

it('hands the exact bytes of a PDF to the PDF viewer', async () => {
  const bytes = strToU8('%PDF-1.7\n%%EOF');
  const { sandbox } = await openAttachment('Copia.pdf', bytes);
  const { uri } = (await screen.findByTestId('pdf-view')).props;
  expect([...sandbox.get(uri.replace('file:///sandbox/', ''))]).toEqual([...bytes]);
});

it('opens the only file of an archive directly', async () => {
  await openAttachment('Ordine.zip', zipSync({ 'a.xml': strToU8('<Stato>Evaso</Stato>') }));
  expect(await screen.findByText(/Evaso/)).toBeOnTheScreen();
});

it('lets the user choose among the files of an archive', async () => {
  const archive = zipSync({
    'a.xml': strToU8('<a>Primo</a>'),
    'b.xml': strToU8('<b>Secondo</b>'),
  });
  await openAttachment('Ordini.zip', archive);
  await pressButton(/b\.xml/);
  expect(await screen.findByText(/Secondo/)).toBeOnTheScreen();
});

it('says that an attachment is empty', async () => {
  await openAttachment('Note.txt', new Uint8Array());
  expect(await screen.findByText('The attachment is empty')).toBeOnTheScreen();
});
