import { buildInvoice } from '../../../dev/fixtures/invoice/build-invoice';
import * as samples from '../../../dev/fixtures/invoice/sample-invoices';
import { readInvoiceFile } from './read-invoice-file';
import { readInvoiceSummary } from './read-invoice-summary';
import { summarizeInvoiceFile } from './summarize-invoice-file';

it('summarizes an invoice', () => {
  expect(readInvoiceSummary(samples.buildOrdinaryInvoice())).toEqual({
    invoiceCount: 1,
    supplierName: 'Alfa Impianti S.r.l.',
    docType: 'TD01',
    number: '142/2027',
    total: '4392.00',
    currency: 'EUR',
  });
});

it('gives no total for a file of several invoices', () => {
  expect(readInvoiceSummary(samples.buildInvoiceBatch())).toMatchObject({
    invoiceCount: 3,
    total: null,
  });
});

it('returns null for other XML', () => {
  expect(readInvoiceSummary('<RicevutaConsegna/>')).toBeNull();
});

it.each(Object.entries(samples))('agrees with the full reader on %s', (_, buildSample) => {
  const text = buildSample();
  expect(readInvoiceSummary(text)).toEqual(summarizeInvoiceFile(readInvoiceFile(text)));
});

it('calculates no total when the VAT summary follows megabytes of unknown elements', () => {
  const text = buildInvoice().replace('<DatiRiepilogo>', `${'<Altro>1</Altro>'.repeat(200_000)}$&`);
  expect(readInvoiceSummary(text)).toMatchObject({ number: '142/2027', total: null });
});

it('counts empty invoices as the full reader does', () => {
  const bodies = '<FatturaElettronicaBody/>'.repeat(2000);
  const text = `<FatturaElettronica>${bodies}</FatturaElettronica>`;
  expect(readInvoiceSummary(text)).toEqual(summarizeInvoiceFile(readInvoiceFile(text)));
});

it('counts as the full reader does when an invoice has a stray start tag', () => {
  const text = samples.buildInvoiceBatch().replace('<Numero>143', '$&<FatturaElettronicaBody>');
  expect(readInvoiceSummary(text)).toEqual(summarizeInvoiceFile(readInvoiceFile(text)));
});
