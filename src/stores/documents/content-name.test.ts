import { getContentName } from './content-name';

test.each([
  ['Contratto.PDF.P7M', 'application/pdf', 'Contratto.pdf'],
  ['atto.p7m', 'application/pdf', 'atto.pdf'],
  ['atto.pdf (1).p7m', 'application/pdf', 'atto.pdf'],
  ['a.pdf.p7m.p7m', 'application/pdf', 'a.pdf'],
  ['atto.pdf-2.p7m', 'application/pdf', 'atto.pdf'],
  ['foto.jpeg.p7m', 'image/jpeg', 'foto.jpeg'],
  ['scansione.pdf.p7m', 'image/png', 'scansione.png'],
  ['Verbale 12.01.2027.p7m', 'application/pdf', 'Verbale 12.01.2027.pdf'],
  ['Studio Rossi S.r.l..p7m', 'application/pdf', 'Studio Rossi S.r.l.pdf'],
  ['pratica.dcf.p7m', 'application/octet-stream', 'pratica.dcf'],
  ['../a/b:c.pdf.p7m', 'application/pdf', '_a_b_c.pdf'],
  ['.p7m', 'application/xml', 'document.xml'],
])('names the content of %s, of type %s, %s', (fileName, innerMime, expected) => {
  expect(getContentName(fileName, innerMime)).toBe(expected);
});

test('keeps a long name within 255 bytes', () => {
  const name = getContentName(`${'ș'.repeat(300)}.pdf.p7m`, 'application/pdf');
  expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255);
});
