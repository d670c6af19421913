import { buildInvoice, buildLine } from '../../../dev/fixtures/invoice/build-invoice';
import { buildProfessionalFeeInvoice } from '../../../dev/fixtures/invoice/sample-invoices';
import { decodeXml } from '../xml/decode-xml';
import { readInvoiceFile } from './read-invoice-file';
import { readInvoiceSummary } from './read-invoice-summary';

describe('the same invoice written another way', () => {
  const text = buildProfessionalFeeInvoice().replaceAll('’', "'");
  const expected = readInvoiceFile(text);
  const declareEncoding = (name) => text.replace('UTF-8', name);

  it.each([
    ['UTF-8 with a byte order mark', Buffer.from(`\uFEFF${text}`)],
    ['UTF-16LE', Buffer.from(`\uFEFF${declareEncoding('UTF-16')}`, 'utf16le')],
    ['UTF-16BE', Buffer.from(`\uFEFF${declareEncoding('UTF-16')}`, 'utf16le').swap16()],
    ['ISO-8859-1', Buffer.from(declareEncoding('ISO-8859-1'), 'latin1')],
    ['windows-1252', Buffer.from(declareEncoding('windows-1252'), 'latin1')],
  ])('gives the same result in %s', (_, bytes) => {
    expect(readInvoiceFile(decodeXml(bytes))).toEqual(expected);
  });

  it.each([
    ['CRLF line endings', text.replaceAll('\n', '\r\n')],
    ['CR line endings', text.replaceAll('\n', '\r')],
    ['no line endings', text.replace(/\n */g, '')],
    ['another root prefix', text.replaceAll('p:Fattura', 'ns3:Fattura').replace(':p=', ':ns3=')],
    ['a default namespace', text.replaceAll('p:Fattura', 'Fattura').replace(':p=', '=')],
    ['a prefix on every element', text.replace(/<(\/?)(?=[A-Z])/g, '<$1p:')],
    ['whitespace before the declaration', `\n  ${text}`],
    ['a stylesheet instruction', text.replace('?>', '?><?xml-stylesheet href="a.xsl"?>')],
    ['padded values', text.replace(/>([^<\n]+)</g, '>\n  $1\t<')],
    ['CDATA', text.replace(/>([^<&\n]+)</g, '><![CDATA[$1]]><')],
    ['character references', text.replaceAll('ò', '&#242;').replaceAll('à', '&#xE0;')],
    ['comments inside values', text.replaceAll('.00<', '.0<!-- <a>\n -->0<')],
  ])('gives the same result with %s', (_, variant) => {
    expect(variant).not.toBe(text);
    expect(readInvoiceFile(variant)).toEqual(expected);
  });
});

describe('text', () => {
  const readDescription = (markup, prolog = '') => {
    const text = buildInvoice({ lines: [buildLine({ Descrizione: 'VALUE' })] });
    const variant = text.replace('VALUE', markup).replace('?>', `?>${prolog}`);
    return readInvoiceFile(variant).invoices[0].lines[0].description;
  };

  it('decodes a reference once', () => {
    expect(readDescription('&amp;lt; &lt;')).toBe('&lt; <');
  });

  it('decodes nothing inside CDATA', () => {
    expect(readDescription('<![CDATA[<b> &amp; <!-- c -->]]>')).toBe('<b> &amp; <!-- c -->');
  });

  it('does not expand entity definitions', () => {
    expect(readDescription('&a;', '<!DOCTYPE b [<!ENTITY a "expanded">]>')).toBe('&a;');
  });

  it('strips control and direction-override characters', () => {
    expect(readDescription('a&#x202E;b&#7;c')).toBe('abc');
  });
});

describe('unsigned content of a signature element', () => {
  const text = buildInvoice({ document: { ImportoTotaleDocumento: '122.00' } });
  const forgedBody = /<FatturaElettronicaBody>[^]*<\/FatturaElettronicaBody>/
    .exec(text)[0]
    .replace('122.00', '999.00');
  const sign = (content) =>
    `<ds:Signature xmlns:ds="http://www.w3.org/2000/09/xmldsig#">${content}</ds:Signature>`;
  const insertBefore = (marker, markup) => text.replace(marker, markup + marker);
  const escapingMarkup = `</ds:Signature>${forgedBody}<ds:Signature>`;

  it.each([
    ['a body', insertBefore('<FatturaElettronicaBody>', sign(forgedBody))],
    ['digits inside an amount', insertBefore('22.00</ImportoTotaleDocumento>', sign('999'))],
    [
      'an instruction with a quote',
      insertBefore('<FatturaElettronicaBody>', sign(`<?a '?><!-- '?>${escapingMarkup} -->`)),
    ],
    [
      'a comment that starts with ->',
      insertBefore('<FatturaElettronicaBody>', sign(`<!--->${escapingMarkup} -->`)),
    ],
    [
      'a line inside a line',
      insertBefore('<Descrizione>', sign(`<DettaglioLinee></DettaglioLinee>${forgedBody}`)),
    ],
    [
      'an element that the parser refuses',
      insertBefore('22.00</ImportoTotaleDocumento>', sign('\n<constructor/>')),
    ],
    [
      'an attribute that looks like the end of a tag',
      insertBefore(
        '<FatturaElettronicaBody>',
        sign(`<ds:Signature a="/>"></ds:Signature>${forgedBody}`),
      ),
    ],
  ])('is ignored when it holds %s', (_, variant) => {
    expect(readInvoiceFile(variant)).toEqual(readInvoiceFile(text));
    expect(readInvoiceSummary(variant)).toEqual(readInvoiceSummary(text));
  });
});
