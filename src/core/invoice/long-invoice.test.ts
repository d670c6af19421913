import { buildLongInvoice } from '../../../dev/fixtures/invoice/sample-invoices';
import { runSteps } from '../steps';
import { readInvoiceFile, readInvoiceFileAsync } from './read-invoice-file';
import { sliceMarkup } from './slice-markup';

const LINE_COUNT = 400;
const text = buildLongInvoice(LINE_COUNT);

const getLineNumber = (source, fragment) =>
  source.slice(0, source.indexOf(fragment)).split('\n').length;

it('reads every line once, in order and without a warning', () => {
  const { invoices, warnings } = readInvoiceFile(text);
  expect(invoices[0].lines.map(({ lineNumber }) => lineNumber)).toEqual(
    Array.from({ length: LINE_COUNT }, (_, index) => index + 1),
  );
  expect(warnings).toEqual([]);
});

it.each([1, 45, 90, 135, 180, 225, 270, 315])('reads the same after %i more spaces', (count) => {
  const variant = text.replace('<DatiBeniServizi>', `$&${' '.repeat(count)}`);
  expect(readInvoiceFile(variant)).toEqual(readInvoiceFile(text));
});

it('reads the same when every element has a prefix', () => {
  const variant = text.replace(/<(\/?)(\w+)>/g, '<$1p:$2>');
  expect(readInvoiceFile(variant)).toEqual(readInvoiceFile(text));
});

it('keeps long invoices of one file apart', () => {
  const variant = text.replace(/<FatturaElettronicaBody>[^]*<\/FatturaElettronicaBody>/, '$&$&');
  const [invoice] = readInvoiceFile(text).invoices;
  expect(readInvoiceFile(variant).invoices).toEqual([invoice, invoice]);
});

it('joins a value that a slice boundary divides', () => {
  const padding = ' '.repeat(40_000);
  const variant = text.replace(/<Descrizione>[^<]*/, `<Descrizione>Cavo${padding}<!--\n-->FG16`);
  expect(readInvoiceFile(variant).invoices[0].lines[0].description).toBe('Cavo FG16');
});

it('names the row of a syntax error in a later slice', () => {
  const fragment = 'lotto 390';
  expect(readInvoiceFile(text.replace(fragment, `& ${fragment}`)).warnings).toMatchObject([
    { code: 'malformed_xml', sourceLineNumber: getLineNumber(text, fragment) },
  ]);
});

it('reads the same while yielding for each line', async () => {
  const yieldControl = jest.fn(async () => undefined);
  expect(await readInvoiceFileAsync(text, yieldControl)).toEqual(readInvoiceFile(text));
  expect(yieldControl.mock.calls.length).toBeGreaterThan(LINE_COUNT);
});

it('hands the parser at most 40,000 characters at once', () => {
  const lengths = runSteps(sliceMarkup(text.slice(text.indexOf('?>') + 2))).map(
    ({ markup }) => markup.length,
  );
  expect(Math.max(...lengths)).toBeLessThan(40_000);
});

it('slices deep nesting into a linear total length', () => {
  const source = '<a>'.repeat(300_000);
  const markups = runSteps(sliceMarkup(source)).map(({ markup }) => markup);
  expect(markups.join('').length).toBeLessThan(source.length * 5);
});
