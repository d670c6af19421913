import {
  buildBody,
  buildInvoice,
  buildInvoiceFile,
  buildLine,
} from '../../../dev/fixtures/invoice/build-invoice';
import {
  buildInvoiceWithWarnings,
  buildMalformedInvoice,
  buildOrdinaryInvoice,
} from '../../../dev/fixtures/invoice/sample-invoices';
import { readInvoiceFile } from './read-invoice-file';

const text = buildOrdinaryInvoice();
const getLineNumber = (marker) => text.slice(0, text.indexOf(marker)).split('\n').length;

describe('malformed XML', () => {
  it('keeps what precedes a truncation', () => {
    const file = readInvoiceFile(buildMalformedInvoice());
    expect(file.warnings[0].code).toBe('truncated_xml');
    expect(file.invoices[0].lines[0].lineTotal).toBe('2700.00');
  });

  it('does not read the first digits of a truncated amount', () => {
    expect(readInvoiceFile(buildMalformedInvoice()).invoices[0].lines[1].lineTotal).toBeNull();
  });

  it('calculates no total from a VAT summary that may be incomplete', () => {
    const [truncatedText] = buildInvoice().split('</DatiBeniServizi>');
    expect(readInvoiceFile(truncatedText).invoices[0].total).toBeNull();
  });

  it.each([
    ['a missing end tag', text.replace('</Numero>', '')],
    ['a stray end tag', text.replace('</Numero>', '</Numero></Extra>')],
    ['an unclosed extra element', text.replace('</DatiGenerali>', '<Extra></DatiGenerali>')],
    ['text after the root', `${text}\0\0`],
  ])('reads the whole invoice despite %s', (_, variant) => {
    const file = readInvoiceFile(variant);
    expect(file.invoices).toEqual(readInvoiceFile(text).invoices);
    expect(file.warnings).toMatchObject([{ code: 'malformed_xml' }]);
  });

  it('keeps unescaped characters of a value', () => {
    const file = readInvoiceFile(text.replace('Alfa Impianti', 'Alfa & Beta < 3'));
    expect(file.supplier.name).toBe('Alfa & Beta < 3 S.r.l.');
  });

  it('names the source line of the fault, counting the lines of comments', () => {
    const variant = text.replace('<Divisa>', '<!--\n--><Divisa>').replace('142/2027', '142 & 143');
    expect(readInvoiceFile(variant).warnings).toMatchObject([
      { code: 'malformed_xml', sourceLineNumber: getLineNumber('<Numero>') + 1 },
    ]);
  });

  const nestElements = (depth) =>
    text.replace('</p:', `${'<a>'.repeat(depth - 1)}${'</a>'.repeat(depth - 1)}</p:`);

  it('accepts a depth of 64', () => {
    expect(readInvoiceFile(nestElements(64)).warnings).toEqual([]);
  });

  it('stops reading at a depth of 65', () => {
    expect(readInvoiceFile(nestElements(65)).warnings).toMatchObject([
      { code: 'nesting_too_deep' },
    ]);
  });

  it('warns of a document type declaration', () => {
    const variant = text.replace('?>', '?><!DOCTYPE a SYSTEM "a.dtd">');
    expect(readInvoiceFile(variant).warnings).toMatchObject([{ code: 'doctype_ignored' }]);
  });

  it('opens a file with a reserved element name as unreadable', () => {
    const variant = text.replace('<Divisa>', '<__proto__>a</__proto__><Divisa>');
    expect(readInvoiceFile(variant).warnings[0].code).toBe('unreadable_xml');
  });
});

describe('faulty content', () => {
  it('names the line, field and text of an unreadable value', () => {
    expect(readInvoiceFile(buildInvoiceWithWarnings()).warnings).toContainEqual({
      code: 'invalid_value',
      invoiceIndex: 0,
      section: 'lines',
      lineNumber: 2,
      field: 'PrezzoUnitario',
      value: '75,00',
    });
  });

  it('gives null for an unreadable value', () => {
    expect(readInvoiceFile(buildInvoiceWithWarnings()).invoices[0].lines[1].unitPrice).toBeNull();
  });

  it('names the invoice that lacks a required field', () => {
    const bodies = [buildBody(), buildBody({ document: { Data: undefined } })];
    expect(readInvoiceFile(buildInvoiceFile({ bodies })).warnings).toMatchObject([
      { code: 'missing_field', invoiceIndex: 1, section: 'document', field: 'Data' },
    ]);
  });

  it('gives one warning for an absent party', () => {
    const header = { CedentePrestatore: undefined };
    expect(
      readInvoiceFile(buildInvoiceFile({ header, bodies: [buildBody()] })).warnings,
    ).toMatchObject([{ code: 'missing_section', section: 'supplier' }]);
  });

  it('keeps the parties of a file without a body', () => {
    expect(readInvoiceFile(buildInvoiceFile({ bodies: [] }))).toMatchObject({
      supplier: { name: 'Alfa Impianti S.r.l.' },
      invoices: [],
      warnings: [{ code: 'missing_section', section: 'document' }],
    });
  });

  it('warns of a second total', () => {
    const variant = buildInvoice({ document: { ImportoTotaleDocumento: ['122.00', '1.00'] } });
    expect(readInvoiceFile(variant).warnings).toMatchObject([
      { code: 'duplicate_field', field: 'ImportoTotaleDocumento' },
    ]);
  });

  it('warns of characters that could not be decoded', () => {
    const variant = buildInvoice({ lines: [buildLine({ Descrizione: 'Caff\uFFFD' })] });
    expect(readInvoiceFile(variant).warnings).toMatchObject([
      { code: 'invalid_characters', field: 'Descrizione', lineNumber: 1 },
    ]);
  });
});
