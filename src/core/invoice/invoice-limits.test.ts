import { buildInvoice } from '../../../dev/fixtures/invoice/build-invoice';
import { buildInvoiceWithAttachments } from '../../../dev/fixtures/invoice/sample-invoices';
import {
  MAX_PARSED_LENGTH,
  MAX_REFERENCE_COUNT,
  MAX_SOURCE_LINE_COUNT,
  MAX_TAG_COUNT,
  MAX_WARNING_COUNT,
} from './invoice-limits';
import { readInvoiceFile } from './read-invoice-file';
import { readInvoiceSummary } from './read-invoice-summary';
import { invoiceSummarySchema } from './summary-schema';

const insertMarkup = (markup) => buildInvoice().replace('<DatiBeniServizi>', `$&${markup}`);

it.each([
  ['tag count', '<a/>', MAX_TAG_COUNT],
  ['reference count', '&', MAX_REFERENCE_COUNT + 1],
  ['source line count', '\n', MAX_SOURCE_LINE_COUNT],
  ['parsed length', ' ', MAX_PARSED_LENGTH],
  ['warning count', '<DettaglioLinee/>', MAX_WARNING_COUNT / 2],
])('reads nothing past the limit of the %s', (_, markup, count) => {
  const { invoices, warnings } = readInvoiceFile(insertMarkup(markup.repeat(count)));
  expect([invoices, warnings[0].code]).toEqual([[], 'too_large']);
});

it('gives a storable summary past a character limit', () => {
  const summary = readInvoiceSummary(insertMarkup('<!---->'.repeat(MAX_TAG_COUNT)));
  expect(invoiceSummarySchema.parse(summary)).toMatchObject({ invoiceCount: 0, total: null });
});

describe('an attachment longer than the parsed length', () => {
  const base64 = `${'A'.repeat(64)}\n`.repeat(MAX_PARSED_LENGTH / 64);
  const replaceAttachment = (element) =>
    buildInvoiceWithAttachments().replace(/<Attachment>[^<]*<\/Attachment>/, element);

  it.each([
    ['as text', `<Attachment>${base64}</Attachment>`],
    ['in CDATA', `<Attachment><![CDATA[${base64}]]></Attachment>`],
    ['with an attribute', `<Attachment xmlns="">${base64}</Attachment>`],
  ])('is read %s', (_, element) => {
    expect(readInvoiceFile(replaceAttachment(element)).warnings).toEqual([]);
  });

  it('leaves the invoice readable when the file ends inside it', () => {
    const text = buildInvoiceWithAttachments().replace(/(<Attachment>)[^]*/, `$1${base64}`);
    expect(readInvoiceFile(text).warnings[0].code).toBe('truncated_xml');
  });
});

it('counts the text after an empty attachment as parsed', () => {
  const text = insertMarkup(`<Attachment/>${' '.repeat(MAX_PARSED_LENGTH)}`);
  expect(readInvoiceFile(text).warnings[0].code).toBe('too_large');
});
