import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { strToU8 } from 'fflate';
import { Dimensions } from 'react-native';

import {
  buildBody,
  buildInvoice,
  buildInvoiceFile,
  buildLine,
  SAMPLE_IBAN,
} from '../../../dev/fixtures/invoice/build-invoice';
import { buildLongInvoice } from '../../../dev/fixtures/invoice/sample-invoices';
import { openInApp, pressButton, renderApp, shareToApp } from '../../../dev/testing/render-app';
import { createTestDevice } from '../../../dev/testing/test-device';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));

async function openInvoiceTab(sampleIdOrXml, device) {
  const isXml = sampleIdOrXml.startsWith('<');
  const file = isXml ? { fileName: 'fattura.xml', bytes: strToU8(sampleIdOrXml) } : sampleIdOrXml;
  const runningDevice = await openInApp(file, device);
  await fireEvent.press(screen.getByRole('tab', { name: 'Invoice' }));
  await screen.findByText('Supplier');
  return runningDevice;
}

const getTotalBar = () => screen.getByRole('summary');

function setWindowWidth(width) {
  const window = { width, height: 844, scale: 3, fontScale: 1 };
  return act(async () => Dimensions.set({ window, screen: window }));
}

beforeEach(() => setWindowWidth(390));

describe('an ordinary invoice', () => {
  it('shows the supplier, lines and total of a FatturaPA .p7m (acceptance check 6)', async () => {
    await openInvoiceTab('invoice');
    expect(screen.getByText(/VAT IT01234567890/)).toBeOnTheScreen();
    expect(screen.getByText('Climatizzatore 12000 BTU')).toBeOnTheScreen();
    expect(screen.getByText('2 × €1,500.00 · −10% · VAT 22%')).toBeOnTheScreen();
    expect(getTotalBar()).toHaveTextContent(/€4,392\.00/);
  });

  it('has its sections in the order of the format', async () => {
    await openInvoiceTab('invoice');
    const titles = screen.getAllByText(
      /^(Supplier|Customer|Type|Line items|VAT summary|Payment|Document total)$/,
    );
    expect(titles.map((title) => title.props.children)).toEqual([
      'Supplier',
      'Customer',
      'Type',
      'Line items',
      'VAT summary',
      'Payment',
      'Document total',
    ]);
  });

  it('hides the sections that the file lacks', async () => {
    await openInvoiceTab(buildInvoice());
    expect(screen.queryByText(/^(Payment|Attachments)$/)).toBeNull();
  });

  it('keeps the secondary fields of a party behind a disclosure', async () => {
    await openInvoiceTab('invoice');
    expect(screen.queryByText('Ordinary (RF01)')).toBeNull();
    await pressButton('Details: Supplier');
    expect(screen.getByText('Ordinary (RF01)')).toBeOnTheScreen();
  });

  it('discloses the documents that it refers to', async () => {
    await openInvoiceTab('invoice');
    await pressButton(/References and other data/);
    expect(screen.getByText('ORD-318')).toBeOnTheScreen();
  });

  it('copies the IBAN without spaces', async () => {
    await openInvoiceTab('invoice');
    await pressButton('Copy: IBAN');
    expect(setStringAsync).toHaveBeenCalledWith(SAMPLE_IBAN);
  });

  it('puts the lines in columns on a wide screen', async () => {
    await setWindowWidth(820);
    await openInvoiceTab('invoice');
    expect(screen.getByText('Unit price')).toBeOnTheScreen();
    expect(screen.getByText('12 h')).toBeOnTheScreen();
  });

  it('offers a retry when the stored file cannot be read', async () => {
    const device = createTestDevice();
    const { files } = device.services;
    const { readBytes } = files;
    files.readBytes = (path) =>
      path.endsWith('.xml') ? Promise.reject(new Error('I/O error')) : readBytes(path);
    await openInApp('invoice', device);
    await fireEvent.press(screen.getByRole('tab', { name: 'Invoice' }));
    await screen.findByText('The invoice could not be read');
    files.readBytes = readBytes;
    await pressButton('Try again');
    expect(await screen.findByText('Supplier')).toBeOnTheScreen();
  });
});

