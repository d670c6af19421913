export interface FileType {
  /** Without the dot. */
  extension: string;
  /** Apple's Uniform Type Identifier. */
  uti: string;
}

export const BINARY_MIME = 'application/octet-stream';
export const PDF_MIME = 'application/pdf';
export const XML_MIME = 'application/xml';

const OFFICE = 'application/vnd.openxmlformats-officedocument';
const OPEN_DOCUMENT = 'application/vnd.oasis.opendocument';

/** The first extension is the one that Apple prefers: iOS appends it to a name that has another. */
const FILE_TYPES: [mime: string, uti: string, ...extensions: [string, ...string[]]][] = [
  [PDF_MIME, 'com.adobe.pdf', 'pdf'],
  [XML_MIME, 'public.xml', 'xml'],
  ['image/png', 'public.png', 'png'],
  ['image/jpeg', 'public.jpeg', 'jpeg', 'jpg'],
  ['image/tiff', 'public.tiff', 'tiff', 'tif'],
  ['image/gif', 'com.compuserve.gif', 'gif'],
  ['image/bmp', 'com.microsoft.bmp', 'bmp'],
  ['image/heic', 'public.heic', 'heic'],
  ['image/webp', 'org.webmproject.webp', 'webp'],
  ['image/vnd.dwg', 'com.autodesk.dwg', 'dwg'],
  ['image/vnd.dxf', 'com.autodesk.dxf', 'dxf'],
  ['model/vnd.dwf', 'com.autodesk.dwf', 'dwf'],
  [`${OFFICE}.wordprocessingml.document`, 'org.openxmlformats.wordprocessingml.document', 'docx'],
  [`${OFFICE}.spreadsheetml.sheet`, 'org.openxmlformats.spreadsheetml.sheet', 'xlsx'],
  [
    `${OFFICE}.presentationml.presentation`,
    'org.openxmlformats.presentationml.presentation',
    'pptx',
  ],
  [
    'application/vnd.ms-excel.sheet.macroEnabled.12',
    'org.openxmlformats.spreadsheetml.sheet.macroenabled',
    'xlsm',
  ],
  ['application/msword', 'com.microsoft.word.doc', 'doc'],
  ['application/vnd.ms-excel', 'com.microsoft.excel.xls', 'xls'],
  ['application/vnd.ms-powerpoint', 'com.microsoft.powerpoint.ppt', 'ppt'],
  ['application/vnd.ms-outlook', 'com.microsoft.outlook.msg', 'msg'],
  [`${OPEN_DOCUMENT}.text`, 'org.oasis-open.opendocument.text', 'odt'],
  [`${OPEN_DOCUMENT}.spreadsheet`, 'org.oasis-open.opendocument.spreadsheet', 'ods'],
  [`${OPEN_DOCUMENT}.presentation`, 'org.oasis-open.opendocument.presentation', 'odp'],
  ['application/rtf', 'public.rtf', 'rtf'],
  ['text/plain', 'public.plain-text', 'txt'],
  ['text/csv', 'public.comma-separated-values-text', 'csv'],
  ['text/html', 'public.html', 'html', 'htm'],
  ['application/json', 'public.json', 'json'],
  ['message/rfc822', 'com.apple.mail.email', 'eml'],
  ['application/zip', 'public.zip-archive', 'zip'],
  ['application/x-7z-compressed', 'org.7-zip.7-zip-archive', '7z'],
  ['application/vnd.rar', 'com.rarlab.rar-archive', 'rar'],
  ['application/gzip', 'org.gnu.gnu-zip-archive', 'gz'],
  ['application/pkcs7-mime', 'public.data', 'p7m'],
  ['application/timestamped-data', 'public.data', 'tsd'],
];

export function findFileType(mime: string): FileType | undefined {
  const row = FILE_TYPES.find(([rowMime]) => rowMime === mime);
  return row && { uti: row[1], extension: row[2] };
}

export function findMimeByExtension(extension: string): string | undefined {
  return FILE_TYPES.find(([, , ...extensions]) => extensions.includes(extension))?.[0];
}
