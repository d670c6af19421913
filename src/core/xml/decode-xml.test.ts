import { decodeXml } from './decode-xml';

const declare = (encoding) => `<?xml version="1.0" encoding="${encoding}"?>`;

test('reads UTF-8 when nothing is declared', () => {
  expect(decodeXml(Buffer.from('<a>ș è</a>'))).toBe('<a>ș è</a>');
});

test.each(['ISO-8859-1', 'windows-1252'])('reads declared %s', (encoding) => {
  const xml = `${declare(encoding)}<a>città</a>`;
  expect(decodeXml(Buffer.from(xml, 'latin1'))).toBe(xml);
});

test('reads a declaration that follows whitespace', () => {
  const xml = `\r\n  ${declare('ISO-8859-1')}<a>è</a>`;
  expect(decodeXml(Buffer.from(xml, 'latin1'))).toBe(xml);
});

test.each([
  ['little-endian with a byte order mark', (xml) => Buffer.from(`\ufeff${xml}`, 'utf16le')],
  ['big-endian with a byte order mark', (xml) => Buffer.from(`\ufeff${xml}`, 'utf16le').swap16()],
  ['little-endian without a byte order mark', (xml) => Buffer.from(xml, 'utf16le')],
  ['big-endian without a byte order mark', (xml) => Buffer.from(xml, 'utf16le').swap16()],
])('reads UTF-16 %s', (_, encode) => {
  const xml = `${declare('UTF-16')}<a>ț</a>`;
  expect(decodeXml(encode(xml))).toBe(xml);
});

test('prefers the byte order mark to the declaration', () => {
  const xml = `${declare('ISO-8859-1')}<a>è</a>`;
  expect(decodeXml(Buffer.from(`\ufeff${xml}`))).toBe(xml);
});

test('ignores a meta element', () => {
  const xml = '<a><meta charset="windows-1252"/>è</a>';
  expect(decodeXml(Buffer.from(xml))).toBe(xml);
});

test('replaces an invalid byte sequence', () => {
  expect(decodeXml(Buffer.from('<a>è</a>', 'latin1'))).toBe('<a>\ufffd</a>');
});
