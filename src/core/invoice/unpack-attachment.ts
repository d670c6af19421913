import { fromBase64 } from '@exodus/bytes/base64.js';
import { concatBytes } from '@noble/hashes/utils.js';
import { Unzip, UnzipInflate } from 'fflate';

import { MAX_FILE_SIZE } from '../limits';
import { sanitizeText } from '../text/sanitize-text';
import type { Attachment } from './model';

const MAX_ARCHIVE_ENTRY_COUNT = 100;
/** Deflate expands about 1,000 times at most, so the size limit is passed by 8 MB at most. */
const ARCHIVE_CHUNK_SIZE = 8192;
const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

export interface AttachedFile {
  name: string;
  bytes: Uint8Array;
}

export type AttachmentFailure = 'empty' | 'damaged' | 'too_large';

export type UnpackedAttachment = { files: AttachedFile[] } | { failure: AttachmentFailure };

/** The size in bytes that `attachment` has before any decompression. */
export function getAttachmentSize(attachment: Attachment): number {
  const { base64 } = attachment;
  const paddingLength = base64.endsWith('==') ? 2 : Number(base64.endsWith('='));
  return Math.floor(((base64.length - paddingLength) * 3) / 4);
}

/** Decodes an attachment, and extracts its files when it is a ZIP archive. */
export function unpackAttachment(attachment: Attachment): UnpackedAttachment {
  try {
    const bytes = fromBase64(attachment.base64);
    if (bytes.length === 0) return { failure: 'empty' };
    if (isZipArchive(attachment, bytes)) return extractArchive(bytes);
    return { files: [{ name: attachment.name ?? '', bytes }] };
  } catch {
    return { failure: 'damaged' };
  }
}

/** Office documents are ZIP files too, so the invoice must also declare an archive. */
function isZipArchive({ name, format, compression }: Attachment, bytes: Uint8Array): boolean {
  const isDeclared = [name, format, compression].some((label) => /(^|\.)zip$/i.test(label ?? ''));
  return isDeclared && ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
}

/** Streams the archive, because the sizes that it declares cannot be trusted. */
function extractArchive(archive: Uint8Array): UnpackedAttachment {
  const files: AttachedFile[] = [];
  let entryCount = 0;
  let extractedSize = 0;

  const unzip = new Unzip((entry) => {
    if (entry.name.endsWith('/') || entry.name.startsWith('__MACOSX/')) return;
    entryCount++;
    const chunks: Uint8Array[] = [];
    entry.ondata = (error, chunk, isFinal) => {
      if (error) throw error;
      chunks.push(chunk);
      extractedSize += chunk.length;
      if (isFinal) files.push({ name: sanitizeText(entry.name), bytes: concatBytes(...chunks) });
    };
    entry.start();
  });
  unzip.register(UnzipInflate);

  for (let offset = 0; offset < archive.length; offset += ARCHIVE_CHUNK_SIZE) {
    const end = offset + ARCHIVE_CHUNK_SIZE;
    unzip.push(archive.subarray(offset, end), end >= archive.length);
    if (extractedSize > MAX_FILE_SIZE || entryCount > MAX_ARCHIVE_ENTRY_COUNT) {
      return { failure: 'too_large' };
    }
  }
  if (files.length < entryCount) return { failure: 'damaged' };
  return files.length > 0 ? { files } : { failure: 'empty' };
}
