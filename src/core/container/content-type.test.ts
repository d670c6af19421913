import { zipSync } from 'fflate';

import { detectContentType, getFileType } from './content-type';
import { removeEnvelopeSuffixes } from './file-name';

const latin1 = (text) => Buffer.from(text, 'latin1');
const utf16 = (text) => Buffer.from(text, 'utf16le');
const zipWith = (name, text = '') =>
  zipSync({ [name]: new Uint8Array(latin1(text)) }, { level: 0 });
const detectExtension = (bytes, fileName) =>
  getFileType(detectContentType(bytes, fileName)).extension;

test.each([
  ['a PDF', latin1('%PDF-1.7\n'), 'pdf'],
  ['XML with a declaration', latin1('<?xml version="1.0"?><a/>'), 'xml'],
  ['XML after a BOM and whitespace', latin1('\xef\xbb\xbf\r\n <p:a/>'), 'xml'],
  ['XML in UTF-16LE', utf16('\ufeff<a/>'), 'xml'],
  ['XML in UTF-16BE', utf16('\ufeff\n<a/>').swap16(), 'xml'],
  ['XML in UTF-16 without a BOM', utf16('<?xml version="1.0"?><a/>'), 'xml'],
  ['a PNG', latin1('\x89PNG\r\n\x1a\n'), 'png'],
  ['a JPEG', latin1('\xff\xd8\xff\xe0'), 'jpeg'],
  ['a little-endian TIFF', latin1('II*\0'), 'tiff'],
  ['a big-endian TIFF', latin1('MM\0*'), 'tiff'],
  ['RTF', latin1('{\\rtf1'), 'rtf'],
  ['HTML', latin1('<!DOCTYPE html>'), 'html'],
  ['a mail message', latin1('Return-Path: <posta@example.it>'), 'eml'],
  ['a Word document', zipWith('word/document.xml'), 'docx'],
  ['a workbook', zipWith('xl/workbook.xml'), 'xlsx'],
  ['an OpenDocument text', zipWith('mimetype', 'application/vnd.oasis.opendocument.text'), 'odt'],
  ['an archive that stores a PDF', zipWith('atto.pdf', '%PDF-1.7'), 'zip'],
])('recognizes %s whatever the name says', (_, bytes, extension) => {
  expect(detectExtension(bytes, 'atto.txt.p7m')).toBe(extension);
});

test.each([
  'Verbale.DOC.P7M',
  'verbale.doc (1).p7m',
  'verbale.doc.p7m (2).p7m',
  'verbale.doc-1.p7m',
])('takes the type from the name %s when the bytes show none', (fileName) => {
  expect(detectContentType(latin1('\xd0\xcf\x11\xe0\0'), fileName)).toBe('application/msword');
});

test('recognizes text without a name', () => {
  expect(detectContentType(latin1('Perch\xe9 no?\r\n'), 'nota.p7m')).toBe('text/plain');
});

test.each(['atto.pdf', 'atto.p7m', 'allegato'])(
  'finds a displaced PDF header in %s',
  (fileName) => {
    const bytes = latin1('Warning: headers already sent\n%PDF-1.7\r\n%\xe2\xe3');
    expect(detectContentType(bytes, fileName)).toBe('application/pdf');
  },
);

test('does not take text that mentions a PDF header for a PDF', () => {
  expect(detectContentType(latin1('Inizia con %PDF-1.7'), 'nota.p7m')).toBe('text/plain');
});

test('gives unknown bytes a generic type', () => {
  const mime = detectContentType(Uint8Array.of(1, 2, 3), 'atto.p7m');
  expect(getFileType(mime)).toEqual({ extension: 'bin', uti: 'public.data' });
});

test('gives the UTI of a PDF', () => {
  expect(getFileType('application/pdf').uti).toBe('com.adobe.pdf');
});

test.each([
  ['Contratto.PDF.P7M', 'Contratto.PDF'],
  ['atto.pdf (1).p7m', 'atto.pdf'],
  ['a.pdf.p7m.p7m', 'a.pdf'],
  ['atto.p7m', 'atto'],
  ['bilancio (2026).pdf', 'bilancio (2026).pdf'],
])('names the document in %s as %s', (fileName, expected) => {
  expect(removeEnvelopeSuffixes(fileName)).toBe(expected);
});
