import { buildInvoice, buildVatEntry } from '../../../dev/fixtures/invoice/build-invoice';
import {
  buildOrdinaryInvoice,
  buildProfessionalFeeInvoice,
  buildSimplifiedInvoice,
} from '../../../dev/fixtures/invoice/sample-invoices';
import { readInvoiceFile } from './read-invoice-file';

const readInvoice = (text) => readInvoiceFile(text).invoices[0];
const DatiRitenuta = { TipoRitenuta: 'RT01', ImportoRitenuta: '20.00' };

describe('total', () => {
  it('keeps a declared total that disagrees with the VAT summary', () => {
    const text = buildInvoice({ document: { ImportoTotaleDocumento: '1.00' } });
    expect(readInvoice(text)).toMatchObject({ total: '1.00', isTotalCalculated: false });
  });

  it('calculates an undeclared total exactly from the VAT summary and the rounding', () => {
    const vatSummary = [buildVatEntry('0.10', '0.02'), buildVatEntry('0.20', '0.04')];
    const text = buildInvoice({ document: { Arrotondamento: '-0.01' }, vatSummary });
    expect(readInvoice(text)).toMatchObject({ total: '0.35', isTotalCalculated: true });
  });

  it('sums the lines of a simplified invoice', () => {
    expect(readInvoice(buildSimplifiedInvoice()).total).toBe('86.50');
  });

  it.each([
    ['the declared total is unreadable', { document: { ImportoTotaleDocumento: '1.220,00' } }],
    ['a taxable amount is unreadable', { vatSummary: [buildVatEntry('n/d', '22.00')] }],
    ['the rounding is unreadable', { document: { Arrotondamento: '0,01' } }],
    ['there is no VAT summary', { vatSummary: [] }],
  ])('is null when %s', (_, options) => {
    expect(readInvoice(buildInvoice(options)).total).toBeNull();
  });

  it('reads the pension fund, withholding and stamp duty', () => {
    expect(readInvoice(buildProfessionalFeeInvoice())).toMatchObject({
      pensionFunds: [{ type: 'TC01', rate: '4.00', amount: '92.00' }],
      withholdings: [{ type: 'RT01', rate: '20.00', amount: '460.00' }],
      stampDuty: { amount: '2.00' },
    });
  });
});

describe('amount payable', () => {
  it('is null when the payments equal the total', () => {
    expect(readInvoice(buildOrdinaryInvoice()).payable).toBeNull();
  });

  it('is the sum of the payments when that differs from the total', () => {
    expect(readInvoice(buildProfessionalFeeInvoice()).payable).toEqual({
      amount: '2585.68',
      isCalculated: false,
    });
  });

  it('deducts withholdings and split-payment VAT when no payment is stated', () => {
    const vatSummary = [buildVatEntry('100.00', '22.00', { EsigibilitaIVA: 'S' })];
    const text = buildInvoice({ document: { DatiRitenuta }, vatSummary });
    expect(readInvoice(text).payable).toEqual({ amount: '80.00', isCalculated: true });
  });

  it('deducts nothing from a total that is already net', () => {
    const text = buildInvoice({ document: { DatiRitenuta, ImportoTotaleDocumento: '102.00' } });
    expect(readInvoice(text).payable).toBeNull();
  });
});
