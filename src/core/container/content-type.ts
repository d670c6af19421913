/* eslint-disable no-control-regex -- magic numbers contain control characters */
import { detectContentInfoType } from './content-info-type';
import { getInnerExtension } from './file-name';
import {
  BINARY_MIME,
  findFileType,
  findMimeByExtension,
  PDF_MIME,
  XML_MIME,
  type FileType,
} from './file-types';
import { readHead, readTextHead } from './read-head';
import { detectZipExtension } from './zip-type';

const BINARY_MAGIC_NUMBERS: [RegExp, string][] = [
  [/^\x89PNG\r\n\x1a\n/, 'image/png'],
  [/^\xff\xd8\xff/, 'image/jpeg'],
  [/^(II\*\0|MM\0\*)/, 'image/tiff'],
  [/^GIF8[79]a/, 'image/gif'],
  [/^RIFF[^]{4}WEBP/, 'image/webp'],
  [/^[^]{4}ftyphei[cx]/, 'image/heic'],
  [/^AC10\d\d\0/, 'image/vnd.dwg'],
  [/^\(DWF V/, 'model/vnd.dwf'],
  [/^7z\xbc\xaf\x27\x1c/, 'application/x-7z-compressed'],
  [/^Rar!\x1a\x07/, 'application/vnd.rar'],
  [/^\x1f\x8b\x08/, 'application/gzip'],
];

/** Matched after a byte order mark and whitespace. */
const TEXT_MAGIC_NUMBERS: [RegExp, string][] = [
  [/^%PDF/, PDF_MIME],
  [/^\{\\rtf/, 'application/rtf'],
  [/^<(!doctype html|html[\s>])/i, 'text/html'],
  [/^<[?!a-z_\x80-\xff]/i, XML_MIME],
  [/^(Return-Path|Received|Delivered-To|MIME-Version|Message-ID): /i, 'message/rfc822'],
];

const LEADING_SPACE = /^(\xef\xbb\xbf|[\t\n\r ])+/;
const ZIP_MAGIC_NUMBER = /^PK\x03\x04/;
const CONTROL_CHARACTER = /[\0-\x08\x0e-\x19\x1c-\x1f]/;
// PDF viewers accept a header that starts anywhere in the first kilobyte. After an object identifier
// (tag 6), it is the content of a damaged envelope, which must not open as an unsigned PDF.
const DISPLACED_PDF_HEADER = /^[^\x06]{1,1024}%PDF-\d\.\d\s+(%|\d+ \d+ obj)/;

function matchMagicNumber(table: [RegExp, string][], head: string): string | undefined {
  return table.find(([pattern]) => pattern.test(head))?.[1];
}

function detectCmsMime(bytes: Uint8Array): string | undefined {
  const type = detectContentInfoType(bytes);
  if (!type) return undefined;
  return type === 'timestamped_data' ? 'application/timestamped-data' : 'application/pkcs7-mime';
}

/** The MIME type that the bytes show. `fileName` only decides between readings of those bytes. */
export function detectMagicType(bytes: Uint8Array, fileName: string): string | undefined {
  const head = readHead(bytes);
  const extension = getInnerExtension(fileName);
  if (ZIP_MAGIC_NUMBER.test(head)) return findMimeByExtension(detectZipExtension(bytes, extension));

  const mime =
    matchMagicNumber(BINARY_MAGIC_NUMBERS, head) ??
    matchMagicNumber(TEXT_MAGIC_NUMBERS, readTextHead(bytes).replace(LEADING_SPACE, '')) ??
    detectCmsMime(bytes);
  if (mime) return mime;

  const canBePdf = extension === 'pdf' || extension === '';
  return canBePdf && DISPLACED_PDF_HEADER.test(head) ? PDF_MIME : undefined;
}

/** The MIME type of an enclosed document. `fileName` can still carry its envelope suffixes. */
export function detectContentType(bytes: Uint8Array, fileName: string): string {
  const mime = detectMagicType(bytes, fileName) ?? findMimeByExtension(getInnerExtension(fileName));
  if (mime) return mime;
  return CONTROL_CHARACTER.test(readTextHead(bytes)) ? BINARY_MIME : 'text/plain';
}

export function getFileType(mime: string): FileType {
  return findFileType(mime) ?? { extension: 'bin', uti: 'public.data' };
}
