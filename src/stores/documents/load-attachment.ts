import { detectContentType, getFileType } from '@/core/container/content-type';
import { unpackAttachment, type AttachmentFailure } from '@/core/invoice/unpack-attachment';
import type { FileStore } from '@/services/file-store';

import { yieldToEventLoop } from '../yield-control';
import { loadInvoiceFile } from './load-invoice-file';
import { getDerivedFilePath } from './paths';
import type { StoredDocument } from './schema';

export interface AttachmentLocation {
  invoiceIndex: number;
  attachmentIndex: number;
  /** A file of an archive that holds several. */
  fileIndex: number | null;
}

export type LoadedAttachment = { name: string | null } & (
  | { type: 'failure'; failure: AttachmentFailure }
  | { type: 'archive'; files: { name: string; size: number }[] }
  | { type: 'file'; path: string; mimeType: string }
);

/** Writes the attached file into the document's directory, where the viewers can load it. */
export async function loadAttachment(
  fileStore: FileStore,
  document: StoredDocument,
  { invoiceIndex, attachmentIndex, fileIndex }: AttachmentLocation,
): Promise<LoadedAttachment> {
  const { invoices } = await loadInvoiceFile(fileStore, document);
  const attachment = invoices[invoiceIndex]?.attachments[attachmentIndex];
  if (!attachment) throw new Error(`Invoice ${invoiceIndex} has no attachment ${attachmentIndex}`);

  await yieldToEventLoop();
  const unpacked = unpackAttachment(attachment);
  if ('failure' in unpacked) return { type: 'failure', name: attachment.name, ...unpacked };
  if (fileIndex === null && unpacked.files.length > 1) {
    const files = unpacked.files.map(({ name, bytes }) => ({ name, size: bytes.length }));
    return { type: 'archive', name: attachment.name, files };
  }

  const file = unpacked.files[fileIndex ?? 0];
  if (!file) throw new Error(`Attachment ${attachmentIndex} has no file ${fileIndex}`);
  const { name, bytes } = file;
  if (bytes.length === 0) return { type: 'failure', name, failure: 'empty' };

  const mimeType = detectContentType(bytes, name);
  const stem = ['attachment', invoiceIndex, attachmentIndex, fileIndex ?? 0].join('-');
  const path = getDerivedFilePath(document.source.id, `${stem}.${getFileType(mimeType).extension}`);
  await fileStore.writeFile(path, bytes);
  return { type: 'file', name, path, mimeType };
}