describe('values', () => {
  it("shows amounts in the invoice's currency", async () => {
    await openInvoiceTab(buildInvoice({ document: { Divisa: 'USD' } }));
    expect(getTotalBar()).toHaveTextContent(/US\$122\.00/);
  });

  it('follows the chosen language in its words, dates and amounts', async () => {
    const device = await renderApp();
    await pressButton('Settings');
    await pressButton(/Language/);
    await fireEvent.press(await screen.findByRole('radio', { name: /Română/ }));
    await shareToApp(device, 'invoice');
    expect(await screen.findByRole('summary')).toHaveTextContent(
      /Scadență 7 feb\. 2027.*4\.392,00 EUR/,
    );
  });

  it('keeps all 8 decimals of a price that a float cannot hold', async () => {
    await openInvoiceTab(
      buildInvoice({ lines: [buildLine({ PrezzoUnitario: '99999999999.12345678' })] }),
    );
    expect(screen.getByText('€99,999,999,999.12345678 · VAT 22%')).toBeOnTheScreen();
  });

  it('shows the calendar day of a date with a zone', async () => {
    await openInvoiceTab(buildInvoice({ document: { Data: '2027-01-01+14:00' } }));
    expect(screen.getByText('1 Jan 2027')).toBeOnTheScreen();
  });

  it('shows an unknown code as itself', async () => {
    await openInvoiceTab(buildInvoice({ document: { TipoDocumento: 'TD99' } }));
    expect(screen.getByText('TD99')).toBeOnTheScreen();
  });

  it('explains a VAT treatment with a subcode', async () => {
    await openInvoiceTab(
      buildInvoice({ lines: [buildLine({ AliquotaIVA: '0.00', Natura: 'N3.1' })] }),
    );
    expect(screen.getByText(/Zero-rated: exports \(N3\.1\)/)).toBeOnTheScreen();
  });
});

describe('kinds of document', () => {
  it('labels the total of a simplified invoice as calculated', async () => {
    await openInvoiceTab('invoice-simplified');
    expect(getTotalBar()).toHaveTextContent(/Calculated.*€86\.50/);
  });

  it('shows the withholding and the amount payable of a fee', async () => {
    await openInvoiceTab('invoice-professional-fee');
    expect(screen.getByText('−€460.00')).toBeOnTheScreen();
    expect(getTotalBar()).toHaveTextContent(/Payable €2,585\.68/);
  });

  it('marks a credit note and names the invoice that it corrects', async () => {
    await openInvoiceTab('invoice-credit-note');
    expect(screen.getByText('Refers to invoice 142/2027 of 8 Jan 2027')).toBeOnTheScreen();
    expect(getTotalBar()).toHaveTextContent(/Credit note total/);
  });

  it('switches between the invoices of one file', async () => {
    await openInvoiceTab('invoice-batch');
    await fireEvent.press(screen.getByRole('radio', { name: /143\/2027/ }));
    expect(screen.getByText('Manutenzione ordinaria')).toBeOnTheScreen();
    expect(getTotalBar()).toHaveTextContent(/€122\.00/);
  });

  it('renders only a window of the lines of a long invoice', async () => {
    await openInvoiceTab(buildLongInvoice(1000));
    let list = screen.getByText(/, lotto 1$/);
    while (list.type !== 'RCTScrollView') list = list.parent;
    await fireEvent(list, 'contentSizeChange', 390, 2000);
    await fireEvent.scroll(list, {
      nativeEvent: {
        contentOffset: { x: 0, y: 1200 },
        contentSize: { width: 390, height: 2000 },
        layoutMeasurement: { width: 390, height: 600 },
      },
    });
    await pressButton(/Show all lines \(1,000\)/);
    expect(await screen.findByText(/, lotto 25$/)).toBeOnTheScreen();
    expect(screen.getAllByText(/, lotto \d+$/).length).toBeLessThan(100);
  });
});

describe('warnings', () => {
  it('names the line and both amounts of a wrong line total', async () => {
    await openInvoiceTab('invoice-warnings');
    expect(screen.getByText('Line 1 · Climatizzatore 12000 BTU')).toBeOnTheScreen();
    expect(screen.getByText(/total is €2,750\.00, but .* gives €2,700\.00/)).toBeOnTheScreen();
  });

  it('shows an unreadable price as missing', async () => {
    await openInvoiceTab('invoice-warnings');
    expect(screen.getByText('12 h × price missing · VAT 22%')).toBeOnTheScreen();
  });

  it('shows an absent VAT rate as missing', async () => {
    await openInvoiceTab('invoice-malformed');
    expect(screen.getByText('12 h × €75.00 · VAT rate missing')).toBeOnTheScreen();
  });

  it('opens a truncated invoice without a total', async () => {
    await openInvoiceTab('invoice-malformed');
    expect(screen.getByText(/The file ends before the invoice does/)).toBeOnTheScreen();
    expect(getTotalBar()).toHaveTextContent(/Missing/);
  });

  it('shows the parties of a file without a body', async () => {
    await openInvoiceTab(buildInvoiceFile({ bodies: [] }));
    expect(screen.getByText('Studio Legale Rossi')).toBeOnTheScreen();
    expect(screen.getByText('This section is missing from the file.')).toBeOnTheScreen();
  });

  it('shows a warning only with the invoice that it concerns', async () => {
    const bodies = [buildBody(), buildBody({ document: { Data: undefined } })];
    await openInvoiceTab(buildInvoiceFile({ bodies }));
    expect(screen.queryByText('1 warning')).toBeNull();
    await fireEvent.press(screen.getByRole('radio', { name: /Has warnings/ }));
    expect(screen.getByText('The field “Date” is missing.')).toBeOnTheScreen();
  });
});
