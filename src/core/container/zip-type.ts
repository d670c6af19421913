import { readHead } from './read-head';

const CENTRAL_DIRECTORY_SAMPLE_SIZE = 4096;
const OFFICE_EXTENSIONS = ['docx', 'xlsx', 'xlsm', 'pptx', 'odt', 'ods', 'odp'];

// OpenDocument stores its type uncompressed as the first entry; Office Open XML has fixed entry names.
const ENTRY_PATTERNS: [RegExp, string][] = [
  [/^[^]{30}mimetypeapplication\/vnd\.oasis\.opendocument\.text/, 'odt'],
  [/^[^]{30}mimetypeapplication\/vnd\.oasis\.opendocument\.spreadsheet/, 'ods'],
  [/^[^]{30}mimetypeapplication\/vnd\.oasis\.opendocument\.presentation/, 'odp'],
  [/word\/document\.xml/, 'docx'],
  [/xl\/workbook\.xml/, 'xlsx'],
  [/ppt\/presentation\.xml/, 'pptx'],
];

/** The extension of a file with the ZIP magic number, which office formats share. */
export function detectZipExtension(bytes: Uint8Array, nameExtension: string): string {
  if (nameExtension === 'zip' || OFFICE_EXTENSIONS.includes(nameExtension)) return nameExtension;
  const sample = readHead(bytes) + readHead(bytes.subarray(-CENTRAL_DIRECTORY_SAMPLE_SIZE));
  return ENTRY_PATTERNS.find(([pattern]) => pattern.test(sample))?.[1] ?? 'zip';
}
