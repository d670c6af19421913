import { buildInvoice, buildLine } from '../../../dev/fixtures/invoice/build-invoice';
import { readInvoiceFile } from './read-invoice-file';

const readLine = (fields) => readInvoiceFile(buildInvoice({ lines: [buildLine(fields)] }));
const discount = (fields) => ({ Tipo: 'SC', ...fields });

describe('line check on a unit price of 100.00', () => {
  it.each([
    ['takes an absent quantity as 1', { PrezzoTotale: '100.00' }],
    ['takes a quantity of 0 as 0', { Quantita: '0.00', PrezzoTotale: '0.00' }],
    ['accepts a difference of exactly 0.01', { Quantita: '3', PrezzoTotale: '300.01' }],
    ['accepts a negative line', { PrezzoUnitario: '-100.00', PrezzoTotale: '-100.00' }],
    [
      'subtracts a discount amount per unit',
      { Quantita: '2', ScontoMaggiorazione: discount({ Importo: '5' }), PrezzoTotale: '190' },
    ],
    [
      'adds a surcharge',
      { ScontoMaggiorazione: { Tipo: 'MG', Percentuale: '5' }, PrezzoTotale: '105' },
    ],
    [
      'prefers the amount to the percentage',
      { ScontoMaggiorazione: discount({ Percentuale: '50', Importo: '1' }), PrezzoTotale: '99' },
    ],
    [
      'cascades percentages',
      {
        ScontoMaggiorazione: [discount({ Percentuale: '10' }), discount({ Percentuale: '10' })],
        PrezzoTotale: '81',
      },
    ],
    [
      'applies adjustments in order',
      {
        ScontoMaggiorazione: [discount({ Importo: '20' }), discount({ Percentuale: '50' })],
        PrezzoTotale: '40',
      },
    ],
  ])('%s', (_, fields) => {
    expect(readLine(fields).warnings).toEqual([]);
  });

  it('warns of a difference above 0.01, naming the line and both amounts', () => {
    expect(readLine({ NumeroLinea: '0070', PrezzoTotale: '100.011' }).warnings).toEqual([
      {
        code: 'line_total_mismatch',
        invoiceIndex: 0,
        section: 'lines',
        lineNumber: 70,
        lineTotal: '100.011',
        expectedTotal: '100.00',
      },
    ]);
  });

  it('lists the mismatched line numbers', () => {
    const lines = [buildLine(), buildLine({ PrezzoTotale: '99.00' })];
    expect(readInvoiceFile(buildInvoice({ lines })).invoices[0].mismatchedLineNumbers).toEqual([2]);
  });

  it.each([
    ['quantity', { Quantita: 'due' }],
    ['discount', { ScontoMaggiorazione: discount({ Percentuale: '10%' }) }],
    ['adjustment type', { ScontoMaggiorazione: { Tipo: 'XX', Percentuale: '10' } }],
  ])('reports an unreadable %s instead of a mismatch', (_, fields) => {
    const { warnings } = readLine({ ...fields, PrezzoTotale: '200.00' });
    expect(warnings.map(({ code }) => code)).toEqual(['invalid_value']);
  });
});
