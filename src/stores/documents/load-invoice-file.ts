import type { InvoiceFile } from '@/core/invoice/model';
import { readInvoiceFileAsync } from '@/core/invoice/read-invoice-file';
import { decodeXml } from '@/core/xml/decode-xml';
import type { FileStore } from '@/services/file-store';

import { createYieldControl } from '../yield-control';
import { getContentPath } from './paths';
import type { StoredDocument } from './schema';

// Changing tab or opening an attachment must not parse a long invoice again.
const filesByDocument = new WeakMap<StoredDocument, InvoiceFile>();

export async function loadInvoiceFile(
  files: FileStore,
  document: StoredDocument,
): Promise<InvoiceFile> {
  const cachedFile = filesByDocument.get(document);
  if (cachedFile) return cachedFile;

  const bytes = await files.readBytes(getContentPath(document));
  const file = await readInvoiceFileAsync(decodeXml(bytes), createYieldControl());
  if (!file) throw new Error(`The content of document ${document.source.id} is not FatturaPA`);
  filesByDocument.set(document, file);
  return file;
}
